import { putRows } from '../many-rows';
import type { Db } from '../schema';
import { damaged, type Entry } from './archive';
import { parseEntry, type Backup } from './read';
import { recordTables } from './tables';
import { rowsSchema } from './values';

/** Fills an empty database, of the backup's own schema version, with one profile's rows. */
export async function unpack(db: Db, backup: Backup, profile: number, onEntry: (entry: Entry) => void): Promise<void> {
  const schemas = new Map((await recordTables(db)).map((table) => [table.name, rowsSchema(table)]));
  await db.transaction().execute(async (trx) => {
    for (const entry of backup.rows.filter((each) => each.profile === profile)) {
      const schema = schemas.get(entry.table);
      if (!schema) throw damaged(`${entry.name} is not a table of the record.`);
      await putRows(trx, entry.table, parseEntry(entry.name, await backup.archive.read(entry), schema));
      onEntry(entry);
    }
  });
}
