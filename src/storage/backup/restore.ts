import { Failure } from '../../platform/failure';
import { localDay } from '../../platform/local-time';
import type { FileName, FileStore } from '../../platform/types';
import { audioFileOf, ownedRecordings } from '../audio-files';
import type { Databases } from '../household/databases';
import type { Roster } from '../household/register';
import { anyOf } from '../many-rows';
import { requestRegrade, regrade } from '../regrade';
import type { Grader } from '../results';
import type { Db } from '../schema';
import type { StoreTools } from '../store';
import { today } from '../today';
import { damaged, type Entry, type OnProgress } from './archive';
import { combine } from './combine';
import type { Identities } from './identify';
import type { Backup } from './read';
import { unpack } from './unpack';
import { Passage } from './values';

/** `add` keeps all that is on the phone, and where both have something, the phone's. `replace` keeps only the backup. */
export type RestoreMode = 'add' | 'replace';

interface RestoreTools extends StoreTools {
  databases: Databases;
  newDatabase(): Promise<string>;
}

export interface RestoreOptions {
  /** An uncertain profile that has none is added as someone else. */
  identities?: Identities;
  onProgress?: OnProgress;
}

/** A database is larger than its rows, and needs room for a journal. */
const ROOM_PER_ROW_BYTE = 2;

const bytesIn = (entries: readonly Entry[]) => entries.reduce((sum, { size }) => sum + size, 0);

/** A file that nobody owns may be what is left of a restore that failed. */
async function wholeRecordings({ profiles }: Roster, databases: Databases, files: FileStore): Promise<Set<string>> {
  const listed = new Set(await files.list('recordings'));
  const owned: FileName[][] = [];
  for (const { database } of profiles) owned.push(await databases.use(database, ownedRecordings));
  return new Set(owned.flat().filter((name) => listed.has(name)));
}

/** Makes the rows say which recordings are really there. */
async function matchRecordings(db: Db, present: ReadonlySet<string>, files: FileStore): Promise<void> {
  await db.transaction().execute(async (trx) => {
    await trx.deleteFrom('take').where('id', 'in', trx.selectFrom('recitation').select('id')).execute();
    for (const { id } of await trx.selectFrom('take').select('id').execute()) {
      if (!present.has(audioFileOf(id))) await trx.deleteFrom('take').where('id', '=', id).execute();
    }
    const setAudio = (ids: string[], audioBytes: number | null) =>
      trx.updateTable('recitation').set({ audioBytes }).where('id', 'in', anyOf(ids)).execute();
    const gone: string[] = [];
    for (const { id, audioBytes } of await trx.selectFrom('recitation').select(['id', 'audioBytes']).execute()) {
      if (!present.has(audioFileOf(id))) gone.push(id);
      else if (audioBytes === null) await setAudio([id], await files.size(audioFileOf(id)));
    }
    await setAudio(gone, null);
  });
}

/** Grades and replays the record, which also shows that every recitation in it will open. */
async function deriveAll(db: Db, { grade, now }: StoreTools, onProgress: OnProgress): Promise<void> {
  const unheard = db
    .selectFrom('recitation')
    .select('id')
    .except(db.selectFrom('evidence').select('recitationId as id'));
  if (await unheard.executeTakeFirst()) throw damaged('A recitation has no evidence.');
  const gradeChecked: Grader = (evidence, mode, choices) => {
    Passage.parse(evidence.passage);
    return grade(evidence, mode, choices);
  };
  await requestRegrade(db);
  await regrade(db, gradeChecked, ({ done, total }) => onProgress(done / total));
  await today(db, localDay(now()));
}

/** Rethrows a disk failure as it is, and any other error as a damaged backup. */
function rethrowAsDamaged(error: unknown): never {
  if (error instanceof Failure && !(error.code === 'storage-failed' && /constraint/i.test(error.message))) throw error;
  throw damaged('The backup holds records that the app cannot use.', error);
}

/**
 * Builds new databases beside those in use, and grades and replays them. Nothing on the phone has changed until the
 * roster that this gives is adopted, and until then the recordings that it adds belong to nobody and would be swept.
 */
export async function prepareRestore(
  backup: Backup,
  mode: RestoreMode,
  phone: Roster,
  tools: RestoreTools,
  { identities = new Map(), onProgress = () => undefined }: RestoreOptions,
): Promise<Roster> {
  const { databases, files } = tools;
  const onPhone = await wholeRecordings(phone, databases, files);
  const recordings = backup.recordings.filter(({ name }) => !onPhone.has(name));
  const [rowBytes, audioBytes] = [bytesIn(backup.rows), bytesIn(recordings)];
  if ((await files.freeBytes()) < rowBytes * ROOM_PER_ROW_BYTE + audioBytes) {
    throw new Failure('low-storage', 'There is no room for what the backup holds.');
  }
  // Rows count twice: once as they are read, and once as they are graded.
  let done = 0;
  const advance = (bytes: number) => onProgress((done += bytes) / Math.max(1, 2 * rowBytes + audioBytes));

  const restored: Roster = { profiles: [], currentId: backup.currentId };
  for (const [index, { id, name }] of backup.profiles.entries()) {
    const database = await tools.newDatabase();
    const fill = (db: Db) => unpack(db, backup, index, ({ size }) => advance(size)).catch(rethrowAsDamaged);
    await databases.use(database, fill, backup.schemaVersion);
    restored.profiles.push({ id, name, database });
  }
  const roster = mode === 'add' ? await combine(restored, phone, databases, { backup, identities }) : restored;

  for (const entry of recordings) {
    const name = entry.name as FileName;
    await files.remove(name);
    await files.append(name, await backup.archive.read(entry));
    advance(entry.size);
  }
  const present = new Set([...onPhone, ...recordings.map(({ name }) => name)]);
  for (const [index, { database }] of restored.profiles.entries()) {
    const [start, share] = [done, bytesIn(backup.rows.filter(({ profile }) => profile === index))];
    await databases.use(database, async (db) => {
      await matchRecordings(db, present, files);
      await deriveAll(db, tools, (fraction) => advance(start + share * fraction - done)).catch(rethrowAsDamaged);
    });
  }
  onProgress(1);
  return roster;
}
