import { ayahAt, ayahWords, TOTAL_AYAHS, type AyahRef, type WordIndex } from '../quran';
import type { PrintedLine, PrintedPage } from './printed-pages';

/** One of the record's words, or an ayah's marker, with the line that a print has it on. */
export interface PlacedItem {
  /** Null for a marker. */
  wordIndex: WordIndex | null;
  /** Empty where the word before holds this one too. */
  text: string;
  line: PrintedLine;
}

/** By ayah, the word of the record that some prints write as two. */
const WRITTEN_AS_TWO: Record<string, number> = { '15:7': 1, '27:20': 4, '36:22': 1, '72:16': 1 };
/** By ayah, the word of the record that some prints join to the next. */
const JOINED_TO_NEXT: Record<string, number> = { '37:130': 3 };

const END_OF_AYAH = '\u06dd';
/** Starts the marker of IndoPak's ayah 6 of al-Fatiha, which the text ties to a word within the record's 1:7. */
const INNER_MARKER = '\u202e';

type Token = Pick<PlacedItem, 'text' | 'line'>;

function splitAsRecord(printed: Token[], { surah, ayah }: AyahRef): Token[] {
  const name = `${surah}:${ayah}`;
  const words = [...printed];
  const surplus = words.length - ayahWords(surah, ayah).length;
  const place = (surplus > 0 ? WRITTEN_AS_TWO : JOINED_TO_NEXT)[name] ?? NaN;
  const [word, next] = [words[place - 1], words[place]];
  if (surplus === 1 && word && next?.line === word.line) {
    words.splice(place - 1, 2, { ...word, text: `${word.text} ${next.text}` });
  } else if (surplus === -1 && word) words.splice(place, 0, { ...word, text: '' });
  else if (surplus !== 0) throw new Error(`The source's words of ${name} do not line up with the record's.`);
  return words;
}

function numbered({ text, line }: Token, place: number): PlacedItem[] {
  const [word = '', marker] = text.split(INNER_MARKER);
  const item = { wordIndex: place + 1, text: word, line };
  return marker ? [item, { wordIndex: null, text: marker, line }] : [item];
}

/** For each ayah of the Quran, its items in a print. */
export function numberWords(pages: PrintedPage[]): PlacedItem[][] {
  const ayahs: PlacedItem[][] = [];
  const words: Token[] = [];
  for (const line of pages.flat()) {
    for (const text of typeof line === 'string' ? [] : line) {
      if (text.includes(END_OF_AYAH)) {
        const items = splitAsRecord(words.splice(0), ayahAt(ayahs.length)).flatMap(numbered);
        ayahs.push([...items, { wordIndex: null, text, line }]);
      } else words.push({ text, line });
    }
  }
  if (ayahs.length !== TOTAL_AYAHS || words.length > 0) throw new Error(`The source has ${ayahs.length} ayahs.`);
  return ayahs;
}
