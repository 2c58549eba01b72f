import { hizbOf, juzOf } from './divisions';
import { MADINAH } from './madinah';
import type { Passage } from './passage';

export const PAGE_COUNT = MADINAH.pageCount;
export const SPACE_WIDTH_EM = MADINAH.style.spaceEm;

export const pageOf = (surah: number, ayah: number): number => MADINAH.pageOf({ surah, ayah });
export const pagePassage = (page: number): Passage => MADINAH.pagePassage(page);
export const pagesOf = (passage: Passage): number[] => MADINAH.pagesOf(passage);

export function getPage(number: number) {
  const page = MADINAH.page(number);
  return { ...page, juz: juzOf(page.surah, page.ayah), hizb: hizbOf(page.surah, page.ayah) };
}
