// Reads the record, day by day, as the plans need it.
import { sql } from 'kysely';
import { indexOfAyah, type AyahIndex, type AyahRef, type IndexRange } from '../../quran';
import { OUTCOME, rangesOf, type Day, type DayRecord, type Plan, type Recited } from '../../revision';
import { madeBetween } from '../history';
import type { Db } from '../schema';

export const emptyRecord = (day: Day): DayRecord => ({ day, ticked: [], assignments: [], recitations: [] });

const counted = (db: Db, from: Day, to: Day) =>
  db
    .selectFrom('recitation')
    .innerJoin('result', 'result.recitationId', 'recitation.id')
    .select(['day', 'mistakeAyahs', 'prompts', 'assistedAyahs', ...REACHED])
    .where(REACHED_ANY)
    .where('counts', '=', 1)
    .where(madeBetween(from, to))
    .orderBy('createdAt')
    .orderBy('seq')
    .execute();

/** The ends of a recitation, without the ayahs that it never reached. */
export const REACHED = [
  sql<AyahIndex>`startIndex + length(outcomes) - length(ltrim(outcomes, ${OUTCOME.unreached}))`.as('startIndex'),
  sql<AyahIndex>`startIndex + length(rtrim(outcomes, ${OUTCOME.unreached})) - 1`.as('endIndex'),
] as const;
export const REACHED_ANY = sql<boolean>`trim(outcomes, ${OUTCOME.unreached}) != ''`;

/** An ayah that was peeked at counts as one prompt. */
function recitedOf(row: Awaited<ReturnType<typeof counted>>[number]): Recited {
  const ayahsIn = (json: string) => (JSON.parse(json) as AyahRef[]).map(indexOfAyah);
  const prompted = ayahsIn(row.prompts);
  return {
    startIndex: row.startIndex,
    endIndex: row.endIndex,
    mistakes: JSON.parse(row.mistakeAyahs) as AyahIndex[],
    prompts: [...prompted, ...ayahsIn(row.assistedAyahs).filter((index) => !prompted.includes(index))],
  };
}

const ticks = (db: Db) =>
  db
    .selectFrom('known')
    .select(['addedOn', sql<string>`json_group_array(ayahIndex)`.as('json')])
    .groupBy('addedOn');

const tickedIn = ({ json }: { json: string }) => rangesOf(JSON.parse(json) as AyahIndex[]);

/** What was marked as known before the app kept the date. */
export const undatedTicks = async (db: Db): Promise<IndexRange[]> =>
  (await ticks(db).where('addedOn', 'is', null).execute()).flatMap(tickedIn);

/** Of the days on which anything happened, oldest first. Both ends are included. */
export async function recordsBetween(db: Db, from: Day, to: Day): Promise<DayRecord[]> {
  const records = new Map<Day, DayRecord>();
  const on = (day: Day) => records.get(day) ?? records.set(day, emptyRecord(day)).get(day)!;
  const dated = (column: string) => sql<boolean>`${sql.id(column)} between ${from} and ${to}`;

  for (const row of await counted(db, from, to)) on(row.day).recitations = [...on(row.day).recitations, recitedOf(row)];
  for (const row of await ticks(db).where(dated('addedOn')).execute()) on(row.addedOn!).ticked = tickedIn(row);
  for (const { day, rules } of await db.selectFrom('plan').selectAll().where(dated('day')).execute())
    on(day).plan = JSON.parse(rules) as Plan;
  const assignments = db.selectFrom('assignment').selectAll().where(dated('day'));
  for (const { day, ranges, planned, ...row } of await assignments
    .orderBy(sql`ranges ->> '$[0].startIndex'`)
    .execute()) {
    const assignment = {
      ...row,
      ranges: JSON.parse(ranges) as IndexRange[],
      planned: JSON.parse(planned) as IndexRange[],
    };
    on(day).assignments = [...on(day).assignments, assignment];
  }
  return [...records.values()].sort((a, b) => (a.day < b.day ? -1 : 1));
}

/** The first day, from `from` on, on which anything happened. */
export async function nextRecordedDay(db: Db, from: Day): Promise<Day | null> {
  const { rows } = await sql<{ day: Day | null }>`
    select min(day) as day from (
      select day from recitation union all select addedOn from known
      union all select day from plan union all select day from assignment
    ) where day >= ${from}`.execute(db);
  return rows[0]?.day ?? null;
}
