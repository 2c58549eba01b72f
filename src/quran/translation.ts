import type { AyahIndex } from './indexes';
import { indexOfAyah } from './passage';
import type { AyahRef } from './surahs';

export interface Meaning {
  /** A footnote is called as in Markdown: `[^12]`. */
  text: string;
  notes: { number: number; text: string }[];
}

export interface TranslationData {
  id: string;
  /** An ISO 639-1 code. */
  language: string;
  script: 'latin' | 'urdu';
  /** Its translator, source and version, to be shown with it. */
  credit: string;
  meaningAt(index: AyahIndex): Meaning;
  /** Every distinct word of the text, as `searchWords` gives them. */
  vocabulary(): readonly string[];
  /** The indexes of the ayahs that hold the word at this place of the vocabulary. */
  ayahsWith(place: number): readonly AyahIndex[];
}

/** Urdu is written with Arabic's letters and with its own forms of them, even within one text. */
const SAME_LETTER: Record<string, string> = { ي: 'ی', ى: 'ی', ك: 'ک', ه: 'ہ', ھ: 'ہ', ة: 'ہ', ۃ: 'ہ' };

/** A text's words without case, accents or apostrophes: `Qur’ān` gives `quran`. */
export const searchWords = (text: string): string[] =>
  text
    .replace(/\[\^\d+\]/g, ' ')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}'’‘`ʿʾـ]/gu, '')
    .replace(/[يىكهھةۃ]/g, (letter) => SAME_LETTER[letter]!)
    .match(/\p{L}+/gu) ?? [];

/** The fewest letters with which a term matches a word's start, and its middle, as Indonesian's sabar in bersabar. */
const LETTERS_TO_START_A_WORD = 3;
const LETTERS_TO_LIE_INSIDE = 5;

/** Whether a word of the text is found by a word of a search. Both come from `searchWords`. */
export function isFoundBy(word: string, term: string): boolean {
  if (term.length >= LETTERS_TO_LIE_INSIDE) return word.includes(term);
  return term.length >= LETTERS_TO_START_A_WORD ? word.startsWith(term) : word === term;
}

/** Reading more ayahs than this, to see which hold the exact phrase, would hold up typing on a phone. */
const MAX_RANKED = 150;

export class Translation {
  readonly id: string;
  readonly language: string;
  readonly script: TranslationData['script'];
  readonly credit: string;

  constructor(private readonly data: TranslationData) {
    this.id = data.id;
    this.language = data.language;
    this.script = data.script;
    this.credit = data.credit;
  }

  meaningOf(ayah: AyahRef): Meaning {
    return this.data.meaningAt(indexOfAyah(ayah));
  }

  /** The indexes of the ayahs that hold every word typed. Those with the exact phrase come first. */
  search(typed: string): AyahIndex[] {
    const terms = searchWords(typed);
    let found: AyahIndex[] | undefined;
    for (const term of new Set(terms)) {
      const holding = new Set<AyahIndex>();
      this.data.vocabulary().forEach((word, place) => {
        if (isFoundBy(word, term)) this.data.ayahsWith(place).forEach((index) => holding.add(index));
      });
      found = found?.filter((index) => holding.has(index)) ?? [...holding].sort((a, b) => a - b);
      if (found.length === 0) break;
    }
    if (!found || terms.length < 2 || found.length > MAX_RANKED) return found ?? [];
    const phrase = terms.join(' ');
    const exact = found.filter((index) => searchWords(this.data.meaningAt(index).text).join(' ').includes(phrase));
    return [...new Set([...exact, ...found])];
  }
}
