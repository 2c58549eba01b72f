import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { until } from '../../test/platform/support/device';
import { Disk, openSqlite } from '../../test/platform/support/disk';
import { TestLibrary } from '../../test/platform/support/library';
import type { Mode } from '../grading/types';
import { formatPassage, wholeSurah } from '../quran';
import { addDays } from '../revision';
import { connect } from './connect';
import { migrate, MIGRATIONS } from './migrations';
import { audioFileOf, DEFAULT_SETTINGS, type Library, type RegradeProgress } from '.';

process.env.TZ = 'Europe/London';

const day = (offset: number) => addDays('2027-03-01', offset);
const steps = async (library: Library) => (await library.cards(112)).map(({ step }) => step);
const earned = async (library: Library) =>
  (await library.milestones()).filter((one) => one.achievedAt).map(({ code }) => code);
const everything = (library: Library) =>
  Promise.all([
    library.history({ limit: 1000 }),
    library.cards(112),
    library.today(),
    library.milestones(),
    library.space(),
  ]);

async function setMode(library: Library, mode: Mode) {
  await library.updateSettings({ mode });
  await library.idle();
}

describe('revision', () => {
  test('a perfect recitation is due tomorrow, and a mistake brings only its ayah back', async () => {
    const app = await TestLibrary.open();
    await app.on(day(0)).recite('112:1-4');
    const first = await app.library.today();
    assert.deepEqual(
      [first.due, first.next],
      [[], { ...wholeSurah(112), dueDate: day(1), part: 'recent', untested: false }],
    );
    assert.deepEqual((await app.on(day(1)).library.today()).due.map(formatPassage), ['112:1-4']);
    await app.recite('112:1-4', { mistakes: [2], assisted: [4] });
    assert.deepEqual(await steps(app.library), [1, 0, 1, 0]);
    assert.deepEqual(
      (await app.on(day(2)).library.today()).due.map(({ start }) => start.ayah),
      [2, 4],
    );
  });

  for (const [name, first, second] of [
    ['forward', '2027-03-27', '2027-03-28'],
    ['back', '2027-10-30', '2027-10-31'],
  ] as const) {
    test(`reciting on both days as the clocks go ${name} is a streak of 2`, async () => {
      for (const [early, late] of [
        ['00:10', '23:50'],
        ['23:50', '00:10'],
      ]) {
        const app = await TestLibrary.open();
        await app.on(first, early).recite('112:1');
        await app.on(second, late).recite('112:1');
        assert.equal((await app.library.today()).streak, 2);
      }
    });
  }

  test('a recitation keeps its date when the user travels', async (t) => {
    t.after(() => void (process.env.TZ = 'Europe/London'));
    const app = await TestLibrary.open();
    await app.on(day(0), '23:00').recite('112:1');
    process.env.TZ = 'Asia/Jakarta';
    await app.on(day(1), '09:00').recite('112:1');
    assert.equal((await app.library.today()).streak, 2);
  });

  test('a Poor take keeps the streak, but moves no card until it is confirmed', async () => {
    const app = await TestLibrary.open();
    const id = await app.recite('112:1-4', { clarityLevel: 'poor' });
    assert.deepEqual([await steps(app.library), (await app.library.today()).streak], [[], 1]);
    assert.equal((await app.library.confirm(id)).counts, true);
    assert.deepEqual(await steps(app.library), [0, 0, 0, 0]);
  });

  test('another passage counts for nothing until it is confirmed', async () => {
    const app = await TestLibrary.open();
    const id = await app.recite('112:1-4', { otherPassage: true });
    assert.deepEqual(
      [await steps(app.library), await earned(app.library), (await app.library.today()).streak],
      [[], [], 0],
    );
    await app.library.confirm(id);
    assert.deepEqual([await earned(app.library), (await app.library.today()).streak], [['first-recitation'], 1]);
  });

  test('stopping on purpose shortens the passage, and can be taken back', async () => {
    const app = await TestLibrary.open();
    const id = await app.recite('112:1-4', { lastHeard: 2 });
    await app.library.setChoices(id, { stoppedOnPurpose: true });
    const [{ passage, score }] = await app.library.history();
    assert.deepEqual([passage.end.ayah, score, await steps(app.library)], [2, 100, [0, 0]]);
    assert.equal((await app.library.setChoices(id, { stoppedOnPurpose: false })).score, 50);
    assert.equal((await steps(app.library)).length, 3);
  });

  test('ayahs that a take never reached keep their cards and their place in the plan, in any mode', async () => {
    for (const interrupted of [false, true]) {
      const app = await TestLibrary.open();
      for (const offset of [0, 1, 4, 11]) await app.on(day(offset)).recite('112:1-4');
      await app.on(day(25)).recite('112:1-4', { lastHeard: 1, interrupted });
      for (const mode of ['medium', 'hard'] as const) {
        await setMode(app.library, mode);
        const { revision, secondsDone } = (await app.library.today()).plan;
        assert.deepEqual(
          [await steps(app.library), revision.map(formatPassage), secondsDone],
          interrupted ? [[4, 3, 3, 3], ['112:2-4'], 24] : [[4, 0, 3, 3], ['112:3-4'], 26],
        );
      }
    }
  });

  test('a day on which what was due has been recited is told from one that had nothing due', async () => {
    const app = await TestLibrary.open();
    const revised = [];
    for (const offset of [0, 1, 1, 2]) {
      await app.on(day(offset)).recite('112:1-4');
      revised.push((await app.library.today()).revisedToday);
    }
    assert.deepEqual(revised, [false, true, true, false]);
  });

  test('two marks that are overruled at once both stand, and one can be taken back alone', async () => {
    const app = await TestLibrary.open();
    const id = await app.recite('112:1-4', { mistakes: [1, 2] });
    await Promise.all([1, 2].map((key) => app.library.setChoices(id, { overrules: { [key]: true } })));
    assert.equal((await app.library.recitation(id)).score, 100);
    const { choices } = await app.library.setChoices(id, { overrules: { 1: null } });
    assert.deepEqual(choices, { overrules: { 2: true } });
  });

  test('counting a take can be undone, with its streak day, milestones and point on the chart', async () => {
    for (const script of [{ otherPassage: true }, { clarityLevel: 'poor' }] as const) {
      for (const earlierDays of [0, 3, 6]) {
        const app = await TestLibrary.open();
        for (let offset = 0; offset < earlierDays; offset++) await app.on(day(offset)).recite('112:1-4');
        const id = await app.on(day(earlierDays)).recite('112:1-4', script);
        const before = await everything(app.library);
        await app.library.confirm(id);
        assert.equal((await app.library.scores(112)).length, earlierDays + 1);
        await Promise.all([app.library.unconfirm(id), app.library.unconfirm(id)]);
        assert.deepEqual(await everything(app.library), before);
        assert.equal((await app.library.scores(112)).length, earlierDays);
      }
    }
  });

  test('an opening that was given holds its ayah back, but is not listed as help', async () => {
    const app = await TestLibrary.open();
    await app.recite('112:1-4');
    const passage = wholeSurah(112);
    const { id } = await app.on(day(1)).library.takes.begin(passage, { givenWords: 3 });
    await app.library.takes.save(id, { evidence: { passage } as never, durationMs: 5000, choices: {} });
    assert.deepEqual([await steps(app.library), (await app.library.recitation(id)).assistedAyahs], [[0, 1, 1, 1], []]);
  });

  test('announces each milestone once', async () => {
    const app = await TestLibrary.open();
    const announced = [];
    for (let offset = 0; offset < 8; offset++) {
      const outcome = await (await app.on(day(offset)).record('112:1-4')).save();
      announced.push(outcome.status === 'saved' && outcome.newMilestones.join());
    }
    assert.deepEqual(announced, ['first-recitation', '', '', 'surah-mastered', '', '', 'streak-7', '']);
    assert.deepEqual((await app.library.mastery())[111], { surah: 112, started: 4, mastered: 4, ayahCount: 4 });
  });
});

describe('the record', () => {
  test('an unclear take saves nothing', async () => {
    const app = await TestLibrary.open();
    assert.deepEqual(await (await app.record('112:1', { unclear: true })).save(), { status: 'unclear' });
    assert.deepEqual(
      [await app.library.history(), await app.library.takes.list(), await app.disk.list('recordings')],
      [[], [], []],
    );
  });

  test('deleting removes the audio and the effect on cards, but not the streak or milestones', async () => {
    const app = await TestLibrary.open();
    const ids = [];
    for (let offset = 0; offset < 4; offset++) ids.push(await app.on(day(offset)).recite('112:1-4'));
    await app.library.deleteRecitation(ids[3]!);
    assert.equal(await app.library.recitation(ids[3]!), null);
    assert.equal(await app.disk.size(audioFileOf(ids[3]!)), null);
    assert.deepEqual(await steps(app.library), [2, 2, 2, 2]);
    await setMode(app.library, 'easy');
    assert.deepEqual(
      [(await app.library.today()).streak, await earned(app.library)],
      [4, ['first-recitation', 'surah-mastered']],
    );
  });

  test('discarding a take that has been saved leaves its audio alone', async () => {
    const app = await TestLibrary.open();
    const id = await app.recite('112:1');
    await app.library.takes.discard(id);
    assert.equal(await app.disk.size(audioFileOf(id)), 1000);
  });

  test('pages through history newest first, also within one millisecond', async () => {
    const app = await TestLibrary.open();
    const ids = [];
    for (const offset of [0, 1, 1, 1, 2]) ids.unshift(await app.on(day(offset)).recite(offset === 2 ? '1:1' : '112:1'));
    const first = await app.library.history({ limit: 2 });
    const rest = await app.library.history({ before: first[1] });
    assert.deepEqual(
      [...first, ...rest].map(({ id }) => id),
      ids,
    );
    assert.deepEqual(
      (await app.library.scores(112)).map(({ id }) => id),
      ids.slice(1).reverse(),
    );
    assert.equal((await app.library.history({ surah: 1 })).length, 1);
  });

  test('removes old audio and keeps the results', async () => {
    const app = await TestLibrary.open();
    await app.on(day(0)).recite('112:1');
    const recent = await app.on(day(40)).recite('112:1');
    assert.equal(await app.library.removeAudio({ olderThanDays: 30 }), 1000);
    assert.deepEqual(await app.disk.list('recordings'), [audioFileOf(recent)]);
    assert.deepEqual(
      (await app.library.history()).map(({ hasAudio }) => hasAudio),
      [true, false],
    );
    assert.deepEqual(await app.library.space(), {
      recitations: 2,
      recordings: 1,
      audioBytes: 1000,
      offerCleanUp: false,
    });
    await app.sqlite.query('update recitation set audioBytes = 1000000001 where id = ?', [recent]);
    assert.ok((await app.library.space()).offerCleanUp);
  });

  test('settings outlast a restart', async () => {
    const app = await TestLibrary.open();
    const change = {
      reminderTime: '05:30',
      playbackSpeed: 0.75,
      repeatCount: 'forever',
      noticeAccepted: true,
    } as const;
    await app.library.updateSettings(change);
    assert.deepEqual((await app.restart()).library.settings, { ...DEFAULT_SETTINGS, ...change });
  });
});

describe('changing the mode', () => {
  test('re-grades with progress, and keeps what the user overruled', async () => {
    const app = await TestLibrary.open();
    await app.on(day(0)).recite('112:1-4', { slips: [1] });
    const id = await app.on(day(1)).recite('112:1-4', { slips: [1, 2] });
    await app.library.setChoices(id, { overrules: { 2: true, 4: false } });
    const reports: (RegradeProgress | null)[] = [];
    app.library.subscribeToRegrading((progress) => reports.push(progress));
    await setMode(app.library, 'hard');
    assert.deepEqual(reports, [{ done: 0, total: 2 }, null]);
    assert.deepEqual(
      (await app.library.history()).map(({ score }) => score),
      [50, 75],
    );
    assert.deepEqual(await steps(app.library), [0, 1, 1, 0]);
  });

  test('a milestone earned in an easier mode does not follow the user back', async () => {
    const app = await TestLibrary.open();
    await setMode(app.library, 'hard');
    for (let offset = 0; offset < 4; offset++) await app.on(day(offset)).recite('112:1-4', { slips: [1] });
    await setMode(app.library, 'medium');
    assert.deepEqual((await app.library.milestones())[4], { code: 'surah-mastered', achievedAt: app.now });
    await setMode(app.library, 'hard');
    assert.deepEqual(await earned(app.library), ['first-recitation']);
  });

  test('and changing back restores exactly what was there', async () => {
    const ayahs = fc.subarray([1, 2, 3, 4], { maxLength: 1 });
    const take = fc.record({
      gap: fc.nat(2),
      passage: fc.constantFrom('112:1-4', '112:1-2', '112:2-4'),
      mistakes: ayahs,
      slips: ayahs,
      assisted: ayahs,
      isDeleted: fc.boolean(),
    });
    const property = fc.asyncProperty(fc.array(take, { maxLength: 30, size: 'max' }), async (takes) => {
      const app = await TestLibrary.open();
      // Al-Ikhlas 3 and 4.
      await app.library.setKnown([6223, 6224]);
      let offset = 0;
      const doomed = [];
      for (const { gap, passage, isDeleted, ...script } of takes) {
        const id = await app.on(day((offset += gap))).recite(passage, script);
        if (isDeleted) doomed.push(id);
      }
      for (const id of doomed.slice(0, 3)) await app.library.deleteRecitation(id);
      const before = await everything(app.library);
      await setMode(app.library, 'hard');
      await setMode(app.library, 'medium');
      assert.deepEqual(await everything(app.library), before);
    });
    await fc.assert(property, { seed: 112, numRuns: 20 });
  });

  test('again before it has finished ends in the last mode', async () => {
    const app = await TestLibrary.open();
    for (let offset = 0; offset < 60; offset++) await app.on(day(offset)).recite('112:1-4', { slips: [1] });
    const before = await everything(app.library);
    const unsubscribe = app.library.subscribeToRegrading((progress) => {
      if (!progress?.done) return;
      unsubscribe();
      void app.library.updateSettings({ mode: 'medium' });
    });
    await setMode(app.library, 'hard');
    await until(() => app.library.settings.mode === 'medium');
    await app.library.idle();
    assert.deepEqual(await everything(app.library), before);
  });
});

describe('the database', () => {
  test('says when the disk is full, and the take can be saved once there is room', async () => {
    const app = await TestLibrary.open();
    const { save } = await app.record('112:1', { mistakes: Array(50_000).fill(9) });
    await app.sqlite.query('pragma max_page_count = 1', []);
    await assert.rejects(save(), { code: 'low-storage' });
    await app.sqlite.query('pragma max_page_count = 100000', []);
    assert.equal((await save()).status, 'saved');
  });

  test('of schema 1 no longer lists a given opening as help, but keeps a peek and a prompt', async () => {
    const sqlite = openSqlite(new Disk().path('hifz.db'));
    await migrate(connect(sqlite), MIGRATIONS.slice(0, 1));
    const [first, second] = [1, 2].map((ayah) => ({ surah: 1, ayah }));
    const stored = {
      opening: [[first], [], { givenWords: 3 }],
      peek: [[first], [], {}],
      'opening and peek': [[first, second], [], { givenWords: 3 }],
      'opening and prompt': [[first], [{ ...first, wordIndex: 4 }], { givenWords: 3 }],
    };
    for (const [id, columns] of Object.entries(stored)) {
      await sqlite.query(
        `insert into recitation (id, assistedAyahs, prompts, choices, startIndex, endIndex, createdAt, day, durationMs,
           confirmed, inStreak) values (?, ?, ?, ?, 0, 1, 0, '', 0, 0, 0)`,
        [id, ...columns.map((value) => JSON.stringify(value))],
      );
    }
    await migrate(connect(sqlite));
    assert.deepEqual(await sqlite.query(`select id from recitation where assistedAyahs = '[]'`, []), [
      { id: 'opening' },
    ]);
  });

  test('migrates in one transaction, and refuses data from a newer app', async () => {
    const sqlite = openSqlite(new Disk().path('hifz.db'));
    const db = connect(sqlite);
    await migrate(db);
    await db
      .insertInto('activeDay')
      .values({ day: day(0), recitationCount: 1 })
      .execute();
    const addColumn = 'alter table activeDay add column note text';
    await assert.rejects(migrate(db, [...MIGRATIONS, [addColumn, 'not sql']]), { code: 'storage-failed' });
    await migrate(db, [...MIGRATIONS, [addColumn]]);
    assert.deepEqual(await sqlite.query('select * from activeDay', []), [
      { day: day(0), recitationCount: 1, note: null },
    ]);
    await assert.rejects(migrate(db), { code: 'newer-data' });
  });
});
