import { at } from './at';
import layout from './data/layout.json';
import { hizbOf, juzOf } from './divisions';
import { passageAt, type Passage } from './passage';
import { ayahAt, ayahIndex, partHolding, TOTAL_AYAHS, type AyahRef } from './surahs';
import { ayahWords } from './text';
import { ayahMarker } from './words';

interface Drawn extends AyahRef {
  text: string;
  /** In the mushaf font. */
  widthEm: number;
}

export type LineItem = (Drawn & { kind: 'word'; /** From 1. */ wordIndex: number }) | (Drawn & { kind: 'marker' });

export interface TextLine {
  kind: 'text';
  /** Set in the middle at its natural width, instead of spread across the page. */
  centred: boolean;
  /** With one space between items. */
  widthEm: number;
  /** In reading order, so from right to left. */
  items: LineItem[];
}

export type PageLine = TextLine | { kind: 'header'; surah: number } | { kind: 'basmala'; surah: number };

export interface Page {
  number: number;
  /** Of the page's first ayah. */
  surah: number;
  juz: number;
  hizb: number;
  /** Fifteen, but eight on pages 1 and 2. */
  lines: PageLine[];
}

export const PAGE_COUNT = layout.pages.length;
export const SPACE_WIDTH_EM = layout.spaceWidth / 100;

const CENTRED_LINES: Record<number, number[]> = {
  255: [2],
  528: [9],
  534: [6],
  545: [6],
  586: [1],
  593: [2],
  594: [5],
  600: [10],
  602: [5, 11, 15],
  603: [10, 15],
  604: [4, 9, 14, 15],
};

// In this print every page starts with an ayah and ends with one.
const PAGE_STARTS = layout.pages.map(({ first }) => ayahIndex(at(first, 0), at(first, 1)));

export const pageOf = (surah: number, ayah: number): number => partHolding(PAGE_STARTS, ayahIndex(surah, ayah));

export const pagePassage = (page: number): Passage =>
  passageAt({ startIndex: at(PAGE_STARTS, page - 1), endIndex: (PAGE_STARTS[page] ?? TOTAL_AYAHS) - 1 });

export function pagesOf({ start, end }: Passage): number[] {
  const first = pageOf(start.surah, start.ayah);
  return Array.from({ length: pageOf(end.surah, end.ayah) - first + 1 }, (_, offset) => first + offset);
}

function itemsOf({ surah, ayah }: AyahRef) {
  return [
    ...ayahWords(surah, ayah).map((text, index) => ({
      kind: 'word' as const,
      surah,
      ayah,
      wordIndex: index + 1,
      text,
    })),
    { kind: 'marker' as const, surah, ayah, text: ayahMarker(ayah) },
  ];
}

export function getPage(number: number): Page {
  let nextAyah = at(PAGE_STARTS, number - 1);
  const { surah, ayah } = ayahAt(nextAyah);
  const waiting: ReturnType<typeof itemsOf> = [];

  const lines = at(layout.pages, number - 1).lines.map((line, index): PageLine => {
    if (line === 'header' || line === 'basmala') return { kind: line, surah: ayahAt(nextAyah).surah };
    const widths = line.split(' ').map(Number);
    while (waiting.length < widths.length) waiting.push(...itemsOf(ayahAt(nextAyah++)));
    return {
      kind: 'text',
      centred: number <= 2 || (CENTRED_LINES[number]?.includes(index + 1) ?? false),
      widthEm: widths.reduce((sum, width) => sum + layout.spaceWidth + width) / 100,
      items: waiting.splice(0, widths.length).map((item, place) => ({ ...item, widthEm: at(widths, place) / 100 })),
    };
  });
  return { number, surah, juz: juzOf(surah, ayah), hizb: hizbOf(surah, ayah), lines };
}
