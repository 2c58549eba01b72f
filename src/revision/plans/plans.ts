// What a profile can choose to follow. docs/plans.md gives the rules.
import type { Passage } from '../../quran';
import { dayNumber, type Day } from '../days';
import type { Amount } from './amounts';

export const PLAN_KINDS = ['spaced', 'sabaq', 'khatm'] as const;
export type PlanKind = (typeof PLAN_KINDS)[number];

/** The new lesson, recent lessons, and older revision. Spaced revision has the same three. */
export const SABAQ_PARTS = ['sabaq', 'sabqi', 'manzil'] as const;
export type SabaqPart = (typeof SABAQ_PARTS)[number];

/** In the order in which a day's portions are recited. */
export const PARTS = [...SABAQ_PARTS, 'khatm', 'added'] as const;
export type Part = (typeof PARTS)[number];

/** The units that each part is set in, and the most that it can be in each. Zero leaves a part out. */
export const LARGEST_AMOUNTS = {
  sabaq: { line: 60, ayah: 50, page: 10 },
  sabqi: { day: 30, page: 40 },
  manzil: { page: 100, quarter: 24, juz: 10 },
} as const;
export const LARGEST_PASS_MARK = 99;
export const LONGEST_KHATM_DAYS = 365;

/** The most that a portion may have and still pass. */
export interface PassMark {
  mistakes: number;
  prompts: number;
}

/** From 0 for Sunday. */
type Weekday = number;

export type SabaqPlan = { [Each in SabaqPart]: Amount<keyof (typeof LARGEST_AMOUNTS)[Each]> & PassMark } & {
  kind: 'sabaq';
  /** The last surah first. Ayahs keep their order. */
  fromEnd: boolean;
  daysOff: Weekday[];
};

export interface KhatmPlan {
  kind: 'khatm';
  /** Days off are not counted. */
  days: number;
  /** Null for everything that is known. */
  span: Passage | null;
  daysOff: Weekday[];
}

export type Plan = { kind: 'spaced' } | SabaqPlan | KhatmPlan;

export type PlanOfEachKind = { [Each in Plan as Each['kind']]: Each };

export const DEFAULT_PLANS: PlanOfEachKind = {
  spaced: { kind: 'spaced' },
  sabaq: {
    kind: 'sabaq',
    sabaq: { count: 5, unit: 'line', mistakes: 1, prompts: 1 },
    sabqi: { count: 7, unit: 'day', mistakes: 3, prompts: 3 },
    manzil: { count: 5, unit: 'page', mistakes: 5, prompts: 5 },
    fromEnd: true,
    daysOff: [],
  },
  khatm: { kind: 'khatm', days: 30, span: null, daysOff: [] },
};

/** 1 January 1970 was a Thursday. */
const weekdayOf = (day: Day): Weekday => (dayNumber(day) + 4) % 7;

export const isDayOff = (plan: Plan, day: Day): boolean =>
  plan.kind !== 'spaced' && plan.daysOff.includes(weekdayOf(day));

/** Null where reciting a portion to its end is enough. What is added by hand is revision, and is marked as manzil is. */
export function passMarkOf(plan: Plan, part: Part): PassMark | null {
  if (plan.kind !== 'sabaq') return null;
  return part === 'sabaq' || part === 'sabqi' ? plan[part] : plan.manzil;
}
