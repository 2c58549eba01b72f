// Lines, pages and juz, as measures of any ayahs in any mushaf.
import {
  ayahAt,
  indexOfAyah,
  passageBetween,
  rangeOf,
  TOTAL_AYAHS,
  unitsOf,
  wordsAt,
  wordsIn,
  type AyahIndex,
  type IndexRange,
  type Mushaf,
} from '../../quran';
import { memoised } from '../days';
import { cutAt, type Ranges } from './ranges';

/** A quarter is of a hizb, or in a mushaf of paras, of a para. */
export type AmountUnit = 'ayah' | 'line' | 'page' | 'quarter' | 'juz';

export interface Amount<Unit = AmountUnit> {
  count: number;
  unit: Unit;
}

interface Measure {
  /** How many of the unit an ayah fills. */
  sizeOf(index: AyahIndex): number;
  /** Whether a portion may begin with it. */
  isStart(index: AyahIndex): boolean;
}

/** The shares of a page add up to 1 only as nearly as floating point allows. */
const ROUNDING = 1e-6;

function inLines(mushaf: Mushaf): Measure {
  const linesOn = memoised((page: number) => {
    const lines = new Map<AyahIndex, number>();
    for (const line of mushaf.page(page).lines) {
      if (line.kind !== 'text') continue;
      const width = line.items.reduce((sum, { widthEm }) => sum + widthEm, 0);
      for (const item of line.items)
        lines.set(indexOfAyah(item), (lines.get(indexOfAyah(item)) ?? 0) + item.widthEm / width);
    }
    return lines;
  });
  return {
    sizeOf: memoised((index: AyahIndex) =>
      mushaf.pagesOf(passageBetween(ayahAt(index))).reduce((sum, page) => sum + (linesOn(page).get(index) ?? 0), 0),
    ),
    isStart: () => true,
  };
}

/** An ayah's size is its share of the words of the page, quarter or juz in which it starts. */
function inParts(mushaf: Mushaf, unit: 'page' | 'quarter' | 'juz'): Measure {
  const parts = unitsOf(mushaf)[unit === 'quarter' && mushaf.style.parts === 'para' ? 'paraQuarter' : unit];
  const found = Array<{ startIndex: AyahIndex; words: number } | undefined>(TOTAL_AYAHS).fill(undefined);
  function partHolding(index: AyahIndex) {
    if (!found[index]) {
      const { surah, ayah } = ayahAt(index);
      const range = rangeOf(parts.passage(parts.holding(surah, ayah)));
      found.fill({ startIndex: range.startIndex, words: wordsIn(range) }, range.startIndex, range.endIndex + 1);
    }
    return found[index]!;
  }
  return {
    sizeOf: (index) => wordsAt(index) / partHolding(index).words,
    isStart: (index) => partHolding(index).startIndex === index,
  };
}

function newMeasure(mushaf: Mushaf, unit: AmountUnit): Measure {
  if (unit === 'ayah') return { sizeOf: () => 1, isStart: () => true };
  return unit === 'line' ? inLines(mushaf) : inParts(mushaf, unit);
}

const measures = new WeakMap<Mushaf, Partial<Record<AmountUnit, Measure>>>();

export function measureIn(unit: AmountUnit, mushaf: Mushaf): Measure {
  const made = measures.get(mushaf) ?? {};
  measures.set(mushaf, made);
  return (made[unit] ??= newMeasure(mushaf, unit));
}

/**
 * The longest start of the list that is no more than the amount, and that ends with a page, quarter or juz if the
 * amount is in those. It is at least one ayah, which may be longer than a few lines.
 */
export function firstAmount(ranges: Ranges, { count, unit }: Amount, mushaf: Mushaf): IndexRange[] {
  if (count === 0) return [];
  const { sizeOf, isStart } = measureIn(unit, mushaf);
  let size = 0;
  let next: AyahIndex | undefined;
  for (const { startIndex, endIndex } of ranges) {
    for (let index = startIndex; index <= endIndex; index++) {
      if (size > 0 && (index === startIndex || isStart(index))) next = index;
      size += sizeOf(index);
      if (size > count + ROUNDING && next !== undefined) return cutAt(ranges, next)[0];
    }
  }
  return [...ranges];
}

/** The longest end of the list that is no more than the amount, to the ayah. */
export function lastAmount(ranges: Ranges, { count, unit }: Amount, mushaf: Mushaf): IndexRange[] {
  const { sizeOf } = measureIn(unit, mushaf);
  let size = 0;
  let first: AyahIndex | undefined;
  for (const { startIndex, endIndex } of [...ranges].reverse()) {
    for (let index = endIndex; index >= startIndex; first = index--) {
      size += sizeOf(index);
      if (size > count + ROUNDING) return first === undefined ? [] : cutAt(ranges, first)[1];
    }
  }
  return [...ranges];
}
