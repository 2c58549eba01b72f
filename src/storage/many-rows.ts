// Many values go to SQLite as one JSON value: it limits parameters, and binding each one is slow on a phone.
import { sql, type QueryExecutorProvider } from 'kysely';

/** For the right-hand side of `in`. */
export const anyOf = <Value>(values: readonly Value[]) =>
  sql<Value>`(select value from json_each(${JSON.stringify(values)}))`;

/** A row takes the place of any that has its key. */
export async function putRows<Row extends object>(
  db: QueryExecutorProvider,
  table: string,
  rows: readonly Row[],
): Promise<void> {
  if (!rows[0]) return;
  const columns = Object.keys(rows[0]);
  await sql`
    replace into ${sql.id(table)} (${sql.join(columns.map((name) => sql.id(name)))})
    select ${sql.join(columns.map((name) => sql`value ->> ${sql.lit(name)}`))}
    from json_each(${JSON.stringify(rows)}) order by key`.execute(db);
}
