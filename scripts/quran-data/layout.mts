import { readFileSync } from 'node:fs';
import * as harfbuzz from 'harfbuzzjs';
import { at } from '../../src/quran/at';
import { ayahMarker, splitWords } from '../../src/quran/words';
import { fontFile, mushafTexts, printedPages, type PrintedAyah } from './sources.mjs';

const LINES_A_PAGE = 15;
/** Pages 1 and 2 hold only the lower eight of the source's lines. */
const OPENING_PAGE_LINES = 8;

/** Where the source differs from the print, by `surah:ayah:word`. The word after the last is the marker. */
const LINE_CORRECTIONS: Record<string, number> = {
  '2:181:6': 15,
  '8:6:11': 12,
  '13:37:8': 6,
  '29:33:11': 6,
  '36:52:10': 13,
  '84:21:7': 14,
};

const face = new harfbuzz.Face(new harfbuzz.Blob(new Uint8Array(readFileSync(fontFile)).buffer));
const font = new harfbuzz.Font(face);
const buffer = new harfbuzz.Buffer();

/** In hundredths of an em. */
function width(text: string): number {
  buffer.reset();
  buffer.addText(text);
  buffer.guessSegmentProperties();
  harfbuzz.shape(font, buffer);
  return Math.round((100 * buffer.getGlyphPositions().reduce((sum, glyph) => sum + glyph.xAdvance, 0)) / face.upem);
}

const letterCount = (text: string) => text.replace(/[\s\u200c-\u200fـ۞۩]/g, '').length;

/** The line of each of our words, then of the marker. The source splits words differently, so they join by offset. */
function linesOf(words: string[], printed: PrintedAyah): number[] {
  const lineAt = printed.w.slice(0, -1).flatMap((word) => Array<number>(letterCount(word.uthmani)).fill(word.line));
  let offset = 0;
  const lines = words.map((word) => {
    const line = at(lineAt, offset);
    offset += letterCount(word);
    return line;
  });
  if (offset !== lineAt.length) throw new Error(`The two texts of ${printed.d} differ in length`);
  return [...lines, at(printed.w, printed.w.length - 1).line];
}

/** Each page's first ayah and its lines. A text line is the widths of its words and markers. */
export function buildLayout() {
  const pages = printedPages.map((ayahs, index) => ({
    first: at(ayahs, 0).d.split('_').map(Number),
    lines: Array<string>(index < 2 ? OPENING_PAGE_LINES : LINES_A_PAGE).fill(''),
  }));
  const slots = pages.flatMap(({ lines }) => lines.map((_, index) => ({ lines, index })));
  let ayahIndex = 0;
  let lastSlot = 0;
  let pageSlot = 0;

  printedPages.forEach((ayahs, pageIndex) => {
    const { lines } = at(pages, pageIndex);
    for (const printed of ayahs) {
      const [surah, ayah = 0] = printed.d.split('_').map(Number);
      const words = splitWords(at(mushafTexts, ayahIndex++));
      const printedLines = linesOf(words, printed);
      [...words, ayahMarker(ayah)].forEach((text, item) => {
        const line =
          LINE_CORRECTIONS[`${surah}:${ayah}:${item + 1}`] ?? at(printedLines, item) - (LINES_A_PAGE - lines.length);
        const slot = pageSlot + line - 1;
        if (slot < lastSlot) throw new Error(`${printed.d} goes back a line at word ${item + 1}`);
        lastSlot = slot;
        lines[line - 1] = `${at(lines, line - 1)} ${width(text)}`.trim();
        if (ayah > 1 || item > 0) return;
        const opening = surah === 1 || surah === 9 ? ['header'] : ['header', 'basmala'];
        opening.forEach((kind, place) => {
          const target = at(slots, slot - opening.length + place);
          if (target.lines[target.index]) throw new Error(`Surah ${surah} has no room for its ${kind}`);
          target.lines[target.index] = kind;
        });
      });
    }
    pageSlot += lines.length;
  });
  if (pages.some(({ lines }) => lines.includes(''))) throw new Error('A line was left empty');
  return { spaceWidth: width(' '), pages };
}
