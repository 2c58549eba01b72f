import { ayahAt, everydayWords, indexOfAyah, TOTAL_AYAHS, type AyahRef } from '../quran';
import { countWords } from './word-spans';

const MIN_OPENING_WORDS = 3;
const MAX_OPENING_WORDS = 10;
const MAX_CUE_WORDS = 6;

let openings: string[][] | undefined;

/** How many words make this ayah's opening unique. Null if ten do not, as for a refrain. */
export function openingLength(ayah: AyahRef): number | null {
  openings ??= Array.from({ length: TOTAL_AYAHS }, (_, index) => {
    const { surah, ayah } = ayahAt(index);
    return everydayWords(surah, ayah).slice(0, MAX_OPENING_WORDS);
  });
  const own = openings[indexOfAyah(ayah)] ?? [];
  let rivals = openings;
  for (const [index, word] of own.entries()) {
    rivals = rivals.filter((words) => words[index] === word);
    if (rivals.length === 1) return Math.min(own.length, Math.max(MIN_OPENING_WORDS, index + 1));
  }
  return null;
}

/** How many of an ayah's first words are enough to say "start here". */
export const cueLength = (ayah: AyahRef): number =>
  Math.min(openingLength(ayah) ?? MIN_OPENING_WORDS, MAX_CUE_WORDS, countWords(ayah));
