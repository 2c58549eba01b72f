import type { FileName, FileStore } from '../platform/types';
import { anyOf, putRows } from './many-rows';
import type { Db } from './schema';

export function audioFileOf(id: string): FileName {
  return `recordings/${id}.wav`;
}

/**
 * A file cannot be part of a transaction. So the transaction that deletes a recitation notes its file here, and
 * `removeDiscardedFiles` deletes it afterwards, or at the next start if the app is killed in between.
 */
export function discardFiles(trx: Db, names: readonly FileName[]): Promise<void> {
  return putRows(
    trx,
    'discardedFile',
    names.map((name) => ({ name })),
  );
}

export async function removeDiscardedFiles(db: Db, files: FileStore): Promise<void> {
  const names = (await db.selectFrom('discardedFile').select('name').execute()).map(({ name }) => name);
  if (names.length === 0) return;
  for (const name of names) await files.remove(name);
  await db.deleteFrom('discardedFile').where('name', 'in', anyOf(names)).execute();
}

/** The files that takes and recitations own. One statement reads both, so a take that is being saved is not missed. */
export async function ownedRecordings(db: Db): Promise<FileName[]> {
  const rows = await db.selectFrom('take').select('id').unionAll(db.selectFrom('recitation').select('id')).execute();
  return rows.map(({ id }) => audioFileOf(id));
}

export interface SpaceUsed {
  recitations: number;
  /** The recitations that still have their audio. */
  recordings: number;
  audioBytes: number;
  offerCleanUp: boolean;
}

export async function spaceUsed(db: Db): Promise<SpaceUsed> {
  const space = await db
    .selectFrom('recitation')
    .select(({ fn }) => [
      fn.countAll<number>().as('recitations'),
      fn.count<number>('audioBytes').as('recordings'),
      fn<number>('total', ['audioBytes']).as('audioBytes'),
    ])
    .executeTakeFirstOrThrow();
  return totalSpace([space]);
}

const CLEAN_UP_FROM_BYTES = 1e9;

export function totalSpace(spaces: readonly Omit<SpaceUsed, 'offerCleanUp'>[]): SpaceUsed {
  const total = (key: keyof (typeof spaces)[number]) => spaces.reduce((sum, space) => sum + space[key], 0);
  const audioBytes = total('audioBytes');
  return {
    recitations: total('recitations'),
    recordings: total('recordings'),
    audioBytes,
    offerCleanUp: audioBytes > CLEAN_UP_FROM_BYTES,
  };
}

const DAY_MS = 86_400_000;

/** Resolves with the number of bytes freed. */
export async function discardOldAudio(trx: Db, now: number, olderThanDays: number): Promise<number> {
  const time = now - olderThanDays * DAY_MS;
  const old = await trx
    .selectFrom('recitation')
    .select(['id', 'audioBytes'])
    .where('createdAt', '<=', time)
    .where('audioBytes', 'is not', null)
    .execute();
  await trx.updateTable('recitation').set({ audioBytes: null }).where('createdAt', '<=', time).execute();
  await discardFiles(
    trx,
    old.map(({ id }) => audioFileOf(id)),
  );
  return old.reduce((sum, { audioBytes }) => sum + (audioBytes ?? 0), 0);
}
