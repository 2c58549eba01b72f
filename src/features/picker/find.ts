import {
  parseNumber,
  parseReference,
  PassageError,
  sameAyah,
  searchSurahs,
  UNITS,
  wholeSurah,
  type Division,
  type Passage,
} from '../../quran';

export type List = 'surah' | 'juz' | 'para' | 'quarter' | 'page';

/** Urdu's only word for a juz is para, so its list has the bounds that typing that word gives. */
export const listsIn = (language: string): List[] => ['surah', language === 'ur' ? 'para' : 'juz', 'quarter', 'page'];

export type Found = { surah: number } | { division: Division } | { passage: Passage };

export interface Findings {
  found: Found[];
  /** The text reads as a passage, but not one that exists. */
  problem?: 'backwards' | 'missing' | 'disagreement' | 'gap';
  /** The surah that was named, when it was given another's number. */
  misnumbered?: number;
}

function asPassage(query: string): Findings | undefined {
  try {
    const { passage, division } = parseReference(query);
    if (division) return { found: [{ division }] };
    const { surah } = passage.start;
    if (passage.start.ayah > 1 || !sameAyah(passage.end, wholeSurah(surah).end)) return { found: [{ passage }] };
    // A surah's name or number may also be the start of another's.
    return searchSurahs(query)[0]?.number === surah ? undefined : { found: [{ surah }] };
  } catch (error) {
    if (!(error instanceof PassageError)) throw error;
    const { problem, surah } = error;
    if (problem === 'unreadable') return undefined;
    if (problem === 'disagreement' || problem === 'gap') return { found: [], problem, misnumbered: surah };
    return { found: [], problem: problem === 'startAfterEnd' ? 'backwards' : 'missing' };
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
