import { ayahEntries, indexOfAyah, type AyahIndex } from '../../quran';
import type { Graded, JudgedMark } from '../types';

/**
 * The marks of each mistake, in the order of the text. An ayah that is skipped whole, an ayah's words that are out of
 * order, and a stretch added from elsewhere are each one mistake.
 */
export function groupMistakes({ marks, added }: Pick<Graded, 'marks' | 'added'>): JudgedMark[][] {
  const missed = new Map<AyahIndex, number>();
  for (const mark of marks)
    if (mark.type === 'missed') missed.set(indexOfAyah(mark), (missed.get(indexOfAyah(mark)) ?? 0) + 1);
  const stretches = new Map(added.flatMap(({ markKeys }, i) => markKeys.map((key) => [key, `added ${i}`] as const)));
  const groups = new Map<string, JudgedMark[]>();
  for (const mark of marks) {
    if (mark.type === 'ok') continue;
    const ayah = indexOfAyah(mark);
    const isWholeAyah =
      mark.outOfOrder || (mark.type === 'missed' && missed.get(ayah) === ayahEntries(mark.surah, mark.ayah).length);
    const key = isWholeAyah ? `ayah ${ayah}` : (stretches.get(mark.markKey) ?? mark.markKey);
    if (!groups.get(key)?.push(mark)) groups.set(key, [mark]);
  }
  return [...groups.values()];
}
