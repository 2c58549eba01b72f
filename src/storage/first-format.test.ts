import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { frozenBackup, frozenPhone, schemasOf } from '../../test/platform/support/frozen';
import { TestLibrary } from '../../test/platform/support/library';
import { snapshot } from '../../test/platform/support/snapshot';
import { grade } from '../grading';
import { formatPassage } from '../quran';

const oldPhone = () => frozenPhone('first-format');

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
    await app.restore(frozenBackup('first-format'));
    await assertAllThere(app);
  });

  test('migrates to the schema of a fresh install', async () => {
    assert.deepEqual(await schemasOf(await oldPhone()), await schemasOf(await TestLibrary.open()));
  });
});
