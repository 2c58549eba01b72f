import { countAyahs, rangeOf, surahsOf, wholeSurah, wordsAt, type AyahIndex, type Passage } from '../quran';
import { dayNumber, type Day } from './days';

/** What the user is memorising. */
export interface Goal {
  passage: Passage;
  by: Day | null;
  /** The last surah first, as most people learn the short ones. Ayahs keep their order. */
  fromEnd: boolean;
}

export interface GoalProgress {
  ayahs: number;
  ayahsLeft: number;
  /** What each day needs from today on. Null without a date, once it has passed, or with nothing left. */
  pace: { ayahs: number; minutes: number } | null;
}

/** Listening, repeating and two recitations: about half an hour for a page. */
export const SECONDS_TO_LEARN_A_WORD = 15;

/** The indexes of a goal's ayahs, in the order in which they are learnt. */
export function learningOrder({ passage, fromEnd }: Goal): AyahIndex[] {
  const goal = rangeOf(passage);
  const order: AyahIndex[] = [];
  for (const surah of fromEnd ? surahsOf(passage).reverse() : surahsOf(passage)) {
    const { startIndex, endIndex } = rangeOf(wholeSurah(surah));
    for (let index = Math.max(startIndex, goal.startIndex); index <= Math.min(endIndex, goal.endIndex); index++)
      order.push(index);
  }
  return order;
}

export const wordsOf = (indexes: readonly AyahIndex[]): number =>
  indexes.reduce((sum, index) => sum + wordsAt(index), 0);

/** Days until the goal's date, counting both ends. Null with no date, or once it has passed. */
export const daysLeft = ({ by }: Goal, today: Day): number | null =>
  by === null || by < today ? null : dayNumber(by) - dayNumber(today) + 1;

export function goalProgress(goal: Goal, today: Day, isLearnt: (index: AyahIndex) => boolean): GoalProgress {
  const left = learningOrder(goal).filter((index) => !isLearnt(index));
  const days = daysLeft(goal, today);
  const pace =
    days !== null && left.length > 0
      ? {
          ayahs: Math.ceil(left.length / days),
          minutes: Math.ceil((wordsOf(left) * SECONDS_TO_LEARN_A_WORD) / 60 / days),
        }
      : null;
  return { ayahs: countAyahs(goal.passage), ayahsLeft: left.length, pace };
}
