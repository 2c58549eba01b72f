// From places to a passage: looks up what they name, and checks that their parts agree.
import type { AyahNumber, SurahNumber } from '../indexes';
import type { Mushaf } from '../mushaf';
import {
  formatPassage,
  indexOfAyah,
  inPassage,
  passageAt,
  passageBetween,
  passageIn,
  sameAyah,
  wholeSurah,
  type Passage,
} from '../passage';
import { ayahAt, ayahIndex, getSurah, isAyah, SURAHS, TOTAL_AYAHS } from '../surahs';
import {
  divisionPassage,
  isPagePart,
  numberInMushaf,
  UNITS,
  unitsOf,
  type Division,
  type Parts,
  type Unit,
} from '../units';
import { PassageError, unreadable } from './error';
import type { Place } from './places';
import type { Level } from './vocabulary';

export interface Reference {
  passage: Passage;
  /** If it was given in whole pages, juz or the like. */
  division?: Division;
}

/** Every level as parts that are numbered from 1 through the whole Quran. Halves and lines are counted on a page. */
function partsOf(level: Level, mushaf: Mushaf): Parts {
  if (isPagePart(level)) throw new PassageError('unreadable', 'Name the page too, as in page 50 lines 1-5.');
  return {
    ...unitsOf(mushaf),
    surah: { count: SURAHS.length, holding: (surah: SurahNumber) => surah, passage: wholeSurah },
    ayah: {
      count: TOTAL_AYAHS,
      holding: (surah: SurahNumber, ayah: AyahNumber) => ayahIndex(surah, ayah) + 1,
      passage: (number: number) => passageBetween(ayahAt(number - 1)),
    },
  }[level];
}

const isUnit = (level: string): level is Unit => UNITS.some((unit) => unit === level);

/** Units that are counted afresh in each of a larger part, when both are given: `hizb 3 quarter 2`. */
const COUNTED_WITHIN: Partial<Record<Unit, Level[]>> = {
  quarter: ['hizb', 'juz', 'para'],
  paraQuarter: ['para', 'juz'],
  ruku: ['surah', 'para', 'juz'],
  halfPage: ['page'],
  line: ['page'],
};

const PLURALS: Partial<Record<Level, string>> = { paraQuarter: 'quarters', halfPage: 'halves' };
const plural = (level: Level) => PLURALS[level] ?? `${level}s`;

function wholeParts(level: Level, first: number, last: number, mushaf: Mushaf): Reference {
  if (isUnit(level)) {
    const division = { unit: level, first, last };
    return { division, passage: divisionPassage(division, mushaf) };
  }
  const { passage } = partsOf(level, mushaf);
  return { passage: passageBetween(passage(first).start, passage(last).end) };
}

/** The first and last of the parts that a reference touches. */
function partsIn(
  level: Level,
  { passage: { start, end }, division }: Reference,
  mushaf: Mushaf,
): [first: number, last: number] {
  if (isPagePart(level) && division?.unit === 'page') {
    const onLast = level === 'line' ? mushaf.lineCount(division.last) : 2;
    return [numberInMushaf(level, division.first, 1, mushaf), numberInMushaf(level, division.last, onLast, mushaf)];
  }
  const { holding, passage } = partsOf(level, mushaf);
  const [first, last] = [holding(start.surah, start.ayah), holding(end.surah, end.ayah)];
  if (level !== 'ruku' || !division || first === last) return [first, last];
  // A ruku is counted in the para in which it ends, and the first para's count starts after al-Fatiha.
  return [Math.max(first, 2), sameAyah(passage(last).end, end) ? last : last - 1];
}

function numbered(unit: Unit, number: number, mushaf: Mushaf): Reference {
  const { count } = partsOf(unit, mushaf);
  if (number >= 1 && number <= count) return wholeParts(unit, number, number, mushaf);
  const name = unit === 'paraQuarter' ? 'quarter' : unit;
  throw new PassageError('noSuchDivision', `There is no ${name} ${number}: they are numbered 1 to ${count}.`);
}

function numberedWithin(unit: Unit, number: number, outer: Level, whole: Reference, mushaf: Mushaf): Reference {
  const [first, last] = partsIn(unit, whole, mushaf);
  const part = first + number - 1;
  if (number >= 1 && part <= last) return wholeParts(unit, part, part, mushaf);
  throw new PassageError('noSuchDivision', `That ${outer} has ${plural(unit)} 1 to ${last - first + 1}.`);
}

/** Within a para, a quarter is one of its four and not a hizb's, and a half is two of those. */
function inParaQuarters(place: Place, mushaf: Mushaf): Place {
  const { juz, quarter, halfPage, edge, ...rest } = place;
  const isPara = juz === undefined ? place.para !== undefined : mushaf.style.parts === 'para' || 'paraQuarter' in place;
  if (!isPara) return place;
  if (juz !== undefined && place.para !== undefined) throw unreadable();
  const para: Place = { ...rest, para: juz ?? place.para, ...(edge && { edge }) };
  if (quarter !== undefined) para.paraQuarter = quarter;
  if (edge?.level === 'quarter') para.edge = { ...edge, level: 'paraQuarter' };
  if (edge?.level === 'halfPage') para.edge = { ...edge, level: 'paraQuarter', count: 2 * edge.count };
  if (halfPage === undefined) return para;
  if (edge) throw unreadable();
  if (halfPage !== 1 && halfPage !== 2) throw new PassageError('noSuchDivision', 'That para has halves 1 to 2.');
  return { ...para, edge: { side: halfPage === 1 ? 'first' : 'last', count: 2, level: 'paraQuarter' } };
}

function surahOf({ name, surah = name }: Place): SurahNumber | undefined {
  if (name === undefined || name === surah) return surah;
  throw new PassageError('disagreement', `${getSurah(name).nameTranslit} is surah ${name}, not ${surah}.`, name);
}

function ayahsOf(place: Place): Reference | undefined {
  const { ayah, known } = place;
  const surah = surahOf(place) ?? (ayah === undefined ? undefined : known?.start.surah);
  if (surah === undefined) {
    if (ayah !== undefined) throw unreadable();
    return undefined;
  }
  if (!isAyah(surah, 1))
    throw new PassageError('noSuchSurah', `There is no surah ${surah}: surahs are numbered 1 to ${SURAHS.length}.`);
  if (ayah === undefined) return { passage: wholeSurah(surah) };
  if (isAyah(surah, ayah)) return { passage: passageIn(surah, ayah) };
  const { nameTranslit, ayahCount } = getSurah(surah);
  throw new PassageError(
    'noSuchAyah',
    `There is no ayah ${surah}:${ayah}: ${nameTranslit} has ayahs 1 to ${ayahCount}.`,
  );
}

/** The narrower of two things said about one place, such as `juz 30, an-Naba`. */
function narrowed(outer: Reference | undefined, inner: Reference | undefined): Reference | undefined {
  if (!outer || !inner) return outer ?? inner;
  const [hasStart, hasEnd] = [inner.passage.start, inner.passage.end].map((ayah) => inPassage(outer.passage, ayah));
  if (hasStart && hasEnd) return inner;
  if (hasStart || hasEnd)
    return { passage: passageBetween((hasStart ? inner : outer).passage.start, (hasEnd ? inner : outer).passage.end) };
  if (inPassage(inner.passage, outer.passage.start)) return outer;
  const place = outer.division ? `${outer.division.unit} ${outer.division.first}` : formatPassage(outer.passage);
  throw new PassageError('disagreement', `${formatPassage(inner.passage)} is not in ${place}.`);
}

function wholeOf(place: Place, mushaf: Mushaf): Reference | undefined {
  const units = Object.keys(place).filter(isUnit);
  const ayahs = narrowed(ayahsOf(place), place.known && { passage: place.known });
  for (const unit of units) {
    const outer = COUNTED_WITHIN[unit]?.find((level) => place[level] !== undefined);
    const { [unit]: number = 0, ...rest } = place;
    if (outer) return numberedWithin(unit, number, outer, wholeOf(rest, mushaf)!, mushaf);
  }
  const [unit, another] = units;
  if (another) throw unreadable();
  return narrowed(unit && numbered(unit, place[unit]!, mushaf), ayahs);
}

function referenceAt(place: Place, mushaf: Mushaf): Reference {
  const whole = wholeOf(place, mushaf);
  const { side, count = 0, level } = place.edge ?? {};
  if (!level) {
    if (whole) return whole;
    throw unreadable();
  }
  if (!whole && level === 'ayah') throw unreadable();
  const passage = whole?.passage ?? passageAt({ startIndex: 0, endIndex: TOTAL_AYAHS - 1 });
  const [first, last] = partsIn(level, whole ?? { passage }, mushaf);
  if (count < 1 || count > last - first + 1)
    throw new PassageError(
      'noSuchDivision',
      `${formatPassage(passage)} has ${last - first + 1} ${plural(level)}, not ${count}.`,
    );
  return side === 'first'
    ? wholeParts(level, first, first + count - 1, mushaf)
    : wholeParts(level, last - count + 1, last, mushaf);
}

/** Copies a surah or a hizb that is given only once to both ends: `2:1-5`, `ayahs 1 to 5 of al-Baqarah`. */
function shareOuterParts(places: Place[]) {
  for (const place of places) if (place.name !== undefined) place.surah = surahOf(place);
  function share(from: Place, to: Place): Place {
    const units = Object.keys(to).filter(isUnit);
    const needsSurah = to.ayah !== undefined || (to.edge !== undefined && units.length === 0);
    const outer = needsSurah ? (['surah'] as const) : units.flatMap((unit) => COUNTED_WITHIN[unit] ?? []);
    for (const level of outer) if (from[level] !== undefined) to[level] ??= from[level];
    return to;
  }
  places.reduce(share);
  places.reduceRight(share);
}

function spanning(from: Reference, to: Reference, mushaf: Mushaf): Reference {
  const { unit, first = 0 } = from.division ?? {};
  if (unit && unit === to.division?.unit) {
    const { last } = to.division;
    if (first <= last) return wholeParts(unit, first, last, mushaf);
    if (unit !== 'quarter' && unit in COUNTED_WITHIN)
      throw new PassageError('startAfterEnd', `The ${plural(unit)} run backwards.`);
    throw new PassageError('startAfterEnd', `The passage starts at ${unit} ${first}, after it ends at ${last}.`);
  }
  const passage = passageBetween(from.passage.start, to.passage.end);
  if (indexOfAyah(passage.start) <= indexOfAyah(passage.end)) return { passage };
  throw new PassageError('startAfterEnd', `The passage ${formatPassage(passage)} starts after it ends.`);
}

function joined(one: Reference, next: Reference, mushaf: Mushaf): Reference {
  const gap = { startIndex: indexOfAyah(one.passage.end) + 1, endIndex: indexOfAyah(next.passage.start) - 1 };
  if (gap.startIndex <= gap.endIndex)
    throw new PassageError('gap', `It leaves out ${formatPassage(passageAt(gap))}, and a passage has no gaps.`);
  return inPassage(one.passage, next.passage.end) ? one : spanning(one, next, mushaf);
}

/** The one unbroken passage that a list of ranges covers. */
export function resolve(ranges: Place[][], mushaf: Mushaf): Reference {
  shareOuterParts(ranges.flat());
  return ranges
    .map((range) => {
      // `The end of al-Baqarah` does not say how much of it.
      const [from, to] = range.map(({ edge }) => (edge?.level ? undefined : edge?.side));
      if (from === 'last' || to === 'first' || (from && range.length === 1)) throw unreadable();
      return range
        .map((place) => referenceAt(inParaQuarters(place, mushaf), mushaf))
        .reduce((from, to) => spanning(from, to, mushaf));
    })
    .sort((a, b) => indexOfAyah(a.passage.start) - indexOfAyah(b.passage.start))
    .reduce((one, next) => joined(one, next, mushaf));
}
