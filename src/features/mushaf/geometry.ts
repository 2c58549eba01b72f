import { OPENING_PAGES, type Page, type PrintStyle, type TextLine } from '../../quran';

/**
 * Lines are justified by scaling letters horizontally, as a calligrapher does, within these limits. Past them, a short
 * line gets wider spaces and a long one a smaller font.
 */
const NARROWEST = 0.86;
const WIDEST = 1.14;
/** Added to each space of a centred line, where there is room. */
const CENTRED_SPACING_EM = 0.15;

/** On each side of a page. */
export const PAGE_MARGIN = 6;
/** A page may be this wide even where it is then too tall for the screen. */
export const LARGE_PHONE = 430;
/** The running head: juz, page and surah. */
export const HEAD_HEIGHT = 26;
export const FOOT_HEIGHT = 6;
/** How far lines may be spread to fill a tall screen. */
const MAX_SPREAD = 1.25;

export interface Geometry {
  style: PrintStyle;
  width: number;
  /** From the frame's outer edge to the text. */
  inset: number;
  lineWidth: number;
  lineHeight: number;
  fontSize: number;
  /** Its lines are broken afresh, so each page is as tall as its text needs. */
  reflowed: boolean;
}

const insetOf = (width: number) => Math.round(width / 30);

/** A page as it is printed. Given a height, its lines spread towards filling it. */
export function pageGeometry(width: number, style: PrintStyle, height = 0): Geometry {
  const inset = insetOf(width);
  const lineWidth = width - 2 * inset;
  const fontSize = lineWidth / style.lineEm;
  const usual = Math.round(fontSize * style.lineHeightEm);
  const filling = (height - HEAD_HEIGHT - FOOT_HEIGHT - 2 * inset) / style.linesAPage;
  const lineHeight = Math.max(usual, Math.floor(Math.min(filling, usual * MAX_SPREAD)));
  return { style, width, inset, lineWidth, lineHeight, fontSize, reflowed: false };
}

/** A page whose text is `scale` times the printed size. */
export function reflowedGeometry(width: number, style: PrintStyle, scale: number): Geometry {
  const printed = pageGeometry(width, style);
  const fontSize = printed.fontSize * scale;
  return { ...printed, fontSize, lineHeight: Math.round(fontSize * style.lineHeightEm), reflowed: true };
}

/** The widest printed page that is no taller than this. */
export function widthToFit(height: number, { linesAPage, lineHeightEm, lineEm }: PrintStyle): number {
  const aspect = (2 + (28 * linesAPage * lineHeightEm) / lineEm) / 30;
  // Rounding can add up to half a point to each line.
  return Math.floor((height - HEAD_HEIGHT - FOOT_HEIGHT - linesAPage / 2 - 2) / aspect);
}

export const isOpening = (page: Page, { reflowed }: Geometry) => page.number <= OPENING_PAGES && !reflowed;

/** The geometry of a page's lines. The first two pages hold a few short ones, set larger in a panel. */
export function textGeometry(page: Page, outer: Geometry): Geometry {
  if (!isOpening(page, outer)) return outer;
  const lineWidth = outer.lineWidth * 0.88;
  const fontSize = lineWidth / outer.style.openingLineEm;
  return { ...outer, fontSize, lineWidth, lineHeight: Math.round(fontSize * 2.25) };
}

export const frameHeight = (page: Page, { reflowed, style, lineHeight, inset }: Geometry): number =>
  (reflowed ? page.lines.length : style.linesAPage) * lineHeight + 2 * inset;

export const pageHeight = (page: Page, geometry: Geometry): number =>
  HEAD_HEIGHT + frameHeight(page, geometry) + FOOT_HEIGHT;

/** What the last page of a print leaves empty below its text. */
export const spareHeight = (page: Page, geometry: Geometry): number =>
  geometry.reflowed || isOpening(page, geometry)
    ? 0
    : (geometry.style.linesAPage - page.lines.length) * geometry.lineHeight;

/** From the top of a page to the top and bottom of one of its lines. */
export function lineSpan(page: Page, line: number, outer: Geometry): [number, number] {
  const { lineHeight } = textGeometry(page, outer);
  const top =
    HEAD_HEIGHT +
    (frameHeight(page, outer) - spareHeight(page, outer) - page.lines.length * lineHeight) / 2 +
    line * lineHeight;
  return [top, top + lineHeight];
}

/** A line's font size, how much wider than usual its letters are drawn, and the space between its words. */
export function setLine(line: TextLine, { lineWidth, fontSize: usual, style }: Geometry) {
  const room = lineWidth / (usual * line.widthEm);
  const stretch = Math.max(NARROWEST, Math.min(room, line.centred ? 1 : WIDEST));
  const fontSize = usual * Math.min(1, room / NARROWEST);
  const gaps = line.items.length - 1;
  const spare = lineWidth - line.widthEm * fontSize * stretch;
  const spread = line.centred ? Math.min(spare, gaps * fontSize * CENTRED_SPACING_EM) : spare;
  return { fontSize, stretch, gap: style.spaceEm * fontSize * stretch + (gaps ? spread / gaps : 0) };
}
