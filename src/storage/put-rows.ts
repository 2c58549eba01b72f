import { sql } from 'kysely';
import type { Db } from './schema';

/** A row takes the place of any that has its key. They go as one JSON value: a parameter for each cell is slow on a phone. */
export async function putRows<Row extends object>(db: Db, table: string, rows: readonly Row[]): Promise<void> {
  if (!rows[0]) return;
  const columns = Object.keys(rows[0]);
  await sql`
    replace into ${sql.id(table)} (${sql.join(columns.map((name) => sql.id(name)))})
    select ${sql.join(columns.map((name) => sql`value ->> ${sql.lit(name)}`))}
    from json_each(${JSON.stringify(rows)}) order by key`.execute(db);
}
