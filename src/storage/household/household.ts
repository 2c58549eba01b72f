import pLimit from 'p-limit';
import { Emitter } from '../../platform/emitter';
import { Failure, storageFailure } from '../../platform/failure';
import type { FileName, Platform, ReadableFile } from '../../platform/types';
import { readState, writeState } from '../app-state';
import {
  discardOldAudio,
  ownedRecordings,
  removeDiscardedFiles,
  spaceUsed,
  totalSpace,
  type SpaceUsed,
} from '../audio-files';
import type { OnProgress } from '../backup/archive';
import { isBlank } from '../backup/combine';
import { uncertainProfiles, type UncertainProfile } from '../backup/identify';
import { readBackup, type Backup } from '../backup/read';
import { prepareRestore, type RestoreMode, type RestoreOptions } from '../backup/restore';
import { writeBackup } from '../backup/write';
import { Library } from '../library';
import type { Db } from '../schema';
import { copySettings, PHONE_SETTINGS, readSettings } from '../settings';
import type { StoreTools } from '../store';
import { Databases } from './databases';
import { MAX_PROFILES, nameProblem, tidyName, type Profile } from './profile';
import { Register, type Lineup, type StoredProfile } from './register';

export type HouseholdTools = StoreTools & Pick<Platform, 'openDatabase' | 'deleteDatabase' | 'sha256'>;

const REGISTER_DATABASE = 'hifz.db';

async function noteNewDatabase(register: Register, { newId }: StoreTools): Promise<string> {
  const name = `${newId()}.db`;
  await register.noteDatabase(name);
  return name;
}

async function freshLineup(register: Register, tools: StoreTools): Promise<Lineup> {
  const id = tools.newId();
  return { profiles: [{ id, name: '', database: await noteNewDatabase(register, tools) }], currentId: id };
}

const sum = (numbers: number[]) => numbers.reduce((total, each) => total + each, 0);

const currentOf = ({ profiles, currentId }: Lineup) => profiles.find(({ id }) => id === currentId)!;

/**
 * Everyone who uses this phone. Each profile is a database of its own, and `library` shows the current one. Removing,
 * erasing and restoring all take effect in one transaction on the register, and a sweep then deletes what is left over.
 */
export class Household {
  private readonly changes = new Emitter();
  private readonly oneAtATime = pLimit(1);

  readonly subscribe = this.changes.subscribe;

  private constructor(
    readonly library: Library,
    private lineup: Lineup,
    private readonly register: Register,
    private readonly databases: Databases,
    private readonly tools: HouseholdTools,
  ) {}

  static async open(tools: HouseholdTools): Promise<Household> {
    const register = await Register.open(await tools.openDatabase(REGISTER_DATABASE));
    const databases = new Databases(tools.openDatabase);
    const stored = await register.lineup();
    const lineup = stored ?? (await freshLineup(register, tools));
    await databases.moveTo(currentOf(lineup).database, () => (stored ? Promise.resolve() : register.setLineup(lineup)));
    const household = new Household(await Library.open(databases.current, tools), lineup, register, databases, tools);
    await household.sweep();
    return household;
  }

  get profiles(): Profile[] {
    return this.lineup.profiles.map(({ id, name }) => ({ id, name }));
  }

  get current(): Profile {
    const { id, name } = currentOf(this.lineup);
    return { id, name };
  }

  switchTo(id: string): Promise<void> {
    return this.inTurn(() => this.adopt({ ...this.lineup, currentId: this.find(id).id }));
  }

  /** The new profile becomes the current one. */
  add(name: string): Promise<void> {
    return this.inTurn(async () => {
      const { profiles } = this.lineup;
      if (profiles.length >= MAX_PROFILES) throw new Failure('too-many-profiles', 'There is no room for a profile.');
      const id = this.tools.newId();
      const added = { id, name: this.checkedName(name, id), database: await this.newDatabase() };
      await this.adopt({ profiles: [...profiles, added], currentId: id });
    });
  }

  rename(id: string, typed: string): Promise<void> {
    return this.inTurn(() => {
      const name = this.checkedName(typed, id);
      const profiles = this.lineup.profiles.map((profile) => (profile.id === id ? { ...profile, name } : profile));
      return this.adopt({ ...this.lineup, profiles });
    });
  }

  /** With its history and recordings. */
  remove(id: string): Promise<void> {
    return this.inTurn(() => {
      const profiles = this.lineup.profiles.filter((profile) => profile.id !== id);
      if (!profiles[0]) throw new Error('The last profile can only be erased.');
      return this.adopt({ profiles, currentId: this.lineup.currentId === id ? profiles[0].id : this.lineup.currentId });
    });
  }

  /** The models and the language stay, so that the app can still be used. */
  eraseAll(): Promise<void> {
    return this.inTurn(async () => this.adopt(await freshLineup(this.register, this.tools), ['language']));
  }

  /** Over every profile. */
  totals(): Promise<SpaceUsed> {
    return this.inTurn(async () => totalSpace(await this.inEach(spaceUsed)));
  }

  /** Over every profile: how many recitations were made after that time, and on how many days. */
  recitedSince(time: number): Promise<{ recitations: number; days: number }> {
    const byDay = (db: Db) =>
      db
        .selectFrom('recitation')
        .select(({ fn }) => ['day', fn.countAll<number>().as('count')])
        .where('createdAt', '>', time)
        .groupBy('day')
        .execute();
    return this.inTurn(async () => {
      const rows = (await this.inEach(byDay)).flat();
      return { recitations: sum(rows.map(({ count }) => count)), days: new Set(rows.map(({ day }) => day)).size };
    });
  }

  /** From every profile. Keeps the results, and resolves with the number of bytes freed. */
  removeAudio({ olderThanDays }: { olderThanDays: number }): Promise<number> {
    const { files, now } = this.tools;
    async function removeFrom(db: Db) {
      const freed = await db.transaction().execute((trx) => discardOldAudio(trx, now(), olderThanDays));
      await removeDiscardedFiles(db, files);
      return freed;
    }
    return this.inTurn(() =>
      this.inEach(removeFrom)
        .then(sum)
        .finally(() => this.library.refresh(this.library.settings)),
    );
  }

  backUp(file: FileName, options: { withRecordings: boolean; onProgress?: OnProgress }): Promise<void> {
    return this.inTurn(() => writeBackup(file, this.lineup, { ...this.tools, databases: this.databases }, options));
  }

  /** Checks every byte, and changes nothing. */
  readBackup(file: ReadableFile, onProgress?: OnProgress): Promise<Backup> {
    return readBackup(file, this.tools.sha256, onProgress);
  }

  /** What the user has to be asked before the backup is added. */
  uncertainProfiles(backup: Backup): Promise<UncertainProfile[]> {
    const { databases } = this;
    return this.inTurn(async () =>
      (await isBlank(this.lineup, databases)) ? [] : uncertainProfiles(backup, this.lineup.profiles, databases),
    );
  }

  restore(backup: Backup, mode: RestoreMode, options: RestoreOptions = {}): Promise<void> {
    return this.inTurn(async () => {
      const tools = { ...this.tools, databases: this.databases, newDatabase: () => this.newDatabase() };
      // A phone that is in use keeps its defaults too. Any other takes from the backup what its user has not set.
      const inUse = mode === 'add' && !(await isBlank(this.lineup, this.databases));
      const chosen = await this.databases.current.selectFrom('setting').select('name').execute();
      const kept = PHONE_SETTINGS.filter((setting) => inUse || chosen.some(({ name }) => name === setting));
      await this.adopt(await prepareRestore(backup, mode, this.lineup, tools, options), kept);
    });
  }

  /** What the phone needs to remember whoever is using it. No backup holds it. */
  readState<T>(name: string): Promise<T | null> {
    return readState<T>(this.register.db, name);
  }

  writeState(name: string, value: unknown): Promise<void> {
    return writeState(this.register.db, name, value);
  }

  async close(): Promise<void> {
    await this.oneAtATime(() => this.library.close());
    await this.register.db.destroy();
  }

  private find(id: string): StoredProfile {
    const profile = this.lineup.profiles.find((each) => each.id === id);
    if (!profile) throw new Error(`There is no profile ${id}.`);
    return profile;
  }

  private checkedName(typed: string, id: string): string {
    const others = this.lineup.profiles.filter((profile) => profile.id !== id).map(({ name }) => name);
    const problem = nameProblem(typed, others);
    if (problem) throw new Error(`That name is ${problem}.`);
    return tidyName(typed);
  }

  private newDatabase(): Promise<string> {
    return noteNewDatabase(this.register, this.tools);
  }

  private async inEach<T>(read: (db: Db) => Promise<T>): Promise<T[]> {
    const found: T[] = [];
    for (const { database } of this.lineup.profiles) found.push(await this.databases.use(database, read));
    return found;
  }

  private inTurn<T>(work: () => Promise<T>): Promise<T> {
    const done = this.oneAtATime(async () => {
      try {
        return await work();
      } finally {
        await this.sweep();
      }
    });
    return done.catch((error: unknown) => Promise.reject(storageFailure(error)));
  }

  private async adopt(lineup: Lineup, keptSettings: readonly string[] = PHONE_SETTINGS): Promise<void> {
    let { settings } = this.library;
    await this.databases.moveTo(currentOf(lineup).database, async (db) => {
      if (db !== this.databases.current) {
        // A default has no row to copy.
        await db.deleteFrom('setting').where('name', 'in', keptSettings).execute();
        await copySettings(this.databases.current, db, keptSettings);
      }
      settings = await readSettings(db);
      await this.register.setLineup(lineup);
    });
    this.lineup = lineup;
    this.changes.emit();
    await this.library.refresh(settings);
  }

  /** What it cannot finish stays owed, and is tried again after the next change and at the next start. */
  private async sweep(): Promise<void> {
    try {
      if (!(await this.register.isSweepOwed())) return;
      const { files, deleteDatabase } = this.tools;
      const unused = await this.register.unusedDatabases();
      for (const name of unused) await deleteDatabase(name);
      // Listed first: a take's row is written before its file, so one that begins now is not mistaken for a stray.
      const recordings = await files.list('recordings');
      const owned = new Set((await this.inEach(ownedRecordings)).flat());
      for (const name of recordings) if (!owned.has(name)) await files.remove(name);
      await this.register.swept(unused);
    } catch {
      // Nothing that is left over is in anyone's way.
    }
  }
}
