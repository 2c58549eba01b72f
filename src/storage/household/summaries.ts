import pLimit, { type Limit } from 'p-limit';
import { storageFailure } from '../../platform/failure';
import { MIGRATIONS } from '../migrations';
import type { Db } from '../schema';
import type { Databases } from './databases';
import type { Profile } from './profile';
import type { Register, Roster } from './register';

/** Names a small value that is wanted from every profile at once. */
interface Key {
  /** A profile has one cached value under each name. */
  name: string;
  /** All that the value depends on besides the profile's database. A value cached for other inputs is not used. */
  inputs: string;
}

interface Summary<T> extends Key {
  read(db: Db): Promise<T>;
}

const keyOf = ({ name, inputs }: Key) => ({ name, inputs: `${MIGRATIONS.length} ${inputs}` });

/**
 * Opening 200 databases takes seconds, so the register caches their summaries. None can be stale: the current profile's
 * are never cached, and another's are deleted before it is written to.
 */
export class Summaries {
  /** Queues one profile's read at a time on the household, so that a user's action waits for one at most. */
  private readonly oneOpening = pLimit(1);

  constructor(
    private readonly register: Register,
    private readonly databases: Databases,
    private readonly roster: () => Roster,
    private readonly serially: Limit,
  ) {}

  /** Opens no database. The value is null where it is not cached. */
  available<T>(summary: Summary<T>): Promise<{ profile: Profile; value: T | null }[]> {
    return this.serially(async () => {
      const { profiles, currentId } = this.roster();
      const [cached, own] = await Promise.all([
        this.register.summaries<T>(keyOf(summary)),
        summary.read(this.databases.current),
      ]);
      return profiles.map(({ id, name, database }) => ({
        profile: { id, name },
        value: id === currentId ? own : (cached[database] ?? null),
      }));
    });
  }

  /** For every profile, reading those that are not cached. */
  async all<T>(summary: Summary<T>): Promise<T[]> {
    const read = async (db: Db) => [await summary.read(db)];
    const values: T[] = [];
    for (const { profile, value } of await this.available(summary)) {
      values.push(...(value === null ? await this.load(profile.id, [summary], read) : [value]));
    }
    return values;
  }

  /** The ids of the profiles, other than the current one, that lack any of these. */
  uncached(keys: readonly Key[]): Promise<string[]> {
    return this.serially(async () => {
      const { profiles, currentId } = this.roster();
      const complete = new Set(await this.register.databasesWith(keys.map(keyOf)));
      return profiles.filter(({ id, database }) => id !== currentId && !complete.has(database)).map(({ id }) => id);
    });
  }

  /** Reads and caches one profile's values, one for each key. It gives none if the profile has been removed. */
  load<T>(profileId: string, keys: readonly Key[], read: (db: Db) => Promise<T[]>): Promise<T[]> {
    const work = async () => {
      const { profiles, currentId } = this.roster();
      const database = profiles.find(({ id }) => id === profileId)?.database;
      if (!database) return [];
      const cached = await this.register.summariesOf<T>(database, keys.map(keyOf));
      if (cached.every((value) => value !== null)) return cached;

      const values = await this.databases.use(database, read);
      const rows = values.map((value, index) => ({ ...keyOf(keys[index]!), value }));
      if (profileId !== currentId) await this.register.putSummaries(database, rows);
      return values;
    };
    return this.oneOpening(() => this.serially(work)).catch((error: unknown) => Promise.reject(storageFailure(error)));
  }
}
