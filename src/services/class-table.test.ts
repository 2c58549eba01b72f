import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { test } from 'node:test';
import fc from 'fast-check';
import { reciteAloud } from '../../test/platform/support/family';
import { TestLibrary } from '../../test/platform/support/library';
import { grade } from '../grading';
import { localDay } from '../platform/local-time';
import { formatPassage, indexOfAyah, MADINAH, parsePassage, passageAyahs, juzPassage } from '../quran';
import { addDays, DEFAULT_PLANS } from '../revision';
import type { Library } from '../storage';
import { ClassTable } from './class-table';

const texts = { mushafOf: async () => MADINAH, installedMushafs: [] };
const tableOf = (app: TestLibrary) =>
  ClassTable.open({ household: app.household, texts, grade, now: () => app.now, isReciting: () => false });

async function complete(table: ClassTable) {
  for (;;) {
    const more = new Promise<void>((resolve) => table.subscribe(resolve));
    const shown = await table.today();
    if (shown.waiting === 0) return shown;
    await more;
  }
}

const { sabaq } = DEFAULT_PLANS;
const SIX_AYAHS = { ...sabaq, sabaq: { ...sabaq.sabaq, count: 6, unit: 'ayah' as const } };
const JUZ_AMMA = passageAyahs(juzPassage(30)).map(indexOfAyah);

async function classOf(...names: string[]) {
  const app = await TestLibrary.open(grade);
  await app.household.addMany(names);
  const ids = app.household.profiles.map(({ id }) => id);
  await app.household.changeEach(ids, (library) => library.setPlan({ plan: SIX_AYAHS }));
  return { app, ids };
}

/** The teacher hears the day's first portion, with a mistake in each of its first words. */
async function hearFirstPortion(library: Library, mistakeCount: number) {
  const { day, work } = await library.today(MADINAH);
  const passages = work.portions[0]?.passages ?? [parsePassage('1')];
  const mistakes = Array.from({ length: mistakeCount }, (_, i) => ({ ...passages[0].start, wordIndex: i + 1 }));
  await library.logbook.add({ passages, day, mistakes, prompts: [] }, MADINAH);
}

test('each row has the portions and their results, the mistakes, the last day heard and the amount memorised', async () => {
  const { app, ids } = await classOf('Passes', 'Fails', 'Absent');
  const { household } = app;
  await household.withLibrary(ids[2], (library) => library.setKnown(JUZ_AMMA));
  await reciteAloud(app, '114:1-6');
  await household.withLibrary(ids[1], (library) => hearFirstPortion(library, 2));
  const table = await tableOf(app);
  const rows = async () =>
    (await complete(table)).pupils.map(({ row: { parts, mistakes, lastHeard, memorised } }) => [
      `${parts[0].part} ${formatPassage(parts[0].passages[0]).split(':')[0]} ${parts[0].status}`,
      parts[0].again,
      mistakes,
      lastHeard,
      memorised.ayahs,
    ]);
  assert.deepEqual(await rows(), [
    ['sabaq 114 passed', false, 0, '2027-03-01', 6],
    ['sabaq 114 failed', false, 2, '2027-03-01', 5],
    ['sabaq 77 waiting', false, null, null, 564],
  ]);
  assert.equal((await table.today()).pupils[2].row.memorised.juz, 1);
  app.on('2027-03-02');
  assert.deepEqual(await rows(), [
    ['sabaq 113 waiting', false, null, '2027-03-01', 6],
    ['sabaq 114 waiting', true, null, '2027-03-01', 5],
    ['sabaq 77 waiting', false, null, null, 564],
  ]);
});

test("a week later, and after a restart, the table is whole without opening a pupil's database", async () => {
  const { app } = await classOf('Ali', 'Huda', 'Zaid');
  await (await tableOf(app)).prepare();
  const table = await tableOf(await app.on('2027-03-08').restart());
  app.beforeStep = (step) => assert.doesNotMatch(step, /^open/);
  const { pupils, waiting } = await table.today();
  assert.deepEqual([pupils.filter(({ row }) => row).length, waiting], [3, 0]);
});

test('whatever happens, a cached row is the one that the pupil would see', async () => {
  const ACTIONS: Record<string, (app: TestLibrary, id: string, amount: number) => Promise<unknown>> = {
    hear: ({ household }, id, amount) => household.withLibrary(id, (library) => hearFirstPortion(library, amount % 3)),
    recite: (app, id, amount) =>
      app.household.switchTo(id).then(() => reciteAloud(app, '114:1-6', amount % 2 || undefined)),
    know: ({ household }, id) => household.withLibrary(id, (library) => library.setKnown(JUZ_AMMA)),
    plan: ({ household }, id, amount) =>
      household.changeEach([id], (library) => library.setPlan({ plan: Object.values(DEFAULT_PLANS)[amount % 3] })),
    delete: ({ household }, id) =>
      household.withLibrary(id, async (library) => library.deleteRecitation((await library.history())[0]?.id ?? '')),
    // Less than one day is a flight west.
    wait: async (app, _, amount) => app.on(addDays(localDay(app.now), amount - 1)),
    restore: async (app) => app.restore(await app.backUp(false)),
  };
  const action = fc.tuple(fc.constantFrom(...Object.keys(ACTIONS), 'hear', 'wait'), fc.nat(2), fc.nat(17));
  const property = fc.asyncProperty(fc.array(action, { minLength: 8, maxLength: 8 }), async (actions) => {
    const { app, ids } = await classOf('Ali', 'Huda', 'Zaid');
    const table = await tableOf(app);
    for (const [name, pupil, amount] of actions) {
      await table.prepare();
      await ACTIONS[name](app, ids[pupil], amount);
    }
    const { pupils } = await complete(table);
    for (const [index, id] of ids.entries()) {
      // The current profile's row is read afresh.
      await app.household.switchTo(id);
      assert.deepEqual(pupils[index].row, (await complete(table)).pupils[index].row);
    }
  });
  await fc.assert(property, { seed: 7, numRuns: 8, endOnFailure: true });
});

test("one pupil's damaged database is reported, and stops no other row", async () => {
  const { app } = await classOf('Ali', 'Huda');
  const before = app.databases;
  await app.household.addMany(['Damaged']);
  await app.household.totals();
  writeFileSync(app.disk.path(app.databases.find((name) => !before.includes(name))), 'x'.repeat(5000));
  await app.household.addMany(['Zaid']);
  const { pupils, failure } = await complete(await tableOf(app));
  assert.deepEqual([pupils.map(({ row }) => row !== null), failure], [[true, true, false, true], 'storage-failed']);
});
