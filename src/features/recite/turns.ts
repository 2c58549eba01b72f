import type { Turn, Turns } from '../../app/routes';
import { passageAyahs, sameAyah, type AyahRef, type WordRef } from '../../quran';

/** Recite's params for several turns, one after another. */
export function reciteInTurn([first, ...queue]: readonly Turn[]): Turns {
  if (!first) throw new Error('There is nothing to recite.');
  return { ...first, queue };
}

export const isInOpening = ({ passage, opening = 0 }: Turn, word: WordRef): boolean =>
  word.wordIndex <= opening && sameAyah(word, passage.start);

/** Shown before the recitation starts. */
export const isGiven = (turn: Turn, word: WordRef): boolean =>
  isInOpening(turn, word) || (turn.firstWords === true && word.wordIndex === 1);

export function ayahsWithGivenWords({ passage, firstWords, opening }: Turn): AyahRef[] {
  if (firstWords) return passageAyahs(passage);
  return opening ? [passage.start] : [];
}
