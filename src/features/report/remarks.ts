import type { Graded } from '../../grading';
import { lastWordOf, MADINAH, sameAyah, type AyahRef, type Mushaf, type Passage, type WordRef } from '../../quran';
import { review, verdictOf, type Verdict } from '../result/review';

export interface Remark extends AyahRef {
  kind: Exclude<Verdict, 'ok' | 'corrected'>;
  words: string[];
  heard: string | null;
  /** Where the text that was added comes from. */
  source: Passage | undefined;
}

const asWritten = (ayah: AyahRef, words: WordRef[], mushaf: Mushaf): string[] =>
  mushaf
    .items(ayah)
    .filter(
      (item) =>
        item.kind === 'word' &&
        words.some(({ wordIndex }) => wordIndex === item.wordIndex || wordIndex === lastWordOf(item)),
    )
    .map(({ text }) => text);

/** What a teacher would note down. One mistake is one remark, and so are words missed one after another in an ayah. */
export function remarksOn(
  grade: Pick<Graded, 'marks' | 'added'>,
  prompts: readonly WordRef[],
  mushaf = MADINAH,
): Remark[] {
  const remarks: (Omit<Remark, 'words'> & { words: WordRef[] })[] = [];
  for (const entry of review(grade, prompts).entries) {
    const { mark, group, source, order } = entry;
    // A teacher will want to hear for themselves what the pupil says was right.
    const kind = mark.overruled && mark.type === 'ok' ? 'accepted' : verdictOf(entry);
    if (kind === 'ok' || kind === 'corrected' || mark !== group[0]) continue;
    const words = mark.added ? [] : [...group];
    const before = grade.marks[order - 1];
    if (kind === 'missed' && before?.type === 'missed' && sameAyah(before, mark)) remarks.at(-1)!.words.push(...words);
    else {
      const isOtherWord = mark.added || (kind === 'wrong' && !mark.overruled);
      const heard = isOtherWord ? group.map((each) => each.heard).join(' ') : null;
      remarks.push({ surah: mark.surah, ayah: mark.ayah, kind, words, heard, source });
    }
  }
  return remarks.map((remark) => ({ ...remark, words: asWritten(remark, remark.words, mushaf) }));
}
