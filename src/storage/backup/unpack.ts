import type { Db } from '../schema';
import { damaged, type Entry } from './archive';
import { parseEntry, type Backup } from './read';
import { putRows, recordTables } from './tables';
import { rowsSchema } from './values';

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
