// Never run: `npm run typecheck` fails if a line that expects an error compiles.
import { ayahAt, ayahIndex, wordKey, wordOfKey, wordText, type WordPosition, type WordRef } from '.';

declare const word: WordRef;
declare const position: WordPosition;

wordText({ surah: 2, ayah: 255, wordIndex: word.wordIndex + 1 });
ayahAt(ayahIndex(word.surah, word.ayah));

// @ts-expect-error The surah and the ayah are swapped.
ayahIndex(word.ayah, word.surah);
// @ts-expect-error An ayah's number is not its place in the Quran.
ayahAt(word.ayah);
// @ts-expect-error A word's place in its ayah is not an ayah's number.
ayahIndex(word.surah, word.wordIndex);
// @ts-expect-error A word's place in its ayah is not its place in the Quran.
wordOfKey(word.wordIndex);
// @ts-expect-error A word's place in the passage is not its place in the Quran.
wordOfKey(position);
// @ts-expect-error A word's place in the passage is not its place in its ayah.
wordText({ ...word, wordIndex: position });
// @ts-expect-error A word's place in the Quran is not an ayah's.
ayahAt(wordKey(word));
