// `npm run screenshots`: recites to the real app over a few days of a set clock, and photographs it.
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { ayahAudio, ffmpeg, joinAudio, needs, quiet, recitation, root, tempFolder, wordAudio } from '../support';
import { openBrowser } from '../support/browser';
import { serveApp } from '../support/server';
import { appOn, type App } from './app';

const FOLDER = join(root, 'docs/screenshots');
/** A palette makes each picture a third of the size. */
const TO_PALETTE = ['-vf', 'split[a][b];[a]palettegen=max_colors=96[p];[b][p]paletteuse=dither=none'];

async function photograph({ page }: App, name: string) {
  await page.waitForTimeout(600);
  ffmpeg(['-i', '-', ...TO_PALETTE, '-compression_level', '9', join(FOLDER, `${name}.png`)], await page.screenshot());
  console.log(`docs/screenshots/${name}.png`);
}

async function main() {
  const { skip } = needs('fixtures', 'ffmpeg', 'chromium');
  if (skip) throw new Error(`The screenshots cannot be made: ${skip}.`);
  mkdirSync(FOLDER, { recursive: true });
  const server = await serveApp();
  const profile = tempFolder();

  /** Chromium takes a new recording only at its start, so each one is a launch of its own. */
  async function session(time: string, microphone: Float32Array, steps: (app: App) => Promise<void>) {
    const browser = await openBrowser({ microphone, profile, deviceScaleFactor: 1.5, timezoneId: 'UTC' });
    try {
      await browser.context.clock.install({ time: new Date(`2027-01-${time}Z`) });
      const app = appOn(browser.page);
      await app.open(server.url);
      await steps(app);
    } finally {
      await browser.close();
    }
  }

  const recite = (time: string, surah: number, omit?: string) => {
    const audio = recitation(String(surah), { omit });
    return session(time, audio, async (app) => {
      await app.pick(surah);
      await app.record(audio);
      await app.score();
    });
  };

  await recite('01T06:10', 112, '112:4:3');
  await recite('02T06:25', 112);
  await recite('03T19:05', 112);
  await recite('04T06:15', 112);
  await recite('04T06:20', 108);
  await recite('05T19:40', 103);
  await recite('05T19:45', 1);

  const added = joinAudio(quiet(0.3), wordAudio('1:6:2'), quiet(0.3));
  const flawed = joinAudio(
    recitation('113:1', { omit: '113:1:4', insert: wordAudio('114:1:4') }),
    ayahAudio(113, 2),
    added,
    recitation('113:3-5', { omit: '113:5:3' }),
  );
  await session('06T06:30', flawed, async (app) => {
    const { page, button, tab } = app;
    await app.pick(113);
    await Promise.all([app.record(flawed), app.recordedFor(7).then(() => photograph(app, 'recite'))]);
    await app.score();
    await button('Next mistake').click();
    await photograph(app, 'result');
    await button('Done').click();
    await photograph(app, 'today');
    await tab('History');
    await photograph(app, 'history');
    await tab('Progress');
    await photograph(app, 'progress');
    await button(/^112\. /).click();
    await photograph(app, 'surah');
    await button('Back').click();

    await page.emulateMedia({ colorScheme: 'dark' });
    await tab('Listen');
    await button('Play from ayah 5').click();
    await photograph(app, 'listen');
    await tab('Settings');
    await photograph(app, 'settings');
  });
  await server.close();
}

main().catch((error) => {
  console.error(error);
  process.exit(1);
});
