import { SPACE_WIDTH_EM, type Page, type TextLine } from '../../quran';

const LINES = 15;
/** All but 4% of the mushaf's lines fit in this many em. The rest are set a little smaller. */
const LINE_EM = 19;
/** Room for pause marks above a word and for a mark's underline below it. */
const LINE_HEIGHT_EM = 2;

export interface Geometry {
  width: number;
  /** From the frame's outer edge to the text. */
  inset: number;
  lineWidth: number;
  lineHeight: number;
  fontSize: number;
  /** The running head: surah, page and juz. */
  headHeight: number;
  frameHeight: number;
  height: number;
}

export function pageGeometry(width: number): Geometry {
  const inset = Math.round(width / 30);
  const lineWidth = width - 2 * inset;
  const fontSize = lineWidth / LINE_EM;
  const lineHeight = Math.round(fontSize * LINE_HEIGHT_EM);
  const headHeight = 26;
  const frameHeight = LINES * lineHeight + 2 * inset;
  return {
    width,
    inset,
    lineWidth,
    lineHeight,
    fontSize,
    headHeight,
    frameHeight,
    height: headHeight + frameHeight + 6,
  };
}

/** Pages 1 and 2 hold eight short lines, which the print sets larger, in a panel. */
export function openingGeometry(page: Geometry): Geometry {
  const fontSize = page.fontSize * 1.12;
  return { ...page, fontSize, lineWidth: page.lineWidth * 0.88, lineHeight: Math.round(fontSize * 2.25) };
}

export const isOpening = (page: Page) => page.number <= 2;

/** From the top of a page to the top and bottom of one of its lines. */
export function lineSpan(page: Page, line: number, outer: Geometry): [number, number] {
  const { lineHeight, headHeight, frameHeight } = isOpening(page) ? openingGeometry(outer) : outer;
  const top = headHeight + (frameHeight - page.lines.length * lineHeight) / 2 + line * lineHeight;
  return [top, top + lineHeight];
}

/** The font size of a line, and the space between its words. */
export function setLine(line: TextLine, { lineWidth, fontSize: usual }: Geometry) {
  const fontSize = Math.min(usual, lineWidth / line.widthEm);
  const gaps = line.items.length - 1;
  const natural = line.widthEm * fontSize;
  const spread = line.centred ? Math.min(lineWidth - natural, gaps * fontSize * 0.15) : lineWidth - natural;
  return { fontSize, gap: SPACE_WIDTH_EM * fontSize + (gaps ? spread / gaps : 0) };
}
