import type { PrintStyle } from '../../quran';
import { size } from '../../ui/theme';
import { PAGE_MARGIN, pageGeometry, reflowedGeometry, widthToFit, type Geometry } from '../mushaf/geometry';

/** A printed page is made narrower to fit the screen's height, but no narrower than this. It then scrolls. */
const NARROWEST_PAGE = 320;

export interface Spreads {
  pagesASpread: 1 | 2;
  geometry: Geometry;
}

/** How the reader fills its frame. `textScale` is null for pages as they are printed. */
export function spreadsIn(width: number, height: number, style: PrintStyle, textScale: number | null): Spreads {
  const roomFor = (pages: number) => Math.floor(width / pages) - 2 * PAGE_MARGIN;
  if (textScale !== null)
    return { pagesASpread: 1, geometry: reflowedGeometry(Math.min(roomFor(1), size.content), style, textScale) };
  const pagesASpread = width > height && roomFor(2) >= NARROWEST_PAGE ? 2 : 1;
  const pageWidth = Math.min(roomFor(pagesASpread), Math.max(NARROWEST_PAGE, widthToFit(height, style)));
  return { pagesASpread, geometry: pageGeometry(pageWidth, style, height) };
}
