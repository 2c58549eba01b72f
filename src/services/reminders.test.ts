import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FakeDevice } from '../../test/platform/support/device';
import { TestLibrary } from '../../test/platform/support/library';
import type { DatedNotification } from '../platform/types';
import { formatPassage, MADINAH } from '../quran';
import { Reminders } from './reminders';

process.env.TZ = 'Europe/London';

async function setUp() {
  const app = (await TestLibrary.open()).on('2027-03-26');
  const device = new FakeDevice();
  const notifier = {
    onlyWhileOpen: false,
    permitted: true,
    scheduled: [] as readonly DatedNotification[],
    isPermitted: async () => notifier.permitted,
    requestPermission: async () => notifier.permitted,
    schedule: async (notifications: readonly DatedNotification[]) => void (notifier.scheduled = notifications),
  };
  const texts = { current: { mushaf: MADINAH }, subscribe() {} };
  const reminders = new Reminders(app.library, notifier, device, () => app.now, texts);
  reminders.keepScheduled((passage) => ({ title: 'Revision', body: passage ? formatPassage(passage) : 'streak' }));
  async function coming(count: number) {
    await reminders.idle();
    return notifier.scheduled
      .slice(0, count)
      .map(({ at, body }) => `${new Date(at).toISOString().slice(5, 16)} ${body}`);
  }
  return { app, device, notifier, reminders, coming };
}

test('each evening names what will be due then, at the same local time after the clocks change', async () => {
  const { app, reminders, notifier, coming } = await setUp();
  assert.deepEqual(await coming(1), []);
  assert.equal(await reminders.enable(), true);
  await app.recite('112:1-4');
  assert.deepEqual(await coming(3), ['03-26T19:00 streak', '03-27T19:00 112:1-4', '03-28T18:00 112:1-4']);
  assert.ok(notifier.scheduled.length <= 64);
});

test('follows the time, the date and the switch', async () => {
  const { app, device, reminders, coming } = await setUp();
  await reminders.enable();
  await app.library.updateSettings({ reminderTime: '11:59' });
  assert.deepEqual(await coming(1), ['03-27T11:59 streak']);
  app.on('2027-04-10', '08:00');
  device.foreground.emit();
  assert.deepEqual(await coming(1), ['04-10T10:59 streak']);
  await app.library.updateSettings({ reminderOn: false });
  assert.deepEqual(await coming(1), []);
});

test('the switch turns off when permission is refused or taken away', async () => {
  const { app, device, notifier, reminders, coming } = await setUp();
  await reminders.enable();
  notifier.permitted = false;
  device.foreground.emit();
  await reminders.idle();
  assert.deepEqual([app.library.settings.reminderOn, await coming(1)], [false, []]);
  assert.equal(await reminders.enable(), false);
  assert.equal(app.library.settings.reminderOn, false);
});
