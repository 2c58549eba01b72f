import { PACK_FORMAT, SEPARATOR, type MushafHead } from '../media/pack-file';
import {
  ayahAt,
  ayahCount,
  BASMALA,
  itemsOn,
  MADINAH,
  MARKER,
  OPENING_PAGES,
  rightToLeft,
  wordKey,
  type AyahIndex,
  type PrintStyle,
  type WordIndex,
  type WordKey,
} from '../quran';
import { at } from '../quran/at';
import { measurer, type Measure } from './measure';
import { numberWords, type PlacedItem } from './number-words';
import type { PrintedLine, PrintedPage } from './printed-pages';
import { sha256Of } from './sources';
import type { PackFiles } from './zip';

export interface Print {
  id: string;
  style: PrintStyle;
  pages: PrintedPage[];
  /** Without one, only the breaks of pages and lines are taken, and the bundled text is set in the bundled font. */
  font?: Uint8Array;
  /** Every line of the first two pages is centred. */
  centredOpening?: boolean;
}

/** A surah's last line is centred if it fills less than this share of the width. The sources do not say which are. */
const SHORT_LAST_LINE = 0.7;
/** So is any line that fills less than this. */
const SHORT_LINE = 0.5;

function inBundledText(ayahs: PlacedItem[][]): PlacedItem[][] {
  return ayahs.map((items, index) => {
    const bundled = MADINAH.items(ayahAt(index));
    return items.map((item, place) => ({ ...item, text: at(bundled, place).text }));
  });
}

function bundledMeasure(): Measure {
  const items = Array.from({ length: MADINAH.pageCount }, (_, index) => itemsOn(MADINAH.page(index + 1))).flat();
  const widths = new Map(items.map(({ text, widthEm }) => [text, Math.round(widthEm * 100)]));
  return (text) => widths.get(text)!;
}

const innerMarker = (items: PlacedItem[]) => items.slice(0, -1).find(({ wordIndex }) => wordIndex === null);

/** Al-Fatiha as Indonesian prints of this script number it. The inner marker stays as a sign with no number. */
function countBasmala(fatiha: PlacedItem[][]): PlacedItem[][] {
  return fatiha.map((items, index) =>
    items.flatMap((item, place) => {
      if (item === innerMarker(items)) return [];
      const next = items[place + 1];
      if (!next) return { ...item, text: item.text.replace(/^۝[١-٩]?/, `۝${'١٢٣٤٥٦٧'[index]}`) };
      return next === innerMarker(items) ? { ...item, text: item.text + next.text.replace(/^[١-٩]/, '') } : item;
    }),
  );
}

/** Unicode counts U+08E2, a disputed end of an ayah, as a digit. Left so, it would be shaped apart from its word. */
const inOneRun = (word: string) => (word.includes('\u08e2') ? rightToLeft(word) : word);

const ayahEntry = (items: PlacedItem[]) =>
  items
    .map(({ wordIndex, text }) => (wordIndex === null ? MARKER + rightToLeft(text) : inOneRun(text)))
    .join(SEPARATOR);

/** What is drawn on each line of the print. */
function setLines(ayahs: PlacedItem[][], measure: Measure) {
  const lines = new Map<PrintedLine, { ayahIndex: AyahIndex; wordIndex: WordIndex | null; width: number }[]>();
  ayahs.forEach((items, ayahIndex) => {
    for (const { line, text, wordIndex } of items.filter((item) => item.text)) {
      lines.set(line, [...(lines.get(line) ?? []), { ayahIndex, wordIndex, width: measure(text) }]);
    }
  });
  const itemsOf = (line: PrintedLine) => lines.get(line) ?? [];
  const entryOf = (line: PrintedLine) =>
    typeof line === 'string'
      ? line
      : itemsOf(line)
          .map(({ width }) => width)
          .join(' ');
  return { itemsOf, pageEntry: (page: PrintedPage) => page.map(entryOf).join(SEPARATOR) };
}

export async function mushafFiles({ id, style, pages, font, centredOpening }: Print): Promise<PackFiles> {
  const ayahs = font ? numberWords(pages) : inBundledText(numberWords(pages));
  const measure = font ? await measurer(font) : bundledMeasure();
  const { itemsOf, pageEntry } = setLines(ayahs, measure);

  function firstWordOf(page: PrintedPage, index: number): WordKey {
    const { ayahIndex, wordIndex } = at(page.flatMap(itemsOf), 0);
    if (wordIndex === null) throw new Error(`Page ${index + 1} starts with an ayah's marker.`);
    return wordKey({ ...ayahAt(ayahIndex), wordIndex });
  }

  function isCentred(line: PrintedLine, page: number): boolean {
    const items = itemsOf(line);
    const last = items.at(-1);
    if (!last) return false;
    if (page <= OPENING_PAGES) return centredOpening ?? false;
    const { surah, ayah } = ayahAt(last.ayahIndex);
    const widthEm = items.reduce((sum, { width }) => sum + style.spaceEm + width / 100, -style.spaceEm);
    const endsSurah = last.wordIndex === null && ayah === ayahCount(surah);
    return widthEm < (endsSurah ? SHORT_LAST_LINE : SHORT_LINE) * style.lineEm;
  }
  const centredLines = pages
    .map(
      (page, index) =>
        [index + 1, page.flatMap((line, place) => (isCentred(line, index + 1) ? place + 1 : []))] as const,
    )
    .filter(([, lines]) => lines.length > 0);

  const fatiha = ayahs.slice(0, ayahCount(1));
  const counted = fatiha.some(innerMarker) ? countBasmala(fatiha) : undefined;
  const head: MushafHead = {
    format: PACK_FORMAT,
    id,
    style,
    // Named by its content, so that packs which share a font load it once.
    font: font ? `Mushaf-${sha256Of(font).slice(0, 12)}` : null,
    basmala: font
      ? at(fatiha, 0)
          .map(({ text }) => text)
          .join(' ')
      : BASMALA,
    pageStarts: pages.map(firstWordOf),
    centredLines: Object.fromEntries(centredLines),
    countedFatiha: counted && {
      ayahs: counted.map(ayahEntry),
      page: setLines(counted, measure).pageEntry(at(pages, 0)),
    },
  };
  return {
    'pack.json': [JSON.stringify(head)],
    'pages.txt': pages.map(pageEntry),
    ...(font && { 'text.txt': ayahs.map(ayahEntry), 'font.ttf': font }),
  };
}
