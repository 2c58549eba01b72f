import assert from 'node:assert/strict';
import { test } from 'node:test';
import { appOn } from '../browser/app';
import { needs, recitation } from '../support';
import { openBrowser } from '../support/browser';
import { serveApp } from '../support/server';

const options = { ...needs('fixtures', 'ffmpeg', 'chromium'), timeout: 600_000 };

test('the browser build can be installed, and opens and grades with its server gone', options, async (t) => {
  const server = await serveApp();
  const first = await openBrowser();
  try {
    await appOn(first.page).open(server.url);
    await first.page.evaluate('navigator.serviceWorker.ready.then(() => true)');
    const devtools = await first.context.newCDPSession(first.page);
    assert.deepEqual((await devtools.send('Page.getInstallabilityErrors')).installabilityErrors, []);
    await devtools.send('Network.clearBrowserCache');
  } finally {
    await first.close();
    await server.close();
  }

  const microphone = recitation('112:1-2');
  const second = await openBrowser({ profile: first.profile, microphone });
  t.after(second.close);
  const app = appOn(second.page);
  await app.open(server.url);
  await app.pick(112, 1, 2);
  await app.record(microphone);
  assert.equal(await app.score(), 100);
});
