import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { recitation } from '../support';
import type { App } from './app';
import { appLauncher, inChromium } from './launch';

async function runCheck(app: App) {
  await app.tab('Settings');
  await app.button(/^Self-check/).click();
  await app.button('Start the check').click();
  await app.button('Copy the report').click({ timeout: 180_000 });
  await app.text('The report was copied.').waitFor();
  return app.page.evaluate<string>('navigator.clipboard.readText()');
}

describe('the self-check', inChromium, () => {
  const { launch } = appLauncher();
  const clipboard = ['clipboard-read', 'clipboard-write'];

  test('tries every part, shows a notification, and copies its report', async (t) => {
    const app = await launch(t, { microphone: recitation('112:1-2'), permissions: ['notifications', ...clipboard] });
    await app.page.evaluate(`window.Notification = class extends Notification {
      constructor(title, options) { super(title, options); window.shown = options.body; }
    }; 0`);
    const report = await runCheck(app);
    assert.match(report, /^Hifz \d.*\n.*Chrome.*\nRecognition model: Version /);
    for (const check of ['Microphone', 'Playback', 'Reference audio', 'Model loading', 'Storage', 'Notifications']) {
      assert.ok(report.includes(`${check}: Passed.`), report);
    }
    // Whether it is quick enough depends on the machine.
    assert.match(report, /Recognition speed: \w+\. 10 s of audio took [\d.]+ s/);
    await app.page.waitForFunction(`window.shown?.includes('test notification')`);
  });

  test('says what failed and why, and still tries the rest', async (t) => {
    const app = await launch(t, { permissions: clipboard });
    await app.tab('Settings');
    await app.button('Delete: Recognition model').click();
    await app.inDialog('Delete').click();
    // The browser's cache now holds the ayah, and nothing new can be fetched.
    await app.page.evaluate(`fetch('/audio/112001.mp3').then((response) => response.arrayBuffer()).then(() => 0)`);
    await app.browser.context.setOffline(true);
    const report = await runCheck(app);
    assert.match(report, /Reference audio: Failed/);
    assert.match(report, /Microphone: Failed\. The app needs the microphone/);
    assert.match(report, /Model loading: Failed\. The recognition model is not on this device/);
    assert.match(report, /Notifications: Failed\. They are not allowed/);
    assert.match(report, /Playback: Passed.*Storage: Passed/s);
    await app.text('5 checks failed. The report says why.').waitFor();
  });
});
