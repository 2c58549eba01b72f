import { sameAyah, type AyahRef } from '../../quran';
import type { Evidence } from '../evidence/evidence';

/** The places in a list of its longest rising subsequence. */
function longestRise(values: number[]): number[] {
  const ends: number[] = [];
  const previous = values.map((value, at) => {
    const length = ends.findLastIndex((end) => values[end]! < value) + 1;
    ends[length] = at;
    return ends[length - 1];
  });
  const places = [];
  for (let at = ends.at(-1); at !== undefined; at = previous[at]) places.push(at);
  return places.reverse();
}

/**
 * The indexes of the words that were said, but never in their turn. If they changed places with words of a single
 * ayah, those are out of order too.
 */
export function outOfOrder(runs: Evidence['runs'], words: AyahRef[]): Set<number> {
  if (runs.every(([first], i) => i === 0 || first > runs[i - 1]![1])) return new Set();
  const said = runs.flatMap(([first, last]) => words.slice(first, last + 1).map((_, i) => first + i));
  const inTurn = longestRise(said);
  const ordered = new Set(inTurn.map((at) => said[at]!));
  const displaced = new Set<number>();
  said.forEach((word, time) => {
    if (ordered.has(word)) return;
    displaced.add(word);
    const passed = inTurn.filter((at) => at < time !== said[at]! < word).map((at) => said[at]!);
    if (sameAyah(words[passed[0]!]!, words[passed.at(-1)!]!)) for (const other of passed) displaced.add(other);
  });
  return displaced;
}
