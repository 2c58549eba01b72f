// `npm run screenshots`: recites to the real app over a few days of a set clock, and photographs it.
// `npm run screenshots -- LANGUAGE [dark|small|tablet]`: every stop of the tour, to look at and not to keep.
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { LANGUAGES, type Language } from '../../src/i18n/languages';
import { ayahAudio, ffmpeg, joinAudio, needs, quiet, recitation, root, tempFolder, wordAudio } from '../support';
import { openBrowser, type BrowserOptions } from '../support/browser';
import { serveApp } from '../support/server';
import { appOn, type App } from './app';
import { giveSampleClass } from './sample-class';
import { exposeServices } from './scripted';
import { tour, type AtStop } from './tour';

const FOLDER = join(root, 'docs/screenshots');
/** A palette makes each picture a third of the size. */
const TO_PALETTE = 'split[a][b];[a]palettegen=max_colors=160[p];[b][p]paletteuse=dither=none';
const SHEET_COLUMNS = 7;
const DEVICES: Record<string, BrowserOptions> = {
  phone: {},
  dark: { colorScheme: 'dark' },
  small: { viewport: { width: 320, height: 568 } },
  tablet: { viewport: { width: 820, height: 1180 } },
};

function keep(name: string, pictures: Buffer, filters = TO_PALETTE) {
  const file = join(FOLDER, `${name}.png`);
  // Chromium gives some pictures an alpha channel, at which ffmpeg would start its filters again.
  const input = ['-f', 'image2pipe', '-reinit_filter', '0', '-i', '-'];
  ffmpeg([...input, '-vf', filters, '-frames:v', '1', '-compression_level', '9', file], pictures);
  console.log(`docs/screenshots/${name}.png`);
}

async function photograph({ page }: App, name: string) {
  await page.waitForTimeout(600);
  keep(name, await page.screenshot());
}

/** One picture of all the screens. */
async function inArabic(url: string) {
  const screens = new Map<string, Buffer>();
  await tour(url, 'ar', async (page, route, name) => {
    if (name === route) screens.set(route, await page.screenshot());
  });
  const grid = `${SHEET_COLUMNS}x${Math.ceil(screens.size / SHEET_COLUMNS)}`;
  keep(
    'arabic',
    Buffer.concat([...screens.values()]),
    `scale=270:-1,format=rgb24,tile=${grid}:padding=6:color=gray,${TO_PALETTE}`,
  );
}

async function everyStop(url: string, language: Language, device: string) {
  const folder = join(root, 'build/screenshots', `${language}-${device}`);
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder, { recursive: true });
  let count = 0;
  const atStop: AtStop = async (page, _, name) =>
    writeFileSync(join(folder, `${String(++count).padStart(2, '0')}-${name}.png`), await page.screenshot());
  await tour(url, language, atStop, DEVICES[device]);
  console.log(`${count} pictures in ${folder}`);
}

async function inEnglish(url: string) {
  const profile = tempFolder();

  /** Chromium takes a new recording only at its start, so each one is a launch of its own. */
  async function session(time: string, microphone: Float32Array, steps: (app: App) => Promise<void>) {
    const browser = await openBrowser({ microphone, profile, deviceScaleFactor: 1.5, timezoneId: 'UTC' });
    try {
      await browser.context.clock.install({ time: new Date(`2027-01-${time}Z`) });
      const app = appOn(browser.page);
      await app.open(url);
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
    await button('Later').click();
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
    await app.text(/^Ayah 5$/).waitFor();
    await page.getByRole('progressbar').waitFor({ state: 'hidden' });
    await photograph(app, 'listen');
    await tab('Settings');
    await photograph(app, 'settings');
  });
}

async function classTable(url: string) {
  const browser = await openBrowser({ deviceScaleFactor: 1.5 });
  try {
    const app = appOn(browser.page);
    await app.open(url);
    await exposeServices(app.page);
    await giveSampleClass(app.page);
    await app.button(/^Class/).click();
    await app.text(/of \d+ heard/).waitFor();
    await photograph(app, 'class');
    await app.page.setViewportSize({ width: 1000, height: 720 });
    await photograph(app, 'class-wide');
  } finally {
    await browser.close();
  }
}

async function main() {
  const { skip } = needs('fixtures', 'ffmpeg', 'chromium');
  if (skip) throw new Error(`The screenshots cannot be made: ${skip}.`);
  const [language, device = 'phone'] = process.argv.slice(2) as [Language?, string?];
  if ((language && !LANGUAGES.includes(language)) || !(device in DEVICES)) {
    throw new Error(`Usage: npm run screenshots -- [${LANGUAGES.join('|')}] [${Object.keys(DEVICES).join('|')}]`);
  }
  const { url, close } = await serveApp();
  if (language) await everyStop(url, language, device);
  else {
    await inEnglish(url);
    await classTable(url);
    await inArabic(url);
  }
  await close();
}

main().catch((error) => {
  console.error(error);
  process.exit(1);
});
