declare const kind: unique symbol;

/** Accepts a plain number, so literals and arithmetic need no cast, and refuses an index of another kind. */
type Index<Kind extends string> = number & { readonly [kind]?: Kind };

/** From 1 to 114. */
export type SurahNumber = Index<'SurahNumber'>;
/** An ayah's number in its surah, from 1: the 255 of 2:255. */
export type AyahNumber = Index<'AyahNumber'>;
/** An ayah's place in the whole Quran, from 0 to 6235. `ayahIndex` and `ayahAt` convert. */
export type AyahIndex = Index<'AyahIndex'>;
/** A word's place in its ayah, from 1. */
export type WordIndex = Index<'WordIndex'>;
/** A word's place, from 0, in the text that a take is aligned with: the passage and the words around it. */
export type WordPosition = Index<'WordPosition'>;
/** A word's place in the whole Quran. Keys rise through the text, with gaps. `wordKey` and `wordOfKey` convert. */
export type WordKey = Index<'WordKey'>;
/** A word's place in the concordance, which is the whole Quran as one row with a separator between ayahs. */
export type ConcordancePlace = Index<'ConcordancePlace'>;
