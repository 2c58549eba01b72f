import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { TestLibrary } from '../../../test/platform/support/library';
import { snapshot } from '../../../test/platform/support/snapshot';
import { indexesIn, rangesIn } from '../../../test/support/pupil';
import { formatPassage, MADINAH, parsePassage } from '../../quran';
import { addDays, DEFAULT_PLANS, type Plan, type SabaqPlan } from '../../revision';

const day = (offset: number) => addDays('2027-03-01', offset);
const span = (typed: string) => parsePassage(typed, Infinity);
const word = (surah: number, ayah: number, wordIndex: number) => ({ surah, ayah, wordIndex });

const SABAQ: SabaqPlan = {
  ...DEFAULT_PLANS.sabaq,
  sabaq: { count: 5, unit: 'ayah', mistakes: 1, prompts: 1 },
  sabqi: { count: 1, unit: 'day', mistakes: 1, prompts: 1 },
  manzil: { count: 1, unit: 'page', mistakes: 1, prompts: 1 },
};

async function following(plan: Plan, known = 'juz 30') {
  const app = await TestLibrary.open();
  const { library } = app;
  await library.setKnown(indexesIn(rangesIn(known)));
  await library.setPlan({ plan });
  const portions = async () => (await app.library.today()).work.portions;
  return {
    app,
    library,
    portions,
    portion: async (part: string) => (await portions()).find((each) => each.part === part),
    listed: async () =>
      (await portions()).map(({ part, passages, status }) => `${part} ${passages.map(formatPassage)} ${status}`),
    log: (typed: string, offset: number, mistakes = [], prompts = []) =>
      library.logbook.add({ passages: [span(typed)], day: day(offset), mistakes, prompts }, MADINAH),
  };
}

describe('a teacher’s plan', () => {
  test('follows an overrule, a deletion and a late entry for an earlier day', async () => {
    const { app, library, listed, log } = await following(SABAQ);
    assert.deepEqual(await listed(), ['sabaq 77:1-5 waiting', 'sabqi 78:36-40 waiting', 'manzil 78:1-30 waiting']);
    const id = await app.recite('77:1-5', { mistakes: [2, 4] });
    assert.equal((await listed())[0], 'sabaq 77:1-5 failed');
    app.on(day(1));
    assert.equal((await listed())[0], 'sabaq 77:1-5 waiting');
    await library.setChoices(id, { overrules: { 2: true } });
    assert.deepEqual(await listed(), ['sabaq 77:6-10 waiting', 'sabqi 77:1-5 waiting', 'manzil 78:1-30 waiting']);
    await library.deleteRecitation(id);
    await log('78:1-30', 0);
    assert.deepEqual(await listed(), [
      'sabaq 77:1-5 waiting',
      'sabqi 78:36-40 waiting',
      'manzil 78:31-35,79:1-16 waiting',
    ]);
  });

  test('counts a peek as a prompt, and no take that the app does not trust', async () => {
    const { app, listed } = await following(SABAQ);
    await app.recite('77:1-5', { assisted: [1, 2] });
    await app.recite('78:36-40', { clarityLevel: 'poor' });
    assert.deepEqual((await listed()).slice(0, 2), ['sabaq 77:1-5 failed', 'sabqi 78:36-40 waiting']);
  });

  test('keeps the cards running, and offers weak ayahs that are outside the day’s portions', async () => {
    const { app, library } = await following(SABAQ);
    await app.recite('112:1-4', { mistakes: [3] });
    await app.recite('78:10-12', { mistakes: [11] });
    assert.deepEqual(
      (await library.cards(112)).map(({ step }) => step),
      [2, 2, 0, 2],
    );
    app.on(day(1));
    assert.deepEqual((await library.today()).weak.map(formatPassage), ['112:3']);
    await app.recite('112:3');
    assert.deepEqual((await library.today()).weak, []);
  });

  test('is what reminders name, and a day off has none', async () => {
    const { app, library } = await following({ kind: 'khatm', days: 2, span: null, daysOff: [2] }, '113:1-114:6');
    const coming = async () =>
      (await library.forecast(3)).map(({ day, passage }) => [day, passage && formatPassage(passage)]);
    assert.deepEqual(await coming(), [
      [day(0), '113:1-5'],
      [day(2), '113:1-5'],
    ]);
    await app.recite('113');
    assert.deepEqual(await coming(), [
      [day(0), null],
      [day(2), '114:1-6'],
    ]);
  });

  test('belongs to one profile, and can be given to another', async () => {
    const { app, library, listed } = await following(SABAQ);
    const choice = await library.plan();
    await app.household.add('Yusuf');
    assert.deepEqual([(await library.plan()).plan.kind, await listed()], ['spaced', []]);
    await library.setPlan(choice);
    assert.deepEqual(await listed(), ['sabaq 114:1-5 waiting']);
  });

  test('is the same from its cache as from the whole record, whatever has been changed since', async () => {
    const { app, library, portions, log } = await following(SABAQ);
    let offset = 0;
    for (const [action, pick] of fc.sample(fc.tuple(fc.nat(9), fc.nat(99)), {
      seed: 17,
      numRuns: 80,
      unbiased: true,
    })) {
      const set = await portions();
      const portion = set[pick % set.length];
      const history = await library.history();
      const earlier = history[pick % history.length];
      if (action < 2) app.on(day((offset += 1 + (pick % 2))));
      else if (action < 5 && portion)
        for (const passage of portion.passages) await log(formatPassage(passage), offset - (pick % 3));
      else if (action === 5 && earlier) await library.deleteRecitation(earlier.id);
      else if (action === 6 && earlier) {
        const { surah, ayah } = earlier.passage.start;
        await library.setChoices(earlier.id, {
          overrules: { [`${surah}:${ayah}:1`]: false, [`${surah}:${ayah}:2`]: false },
        });
      } else if (action === 7) await library.setKnown(indexesIn(rangesIn(`${78 + (pick % 3)}:1-114:6`)));
      else if (action === 8 && portion) await library.assignments.change(portion, [span(`${90 + (pick % 20)}`)]);
      else await library.setPlan({ plan: pick % 3 ? SABAQ : DEFAULT_PLANS.khatm });

      const cached = await portions();
      const mornings = await app.sqlite.query('delete from planState returning *', []);
      assert.deepEqual(await portions(), cached);
      for (const row of mornings) await app.sqlite.query('replace into planState values (?, ?, ?)', Object.values(row));
    }
  });
});

describe('today’s work, set by hand', () => {
  for (const plan of [DEFAULT_PLANS.spaced, SABAQ, DEFAULT_PLANS.khatm]) {
    const part = plan.kind === 'khatm' ? 'khatm' : 'manzil';

    test(`${plan.kind}: an added passage stays until it is recited or removed`, async () => {
      const { app, library, listed, portion } = await following(plan);
      const added = async () => (await listed()).filter((line) => line.startsWith('added'));
      await Promise.all(['2:255', '2:255', '36:1-12'].map((typed) => library.assignments.add(span(typed))));
      app.on(day(3));
      assert.deepEqual(await added(), ['added 2:255 waiting', 'added 36:1-12 waiting']);
      await library.assignments.setStatus(await portion('added'), 'removed');
      await app.recite('36:1-12');
      assert.deepEqual(await added(), ['added 36:1-12 passed']);
      app.on(day(4));
      assert.deepEqual(await added(), []);
    });

    test(`${plan.kind}: what is put off comes the next day, and nothing takes its place`, async () => {
      const { app, library, listed, portion } = await following(plan);
      const before = await listed();
      const { passages } = await portion(part);
      await library.assignments.setStatus(await portion(part), 'putOff');
      const name = `${part} ${passages.map(formatPassage)}`;
      assert.deepEqual(
        await listed(),
        before.map((line) => line.replace(`${name} waiting`, `${name} putOff`)),
      );
      const [{ passage: reminded }] = await library.forecast(1);
      assert.notDeepEqual(reminded, passages[0]);
      await library.assignments.setStatus(await portion(part), 'set');
      assert.deepEqual(await listed(), before);
      await library.assignments.setStatus(await portion(part), 'putOff');
      await app.recite('1');
      app.on(day(1));
      assert.deepEqual((await portion(part)).left[0].start, passages[0].start);
    });

    test(`${plan.kind}: a portion can be changed, changed back, and marked as done`, async () => {
      const { app, library, listed, portion } = await following(plan);
      const before = await listed();
      await library.assignments.change(await portion(part), [span('100')]);
      assert.equal((await listed()).length, before.length);
      const changed = await portion(part);
      assert.deepEqual([changed.left.map(formatPassage), changed.byHand], [['100:1-11'], true]);
      await library.assignments.change(changed, changed.planned);
      assert.deepEqual(await listed(), before);

      await library.assignments.change(await portion(part), [span('78:1-20')]);
      await library.logbook.markDone((await portion(part)).passages, MADINAH);
      assert.equal((await portion(part)).status, 'passed');
      assert.deepEqual([(await library.history())[0].heardBy, await library.scores(78)], ['self', []]);
      app.on(day(1));
      assert.deepEqual((await portion(part)).left[0].start, { surah: 78, ayah: 21 });
    });
  }
});

describe('a recitation to a teacher', () => {
  test('counts for the plan, the cards, the streak and the weak spots, in every mode', async () => {
    const { app, library, portion, log } = await following(SABAQ);
    app.on(day(1));
    await log('77:1-5', 1, [word(77, 2, 1)], [word(77, 4, 2)]);
    await log('77:1-5', 0, [word(77, 2, 1), word(77, 3, 1)], [word(77, 4, 2)]);
    await library.updateSettings({ mode: 'easy' }).then(() => library.idle());

    const { status, again, mistakes, prompts } = await portion('sabaq');
    assert.deepEqual([status, again, mistakes, prompts], ['passed', true, 1, 1]);
    assert.deepEqual(
      (await library.cards(77)).map(({ step }) => step),
      [1, 0, 1, 0, 1],
    );
    assert.equal((await library.today()).streak, 2);
    assert.deepEqual(await library.weakSpots(), [
      { ...word(77, 2, 1), slips: 2 },
      { ...word(77, 4, 2), slips: 2 },
    ]);
    assert.deepEqual(
      (await library.history()).map(({ day, heardBy, score, hasAudio }) => [day, heardBy, score, hasAudio]),
      [
        [day(1), 'teacher', 90, false],
        [day(0), 'teacher', 80, false],
      ],
    );
  });

  test('of a juz is one line of History, and does not make the reciter seem quick', async () => {
    const { app, library, portion, log } = await following({ ...DEFAULT_PLANS.khatm, days: 1 });
    const { seconds } = await portion('khatm');
    await log('juz 30', 0, [word(78, 1, 1), word(114, 6, 3)]);
    const entries = await library.sittings.history();
    assert.deepEqual(
      entries.map(({ spans, mistakes, heardBy }) => [spans.map(formatPassage), mistakes, heardBy]),
      [[['78:1-114:6'], 2, 'teacher']],
    );
    app.on(day(1));
    assert.equal((await portion('khatm')).seconds, seconds);
  });

  test('keeps its taps through a restart until it is saved, which a double tap does once', async () => {
    const { app } = await following(SABAQ);
    const entry = { passages: [span('112')], day: day(0), mistakes: [word(112, 1, 1)], prompts: [] };
    await app.library.logbook.keepDraft(entry);
    const { logbook } = (await app.restart()).library;
    assert.deepEqual(await logbook.drafts(), [entry]);
    await Promise.all([logbook.add(entry, MADINAH), logbook.add(entry, MADINAH)]);
    assert.equal((await app.library.history()).length, 1);
    assert.deepEqual(await logbook.drafts(), []);
  });
});

test('a backup carries the plans, their place, the work set by hand and what a teacher heard', async () => {
  const { app, library, portion, listed, log } = await following({
    ...DEFAULT_PLANS.khatm,
    days: 9,
    span: span('juz 29'),
  });
  app.on(day(1));
  await library.setPlan({ plan: { ...SABAQ, daysOff: [5] } });
  await log('77:1-5', 1, [word(77, 2, 1), word(77, 3, 1)], [word(77, 4, 2)]);
  await library.logbook.markDone((await portion('manzil')).passages, MADINAH);
  await library.assignments.add(span('2:255'));
  app.on(day(2));
  await library.assignments.setStatus(await portion('sabqi'), 'putOff');
  assert.deepEqual(await listed(), [
    'sabaq 77:1-5 waiting',
    'sabqi 78:36-40 putOff',
    'manzil 78:31-35,79:1-16 waiting',
    'added 2:255 waiting',
  ]);

  const other = (await TestLibrary.open()).on(day(2));
  await other.restore(await app.backUp());
  assert.deepEqual(await snapshot(other), await snapshot(app));
  assert.deepEqual(await other.library.lastPlans(), await library.lastPlans());
});
