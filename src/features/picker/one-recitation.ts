import { MAX_PASSAGE_AYAHS, passageAt, rangeOf, type Passage } from '../../quran';

/** Cuts a passage to the length of one recitation. Grading ends where the recording does in any case. */
export function oneRecitationOf(passage: Passage): Passage {
  const { startIndex, endIndex } = rangeOf(passage);
  return passageAt({ startIndex, endIndex: Math.min(endIndex, startIndex + MAX_PASSAGE_AYAHS - 1) });
}
