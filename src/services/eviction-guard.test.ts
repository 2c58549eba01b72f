import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TestLibrary } from '../../test/platform/support/library';
import { addDays } from '../revision';
import { EvictionGuard, noteBackup } from './eviction-guard';

/** As Chromium documents it: persistence is refused in silence until the app has been installed. */
async function inRefusingBrowser() {
  const app = await TestLibrary.open();
  const browser = { requests: 0, installed: false, granted: false };
  const persistence = {
    isGranted: async () => browser.granted,
    request: async () => (browser.requests++, (browser.granted = browser.installed)),
    installation: () => 'offered' as const,
    install: async () => void (browser.installed = true),
  };
  const guard = new EvictionGuard(app.household, persistence, () => app.now);
  async function unsavedAfterReciting(offset: number) {
    await app.on(addDays('2027-03-01', offset)).recite('112:1');
    return (await guard.risk())?.unsaved ?? null;
  }
  return { app, browser, guard, unsavedAfterReciting };
}

test('persistence is asked for once on each day of use, and again on installing', async () => {
  const { browser, guard, unsavedAfterReciting } = await inRefusingBrowser();
  for (const offset of [0, 0, 1, 1, 5]) await unsavedAfterReciting(offset);
  assert.deepEqual([browser.requests, await guard.risk()], [3, { unsaved: 5, installation: 'offered' }]);
  await guard.install();
  assert.equal(await guard.risk(), null);
});

test('the reminder comes on the third day, and a week after "Later" or a backup, for every profile', async () => {
  const { app, guard, unsavedAfterReciting } = await inRefusingBrowser();
  const seen = [];
  for (const offset of [0, 1, 2]) seen.push(await unsavedAfterReciting(offset));
  await guard.remindLater();
  await app.household.add('Second');
  for (const offset of [8, 9]) seen.push(await unsavedAfterReciting(offset));
  await noteBackup(app.household, app.now);
  for (const offset of [10, 11, 15, 17]) seen.push(await unsavedAfterReciting(offset));
  assert.deepEqual(seen, [null, null, 3, null, 5, null, null, null, 4]);
});
