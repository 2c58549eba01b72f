import {
  HIZB_COUNT,
  hizbOf,
  hizbPassage,
  hizbQuarterOf,
  JUZ_COUNT,
  juzOf,
  juzPassage,
  QUARTER_COUNT,
  quarterPassage,
} from './divisions';
import type { AyahNumber, SurahNumber } from './indexes';
import type { Mushaf } from './mushaf';
import { PARA_QUARTERS, PARAS, RUKUS } from './paras';
import { passageBetween, rangeOf, sameAyah, type Passage } from './passage';
import { ayahAt } from './surahs';

export const UNITS = ['juz', 'para', 'hizb', 'paraQuarter', 'quarter', 'ruku', 'page', 'halfPage', 'line'] as const;
export type Unit = (typeof UNITS)[number];
/** The units that cut a page. */
export type PagePart = 'halfPage' | 'line';

export const isPagePart = (unit: string): unit is PagePart => unit === 'halfPage' || unit === 'line';

/** Parts that cover the Quran, numbered from 1. */
export interface Parts {
  count: number;
  holding(surah: SurahNumber, ayah: AyahNumber): number;
  passage(number: number): Passage;
}

const JUZ = { count: JUZ_COUNT, holding: juzOf, passage: juzPassage };

export const unitsOf = (mushaf: Mushaf): Record<Exclude<Unit, PagePart>, Parts> => ({
  juz: mushaf.style.parts === 'para' ? PARAS : JUZ,
  para: PARAS,
  hizb: { count: HIZB_COUNT, holding: hizbOf, passage: hizbPassage },
  paraQuarter: PARA_QUARTERS,
  quarter: { count: QUARTER_COUNT, holding: hizbQuarterOf, passage: quarterPassage },
  ruku: RUKUS,
  page: {
    count: mushaf.pageCount,
    holding: (surah, ayah) => mushaf.pageOf({ surah, ayah }),
    passage: (page) => mushaf.pagePassage(page),
  },
});

/** Whole units, from `first` to `last`. Halves and lines too are numbered through the mushaf, as if every page were full. */
export interface Division {
  unit: Unit;
  first: number;
  last: number;
}

export const oneOf = (unit: Unit, number: number): Division => ({ unit, first: number, last: number });

const partsAPage = (unit: PagePart, { style }: Mushaf) => (unit === 'line' ? style.linesAPage : 2);

/** A half or a line by its number in the mushaf, from its page and its place on that page. */
export const numberInMushaf = (unit: PagePart, page: number, place: number, mushaf: Mushaf): number =>
  (page - 1) * partsAPage(unit, mushaf) + place;

export function placeOnPage(unit: PagePart, number: number, mushaf: Mushaf): { page: number; place: number } {
  const parts = partsAPage(unit, mushaf);
  return { page: Math.ceil(number / parts), place: ((number - 1) % parts) + 1 };
}

/** Every ayah with a word on these lines. Lines that hold only a surah's header stand for its first ayah. */
function linesPassage(first: number, last: number, mushaf: Mushaf): Passage {
  function nearestText(line: number, step: 1 | -1): Passage | null {
    if (line < first) return null;
    const { page, place } = placeOnPage('line', line, mushaf);
    return mushaf.linePassage(page, place) ?? nearestText(line + step, step);
  }
  const { start } = nearestText(first, 1)!;
  return passageBetween(start, nearestText(last, -1)?.end);
}

function halfPage(number: number, mushaf: Mushaf): Passage {
  const { page, place } = placeOnPage('halfPage', number, mushaf);
  return mushaf.halfPagePassage(page, place === 1 ? 1 : 2);
}

export function divisionPassage({ unit, first, last }: Division, mushaf: Mushaf): Passage {
  if (unit === 'line') return linesPassage(first, last, mushaf);
  const passage = (number: number) =>
    unit === 'halfPage' ? halfPage(number, mushaf) : unitsOf(mushaf)[unit].passage(number);
  return { start: passage(first).start, end: passage(last).end };
}

/** The units in which readers of each kind of mushaf name a passage, largest first. */
const NAMING_UNITS = {
  juz: ['juz', 'para', 'hizb', 'quarter', 'page'],
  para: ['para', 'paraQuarter', 'page'],
} as const;

/** The passage in the largest unit that measures it exactly, if any does. */
export function divisionOf({ start, end }: Passage, mushaf: Mushaf): Division | null {
  for (const unit of NAMING_UNITS[mushaf.style.parts]) {
    const { holding } = unitsOf(mushaf)[unit];
    const division = { unit, first: holding(start.surah, start.ayah), last: holding(end.surah, end.ayah) };
    const whole = divisionPassage(division, mushaf);
    if (sameAyah(whole.start, start) && sameAyah(whole.end, end)) return division;
  }
  return null;
}

/** The pages of each juz. A page that two share goes to the one that holds its middle ayah. */
export function pagesOfEachJuz(mushaf: Mushaf): number[][] {
  const { holding } = unitsOf(mushaf).juz;
  const pages = Array.from({ length: JUZ_COUNT }, (): number[] => []);
  for (let page = 1; page <= mushaf.pageCount; page++) {
    const { startIndex, endIndex } = rangeOf(mushaf.pagePassage(page));
    const { surah, ayah } = ayahAt(Math.ceil((startIndex + endIndex) / 2));
    pages[holding(surah, ayah) - 1]?.push(page);
  }
  return pages;
}
