import { formsOf, type WordPosition } from '../../quran';
import { isWord } from '../align/slots';
import type { ScoredSlot } from '../rescore/rescorer';
import { isAyahAt, isGraded, isInSpan, type Transcript } from '../transcript';
import { editDistance } from '../verdict/modes';
import { wasSaid, type RivalEvidence } from './evidence';

/** A slot with the likeliest rival of each kind, and the text's probability against it. */
export interface CalibratedSlot extends Omit<ScoredSlot, 'rivalSets'> {
  /** With each one's entry in the pronunciation table, if it is a word of the Quran. */
  rivals: (RivalEvidence & { entry?: number })[];
}

/** What counts of a take in which the reciter may have gone back, or left the passage. */
export interface Passes {
  /** By position: each pass over the word, the last one last. */
  words: Map<WordPosition, CalibratedSlot[]>;
  /** Each run of added words, and the position that it came before. */
  extras: { position: WordPosition; slots: CalibratedSlot[] }[];
  /** The first and last positions of each unbroken run of the passage's words. */
  runs: [WordPosition, WordPosition][];
  wordsAround: number;
}

/** Splits the slots wherever the reciter jumped, or crossed an edge of the passage. */
function splitAtJumps(transcript: Transcript, slots: CalibratedSlot[]): CalibratedSlot[][] {
  const runs: CalibratedSlot[][] = [];
  let next = -1;
  for (const slot of slots.filter(isWord)) {
    if (slot.position !== next || next === transcript.start || next === transcript.end) runs.push([]);
    runs.at(-1)!.push(slot);
    next = slot.position + 1;
  }
  return runs;
}

/** Whether the words are a whole ayah that the transcript has three times or more. */
function isRefrain(transcript: Transcript, from: WordPosition, to: WordPosition): boolean {
  const ayah = transcript.words.slice(from, to).map(({ word }) => word);
  const isAt = (at: WordPosition) => isAyahAt(transcript, at, ayah);
  return isAt(from) && transcript.words.filter((_, at) => isAt(at)).length >= 3;
}

/**
 * The words that were aligned to the transcript, but are additions: text from around the passage that is neither a run-up
 * nor an overrun, and a refrain that is said between two words which follow each other.
 */
function detours(transcript: Transcript, slots: CalibratedSlot[]): Set<CalibratedSlot> {
  const runs = splitAtJumps(transcript, slots);
  const inPassage = runs.map((run) => isGraded(transcript, run[0]!.position) && run.some(({ said }) => said));
  const isDetour = (run: CalibratedSlot[], i: number) => {
    if (i <= inPassage.indexOf(true) || i >= inPassage.lastIndexOf(true)) return false;
    const [from, to] = [run[0]!.position, run.at(-1)!.position + 1];
    const [left, resumed] = [runs[i - 1]!.at(-1)!.position + 1, runs[i + 1]![0]!.position];
    if (left === from || to === resumed) return false;
    if (inPassage[i] || isInSpan(transcript, from)) return left === resumed && isRefrain(transcript, from, to);
    return inPassage[i - 1]! && inPassage[i + 1]!;
  };
  return new Set(runs.filter(isDetour).flat());
}

/** The most words that a self-correction may replace. */
const LONGEST_SLIP = 4;

/** In letters. A shorter word, such as من before مثله, is like the start of the next by chance. */
const SHORTEST_STUMBLE = 3;

/** Whether the letters are a try at the word that broke off: its opening, with at most one letter wrong. */
const isStumble = (said: string, entry: number) =>
  said.length >= SHORTEST_STUMBLE &&
  formsOf(entry).some(
    ({ letters }) =>
      letters[0] === said[0] &&
      letters.length > said.length + 1 &&
      [0, 1].some((more) => editDistance(letters.slice(0, said.length + more), said) <= 1),
  );

/** A stumble, or a slip, a stop, then the right word. Between ayahs a stop means nothing, so there the two must be alike. */
function isCorrection(transcript: Transcript, added: CalibratedSlot[], { kind, position }: CalibratedSlot): boolean {
  const slip = added.at(-1);
  if (kind !== 'match' || slip?.position !== position || added.length > LONGEST_SLIP) return false;
  const { entry, wordIndex } = transcript.words[position]!;
  const alike = formsOf(entry).some(({ letters }) => editDistance(letters, slip.said!.letters) <= letters.length / 3);
  return isStumble(slip.said!.letters, entry) || (slip.pausedAfter && (wordIndex > 1 || (alike && added.length === 1)));
}

export function passesOf(transcript: Transcript, slots: CalibratedSlot[]): Passes {
  const passes: Passes = { words: new Map(), extras: [], runs: [], wordsAround: 0 };
  const record = (slot: CalibratedSlot) =>
    passes.words.get(slot.position)?.push(slot) ?? passes.words.set(slot.position, [slot]);
  const detoured = detours(transcript, slots);
  let added: CalibratedSlot[] = [];
  let next = transcript.start;
  const keepAdded = (position: WordPosition) => {
    if (added.length > 0 && position >= transcript.start && position <= transcript.end)
      passes.extras.push({ position, slots: added });
  };
  for (const slot of slots) {
    if (slot.kind === 'aside') continue;
    if (slot.kind === 'insertion' || detoured.has(slot)) {
      added.push(slot);
      continue;
    }
    const { position } = slot;
    // Repeating a word wipes what was added after it the first time.
    passes.extras = passes.extras.filter((extra) => extra.position !== position + 1);
    if (position >= next && !isCorrection(transcript, added, slot)) keepAdded(next);
    else for (const slip of added) if (slip.rivals.some(wasSaid)) record({ ...slip, position: next });
    added = [];
    if (!isGraded(transcript, position)) passes.wordsAround++;
    else {
      record(slot);
      const run = passes.runs.at(-1);
      if (slot.said && run?.[1] === position - 1) run[1] = position;
      else if (slot.said) passes.runs.push([position, position]);
    }
    next = position + 1;
  }
  keepAdded(next);
  return passes;
}
