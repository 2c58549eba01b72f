// Lists of ayahs, held as ranges so that a day's work costs little however much is known.
import { wordsIn, type AyahIndex, type IndexRange } from '../../quran';

export type Ranges = readonly IndexRange[];

export const holds = (ranges: Ranges, index: AyahIndex): boolean =>
  ranges.some(({ startIndex, endIndex }) => startIndex <= index && index <= endIndex);

export const wordsInAll = (ranges: Ranges): number => ranges.reduce((sum, range) => sum + wordsIn(range), 0);

/** In the order of the mushaf, with ranges that overlap or touch made one. */
export function merged(ranges: Ranges): IndexRange[] {
  const result: IndexRange[] = [];
  for (const { startIndex, endIndex } of [...ranges].sort((a, b) => a.startIndex - b.startIndex)) {
    const last = result.at(-1);
    if (last && startIndex <= last.endIndex + 1) last.endIndex = Math.max(last.endIndex, endIndex);
    else result.push({ startIndex, endIndex });
  }
  return result;
}

export const rangesOf = (indexes: readonly AyahIndex[]): IndexRange[] =>
  merged(indexes.map((index) => ({ startIndex: index, endIndex: index })));

/** Keeps the order of `ranges`. */
export function without(ranges: Ranges, removed: Ranges): IndexRange[] {
  const gaps = merged(removed);
  const result: IndexRange[] = [];
  for (const { startIndex, endIndex } of ranges) {
    let next = startIndex;
    for (const gap of gaps) {
      if (gap.startIndex > endIndex) break;
      if (gap.startIndex > next) result.push({ startIndex: next, endIndex: gap.startIndex - 1 });
      next = Math.max(next, gap.endIndex + 1);
    }
    if (next <= endIndex) result.push({ startIndex: next, endIndex });
  }
  return result;
}

/** Keeps the order of `ranges`. */
export const within = (ranges: Ranges, kept: Ranges): IndexRange[] => without(ranges, without(ranges, kept));

/** What comes before one of the list's ayahs, and the rest from that ayah on. */
export function cutAt(ranges: Ranges, index: AyahIndex): [before: IndexRange[], rest: IndexRange[]] {
  const at = ranges.findIndex((range) => holds([range], index));
  const { startIndex, endIndex } = ranges[at]!;
  return [
    [...ranges.slice(0, at), ...(index > startIndex ? [{ startIndex, endIndex: index - 1 }] : [])],
    [{ startIndex: index, endIndex }, ...ranges.slice(at + 1)],
  ];
}

/** One round of ranges that are in the order of the mushaf: from `index` to the end, and then from the start. */
export function roundFrom(ranges: Ranges, index: AyahIndex): IndexRange[] {
  const rest = without(ranges, [{ startIndex: -1, endIndex: index - 1 }]);
  return [...rest, ...without(ranges, rest)];
}

/** The start of the list, for as long as it stays within `covered`. */
export function startWithin(ranges: Ranges, covered: Ranges): IndexRange[] {
  const [gap] = without(ranges, covered);
  return gap ? cutAt(ranges, gap.startIndex)[0] : [...ranges];
}
