import {
  ayahAt,
  ayahEntries,
  concordance,
  inPassage,
  rangeOf,
  TOTAL_AYAHS,
  type Passage,
  type WordRef,
} from '../quran';

/** How much text on each side of the passage may be recited without being graded. */
const SURROUNDING_WORDS = 400;

export interface ScriptWord extends WordRef {
  /** In the pronunciation table. */
  entry: number;
  /** Its number and its place in the concordance. */
  word: number;
  place: number;
}

/** The passage within the text around it. A position is the point just before the word with that index. */
export interface Script {
  words: ScriptWord[];
  start: number;
  end: number;
  /** The longer text of a sitting, of which the passage is one part. */
  span?: Passage;
}

function wordsOfAyah(index: number): ScriptWord[] {
  const ref = ayahAt(index);
  const quran = concordance();
  return ayahEntries(ref.surah, ref.ayah).map((entry, i) => ({
    ...ref,
    wordIndex: i + 1,
    entry,
    word: quran.wordOf(entry),
    place: quran.placeOf(ref, i + 1),
  }));
}

export const isGraded = ({ start, end }: Script, position: number): boolean => position >= start && position < end;

export const isInSpan = ({ words, span }: Script, position: number): boolean =>
  span !== undefined && inPassage(span, words[position]!);

export const startsAyah = ({ words }: Script, position: number): boolean => (words[position]?.wordIndex ?? 1) === 1;

/** Whether these words, by their numbers, are the whole ayah that starts at a position. */
export const isAyahAt = (script: Script, position: number, words: number[]): boolean =>
  startsAyah(script, position) &&
  startsAyah(script, position + words.length) &&
  words.every((word, i) => script.words[position + i]?.word === word);

export function refAt({ words }: Script, position: number): WordRef {
  const { surah, ayah, wordIndex } = words[position]!;
  return { surah, ayah, wordIndex };
}

export function scriptFor(passage: Passage): Script {
  const { startIndex: first, endIndex: last } = rangeOf(passage);
  const words: ScriptWord[] = [];
  for (let index = first - 1; index >= 0 && words.length < SURROUNDING_WORDS; index--)
    words.unshift(...wordsOfAyah(index));
  const start = words.length;
  for (let index = first; index <= last; index++) words.push(...wordsOfAyah(index));
  const end = words.length;
  for (let index = last + 1; index < TOTAL_AYAHS && words.length < end + SURROUNDING_WORDS; index++) {
    words.push(...wordsOfAyah(index));
  }
  return { words, start, end };
}
