import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { after, before, describe, test } from 'node:test';
import { buildSync } from 'esbuild';
import express from 'express';
import { needs, root, tempFolder } from '../support';
import { openBrowser, type OpenBrowser } from '../support/browser';
import { listen } from '../support/server';
import { contracts } from './contracts';
import { contractRoutes, microphoneTone } from './support/contract-routes';

const HARNESS = `
  import { openPlatform } from '../../src/platform/index.web';
  import { contracts } from './contracts';
  const shown = [];
  window.Notification = class extends Notification {
    constructor(title, options) { super(title, options); shown.push(options.body); }
  };
  const opening = (window.opening = openPlatform());
  window.runContract = async (name) =>
    contracts[name]({ platform: await opening, server: location.origin, shownNotifications: () => shown });`;

describe('the adapters in Chromium', needs('chromium', 'ffmpeg'), () => {
  let server: Awaited<ReturnType<typeof listen>>;
  let browser: OpenBrowser;

  before(async () => {
    const folder = tempFolder();
    execFileSync(process.execPath, ['--import=tsx', 'scripts/build-web-workers.ts', folder], { cwd: root });
    buildSync({
      stdin: { contents: HARNESS, resolveDir: __dirname },
      outfile: join(folder, 'harness.js'),
      bundle: true,
      define: { __DEV__: 'true', 'process.env.EXPO_PUBLIC_MEDIA_URL': '""' },
      // Only Metro can bundle SQLite, so the tests of the whole app cover it.
      alias: { 'expo-sqlite': join(__dirname, 'support/no-sqlite.ts') },
    });
    const page = '<script src="/harness.js"></script><button>Start</button>';
    server = await listen(
      contractRoutes()
        .use(express.static(folder))
        .get('/', (_, response) => void response.send(page)),
    );
    browser = await openBrowser({ microphone: microphoneTone(20 * 16000, 16000), permissions: ['notifications'] });
    await browser.page.goto(server.url);
    await browser.page.click('button');
  });

  after(async () => {
    await browser.close();
    await server.close();
  });

  for (const name of Object.keys(contracts))
    test(name, () => browser.page.evaluate(`runContract(${JSON.stringify(name)})`));

  test('a write that the browser leaves unanswered is tried again, and is written once', async () => {
    const { page } = browser;
    const call = (method: string, ...more: string[]) =>
      page.evaluate<Uint8Array>(`opening.then(({ files }) => files.${method}(${["'recordings/late'", ...more]}))`);
    await call('append', 'Uint8Array.of(1)');
    const worker = page.workers().find((each) => each.url().endsWith('files.js'));
    await worker.evaluate(`{
      const { prototype } = FileSystemFileHandle;
      const open = prototype.createSyncAccessHandle;
      prototype.createSyncAccessHandle = function () {
        prototype.createSyncAccessHandle = open;
        return new Promise((resolve) => (self.answerLate = () => open.call(this).then(resolve)));
      };
    } 0`);
    await Promise.all([call('append', 'Uint8Array.of(2)'), call('append', 'Uint8Array.of(3)')]);
    await worker.evaluate('answerLate()');
    assert.deepEqual([...(await call('read', '0', '9'))], [1, 2, 3]);
  });
});
