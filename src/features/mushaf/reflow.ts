import type { LineItem, Mushaf, Page, PageLine, TextLine } from '../../quran';
import type { Geometry } from './geometry';

/** Slightly narrower letters are better than a word left over for the next line. */
const OVERFILL = 1.06;
/** A line that fills less than this would have to be spread too far, so it is centred. */
const FULL_ENOUGH = 0.78;

/** A page's words in as many lines as its text size needs. With `byAyah`, each ayah starts a line. */
export function reflow(page: Page, { lineWidth, fontSize, style }: Geometry, byAyah = false): Page {
  const lineEm = lineWidth / fontSize;
  const lines: PageLine[] = [];
  const pieces = page.lines.flatMap<PageLine | LineItem>((line) => (line.kind === 'text' ? line.items : line));
  let open: TextLine | null = null;
  pieces.forEach((piece, index) => {
    if (piece.kind !== 'word' && piece.kind !== 'marker') {
      open = null;
      if (piece.kind !== 'header' || !piece.withBasmala) lines.push(piece);
      else lines.push({ kind: 'header', surah: piece.surah }, { kind: 'basmala', surah: piece.surah });
      return;
    }
    // A marker stays with the word before it.
    const next = pieces[index + 1];
    const needed = style.spaceEm + piece.widthEm + (next?.kind === 'marker' ? style.spaceEm + next.widthEm : 0);
    const breaks = (line: TextLine) =>
      piece.kind === 'word' && (line.widthEm + needed > lineEm * OVERFILL || (byAyah && piece.wordIndex === 1));
    if (!open || breaks(open)) lines.push((open = { kind: 'text', centred: true, widthEm: -style.spaceEm, items: [] }));
    open.items.push(piece);
    open.widthEm += style.spaceEm + piece.widthEm;
    open.centred = open.widthEm < lineEm * FULL_ENOUGH;
  });
  return { ...page, lines };
}

export function pageIn(mushaf: Mushaf, number: number, geometry: Geometry, byAyah?: boolean): Page {
  return geometry.reflowed ? reflow(mushaf.page(number), geometry, byAyah) : mushaf.page(number);
}
