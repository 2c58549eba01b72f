import type { Db } from './schema';

/** Small things that the app, not the user, needs to remember. */
export async function readState<T>(db: Db, name: string): Promise<T | null> {
  const row = await db.selectFrom('appState').select('json').where('name', '=', name).executeTakeFirst();
  return row ? (JSON.parse(row.json) as T) : null;
}

export async function writeState(db: Db, name: string, value: unknown): Promise<void> {
  await db
    .replaceInto('appState')
    .values({ name, json: JSON.stringify(value) })
    .execute();
}
