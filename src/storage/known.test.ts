import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TestLibrary } from '../../test/platform/support/library';
import { formatPassage, indexOfAyah, parsePassage, passageAyahs } from '../quran';
import { addDays, tally } from '../revision';

const day = (offset: number) => addDays('2027-03-01', offset);
const span = (typed: string) => parsePassage(typed, Infinity);
const indexes = (typed: string) => passageAyahs(span(typed)).map(indexOfAyah);
const counts = async ({ library }: TestLibrary, typed: string) => {
  const { untested, revising, mastered } = tally(await library.levels(), span(typed));
  return [untested, revising, mastered];
};

test('a known ayah is untested until recited, and again if that recitation is deleted', async () => {
  const app = await TestLibrary.open();
  await app.library.setKnown(indexes('112-114'));
  assert.deepEqual(await counts(app, 'juz 30'), [15, 0, 0]);
  assert.equal((await app.library.today()).streak, 0);
  const id = await app.recite('112:3-113:2');
  assert.deepEqual(await counts(app, 'juz 30'), [11, 4, 0]);
  await app.library.deleteRecitation(id);
  assert.deepEqual(await counts(app, 'juz 30'), [15, 0, 0]);
});

test('taking a mark back removes only what was never recited, and moves no other date', async () => {
  const app = await TestLibrary.open();
  await app.recite('114');
  const learnt = await app.library.cards(114);
  await app.library.setKnown(indexes('juz 29-30'));
  await app.recite('112');
  const mulk = await app.library.cards(67);
  await app.on(day(3)).library.setKnown(indexes('juz 29'));
  assert.deepEqual(
    [await counts(app, 'juz 30'), await app.library.cards(114), await app.library.cards(67)],
    [[0, 10, 0], learnt, mulk],
  );
});

test('marking a juz at a time spreads them as marking them together does, and a re-grade keeps that', async () => {
  const [together, apart] = [await TestLibrary.open(), await TestLibrary.open()];
  await together.library.setKnown(indexes('juz 1-2'));
  await apart.library.setKnown(indexes('juz 2'));
  await apart.library.setKnown(indexes('juz 1-2'));
  await apart.library.updateSettings({ mode: 'hard' });
  await apart.library.idle();
  const cards = await together.library.cards(2);
  assert.deepEqual(await apart.library.cards(2), cards);
  assert.ok(new Set(cards.map(({ dueDate }) => dueDate)).size > 7);
});

test('the plan counts today’s recitations against its minutes, and starts afresh tomorrow', async () => {
  const app = await TestLibrary.open();
  await app.library.setKnown(indexes('juz 1-5'));
  const { plan } = await app.on(day(30)).library.today();
  for (const passage of plan.revision) await app.recite(formatPassage(passage));
  const evening = await app.library.today();
  assert.deepEqual(
    [evening.plan.secondsLeft, evening.plan.secondsDone, evening.due.length > 0],
    [0, plan.secondsLeft, true],
  );
  assert.ok((await app.on(day(31)).library.today()).plan.secondsLeft > 19 * 60);
});

test('a tick outlives the recitations that came before it, and taking it back leaves nothing', async () => {
  for (const untick of [false, true]) {
    const app = await TestLibrary.open();
    const id = await app.recite('112:1-2');
    await app.on(day(1)).library.setKnown(indexes('112'));
    assert.deepEqual(await counts(app, '112'), [2, 2, 0]);
    if (untick) await app.library.setKnown([]);
    await app.library.deleteRecitation(id);
    assert.deepEqual(await counts(app, '112'), [untick ? 0 : 4, 0, 0]);
  }
});

test('ticking a lesson that was failed takes it out of the goal', async () => {
  const app = await TestLibrary.open();
  await app.library.updateSettings({ goal: { passage: span('112'), by: null, fromEnd: false } });
  await app.recite('112', { mistakes: [2] });
  assert.equal((await app.library.today()).plan.goal.ayahsLeft, 1);
  await app.library.setKnown(indexes('112'));
  assert.equal((await app.library.today()).plan.goal.ayahsLeft, 0);
});

test('more minutes a day bring the first tests sooner, as if they had been set first, and put none off', async () => {
  const [before, after] = [await TestLibrary.open(), await TestLibrary.open()];
  await before.library.updateSettings({ planMinutes: 60 });
  for (const { library } of [before, after]) await library.setKnown(indexes('juz 1-3'));
  const slow = await after.library.cards(2);
  await after.library.updateSettings({ planMinutes: 60 });
  const quick = await after.library.cards(2);
  assert.deepEqual(quick, await before.library.cards(2));
  assert.ok(quick.at(-1).dueDate < slow.at(-1).dueDate);
  await after.on(day(30)).library.updateSettings({ planMinutes: 90 });
  assert.deepEqual(await after.library.cards(2), quick);
});
