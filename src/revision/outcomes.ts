import type { Passage } from '../quran';
import { OUTCOME } from './cards';

/** A wrong ending is no mistake for a card, so only the type counts. An extra word has the ayah of the word before it. */
export function ayahOutcomes(
  { startAyah, endAyah }: Passage,
  marks: readonly { ayah: number; type: string }[],
  assistedAyahs: readonly number[],
): string {
  const mistaken = new Set(marks.filter(({ type }) => type !== 'ok').map(({ ayah }) => ayah));
  let outcomes = '';
  for (let ayah = startAyah; ayah <= endAyah; ayah++) {
    if (mistaken.has(ayah)) outcomes += OUTCOME.mistake;
    else outcomes += assistedAyahs.includes(ayah) ? OUTCOME.assisted : OUTCOME.perfect;
  }
  return outcomes;
}
