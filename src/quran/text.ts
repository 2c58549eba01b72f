import { at } from './at';
import everyday from './data/everyday.json';
import text from './data/text.json';
import type { AyahNumber, SurahNumber } from './indexes';
import { ayahIndex } from './surahs';
import { splitWords } from './words';

/** As the King Fahd Complex encodes it, with pause marks. Show it unchanged, in the mushaf font. */
export const ayahText = (surah: SurahNumber, ayah: AyahNumber): string => at(text, ayahIndex(surah, ayah));

export const ayahWords = (surah: SurahNumber, ayah: AyahNumber): string[] => splitWords(ayahText(surah, ayah));

/** The imla'i spelling without vowel marks, one entry for each mushaf word. An entry can hold spaces: يا أيها. */
export const everydayWords = (surah: SurahNumber, ayah: AyahNumber): string[] =>
  at(everyday, ayahIndex(surah, ayah)).split('|');

export const BASMALA = ayahText(1, 1);
