import { currentStreak, duePassages, forecast, type Day, type DuePassage } from '../revision';
import { cardsOf } from './cards';
import type { Db } from './schema';

export interface Today {
  day: Day;
  streak: number;
  recitedToday: boolean;
  /** The last seven dates with a recitation, oldest first. */
  recentDays: Day[];
  due: DuePassage[];
  /** The first passage that is not due yet. */
  next: DuePassage | null;
}

export async function activeDays(db: Db): Promise<Day[]> {
  const rows = await db.selectFrom('activeDay').select('day').orderBy('day').execute();
  return rows.map(({ day }) => day);
}

const schedule = (db: Db) => db.selectFrom('card').select(['surah', 'ayah', 'dueDate']);
const soonestFirst = (db: Db) => schedule(db).orderBy('dueDate').orderBy('surah').limit(1);

export async function today(db: Db, day: Day): Promise<Today> {
  const days = await activeDays(db);
  const due = await schedule(db).where('dueDate', '<=', day).execute();
  const soonest = await soonestFirst(db).where('dueDate', '>', day).executeTakeFirst();
  const coming = soonest
    ? await schedule(db).where('surah', '=', soonest.surah).where('dueDate', '=', soonest.dueDate).execute()
    : [];
  return {
    day,
    streak: currentStreak(days, day),
    recitedToday: days.includes(day),
    recentDays: days.slice(-7),
    due: duePassages(due, day),
    next: duePassages(coming, soonest?.dueDate ?? day)[0] ?? null,
  };
}

export async function dueForecast(db: Db, from: Day, days: number): Promise<ReturnType<typeof forecast>> {
  // The longest-waiting card heads the list on every day, so no other surah matters.
  const soonest = await soonestFirst(db).executeTakeFirst();
  return forecast(soonest ? await cardsOf(db, soonest.surah) : [], from, days);
}
