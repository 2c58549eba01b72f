import { ayahWords, indexOfAyah, rangeOf, type AyahRef, type Passage } from '../quran';
import { OUTCOME } from './cards';

/** A wrong ending is no mistake for a card, so only the type counts. An extra word has the ayah of the word before. */
export function ayahOutcomes(
  passage: Passage,
  marks: readonly (AyahRef & { wordIndex: number; type: string })[],
  assistedAyahs: readonly AyahRef[],
): string {
  const { startIndex, endIndex } = rangeOf(passage);
  const mistaken = new Set(marks.filter(({ type }) => type !== 'ok').map(indexOfAyah));
  const unproven = new Set(assistedAyahs.map(indexOfAyah));
  // A late start or stopping on purpose can leave an ayah half said.
  if (marks[0] && indexOfAyah(marks[0]) === startIndex && marks[0].wordIndex > 1) unproven.add(startIndex);
  if (marks.at(-1)?.wordIndex !== ayahWords(passage.end.surah, passage.end.ayah).length) unproven.add(endIndex);
  let outcomes = '';
  for (let index = startIndex; index <= endIndex; index++) {
    if (mistaken.has(index)) outcomes += OUTCOME.mistake;
    else outcomes += unproven.has(index) ? OUTCOME.unproven : OUTCOME.perfect;
  }
  return outcomes;
}
