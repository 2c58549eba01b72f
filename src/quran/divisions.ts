import { at } from './at';
import quarterStarts from './data/hizb-quarters.json';
import type { AyahNumber, SurahNumber } from './indexes';
import { passageAt, type Passage } from './passage';
import { ayahIndex, partHolding, TOTAL_AYAHS } from './surahs';

export const JUZ_COUNT = 30;
export const HIZB_COUNT = 60;
export const QUARTER_COUNT = 240;

/** From 1 to 240. */
export const hizbQuarterOf = (surah: SurahNumber, ayah: AyahNumber): number =>
  partHolding(quarterStarts, ayahIndex(surah, ayah));
export const hizbOf = (surah: SurahNumber, ayah: AyahNumber): number => Math.ceil(hizbQuarterOf(surah, ayah) / 4);
export const juzOf = (surah: SurahNumber, ayah: AyahNumber): number => Math.ceil(hizbQuarterOf(surah, ayah) / 8);

const quarters = (first: number, last: number): Passage =>
  passageAt({ startIndex: at(quarterStarts, first - 1), endIndex: (quarterStarts[last] ?? TOTAL_AYAHS) - 1 });

export const quarterPassage = (quarter: number): Passage => quarters(quarter, quarter);
export const hizbPassage = (hizb: number): Passage => quarters(hizb * 4 - 3, hizb * 4);
export const juzPassage = (juz: number): Passage => quarters(juz * 8 - 7, juz * 8);
