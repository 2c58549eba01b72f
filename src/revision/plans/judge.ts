// Whether a day's recitations pass a portion.
import type { AyahIndex, IndexRange } from '../../quran';
import type { PassMark } from './plans';
import { holds, startWithin, within, without, type Ranges } from './ranges';

/** A recitation that counts, as far as it reached. */
export interface Recited extends IndexRange {
  /** The ayah of each. */
  mistakes: readonly AyahIndex[];
  prompts: readonly AyahIndex[];
}

export interface Judgement {
  mistakes: number;
  prompts: number;
  overMark: boolean;
  /** What no recitation reached. */
  unrecited: IndexRange[];
  /** The start of the portion that need not be set again: all of it if it passed, and none if it is over the mark. */
  cleared: IndexRange[];
}

export const hasPassed = ({ overMark, unrecited }: Judgement): boolean => !overMark && unrecited.length === 0;

/**
 * Each ayah is judged by its first recitation, so drilling the mistakes does not pass a portion. A recitation is
 * dropped once later ones have covered all of it, so reciting it again does.
 */
function judgeTogether(portion: Ranges, recitations: readonly Recited[], mark: PassMark | null): Judgement {
  const mistakes: AyahIndex[] = [];
  let prompts = 0;
  let unrecited = [...portion];
  recitations.forEach((recited, i) => {
    if (without(within([recited], portion), recitations.slice(i + 1)).length === 0) return;
    mistakes.push(...recited.mistakes.filter((index) => holds(unrecited, index)));
    prompts += recited.prompts.filter((index) => holds(unrecited, index)).length;
    unrecited = without(unrecited, [recited]);
  });
  const overMark = mark !== null && (mistakes.length > mark.mistakes || prompts > mark.prompts);
  const reached = overMark ? [] : startWithin(portion, recitations);
  // Someone who stops early has the next ayah marked as missed, and has not recited it.
  const last = reached.at(-1)?.endIndex ?? -1;
  const stuckAt = unrecited.length > 0 && mistakes.includes(last) ? [{ startIndex: last, endIndex: last }] : [];
  return { mistakes: mistakes.length, prompts, overMark, unrecited, cleared: without(reached, stuckAt) };
}

/** Give the day's recitations in the order in which they were made. A later one never undoes a pass. */
export function judge(portion: Ranges, recitations: readonly Recited[], mark: PassMark | null): Judgement {
  const touching = recitations.filter((recited) =>
    portion.some(({ startIndex, endIndex }) => startIndex <= recited.endIndex && endIndex >= recited.startIndex),
  );
  for (let count = Math.min(1, touching.length); ; count++) {
    const soFar = touching.slice(0, count);
    const isAll = count === touching.length;
    if (!isAll && without(portion, soFar).length > 0) continue;
    const judgement = judgeTogether(portion, soFar, mark);
    if (isAll || hasPassed(judgement)) return judgement;
  }
}
