import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { describe, test } from 'node:test';
import Papa from 'papaparse';
import { parsePassage } from '../../src/quran';
import { MAX_PROFILES } from '../../src/storage';
import { appLauncher, inChromium } from './launch';
import { exposeServices, saveScripted, scriptedEvidence, wakeAt } from './scripted';

const MARKUP = 'Zaid <img src=x> Jr';
const OTHERS = Array.from({ length: MAX_PROFILES - 3 }, (_, i) => `Pupil ${i + 1}`);
const SABAQ = 'An-Nas 1–6, Al-Falaq 1–2';
const EVERY_DATABASE = { timeout: 300_000 };

describe('a class', inChromium, () => {
  const { start } = appLauncher();

  test('a teacher sets one up, hears two pupils, and moves all 200 through a backup', async (t) => {
    const app = await start(t);
    const { page, button, text } = app;
    await page.clock.setSystemTime(new Date('2027-03-01T18:00'));
    await app.open(app.url);
    await exposeServices(page);

    const row = (name: string) => button(new RegExp(`^${name} · `));
    const firstNames = async () =>
      (await button(/ · (Heard: |Not heard yet)/).evaluateAll((rows) => rows.map(({ ariaLabel }) => ariaLabel))).map(
        (label) => label.split(' ')[0],
      );
    const paste = async (list: string) => {
      await button('Add pupils').click();
      await page.getByRole('textbox', { name: 'Names' }).fill(list);
    };
    const downloaded = async (press: () => Promise<void>) =>
      (await Promise.all([page.waitForEvent('download', EVERY_DATABASE), press()]))[0].path();
    async function csv() {
      const file = await downloaded(() => button('Export as CSV').click(EVERY_DATABASE));
      return Papa.parse(readFileSync(file, 'utf8'), { header: true, skipEmptyLines: true }).data;
    }

    await t.test('a message from the class group becomes three pupils', async () => {
      assert.equal(await button(/^Class/).count(), 0);
      await app.tab('Settings');
      await button(/^Teach a class/).click();
      await paste(`*Saturday hifz*\n1. Huda ✅\n2. Ali\n3. ${MARKUP}\n4. ali\n5.`);
      await text(/^Listed twice/).waitFor();
      await button('Add 3 pupils').dblclick();
      await text('0 of 3 heard').waitFor();
      assert.deepEqual(await firstNames(), ['Ali', 'Huda', 'Zaid']);
    });

    await t.test("one pupil's plan is copied to the rest", async () => {
      await row('Ali').click();
      await button(/^Daily plan/).click();
      await page.getByRole('radio', { name: /^Sabaq/ }).click();
      await button('Done').click();
      await button(/^Daily plan · Sabaq/).waitFor();
      await button('Back').click();
      await button('Copy a plan').click();
      await page.getByRole('checkbox', { name: 'Everyone below' }).click();
      await button('Copy to 2 pupils').dblclick();
      for (const name of ['Ali', 'Huda', MARKUP]) await button(new RegExp(`^${name} · Sabaq An-Nas 1–6`)).waitFor();
    });

    await t.test('the table follows what is heard, and sorts', async () => {
      for (const [name, slips] of [
        ['Huda', 0],
        [MARKUP, 3],
      ] as const) {
        await row(name).click();
        await page.getByRole('heading', { name }).waitFor();
        const evidence = scriptedEvidence(
          parsePassage('113-114'),
          700,
          ({ surah, ayah }) => surah === 114 && ayah <= slips,
        );
        await saveScripted(page, [{ evidence, durationMs: 15_000 }]);
        await button(/^Al-Falaq.* · [\d.]+%/).waitFor();
        await page.goBack();
      }
      await text('2 of 3 heard').waitFor();
      await button('Sort by Portions').click();
      assert.deepEqual(await firstNames(), ['Zaid', 'Ali', 'Huda']);
      await button('Sort by Mistakes').click();
      assert.deepEqual(await firstNames(), ['Zaid', 'Huda', 'Ali']);
      await button('Mistakes, descending').click();
      assert.deepEqual(await firstNames(), ['Huda', 'Zaid', 'Ali']);
    });

    await t.test('the CSV and the printed page say the same, in the same order', async () => {
      const columns = ['Name', 'Sabaq', 'Sabaq: result', 'Mistakes', 'Last heard', 'Ayahs memorised'];
      assert.deepEqual(
        (await csv()).map((pupil) => columns.map((column) => pupil[column])),
        [
          ['Huda', SABAQ, 'Passed', '0', '2027-03-01', '11'],
          [MARKUP, SABAQ, 'To repeat', '3', '2027-03-01', '8'],
          ['Ali', SABAQ, 'To recite', '', '', '0'],
        ],
      );
      await button('Print').click();
      const printed = page.frameLocator('#printed-page');
      await printed.locator('table').waitFor({ state: 'attached' });
      assert.deepEqual(await printed.locator('tbody th').allTextContents(), ['Huda', MARKUP, 'Ali']);
      assert.equal(await printed.locator('img').count(), 0);
    });

    await t.test('after midnight, the open table shows the new day', async () => {
      await wakeAt(page, new Date('2027-03-02T00:01'));
      await text('0 of 3 heard').waitFor();
      await button(/^Huda · Sabaq Al-Ikhlas.* · Sabqi .*An-Nas.* · Heard: Yesterday/).waitFor();
    });

    await t.test("a term's report has its weeks, and its dates are kept for the next pupil", async () => {
      await row('Huda').click();
      await button('Report').click();
      await page.getByRole('radio', { name: 'Month' }).click();
      await button('Earlier month').click();
      await text('Nothing recited this month').waitFor();
      await page.getByRole('radio', { name: 'Term' }).click();
      await page.getByLabel('First day').fill('2027-03-03');
      await text(/^The last day is before the first/).waitFor();
      await page.getByLabel('First day').fill('2027-02-20');
      const shared = readFileSync(await downloaded(() => button('Share the report').click()), 'utf8');
      const words = shared.slice(shared.indexOf('<body>')).replace(/(<[^>]*>|\s)+/g, ' ');
      assert.match(words, /term Huda 20 Feb – 2 Mar 2027 .*New ayahs 11 .* 20 Feb 0 0 – 0 27 Feb 1 11 100% 0 /);
      await button('Back').click();
      await button('Back').click();
      await row(MARKUP).click();
      await button('Report').click();
      await page.getByRole('radio', { name: 'Term' }).click();
      await page.getByRole('img', { name: /^27 Feb · Days 1 · .* Mistakes 3$/ }).waitFor();
      await button('Back').click();
      await button('Back').click();
    });

    let before: unknown[];
    await t.test('there is room for 200, who are all there after a reload and can be searched', async () => {
      await paste(['No.\tName', ...[...OTHERS, 'One more'].map((name, i) => `${i}\t${name}`)].join('\r\n'));
      await text(/there is room for 197 more/).waitFor();
      await page.getByRole('textbox', { name: 'Names' }).fill(OTHERS.join('\n'));
      await button('Add 197 pupils').click();
      await row('Pupil 1').waitFor();
      await page.reload();
      await button(/^Class/).click();
      before = await csv();
      assert.equal(before.length, MAX_PROFILES);
      await page.getByRole('searchbox').fill('197 pup');
      await row('Pupil 197').waitFor();
      assert.equal((await firstNames()).length, 1);
      await button('Back').click();
    });

    await t.test('Erase leaves none of them, and the backup brings each back as they were', async () => {
      await app.tab('Settings');
      await button(/^Erase all data/).click();
      await app.inDialog('Back up first').click();
      const backup = await downloaded(() => app.inDialog('Make the backup').click());
      await app.inDialog('Erase everything').click();
      await page.getByRole('dialog').waitFor({ state: 'detached', ...EVERY_DATABASE });
      await button(/^Teach a class/).click();
      await text('No pupils yet').waitFor();
      await button('Back').click();

      await button(/^Restore a backup/).click();
      await app.chooseBackup(backup);
      await app.inDialog('Restore').click();
      await page.getByRole('dialog').waitFor({ state: 'detached', ...EVERY_DATABASE });
      await button(/^Teach a class/).click();
      assert.deepEqual(await csv(), before);
    });

    await t.test('deleting a pupil goes back to the table', async () => {
      await row('Huda').click();
      await button(/^Edit profile/).click();
      await button('Delete this profile').click();
      await app.inDialog('Delete').click();
      await text('0 of 199 heard').waitFor(EVERY_DATABASE);
      assert.deepEqual((await firstNames()).slice(0, 2), ['Ali', 'Pupil']);
    });
  });
});
