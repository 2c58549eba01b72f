import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { describe, test } from 'node:test';
import Papa from 'papaparse';
import { ayahWords } from '../../src/quran';
import { recitation } from '../support';
import { tempFile } from '../support/temp';
import type { App } from './app';
import { appLauncher, inChromium } from './launch';

const SCRIPT = '<script>document.title=1</script>';
const FORMULA = '=1+1 🌙';

async function addProfile(app: App, name: string, firstName?: string) {
  await app.tab('Settings');
  if (firstName) {
    await app.button(/^Add a profile/).click();
    await app.page.getByRole('textbox', { name: /^Name of whoever/ }).fill(firstName);
  } else {
    await app.button(/^Profiles/).click();
    await app.button('Add a profile').click();
  }
  await app.page.getByRole('textbox', { name: 'Name for the new profile' }).fill(name);
  await app.button('Add profile').click();
  await app.button(`${name}: switch profile`).waitFor();
}

async function switchTo(app: App, name: string) {
  await app.tab('Today');
  await app.button(/: switch profile$/).click();
  await app.page.getByRole('radio', { name }).click();
  await app.page.getByRole('dialog').waitFor({ state: 'detached' });
  await app.button(`${name}: switch profile`).waitFor();
}

async function downloadFrom({ page }: App, press: () => Promise<void>) {
  const [download] = await Promise.all([page.waitForEvent('download'), press()]);
  return { name: download.suggestedFilename(), bytes: readFileSync(await download.path()) };
}

const chooseBackup = (app: App, bytes: Uint8Array) => app.chooseBackup(tempFile('backup.tar', bytes));

const streak = (app: App, days: number) => app.page.getByRole('img', { name: `${days} day streak` }).waitFor();
const mode = (app: App, name: string) => app.page.getByRole('radio', { name, checked: true }).waitFor();

describe('a family on one phone', inChromium, () => {
  const { launch, recite } = appLauncher();

  test('a parent switches between two children, sends a report, and moves to a new phone', async (t) => {
    const audio = recitation('112:1-2');
    const app = await recite(t, audio, 112, 1, 2);
    const { page, button, text } = app;
    await button('Done').click();
    let backup: Buffer;

    await t.test('with one profile, nothing on Today speaks of profiles', async () => {
      await streak(app, 1);
      assert.equal(await button(/switch profile/).count(), 0);
    });

    await t.test('each child has their own history, streak and strictness', async () => {
      await addProfile(app, SCRIPT, FORMULA);
      await streak(app, 0);
      await app.tab('History');
      await text('No recitations yet').waitFor();
      await app.tab('Settings');
      await page.getByRole('radio', { name: 'Easy' }).click();
      await mode(app, 'Easy');
      await app.tab('Today');
      await app.pick(112, 1, 3);
      await app.record(audio);
      assert.ok((await app.score()) < 100);
      await button('Done').click();

      await switchTo(app, FORMULA);
      await page.reload();
      await button(`${FORMULA}: switch profile`).waitFor();
      await app.tab('History');
      await button(/^Al-Ikhlas 1–2 · 100%/).waitFor();
      assert.equal(await button(/^Al-Ikhlas 1–3/).count(), 0);
      await app.tab('Settings');
      await mode(app, 'Medium');
    });

    await t.test('a name stays text in the CSV', async () => {
      await app.tab('History');
      await button('Report').click();
      const { name, bytes } = await downloadFrom(app, () => button('All history as CSV').click());
      assert.match(name, /^hifz-history-[\d-]+\.csv$/);
      const { data } = Papa.parse(bytes.toString(), { header: true, skipEmptyLines: true });
      assert.deepEqual(
        data.map((row) => [row.Name, row.Surah, row['To ayah'], row.Score]),
        [[`'${FORMULA}`, 'Al-Ikhlas', '2', '100']],
      );
      await button('Back').click();
    });

    await t.test('and in the report, which sets the missed words in the Quran’s font', async () => {
      await switchTo(app, SCRIPT);
      await app.tab('History');
      await button('Report').click();
      const { bytes } = await downloadFrom(app, () => button('Share the report').click());
      const report = await app.browser.context.newPage();
      await report.setContent(bytes.toString());
      assert.equal(await report.locator('h1').innerText(), SCRIPT);
      assert.equal(await report.locator('script, audio').count(), 0);
      assert.deepEqual(await report.locator('.quran').allTextContents(), [ayahWords(112, 3).join(' ')]);
      assert.equal(await report.evaluate(async () => [...(await document.fonts.ready)][0].status), 'loaded');
      await report.close();

      await button('Print').click();
      await page.frameLocator('#printed-page').locator('h1').waitFor({ state: 'attached' });
      await button('Back').click();
    });

    await t.test('erasing offers a backup first', async () => {
      // More databases than the browser's SQLite has room for at first.
      for (const name of ['Third', 'Fourth']) await addProfile(app, name);
      await app.tab('Settings');
      await button(/^Erase all data/).click();
      await app.inDialog('Back up first').click();
      await page.getByRole('switch', { name: /^Include recordings/, checked: false }).click();
      backup = (await downloadFrom(app, () => app.inDialog('Make the backup').click())).bytes;
      await app.inDialog('Erase everything').click();
      await text('All data was erased.').waitFor();
      await app.tab('Today');
      await streak(app, 0);
      assert.equal(await button(/switch profile/).count(), 0);
    });

    await t.test('a new phone refuses a file that is cut off, and takes all history from a whole one', async (t) => {
      const phone = await launch(t);
      await phone.tab('Settings');
      await phone.button(/^Restore a backup/).click();
      await chooseBackup(phone, backup.subarray(0, backup.length / 2));
      await phone.text(/^This backup is cut off.* Nothing on this device has changed\.$/).waitFor();
      for (let times = 0; times < 2; times++) {
        if (times > 0) await phone.button(/^Restore a backup/).click();
        await chooseBackup(phone, backup);
        await phone.inDialog('Restore').click();
        await phone.page.getByRole('dialog').waitFor({ state: 'detached' });
      }
      await phone.page.reload();
      await switchTo(phone, FORMULA);
      await streak(phone, 1);
      await phone.tab('Settings');
      await phone.text(/^2 recordings · /).waitFor();
      await phone.tab('History');
      await phone.button(/^Al-Ikhlas 1–2 · 100%/).click();
      await phone.button(/^قُل/).click();
      await phone.text('Playing your voice').waitFor();
    });
  });
});
