import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { frozenBackup, frozenPhone, schemasOf, type Format } from '../../test/platform/support/frozen';
import { TestLibrary } from '../../test/platform/support/library';
import { snapshot } from '../../test/platform/support/snapshot';
import { nameOfSound } from '../../test/sitting/driven';
import { grade } from '../grading';
import { formatPassage, juzPassage, MADINAH } from '../quran';
import { restoredSitting, wordsOfStep } from '../sitting';
import type { Library, Recitation } from '.';

function inBrief({ passage, day, score, grade, prompts, heardBy }: Omit<Recitation, 'seq'>): string {
  const marked = grade.marks.filter(({ type, overruled }) => type !== 'ok' || overruled);
  return [
    ...[formatPassage(passage), day, score],
    ...marked.map(({ type, markKey }) => `${type} ${markKey}`),
    ...prompts.map(({ ayah }) => `prompt in ${ayah}`),
    ...(heardBy === 'app' ? [] : [heardBy]),
  ].join(', ');
}

const USUAL = { mode: 'medium', reading: ['madinah-1421', '', 1], plan: { kind: 'spaced' }, goal: null, takes: 0 };
const MARYAM = {
  ...USUAL,
  name: 'Maryam',
  recitations: ['112:1-4, 2027-03-02, 100, ok 112:2:2', '112:1-4, 2027-03-01, 100'],
  steps: ['1111'],
  streak: 2,
};
const YUSUF = { ...USUAL, name: 'يوسف 🌙', streak: 1 };
const AN_NAS = '114:1-6, 2027-03-02, 95, missed 114:4:1';

interface Contents {
  profiles: object[];
  /** Those that are in the backup. */
  recordings: number;
  inboxRecordings?: number;
  /** What only this format has, in its current profile. */
  assertOwn?(library: Library): Promise<void>;
  assertInHard?(library: Library): Promise<void>;
}

const FORMATS: Record<Format, Contents> = {
  'first-format': {
    profiles: [
      MARYAM,
      {
        ...YUSUF,
        mode: 'easy',
        goal: { passage: '78:1-114:6', by: '2027-12-31', fromEnd: true },
        recitations: ['108:1-3, 2027-03-02, 100, prompt in 2', AN_NAS],
        takes: 1,
        steps: ['0000000', '000', '000000'],
      },
    ],
    recordings: 5,
  },
  'second-format': {
    profiles: [
      MARYAM,
      {
        ...YUSUF,
        reading: ['indopak-16', 'ur-junagarhi', 513],
        goal: { passage: '78:1-114:6', by: '2027-09-01', fromEnd: true },
        recitations: [
          '110:1, 2027-03-02, 100',
          '113:1-3, 2027-03-02, 92.3, wrong 113:1:4',
          '103:1-2, 2027-03-02, 83.3, extra extra 1',
          '108:1-3, 2027-03-02, 100',
          AN_NAS,
        ],
        takes: 1,
        steps: ['0000000', '00', '000', '0', '000', '000000'],
      },
    ],
    recordings: 8,
    async assertOwn(library) {
      assert.deepEqual(
        (await library.sittings.history()).map(({ spans, score }) => `${spans.map(formatPassage)} ${score}`),
        ['110:1 100', '113:1-3 92.3', '108:1-3,103:1-2 94.4', '114:1-6 95'],
      );
      assert.deepEqual(await library.lookAlikes(), [
        { from: { surah: 113, ayah: 1 }, into: { surah: 114, ayah: 1 }, slips: 1 },
      ]);
      assert.deepEqual(await library.bookmarks(), [{ surah: 2, ayah: 255 }]);
    },
    async assertInHard(library) {
      const [kawthar] = await library.history({ surah: 108 });
      assert.equal(kawthar.score, 90, 'Hard counts its wrong letter');
    },
  },
  'third-format': {
    profiles: [
      MARYAM,
      {
        ...YUSUF,
        mode: 'easy',
        plan: { kind: 'khatm', days: 7, span: juzPassage(30), daysOff: [0] },
        recitations: ['108:1-3, 2027-03-02, 90, missed 108:2:2', AN_NAS],
        steps: ['000', '000000'],
      },
      {
        ...USUAL,
        name: 'Huda',
        plan: {
          kind: 'sabaq',
          sabaq: { count: 3, unit: 'ayah', mistakes: 0, prompts: 1 },
          sabqi: { count: 1, unit: 'page', mistakes: 2, prompts: 2 },
          manzil: { count: 1, unit: 'page', mistakes: 4, prompts: 4 },
          fromEnd: true,
          daysOff: [5],
        },
        recitations: ['1:1-7, 2027-03-02, 100, self', '104:1-3, 2027-03-02, 91.7, wrong 104:2:2, prompt in 3, teacher'],
        steps: [7, 3, 5, 4, 7, 3, 6, 3, 5, 4, 5, 6].map((ayahs) => '0'.repeat(ayahs)),
        streak: 1,
      },
    ],
    recordings: 4,
    inboxRecordings: 2,
    async assertOwn(library) {
      const { portions } = (await library.today(MADINAH)).work;
      assert.deepEqual(
        portions
          .filter(({ status }) => status !== 'waiting')
          .map(({ part, passages, status }) => `${part} ${passages.map(formatPassage)} ${status}`),
        ['sabaq 104:1-3 failed', 'manzil 107:1-2,108:1-3 putOff', 'added 1:1-7 passed'],
      );
    },
  },
};

async function assertAllThere(app: TestLibrary, expected: Contents, inboxRecordings = 0) {
  const { profiles, recordings } = await snapshot(app);
  const found = profiles.map(({ name, settings, recitations, takes, cards, today }) => ({
    name,
    mode: settings.mode,
    reading: [settings.mushaf, settings.translation, settings.readerPlace],
    plan: today.chosen,
    goal: settings.goal && { ...settings.goal, passage: formatPassage(settings.goal.passage) },
    recitations: recitations.map(inBrief),
    takes: takes.length,
    steps: cards.map((surah) => surah.map(({ step }) => step).join('')),
    streak: today.streak,
  }));
  assert.deepEqual(found, expected.profiles);
  assert.equal(recordings.length, expected.recordings + inboxRecordings);
  await expected.assertOwn?.(app.library);
}

for (const [format, expected] of Object.entries(FORMATS) as [Format, Contents][]) {
  describe(`what ${format} holds`, () => {
    test('opens from its databases, and survives a re-grade', async () => {
      const app = await frozenPhone(format);
      const { library } = app;
      await assertAllThere(app, expected, expected.inboxRecordings);
      const { mode } = library.settings;
      await library.updateSettings({ mode: 'hard' }).then(() => library.idle());
      await expected.assertInHard?.(library);
      await library.updateSettings({ mode }).then(() => library.idle());
      await assertAllThere(app, expected, expected.inboxRecordings);
    });

    test('is restored from its backup', async () => {
      const app = (await TestLibrary.open(grade)).on('2027-03-02');
      await app.restore(frozenBackup(format));
      await assertAllThere(app, expected);
    });

    test('is all in a backup made now', async () => {
      const app = (await TestLibrary.open(grade)).on('2027-03-02');
      await app.restore(await (await frozenPhone(format)).backUp());
      await assertAllThere(app, expected);
    });

    test('migrates to the schema of a fresh install', async () => {
      assert.deepEqual(await schemasOf(await frozenPhone(format)), await schemasOf(await TestLibrary.open()));
    });
  });
}

test('the second format has a paused sitting that checks its take and goes on', async () => {
  const { library } = await frozenPhone('second-format');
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

test('the third format has a voice note in each state, and one that is nobody’s can still be filed', async () => {
  const { household, library, disk } = await frozenPhone('third-format');
  const { notes } = household;
  await notes.tidyUp({ afterCheck: false });
  assert.deepEqual(
    notes.listed.map(({ fileName, status, problem, summary }) => [fileName, status, problem ?? summary?.score]),
    [
      ['filed.opus', 'checked', 90],
      ['nobody.opus', 'checked', 100],
      ['talk.m4a', 'unplaced', undefined],
      ['empty.mp3', 'failed', 'empty'],
      ['waiting.wav', 'waiting', undefined],
    ],
  );
  assert.equal(notes.listed[0].profileId, household.profiles[1].id);
  assert.deepEqual([(await disk.list('notes')).length, (await disk.list('recordings')).length], [1, 6]);
  await notes.correct([notes.listed[1].id], { profileId: household.current.id });
  assert.equal((await library.history({ surah: 103 }))[0].hasAudio, true);
});
