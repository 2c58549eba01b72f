import type { AyahIndex } from './indexes';
import type { Mushaf } from './mushaf';
import {
  indexOfAyah,
  MAX_PASSAGE_AYAHS,
  MAX_RECORDING_SECONDS,
  passageAt,
  rangeOf,
  type IndexRange,
  type Passage,
} from './passage';
import { ayahAt, ayahIndex, TOTAL_AYAHS, type AyahRef } from './surahs';
import { ayahWords } from './text';

const wordCounts = new Uint8Array(TOTAL_AYAHS);

/** How many words an ayah has. */
export function wordsAt(index: AyahIndex): number {
  const known = wordCounts[index];
  if (known) return known;
  const { surah, ayah } = ayahAt(index);
  return (wordCounts[index] = ayahWords(surah, ayah).length);
}

export function wordsIn({ startIndex, endIndex }: IndexRange): number {
  let words = 0;
  for (let index = startIndex; index <= endIndex; index++) words += wordsAt(index);
  return words;
}

/** The pace of a slow, measured recitation: the whole Quran in about 43 hours. */
export const SLOW_SECONDS_A_WORD = 2;
export const MAX_PASSAGE_WORDS = MAX_RECORDING_SECONDS / SLOW_SECONDS_A_WORD;

/** The longest start of a range that has at most so many words. It may be empty. */
export function startOf({ startIndex, endIndex }: IndexRange, maxWords: number): IndexRange {
  let next = startIndex;
  for (let words = 0; next <= endIndex && (words += wordsAt(next)) <= maxWords;) next++;
  return { startIndex, endIndex: next - 1 };
}

/**
 * Moves a range's end back to the end of a surah, or else of a page, unless under a quarter of the range would be left.
 */
function naturalEnd({ startIndex, endIndex }: IndexRange, mushaf: Mushaf): AyahIndex {
  const { surah, ayah } = ayahAt(endIndex + 1);
  const ends = [ayahIndex(surah, 1) - 1, indexOfAyah(mushaf.pagePassage(mushaf.pageOf({ surah, ayah })).start) - 1];
  return ends.find((end) => end >= startIndex + (endIndex - startIndex) / 4) ?? endIndex;
}

/** Cuts a range into parts that each fit one recording: 50 ayahs, and 15 minutes at a slow pace. */
export function splitRange({ startIndex, endIndex }: IndexRange, mushaf: Mushaf): IndexRange[] {
  const parts: IndexRange[] = [];
  for (let next = startIndex; next <= endIndex;) {
    const part = startOf(
      { startIndex: next, endIndex: Math.min(endIndex, next + MAX_PASSAGE_AYAHS - 1) },
      MAX_PASSAGE_WORDS,
    );
    if (part.endIndex < endIndex) part.endIndex = naturalEnd(part, mushaf);
    parts.push(part);
    next = part.endIndex + 1;
  }
  return parts;
}

export const splitPassage = (span: Passage, mushaf: Mushaf): Passage[] =>
  splitRange(rangeOf(span), mushaf).map(passageAt);

/** Joins each ayah to the one before it in the list, where it is the next of the same surah. */
export function runsOf(ayahs: readonly AyahRef[]): IndexRange[] {
  const runs: IndexRange[] = [];
  for (const ayah of ayahs) {
    const index = indexOfAyah(ayah);
    const last = runs.at(-1);
    if (last?.endIndex === index - 1 && ayah.ayah > 1) last.endIndex = index;
    else runs.push({ startIndex: index, endIndex: index });
  }
  return runs;
}

/** Groups ayahs into unbroken passages within a surah, each of which fits one recording. */
export const passagesOf = (ayahs: readonly AyahRef[], mushaf: Mushaf): Passage[] =>
  runsOf(ayahs)
    .flatMap((run) => splitRange(run, mushaf))
    .map(passageAt);
