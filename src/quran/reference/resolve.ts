// From places to a passage: looks up what they name, and checks that their parts agree.
import {
  formatPassage,
  indexOfAyah,
  inPassage,
  passageAt,
  passageBetween,
  passageIn,
  wholeSurah,
  type Passage,
} from '../passage';
import { divisionPassage, UNITS, type Division, type Unit } from '../spans';
import { ayahAt, ayahIndex, getSurah, isAyah, SURAHS, TOTAL_AYAHS } from '../surahs';
import { PassageError, unreadable } from './error';
import type { Place } from './places';
import type { Level } from './vocabulary';

export interface Reference {
  passage: Passage;
  /** If it was given in whole pages, juz or the like. */
  division?: Division;
}

/** Every level as parts that are numbered from 1 through the whole Quran. */
const partsOf = (level: Level) =>
  ({
    ...UNITS,
    surah: { holding: (surah: number) => surah, passage: wholeSurah },
    ayah: {
      holding: (surah: number, ayah: number) => ayahIndex(surah, ayah) + 1,
      passage: (number: number) => passageBetween(ayahAt(number - 1)),
    },
  })[level];

const isUnit = (level: string): level is Unit => level in UNITS;

/** Units that are counted afresh in each of a larger part, when both are given: `hizb 3 quarter 2`. */
const COUNTED_WITHIN: Partial<Record<Unit, Level[]>> = { quarter: ['hizb'] };

function wholeParts(level: Level, first: number, last = first): Reference {
  const { passage } = partsOf(level);
  if (!isUnit(level)) return { passage: passageBetween(passage(first).start, passage(last).end) };
  const division = { unit: level, first, last };
  return { division, passage: divisionPassage(division) };
}

/** The first and last of the parts that a passage touches. */
function partsIn(level: Level, { start, end }: Passage): [first: number, last: number] {
  const { holding } = partsOf(level);
  return [holding(start.surah, start.ayah), holding(end.surah, end.ayah)];
}

function numbered(unit: Unit, number: number): Reference {
  const { count } = UNITS[unit];
  if (number >= 1 && number <= count) return wholeParts(unit, number);
  throw new PassageError('noSuchDivision', `There is no ${unit} ${number}: they are numbered 1 to ${count}.`);
}

function numberedWithin(unit: Unit, number: number, outer: Level, { passage }: Reference): Reference {
  const [first, last] = partsIn(unit, passage);
  if (number >= 1 && first + number - 1 <= last) return wholeParts(unit, first + number - 1);
  throw new PassageError('noSuchDivision', `That ${outer} has ${unit}s 1 to ${last - first + 1}.`);
}

function surahOf({ name, surah = name }: Place): number | undefined {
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

function wholeOf(place: Place): Reference | undefined {
  const units = Object.keys(place).filter(isUnit);
  const ayahs = narrowed(ayahsOf(place), place.known && { passage: place.known });
  for (const unit of units) {
    const outer = COUNTED_WITHIN[unit]?.find((level) => place[level] !== undefined);
    const { [unit]: number = 0, ...rest } = place;
    if (outer) return numberedWithin(unit, number, outer, wholeOf(rest)!);
  }
  const [unit, another] = units;
  if (another) throw unreadable();
  return narrowed(unit && numbered(unit, place[unit]!), ayahs);
}

function referenceAt(place: Place): Reference {
  const whole = wholeOf(place);
  const { side, count = 0, level } = place.edge ?? {};
  if (!level) {
    if (whole) return whole;
    throw unreadable();
  }
  if (!whole && level === 'ayah') throw unreadable();
  const passage = whole?.passage ?? passageAt({ startIndex: 0, endIndex: TOTAL_AYAHS - 1 });
  const [first, last] = partsIn(level, passage);
  if (count < 1 || count > last - first + 1)
    throw new PassageError(
      'noSuchDivision',
      `${formatPassage(passage)} has ${last - first + 1} ${level}s, not ${count}.`,
    );
  return side === 'first' ? wholeParts(level, first, first + count - 1) : wholeParts(level, last - count + 1, last);
}

/** Gives a place the surah, or the hizb, that is said only once: `2:1-5`, `ayahs 1 to 5 of al-Baqarah`. */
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

function spanning(from: Reference, to: Reference): Reference {
  const { unit, first = 0 } = from.division ?? {};
  if (unit && unit === to.division?.unit) {
    const { last } = to.division;
    if (first <= last) return wholeParts(unit, first, last);
    throw new PassageError('startAfterEnd', `The passage starts at ${unit} ${first}, after it ends at ${last}.`);
  }
  const passage = passageBetween(from.passage.start, to.passage.end);
  if (indexOfAyah(passage.start) <= indexOfAyah(passage.end)) return { passage };
  throw new PassageError('startAfterEnd', `The passage ${formatPassage(passage)} starts after it ends.`);
}

function joined(one: Reference, next: Reference): Reference {
  const gap = { startIndex: indexOfAyah(one.passage.end) + 1, endIndex: indexOfAyah(next.passage.start) - 1 };
  if (gap.startIndex <= gap.endIndex)
    throw new PassageError('gap', `It leaves out ${formatPassage(passageAt(gap))}, and a passage has no gaps.`);
  return inPassage(one.passage, next.passage.end) ? one : spanning(one, next);
}

/** The one unbroken passage that a list of ranges covers. */
export function resolve(ranges: Place[][]): Reference {
  shareOuterParts(ranges.flat());
  return ranges
    .map((range) => {
      // `The end of al-Baqarah` does not say how much of it.
      const [from, to] = range.map(({ edge }) => (edge?.level ? undefined : edge?.side));
      if (from === 'last' || to === 'first' || (from && range.length === 1)) throw unreadable();
      return range.map(referenceAt).reduce(spanning);
    })
    .sort((a, b) => indexOfAyah(a.passage.start) - indexOfAyah(b.passage.start))
    .reduce(joined);
}
