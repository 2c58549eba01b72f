import type { AyahIndex, AyahNumber, SurahNumber } from './indexes';
import { ayahAt, ayahCount, ayahIndex, isAyah, type AyahRef } from './surahs';

/** From one ayah to another, both included. It may cross surahs. */
export interface Passage {
  start: AyahRef;
  end: AyahRef;
}

export const MAX_PASSAGE_AYAHS = 50;
export const MAX_RECORDING_SECONDS = 15 * 60;

export const compareAyahs = (a: AyahRef, b: AyahRef): number => a.surah - b.surah || a.ayah - b.ayah;
export const sameAyah = (a: AyahRef, b: AyahRef): boolean => a.surah === b.surah && a.ayah === b.ayah;
export const indexOfAyah = ({ surah, ayah }: AyahRef): AyahIndex => ayahIndex(surah, ayah);

/** Copies only `surah` and `ayah`, so a mark or a card can be passed as an end. */
export const passageBetween = (start: AyahRef, end = start): Passage => ({
  start: { surah: start.surah, ayah: start.ayah },
  end: { surah: end.surah, ayah: end.ayah },
});

export const passageIn = (surah: SurahNumber, from: AyahNumber, to = from): Passage =>
  passageBetween({ surah, ayah: from }, { surah, ayah: to });

export const wholeSurah = (surah: SurahNumber): Passage => passageIn(surah, 1, ayahCount(surah));

/** A passage as the places of its ends in the whole Quran, which is how it is stored. */
export interface IndexRange {
  startIndex: AyahIndex;
  endIndex: AyahIndex;
}

export const rangeOf = ({ start, end }: Passage): IndexRange => ({
  startIndex: indexOfAyah(start),
  endIndex: indexOfAyah(end),
});

export const passageAt = ({ startIndex, endIndex }: IndexRange): Passage => ({
  start: ayahAt(startIndex),
  end: ayahAt(endIndex),
});

export const countAyahs = ({ start, end }: Passage): number => indexOfAyah(end) - indexOfAyah(start) + 1;

export const inPassage = ({ start, end }: Passage, ayah: AyahRef): boolean =>
  compareAyahs(start, ayah) <= 0 && compareAyahs(ayah, end) <= 0;

export function passageAyahs(passage: Passage): AyahRef[] {
  const first = indexOfAyah(passage.start);
  return Array.from({ length: countAyahs(passage) }, (_, offset) => ayahAt(first + offset));
}

export const surahsOf = ({ start, end }: Passage): SurahNumber[] =>
  Array.from({ length: end.surah - start.surah + 1 }, (_, offset) => start.surah + offset);

export type PassageProblem = 'noSuchSurah' | 'startOutOfRange' | 'endOutOfRange' | 'startAfterEnd' | 'tooManyAyahs';

/** Null if the passage can be tested in one recording. Pass `Infinity` where there is no limit on length. */
export function passageProblem(passage: Passage, maxAyahs = MAX_PASSAGE_AYAHS): PassageProblem | null {
  const { start, end } = passage;
  if (!isAyah(start.surah, 1) || !isAyah(end.surah, 1)) return 'noSuchSurah';
  if (!isAyah(start.surah, start.ayah)) return 'startOutOfRange';
  if (!isAyah(end.surah, end.ayah)) return 'endOutOfRange';
  if (compareAyahs(start, end) > 0) return 'startAfterEnd';
  return countAyahs(passage) > maxAyahs ? 'tooManyAyahs' : null;
}

/** `2:255`, `112:1-4` or `112:1-114:6`. */
export function formatPassage({ start, end }: Passage): string {
  const from = `${start.surah}:${start.ayah}`;
  if (start.surah !== end.surah) return `${from}-${end.surah}:${end.ayah}`;
  return start.ayah === end.ayah ? from : `${from}-${end.ayah}`;
}
