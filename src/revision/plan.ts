import {
  indexOfAyah,
  inPassage,
  MADINAH,
  passageAt,
  rangeOf,
  startOf,
  type AyahIndex,
  type IndexRange,
  type Mushaf,
} from '../quran';
import { isLearnt } from './cards';
import type { Day } from './days';
import { duePassages, type DuePassage, type ScheduledAyah } from './due';
import {
  daysLeft,
  goalProgress,
  learningOrder,
  SECONDS_TO_LEARN_A_WORD,
  wordsOf,
  type Goal,
  type GoalProgress,
} from './goal';
import { lessonProgress, nextLesson, secondsForLesson, type Lesson } from './lesson';
import { SECONDS_A_TAKE, secondsToRecite } from './pace';
import { holds } from './plans/ranges';

/** With more days' work than this waiting, a teacher stops new lessons until the old ones are safe. */
const BACKLOG_DAYS = 3;
/** A passage is cut to fit the day only if at least this many seconds are left. */
const MIN_SECONDS_TO_CUT = 60;

export interface PlanRequest {
  day: Day;
  /** In the order of the mushaf. */
  cards: readonly ScheduledAyah[];
  minutes: number;
  /** Seconds a word. */
  pace: number;
  goal: Goal | null;
  recitedToday: readonly IndexRange[];
  /** What the user has taken into their own hands today is not asked for as revision. */
  setByHand?: readonly IndexRange[];
  /** Long passages are cut at the ends of its pages. */
  mushaf?: Mushaf;
}

/** What is left to do today. It is made again after each recitation, and loses only what has been done. */
export interface DailyPlan {
  /** Null without a goal, and from the day after it is reached. */
  lesson: Lesson | null;
  /** Recent lessons, then older revision. */
  revision: (DuePassage & { seconds: number })[];
  secondsLeft: number;
  secondsDone: number;
  /** More is due than a few days can clear. */
  catchingUp: boolean;
  goal: GoalProgress | null;
}

const sum = (numbers: number[]) => numbers.reduce((total, each) => total + each, 0);

function fit(due: readonly DuePassage[], seconds: number, pace: number): DailyPlan['revision'] {
  const chosen: DailyPlan['revision'] = [];
  let left = seconds;
  for (const passage of due) {
    if (left <= SECONDS_A_TAKE) break;
    const whole = rangeOf(passage);
    const part = startOf(whole, (Math.floor(left) - SECONDS_A_TAKE) / pace);
    if (part.endIndex < part.startIndex || (part.endIndex < whole.endIndex && left < MIN_SECONDS_TO_CUT)) continue;
    const needed = secondsToRecite(part, pace);
    if (needed > left) continue;
    chosen.push({ ...passage, ...passageAt(part), seconds: needed });
    left -= needed;
  }
  return chosen;
}

const PAUSED = { lesson: { state: 'paused', passages: [], seconds: 0 } satisfies Lesson, secondsDone: 0 };

/** The plan, and all that is due, whether it fits today or not. */
export function planDay(request: PlanRequest): { plan: DailyPlan; due: DuePassage[] } {
  const { day, cards, minutes, pace, goal, recitedToday, setByHand = [], mushaf = MADINAH } = request;
  const budget = minutes * 60;
  const inGoal = new Map(
    goal ? cards.filter((card) => inPassage(goal.passage, card)).map((card) => [indexOfAyah(card), card]) : [],
  );
  const isLearntAt = (index: AyahIndex) => inGoal.has(index) && isLearnt(inGoal.get(index)!);

  // Ayahs learnt today still count as unlearnt here, so that finishing the lesson does not bring on another.
  const unlearnt = (goal ? learningOrder(goal) : []).filter(
    (index) => !isLearntAt(index) || inGoal.get(index)?.learntOn === day,
  );
  const days = goal && daysLeft(goal, day);
  const lessonSeconds = (revising: number) => secondsForLesson(budget, days === null ? 0 : budget - revising);
  const lessonIn = (seconds: number) =>
    nextLesson(unlearnt, seconds / SECONDS_TO_LEARN_A_WORD, days === null ? null : wordsOf(unlearnt) / days);
  // An ayah of an unfinished lesson has a card, but it is asked for as the lesson and not as revision.
  const longestLesson = new Set(lessonIn(lessonSeconds(0)));
  const free = setByHand.length > 0 ? cards.filter((card) => !holds(setByHand, indexOfAyah(card))) : cards;
  const due = duePassages(
    free.filter((card) => isLearnt(card) || !longestLesson.has(indexOfAyah(card))),
    day,
    mushaf,
  );

  const isLesson = ({ endIndex }: IndexRange) => longestLesson.has(endIndex);
  const revised = sum(recitedToday.filter((range) => !isLesson(range)).map((range) => secondsToRecite(range, pace)));
  const waiting = sum(due.map((passage) => secondsToRecite(rangeOf(passage), pace)));
  // Revision already done today counts in the load, so that the plan stays the same through the day.
  const load = waiting > 0 ? revised + waiting : Math.min(revised, budget);
  const catchingUp = load > BACKLOG_DAYS * budget;

  const allowed = lessonSeconds(load);
  const offered = unlearnt.length > 0 ? lessonProgress(lessonIn(allowed), allowed, isLearntAt, mushaf) : null;
  const learning = offered?.secondsDone === 0 && catchingUp ? PAUSED : offered;
  const lesson = learning?.lesson ?? null;
  const secondsDone = revised + (learning?.secondsDone ?? 0);
  const revision = fit(due, budget - secondsDone - (lesson?.seconds ?? 0), pace);
  return {
    due,
    plan: {
      lesson,
      revision,
      secondsLeft: (lesson?.seconds ?? 0) + sum(revision.map(({ seconds }) => seconds)),
      secondsDone,
      catchingUp,
      goal: goal && goalProgress(goal, day, isLearntAt),
    },
  };
}
