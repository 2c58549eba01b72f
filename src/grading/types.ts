import type { AyahRef, Passage, WordIndex, WordRef } from '../quran';

export const MODES = ['easy', 'medium', 'hard'] as const;
export type Mode = (typeof MODES)[number];

type MarkType = 'ok' | 'wrong' | 'missed' | 'extra';
export type ClarityLevel = 'clear' | 'fair' | 'poor';

export interface Mark extends AyahRef {
  /** From 1. An extra word has the index of the word before it, or 0 before the passage's first. */
  wordIndex: WordIndex;
  type: MarkType;
  /** In Arabic letters. Null for a missed word. */
  heard: string | null;
  /** The reciter said something else here, then put it right. */
  corrected: boolean;
  /** It is ok, but only narrowly: the user should listen to it. An overrule either way settles it. */
  unsure: boolean;
  /** It is Wrong because it was said too early or too late. */
  outOfOrder: boolean;
  endingWrong: boolean;
  /** A short vowel before the last was another one. */
  vowelWrong: boolean;
  segStartMs: number | null;
  segEndMs: number | null;
}

/** What the user decided about a take. Stored beside the evidence, so that it survives re-grading. */
export interface Choices {
  /** "I stopped here on purpose": the passage ends with the last word that was recited. */
  stoppedOnPurpose?: boolean;
  /** With `stoppedOnPurpose`: a last ayah that was only half said is left out too, unless it is the only one. */
  wholeAyahs?: boolean;
  /** By `markKey`. True: this was right (an extra mark then reads `ok` and is not counted). False: it was a mistake. */
  overrules?: Readonly<Record<string, boolean>>;
  /** This many of the first words were given as a cue. Any that the reciter left out get no mark. */
  givenWords?: number;
}

export interface JudgedMark extends Mark {
  /** Names this mark within its take, in every mode. */
  markKey: string;
  /** It is about a word that was added. An overruled Extra has the type `ok`, so its type cannot say. */
  added: boolean;
  overruled: boolean;
}

export interface Graded {
  status: 'graded';
  /** Shorter than the one that was picked, if the user stopped on purpose. */
  passage: Passage;
  score: number;
  clarity: number;
  clarityLevel: ClarityLevel;
  /** In the order of the text. */
  marks: JudgedMark[];
  /** The take ends before the passage does, so "I stopped here on purpose" can be offered. */
  stoppedEarly: boolean;
  /** Most of what was said is not this passage. Nothing should count until the user confirms. */
  otherPassage: boolean;
  /** Ayahs whose mistakes are the wording of a look-alike. */
  drifts: { from: AyahRef; into: AyahRef }[];
  /** The ayahs that have words out of order. */
  outOfOrder: AyahRef[];
  /** Each stretch of text from elsewhere: the word that it came after, where it is from, and its Extra marks. */
  added: { after: WordRef; source: Passage; markKeys: string[] }[];
}

export type Grade = Graded | { status: 'unclear' };

/** Where a take has got to. */
export interface Progress {
  /** The passage's words that were first reached since the last report. */
  heard: WordRef[];
  /** Null after the passage's last word. */
  next: WordRef | null;
  /** Every settled mistake so far. It is the same array until one changes. */
  mistakes: Mark[];
  /** Since the voice was last heard. */
  quietMs: number;
}
