import { sql, type Kysely } from 'kysely';
import { Failure } from '../platform/failure';

export type Migration = readonly string[];

/** For a migration that comes with new rules. Results and cards are rebuilt in the background, as after a mode change. */
const DERIVE_AGAIN = [
  'update result set outdated = 1',
  `replace into appState select 'regrade-owed', 'true' where exists (select 1 from recitation)`,
];

/** A change to one day's record leaves what is cached of the plan on later mornings untrue. */
const forgetPlanAfter = (event: string, table: string, day: string) =>
  `create trigger planState_${table}_${event.split(' ')[0]} after ${event} on ${table}
    begin delete from planState where day > ${day}; end`;

/** Only ever add to this list. The database's user_version says how many of them it has had. */
export const MIGRATIONS: readonly Migration[] = [
  [
    `create table take (
      id text primary key, startIndex integer, endIndex integer,
      createdAt integer not null, day text not null, assistedAyahs text not null,
      prompts text not null, choices text not null
    ) strict`,
    `create table recitation (
      seq integer primary key, id text not null unique,
      startIndex integer not null, endIndex integer not null,
      createdAt integer not null, day text not null, assistedAyahs text not null,
      durationMs integer not null, audioBytes integer,
      choices text not null, confirmed integer not null, inStreak integer not null, prompts text not null
    ) strict`,
    'create index recitation_by_time on recitation (createdAt)',
    'create index recitation_by_passage on recitation (startIndex, endIndex)',
    `create table evidence (
      recitationId text primary key references recitation (id) on delete cascade, json text not null
    ) strict`,
    `create table result (
      recitationId text primary key references recitation (id) on delete cascade,
      mode text not null, score real not null, clarityLevel text not null, outcomes text not null, counts integer not null,
      slips text not null
    ) strict, without rowid`,
    `create table card (
      surah integer not null, ayah integer not null, step integer not null,
      dueDate text not null, lastReviewed text, learntOn text, movedOn text, perfectCount integer not null,
      primary key (surah, ayah)
    ) strict, without rowid`,
    'create table known (ayahIndex integer primary key, dueDate text not null) strict',
    'create table activeDay (day text primary key, recitationCount integer not null) strict',
    `create table milestone (
      code text not null, mode text not null, achievedAt integer not null, primary key (code, mode)
    ) strict`,
    'create table setting (name text primary key, json text not null) strict',
    'create table appState (name text primary key, json text not null) strict',
    'create table discardedFile (name text primary key) strict',
  ],
  [
    'alter table recitation add column interrupted integer not null default 0',
    'alter table result add column outdated integer not null default 0',
    'alter table result add column mistakes integer not null default 0',
    'alter table known add column tickedAt integer not null default 0',
    'alter table card add column startedOn text',
    'alter table card add column revisedOn text',
    'alter table take add column sittingId text',
    'alter table recitation add column sittingId text',
    'create index recitation_by_sitting on recitation (sittingId, createdAt)',
    `alter table result add column drifts text not null default '[]'`,
    'create table bookmark (ayahIndex integer primary key) strict',
    // Schema 1 listed the ayah of a given opening as helped, though its choices already say that it was given.
    `update recitation set assistedAyahs = '[]'
      where choices ->> 'givenWords' > 0 and prompts = '[]' and json_array_length(assistedAyahs) = 1
      and (select json ->> 'wordsBeforeStart' from evidence where recitationId = id) is null`,
    ...DERIVE_AGAIN,
  ],
  [
    `alter table recitation add column heardBy text not null default 'app'`,
    `alter table result add column mistakeAyahs text not null default '[]'`,
    'alter table known add column addedOn text',
    'create table plan (day text primary key, rules text not null) strict',
    `create table assignment (
      day text not null, id text not null, planKind text, part text not null,
      ranges text not null, planned text not null, status text not null, primary key (day, id)
    ) strict`,
    'create table planState (day text primary key, mushaf text not null, json text not null) strict',
    forgetPlanAfter('insert', 'result', '(select day from recitation where id = new.recitationId)'),
    forgetPlanAfter('update of day, createdAt', 'recitation', 'min(old.day, new.day)'),
    forgetPlanAfter('delete', 'recitation', 'old.day'),
    forgetPlanAfter('insert', 'known', `coalesce(new.addedOn, '')`),
    forgetPlanAfter('delete', 'known', `coalesce(old.addedOn, '')`),
    forgetPlanAfter('insert', 'plan', 'new.day'),
    forgetPlanAfter('insert', 'assignment', 'new.day'),
    forgetPlanAfter('delete', 'assignment', 'old.day'),
    ...DERIVE_AGAIN,
  ],
];

export async function migrate<Tables>(db: Kysely<Tables>, migrations = MIGRATIONS): Promise<void> {
  await db.transaction().execute(async (trx) => {
    const { rows } = await sql<{ user_version: number }>`pragma user_version`.execute(trx);
    const version = rows[0]?.user_version ?? 0;
    if (version > migrations.length) {
      throw new Failure('newer-data', 'This data was saved by a newer version of the app.');
    }
    if (version === migrations.length) return;
    for (const statement of migrations.slice(version).flat()) await sql.raw(statement).execute(trx);
    await sql`pragma user_version = ${sql.lit(migrations.length)}`.execute(trx);
  });
}
