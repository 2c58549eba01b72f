import { i18n } from '../../i18n';
import { pair, shortDate, spanName } from '../../i18n/format';
import type { Mushaf, Passage } from '../../quran';
import {
  PARTS,
  type Amount,
  type AmountUnit,
  type Day,
  type DayWork,
  type Goal,
  type GoalProgress,
  type Part,
  type Plan,
  type PlanKind,
  type Portion,
} from '../../revision';
import { nameOfSpan, nameOfSpans } from '../recite/wording';

const { t } = i18n;
const MAX_PASSAGES_NAMED = 3;
const SPACED_PARTS = { sabaq: 'lesson', sabqi: 'recent', manzil: 'older' } as const;

export const minutes = (count: number) => t('plan.minutes', { count });

export const timeNeeded = (seconds: number) => minutes(Math.max(1, Math.round(seconds / 60)));

export const goalName = ({ passage, by }: Goal, mushaf: Mushaf) =>
  by ? t('goal.nameBy', { name: spanName(passage, mushaf), day: shortDate(by) }) : spanName(passage, mushaf);

export const paceNeeded = ({ ayahs, minutes: count }: NonNullable<GoalProgress['pace']>) =>
  t('goal.pace', { ayahs: t('units.ayahs', { count: ayahs }), time: minutes(count) });

export function goalStatus({ ayahs, ayahsLeft, pace }: GoalProgress): string {
  if (ayahsLeft === 0) return t('goal.reached');
  const done = t('goal.progress', { done: ayahs - ayahsLeft, total: ayahs });
  return pace ? pair(done, paceNeeded(pace)) : done;
}

export const planName = (plan: Plan): string =>
  plan.kind === 'khatm'
    ? t('plans.names.khatm', { days: t('plans.amounts.day', { count: plan.days }) })
    : t(`plans.names.${plan.kind}`);

export const partName = (kind: PlanKind, part: Part): string =>
  kind === 'spaced' && part !== 'khatm' && part !== 'added'
    ? t(`plan.parts.${SPACED_PARTS[part]}`)
    : t(`plans.parts.${part}`);

export type PlanUnit = AmountUnit | 'day';

export function measureName(unit: PlanUnit, { style: { parts } }: Mushaf): string {
  if (unit === 'quarter' && parts === 'para') return t('plans.measures.paraQuarter');
  return t(`plans.measures.${unit === 'juz' ? parts : unit}`);
}

export const amountName = ({ count, unit }: Amount<PlanUnit>, { style: { parts } }: Mushaf): string =>
  unit === 'ayah' ? t('units.ayahs', { count }) : t(`plans.amounts.${unit === 'juz' ? parts : unit}`, { count });

export function portionName(passages: readonly Passage[], mushaf: Mushaf): string {
  if (passages.length > MAX_PASSAGES_NAMED) return nameOfSpans(passages, mushaf);
  return passages
    .map((passage) => nameOfSpan(passage, mushaf))
    .reduce((first, second) => t('work.list', { first, second }));
}

/** For a title, with each passage on a line of its own so that none is broken in two. */
export const portionTitle = (passages: readonly Passage[], mushaf: Mushaf): string =>
  passages.length > MAX_PASSAGES_NAMED
    ? nameOfSpans(passages, mushaf)
    : passages.map((passage) => nameOfSpan(passage, mushaf)).join('\n');

/** Only sabaq, sabqi and manzil have a mark to pass. */
export function statusName(kind: PlanKind, { status, again }: Pick<Portion, 'status' | 'again'>): string {
  if (status === 'passed' && kind !== 'sabaq') return t('work.status.done');
  return t(`work.status.${status === 'waiting' && again ? 'again' : status}`);
}

export function dueNote({ dueDate, untested }: NonNullable<Portion['due']>, today: Day): string {
  if (untested) return t('plan.untested');
  return dueDate === today ? t('home.dueToday') : t('home.dueSince', { day: shortDate(dueDate) });
}

/** What a portion's row says after its length. */
export function portionNotes(kind: PlanKind, portion: Portion, today: Day): string[] {
  const { due, lesson, status, again, mistakes, prompts } = portion;
  if (due) return [dueNote(due, today)];
  if (status === 'waiting' && !again) return lesson ? [t('plan.lesson.ready')] : [];
  const notes = [statusName(kind, portion)];
  if (mistakes > 0) notes.push(t('result.mistakes', { count: mistakes }));
  if (prompts > 0) notes.push(t('summary.prompts', { number: prompts }));
  return notes;
}

export const secondsIn = (portions: readonly Portion[]): number =>
  portions.reduce((sum, { seconds }) => sum + seconds, 0);

/** A line for each part that has something left. */
export const workLeft = ({ kind, portions }: DayWork, mushaf: Mushaf): string =>
  PARTS.flatMap((part) => {
    const left = portions.flatMap((portion) => (portion.part === part ? portion.left : []));
    return left.length > 0 ? t('work.named', { name: partName(kind, part), value: portionName(left, mushaf) }) : [];
  }).join('\n');
