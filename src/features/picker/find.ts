import {
  divisionPassage,
  isPagePart,
  oneOf,
  parseNumber,
  parseReference,
  PassageError,
  placeOnPage,
  sameAyah,
  searchParas,
  searchSurahs,
  unitsOf,
  wholeSurah,
  withBasmalaCounted,
  type Division,
  type Mushaf,
  type Passage,
  type SurahNumber,
  type WordRef,
} from '../../quran';

export type List = 'surah' | 'juz' | 'para' | 'quarter' | 'paraQuarter' | 'ruku' | 'page';

/** Urdu's only word for a juz is para, so its lists have the bounds that typing that word gives, in any mushaf. */
export const listsIn = (language: string, { style }: Mushaf): List[] =>
  style.parts === 'para' || language === 'ur'
    ? ['surah', 'para', 'paraQuarter', 'ruku', 'page']
    : ['surah', 'juz', 'quarter', 'page'];

const surahsFor = (query: string): Found[] => searchSurahs(query).map(({ number: surah }) => ({ surah }));

export type Found = { surah: SurahNumber } | { division: Division } | { passage: Passage };

export interface Findings {
  found: Found[];
  /** The text reads as a passage, but not one that exists. */
  problem?: 'backwards' | 'missing' | 'disagreement' | 'gap';
  /** The surah that was named, when it was given another's number. */
  misnumbered?: number;
}

function asPassage(query: string, mushaf: Mushaf): Findings | undefined {
  try {
    const { passage: typed, division } = parseReference(query, mushaf);
    // A para's name may also be the start of a surah's: الم.
    if (division) return { found: [{ division }, ...(/\p{N}/u.test(query) ? [] : surahsFor(query))] };
    const passage = mushaf.countsBasmala ? typed : withBasmalaCounted(typed);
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
export function find(query: string, list: List, mushaf: Mushaf): Findings {
  const number = parseNumber(query);
  if (list !== 'surah' && (number !== null || query.trim() === '')) {
    const numbers = Array.from({ length: unitsOf(mushaf)[list].count }, (_, index) => index + 1);
    const matching = numbers.filter((each) => String(each).startsWith(String(number ?? '')));
    return {
      found: matching.map((each) => ({ division: oneOf(list, each) })),
      problem: 'missing',
    };
  }
  const paras = searchParas(query).map((para) => ({ division: oneOf('para', para) }));
  return asPassage(query, mushaf) ?? { found: [...surahsFor(query), ...paras] };
}

/** Where the reader opens. Pages open at their first word, which may lie within an ayah, and ayahs open chosen. */
export function readerAt(found: Found, mushaf: Mushaf): { place: WordRef; chosen?: Passage } {
  if ('surah' in found) return { place: { surah: found.surah, ayah: 1, wordIndex: 1 } };
  if ('passage' in found) return { place: { ...found.passage.start, wordIndex: 1 }, chosen: found.passage };
  const { unit, first } = found.division;
  const passage = divisionPassage(found.division, mushaf);
  if (isPagePart(unit)) return { place: mushaf.firstWordOn(placeOnPage(unit, first, mushaf).page), chosen: passage };
  return { place: unit === 'page' ? mushaf.firstWordOn(first) : { ...passage.start, wordIndex: 1 } };
}
