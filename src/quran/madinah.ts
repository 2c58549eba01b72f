import { at } from './at';
import layout from './data/layout.json';
import type { AyahIndex } from './indexes';
import { MARKER, Mushaf, type PrintStyle } from './mushaf';
import { ayahAt } from './surahs';
import { ayahWords, BASMALA } from './text';
import { wordKey } from './word-ref';
import { ayahMarker } from './words';

export const MADINAH_STYLE: PrintStyle = {
  linesAPage: 15,
  lineEm: 18,
  lineHeightEm: 1.9,
  openingLineEm: 15,
  spaceEm: layout.spaceWidth / 100,
  ruled: false,
  parts: 'juz',
};

/** The bundled text, as `MushafData.ayahItems` gives a text. */
export function bundledItems(index: AyahIndex): string[] {
  const { surah, ayah } = ayahAt(index);
  return [...ayahWords(surah, ayah), MARKER + ayahMarker(ayah)];
}

/** The bundled mushaf: the Madinah print of 1421 H. */
export const MADINAH = new Mushaf({
  id: 'madinah-1421',
  style: MADINAH_STYLE,
  font: null,
  // Read late, so that start-up does not load the text.
  get basmala() {
    return BASMALA;
  },
  countsBasmala: true,
  pageStarts: layout.pages.map(({ first }) => wordKey({ surah: at(first, 0), ayah: at(first, 1), wordIndex: 1 })),
  centredLines: {
    1: [2, 3, 4, 5, 6, 7, 8],
    2: [3, 4, 5, 6, 7, 8],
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
  },
  pageLines: (page) => at(layout.pages, page - 1).lines,
  ayahItems: bundledItems,
});
