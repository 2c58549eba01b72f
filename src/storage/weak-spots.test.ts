import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TestLibrary, type Script } from '../../test/platform/support/library';
import { ayahs, evidenceOf, PAUSE, words } from '../../test/grading/perfect-ear';
import { grade } from '../grading';
import { wholeSurah, type WordRef } from '../quran';

const passage = wholeSurah(112);

async function history() {
  const { library } = await TestLibrary.open();
  async function recite(script: Script = {}, prompts: WordRef[] = []) {
    const { id } = await library.takes.begin(passage);
    await library.takes.setHelp(id, { assistedAyahs: prompts, prompts });
    await library.takes.save(id, { evidence: { passage, ...script } as never, durationMs: 5000, choices: {} });
    return id;
  }
  const spots = async () => (await library.weakSpots()).map(({ ayah, wordIndex, slips }) => [ayah, wordIndex, slips]);
  return { library, recite, spots };
}

test('a word is weak from its second slip, until it has been clean three times running', async () => {
  const { recite, spots } = await history();
  await recite({ mistakes: [1, 2] });
  assert.deepEqual(await spots(), []);
  for (const mistakes of [[2], [], []]) await recite({ mistakes });
  assert.deepEqual(await spots(), [[2, 2, 2]]);
  await recite();
  assert.deepEqual(await spots(), []);
});

test('a prompt is a slip, is kept with its recitation, and holds its ayah back', async () => {
  const { library, recite, spots } = await history();
  const prompts = [{ surah: 112, ayah: 3, wordIndex: 1 }];
  await recite({}, prompts);
  assert.deepEqual((await library.recitation(await recite({}, prompts))).prompts, prompts);
  assert.deepEqual(await spots(), [[3, 1, 2]]);
  assert.deepEqual(
    (await library.cards(112)).map(({ perfectCount }) => perfectCount),
    [2, 2, 0, 2],
  );
});

test('overruled, uncounted and deleted slips leave no heat', async () => {
  const { library, recite, spots } = await history();
  const [first, second] = [await recite({ mistakes: [1, 2] }), await recite({ mistakes: [1, 2] })];
  await recite({ mistakes: [1, 2], clarityLevel: 'poor' });
  await library.setChoices(first, { overrules: { 1: true } });
  assert.deepEqual(await spots(), [[2, 2, 2]]);
  await library.deleteRecitation(second);
  assert.deepEqual(await spots(), []);
});

test('the same extra word twice makes the word before it weak', async () => {
  const { library } = await TestLibrary.open(grade);
  const evidence = evidenceOf('112:1-4', [...ayahs('112:1'), ...words('114:4', 3, 3), PAUSE, ...ayahs('112:2-4')]);
  for (let times = 0; times < 2; times++) {
    await library.takes.save((await library.takes.begin(passage)).id, { evidence, durationMs: 5000, choices: {} });
  }
  assert.deepEqual(await library.weakSpots(), [{ surah: 112, ayah: 1, wordIndex: 4, slips: 2 }]);
});

test('words that a take never reached neither gain heat nor lose it', async () => {
  const { recite, spots } = await history();
  for (let times = 0; times < 2; times++) await recite({ mistakes: [4] });
  for (let times = 0; times < 3; times++) await recite({ lastHeard: 1 });
  assert.deepEqual(await spots(), [
    [2, 2, 3],
    [4, 5, 2],
  ]);
});

test('a history of several pages is read whole', async () => {
  const { recite, spots } = await history();
  for (let takes = 0; takes < 201; takes++) await recite({ mistakes: [4] });
  assert.deepEqual(await spots(), [[4, 5, 201]]);
});
