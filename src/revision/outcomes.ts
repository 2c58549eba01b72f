import { ayahWords, type Passage } from '../quran';
import { OUTCOME } from './cards';

/** A wrong ending is no mistake for a card, so only the type counts. An extra word has the ayah of the word before. */
export function ayahOutcomes(
  { surah, startAyah, endAyah }: Passage,
  marks: readonly { ayah: number; wordIndex: number; type: string }[],
  assistedAyahs: readonly number[],
): string {
  const mistaken = new Set(marks.filter(({ type }) => type !== 'ok').map(({ ayah }) => ayah));
  const unproven = new Set(assistedAyahs);
  // Stopping on purpose can leave the last ayah half said.
  if (marks.at(-1)?.wordIndex !== ayahWords(surah, endAyah).length) unproven.add(endAyah);
  let outcomes = '';
  for (let ayah = startAyah; ayah <= endAyah; ayah++) {
    if (mistaken.has(ayah)) outcomes += OUTCOME.mistake;
    else outcomes += unproven.has(ayah) ? OUTCOME.unproven : OUTCOME.perfect;
  }
  return outcomes;
}
