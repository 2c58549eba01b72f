import assert from 'node:assert/strict';
import { cpSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import { openSqlite } from '../../test/platform/support/disk';
import { TestLibrary } from '../../test/platform/support/library';
import { snapshot } from '../../test/platform/support/snapshot';
import { root } from '../../test/support/needs';
import { grade } from '../grading';
import { formatPassage } from '../quran';

const FROZEN = join(root, 'test/fixtures/first-format');

function oldPhone(): Promise<TestLibrary> {
  const app = new TestLibrary(grade).on('2027-03-02');
  cpSync(join(FROZEN, 'phone'), app.disk.folder, { recursive: true });
  return app.restart();
}

async function assertAllThere(app: TestLibrary) {
  const { profiles, recordings } = await snapshot(app);
  const found = profiles.map(({ name, settings, recitations, takes, cards, today }) => ({
    name,
    mode: settings.mode,
    goal: settings.goal && formatPassage(settings.goal.passage),
    recitations: recitations.map(({ passage, day, score, grade, prompts }) => {
      const marked = grade.marks.filter(({ type, overruled }) => type !== 'ok' || overruled);
      const marks = marked.map(({ type, markKey }) => `${type} ${markKey}`);
      return [formatPassage(passage), day, score, ...marks, ...prompts.map(({ ayah }) => `prompt in ${ayah}`)].join(
        ', ',
      );
    }),
    takes: takes.length,
    steps: cards.map((surah) => surah.map(({ step }) => step).join('')),
    streak: today.streak,
  }));
  assert.deepEqual(found, [
    {
      name: 'Maryam',
      mode: 'medium',
      goal: null,
      recitations: ['112:1-4, 2027-03-02, 100, ok 112:2:2', '112:1-4, 2027-03-01, 100'],
      takes: 0,
      steps: ['1111'],
      streak: 2,
    },
    {
      name: 'يوسف 🌙',
      mode: 'easy',
      goal: '78:1-114:6',
      recitations: ['108:1-3, 2027-03-02, 100, prompt in 2', '114:1-6, 2027-03-02, 95, missed 114:4:1'],
      takes: 1,
      steps: ['0000000', '000', '000000'],
      streak: 1,
    },
  ]);
  assert.equal(recordings.length, 5);
}

/** By what SQLite understands of each table and index, since `alter table` words a statement in its own way. */
async function schemasOf(app: TestLibrary) {
  await snapshot(app);
  await app.household.close();
  const schemas = new Set<string>();
  for (const name of app.databases) {
    const sqlite = openSqlite(app.disk.path(name));
    const queries = [
      'pragma user_version',
      `select name, wr, strict from pragma_table_list order by name`,
      `select m.type, m.name, m.tbl_name from sqlite_master m order by m.name`,
      ...['table_xinfo', 'index_xinfo', 'index_list', 'foreign_key_list'].map(
        (pragma) => `select m.name as owner, p.* from sqlite_master m, pragma_${pragma}(m.name) p order by m.name`,
      ),
    ];
    schemas.add(JSON.stringify(await Promise.all(queries.map((query) => sqlite.query(query, [])))));
    await sqlite.close();
  }
  return [...schemas].sort().map((schema) => JSON.parse(schema));
}

describe('what the first format stored', () => {
  test('opens from its databases, and survives a re-grade', async () => {
    const app = await oldPhone();
    await assertAllThere(app);
    for (const mode of ['hard', 'easy'] as const)
      await app.library.updateSettings({ mode }).then(() => app.library.idle());
    await assertAllThere(app);
  });

  test('is restored from its backup', async () => {
    const app = (await TestLibrary.open(grade)).on('2027-03-02');
    await app.restore(readFileSync(join(FROZEN, 'backup.tar')));
    await assertAllThere(app);
  });

  test('migrates to the schema of a fresh install', async () => {
    assert.deepEqual(await schemasOf(await oldPhone()), await schemasOf(await TestLibrary.open()));
  });
});
