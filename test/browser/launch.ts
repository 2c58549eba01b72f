import assert from 'node:assert/strict';
import { after, before, type TestContext } from 'node:test';
import { needs } from '../support';
import { openBrowser, type BrowserOptions } from '../support/browser';
import { serveApp, type MediaOptions } from '../support/server';
import { appOn } from './app';

export const inChromium = { ...needs('fixtures', 'ffmpeg', 'chromium'), timeout: 600_000 };

/** Inside a `describe`: serves the built app, and gives each test a browser of its own. */
export function appLauncher(media?: MediaOptions) {
  let server: Awaited<ReturnType<typeof serveApp>>;
  before(async () => void (server = await serveApp(media)));
  after(() => server.close());

  /** On a blank page. The test fails if the app throws anything uncaught. */
  async function start(t: TestContext, options?: BrowserOptions) {
    const browser = await openBrowser(options);
    const uncaught: string[] = [];
    browser.page.on('pageerror', (error) => uncaught.push(error.message));
    t.after(async () => {
      await browser.close();
      assert.deepEqual(uncaught, []);
    });
    return { ...appOn(browser.page), browser, url: server.url };
  }

  /** On Today, with the model downloaded. */
  async function launch(t: TestContext, options?: BrowserOptions) {
    const app = await start(t, options);
    await app.open(app.url);
    return app;
  }

  /** On the Result of one recitation. */
  async function recite(t: TestContext, microphone: Float32Array, ...passage: [number, number?, number?]) {
    const app = await launch(t, { microphone });
    await app.pick(...passage);
    await app.record(microphone);
    await app.score();
    return app;
  }

  return { start, launch, recite };
}
