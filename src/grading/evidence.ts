import type { AyahRef, Passage } from '../quran';

export type Span = [startMs: number, endMs: number];

/** Something other than the text that may have been said. */
export interface Doubt {
  /** Empty when nothing was said. */
  letters: string;
  spelling: string;
  /** From re-listening: the probability that the text was said all the same. */
  textChance: number;
}

export interface WordEvidence extends AyahRef {
  wordIndex: number;
  /** Null when the reciter was never near it. */
  span: Span | null;
  /** Another word or none, then a similar-sounding letter. The first that re-listening does not clear is what was said. */
  doubts?: Doubt[];
  /** From passes before the last. */
  earlierDoubts?: Doubt[];
  /** From the endings model, for a word that was joined to the next: the probability that its last vowel was right. */
  endingChance?: number;
}

export interface ExtraEvidence extends Doubt, AyahRef {
  /** Of the word before it, like its ayah. */
  wordIndex: number;
  span: Span;
}

/** All that was learnt from a take's audio. It is stored, and any mode's marks follow from it without the model. */
export interface Evidence {
  version: 1;
  passage: Passage;
  /** In the passage or not, but without the isti'adha and the like. */
  wordsHeard: number;
  clarity: number;
  words: WordEvidence[];
  extras: ExtraEvidence[];
  /** In a take with no passage that began in the middle of an ayah: how many words came before that. */
  wordsBeforeStart?: number;
  drifts: { from: AyahRef; into: AyahRef }[];
}

/** The same evidence, for a recording whose first `ms` have been cut off. */
export function shiftEvidence(evidence: Evidence, ms: number): Evidence {
  const shifted = ([start, end]: Span): Span => [Math.max(0, start - ms), Math.max(0, end - ms)];
  return {
    ...evidence,
    words: evidence.words.map((word) => ({ ...word, span: word.span && shifted(word.span) })),
    extras: evidence.extras.map((extra) => ({ ...extra, span: shifted(extra.span) })),
  };
}

const RELISTEN_ACCEPTS = 0.6;

export const stands = (doubt: Doubt): boolean => doubt.textChance < RELISTEN_ACCEPTS;
