import { at } from './at';
import type { AyahIndex, WordIndex, WordKey } from './indexes';
import { itemsOn, lastWordOf, type LineItem, type Page, type PageLine } from './page';
import { indexOfAyah, passageAt, passageBetween, type Passage } from './passage';
import { ayahAt, partHolding, TOTAL_AYAHS, type AyahRef } from './surahs';
import { wordKey, wordOfKey, type WordRef } from './word-ref';

/** How a print sets its pages. */
export interface PrintStyle {
  linesAPage: number;
  /** The width of a line, in em of the usual text size. */
  lineEm: number;
  lineHeightEm: number;
  /** The width of a line on the first two pages. */
  openingLineEm: number;
  spaceEm: number;
  /** A horizontal rule is drawn between lines. */
  ruled: boolean;
  /** Whether its thirty parts are Madinah juz or IndoPak paras. With paras, the margin shows rukus and quarters. */
  parts: 'juz' | 'para';
}

/** In a list of an ayah's items, this starts an ayah's marker. */
export const MARKER = '#';

/** Everything that differs between mushafs. */
export interface MushafData {
  id: string;
  style: PrintStyle;
  /** The family of its own font. Null for the bundled text and font. */
  font: string | null;
  basmala: string;
  /** Whether the basmala is ayah 1 of al-Fatiha. If not, the record's 1:7 is shown as ayahs 6 and 7. */
  countsBasmala: boolean;
  /** Each page's first word. */
  pageStarts: readonly WordKey[];
  /** By page, the numbers of the lines that are centred. */
  centredLines: Readonly<Record<number, readonly number[]>>;
  /** Each is `header`, `basmala`, `header basmala`, or the widths of its items in hundredths of an em. */
  pageLines(page: number): readonly string[];
  /** An ayah's words and markers. A word's text is empty if this mushaf writes it as part of the word before. */
  ayahItems(index: AyahIndex): readonly string[];
}

/** Past the last word of any ayah. */
const AYAH_END = 255;

/** One print of the Quran. Ayahs and words keep the bundled text's numbers (the record's), whatever the page shows. */
export class Mushaf {
  readonly id: string;
  readonly style: PrintStyle;
  readonly font: string | null;
  readonly countsBasmala: boolean;
  readonly pageCount: number;

  constructor(private readonly data: MushafData) {
    this.id = data.id;
    this.style = data.style;
    this.font = data.font;
    this.countsBasmala = data.countsBasmala;
    this.pageCount = data.pageStarts.length;
  }

  get basmala(): string {
    return this.data.basmala;
  }

  /** The page of a word, or the one on which an ayah starts. */
  pageOf({ surah, ayah, wordIndex = 1 }: AyahRef & { wordIndex?: WordIndex }): number {
    return partHolding(this.data.pageStarts, wordKey({ surah, ayah, wordIndex: Math.max(1, wordIndex) }));
  }

  /** Every page that holds a word of the passage. */
  pagesOf({ start: { surah, ayah }, end }: Passage): number[] {
    const first = this.pageOf({ surah, ayah });
    const last = this.pageOf({ ...end, wordIndex: AYAH_END });
    return Array.from({ length: last - first + 1 }, (_, offset) => first + offset);
  }

  firstWordOn(page: number): WordRef {
    return wordOfKey(at(this.data.pageStarts, page - 1));
  }

  /**
   * The ayahs that start on a page, so that no two pages share an ayah. If none starts there, the ayah that fills it.
   */
  pagePassage(page: number): Passage {
    const endIndex = this.firstAyahFrom(page + 1) - 1;
    return passageAt({ startIndex: Math.min(this.firstAyahFrom(page), endIndex), endIndex });
  }

  /** Every ayah with a word on this line of a page, counted from 1. Null if it holds no word. */
  linePassage(page: number, place: number): Passage | null {
    const line = this.page(page).lines[place - 1];
    const words = line?.kind === 'text' ? line.items.filter(({ kind }) => kind === 'word') : [];
    return words[0] ? passageBetween(words[0], words.at(-1)) : null;
  }

  /** The page's passage, cut at the end of the ayah nearest to its middle. A page of one ayah is not cut. */
  halfPagePassage(number: number, half: 1 | 2): Passage {
    const whole = this.pagePassage(number);
    const items = itemsOn(this.page(number));
    let fromMiddle = -items.reduce((sum, { widthEm }) => sum + widthEm, 0) / 2;
    let cut: { index: AyahIndex; distance: number } | undefined;
    for (const item of items) {
      const [index, distance] = [indexOfAyah(item), Math.abs(fromMiddle)];
      const startsAyah = item.kind === 'word' && item.wordIndex === 1 && index > indexOfAyah(whole.start);
      if (startsAyah && distance < (cut?.distance ?? Infinity)) cut = { index, distance };
      fromMiddle += item.widthEm;
    }
    if (!cut) return whole;
    return half === 1 ? { ...whole, end: ayahAt(cut.index - 1) } : { ...whole, start: ayahAt(cut.index) };
  }

  lineCount(page: number): number {
    return this.data.pageLines(page).length;
  }

  page(number: number): Page {
    const { surah, ayah, wordIndex } = this.firstWordOn(number);
    let nextAyah = indexOfAyah({ surah, ayah });
    const waiting = this.items(ayahAt(nextAyah++));
    waiting.splice(
      0,
      waiting.findIndex((item) => item.kind === 'word' && item.wordIndex === wordIndex),
    );

    const lines = this.data.pageLines(number).map((line, index): PageLine => {
      const surah = () => (waiting[0] ?? ayahAt(nextAyah)).surah;
      if (line === 'header' || line === 'basmala') return { kind: line, surah: surah() };
      if (line === 'header basmala') return { kind: 'header', surah: surah(), withBasmala: true };
      const widths = line.split(' ').map((hundredths) => Number(hundredths) / 100);
      while (waiting.length < widths.length) waiting.push(...this.items(ayahAt(nextAyah++)));
      const items = waiting.splice(0, widths.length);
      items.forEach((item, place) => (item.widthEm = at(widths, place)));
      return {
        kind: 'text',
        centred: this.data.centredLines[number]?.includes(index + 1) ?? false,
        widthEm: widths.reduce((sum, width) => sum + this.style.spaceEm + width),
        items,
      };
    });
    return { number, surah, ayah, lines };
  }

  /** An ayah's words and markers, apart from any page and so with no widths. */
  items({ surah, ayah }: AyahRef): LineItem[] {
    const texts = this.data.ayahItems(indexOfAyah({ surah, ayah }));
    const items: LineItem[] = [];
    let wordIndex = 0;
    texts.forEach((text, place) => {
      if (text[0] === MARKER) return void items.push({ kind: 'marker', surah, ayah, text: text.slice(1), widthEm: 0 });
      wordIndex++;
      if (!text) return;
      const word = { kind: 'word', surah, ayah, wordIndex, text, widthEm: 0 } as const;
      items.push(texts[place + 1] === '' ? { ...word, holdsNext: true } : word);
    });
    return items;
  }

  /** Some of an ayah's words as this mushaf writes them, from `first` to `last` by the record's numbers. */
  phrase(ayah: AyahRef, first: WordIndex, last = first): string {
    return this.items(ayah)
      .filter((item) => item.kind === 'word' && item.wordIndex <= last && lastWordOf(item) >= first)
      .map(({ text }) => text)
      .join(' ');
  }

  /** The index of the first ayah that starts on this page or after it. */
  private firstAyahFrom(page: number): AyahIndex {
    if (page > this.pageCount) return TOTAL_AYAHS;
    const first = this.firstWordOn(page);
    return indexOfAyah(first) + (first.wordIndex > 1 ? 1 : 0);
  }
}
