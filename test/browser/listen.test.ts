import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { ayahWords } from '../../src/quran';
import { recitation } from '../support';
import type { App } from './app';
import { appLauncher, inChromium } from './launch';

const NOTE_PLAYED = `
  window.played = [];
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function () {
    const ayah = this.src.slice(-10, -4);
    this.addEventListener('playing', () => played.push(ayah + ' at ' + this.playbackRate), { once: true });
    return play.call(this);
  };`;

async function listenTo(app: App, passage: string) {
  await app.tab('Listen');
  await app.button('Change passage').click();
  await app.chooseSurah(passage);
  await app.button('Continue').click();
}

async function keepOffline(app: App) {
  await app.button('Keep offline').click();
  await app.inDialog('Download').click();
  await app.text('This passage plays with no connection.').waitFor({ timeout: 90_000 });
  await app.inDialog('Close').click();
}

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
    await listenTo(app, '113:5-114:1');
    await keepOffline(app);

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

  test('an ayah that the server lacks is named, and the rest plays and is kept', async (t) => {
    const app = await launch(t);
    const { button, text } = app;
    await app.browser.context.route('**/audio/112003.*', (route) => route.fulfill({ status: 502 }));
    await listenTo(app, '112:2-4');
    const playsOn = async () => {
      await button('Play').click();
      await text(/^Ayah 4$/).waitFor();
      await text(/recording is missing: Al-Ikhlas 112:3/).waitFor();
      await button('Play').waitFor();
    };
    await playsOn();
    await keepOffline(app);
    await app.browser.context.unrouteAll();
    await app.browser.context.setOffline(true);
    await playsOn();
  });

  test('each profile has its passage and reciter, after a restart too, and what is kept is listed', async (t) => {
    const app = await launch(t);
    const { page, button, text } = app;
    const heading = (name: string) => page.getByRole('heading', { name }).waitFor();
    const asked: string[] = [];
    page.on('request', (request) => asked.push(new URL(request.url()).pathname));
    await listenTo(app, '108:2-3');
    await keepOffline(app);
    await listenTo(app, '114:4-6');
    await button(/^Reciter: /).click();
    await page.getByRole('radio', { name: /^Al-Minshawi/ }).click();
    await text('Al-Minshawi').waitFor();
    // The word being said has a second wash under its text.
    await page.evaluate(`window.spoken = new Set();
      new MutationObserver((changes) => changes.forEach(({ target }) =>
        target.role === 'button' && target.childElementCount === 3 && spoken.add(target.textContent),
      )).observe(document.body, { childList: true, subtree: true });`);
    await button('Play').click();
    await text(/^Ayah 5$/).waitFor({ timeout: 90_000 });
    const lastWords = ayahWords(114, 4).slice(2);
    const spoken = await page.evaluate<string[]>('[...spoken]');
    assert.deepEqual(
      spoken.filter((word) => lastWords.includes(word)),
      lastWords,
    );
    assert.ok(asked.includes('/reciters/minshawi/audio/114004.mp3'));

    await app.open(app.url);
    await app.tab('Listen');
    await heading('An-Nas 4–6');
    await text('Al-Minshawi').waitFor();
    await button('Play').click();
    await app.tab('Settings');
    await button(/^Add a profile/).click();
    for (const [index, name] of ['Aisha', 'Bilal'].entries()) await page.getByRole('textbox').nth(index).fill(name);
    await button('Add profile').click();
    await app.tab('Listen');
    await heading('Al-Fatihah 1–7');
    await text(/^Mishary Alafasy$/)
      .first()
      .waitFor();
    assert.ok(await button('Next ayah').isDisabled());

    await app.browser.context.setOffline(true);
    await button('Keep offline').click();
    await app.inDialog('Play Al-Kawthar 2–3 · Mishary Alafasy').click();
    await text(/^Ayah 3$/).waitFor();
    await button('Kept offline').click();
    await app.inDialog('Remove Al-Kawthar 2–3 · Mishary Alafasy').click();
    await app.inDialog('Download').waitFor();
  });

  test('offline, a word that is tapped or held on Result plays from the kept audio', async (t) => {
    const voice = recitation('112:2');
    const app = await launch(t, { microphone: voice });
    await listenTo(app, '112:2');
    await keepOffline(app);
    await app.tab('Today');
    await app.pick(112, 2);
    await app.record(voice);
    await app.score();
    await app.browser.context.setOffline(true);
    await app.page.evaluate(`{
      window.lengths = [];
      const { play } = HTMLMediaElement.prototype;
      HTMLMediaElement.prototype.play = function () {
        return play.call(this).then(() => lengths.push(this.duration));
      };
    } 0`);
    const word = app.button(new RegExp(`${ayahWords(112, 2)[1]}$`)).first();
    await word.click();
    await app.page.waitForFunction('lengths.length === 2');
    await word.click({ delay: 900 });
    await app.page.waitForFunction('lengths.length === 3');
    const [clip, , ayah] = await app.page.evaluate<number[]>('lengths');
    assert.ok(clip > 0.5 && clip < ayah - 0.5, `${clip} s of ${ayah} s`);
  });

  test('when the browser blocks a sound, nothing waits, and Play starts it', async (t) => {
    const app = await launch(t);
    await listenTo(app, '112:2-3');
    // As the HTML standard has it: play() rejects, and no event comes.
    await app.page.evaluate(`{
      const { play } = HTMLMediaElement.prototype;
      HTMLMediaElement.prototype.play = function () {
        HTMLMediaElement.prototype.play = play;
        return Promise.reject(new DOMException('', 'NotAllowedError'));
      };
    } 0`);
    for (let tap = 0; tap < 2; tap++) await app.button('Play').click();
    await app.text(/^Ayah 3$/).waitFor();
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
