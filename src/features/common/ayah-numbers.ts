import { passageAyahs, type AyahRef, type Passage } from '../../quran';

export const ayahNumbers = (passage: Passage): number[] => passageAyahs(passage).map(({ ayah }) => ayah);

export const inPassage = (passage: Passage, { surah, ayah }: AyahRef): boolean =>
  surah === passage.surah && ayah >= passage.startAyah && ayah <= passage.endAyah;
