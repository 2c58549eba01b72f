import { at } from './at';
import quarterStarts from './data/hizb-quarters.json';
import { ayahAt, ayahIndex, partHolding, type AyahRef } from './surahs';

export const JUZ_COUNT = 30;

/** From 1 to 240. */
export const hizbQuarterOf = (surah: number, ayah: number): number =>
  partHolding(quarterStarts, ayahIndex(surah, ayah));
export const hizbOf = (surah: number, ayah: number): number => Math.ceil(hizbQuarterOf(surah, ayah) / 4);
export const juzOf = (surah: number, ayah: number): number => Math.ceil(hizbQuarterOf(surah, ayah) / 8);
export const juzStart = (juz: number): AyahRef => ayahAt(at(quarterStarts, (juz - 1) * 8));
