import { sql } from 'kysely';
import { MADINAH, type Mushaf, type Passage } from '../quran';
import {
  currentStreak,
  duePassages,
  forecast,
  plannedWork,
  spacedWork,
  type DailyPlan,
  type Day,
  type DayWork,
  type DuePassage,
  type Plan,
  type ScheduledAyah,
} from '../revision';
import { cardsOf } from './cards';
import { setDays } from './plans/replay';
import { spacedRequest, usualPace, weakPassages } from './plans/work';
import type { Db } from './schema';

export interface Today {
  day: Day;
  streak: number;
  recitedToday: boolean;
  /** Something that was due has been recited today. */
  revisedToday: boolean;
  /** The last seven dates with a recitation, oldest first. */
  recentDays: Day[];
  chosen: Plan;
  work: DayWork;
  /** Under sabaq or a khatm, weak ayahs that today's work leaves out. */
  weak: Passage[];
  /** What spaced revision asks for, or would ask for under another plan. */
  plan: DailyPlan;
  /** Everything that is due, whether or not it fits today's plan. */
  due: DuePassage[];
  /** When nothing is due, the first passage that will be. */
  next: DuePassage | null;
  hasCards: boolean;
}

/** As one value, since handing over thousands of rows costs more than finding them. */
async function activeDays(db: Db): Promise<Day[]> {
  const days = db.selectFrom('activeDay').select(sql<string>`json_group_array(day order by day)`.as('json'));
  return JSON.parse((await days.executeTakeFirstOrThrow()).json) as Day[];
}

function soonest(cards: readonly ScheduledAyah[], mushaf: Mushaf): DuePassage | null {
  if (cards.length === 0) return null;
  const first = cards.reduce((one, other) => (other.dueDate < one.dueDate ? other : one));
  return (
    duePassages(
      cards.filter(({ surah }) => surah === first.surah),
      first.dueDate,
      mushaf,
    )[0] ?? null
  );
}

export async function today(db: Db, day: Day, mushaf = MADINAH): Promise<Today> {
  const days = await activeDays(db);
  const request = await spacedRequest(db, day, mushaf);
  const { cards, pace } = request;
  const set = (await setDays(db, day, 1, mushaf))[0]!;
  const revised = await db.selectFrom('card').select('surah').where('revisedOn', '=', day).limit(1).executeTakeFirst();
  const chosen = set.state.plan;
  const spaced = spacedWork(set, request);
  const work = chosen.kind === 'spaced' ? spaced.work : plannedWork(set, pace);
  return {
    ...spaced,
    day,
    streak: currentStreak(days, day),
    recitedToday: days.includes(day),
    revisedToday: revised !== undefined,
    recentDays: days.slice(-7),
    chosen,
    work,
    weak: chosen.kind === 'spaced' ? [] : await weakPassages(db, day, work, mushaf),
    next:
      spaced.due.length === 0
        ? soonest(
            cards.filter(({ dueDate }) => dueDate > day),
            mushaf,
          )
        : null,
    hasCards: cards.length > 0,
  };
}

async function dueForecast(db: Db, from: Day, days: number, mushaf: Mushaf): Promise<ReturnType<typeof forecast>> {
  // The longest-waiting card is named on every day, so no other surah matters.
  const first = await db
    .selectFrom('card')
    .select('surah')
    .orderBy('dueDate')
    .orderBy('surah')
    .limit(1)
    .executeTakeFirst();
  return forecast(first ? await cardsOf(db, first.surah) : [], from, days, mushaf);
}

export interface DayReminder {
  day: Day;
  /** The first that waits to be recited, if any does. */
  passage: Passage | null;
  work: DayWork;
}

/** If nothing is recited meanwhile. A day off has none, unless something was set by hand for it. */
export async function remindersFrom(db: Db, from: Day, days: number, mushaf: Mushaf): Promise<DayReminder[]> {
  const pace = await usualPace(db, from);
  const due = await dueForecast(db, from, days, mushaf);
  const reminders: DayReminder[] = [];
  for (const [offset, set] of (await setDays(db, from, days, mushaf)).entries()) {
    const { day, assignments } = set.record;
    // Planning spaced revision for every day would be slow, and only a day that was changed by hand needs it.
    const [isSpaced, isChanged] = [set.state.plan.kind === 'spaced', assignments.length > 0];
    const work =
      isSpaced && isChanged ? spacedWork(set, await spacedRequest(db, day, mushaf)).work : plannedWork(set, pace);
    const longestDue = isSpaced && !isChanged ? due[offset]!.passage : null;
    const [passage = longestDue] = work.portions.flatMap(({ left }) => left);
    if (passage || !work.dayOff) reminders.push({ day, passage, work });
  }
  return reminders;
}
