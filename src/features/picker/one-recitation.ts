import { MAX_PASSAGE_AYAHS, passageAt, rangeOf, type Passage } from '../../quran';

/** Only its start matters, since the result ends where the recording does. */
export function oneRecitationOf(passage: Passage): Passage {
  const { startIndex, endIndex } = rangeOf(passage);
  return passageAt({ startIndex, endIndex: Math.min(endIndex, startIndex + MAX_PASSAGE_AYAHS - 1) });
}
