import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { describe, test, type TestContext } from 'node:test';
import Papa from 'papaparse';
import { ayahWords } from '../../src/quran';
import { quiet, recitation } from '../support';
import { indexesIn, rangesIn } from '../support/pupil';
import { appLauncher, inChromium } from './launch';
import { enterRoom } from './room';
import { exposeServices, wakeAt } from './scripted';

/** The first is a Monday. */
const morning = (day: number) => new Date(2027, 2, 1 + day, 7);

describe('a teacher’s plan', inChromium, () => {
  const { start } = appLauncher();

  async function launchKnowing(t: TestContext, known: string) {
    const app = await start(t, { microphone: quiet(1) });
    const { page, button } = app;
    page.setDefaultTimeout(60_000);
    await page.clock.setSystemTime(morning(0));
    await app.open(app.url);
    await exposeServices(page);
    await page.evaluate('services.library.updateSettings({ noticeAccepted: true })');
    await page.evaluate((indexes) => window.services.library.setKnown(indexes), indexesIn(rangesIn(known)));
    return {
      ...app,
      choose: (name: string) => page.getByRole('radio', { name, exact: true }).click(),
      field: (name: string) => page.getByRole('textbox', { name, exact: true }),
      async withPortion(name: string, action: string) {
        await button(new RegExp(`^Options for ${name}`)).click();
        await page.getByRole('dialog').getByRole('button', { name: action }).click();
      },
    };
  }

  test('a sabaq that fails before the teacher is set again, and passes in the next day’s sitting', async (t) => {
    const { page, button, text, inDialog, tab, choose, field, withPortion } = await launchKnowing(t, '113:1-114:6');
    await button(/^Daily plan/).click();
    await choose('Sabaq');
    await button(/^Sabaq · /).click();
    await choose('Ayahs');
    await field('New each day').fill('400');
    await text('Type a number from 0 to 50.').waitFor();
    await field('New each day').fill('٤');
    await inDialog('Done').click();
    await button(/^Sabaq · New each day: 4\sayahs/).waitFor();
    await button(/^Sabqi · /).click();
    await field('Last learnt').fill('2');
    await inDialog('Fewer: Last learnt').click();
    await inDialog('Done').click();
    await page.getByRole('checkbox', { name: 'Tue' }).click();
    await button('Done').click();

    await withPortion('Al-Ikhlas 1–4', 'Recited to my teacher');
    const [slipped, missed, prompted] = [ayahWords(112, 2)[1], ayahWords(112, 3)[1], ayahWords(112, 4)[3]];
    for (const word of [slipped, missed, prompted, `Wrong: ${prompted}`]) await button(word).click();
    await text(/^Mistakes: 2\sPrompts: 1$/).waitFor();
    await page.evaluate('services.library.logbook.drafts()');
    await page.reload();
    await text('Your marks on Al-Ikhlas 1–4 are not saved yet.').waitFor();
    await button('Open the page').click();
    await button(`Prompted: ${prompted}`).waitFor();
    await button('Save').evaluate((save) => (save.click(), save.click()));
    await button(/^Al-Ikhlas 1–4 · .*To repeat · 2\smistakes · Prompts: 1$/).waitFor();
    await withPortion('Al-Falaq 2–5', 'Mark as done');
    await button(/^Al-Falaq 2–5 · .*Passed$/).waitFor();
    await page.getByRole('img', { name: /^1.*streak/ }).waitFor();

    await tab('History');
    await button(/^Al-Ikhlas 1–4 · 86.7% · Today · Heard by a teacher, not the app · 2\smistakes$/).waitFor();
    await button('Al-Falaq 2–5 · Today · Marked as done, not heard').waitFor();
    await button('Report').click();
    await text(/^Page 604 · Heard by a teacher, not the app/).waitFor();
    await button('All history as CSV').click();
    const [download] = await Promise.all([page.waitForEvent('download'), inDialog('Leave the name out').click()]);
    const { data } = Papa.parse(readFileSync(await download.path(), 'utf8'), { header: true, skipEmptyLines: true });
    assert.deepEqual(
      data.map((row) => [row.Surah, row.Score, row.Audio, row['Heard by']]),
      [
        ['Al-Falaq', '', '', 'Nobody (marked as done)'],
        ['Al-Ikhlas', '86.7', '', 'A teacher'],
      ],
    );
    await button('Back').click();
    await tab('Today');

    await wakeAt(page, morning(1));
    await text('Today is a day off.').waitFor();
    await wakeAt(page, morning(4));
    await button(/^Start the plan/).waitFor();
    await button(/^Al-Ikhlas 1–4 · .*Set again$/).waitFor();
    await withPortion('Al-Falaq 1, An-Nas 1–6', 'Put off');
    await button(/^Al-Falaq 1, An-Nas 1–6 · .*Put off$/).waitFor();
    const say = await enterRoom(page);
    await button(/^Start the plan/).click();
    for (const [name, passage] of [
      ['Al-Ikhlas 1–4', '112'],
      ['Al-Falaq 2–5', '113:2-5'],
    ]) {
      await page.getByRole('heading', { name }).waitFor();
      await text(/^Recording$/).waitFor();
      await say(recitation(passage));
    }
    await button('Done').click();
    await text('You are done for today.').waitFor();
    await button(/^Al-Ikhlas 1–4 · .*Passed/).waitFor();
    await button(/^Al-Falaq 2–5 · .*Passed/).waitFor();
    await wakeAt(page, morning(5));
    await button(/^Al-Masad 1–4 · .*Listen, then recite$/).waitFor();
  });

  test('a khatm of a span goes on from wherever the day’s work was changed to', async (t) => {
    const { page, button, text, choose, field, withPortion, chooseSurah, chooseRange } = await launchKnowing(t, '1');
    await button(/^Daily plan/).click();
    await choose('Khatm');
    await field('Days for one khatm').fill('3');
    await choose('A part that I choose');
    await chooseSurah('juz 28-30');
    await button('Continue').click();
    await button(/^Juz 28–30/).waitFor();
    await choose('Spaced');
    await choose('Khatm');
    await button('Done').click();
    await button(/^Daily plan · A khatm in 3\sdays/).waitFor();
    await text(/^Day 1 of 3/).waitFor();

    await button('Add a passage').click();
    await chooseSurah('2:255');
    await button('Continue').evaluate((next) => (next.click(), next.click()));
    await button(/^Al-Baqarah 255 · /).waitFor();

    await wakeAt(page, morning(3));
    await button('Recited to my teacher').click();
    await chooseSurah('juz 28');
    await button('Continue').click();
    await button(ayahWords(58, 1)[5]).click();
    await field('Recited on').fill('2027-03-03');
    await button('Save').click();
    await text(/^Day 2 of 3/).waitFor();
    await button(/^Weak ayahs · .*Al-Mujadilah 1/).waitFor();

    await withPortion('Juz 29', 'Change the passage');
    await button('Another passage').click();
    await chooseSurah(67);
    await chooseRange(1, 30);
    await button('Continue').click();
    await withPortion('Al-Mulk 1–30', 'Mark as done');
    await withPortion('Al-Baqarah 255', 'Remove it');
    await text('You are done for today.').waitFor();
    await wakeAt(page, morning(4));
    await button(new RegExp(` · ${indexesIn(rangesIn('68:1-77:50')).length}\\sayahs$`)).waitFor();
  });
});
