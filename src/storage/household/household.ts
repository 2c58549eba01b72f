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
import { NoteTable } from '../notes/note-table';
import { Notes } from '../notes/notes';
import type { Db } from '../schema';
import { copySettings, PHONE_SETTINGS, readSettings } from '../settings';
import type { StoreTools } from '../store';
import { Databases } from './databases';
import { MAX_PROFILES, nameKey, nameProblem, tidyName, type Profile } from './profile';
import { Register, type Roster, type StoredProfile } from './register';
import { Summaries } from './summaries';

export type HouseholdTools = StoreTools & Pick<Platform, 'openDatabase' | 'deleteDatabase' | 'sha256'>;

const REGISTER_DATABASE = 'hifz.db';
/** Laid out as a profile's is. It holds the voice notes that are nobody's yet. */
const INBOX_DATABASE = 'inbox.db';

async function noteNewDatabase(register: Register, { newId }: StoreTools): Promise<string> {
  const name = `${newId()}.db`;
  await register.noteDatabase(name);
  return name;
}

async function freshRoster(register: Register, tools: StoreTools): Promise<Roster> {
  const id = tools.newId();
  return { profiles: [{ id, name: '', database: await noteNewDatabase(register, tools) }], currentId: id };
}

const sum = (numbers: number[]) => numbers.reduce((total, each) => total + each, 0);

const noRoom = () => new Failure('too-many-profiles', `There is room for ${MAX_PROFILES} profiles.`);

const currentOf = ({ profiles, currentId }: Roster) => profiles.find(({ id }) => id === currentId)!;

/**
 * Everyone who uses this phone. Each profile is a database of its own, and `library` shows the current one. Removing,
 * erasing and restoring all take effect in one transaction on the register, and a sweep then deletes what is left over.
 */
export class Household {
  private readonly changes = new Emitter();
  private readonly oneAtATime = pLimit(1);
  private readonly noteTable: NoteTable;

  readonly subscribe = this.changes.subscribe;
  readonly summaries: Summaries;
  readonly notes: Notes;

  private constructor(
    readonly library: Library,
    private roster: Roster,
    private readonly register: Register,
    private readonly databases: Databases,
    private readonly tools: HouseholdTools,
  ) {
    this.summaries = new Summaries(register, databases, () => this.roster, this.oneAtATime);
    this.noteTable = new NoteTable(register.db);
    this.notes = new Notes({
      ...tools,
      table: this.noteTable,
      profileIds: () => this.roster.profiles.map(({ id }) => id),
      withLibrary: (id, work, options) =>
        id === null
          ? this.serially(() => this.withLibraryOf(INBOX_DATABASE, work))
          : this.withLibrary(id, work, options),
    });
  }

  static async open(tools: HouseholdTools): Promise<Household> {
    const register = await Register.open(await tools.openDatabase(REGISTER_DATABASE));
    const databases = new Databases(tools.openDatabase);
    const stored = await register.roster();
    const roster = stored ?? (await freshRoster(register, tools));
    await databases.moveTo(currentOf(roster).database, () => (stored ? Promise.resolve() : register.setRoster(roster)));
    const household = new Household(await Library.open(databases.current, tools), roster, register, databases, tools);
    await household.sweep();
    return household;
  }

  get profiles(): Profile[] {
    return this.roster.profiles.map(({ id, name }) => ({ id, name }));
  }

  get current(): Profile {
    const { id, name } = currentOf(this.roster);
    return { id, name };
  }

  switchTo(id: string): Promise<void> {
    return this.serially(() => this.adopt({ ...this.roster, currentId: this.find(id).id }));
  }

  /** The new profile becomes the current one. */
  add(name: string): Promise<void> {
    return this.serially(async () => {
      const { profiles } = this.roster;
      if (profiles.length >= MAX_PROFILES) throw noRoom();
      const id = this.tools.newId();
      const added = { id, name: this.checkedName(name, id), database: await this.newDatabase() };
      await this.adopt({ profiles: [...profiles, added], currentId: id });
    });
  }

  /** How many names `addMany` can take. */
  roomLeft(): Promise<number> {
    return this.serially(async () => MAX_PROFILES - (await this.profilesInUse()).length);
  }

  /**
   * All or none. On a new install the first name goes to the profile that is already there. A database is made only when
   * its profile is first used.
   */
  addMany(names: readonly string[]): Promise<void> {
    return this.serially(async () => {
      if (names.length === 0) return;
      const profiles = [...(await this.profilesInUse())];
      if (profiles.length + names.length > MAX_PROFILES) throw noRoom();
      const taken = new Set(profiles.map(({ name }) => nameKey(name)));
      const { newId } = this.tools;
      for (const name of names) {
        const problem = taken.has(nameKey(name)) ? 'taken' : nameProblem(name, []);
        if (problem) throw new Error(`The name "${name}" is ${problem}.`);
        taken.add(nameKey(name));
        const profile = profiles.length === 0 ? currentOf(this.roster) : { id: newId(), database: `${newId()}.db` };
        profiles.push({ ...profile, name: tidyName(name) });
      }
      await this.adopt({ ...this.roster, profiles });
    });
  }

  /**
   * Lends a profile's library, current or not. Nothing else in the household runs meanwhile, so the work must be short,
   * and must not call the household.
   */
  withLibrary<T>(id: string, work: (library: Library) => Promise<T>, { readOnly = false } = {}): Promise<T> {
    const done = this.lend(id, work, readOnly);
    return readOnly ? done : done.finally(() => this.announceChange());
  }

  /** One change to each of many profiles. Those that it has reached keep the change if it fails or is stopped. */
  async changeEach(ids: readonly string[], change: (library: Library) => Promise<void>, onProgress?: OnProgress) {
    try {
      for (const [index, id] of ids.entries()) {
        onProgress?.(index / ids.length);
        await this.lend(id, change, false);
      }
    } finally {
      await this.announceChange();
    }
  }

  rename(id: string, typed: string): Promise<void> {
    return this.serially(() => {
      const name = this.checkedName(typed, id);
      const profiles = this.roster.profiles.map((profile) => (profile.id === id ? { ...profile, name } : profile));
      return this.adopt({ ...this.roster, profiles });
    });
  }

  /** With its history and recordings. */
  remove(id: string): Promise<void> {
    return this.serially(() => {
      const profiles = this.roster.profiles.filter((profile) => profile.id !== id);
      if (!profiles[0]) throw new Error('The last profile can only be erased.');
      return this.adopt({ profiles, currentId: this.roster.currentId === id ? profiles[0].id : this.roster.currentId });
    });
  }

  /** The models and the language stay, so that the app can still be used. */
  eraseAll(): Promise<void> {
    return this.serially(async () => {
      await this.noteTable.removeAll();
      await this.tools.deleteDatabase(INBOX_DATABASE);
      await this.adopt(await freshRoster(this.register, this.tools), ['language']);
    });
  }

  /** Over every profile. */
  async totals(): Promise<SpaceUsed> {
    return totalSpace(await this.summaries.all({ name: 'space', inputs: '', read: spaceUsed }));
  }

  /** Over every profile: how many recitations were made after that time, and on how many days. */
  async recitedSince(time: number): Promise<{ recitations: number; days: number }> {
    const byDay = (db: Db) =>
      db
        .selectFrom('recitation')
        .select(({ fn }) => ['day', fn.countAll<number>().as('count')])
        .where('createdAt', '>', time)
        .groupBy('day')
        .execute();
    const rows = (await this.summaries.all({ name: 'recited since', inputs: `${time}`, read: byDay })).flat();
    return { recitations: sum(rows.map(({ count }) => count)), days: new Set(rows.map(({ day }) => day)).size };
  }

  /** From every profile. Keeps the results, and resolves with the number of bytes freed. */
  removeAudio({ olderThanDays }: { olderThanDays: number }): Promise<number> {
    const { files, now } = this.tools;
    const removeFrom = async (db: Db, database: string) => {
      await this.register.deleteSummaries(database);
      const freed = await db.transaction().execute((trx) => discardOldAudio(trx, now(), olderThanDays));
      await removeDiscardedFiles(db, files);
      return freed;
    };
    return this.serially(async () => sum(await this.inEach(removeFrom))).finally(() => this.announceChange());
  }

  backUp(file: FileName, options: { withRecordings: boolean; onProgress?: OnProgress }): Promise<void> {
    return this.serially(() => writeBackup(file, this.roster, { ...this.tools, databases: this.databases }, options));
  }

  /** Checks every byte, and changes nothing. */
  readBackup(file: ReadableFile, onProgress?: OnProgress): Promise<Backup> {
    return readBackup(file, this.tools.sha256, onProgress);
  }

  /** What the user has to be asked before the backup is added. */
  uncertainProfiles(backup: Backup): Promise<UncertainProfile[]> {
    const { databases } = this;
    return this.serially(async () =>
      (await isBlank(this.roster, databases)) ? [] : uncertainProfiles(backup, this.roster.profiles, databases),
    );
  }

  restore(backup: Backup, mode: RestoreMode, options: RestoreOptions = {}): Promise<void> {
    return this.serially(async () => {
      const tools = { ...this.tools, databases: this.databases, newDatabase: () => this.newDatabase() };
      // A phone that is in use keeps its defaults too. Any other takes from the backup what its user has not set.
      const inUse = mode === 'add' && !(await isBlank(this.roster, this.databases));
      const chosen = await this.databases.current.selectFrom('setting').select('name').execute();
      const kept = PHONE_SETTINGS.filter((setting) => inUse || chosen.some(({ name }) => name === setting));
      // A restore that fails may have written recordings.
      await this.register.requestSweep();
      await this.adopt(await prepareRestore(backup, mode, this.roster, tools, options), kept);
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
    const profile = this.roster.profiles.find((each) => each.id === id);
    if (!profile) throw new Error(`There is no profile ${id}.`);
    return profile;
  }

  private checkedName(typed: string, id: string): string {
    const others = this.roster.profiles.filter((profile) => profile.id !== id).map(({ name }) => name);
    const problem = nameProblem(typed, others);
    if (problem) throw new Error(`That name is ${problem}.`);
    return tidyName(typed);
  }

  private newDatabase(): Promise<string> {
    return noteNewDatabase(this.register, this.tools);
  }

  private async inEach<T>(work: (db: Db, database: string) => Promise<T>): Promise<T[]> {
    const found: T[] = [];
    for (const { database } of this.roster.profiles) {
      found.push(await this.databases.use(database, (db) => work(db, database)));
    }
    return found;
  }

  private async profilesInUse(): Promise<StoredProfile[]> {
    return (await isBlank(this.roster, this.databases)) ? [] : this.roster.profiles;
  }

  private lend<T>(id: string, work: (library: Library) => Promise<T>, readOnly: boolean): Promise<T> {
    return this.serially(async () => {
      const { database } = this.find(id);
      if (id === this.roster.currentId) return work(this.library);
      if (!readOnly) await this.register.deleteSummaries(database);
      return this.withLibraryOf(database, work);
    });
  }

  private withLibraryOf<T>(database: string, work: (library: Library) => Promise<T>): Promise<T> {
    return this.databases.use(database, async (db) => {
      const library = await Library.open(db, this.tools);
      return work(library).finally(() => library.idle());
    });
  }

  /** Screens follow the current library, also for what they show of other profiles. */
  private announceChange(): Promise<void> {
    return this.library.refresh(this.library.settings);
  }

  private serially<T>(work: () => Promise<T>): Promise<T> {
    const done = this.oneAtATime(async () => {
      try {
        return await work();
      } finally {
        await this.sweep();
      }
    });
    return done.catch((error: unknown) => Promise.reject(storageFailure(error)));
  }

  private async adopt(roster: Roster, keptSettings: readonly string[] = PHONE_SETTINGS): Promise<void> {
    let { settings } = this.library;
    await this.databases.moveTo(currentOf(roster).database, async (db) => {
      if (db !== this.databases.current) {
        // A default has no row to copy.
        await db.deleteFrom('setting').where('name', 'in', keptSettings).execute();
        await copySettings(this.databases.current, db, keptSettings);
      }
      settings = await readSettings(db);
      await this.register.setRoster(roster);
    });
    this.roster = roster;
    this.changes.emit();
    await this.library.refresh(settings);
  }

  /** What it cannot finish stays owed, and is tried again after the next change and at the next start. */
  private async sweep(): Promise<void> {
    try {
      const { files, deleteDatabase } = this.tools;
      const unused = await this.register.unusedDatabases();
      if (unused.length === 0 && !(await this.register.isSweepPending())) return;
      for (const name of unused) await deleteDatabase(name);
      // Listed first: a take's row is written before its file, so one that begins now is not mistaken for a stray.
      const recordings = await files.list('recordings');
      const inInbox = (await this.noteTable.isEmpty()) ? [] : await this.databases.use(INBOX_DATABASE, ownedRecordings);
      const owned = new Set([
        ...inInbox,
        ...(recordings.length > 0 ? (await this.inEach(ownedRecordings)).flat() : []),
      ]);
      for (const name of recordings) if (!owned.has(name)) await files.remove(name);
      await this.register.swept(unused);
    } catch {
      // Nothing that is left over is in anyone's way.
    }
  }
}
