import { at } from './at';
import type { WordIndex, WordKey } from './indexes';
import { ayahAt, ayahIndex, TOTAL_AYAHS, type AyahRef } from './surahs';
import { ayahWords } from './text';

export interface WordRef extends AyahRef {
  wordIndex: WordIndex;
}

/** More than the longest ayah has words. */
const WORD_SLOTS = 256;

export const wordKey = ({ surah, ayah, wordIndex }: WordRef): WordKey =>
  ayahIndex(surah, ayah) * WORD_SLOTS + wordIndex;

export const wordOfKey = (key: WordKey): WordRef => ({
  ...ayahAt(Math.floor(key / WORD_SLOTS)),
  wordIndex: key % WORD_SLOTS,
});

export const wordText = ({ surah, ayah, wordIndex }: WordRef): string => at(ayahWords(surah, ayah), wordIndex - 1);

/** Null after the Quran's last word. */
export function wordAfter({ surah, ayah, wordIndex }: WordRef): WordRef | null {
  if (wordIndex < ayahWords(surah, ayah).length) return { surah, ayah, wordIndex: wordIndex + 1 };
  const next = ayahIndex(surah, ayah) + 1;
  return next < TOTAL_AYAHS ? { ...ayahAt(next), wordIndex: 1 } : null;
}
