import {
  hizbOf,
  hizbPassage,
  hizbQuarterOf,
  HIZB_COUNT,
  JUZ_COUNT,
  juzOf,
  juzPassage,
  QUARTER_COUNT,
  quarterPassage,
} from './divisions';
import { PAGE_COUNT, pageOf, pagePassage } from './layout';
import { PARAS } from './paras';
import {
  indexOfAyah,
  MAX_PASSAGE_AYAHS,
  MAX_RECORDING_SECONDS,
  passageAt,
  rangeOf,
  sameAyah,
  type IndexRange,
  type Passage,
} from './passage';
import { ayahAt, ayahIndex, TOTAL_AYAHS, type AyahRef } from './surahs';
import { ayahWords } from './text';

/** The ways in which the mushaf is divided, largest first. */
export const UNITS = {
  juz: { count: JUZ_COUNT, holding: juzOf, passage: juzPassage },
  para: PARAS,
  hizb: { count: HIZB_COUNT, holding: hizbOf, passage: hizbPassage },
  quarter: { count: QUARTER_COUNT, holding: hizbQuarterOf, passage: quarterPassage },
  page: { count: PAGE_COUNT, holding: pageOf, passage: pagePassage },
};
export type Unit = keyof typeof UNITS;

/** Whole units, from `first` to `last`. */
export interface Division {
  unit: Unit;
  first: number;
  last: number;
}

export const divisionPassage = ({ unit, first, last }: Division): Passage => ({
  start: UNITS[unit].passage(first).start,
  end: UNITS[unit].passage(last).end,
});

/** The passage in the largest unit that measures it exactly, if any does. */
export function divisionOf({ start, end }: Passage): Division | null {
  for (const unit of Object.keys(UNITS) as Unit[]) {
    const { holding } = UNITS[unit];
    const division = { unit, first: holding(start.surah, start.ayah), last: holding(end.surah, end.ayah) };
    const whole = divisionPassage(division);
    if (sameAyah(whole.start, start) && sameAyah(whole.end, end)) return division;
  }
  return null;
}

const wordCounts = new Uint8Array(TOTAL_AYAHS);

/** Of the ayah with this index. */
export function wordsAt(index: number): number {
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

/** Where people stop: at the end of a surah, or else of a page, unless that leaves only a scrap. */
function naturalEnd({ startIndex, endIndex }: IndexRange): number {
  const { surah, ayah } = ayahAt(endIndex + 1);
  const ends = [ayahIndex(surah, 1) - 1, indexOfAyah(pagePassage(pageOf(surah, ayah)).start) - 1];
  return ends.find((end) => end >= startIndex + (endIndex - startIndex) / 4) ?? endIndex;
}

/** Cuts a range into parts that each fit one recording: 50 ayahs, and 15 minutes at a slow pace. */
export function splitRange({ startIndex, endIndex }: IndexRange): IndexRange[] {
  const parts: IndexRange[] = [];
  for (let next = startIndex; next <= endIndex;) {
    const part = startOf(
      { startIndex: next, endIndex: Math.min(endIndex, next + MAX_PASSAGE_AYAHS - 1) },
      MAX_PASSAGE_WORDS,
    );
    if (part.endIndex < endIndex) part.endIndex = naturalEnd(part);
    parts.push(part);
    next = part.endIndex + 1;
  }
  return parts;
}

export const splitPassage = (span: Passage): Passage[] => splitRange(rangeOf(span)).map(passageAt);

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
export const passagesOf = (ayahs: readonly AyahRef[]): Passage[] => runsOf(ayahs).flatMap(splitRange).map(passageAt);
