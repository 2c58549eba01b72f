import { ayahWords, passageAyahs, wordKey, type AyahRef, type Passage, type WordIndex, type WordRef } from '../quran';

/** From one word to another, both included. */
export interface WordSpan {
  first: WordRef;
  last: WordRef;
}

/** The signs that allow a stop: صلى, قلى, م and ج. */
const PAUSE_SIGN = /[\u06d6\u06d7\u06d8\u06da]/;
const MIN_PHRASE_WORDS = 3;
/** About a line and a half, which is as much as a learner says in one breath. */
const MAX_PHRASE_WORDS = 12;

export const countWords = ({ surah, ayah }: AyahRef): number => ayahWords(surah, ayah).length;

/** Words of one ayah. An end past its last word stops there. */
export const wordsOfAyah = ({ surah, ayah }: AyahRef, from: WordIndex = 1, to: WordIndex = Infinity): WordSpan => ({
  first: { surah, ayah, wordIndex: from },
  last: { surah, ayah, wordIndex: Math.min(to, countWords({ surah, ayah })) },
});

export const wordsOfPassage = ({ start, end }: Passage): WordSpan => ({
  first: wordsOfAyah(start).first,
  last: wordsOfAyah(end).last,
});

export const inSpan = ({ first, last }: WordSpan, word: WordRef): boolean =>
  wordKey(first) <= wordKey(word) && wordKey(word) <= wordKey(last);

export const ayahsOfSpan = ({ first, last }: WordSpan): AyahRef[] => passageAyahs({ start: first, end: last });

/**
 * An ayah cut at its pause signs. Under three words join a neighbour, and a long stretch with no sign is cut evenly.
 */
export function phrasesOf(ayah: AyahRef): WordSpan[] {
  const words = ayahWords(ayah.surah, ayah.ayah);
  const phrases: WordSpan[] = [];
  let done = 0;
  for (const [index, word] of words.entries()) {
    const [length, left] = [index + 1 - done, words.length - index - 1];
    if (left > 0 && !(PAUSE_SIGN.test(word) && Math.min(length, left) >= MIN_PHRASE_WORDS)) continue;
    const pieces = Math.ceil(length / MAX_PHRASE_WORDS);
    const edge = (piece: number) => done + Math.round((piece * length) / pieces);
    for (let piece = 0; piece < pieces; piece++) phrases.push(wordsOfAyah(ayah, edge(piece) + 1, edge(piece + 1)));
    done = index + 1;
  }
  return phrases;
}

export const phraseAround = (word: WordRef): WordSpan =>
  phrasesOf(word).find(({ last }) => last.wordIndex >= word.wordIndex) ?? wordsOfAyah(word);
