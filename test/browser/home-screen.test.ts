import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openBrowser } from '../support/browser';
import { serveApp } from '../support/server';
import { appOn } from './app';
import { inChromium } from './launch';

test('in a browser on iOS, the first screen leads to the home screen before it downloads', inChromium, async (t) => {
  const server = await serveApp();
  t.after(server.close);
  const browser = await openBrowser({});
  t.after(() => browser.close());
  const { page, button, text } = appOn(browser.page);
  const models: string[] = [];
  page.on('request', (request) => request.url().includes('.onnx') && models.push(request.url()));
  // Only Safari has `standalone`. It is false in a tab, and true on the home screen.
  await page.addInitScript(
    `Object.defineProperties(navigator, { standalone: { value: false }, maxTouchPoints: { value: 5 } })`,
  );
  await page.goto(server.url, { waitUntil: 'networkidle' });
  await text(/Add to Home Screen/).waitFor();
  assert.deepEqual(models, []);
  await button('Download').click();
  await button('Test a passage').waitFor({ timeout: 60_000 });
});
