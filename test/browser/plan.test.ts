import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { ayahWords, countAyahs, indexOfAyah, parsePassage, passageAyahs, rangeOf, wordsIn } from '../../src/quran';
import { recitation } from '../support';
import { appLauncher, inChromium } from './launch';
import { enterRoom } from './room';
import { exposeServices, saveScripted, scriptedEvidence, wakeAt } from './scripted';

const morning = (day: number) => new Date(2027, 2, 1 + day, 7);

describe('the daily plan', inChromium, () => {
  const { start } = appLauncher();

  async function launchOnDayOne(...options: Parameters<typeof start>) {
    const app = await start(...options);
    await app.page.clock.setSystemTime(morning(0));
    await app.open(app.url);
    return app;
  }

  test('a child learns surah 114, and meets it again the next day', async (t) => {
    const microphone = recitation('114');
    const app = await launchOnDayOne(t, { microphone });
    const { page, button, text } = app;
    const say = await enterRoom(page);
    await exposeServices(page);
    await text('Nothing due. Test a new passage to start.').waitFor();
    await button(/^Learn something new/).click();
    await button('Start learning').click();
    await button(/^An-Nas 1–6 · 6\sayahs · Listen, then recite/).waitFor();
    await button(/^Start the plan · 5\smin/).click();

    await button('Start').click();
    await button('Skip').waitFor();
    for (const last = text('The whole lesson'); (await last.count()) === 0;) {
      const left = () => page.evaluate('services.sittings.current.runner.state.steps.length');
      const before = await left();
      await button('Skip').click();
      await app.until(async () => (await left()) !== before);
    }
    await page.getByRole('img', { name: 'Your turn' }).waitFor();
    assert.equal(await text(ayahWords(114, 5)[1]).count(), 0);
    await say(microphone);
    assert.equal(await app.score(), 100);
    await button('Done').click();
    await text('You are done for today.').waitFor();

    await wakeAt(page, morning(1));
    await button(/^Al-Falaq 1–5 · .*Listen, then recite/).waitFor();
    await page.getByRole('heading', { name: 'Recent lessons' }).waitFor();
    await button(/^An-Nas 1–6 · .*Due today/).waitFor();
    await button(/^Juz 30 · 6 of 564 ayahs/).waitFor();
  });

  test('an adult who knows ten juz follows a 45-minute plan for 90 days, and misses a week', async (t) => {
    const WORD_MS = 900;
    const AWAY = [20, 21, 22, 23, 24, 25, 26];
    const app = await launchOnDayOne(t);
    const { page, button, text } = app;
    await exposeServices(page);

    await button(/^I already know this/).click();
    for (let juz = 1; juz <= 10; juz++) await page.getByRole('checkbox', { name: `Juz ${juz}`, exact: true }).click();
    await button('Save').click();
    await button(/^Daily plan/).click();
    await page.getByRole('radio', { name: /^45\smin/ }).click();
    await button('Done').click();
    await button(/^Daily plan · Up to 45/).waitFor();

    const known = parsePassage('juz 1-10', Infinity);
    const untested = new Set(passageAyahs(known).map(indexOfAyah));
    const worst = { minutes: 0, recitedMinutes: 0, overdue: 0, allTestedOn: Infinity, passages: 0 };
    let random = 1;
    const oneInTwenty = () => (random = (random * 48271) % 2147483647) % 20 === 0;
    const startButton = button(/^Start the plan/);

    for (let day = 0; day < 90; day++) {
      if (AWAY.includes(day)) continue;
      await wakeAt(page, morning(day));
      await text(
        new RegExp(`day,? ${morning(day).toLocaleDateString('en-GB', { day: 'numeric', month: 'long' })}$`),
      ).waitFor();
      const { today, oldest } = await page.evaluate(async () => {
        const { day, due } = await window.services.library.today();
        return { today: day, oldest: due.map(({ dueDate }) => dueDate).sort()[0] ?? day };
      });
      worst.overdue = Math.max(worst.overdue, (Date.parse(today) - Date.parse(oldest)) / 86_400_000);
      if ((await startButton.count()) === 0) continue;

      worst.minutes = Math.max(worst.minutes, parseInt(/\d+/.exec(await startButton.textContent())[0]));
      await button(/^Show all/).evaluateAll((all) => all.forEach((each) => each.click()));
      await button(/^Show all/).waitFor({ state: 'detached' });
      const rows = await button(/ · (Due |First test)/).evaluateAll((all) => all.map((row) => row.ariaLabel));
      const takes = rows.map((row) => {
        const passage = parsePassage(row.split(' · ')[0]);
        for (const ayah of passageAyahs(passage)) untested.delete(indexOfAyah(ayah));
        return {
          evidence: scriptedEvidence(passage, WORD_MS, oneInTwenty),
          durationMs: wordsIn(rangeOf(passage)) * WORD_MS,
        };
      });
      await saveScripted(page, takes);
      await startButton.or(button(/^Carry on/)).waitFor({ state: 'detached' });

      worst.passages += takes.length;
      worst.recitedMinutes = Math.max(
        worst.recitedMinutes,
        takes.reduce((sum, { durationMs }) => sum + durationMs, 0) / 60_000,
      );
      if (untested.size === 0) worst.allTestedOn = Math.min(worst.allTestedOn, day + 1);
    }
    t.diagnostic(JSON.stringify(worst));
    assert.ok(worst.minutes <= 45 && worst.recitedMinutes <= 45 && worst.recitedMinutes > 35);
    assert.ok(worst.allTestedOn <= 45 && worst.overdue <= 30 && worst.overdue >= AWAY.length);

    await app.tab('Progress');
    await page.getByRole('radio', { name: 'Juz' }).click();
    await button(/^Juz 10, [5-9]\d% mastered$/).waitFor();
    await button('Juz 11, 0% mastered').waitFor();
  });

  test('what is known shows as untested on each map, and a goal shows its pace', async (t) => {
    const { page, button, text, tab, inDialog } = await launchOnDayOne(t);
    await button(/^I already know this/).click();
    await page.getByRole('checkbox', { name: 'Juz 30' }).click();
    await page.getByRole('radio', { name: 'Surah' }).click();
    await page.getByRole('checkbox', { name: 'Al-Fatihah' }).click();
    await button('Back').click();
    await inDialog('Cancel').click();
    await button('Save').click();

    await button(/^Learn something new/).click();
    await page.getByRole('switch', { name: /^Finish by a date/ }).click();
    await page.getByLabel('Date', { exact: true }).fill('2027-03-10');
    await text(/more than your 20\smin a day/).waitFor();
    await page.getByLabel('Date', { exact: true }).fill('2027-04-29');
    await button('Start learning').click();
    await button(/^Juz 29 by 29 Apr · 0 of 431 ayahs · 8\sayahs a day, about 12\smin/).waitFor();

    await tab('Progress');
    await button('1. Al-Fatihah, 0% mastered · 7 untested').waitFor();
    await page.getByRole('radio', { name: 'Page' }).click();
    await button(`Juz 30, 0% mastered · ${countAyahs(parsePassage('juz 30', Infinity))} untested`).click();
    await button(/^Page 604 · .* 15 untested/).waitFor();
  });
});
