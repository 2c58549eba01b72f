import { addDays, dayNumber, type Day } from '../../revision/days';

export const PERIOD_KINDS = ['week', 'month', 'term'] as const;
export type PeriodKind = (typeof PERIOD_KINDS)[number];

/** Both days are included. */
export interface Dates {
  from: Day;
  to: Day;
}

export interface Period extends Dates {
  kind: PeriodKind;
}

const WEEK = 7;
const USUAL_TERM_WEEKS = 13;
const LONGEST_TERM_DAYS = 366;

function firstOfMonth(day: Day, monthsLater: number): Day {
  const [year = 0, month = 1] = day.split('-').map(Number);
  return new Date(Date.UTC(year, month - 1 + monthsLater)).toISOString().slice(0, 10);
}

/** A week is any seven days, counted back from today. A month is the calendar's, as far as it has gone. */
export function datesAgo(kind: 'week' | 'month', count: number, today: Day): Dates {
  if (kind === 'week') return { from: addDays(today, 1 - WEEK * (count + 1)), to: addDays(today, -WEEK * count) };
  return { from: firstOfMonth(today, -count), to: count === 0 ? today : addDays(firstOfMonth(today, 1 - count), -1) };
}

export const usualTerm = (today: Day): Dates => ({ from: addDays(today, 1 - WEEK * USUAL_TERM_WEEKS), to: today });

export function termProblem({ from, to }: Dates): 'backwards' | 'long' | null {
  if (to < from) return 'backwards';
  return dayNumber(to) - dayNumber(from) >= LONGEST_TERM_DAYS ? 'long' : null;
}

/** From the first day. The last may be short. */
export function weeksOf({ from, to }: Dates): Dates[] {
  const days = dayNumber(to) - dayNumber(from) + 1;
  return Array.from({ length: Math.ceil(days / WEEK) }, (_, week) => ({
    from: addDays(from, WEEK * week),
    to: addDays(from, Math.min(days, WEEK * (week + 1)) - 1),
  }));
}
