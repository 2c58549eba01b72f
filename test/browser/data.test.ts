import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { grade } from '../../src/grading';
import { wholeSurah } from '../../src/quran';
import { reciteAloud } from '../platform/support/family';
import { TestLibrary } from '../platform/support/library';
import { tempFile } from '../support/temp';
import type { App } from './app';
import { appLauncher, inChromium } from './launch';
import { exposeServices, saveScripted, scriptedEvidence, wakeAt } from './scripted';

const onDay = (day: number, hour = 7) => new Date(2027, 2, 1 + day, hour);
const reciteIkhlas = ({ page }: App) =>
  saveScripted(page, [{ evidence: scriptedEvidence(wholeSurah(112), 900, () => false), durationMs: 14_000 }]);

const storedFiles = ({ page }: App, folder: string) =>
  page.evaluate(async (name) => {
    const directory = await (await navigator.storage.getDirectory()).getDirectoryHandle(name, { create: true });
    return (await Array.fromAsync(directory.keys())).length;
  }, folder);

describe('data over weeks of use', inChromium, () => {
  const { start } = appLauncher();

  test('in a browser that refuses persistent storage', async (t) => {
    const app = await start(t);
    const { page, button, text, tab, inDialog } = app;
    await page.addInitScript('navigator.storage.persist = navigator.storage.persisted = async () => false');
    await page.clock.setSystemTime(onDay(0));
    await app.open(app.url);
    await exposeServices(page);
    const download = (press: () => Promise<void>) => Promise.all([page.waitForEvent('download'), press()]);

    await t.test('Today moves on at midnight, and says when the revision is done', async () => {
      await reciteIkhlas(app);
      await text('Coming up').waitFor();
      await text('Nothing due. Test a new passage to start.').waitFor();
      await page.clock.setSystemTime(onDay(1, 0));
      await button(/^Al-Ikhlas 1–4 · .*Due today/).waitFor();
      await reciteIkhlas(app);
      await text('You are done for today.').waitFor();
    });

    await t.test('a goal that no daily time can meet offers the earliest date', async () => {
      await button(/^Learn something new/).click();
      await page.getByRole('switch', { name: /^Finish by a date/ }).click();
      await page.getByLabel('Date', { exact: true }).fill('2027-03-03');
      await text(/^Even 120\smin a day cannot meet that date/).waitFor();
      await button('Move it to 8 Mar').click();
      await text(/more than your 20\smin a day/).waitFor();
      await button('Back').click();
    });

    await t.test('the third day brings a reminder, which a backup ends', async () => {
      await wakeAt(page, onDay(2));
      await reciteIkhlas(app);
      await text(/Recitations not backed up: 3\. Installing the app/).waitFor();
      await button('Back up').click();
      await download(() => inDialog('Make the backup').click());
      await text(/Recitations not backed up/).waitFor({ state: 'detached' });
    });

    await t.test('a skipped ayah is one mistake with one overrule, and counting a take can be undone', async () => {
      const heard = scriptedEvidence(wholeSurah(114), 900, () => false);
      const words = heard.words.map((word) => (word.ayah === 4 ? { ...word, span: null } : word));
      await saveScripted(page, [{ evidence: { ...heard, words, clarity: 0.3 }, durationMs: 16_000 }]);
      await tab('History');
      await button(/^An-Nas 1–6 · 80% · .*Not counted/).click();
      await button('Count it anyway').click();
      await button('Do not count it').click();
      await button('Count it anyway').waitFor();
      await button('Next mistake').click();
      await text('Mistake 1 of 1').waitFor();
      await button('The ayah was right').click();
      await page.getByRole('img', { name: 'Score 100%' }).waitFor();
      await button('Undo for the ayah').click();
      await page.getByRole('img', { name: 'Score 80%' }).waitFor();
      await button('Back').click();
    });

    await t.test('the only profile is asked for a name to put on its report', async () => {
      await tab('History');
      await button('Report').click();
      await button('Print').click();
      await page.getByRole('textbox', { name: 'Name' }).fill('Amina');
      await inDialog('Use this name').click();
      assert.equal(await page.frameLocator('#printed-page').locator('h1').textContent(), 'Amina');
      await download(() => button('All history as CSV').click());
      await button('Back').click();
    });

    await t.test('a stranger’s backup is asked about, outlasts a stray tap, and changes no setting', async () => {
      const other = await TestLibrary.open(grade);
      await other.library.updateSettings({ language: 'ur', checkEndings: true });
      await reciteAloud(other, '114:1-6');
      await tab('Settings');
      await button(/^Restore a backup/).click();
      await app.chooseBackup(tempFile('backup.tar', await other.backUp()));
      await inDialog('Restore').click();
      await inDialog('Someone else: a new profile').click();
      await page.getByRole('textbox', { name: 'Name for the new profile' }).fill('Bilal');
      // A file that is slow to read, until `resume` is called.
      await page.evaluate(`{
        const [read, resumed] = [Blob.prototype.arrayBuffer, new Promise((resolve) => (window.resume = resolve))];
        Blob.prototype.arrayBuffer = function () { return resumed.then(() => read.call(this)); };
      }`);
      await inDialog('Add profile').click();
      await page.mouse.click(100, 20);
      await inDialog('Stop it').waitFor();
      await page.evaluate('resume()');
      await text('The backup was restored.').waitFor();
      await text('Space used by all profiles').waitFor();
      await text(/^1 recording · /).waitFor();

      await tab('Today');
      await button('Amina: switch profile').click();
      await page.getByRole('radio', { name: 'Bilal' }).click();
      await button('Bilal: switch profile').waitFor();
      await tab('Settings');
      await page.getByRole('switch', { name: /^Check endings/, checked: false, disabled: false }).waitFor();
    });

    await t.test('erasing stops Listen, and leaves no shared copy and no kept audio', async () => {
      await page.evaluate(() => window.services.keptAudio.keep([{ surah: 1, ayah: 2 }]));
      await tab('Listen');
      await button('Play').click();
      await button('Pause').waitFor();
      const files = () => Promise.all(['outbox', 'reference', 'recordings'].map((name) => storedFiles(app, name)));
      assert.ok((await files()).every((count) => count > 0));
      await tab('Settings');
      await button(/^Erase all data/).click();
      await inDialog('Erase everything').click();
      await text('All data was erased.').waitFor();
      assert.deepEqual(await files(), [0, 0, 0]);
      await tab('Listen');
      await button('Play').waitFor({ timeout: 3000 });
    });
  });
});
