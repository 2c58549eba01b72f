import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { frozenBackup, frozenPhone, schemasOf } from '../../test/platform/support/frozen';
import { TestLibrary } from '../../test/platform/support/library';
import { snapshot } from '../../test/platform/support/snapshot';
import { nameOfSound } from '../../test/sitting/driven';
import { grade } from '../grading';
import { formatPassage } from '../quran';
import { restoredSitting, wordsOfStep } from '../sitting';

const oldPhone = () => frozenPhone('second-format');

async function assertAllThere(app: TestLibrary) {
  const { profiles, recordings } = await snapshot(app);
  const found = profiles.map(({ name, settings, recitations, takes, cards, today }) => ({
    name,
    mode: settings.mode,
    reading: [settings.mushaf, settings.translation, settings.readerPlace],
    goal: settings.goal && { ...settings.goal, passage: formatPassage(settings.goal.passage) },
    recitations: recitations.map(({ passage, day, score, grade }) => {
      const marked = grade.marks.filter(({ type, overruled }) => type !== 'ok' || overruled);
      return [formatPassage(passage), day, score, ...marked.map(({ type, markKey }) => `${type} ${markKey}`)].join(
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
      reading: ['madinah-1421', '', 1],
      goal: null,
      recitations: ['112:1-4, 2027-03-02, 100, ok 112:2:2', '112:1-4, 2027-03-01, 100'],
      takes: 0,
      steps: ['1111'],
      streak: 2,
    },
    {
      name: 'يوسف 🌙',
      mode: 'medium',
      reading: ['indopak-16', 'ur-junagarhi', 513],
      goal: { passage: '78:1-114:6', by: '2027-09-01', fromEnd: true },
      recitations: [
        '110:1, 2027-03-02, 100',
        '113:1-3, 2027-03-02, 92.3, wrong 113:1:4',
        '103:1-2, 2027-03-02, 83.3, extra extra 1',
        '108:1-3, 2027-03-02, 100',
        '114:1-6, 2027-03-02, 95, missed 114:4:1',
      ],
      takes: 1,
      steps: ['0000000', '00', '000', '0', '000', '000000'],
      streak: 1,
    },
  ]);
  const { library } = app;
  assert.deepEqual(
    (await library.sittings.history()).map(({ spans, score }) => `${spans.map(formatPassage)} ${score}`),
    ['110:1 100', '113:1-3 92.3', '108:1-3,103:1-2 94.4', '114:1-6 95'],
  );
  assert.deepEqual(await library.lookAlikes(), [
    { from: { surah: 113, ayah: 1 }, into: { surah: 114, ayah: 1 }, slips: 1 },
  ]);
  assert.deepEqual(await library.bookmarks(), [{ surah: 2, ayah: 255 }]);
  assert.equal(recordings.length, 8);
}

describe('what the second format stored', () => {
  test('opens from its databases, and survives a re-grade', async () => {
    const app = await oldPhone();
    await assertAllThere(app);
    const { library } = app;
    await library.updateSettings({ mode: 'hard' }).then(() => library.idle());
    const [kawthar] = await library.history({ surah: 108 });
    assert.equal(kawthar.score, 90, 'Hard counts its wrong letter');
    await library.updateSettings({ mode: 'medium' }).then(() => library.idle());
    await assertAllThere(app);
  });

  test('is restored from its backup', async () => {
    const app = (await TestLibrary.open(grade)).on('2027-03-02');
    await app.restore(frozenBackup('second-format'));
    await assertAllThere(app);
  });

  test('migrates to the schema of a fresh install', async () => {
    assert.deepEqual(await schemasOf(await oldPhone()), await schemasOf(await TestLibrary.open()));
  });

  test('has a paused sitting that checks its take and goes on', async () => {
    const { library } = await oldPhone();
    const [{ id, takeId, ...record }] = await library.sittings.paused();
    const [take] = await library.takes.list();
    const recitationIds = await library.sittings.recitationIds(id);
    assert.deepEqual([take.id, recitationIds], [takeId, [record.shortened.recitationId]]);

    const { sitting, effects } = restoredSitting({ ...record, recitationIds }, library.settings, true);
    assert.deepEqual(
      sitting.steps.map((step) => step.kind !== 'open' && `${step.kind} ${nameOfSound(wordsOfStep(step))}`),
      [
        'test 110:2:1-3:7',
        'test 109:1:1-3:5',
        'listen 106:1:1-2',
        'read 106:1:1-2',
        'recall 106:1:1-2',
        'listen 106:2:1-4',
        'read 106:2:1-4',
        'recall 106:2:1-4',
        'final 106:1:1-2:4',
      ],
    );
    assert.deepEqual(
      effects.map(({ type }) => type),
      ['checkTake'],
    );
  });
});
