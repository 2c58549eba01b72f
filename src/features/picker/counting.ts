import {
  ayahCount,
  divisionPassage,
  isPagePart,
  numberInMushaf,
  oneOf,
  placeOnPage,
  rukuInSurah,
  RUKUS,
  unitsOf,
  type AyahRef,
  type Division,
  type Mushaf,
} from '../../quran';

export const PAGE_UNITS = ['page', 'halfPage', 'line'] as const;

/** People count lines and halves within a page, and rukus within a surah. `before` is how many come before that. */
export function countingOf({ unit, first, last }: Division, mushaf: Mushaf): { before: number; count: number } {
  const within = (before: number, count: number) => ({ before, count: Math.max(count, last - before) });
  if (isPagePart(unit)) {
    const { page, place } = placeOnPage(unit, first, mushaf);
    return within(first - place, unit === 'line' ? mushaf.lineCount(page) : 2);
  }
  if (unit !== 'ruku') return within(0, unitsOf(mushaf)[unit].count);
  const { surah } = RUKUS.passage(first).start;
  return within(first - rukuInSurah(first), rukuInSurah(RUKUS.holding(surah, ayahCount(surah))));
}

/** A usual lesson. */
const FIRST_LINES = 5;

/** The page on which a division starts: all of it, its first half or its first lines. */
export function pageStartAs({ unit, first }: Division, to: (typeof PAGE_UNITS)[number], mushaf: Mushaf): Division {
  const page = isPagePart(unit) ? placeOnPage(unit, first, mushaf).page : first;
  if (to === 'page') return oneOf(to, page);
  const start = numberInMushaf(to, page, 1, mushaf);
  return { unit: to, first: start, last: to === 'line' ? start + FIRST_LINES - 1 : start };
}

/** Enough to know a place by, since few people know theirs by its number. */
const OPENING_WORDS = 4;

export const openingWords = (ayah: AyahRef, mushaf: Mushaf): string => mushaf.phrase(ayah, 1, OPENING_WORDS);

/** The opening words of a line, or of the first or last ayah of any other unit. */
export function edgeWords(one: Division, edge: 'start' | 'end', mushaf: Mushaf): string {
  if (one.unit === 'line') {
    const { page, place } = placeOnPage('line', one.first, mushaf);
    const line = mushaf.page(page).lines[place - 1];
    if (line?.kind === 'text')
      return line.items
        .slice(0, OPENING_WORDS)
        .map(({ text }) => text)
        .join(' ');
  }
  return openingWords(divisionPassage(one, mushaf)[edge], mushaf);
}
