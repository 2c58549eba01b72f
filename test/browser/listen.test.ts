import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { ayahWords } from '../../src/quran';
import { appLauncher, inChromium } from './launch';

const NOTE_PLAYED = `
  window.played = [];
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function () {
    const ayah = this.src.slice(-10, -4);
    this.addEventListener('playing', () => played.push(ayah + ' at ' + this.playbackRate), { once: true });
    return play.call(this);
  };`;

describe('Listen', inChromium, () => {
  const { launch } = appLauncher();

  test('a chosen set of ayahs repeats at the chosen speed, and leaves the test’s range alone', async (t) => {
    const app = await launch(t);
    const { page, button, text } = app;
    await page.evaluate(NOTE_PLAYED);
    await button('Test a passage').click();
    await app.chooseSurah(112);
    await app.chooseRange(1, 3);
    await button('Listen first').click();

    await button('Choose ayahs to play…').click();
    await button('Clear').click();
    assert.ok(await button('Choose at least one ayah').isDisabled());
    for (const ayah of [4, 2]) await page.getByRole('checkbox', { name: `Ayah ${ayah}` }).click();
    await button(/^Listen to 2/).click();
    await button('Repeat: Once').click();
    await page.getByRole('radiogroup', { name: 'The whole passage' }).getByRole('radio', { name: '2 times' }).click();
    await app.inDialog('Done').click();
    await button('Speed: 1×').click();
    await page.getByRole('radio', { name: '1.5×' }).click();
    await button('Speed: 1.5×').waitFor();
    await button('Play').click();

    await text('Ayah 4 · pass 1 of 2').waitFor();
    const isWashed = (word: string) =>
      button(word).evaluate((slot) => getComputedStyle(slot.firstElementChild).backgroundColor !== 'rgba(0, 0, 0, 0)');
    assert.deepEqual([await isWashed(ayahWords(112, 2)[1]), await isWashed(ayahWords(112, 4)[1])], [false, true]);
    await button('Play').waitFor();
    assert.deepEqual(await page.evaluate('played'), [
      '112002 at 1.5',
      '112004 at 1.5',
      '112002 at 1.5',
      '112004 at 1.5',
    ]);

    await button('Back').click();
    await button('Continue').click();
    await page.getByRole('heading', { name: 'Al-Ikhlas 1–3' }).waitFor();
  });

  test('kept audio plays offline, each ayah twice with a gap to recite in', async (t) => {
    const app = await launch(t);
    const { page, button, text } = app;
    await app.tab('Listen');
    await button('Change passage').click();
    await app.chooseSurah('113:5-114:1');
    await button('Continue').click();
    await button('Keep offline').click();
    await app.inDialog('Download').click();
    await text('This passage plays with no connection.').waitFor();
    await app.inDialog('Close').click();

    await app.browser.context.setOffline(true);
    await button('Repeat: Once').click();
    await page.getByRole('radiogroup', { name: 'Each ayah' }).getByRole('radio', { name: '2 times' }).click();
    await page.getByRole('switch', { name: /^A gap to recite in/ }).click();
    await app.inDialog('Done').click();
    await button('Play').click();
    for (const place of ['Ayah 5 · 1 of 2', 'Your turn · 1 of 2', 'Ayah 5 · 2 of 2']) await text(place).waitFor();
    await button('Next ayah').click();
    for (const place of ['Basmala', 'Ayah 1 · 1 of 2']) await text(place).waitFor();

    await button('Pause').click();
    await button('Kept offline').click();
    await app.inDialog('Remove its audio').click();
    await app.inDialog('Download').click();
    await text(/no internet connection/).waitFor();
  });

  test('a passage opens with its basmala, and audio that the server lacks says so', async (t) => {
    const app = await launch(t);
    const choose = async (surah: number) => {
      await app.button('Change passage').click();
      await app.chooseSurah(surah);
      await app.button('Continue').click();
      await app.button('Play').click();
    };
    await app.tab('Listen');
    await choose(113);
    await app.text('Basmala').waitFor();
    await app.button('Play from ayah 3').click();
    await app.text(/^Ayah 3$/).waitFor();
    await choose(9);
    await app.page.getByRole('alert').filter({ hasText: 'The server is not answering' }).waitFor();
  });
});
