import assert from 'node:assert/strict';
import manifest from '../../models/manifest.json';
import { ayahWords } from '../../src/quran';
import type { App } from '../browser/app';
import { ayahAudio, durationMs, recitation } from '../support';
import type { Phone } from './phone';
import { withSimilarLetter, withWrongEnding } from './staging';

export interface Check {
  name: string;
  run(phone: Phone): Promise<void>;
}

const NOTHING_DUE = 'Nothing due. Test a new passage to start.';

async function chooseMode(app: App, mode: string) {
  await app.tab('Settings');
  await app.page.getByRole('radio', { name: mode }).click();
  await app.page.getByRole('radio', { name: mode, checked: true }).waitFor();
  await app.tab('Today');
}

async function skipAWordOffline(phone: Phone, mode: string) {
  const microphone = recitation('112', { omit: '112:4:2' });
  const app = await phone.launch({ microphone });
  await phone.airplaneMode();
  if (mode !== 'Medium') await chooseMode(app, mode);
  await app.pick(112);
  await app.record(microphone);
  assert.equal(await app.score(), 93.3);
  assert.deepEqual(await app.marks(), [`Missed: ${ayahWords(112, 4)[1]}`]);
  await app.text(`${mode} mode`).waitFor();
}

/** Recites 112:1 and goes back to Today. */
async function reciteOneAyah(phone: Phone, now?: string): Promise<App> {
  const app = await phone.recite(recitation('112:1'), [112, 1], now);
  await app.button('Done').click();
  return app;
}

/** The specification's acceptance checks, in its order. */
export const CHECKS: Check[] = [
  {
    name: 'Model download',
    async run(phone) {
      // A browser installs the app by visiting it, so the connection goes once the app's own files are in.
      phone.network.blocks = (path) => path.startsWith('/models/');
      const app = await phone.start();
      await app.page.goto(phone.network.url);
      await phone.airplaneMode();
      await app.text('Connect to the internet to download the recognition model once.').waitFor();
      phone.network.modelBytesASecond = manifest.words.sizeBytes / 8;
      await phone.connect();
      await app.text(/\d+ seconds? left/).waitFor();
      await app.text(NOTHING_DUE).waitFor({ timeout: 60_000 });
    },
  },
  { name: 'Missed word, offline', run: (phone) => skipAWordOffline(phone, 'Medium') },
  { name: 'Missed in Easy', run: (phone) => skipAWordOffline(phone, 'Easy') },
  {
    name: 'Re-grading',
    async run(phone) {
      const { microphone, surah, ayah, word } = withSimilarLetter();
      const app = await phone.launch({ microphone });
      await chooseMode(app, 'Hard');
      await app.pick(surah, ayah);
      await app.record(microphone);
      const hardScore = await app.score();
      assert.deepEqual(await app.marks(), [`Wrong: ${word}`]);
      await app.button('Done').click();
      await app.tab('History');
      await app.button(new RegExp(`· ${hardScore}% ·`)).waitFor();

      await chooseMode(app, 'Medium');
      await app.tab('History');
      await app.button(/· 100% ·/).click();
      assert.equal(await app.score(), 100);
      await app.button(word).waitFor();
      assert.deepEqual(await app.marks(), []);
    },
  },
  {
    name: 'Word playback',
    async run(phone) {
      const app = await phone.recite(recitation('112:1'), [112, 1]);
      const word = app.button(ayahWords(112, 1)[2]).first();
      await word.click();
      const [reference, own] = await phone.played(2);
      assert.equal(reference.source, `${phone.network.url}/audio/words/112_1_3.mp3`);
      assert.match(own.source, /^blob:/);
      for (const { seconds } of [reference, own]) assert.ok(seconds > 0.5 && seconds < 1.5, `a word of ${seconds} s`);

      await word.click({ delay: 900 });
      const [, , whole] = await phone.played(3);
      assert.equal(whole.source, `${phone.network.url}/audio/112001.mp3`);
      assert.ok(Math.abs(1000 * whole.seconds - durationMs(ayahAudio(112, 1))) < 200);
    },
  },
  {
    name: 'Spaced revision',
    async run(phone) {
      let app = await phone.recite(recitation('112'), [112], '2030-03-04T10:00');
      assert.equal(await app.score(), 100);
      await app.button('Done').click();
      await app.text(NOTHING_DUE).waitFor();
      await app.button(/^Al-Ikhlas 1–4.*Tomorrow/).waitFor();

      // A day later, so that the other ayahs rise and ayah 2 is seen to stay at step 0, the only one-day step.
      const microphone = recitation('112', { omit: '112:2:2' });
      app = await phone.launch({ microphone, now: '2030-03-05T10:00' });
      await app.button(/^Al-Ikhlas 1–4.*Due today/).click();
      await app.record(microphone);
      assert.equal(await app.score(), 93.3);
      await app.button('Done').click();
      await app.button(/^Al-Ikhlas 2\b.*Tomorrow/).waitFor();

      app = await phone.launch({ now: '2030-03-06T10:00' });
      await app.button(/^Al-Ikhlas 2\b.*Due today/).waitFor();
      assert.equal(await app.button(/^Al-Ikhlas.*Due/).count(), 1);
    },
  },
  {
    name: 'Streak',
    async run(phone) {
      await reciteOneAyah(phone, '2030-03-04T23:00');
      const app = await reciteOneAyah(phone, '2030-03-05T06:00');
      await app.page.getByRole('img', { name: '2 day streak' }).waitFor();
      await app.tab('Progress');
      await app.page.getByRole('group', { name: /^First recitation: Achieved/ }).waitFor();
      await app.page.getByRole('group', { name: '7-day streak: Not yet' }).waitFor();
    },
  },
  {
    name: 'Reminder',
    async run(phone) {
      await reciteOneAyah(phone, '2030-03-04T10:00');
      const app = await phone.launch({ now: '2030-03-05T18:30' });
      await app.tab('Settings');
      await app.page.getByRole('switch', { name: /^Daily reminder/ }).click();
      await app.page.getByLabel('Reminder time').fill('18:32');
      await app.tab('Today');
      // The last seconds pass in real time.
      await app.page.clock.fastForward(Date.parse('2030-03-05T18:31:54Z') - (await app.page.evaluate('Date.now()')));
      assert.deepEqual(await app.page.evaluate('notified'), []);
      await app.page.waitForFunction('notified.length > 0');
      assert.deepEqual(await app.page.evaluate('notified'), ['Al-Ikhlas 1 is due for revision.']);
    },
  },
  {
    name: 'Listen offline',
    async run(phone) {
      const app = await phone.launch();
      await phone.airplaneMode();
      await app.tab('Listen');
      await app.button('Play').click();
      await app.text('Listening needs an internet connection.').waitFor();
      await app.tab('Today');
      await app.text(NOTHING_DUE).waitFor();
    },
  },
  {
    name: 'Check endings',
    async run(phone) {
      const microphone = withWrongEnding();
      const app = await phone.launch({ microphone });
      const downloads = () => phone.network.requests.filter(({ path }) => path.endsWith(manifest.endings.url));
      assert.deepEqual(downloads(), []);
      phone.network.modelBytesASecond = manifest.endings.sizeBytes / 2;
      await app.tab('Settings');
      await app.page.getByRole('switch', { name: /^Check endings.*Needs a second model/ }).click();
      await app.page.getByRole('progressbar').first().waitFor();
      await app.page.getByRole('switch', { name: /^Check endings.*underlines a wrong one/, checked: true }).waitFor();
      assert.ok(downloads().length > 0);
      await app.tab('Today');
      await app.pick(112, 1);
      await app.record(microphone);
      assert.equal(await app.score(), 100);
      assert.deepEqual(await app.marks(), [`Wrong ending: ${ayahWords(112, 1)[2]}`]);
      assert.equal(await app.page.locator('line[stroke-dasharray]').count(), 1);
    },
  },
  {
    name: 'Deletion',
    async run(phone) {
      const app = await reciteOneAyah(phone);
      assert.equal((await phone.recordings()).length, 1);
      await app.tab('History');
      await app.swipeLeft(/^Al-Ikhlas 1 · /);
      await app.button('Delete Al-Ikhlas 1').click();
      await app.inDialog('Delete').click();
      await app.text('No recitations yet').waitFor();
      assert.deepEqual(await phone.recordings(), []);
    },
  },
  {
    name: 'Microphone denied',
    async run(phone) {
      const app = await phone.launch();
      await app.pick(112);
      await app.button('Record').click();
      await app.text(/needs the microphone to hear you recite/).waitFor();
      await app.button('Open settings').waitFor();
    },
  },
];
