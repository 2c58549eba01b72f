import { at } from './at';
import everyday from './data/everyday.json';
import type { AyahIndex, WordIndex } from './indexes';
import { ayahAt, type AyahRef } from './surahs';

/** Words of one ayah, counted from 1. */
export interface FoundWords extends AyahRef {
  first: WordIndex;
  last: WordIndex;
}

export interface TextSearch {
  /** The indexes of the ayahs found, in the mushaf's order. */
  found: AyahIndex[];
  /** False if the ayahs match only loosely, or have the words in another order. */
  isExact: boolean;
  /** Which words matched in one of them. */
  wordsIn(index: AyahIndex): FoundWords;
}

const MIN_LETTERS = 2;
/** Longer queries are cut to this, which still tells any two ayahs apart and bounds the work for a pasted page. */
const MAX_LETTERS = 160;

/** What each typed letter can stand for. People leave hamzas off, and an Urdu keyboard has its own ک, ہ and ی. */
const LETTER_VARIANTS: [typed: string, written: string][] = [
  ['اأإآٱ', 'اأإآ'],
  ['يیىے', 'يىئ'],
  ['ئ', 'ئءيأإؤ'],
  ['ء', 'ءئؤأ'],
  ['و', 'وؤ'],
  ['ؤ', 'ؤءئو'],
  ['هہھةۃۂە', 'هة'],
  ['كک', 'ك'],
  ['ں', 'ن'],
];
const written = (letter: string) => LETTER_VARIANTS.find(([typed]) => typed.includes(letter))?.[1] ?? letter;

/** People part and join words as they please: يا أيها, ياأيها. */
const GAP = '[| ]?';

const exactly = (letters: string) => [...letters].map((letter) => `[${written(letter)}]`).join(GAP);

/** Ignores alifs and hamzas, over which spellings differ most: الرحمان, السموات, ابرهيم. */
function loosely(letters: string): string {
  const kept = letters
    .replace(/و(?=[ةۃ])|و(?=[هہ]$)/g, '') // صلوة is the mushaf's and Urdu's spelling of صلاة
    .replace(/[اأإآٱء]/g, '');
  if (kept.length <= MIN_LETTERS) return exactly(letters);
  const either = (letter: string) => ('تةۃ'.includes(letter) ? 'تةه' : written(letter));
  return [...kept].map((letter) => `[${either(letter)}]`).join('[اأإآء| ]{0,4}');
}

function typedWords(typed: string): string[] {
  const plain = typed
    .slice(0, 8 * MAX_LETTERS)
    .normalize('NFKC')
    .replace(/[\p{M}\p{Lm}\p{Cf}]/gu, '');
  return plain.slice(0, MAX_LETTERS).match(/[ء-يٱ-ە]+/g) ?? [];
}

/** Tried in turn until one finds something: the phrase, the phrase spelt loosely, then its words in any order. */
function attemptsFor(words: string[]): string[][] {
  const letters = words.join('');
  if (letters.length < MIN_LETTERS) return [];
  const asPhrase = [[exactly(letters)], [loosely(letters)]];
  return words.length > 1 ? [...asPhrase, words.map(loosely)] : asPhrase;
}

function wordsMatching(pattern: RegExp | undefined, index: AyahIndex): FoundWords {
  const text = at(everyday, index);
  const match = pattern?.exec(text);
  const wordAt = (offset: number) => text.slice(0, offset).split('|').length;
  const start = match?.index ?? 0;
  return { ...ayahAt(index), first: wordAt(start), last: wordAt(start + (match?.[0].length ?? 0)) };
}

/** Finds Arabic words, typed with or without vowels and in everyday spelling, on an Arabic or an Urdu keyboard. */
export function searchText(typed: string): TextSearch {
  let patterns: RegExp[] = [];
  let isExact = true;
  const found: AyahIndex[] = [];
  for (const attempt of attemptsFor(typedWords(typed))) {
    // The longest is the rarest, and so rules most ayahs out.
    patterns = attempt.sort((a, b) => b.length - a.length).map((source) => new RegExp(source));
    everyday.forEach((text, index) => patterns.every((pattern) => pattern.test(text)) && found.push(index));
    if (found.length > 0) break;
    isExact = false;
  }
  return { found, isExact, wordsIn: (index) => wordsMatching(patterns[0], index) };
}
