import assert from 'node:assert/strict';
import { appendFileSync, cpSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import express from 'express';
import { buildWeb } from '../../scripts/setup/build.mjs';
import { appOn } from '../browser/app';
import { inChromium } from '../browser/launch';
import { recitation, root, tempFolder } from '../support';
import { openBrowser } from '../support/browser';
import { listen } from '../support/server';

const WORKER = 'service-worker.js';

/** A copy of the built app whose page sets `window.release`. */
function labelledCopy(build: string, release: string): string {
  const folder = tempFolder();
  cpSync(build, folder, { recursive: true });
  appendFileSync(join(folder, 'index.html'), `<script>release = '${release}'</script>`);
  return folder;
}

/** With the first release's service worker, which did not use Workbox. */
function firstRelease(build: string): string {
  const folder = labelledCopy(build, 'first');
  const paths = readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((file) => statSync(join(folder, file)).isFile() && file !== WORKER)
    .map((file) => (file === 'index.html' ? '/' : encodeURI(`/${file}`)));
  const worker = readFileSync(join(root, 'test/fixtures/first-service-worker.js'), 'utf8');
  writeFileSync(join(folder, WORKER), `const APP = ${JSON.stringify({ version: '1', paths })};\n${worker}`);
  return folder;
}

/** Differs from the build in its page alone. */
function nextRelease(build: string): string {
  const folder = labelledCopy(build, 'next');
  const worker = readFileSync(join(folder, WORKER), 'utf8');
  writeFileSync(join(folder, WORKER), worker.replace('"/index.html",revision:"', '$&next'));
  return folder;
}

test(
  'an installed app updates from the first service worker, and again, with its data whole',
  inChromium,
  async (t) => {
    const build = await buildWeb();
    let site: string | null = firstRelease(build);
    const requested: string[] = [];
    const server = await listen(
      express()
        .use((request, response, next) => {
          requested.push(request.path);
          if (!site) request.socket.destroy();
          // As some static hosts do.
          else if (request.path === '/index.html') response.redirect('/');
          else express.static(site)(request, response, next);
        })
        .use('/models', express.static(join(root, 'models'))),
    );
    t.after(server.close);
    const microphone = recitation('112:1-2');
    const { page, context, close } = await openBrowser({ microphone });
    t.after(close);
    const app = appOn(page);
    const registration = 'navigator.serviceWorker.ready';

    /** Returns the paths that the update asked for. */
    async function updateTo(folder: string): Promise<string[]> {
      const before = await page.evaluate('window.release');
      [site, requested.length] = [folder, 0];
      await page.evaluate(`${registration}.then((each) => each.update()).then(() => true)`);
      await app.until(() => page.evaluate(`${registration}.then(({ waiting }) => waiting !== null)`));
      const fetched = [...requested];
      await app.open(server.url);
      assert.equal(await page.evaluate('window.release'), before, 'an open tab keeps its version');

      site = null;
      await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
      await app.until(async () => {
        await page.goto('about:blank');
        await page.waitForTimeout(500);
        await page.goto(`${server.url}/?from=home-screen`);
        return (await page.evaluate('window.release')) !== before;
      });
      await app.ready();
      return fetched;
    }

    await app.open(server.url);
    await page.waitForFunction('navigator.serviceWorker.controller?.state === "activated"');
    await app.pick(112, 1, 2);
    await app.record(microphone);
    assert.equal(await app.score(), 100);
    const storedFiles = `(async function list(folder) {
    const found = [];
    for await (const entry of (await folder).values())
      if (entry.kind === 'directory') found.push(...(await list(entry)));
      else if (/wav|onnx/.test(entry.name)) found.push([entry.name, (await entry.getFile()).size]);
    return found.sort();
  })(navigator.storage.getDirectory())`;
    const stored = await page.evaluate<unknown[]>(storedFiles);
    assert.equal(stored.length, 2, 'the model and the recording');

    await updateTo(build);
    assert.deepEqual(await page.evaluate('caches.keys()'), [`workbox-precache-v2-${server.url}/`]);
    assert.deepEqual(await page.evaluate(storedFiles), stored);
    await app.tab('History');
    await app.button(/^Al-Ikhlas 1–2 · 100%/).click();
    assert.equal(await app.score(), 100);

    const fetched = await updateTo(nextRelease(build));
    assert.deepEqual(
      [...new Set(fetched)].filter((path) => !/^\/(models|audio|packs)\//.test(path)),
      [`/${WORKER}`, '/index.html', '/'],
      'only what changed is downloaded',
    );
    await app.pick(112, 1, 2);
    await app.record(microphone);
    assert.equal(await app.score(), 100);
  },
);
