import assert from 'node:assert/strict';
import { execFile, spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { test } from 'node:test';
import express from 'express';
import { promisify } from 'node:util';
import { appOn } from '../browser/app';
import { needs, recitation, root, tempFile, tempFolder } from '../support';
import { openBrowser } from '../support/browser';
import { packUpstream } from '../support/packs';
import { listen } from '../support/server';

const options = { ...needs('fixtures', 'ffmpeg', 'chromium'), timeout: 600_000 };

const EXPORT = join(root, 'scripts/export-web.mjs');

test('the export does not write over someone’s own site', () => {
  const folder = dirname(tempFile('index.html', 'Mine'));
  const { status, stderr } = spawnSync(process.execPath, [EXPORT, folder], { encoding: 'utf8' });
  assert.deepEqual([status, /holds other files/.test(stderr), readdirSync(folder)], [1, true, ['index.html']]);
});

test('the export can be installed from a static host, and opens and grades with that host gone', options, async (t) => {
  const folder = join(tempFolder(), 'site');
  const sources = await listen(packUpstream());
  const env = { ...process.env, HIFZ_PACK_UPSTREAM: sources.url };
  await promisify(execFile)(process.execPath, [EXPORT, folder], { env }).finally(sources.close);
  const server = await listen(express().use(express.static(folder)));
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
