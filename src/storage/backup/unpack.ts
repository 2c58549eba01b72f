import * as z from 'zod/mini';
import { MODES } from '../../grading/types';
import type { Db } from '../schema';
import { DEFAULT_SETTINGS } from '../settings';
import { damaged, type Entry } from './archive';
import { Id } from './format';
import { parseEntry, type Backup } from './read';
import { putRows, recordTables, type Column, type Row, type Table } from './tables';

const BY_TYPE: Record<string, z.ZodMiniType> = { text: z.string(), integer: z.int(), real: z.number() };
const BY_NAME: Record<string, z.ZodMiniType> = { id: Id, day: z.iso.date() };
const CHOSEN_FROM: Record<string, readonly unknown[]> = { mode: MODES, theme: ['system', 'light', 'dark'] };

function columnSchema({ name, type, required }: Column): z.ZodMiniType {
  const schema = (type === 'text' ? BY_NAME[name] : undefined) ?? BY_TYPE[type]!;
  return required ? schema : z.nullable(schema);
}

/** A setting that the screens cannot use would stop the app from starting. */
function isUsableSetting({ name, json }: Row): boolean {
  const value: unknown = JSON.parse(String(json));
  const usual: unknown = Object.entries(DEFAULT_SETTINGS).find(([known]) => known === name)?.[1];
  if (Object.hasOwn(CHOSEN_FROM, String(name))) return CHOSEN_FROM[String(name)]!.includes(value);
  return usual === undefined || usual === null || typeof value === typeof usual || value === 'forever';
}

function rowsSchema({ name, columns }: Table): z.ZodMiniType<Row[]> {
  const row = z.strictObject(Object.fromEntries(columns.map((column) => [column.name, columnSchema(column)])));
  const typed = row as unknown as z.ZodMiniType<Row>;
  return z.array(name === 'setting' ? typed.check(z.refine(isUsableSetting)) : typed);
}

/** Fills an empty database, of the backup's own schema version, with one profile's rows. */
export async function unpack(db: Db, backup: Backup, profile: number, onEntry: (entry: Entry) => void): Promise<void> {
  const tables = new Map((await recordTables(db)).map((table) => [table.name, { table, schema: rowsSchema(table) }]));
  await db.transaction().execute(async (trx) => {
    for (const entry of backup.rows.filter((each) => each.profile === profile)) {
      const { table, schema } = tables.get(entry.table) ?? {};
      if (!table || !schema) throw damaged(`${entry.name} is not a table of the record.`);
      await putRows(trx, table, parseEntry(entry.name, await backup.archive.read(entry), schema));
      onEntry(entry);
    }
  });
}
