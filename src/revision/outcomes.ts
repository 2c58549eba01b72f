import { ayahWords, indexOfAyah, rangeOf, type AyahRef, type Passage, type WordRef } from '../quran';
import { OUTCOME } from './cards';

/** A graded take, as revision needs it. */
export interface MarkedTake {
  passage: Passage;
  /** In the order of the text. A wrong vowel is no mistake for a card, so only the type counts. */
  marks: readonly (WordRef & { type: string; added: boolean })[];
  assistedAyahs: readonly AyahRef[];
  /** Something other than the reciter ended it. */
  interrupted: boolean;
  /** It did not sound like this passage, so its marks cannot say how far it reached. */
  otherPassage?: boolean;
}

export interface TakeOutcomes {
  /** An OUTCOME for each ayah of the passage. */
  outcomes: string;
  /** The words that count against the reciter. An extra word counts against the word before it. */
  slips: WordRef[];
}

/**
 * A take that stops early or starts late shows that the very next word was forgotten, and nothing about the ayahs
 * beyond that word's. One that was interrupted does not show even that.
 */
function marksReached({ marks, interrupted, otherPassage }: MarkedTake): MarkedTake['marks'] {
  if (otherPassage && !interrupted) return marks;
  const words = marks.filter(({ added }) => !added);
  const first = words.findIndex(({ type }) => type !== 'missed');
  const last = words.findLastIndex(({ type }) => type !== 'missed');
  const neighbours = (interrupted ? [] : [words[first - 1], words[last + 1]]).map((word) => word && indexOfAyah(word));
  const reached = new Set(
    words.filter((word, i) => (i >= first && i <= last) || neighbours.includes(indexOfAyah(word))),
  );
  const ayahs = new Set([...reached].map(indexOfAyah));
  return marks.filter((mark) => (mark.added ? ayahs.has(indexOfAyah(mark)) : reached.has(mark)));
}

export function outcomesOf(take: MarkedTake): TakeOutcomes {
  const { passage, marks, assistedAyahs } = take;
  const { startIndex, endIndex } = rangeOf(passage);
  const reached = new Set(marksReached(take));
  const mistakes = [...reached].filter(({ type }) => type !== 'ok');
  const mistaken = new Set(mistakes.map(indexOfAyah));
  const unreached = new Set(marks.filter((mark) => !reached.has(mark)).map(indexOfAyah));
  const unproven = new Set(assistedAyahs.map(indexOfAyah));
  // A late start or stopping on purpose can leave an ayah half said.
  if (marks[0] && indexOfAyah(marks[0]) === startIndex && marks[0].wordIndex > 1) unproven.add(startIndex);
  if (marks.at(-1)?.wordIndex !== ayahWords(passage.end.surah, passage.end.ayah).length) {
    (take.interrupted ? unreached : unproven).add(endIndex);
  }
  let outcomes = '';
  for (let index = startIndex; index <= endIndex; index++) {
    if (mistaken.has(index)) outcomes += OUTCOME.mistake;
    else if (unreached.has(index)) outcomes += OUTCOME.unreached;
    else outcomes += unproven.has(index) ? OUTCOME.unproven : OUTCOME.perfect;
  }
  const slips = mistakes.map(({ surah, ayah, wordIndex }) => ({ surah, ayah, wordIndex: Math.max(wordIndex, 1) }));
  return { outcomes, slips };
}
