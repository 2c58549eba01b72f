import type { AyahRef, Passage, WordRef } from '../../quran';

export type Span = [startMs: number, endMs: number];

/** Another word or none, a similar-sounding letter, another short vowel inside the word or at its end, or an added word. */
export type RivalKind = 'word' | 'letter' | 'vowel' | 'ending' | 'extra';

/** The likeliest thing of its kind that may have been said in place of the text. */
export interface RivalEvidence {
  kind: RivalKind;
  /** Empty when nothing was said. */
  letters: string;
  spelling: string;
  /** From each network that was asked: the log-likelihood of the rival less that of the text, in nats. */
  margins: number[];
  /** The calibrated probability that the text was said all the same. */
  textChance: number;
}

export interface WordEvidence extends WordRef {
  /** The time of the last pass over it. Null if it was skipped with a stretch of text, or never reached. */
  span: Span | null;
  rivals?: RivalEvidence[];
  /** From passes before the last. */
  earlierRivals?: RivalEvidence[];
}

/** An added word. Its `WordRef` is that of the word before it. */
export interface ExtraEvidence extends RivalEvidence, WordRef {
  span: Span;
  /** The passage that its run of added words comes from. */
  source?: Passage;
}

/** Raised when the same audio and model would give other evidence. */
export const GRADER_VERSION = 3;

/** All that was measured of a take's audio. It is stored, and any mode's marks follow from it without the model. */
export interface Evidence {
  version: 2;
  /** Null for a model that does not state its version. */
  model: string | null;
  grader: number;
  passage: Passage;
  /** How many words were heard, in the passage or not. The isti'adha and the like are not counted. */
  wordsHeard: number;
  /** How many of those are from the text just before or after the passage. */
  wordsAround: number;
  /** How many of the passage's words the aligner matched, before rescoring accepted any others. */
  wordsMatched: number;
  clarity: number;
  words: WordEvidence[];
  extras: ExtraEvidence[];
  /** Each unbroken run of the passage's words, as indexes of `words`, in the order in which they were said. */
  runs: [first: number, last: number][];
  /** In a take with no passage that began in the middle of an ayah: how many words came before that. */
  wordsBeforeStart?: number;
  /** The ayahs that best explain what was heard in place of an ayah's text. */
  drifts: { from: AyahRef; into: AyahRef }[];
  /** For a short take that fits badly: how well its sounds match the passage, and the best place elsewhere, in nats. */
  placing?: { here: number; elsewhere: number };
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

/** For a take whose audio from `ms` on is heard again as the start of the next one. */
export const withoutExtrasAfter = (evidence: Evidence, ms: number): Evidence => ({
  ...evidence,
  extras: evidence.extras.filter(({ span: [, end] }) => end <= ms),
});

/** The specification's threshold for re-listening. */
const TEXT_ACCEPTED = 0.6;

export const wasSaid = ({ textChance }: { textChance: number }): boolean => textChance < TEXT_ACCEPTED;
