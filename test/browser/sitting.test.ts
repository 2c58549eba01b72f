import assert from 'node:assert/strict';
import { describe, test, type TestContext } from 'node:test';
import { ayahWords, parsePassage } from '../../src/quran';
import { quiet, recitation } from '../support';
import { appLauncher, inChromium } from './launch';
import { enterRoom } from './room';
import { exposeServices, saveScripted, scriptedEvidence, wakeAt } from './scripted';

describe('sittings, with the app’s own sound in the microphone', inChromium, () => {
  const { launch } = appLauncher();

  /** On Today, with these passages due. */
  async function launchInRoom(t: TestContext, ...due: string[]) {
    const app = await launch(t, { microphone: quiet(1) });
    const { page } = app;
    await exposeServices(page);
    await page.evaluate('services.library.updateSettings({ noticeAccepted: true })');
    const takes = due.map((typed) => ({
      evidence: scriptedEvidence(parsePassage(typed), 700, () => false),
      durationMs: 9000,
    }));
    await saveScripted(page, takes);
    await wakeAt(page, new Date(Date.now() + 86_400_000));
    const recording = () => app.text(/^Recording$/).waitFor();
    return {
      ...app,
      say: await enterRoom(page),
      recording,
      heading: (name: string) => page.getByRole('heading', { name }),
    };
  }

  test('one tap takes the plan to one summary, which is stepped through, played back and listed once', async (t) => {
    const { page, button, text, say, recording, heading, ...app } = await launchInRoom(t, '108:1', '112:2-4');
    await button(/^Start the plan/).click();
    await recording();
    await say(recitation('108:1'));
    await text('Listen, then recite').waitFor();
    await heading('Al-Ikhlas 2–4').waitFor();
    await recording();
    // In one breath, since a wait for the taps could be long enough for a prompt.
    const reciting = say(recitation('112:2-4', { omit: '112:3:2' }));
    await button('Dark screen').click();
    await page.mouse.click(180, 660);
    await reciting;

    await heading('Al-Kawthar 1, and 1 more').waitFor();
    await text(/^Time 0:\d\d · 1\smistake$/).waitFor();
    await button('By page').click();
    await heading('Page 604').waitFor();
    await page
      .getByRole('dialog')
      .getByRole('button', { name: /^Missed/ })
      .click();
    await button(`Missed: ${ayahWords(112, 3)[1]}`).waitFor();
    await button('Fix it now').click();
    await heading('Al-Ikhlas 2–3').waitFor();
    await button('Back').click();

    await app.tab('History');
    await button(/^Al-Kawthar 1, and 1 more/).click();
    await button('Play my recitation').click();
    await app.until(async () => (await page.evaluate('services.takePlayer.place?.word?.surah')) === 112);
    const reached = button(ayahWords(112, 2)[1]);
    await app.until(async () => (await reached.boundingBox())?.y < 560);
    await button('Stop playing').click();
  });

  test('after a reload, and after Stop, the plan goes on from the next unrecited ayah', async (t) => {
    const { page, button, text, say, recording, heading, ...app } = await launchInRoom(t, '112:1-3', '114:2');
    await button(/^Start the plan/).click();
    await recording();
    await say(recitation('112:1'));
    await page.waitForTimeout(1000);
    await page.reload();
    await text('Al-Ikhlas 1–3 is paused.').waitFor();
    await button('Carry on').click();
    await recording();
    await say(recitation('112:2'));
    await button('Stop').click();
    await button('I stopped here on purpose').click();
    await button('Carry on').click();
    await recording();
    await say(recitation('112:3'));
    await heading('An-Nas 2').waitFor();
    await button('Dark screen').click();
    await button('Hold to show the page').click();
    await button('Hold to show the page').click({ delay: 1300 });
    await button('Pause').click();
    await button('End here').click();
    assert.equal(await app.score(), 100);
    await heading('Al-Ikhlas 1–3').waitFor();
  });

  test('a lesson of three ayahs with one slip needs no tap after Start', async (t) => {
    const { page, button, text, say, ...app } = await launchInRoom(t);
    await button('Test a passage').click();
    await app.chooseSurah(112);
    await app.chooseRange(1, 3);
    await button('Learn it').click();
    await button('Options').click();
    for (const name of ['Listenings', 'Repeats']) {
      const fewer = app.inDialog(`${name}: fewer`);
      await app.until(async () => (await fewer.click({ force: true }), fewer.isDisabled()));
    }
    await app.inDialog('Close').click();
    await button('Start').click();

    const [read, recall] = ['Repeat it, looking', 'Now from memory'];
    const myTurn = page.getByRole('img', { name: 'Your turn' });
    for (const [step, passage, omit] of [
      [read, '112:1'],
      [recall, '112:1'],
      [read, '112:2'],
      [recall, '112:2'],
      ['Join it up', '112:1-2'],
      [read, '112:3'],
      [recall, '112:3', '112:3:2'],
      [recall, '112:3'],
      ['The whole lesson', '112:1-3'],
    ]) {
      await myTurn.waitFor();
      await text(step).waitFor();
      await Promise.all([say(recitation(passage, { omit })), myTurn.waitFor({ state: 'detached' })]);
    }
    assert.equal(await app.score(), 100);
    assert.equal(await page.evaluate('services.library.history().then(({ length }) => length)'), 1);
  });
});
