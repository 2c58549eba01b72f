// What a plan sets on one day, and how the day's recitations went against it.
import { rangeOf, type AyahIndex, type Mushaf } from '../../quran';
import type { Day } from '../days';
import { firstAmount } from './amounts';
import { judge, type Judgement, type Recited } from './judge';
import { khatmPortion, type KhatmDay } from './khatm';
import { DEFAULT_PLANS, passMarkOf, type Part, type Plan, type PlanKind } from './plans';
import { merged, roundFrom, without, type Ranges } from './ranges';
import { sabaqAndSabqi, type Learning } from './sabaq';

export const ASSIGNMENT_STATUSES = ['set', 'putOff', 'removed'] as const;

/** What the user has said of one of a day's portions. */
export interface Assignment {
  /** The portion's id. */
  id: string;
  /** The plan that set the portion. Null if it was added, and so belongs to every plan. */
  planKind: PlanKind | null;
  part: Part;
  ranges: Ranges;
  /** What the plan had set in its place. */
  planned: Ranges;
  status: (typeof ASSIGNMENT_STATUSES)[number];
}

/** All of one day's record that bears on the plan. */
export interface DayRecord {
  day: Day;
  /** If one was chosen that day. */
  plan?: Plan;
  /** Marked as known that day. */
  ticked: Ranges;
  assignments: readonly Assignment[];
  /** In the order in which they were made. */
  recitations: readonly Recited[];
}

export interface SetPortion {
  id: string;
  part: Part;
  /** In the order in which they are recited. */
  ranges: Ranges;
  /** It failed on an earlier day. */
  again: boolean;
  /** The user chose its ayahs. */
  byHand: boolean;
}

/** Where the days so far have left the plan. Plain data, since it is cached. */
export interface PlanState extends Learning {
  plan: Plan;
  manzilFrom: AyahIndex;
  khatmFrom: AyahIndex;
  /** Set again as they were: those that failed, and those that were set by hand and are not done. */
  carried: readonly SetPortion[];
}

export const FIRST_STATE: PlanState = {
  plan: DEFAULT_PLANS.spaced,
  known: [],
  lastLearnt: null,
  lessons: [],
  manzilFrom: 0,
  khatmFrom: 0,
  carried: [],
};

export interface JudgedPortion extends SetPortion, Judgement {
  /** If the user has changed it or put it off today. */
  assignment: Assignment | undefined;
}

export interface SetDay {
  record: DayRecord;
  /** With the day's own choices, but not its recitations, so that the portions hold still while they are recited. */
  state: PlanState;
  portions: JudgedPortion[];
  /** What the manzil or the khatm goes round. */
  rotation: Ranges;
  khatm: KhatmDay | null;
}

function withPlan(state: PlanState, plan: Plan): PlanState {
  const before = state.plan;
  const turned = plan.kind === 'sabaq' && !(before.kind === 'sabaq' && before.fromEnd === plan.fromEnd);
  const sameKhatm =
    plan.kind === 'khatm' && before.kind === 'khatm' && JSON.stringify(before.span) === JSON.stringify(plan.span);
  const isKept = ({ part }: SetPortion) =>
    part === 'added' || (plan.kind === before.kind && (part === 'khatm' ? sameKhatm : part !== 'sabaq' || !turned));
  return {
    ...state,
    plan,
    ...(turned && { lastLearnt: null }),
    ...(plan.kind !== before.kind && { lessons: [] }),
    ...(!sameKhatm && { khatmFrom: 0 }),
    carried: state.carried.filter(isKept),
  };
}

function withChoices(before: PlanState, { plan, ticked }: DayRecord): PlanState {
  const state = plan ? withPlan(before, plan) : before;
  if (ticked.length === 0) return state;
  const isTicked = ({ part, ranges }: SetPortion) => part === 'sabaq' && without(ranges, ticked).length === 0;
  return { ...state, known: merged([...state.known, ...ticked]), carried: state.carried.filter((p) => !isTicked(p)) };
}

/** Spaced revision's own portions come from the cards, and are added by `spacedWork`. */
function ownPortions(state: PlanState, mushaf: Mushaf): Pick<SetDay, 'rotation' | 'khatm'> & { own: SetPortion[] } {
  const { plan, known, carried } = state;
  const portion = (part: Part, ranges: Ranges): SetPortion =>
    carried.find((each) => each.part === part) ?? { id: part, part, ranges, again: false, byHand: false };

  if (plan.kind === 'spaced') return { own: [], rotation: [], khatm: null };
  if (plan.kind === 'khatm') {
    const rotation = plan.span ? [rangeOf(plan.span)] : known;
    const found = khatmPortion(rotation, plan.days, state.khatmFrom, mushaf);
    const khatm = found && { day: found.day, days: found.days };
    return { own: [portion('khatm', found?.ranges ?? [])], rotation, khatm };
  }
  const { sabaq, sabqi } = sabaqAndSabqi(plan, state, mushaf);
  const lessons = [portion('sabaq', sabaq), portion('sabqi', sabqi)];
  const rotation = without(known, [...sabqi, ...lessons.flatMap(({ ranges }) => ranges)]);
  const manzil = portion('manzil', firstAmount(roundFrom(rotation, state.manzilFrom), plan.manzil, mushaf));
  return { own: [...lessons, manzil], rotation, khatm: null };
}

export function setDay(before: PlanState, record: DayRecord, mushaf: Mushaf): SetDay {
  const state = withChoices(before, record);
  const { own, ...rest } = ownPortions(state, mushaf);
  const byId = new Map<string, SetPortion & { assignment?: Assignment }>(
    [...own, ...state.carried].map((portion) => [portion.id, portion]),
  );
  for (const assignment of record.assignments) {
    const { id, planKind, part, ranges, planned, status } = assignment;
    if (planKind !== null && planKind !== state.plan.kind) continue;
    const isChanged = JSON.stringify(ranges) !== JSON.stringify(planned);
    const { again = false, byHand = false } = isChanged ? { byHand: true } : (byId.get(id) ?? {});
    byId.set(id, { id, part, ranges: status === 'removed' ? [] : ranges, again, byHand, assignment });
  }
  const portions = [...byId.values()]
    .filter(({ ranges }) => ranges.length > 0)
    .map(({ assignment, ...portion }) => ({
      ...portion,
      assignment,
      ...judge(portion.ranges, record.recitations, passMarkOf(state.plan, portion.part)),
    }));
  return { record, state, portions, ...rest };
}
