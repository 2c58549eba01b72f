import type { AyahNumber, SurahNumber, WordIndex } from './indexes';
import type { AyahRef } from './surahs';

interface Drawn extends AyahRef {
  text: string;
  /** The text's width in the mushaf's font. */
  widthEm: number;
}

export interface WordItem extends Drawn {
  kind: 'word';
  /** From 1, as the record numbers words. */
  wordIndex: WordIndex;
  /** This mushaf writes the record's next word as part of this one. */
  holdsNext?: boolean;
}

export type LineItem = WordItem | (Drawn & { kind: 'marker' });

export interface TextLine {
  kind: 'text';
  /** Set in the middle at its natural width, instead of spread across the page. */
  centred: boolean;
  /** With one space between items. */
  widthEm: number;
  /** In reading order, so from right to left. */
  items: LineItem[];
}

export interface HeaderLine {
  kind: 'header';
  surah: SurahNumber;
  /** The surah's basmala shares the line with its name. */
  withBasmala?: boolean;
}

export type PageLine = TextLine | HeaderLine | { kind: 'basmala'; surah: SurahNumber };

export interface Page {
  number: number;
  /** The surah and ayah of the page's first word. */
  surah: SurahNumber;
  ayah: AyahNumber;
  lines: PageLine[];
}

export const itemsOn = ({ lines }: Page): LineItem[] =>
  lines.flatMap((line) => (line.kind === 'text' ? line.items : []));

/** Prints set the first two pages larger, in a panel. */
export const OPENING_PAGES = 2;

export const lastWordOf = ({ wordIndex, holdsNext }: WordItem): WordIndex => wordIndex + (holdsNext ? 1 : 0);
