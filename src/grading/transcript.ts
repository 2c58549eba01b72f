import {
  ayahAt,
  ayahEntries,
  concordance,
  inPassage,
  rangeOf,
  TOTAL_AYAHS,
  type AyahIndex,
  type ConcordancePlace,
  type Passage,
  type WordPosition,
  type WordRef,
} from '../quran';

/** How much text on each side of the passage may be recited without being graded. */
const SURROUNDING_WORDS = 400;

export interface TranscriptWord extends WordRef {
  /** In the pronunciation table. */
  entry: number;
  /** Its id in the concordance, and its place there. */
  word: number;
  place: ConcordancePlace;
}

/** The passage within the text around it. A position is the point just before the word with that index. */
export interface Transcript {
  words: TranscriptWord[];
  start: WordPosition;
  end: WordPosition;
  /** The longer text of a sitting, of which the passage is one part. */
  span?: Passage;
}

function wordsOfAyah(index: AyahIndex): TranscriptWord[] {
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

export const isGraded = ({ start, end }: Transcript, position: WordPosition): boolean =>
  position >= start && position < end;

export const isInSpan = ({ words, span }: Transcript, position: WordPosition): boolean =>
  span !== undefined && inPassage(span, words[position]!);

export const startsAyah = ({ words }: Transcript, position: WordPosition): boolean =>
  (words[position]?.wordIndex ?? 1) === 1;

/** Whether these words, by their numbers, are the whole ayah that starts at a position. */
export const isAyahAt = (transcript: Transcript, position: WordPosition, words: number[]): boolean =>
  startsAyah(transcript, position) &&
  startsAyah(transcript, position + words.length) &&
  words.every((word, i) => transcript.words[position + i]?.word === word);

export function refAt({ words }: Transcript, position: WordPosition): WordRef {
  const { surah, ayah, wordIndex } = words[position]!;
  return { surah, ayah, wordIndex };
}

export function transcriptFor(passage: Passage): Transcript {
  const { startIndex: first, endIndex: last } = rangeOf(passage);
  const words: TranscriptWord[] = [];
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
