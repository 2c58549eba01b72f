import { SLOW_SECONDS_A_WORD, wordsIn, type IndexRange } from '../quran';

/** The prior for a user's pace: a second a word (a juz in 43 minutes), weighted as 200 words of their own. */
const USUAL = { words: 200, seconds: 200 };
const FASTEST_SECONDS_A_WORD = 0.4;
/** For the countdown, and a look at the result. */
export const SECONDS_A_TAKE = 20;

/** Seconds a word. */
export function paceOf(recitations: readonly (IndexRange & { durationMs: number })[]): number {
  let { words, seconds } = USUAL;
  for (const recitation of recitations) {
    words += wordsIn(recitation);
    seconds += recitation.durationMs / 1000;
  }
  return Math.min(Math.max(seconds / words, FASTEST_SECONDS_A_WORD), SLOW_SECONDS_A_WORD);
}

export const secondsToRecite = (range: IndexRange, pace: number): number =>
  Math.ceil(wordsIn(range) * pace) + SECONDS_A_TAKE;
