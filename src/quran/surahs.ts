import { at } from './at';
import surahs from './data/surahs.json';
import type { AyahIndex, AyahNumber, SurahNumber } from './indexes';

export interface Surah {
  number: SurahNumber;
  /** Without vowel marks. The mushaf font can draw it. */
  nameArabic: string;
  nameTranslit: string;
  /** In English. */
  meaning: string;
  ayahCount: number;
}

export interface AyahRef {
  surah: SurahNumber;
  ayah: AyahNumber;
}

export const SURAHS: readonly Surah[] = surahs;

let ayahsSoFar = 0;
const FIRST_AYAH_INDEXES = SURAHS.map((surah) => (ayahsSoFar += surah.ayahCount) - surah.ayahCount);
export const TOTAL_AYAHS = ayahsSoFar;

export const getSurah = (surah: SurahNumber): Surah => at(SURAHS, surah - 1);
export const ayahCount = (surah: SurahNumber): number => getSurah(surah).ayahCount;

/** Whether a basmala stands before the surah. In surah 1 it is the first ayah instead. */
export const hasBasmala = (surah: SurahNumber): boolean => surah !== 1 && surah !== 9;

export function isAyah(surah: SurahNumber, ayah: AyahNumber): boolean {
  return Number.isInteger(ayah) && ayah >= 1 && ayah <= (SURAHS[surah - 1]?.ayahCount ?? 0);
}

export function ayahIndex(surah: SurahNumber, ayah: AyahNumber): AyahIndex {
  if (!isAyah(surah, ayah)) throw new RangeError(`There is no ayah ${surah}:${ayah}`);
  return at(FIRST_AYAH_INDEXES, surah - 1) + ayah - 1;
}

export function ayahAt(index: AyahIndex): AyahRef {
  if (!(index >= 0 && index < TOTAL_AYAHS)) throw new RangeError(`There is no ayah at index ${index}`);
  const surah = partHolding(FIRST_AYAH_INDEXES, index);
  return { surah, ayah: index - at(FIRST_AYAH_INDEXES, surah - 1) + 1 };
}

/** The number, from 1, of the part that holds an ayah, given the index at which each part starts. */
export function partHolding(starts: readonly number[], index: number): number {
  let low = 0;
  let high = starts.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (at(starts, middle) <= index) low = middle + 1;
    else high = middle;
  }
  return low;
}
