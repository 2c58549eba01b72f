import {
  parseDivision,
  parseNumber,
  parsePassage,
  PassageError,
  sameAyah,
  searchSurahs,
  UNITS,
  wholeSurah,
  type Division,
  type Passage,
} from '../../quran';

export const LISTS = ['surah', 'juz', 'quarter', 'page'] as const;
export type List = (typeof LISTS)[number];

export type Found = { surah: number } | { division: Division } | { passage: Passage };

export interface Findings {
  found: Found[];
  /** The text reads as a passage, but not one that exists. */
  problem?: 'backwards' | 'missing';
}

function asPassage(query: string): Findings | undefined {
  try {
    const division = parseDivision(query);
    if (division) return { found: [{ division }] };
    const passage = parsePassage(query, Infinity);
    const { surah } = passage.start;
    if (passage.start.ayah > 1 || !sameAyah(passage.end, wholeSurah(surah).end)) return { found: [{ passage }] };
    // A surah's name or number may also be the start of another's.
    return searchSurahs(query)[0]?.number === surah ? undefined : { found: [{ surah }] };
  } catch (error) {
    if (!(error instanceof PassageError)) throw error;
    if (error.problem === 'unreadable') return undefined;
    return { found: [], problem: error.problem === 'startAfterEnd' ? 'backwards' : 'missing' };
  }
}

/** What the picker lists. A bare number is looked up in the open list, and any other text anywhere. */
export function find(query: string, list: List): Findings {
  const number = parseNumber(query);
  if (list !== 'surah' && (number !== null || query.trim() === '')) {
    const numbers = Array.from({ length: UNITS[list].count }, (_, index) => index + 1);
    const matching = numbers.filter((each) => String(each).startsWith(String(number ?? '')));
    return {
      found: matching.map((each) => ({ division: { unit: list, first: each, last: each } })),
      problem: 'missing',
    };
  }
  return asPassage(query) ?? { found: searchSurahs(query).map(({ number: surah }) => ({ surah })) };
}
