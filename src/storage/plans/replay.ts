// Finds the plan's state by replaying the record from the latest cached morning that is still valid.
import type { Mushaf } from '../../quran';
import { addDays, endDay, FIRST_STATE, setDay, type Day, type PlanState, type SetDay } from '../../revision';
import type { Db } from '../schema';
import { planOn } from './chosen';
import { emptyRecord, nextRecordedDay, recordsBetween, undatedTicks } from './records';

/** Few enough for the screen to update between batches. */
const DAYS_AT_ONCE = 30;
/**
 * How many mornings' states are cached. A backdated recitation then needs a replay only from the morning of its day.
 */
const MORNINGS_KEPT = 14;

async function remember(db: Db, day: Day, mushaf: Mushaf, state: PlanState): Promise<void> {
  await db
    .replaceInto('planState')
    .values({ day, mushaf: mushaf.id, json: JSON.stringify(state) })
    .execute();
  const latest = db.selectFrom('planState').select('day').orderBy('day', 'desc').limit(MORNINGS_KEPT);
  await db.deleteFrom('planState').where('day', 'not in', latest).execute();
}

async function morningOf(db: Db, day: Day, mushaf: Mushaf): Promise<PlanState> {
  const cached = await db
    .selectFrom('planState')
    .selectAll()
    .where('day', '<=', day)
    .where('mushaf', '=', mushaf.id)
    .orderBy('day', 'desc')
    .limit(1)
    .executeTakeFirst();
  let state = cached ? (JSON.parse(cached.json) as PlanState) : { ...FIRST_STATE, known: await undatedTicks(db) };
  if (cached?.day === day) return state;

  for (let from = cached?.day ?? (await nextRecordedDay(db, '')); from !== null && from < day;) {
    const later = addDays(from, DAYS_AT_ONCE);
    const next = later < day ? later : day;
    const records = await recordsBetween(db, from, addDays(next, -1));
    for (const record of records) state = endDay(setDay(state, record, mushaf));
    from = records.length > 0 ? next : await nextRecordedDay(db, next);
  }
  // On a full disk the plan is still shown, only more slowly.
  await remember(db, day, mushaf, state).catch(() => undefined);
  return state;
}

/** Spaced revision is planned from the cards, and needs earlier days only for what was set by hand on them. */
async function needsReplay(db: Db, day: Day): Promise<boolean> {
  if ((await planOn(db, day)).kind !== 'spaced') return true;
  return (await db.selectFrom('assignment').select('id').where('day', '<', day).limit(1).execute()).length > 0;
}

/** What is set on so many days in a row. */
export function setDays(database: Db, from: Day, count: number, mushaf: Mushaf): Promise<SetDay[]> {
  async function replay(db: Db) {
    let state = (await needsReplay(db, from)) ? await morningOf(db, from, mushaf) : FIRST_STATE;
    const records = await recordsBetween(db, from, addDays(from, count - 1));
    return Array.from({ length: count }, (_, offset) => {
      const day = addDays(from, offset);
      const record = records.find((each) => each.day === day);
      const set = setDay(state, record ?? emptyRecord(day), mushaf);
      if (record) state = endDay(set);
      return set;
    });
  }
  // Holding the connection keeps a change from coming between reading the record and caching what it led to.
  return database.isTransaction ? replay(database) : database.connection().execute(replay);
}
