import type { Kysely } from 'kysely';
import type { SqlConnection } from '../../platform/types';
import { readState, writeState } from '../app-state';
import { connect } from '../connect';
import { migrate, type Migration } from '../migrations';
import type { Profile } from './profile';

export interface StoredProfile extends Profile {
  /** The name of its database. A restore gives it a new one. */
  database: string;
}

/** Who uses this phone, and which of them is using it now. */
export interface Lineup {
  profiles: StoredProfile[];
  currentId: string;
}

interface RegisterSchema {
  profile: StoredProfile & { position: number };
  /** Every profile database that may exist, in use or not. */
  database: { name: string };
  appState: { name: string; json: string };
}

/** Only ever add to this list. */
const REGISTER_MIGRATIONS: readonly Migration[] = [
  [
    'create table database (name text primary key) strict',
    `create table profile (
      id text primary key, name text not null, database text not null unique references database (name),
      position integer not null
    ) strict`,
    'create table appState (name text primary key, json text not null) strict',
  ],
];

const CURRENT = 'current-profile';
const SWEEP_OWED = 'sweep-owed';

/** The phone's own small database. A profile's database counts from the moment that it is listed here. */
export class Register {
  private constructor(readonly db: Kysely<RegisterSchema>) {}

  static async open(sqlite: SqlConnection): Promise<Register> {
    const db = connect<RegisterSchema>(sqlite);
    await migrate(db, REGISTER_MIGRATIONS);
    return new Register(db);
  }

  /** Null on the first run. */
  async lineup(): Promise<Lineup | null> {
    const currentId = await readState<string>(this.db, CURRENT);
    const profiles = await this.db
      .selectFrom('profile')
      .select(['id', 'name', 'database'])
      .orderBy('position')
      .execute();
    return currentId === null ? null : { profiles, currentId };
  }

  setLineup({ profiles, currentId }: Lineup): Promise<void> {
    return this.db.transaction().execute(async (trx) => {
      const before = await trx.deleteFrom('profile').returning('database').execute();
      await trx
        .insertInto('profile')
        .values(profiles.map((profile, position) => ({ ...profile, position })))
        .execute();
      await writeState(trx, CURRENT, currentId);
      const inUse = profiles.map(({ database }) => database);
      if (before.some(({ database }) => !inUse.includes(database))) await writeState(trx, SWEEP_OWED, true);
    });
  }

  /** Before the file is made, so that whatever a killed app leaves behind is found again. */
  noteDatabase(name: string): Promise<void> {
    return this.db.transaction().execute(async (trx) => {
      await trx.insertInto('database').values({ name }).execute();
      await writeState(trx, SWEEP_OWED, true);
    });
  }

  async unusedDatabases(): Promise<string[]> {
    const inUse = this.db.selectFrom('profile').select('database');
    const rows = await this.db.selectFrom('database').select('name').where('name', 'not in', inUse).execute();
    return rows.map(({ name }) => name);
  }

  async isSweepOwed(): Promise<boolean> {
    return (await readState<boolean>(this.db, SWEEP_OWED)) ?? false;
  }

  swept(databases: string[]): Promise<void> {
    return this.db.transaction().execute(async (trx) => {
      await trx.deleteFrom('database').where('name', 'in', databases).execute();
      await writeState(trx, SWEEP_OWED, false);
    });
  }
}
