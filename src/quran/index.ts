export * from './divisions';
export * from './layout';
export * from './passage';
export { searchSurahs } from './search';
export { ayahAt, ayahCount, ayahIndex, getSurah, hasBasmala, isAyah, SURAHS, TOTAL_AYAHS } from './surahs';
export type { AyahRef, Surah } from './surahs';
export * from './text';
export { parseNumber } from './typed';
export { ayahMarker } from './words';
