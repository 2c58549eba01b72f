import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TestLibrary, type Script } from '../../test/platform/support/library';
import { formatPassage, parsePassage } from '../quran';
import { audioFileOf, totalsOf } from '.';

async function sit(app: TestLibrary, sittingId: string, parts: Record<string, Script>) {
  for (const [typed, script] of Object.entries(parts)) {
    const passage = parsePassage(typed);
    const { id } = await app.library.takes.begin(passage, {}, sittingId);
    await app.disk.append(audioFileOf(id), new Uint8Array(10));
    await app.library.takes.save(id, { evidence: { passage, ...script } as never, durationMs: 1000, choices: {} });
  }
}

const lines = async (app: TestLibrary, query = {}) =>
  (await app.library.sittings.history(query)).map(({ spans, score }) => `${spans.map(formatPassage)} ${score}`);

test('a sitting is one entry, on any page of History and after a restore, and is deleted whole', async () => {
  const app = await TestLibrary.open();
  await sit(app, 'night', { '112': {}, '113': { mistakes: [1] } });
  await app.recite('1');
  await sit(app, 'night', { '103': {} });
  const expected = ['112:1-113:5,103:1-3 91.2', '1:1-7 100'];
  assert.deepEqual(await lines(app), expected);
  const [first] = await app.library.sittings.history({ limit: 1 });
  assert.deepEqual([first.id, first.durationMs, await lines(app, { before: first })], ['night', 3000, ['1:1-7 100']]);
  assert.deepEqual(await lines(app, { surah: 113 }), ['113:1-5 80']);

  const other = await TestLibrary.open();
  await other.restore(await app.backUp());
  assert.deepEqual((await other.library.sittings.history()).length, 2);

  await app.library.deleteRecitation('night');
  assert.deepEqual([await lines(app), await app.library.cards(113)], [['1:1-7 100'], []]);
  assert.equal((await app.disk.list('recordings')).length, 1);
});

test('its parts follow an overrule and a change of mode', async () => {
  const app = await TestLibrary.open();
  await sit(app, 'night', { '112': { slips: [1] }, '113': { mistakes: [1] } });
  const scores = async () => (await app.library.sittings.parts('night')).map(({ score }) => score);
  const [, second] = await app.library.sittings.parts('night');
  await app.library.setChoices(second.id, { overrules: { 1: true } });
  assert.deepEqual(await scores(), [100, 100]);
  await app.library.updateSettings({ mode: 'hard' });
  assert.deepEqual(await scores(), [75, 100]);
});

test('one mistake in a juz is not 100, and a part that does not count is not scored', () => {
  const part = (typed: string, score: number, counts = true) => ({ passage: parsePassage(typed), score, counts });
  const parts = [part('2:142-190', 100), part('2:191-240', 100), part('2:241-252', 99.7), part('3:1-50', 5, false)];
  assert.equal(totalsOf(parts as never).score, 99.9);
});

test('a paused sitting belongs to its profile', async () => {
  const app = await TestLibrary.open();
  const { id } = app.household.current;
  await app.library.sittings.put({ id: 'night', steps: [{ kind: 'open' }] } as never);
  await app.household.add('Maryam');
  assert.deepEqual(await app.library.sittings.paused(), []);
  await app.household.switchTo(id);
  assert.equal((await (await app.restart()).library.sittings.paused()).length, 1);
});

test('slips between two ayahs, either way, make one pair, which three clean recitations clear', async () => {
  const app = await TestLibrary.open();
  const [falaq, nas] = [113, 114].map((surah) => ({ surah, ayah: 1 }));
  await app.recite('113', { mistakes: [1], drifts: [{ from: falaq, into: nas }] });
  await app.recite('114', { mistakes: [1], drifts: [{ from: nas, into: falaq }] });
  for (const passage of ['114', '114:1', '114:2-6']) await app.recite(passage);
  assert.deepEqual(await app.library.lookAlikes(), [{ from: nas, into: falaq, slips: 2 }]);
  await app.recite('113:5-114:1');
  assert.deepEqual(await app.library.lookAlikes(), []);
});
