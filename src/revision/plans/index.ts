export type { Amount, AmountUnit } from './amounts';
export { endDay } from './end-day';
export type { Recited } from './judge';
export {
  DEFAULT_PLANS,
  LARGEST_AMOUNTS,
  LARGEST_PASS_MARK,
  LONGEST_KHATM_DAYS,
  PARTS,
  PLAN_KINDS,
  SABAQ_PARTS,
  type KhatmPlan,
  type Part,
  type Plan,
  type PlanKind,
  type PlanOfEachKind,
  type SabaqPart,
  type SabaqPlan,
} from './plans';
export { rangesOf } from './ranges';
export {
  ASSIGNMENT_STATUSES,
  FIRST_STATE,
  setDay,
  type Assignment,
  type DayRecord,
  type PlanState,
  type SetDay,
} from './set-day';
export { plannedWork, spacedWork, type DayWork, type Portion, type SpacedRequest } from './work';
