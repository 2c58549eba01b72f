import { indexOfAyah, rangeOf, TOTAL_AYAHS, type AyahIndex, type Passage } from '../quran';
import { isLearnt, MASTERED_STEP } from './cards';
import type { ScheduledAyah } from './due';

/** An ayah is `learning` from its first recitation until it has been recited right with no help. */
export const LEVEL = { none: '-', untested: 'u', learning: 'l', revising: 'r', mastered: 'm' } as const;

/** A LEVEL for each ayah of the Quran. Any map can be drawn from it. */
export type Levels = string;

export const isLearntAt = (levels: Levels, index: AyahIndex): boolean =>
  levels[index] !== LEVEL.none && levels[index] !== LEVEL.learning;

function levelOf(card: ScheduledAyah): string {
  if (card.lastReviewed === null) return LEVEL.untested;
  if (!isLearnt(card)) return LEVEL.learning;
  return card.step >= MASTERED_STEP ? LEVEL.mastered : LEVEL.revising;
}

export function levelsOf(cards: readonly ScheduledAyah[]): Levels {
  const levels = Array<string>(TOTAL_AYAHS).fill(LEVEL.none);
  for (const card of cards) levels[indexOfAyah(card)] = levelOf(card);
  return levels.join('');
}

/** Counts of ayahs. */
export interface Tally {
  ayahs: number;
  mastered: number;
  revising: number;
  untested: number;
}

/** How many ayahs have a card, at any level. */
export const countWithCards = ({ mastered, revising, untested }: Tally): number => mastered + revising + untested;

export function tally(levels: Levels, passage: Passage): Tally {
  const { startIndex, endIndex } = rangeOf(passage);
  const counts = { ayahs: endIndex - startIndex + 1, mastered: 0, revising: 0, untested: 0 };
  for (let index = startIndex; index <= endIndex; index++) {
    const level = levels[index];
    if (level === LEVEL.mastered) counts.mastered++;
    else if (level === LEVEL.revising || level === LEVEL.learning) counts.revising++;
    else if (level === LEVEL.untested) counts.untested++;
  }
  return counts;
}
