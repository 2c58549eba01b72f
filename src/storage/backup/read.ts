import type * as z from 'zod/mini';
import { Failure } from '../../platform/failure';
import type { ReadableFile } from '../../platform/types';
import { MIGRATIONS } from '../migrations';
import { ArchiveReader, damaged, entryAt, type Entry, type OnProgress, type Sha256 } from './archive';
import { FORMAT_VERSION, MANIFEST, Manifest, RECORDING_ENTRY, ROWS_ENTRY, Versions } from './format';

/** A file whose every entry has matched its checksum. */
export interface Backup extends Manifest {
  archive: ArchiveReader;
  /** `profile` is an index into `profiles`. */
  rows: (Entry & { profile: number; table: string })[];
  recordings: Entry[];
}

export function parseEntry<T>(name: string, bytes: Uint8Array, schema: z.ZodMiniType<T>): T {
  try {
    return schema.parse(JSON.parse(new TextDecoder().decode(bytes)));
  } catch (error) {
    throw damaged(`${name} is not as the app writes it.`, error);
  }
}

export async function readBackup(file: ReadableFile, sha256: Sha256, onProgress?: OnProgress): Promise<Backup> {
  // A tar file opens with the name of its first entry.
  if (String.fromCharCode(...(await file.read(0, MANIFEST.length))) !== MANIFEST) {
    throw new Failure('not-a-backup', 'This file is not a backup.');
  }
  // The version is checked first, since everything else may differ in a later format.
  const first = await entryAt(file, 0);
  const { version, schemaVersion } = parseEntry(MANIFEST, await file.read(first.offset, first.size), Versions);
  if (version > FORMAT_VERSION || schemaVersion > MIGRATIONS.length) {
    throw new Failure('backup-newer', 'The backup was made by a newer version of the app.');
  }

  const archive = await ArchiveReader.open(file, sha256);
  const manifest = parseEntry(MANIFEST, await archive.read(first), Manifest);
  const backup: Backup = { ...manifest, archive, rows: [], recordings: [] };
  for (const entry of archive.entries.slice(1)) {
    const [, number, table] = ROWS_ENTRY.exec(entry.name) ?? [];
    const profile = Number(number) - 1;
    if (table && manifest.profiles[profile]) backup.rows.push({ ...entry, profile, table });
    else if (RECORDING_ENTRY.test(entry.name)) backup.recordings.push(entry);
    else throw damaged(`${entry.name} does not belong in a backup.`);
    await archive.read(entry);
    onProgress?.(entry.offset / file.size);
  }
  return backup;
}
