import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { upgraded } from '../../src/grading/evidence/first-format';
import { ayahWords, wholeSurah } from '../../src/quran';
import { ayahAudio, joinAudio, quiet, recitation, wordAudio } from '../support';
import { appLauncher, inChromium } from './launch';
import { exposeServices, saveScripted, scriptedEvidence } from './scripted';

describe('Result', inChromium, () => {
  const { launch, recite } = appLauncher();

  test('mistakes can be stepped through and overruled, and an overrule outlasts a re-grade', async (t) => {
    const added = joinAudio(quiet(0.3), wordAudio('1:6:2'), quiet(0.3));
    const audio = joinAudio(ayahAudio(112, 1), added, recitation('112:2-4', { omit: '112:4:3' }));
    const app = await recite(t, audio, 112);
    const { page, button, text } = app;
    const panel = page.getByRole('region', { name: 'Selected word' });
    const scoreOf = (score: number) => page.getByRole('img', { name: `Score ${score}%` }).waitFor();
    await scoreOf(87.5);

    const boxes = await Promise.all(
      [button(ayahWords(112, 1)[0]), button(ayahWords(112, 3).at(-1))].map((word) => word.boundingBox()),
    );
    assert.equal(boxes[0].y, boxes[1].y, 'the Extra chip leaves the words of its line on that line');

    await button('Next mistake').click();
    await text('Mistake 1 of 2').waitFor();
    await panel.getByText('Extra').waitFor();
    await button('I did not add it').click();
    await scoreOf(93.3);
    await button('Next mistake').click();
    await panel.getByText('Missed').waitFor();
    await button('I said it right').click();
    await scoreOf(100);
    await button('Undo my change').click();
    await scoreOf(93.3);
    await button(ayahWords(112, 1)[0]).click();
    await button('Mark as a mistake').click();
    await scoreOf(86.7);

    await button('Done').click();
    await app.tab('Settings');
    await page.getByRole('radio', { name: 'Easy' }).click();
    await text('Past recitations are re-graded.').waitFor();
    await page.reload();
    await app.tab('History');
    await button(/^Al-Ikhlas 1–4 · 86.7%/).click();
    await text(/Easy mode/).waitFor();
    assert.deepEqual(await app.marks(), [`Wrong: ${ayahWords(112, 1)[0]}`, `Missed: ${ayahWords(112, 4)[2]}`]);
  });

  test('an unsure word is no mistake until the user settles it, either way', async (t) => {
    const app = await launch(t);
    const { page, button, text } = app;
    const panel = page.getByRole('region', { name: 'Selected word' });
    const heard = upgraded(scriptedEvidence(wholeSurah(112), 900, () => false));
    const rivals = [{ kind: 'word' as const, letters: '', spelling: '', margins: [0], textChance: 0.7 }];
    const words = heard.words.map((word) => (word.ayah === 2 ? { ...word, rivals } : word));
    const [first, second] = ayahWords(112, 2);
    await exposeServices(page);
    await saveScripted(page, [{ evidence: { ...heard, words }, durationMs: 14_000 }]);
    await app.tab('History');
    await button(/^Al-Ikhlas 1–4 · 100%/).click();
    await text('No mistake was heard').waitFor();
    await button(`Unsure: ${first}`).waitFor();

    await button('Listen to 2 unsure words').click();
    await button('I said it right').click();
    await panel.getByText('Marked right by you').waitFor();
    assert.equal(await app.score(), 100);
    await button('Listen to 1 unsure word').click();
    await button('Mark as a mistake').click();
    await button('Undo my change').click();
    await button(`Unsure: ${second}`).waitFor();
    await button('Mark as a mistake').click();
    await page.getByRole('img', { name: 'Score 93.3%' }).waitFor();

    await app.open(app.url);
    await app.tab('History');
    await button(/^Al-Ikhlas 1–4 · 93.3%/).click();
    assert.equal(await app.score(), 93.3);
    assert.deepEqual(await app.marks(), [`Wrong: ${second}`]);
    assert.equal(await button(/unsure/i).count(), 0);
  });

  test('stopping on purpose shortens the passage; offline, a tap still plays the user’s own word', async (t) => {
    const app = await recite(t, recitation('112:1-2'), 112);
    const { page, button, text } = app;
    assert.equal(await app.score(), 40);
    await button('I stopped here on purpose').click();
    await page.getByRole('heading', { name: 'Al-Ikhlas 1–2' }).waitFor();
    assert.equal(await app.score(), 100);
    await button('Undo').click();
    await page.getByRole('heading', { name: 'Al-Ikhlas 1–4' }).waitFor();

    await app.browser.context.setOffline(true);
    await button(ayahWords(112, 2)[1]).click();
    await text('Playing your voice').waitFor();
    await text(/reciter’s audio could not be loaded/).waitFor();
  });

  test('another passage counts only once the user confirms it', async (t) => {
    const app = await recite(t, recitation('108'), 112);
    await app.text(/sounds like a different passage/).waitFor();
    await app.button('Done').click();
    await app.tab('History');
    await app.button(/Not counted$/).click();
    await app.button('Count it anyway').click();
    await app.button('Done').click();
    await app.button(/^Al-Ikhlas 1–4 · .*Tomorrow$/).waitFor();
  });

  test('stepping back from the start brings a mistake on a later page into view', async (t) => {
    const app = await recite(t, recitation('113:1-2'), 2, 1, 30);
    await app.button('Previous mistake').click();
    const last = app.button(`Missed: ${ayahWords(2, 30).at(-1)}`).last();
    await app.text('Page 6').waitFor();
    const panel = app.page.getByRole('region', { name: 'Selected word' });
    await app.until(async () => {
      const [word, dock] = [await last.boundingBox(), await panel.boundingBox()];
      return word.y > 80 && word.y + word.height < dock.y;
    });
  });
});
