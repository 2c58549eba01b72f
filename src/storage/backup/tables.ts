import { sql } from 'kysely';
import type { Db, Schema } from '../schema';

/** The tables that a backup leaves out. Any other table, a new one included, is backed up. */
const DERIVED_OR_HOUSEKEEPING: readonly string[] = [
  'result',
  'card',
  'planState',
  'appState',
  'discardedFile',
] satisfies (keyof Schema)[];
/** Numbered by each database for itself, in the order in which the rows arrive. */
const ROW_NUMBER = 'seq';
const ROWS_AT_ONCE = 100;

export type Row = Record<string, string | number | null>;

export interface Column {
  name: string;
  type: string;
  required: boolean;
}

export interface Table {
  name: string;
  columns: Column[];
  key: string[];
}

/** In the order in which they were made, which puts a table before those that refer to it. */
export async function recordTables(db: Db): Promise<Table[]> {
  const { rows } = await sql<{ owner: string; name: string; type: string; required: number; pk: number }>`
    select t.name as owner, c.name, c.type, c."notnull" or c.pk as required, c.pk
    from sqlite_master t, pragma_table_info(t.name) c
    where t.type = 'table' and t.name not like 'sqlite%' order by t.rowid, c.pk, c.cid`.execute(db);
  const names = [...new Set(rows.map(({ owner }) => owner))].filter((name) => !DERIVED_OR_HOUSEKEEPING.includes(name));
  return names.map((name) => {
    const own = rows.filter(({ owner }) => owner === name);
    return {
      name,
      columns: own
        .filter((column) => column.name !== ROW_NUMBER)
        .map((column) => ({ name: column.name, type: column.type.toLowerCase(), required: column.required === 1 })),
      key: own.filter(({ pk }) => pk > 0).map((column) => column.name),
    };
  });
}

const list = (names: string[]) => sql.join(names.map((name) => sql.id(name)));

/** Hands over a table's rows a few at a time, in the order of its key. */
export async function forEachPage(db: Db, { name, key }: Table, use: (rows: Row[]) => Promise<void>): Promise<void> {
  for (let after = sql``; ;) {
    const { rows } = await sql<Row>`
      select * from ${sql.id(name)} ${after} order by ${list(key)} limit ${ROWS_AT_ONCE}`.execute(db);
    const last = rows.at(-1);
    if (!last) return;
    after = sql`where (${list(key)}) > (${sql.join(key.map((column) => last[column]))})`;
    await use(rows.map(({ [ROW_NUMBER]: _, ...row }) => row));
  }
}
