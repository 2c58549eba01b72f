import { sql } from 'kysely';
import type { Mushaf } from '../quran';
import {
  currentStreak,
  duePassages,
  forecast,
  OUTCOME,
  paceOf,
  planDay,
  type DailyPlan,
  type Day,
  type DuePassage,
  type ScheduledAyah,
} from '../revision';
import { cardsOf, schedule } from './cards';
import { madeBetween } from './history';
import type { Db } from './schema';
import { readSettings } from './settings';

const TAKES_FOR_PACE = 50;
/** Below this, words may have been left out, which would make the reciter seem quick. */
const FLUENT_SCORE = 80;

export interface Today {
  day: Day;
  streak: number;
  recitedToday: boolean;
  /** Something that was due has been recited today. */
  revisedToday: boolean;
  /** The last seven dates with a recitation, oldest first. */
  recentDays: Day[];
  plan: DailyPlan;
  /** Whether it fits today's plan or not. */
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

/** Each as far as it reached. */
const latestCounted = (db: Db) =>
  db
    .selectFrom('recitation')
    .innerJoin('result', 'result.recitationId', 'recitation.id')
    .select([
      'durationMs',
      sql<number>`startIndex + length(outcomes) - length(ltrim(outcomes, ${OUTCOME.unreached}))`.as('startIndex'),
      sql<number>`startIndex + length(rtrim(outcomes, ${OUTCOME.unreached})) - 1`.as('endIndex'),
    ])
    .where(sql`trim(outcomes, ${OUTCOME.unreached})`, '!=', '')
    .where('counts', '=', 1)
    .orderBy('createdAt', 'desc');

/** From earlier days only, so that the plan holds still while it is being followed. */
export async function usualPace(db: Db, day: Day): Promise<number> {
  return paceOf(
    await latestCounted(db).where('day', '<', day).where('score', '>=', FLUENT_SCORE).limit(TAKES_FOR_PACE).execute(),
  );
}

function soonest(cards: readonly ScheduledAyah[], mushaf?: Mushaf): DuePassage | null {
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

export async function today(db: Db, day: Day, mushaf?: Mushaf): Promise<Today> {
  const days = await activeDays(db);
  const cards = await schedule(db);
  const { planMinutes: minutes, goal } = await readSettings(db);
  const recitedToday = await latestCounted(db).where(madeBetween(day, day)).execute();
  const revised = await db.selectFrom('card').select('surah').where('revisedOn', '=', day).limit(1).executeTakeFirst();
  const { plan, due } = planDay({ day, cards, minutes, goal, recitedToday, mushaf, pace: await usualPace(db, day) });
  return {
    day,
    streak: currentStreak(days, day),
    recitedToday: days.includes(day),
    revisedToday: revised !== undefined,
    recentDays: days.slice(-7),
    plan,
    due,
    next: due.length === 0 ? soonest(cards, mushaf) : null,
    hasCards: cards.length > 0,
  };
}

export async function dueForecast(
  db: Db,
  from: Day,
  days: number,
  mushaf?: Mushaf,
): Promise<ReturnType<typeof forecast>> {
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
