import { sql, type Kysely } from 'kysely';
import type { SqlConnection } from '../../platform/types';
import { readState, writeState } from '../app-state';
import { connect } from '../connect';
import { anyOf, putRows } from '../many-rows';
import { migrate, type Migration } from '../migrations';
import type { NoteRow } from '../notes/note';
import type { Profile } from './profile';

export interface StoredProfile extends Profile {
  /** The name of its database. A restore gives it a new one. */
  database: string;
}

/** Who uses this phone, and which of them is using it now. */
export interface Roster {
  profiles: StoredProfile[];
  currentId: string;
}

interface SummaryKey {
  name: string;
  inputs: string;
}

interface RegisterSchema {
  profile: StoredProfile & { position: number };
  /** Every profile database that may exist, in use or not. */
  database: { name: string };
  appState: { name: string; json: string };
  summary: SummaryKey & { database: string; json: string };
  note: NoteRow;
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
  [
    `create table summary (
      name text not null, database text not null, inputs text not null, json text not null, primary key (name, database)
    ) strict`,
    'create index summary_by_database on summary (database)',
    `create table note (
      id text primary key, fileName text not null, sha256 text, addedAt integer not null, day text not null,
      profileId text, status text not null, problem text, tries integer not null, named text not null, takeId text,
      sittingId text, holderId text, isFiled integer not null, durationMs integer not null, summary text not null,
      reviewedAt integer
    ) strict`,
    'create index note_by_file on note (sha256)',
  ],
];

const CURRENT = 'current-profile';
/** Some recordings may belong to no profile. */
const SWEEP_PENDING = 'sweep-owed';

/** The phone's own small database. A profile's database counts from the moment that it is listed here. */
export class Register {
  private constructor(readonly db: Kysely<RegisterSchema>) {}

  static async open(sqlite: SqlConnection): Promise<Register> {
    const db = connect<RegisterSchema>(sqlite);
    await migrate(db, REGISTER_MIGRATIONS);
    return new Register(db);
  }

  /** Null on the first run. */
  async roster(): Promise<Roster | null> {
    const currentId = await readState<string>(this.db, CURRENT);
    const profiles = await this.db
      .selectFrom('profile')
      .select(['id', 'name', 'database'])
      .orderBy('position')
      .execute();
    return currentId === null ? null : { profiles, currentId };
  }

  setRoster({ profiles, currentId }: Roster): Promise<void> {
    return this.db.transaction().execute(async (trx) => {
      const before = await trx.deleteFrom('profile').returning('database').execute();
      const inUse = profiles.map(({ database }) => database);
      await sql`insert or ignore into database select * from ${anyOf(inUse)}`.execute(trx);
      await putRows(
        trx,
        'profile',
        profiles.map((profile, position) => ({ ...profile, position })),
      );
      await writeState(trx, CURRENT, currentId);
      const others = profiles.filter(({ id }) => id !== currentId).map(({ database }) => database);
      await trx.deleteFrom('summary').where('database', 'not in', anyOf(others)).execute();
      if (before.some(({ database }) => !inUse.includes(database))) await writeState(trx, SWEEP_PENDING, true);
    });
  }

  /** Before the file is made, so that whatever a killed app leaves behind is found again. */
  async noteDatabase(name: string): Promise<void> {
    await this.db.insertInto('database').values({ name }).execute();
  }

  requestSweep(): Promise<void> {
    return writeState(this.db, SWEEP_PENDING, true);
  }

  async unusedDatabases(): Promise<string[]> {
    const inUse = this.db.selectFrom('profile').select('database');
    const rows = await this.db.selectFrom('database').select('name').where('name', 'not in', inUse).execute();
    return rows.map(({ name }) => name);
  }

  async isSweepPending(): Promise<boolean> {
    return (await readState<boolean>(this.db, SWEEP_PENDING)) ?? false;
  }

  swept(databases: string[]): Promise<void> {
    return this.db.transaction().execute(async (trx) => {
      await trx.deleteFrom('database').where('name', 'in', anyOf(databases)).execute();
      await writeState(trx, SWEEP_PENDING, false);
    });
  }

  /** By the database's name. As one value, since handing over hundreds of rows costs more than finding them. */
  async summaries<T>(key: SummaryKey): Promise<Record<string, T>> {
    const { all } = await this.db
      .selectFrom('summary')
      .select(sql<string>`json_group_object(database, json(json))`.as('all'))
      .where((eb) => eb.and(key))
      .executeTakeFirstOrThrow();
    return JSON.parse(all) as Record<string, T>;
  }

  /** One for each key, or null where there is none. */
  async summariesOf<T>(database: string, keys: readonly SummaryKey[]): Promise<(T | null)[]> {
    const rows = await this.db.selectFrom('summary').selectAll().where('database', '=', database).execute();
    return keys.map(({ name, inputs }) => {
      const row = rows.find((each) => each.name === name && each.inputs === inputs);
      return row ? (JSON.parse(row.json) as T) : null;
    });
  }

  /** Those that have a summary for every key. */
  async databasesWith(keys: readonly SummaryKey[]): Promise<string[]> {
    const rows = await this.db
      .selectFrom('summary')
      .select('database')
      .where((eb) => eb.or(keys.map((key) => eb.and(key))))
      .groupBy('database')
      .having(({ fn }) => fn.countAll(), '=', keys.length)
      .execute();
    return rows.map(({ database }) => database);
  }

  putSummaries(database: string, summaries: readonly (SummaryKey & { value: unknown })[]): Promise<void> {
    const rows = summaries.map(({ value, ...key }) => ({ ...key, database, json: JSON.stringify(value) }));
    return putRows(this.db, 'summary', rows);
  }

  async deleteSummaries(database: string): Promise<void> {
    await this.db.deleteFrom('summary').where('database', '=', database).execute();
  }
}
