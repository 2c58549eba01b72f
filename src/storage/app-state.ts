import { sql, type QueryExecutorProvider } from 'kysely';

/** Small things that the app, not the user, needs to remember. The register and each profile have their own. */
export async function readState<T>(db: QueryExecutorProvider, name: string): Promise<T | null> {
  const { rows } = await sql<{ json: string }>`select json from appState where name = ${name}`.execute(db);
  return rows[0] ? (JSON.parse(rows[0].json) as T) : null;
}

/** All whose names begin so, the latest first. */
export async function readStates<T>(db: QueryExecutorProvider, prefix: string): Promise<T[]> {
  const { rows } = await sql<{ json: string }>`
    select json from appState where name like ${`${prefix}%`} order by rowid desc`.execute(db);
  return rows.map(({ json }) => JSON.parse(json) as T);
}

export async function removeState(db: QueryExecutorProvider, name: string): Promise<void> {
  await sql`delete from appState where name = ${name}`.execute(db);
}

export async function writeState(db: QueryExecutorProvider, name: string, value: unknown): Promise<void> {
  await sql`replace into appState values (${name}, ${JSON.stringify(value)})`.execute(db);
}
