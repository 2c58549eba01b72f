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
