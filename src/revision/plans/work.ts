// A day's work under any plan, as the screens show it.
import { indexOfAyah, passageAt, rangeOf, wordsIn, type Passage } from '../../quran';
import { recentOn, type DuePassage, type ScheduledAyah } from '../due';
import { SECONDS_TO_LEARN_A_WORD } from '../goal';
import { secondsToRecite } from '../pace';
import { planDay, type DailyPlan, type PlanRequest } from '../plan';
import { hasPassed, judge } from './judge';
import type { KhatmDay } from './khatm';
import { isDayOff, PARTS, SABAQ_PARTS, type Part, type PlanKind } from './plans';
import { holds, merged, rangesOf, without, wordsInAll, type Ranges } from './ranges';
import type { JudgedPortion, SetDay } from './set-day';

/** About half a page. Stopping and starting around less than this is slower than reciting it again. */
const MIN_WORDS_SKIPPED = 60;
const LESSON_ID = 'lesson';

export interface Portion {
  /** Unique within its day. */
  id: string;
  part: Part;
  passages: Passage[];
  /** What the plan had set, before the user changed it today. */
  planned: Passage[];
  /** What is still to be recited, and the time that it needs. */
  left: Passage[];
  seconds: number;
  /** A sitting teaches it before testing it. */
  lesson: boolean;
  /** With no pass mark, a portion has passed once it is recited to its end. */
  status: 'waiting' | 'begun' | 'passed' | 'failed' | 'putOff';
  mistakes: number;
  prompts: number;
  /** It failed on an earlier day. */
  again: boolean;
  /** The user chose its ayahs. */
  byHand: boolean;
  /** For spaced revision's passages. */
  due?: Pick<DuePassage, 'dueDate' | 'untested'>;
}

export interface DayWork {
  kind: PlanKind;
  dayOff: boolean;
  /** On a day off, only what was recited all the same or set by hand that day. */
  portions: Portion[];
  /** On a day off, those that wait for the next working day. */
  upcoming: Portion[];
  khatm: KhatmDay | null;
}

function portionOf(judged: JudgedPortion, pace: number): Portion {
  const { id, part, ranges, unrecited, mistakes, prompts, again, byHand, assignment } = judged;
  const done = without(ranges, unrecited).filter(
    (range) => ranges.some(({ startIndex }) => startIndex === range.startIndex) || wordsIn(range) >= MIN_WORDS_SKIPPED,
  );
  function status(): Portion['status'] {
    if (hasPassed(judged)) return 'passed';
    if (assignment?.status === 'putOff') return 'putOff';
    if (unrecited.length === 0) return 'failed';
    return done.length > 0 ? 'begun' : 'waiting';
  }
  const left = status() === 'putOff' ? [] : without(ranges, done);
  const lesson = part === 'sabaq' && !again;
  return {
    id,
    part,
    passages: ranges.map(passageAt),
    planned: (assignment?.planned ?? ranges).map(passageAt),
    left: left.map(passageAt),
    seconds: lesson
      ? wordsInAll(left) * SECONDS_TO_LEARN_A_WORD
      : left.reduce((sum, range) => sum + secondsToRecite(range, pace), 0),
    lesson,
    status: status(),
    mistakes,
    prompts,
    again,
    byHand,
  };
}

/** The day's own portions, and any that come from the cards. `pace` is in seconds a word. */
export function plannedWork({ state, record, khatm, portions }: SetDay, pace: number, others: Portion[] = []): DayWork {
  const { plan } = state;
  const dayOff = isDayOff(plan, record.day);
  const all = [...portions.map((portion) => portionOf(portion, pace)), ...others].sort(
    (a, b) => PARTS.indexOf(a.part) - PARTS.indexOf(b.part),
  );
  const waits = ({ id, status }: Portion) =>
    dayOff && status === 'waiting' && !portions.some((each) => each.id === id && each.assignment && each.byHand);
  return { kind: plan.kind, dayOff, portions: all.filter((each) => !waits(each)), upcoming: all.filter(waits), khatm };
}

export type SpacedRequest = Omit<PlanRequest, 'day' | 'recitedToday' | 'setByHand'>;

/** What spaced revision has left to do, and in each of its parts, what has been done. */
function spacedPortions(set: SetDay, plan: DailyPlan, { cards, pace }: SpacedRequest): Portion[] {
  const { day, recitations } = set.record;
  const portion = (id: string, part: Part, ranges: Ranges, recited = recitations) =>
    portionOf(
      { id, part, ranges, again: false, byHand: false, assignment: undefined, ...judge(ranges, recited, null) },
      pace,
    );

  const left = plan.revision.map(({ part, dueDate, untested, ...passage }): Portion => {
    const range = rangeOf(passage);
    const due = { dueDate, untested };
    return { ...portion(`due-${range.startIndex}`, part === 'recent' ? 'sabqi' : 'manzil', [range], []), due };
  });
  if (plan.lesson?.state === 'ready')
    left.push({ ...portion(LESSON_ID, 'sabaq', plan.lesson.passages.map(rangeOf), []), seconds: plan.lesson.seconds });

  const recited = without(merged(recitations), [
    ...set.portions.flatMap(({ ranges }) => ranges),
    ...left.flatMap(({ passages }) => passages.map(rangeOf)),
  ]);
  const revised = recited.length > 0 ? cards.filter((card) => holds(recited, indexOfAyah(card))) : [];
  const isRecent = recentOn(day);
  const partOf = (card: ScheduledAyah) => (card.learntOn === day ? 'sabaq' : isRecent(card) ? 'sabqi' : 'manzil');
  const done = SABAQ_PARTS.map((part) =>
    portion(`done-${part}`, part, rangesOf(revised.filter((card) => partOf(card) === part).map(indexOfAyah))),
  );
  return [...done.filter(({ passages }) => passages.length > 0), ...left];
}

/** A passage that is changed or put off keeps its share of the day's minutes, so no other comes in its place. */
export function spacedWork(set: SetDay, request: SpacedRequest): ReturnType<typeof planDay> & { work: DayWork } {
  const { day, recitations } = set.record;
  const byHand = set.portions.flatMap(({ ranges }) => ranges);
  const replaced = set.portions.flatMap(({ part, assignment }) =>
    part === 'sabqi' || part === 'manzil' ? (assignment?.planned ?? []) : [],
  );
  const setByHand = [...byHand, ...replaced];
  const recitedToday = [...without(recitations, setByHand), ...replaced];
  const { plan, due } = planDay({ ...request, day, setByHand, recitedToday });
  if (set.portions.some(({ id }) => id === LESSON_ID)) plan.lesson = null;
  return { plan, due, work: plannedWork(set, request.pace, spacedPortions(set, plan, request)) };
}
