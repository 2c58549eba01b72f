import { Failure } from '../../platform/failure';
import type { FileName } from '../../platform/types';
import { ownedRecordings, spaceUsed } from '../audio-files';
import type { Databases } from '../household/databases';
import type { Roster } from '../household/register';
import { MIGRATIONS } from '../migrations';
import type { Db } from '../schema';
import type { StoreTools } from '../store';
import { ArchiveWriter, MAX_ENTRIES, type OnProgress, type Sha256 } from './archive';
import { FORMAT_VERSION, MANIFEST, rowsEntry, type Manifest } from './format';
import { forEachPage, recordTables } from './tables';

/** Short enough to parse without holding up the screen. */
const PART = { characters: 250_000, rows: 100 };
/** About what one page's evidence takes. Only progress and the check for room rest on it. */
const RECITATION_BYTES = 12_000;

const backupBytes = (totals: { recitations: number; audioBytes: number }, withRecordings: boolean) =>
  totals.recitations * RECITATION_BYTES + (withRecordings ? totals.audioBytes : 0);

async function writeRows(db: Db, add: (table: string, part: number, json: string) => Promise<void>): Promise<void> {
  for (const table of await recordTables(db)) {
    let lines: string[] = [];
    let length = 0;
    let part = 0;
    const flush = async () => {
      if (lines.length > 0) await add(table.name, ++part, `[\n${lines.join(',\n')}\n]\n`);
      [lines, length] = [[], 0];
    };
    await forEachPage(db, table, async (rows) => {
      for (const row of rows) {
        const line = JSON.stringify(row);
        lines.push(line);
        if ((length += line.length) >= PART.characters || lines.length === PART.rows) await flush();
      }
    });
    await flush();
  }
}

export async function writeBackup(
  file: FileName,
  { profiles, currentId }: Roster,
  { files, now, sha256, databases }: StoreTools & { sha256: Sha256; databases: Databases },
  { withRecordings, onProgress }: { withRecordings: boolean; onProgress?: OnProgress },
): Promise<void> {
  const manifest: Manifest = {
    version: FORMAT_VERSION,
    schemaVersion: MIGRATIONS.length,
    createdAt: now(),
    currentId,
    profiles: [],
  };
  let expectedBytes = 0;
  let expectedRecordings = 0;
  for (const { id, name, database } of profiles) {
    const space = await databases.use(database, spaceUsed);
    manifest.profiles.push({ id, name, recitations: space.recitations });
    expectedBytes += backupBytes(space, withRecordings);
    if (withRecordings) expectedRecordings += space.recordings;
  }
  if (expectedRecordings >= MAX_ENTRIES) throw new Failure('backup-too-large', 'There are too many recordings.');
  await files.remove(file);
  if ((await files.freeBytes()) < expectedBytes) throw new Failure('low-storage', 'There is no room for the backup.');

  const archive = new ArchiveWriter(files, file, sha256, manifest.createdAt);
  let written = 0;
  async function add(name: string, content: Uint8Array | string) {
    await archive.add(name, content);
    written += content.length;
    onProgress?.(written / Math.max(written, expectedBytes, 1));
  }

  try {
    await add(MANIFEST, `${JSON.stringify(manifest, null, 2)}\n`);
    const recordings: FileName[][] = [];
    for (const [index, { database }] of profiles.entries()) {
      await databases.use(database, (db) =>
        db.transaction().execute(async (trx) => {
          await writeRows(trx, (table, part, json) => add(rowsEntry(index + 1, table, part), json));
          if (withRecordings) recordings.push(await ownedRecordings(trx));
        }),
      );
    }
    for (const name of new Set(recordings.flat())) {
      const size = await files.size(name);
      if (size !== null) await add(name, await files.read(name, 0, size));
    }
    await archive.finish();
  } catch (error) {
    await files.remove(file).catch(() => undefined);
    throw error;
  }
}
