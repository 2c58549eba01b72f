import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { ayahWords } from '../../src/quran';
import { durationMs, recitation } from '../support';
import { appLauncher, inChromium } from './launch';

describe('from the microphone to the marked page', inChromium, () => {
  const { launch, recite } = appLauncher();

  test('a real recitation of surah 112 scores 100%', async (t) => {
    const microphone = recitation('112');
    const app = await launch(t, { microphone });
    const { page, button, text } = app;
    await app.pick(112);
    await text(/does not replace a teacher/).waitFor();

    const word = text(ayahWords(112, 2)[1]);
    await text('Page 604').waitFor();
    assert.equal(await word.count(), 0, 'the text starts out hidden');
    await button('Peek').click();
    await word.waitFor();
    await button('Hide').click();

    await button('Record').click();
    for (const count of [3, 2, 1])
      await page
        .getByRole('status')
        .filter({ hasText: `Get ready${count}` })
        .waitFor();
    const colour = await button('Stop').evaluate((stop) => getComputedStyle(stop).backgroundColor);
    const [red, green, blue] = colour.match(/\d+/g).map(Number);
    assert.ok(red > 2 * Math.max(green, blue), `the button is ${colour}`);
    await page.waitForFunction(`document.querySelector('[role=meter]').ariaValueNow > 20`);
    await app.recordedFor(Math.ceil(durationMs(microphone) / 1000 + 0.5));
    await button('Stop').click();

    assert.equal(await app.score(), 100);
    assert.deepEqual(await app.marks(), []);
    await text('Milestone: First recitation').waitFor();
    assert.equal(await text(/text showing/).count(), 0, 'a peek before recording does not count');
    assert.equal(await text(/audio · /).textContent(), 'Clear audio · Medium mode');
  });

  test('a word that was left out is Missed, in Easy too', async (t) => {
    const app = await recite(t, recitation('112', { omit: '112:4:3' }), 112);
    const missed = [`Missed: ${ayahWords(112, 4)[2]}`];
    assert.equal(await app.score(), 93.3);
    assert.deepEqual(await app.marks(), missed);

    await app.button('Done').click();
    await app.tab('Settings');
    await app.page.getByRole('radio', { name: 'Easy' }).click();
    await app.text('Past recitations are re-graded.').waitFor();
    await app.tab('History');
    await app.button(/^Al-Ikhlas 1–4 · 93.3%/).click();
    await app.text(/Easy mode/).waitFor();
    assert.deepEqual(await app.marks(), missed);
  });
});
