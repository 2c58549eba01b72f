import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { describe, test } from 'node:test';
import Papa from 'papaparse';
import { localDay } from '../../src/platform/local-time';
import { formatPassage, getSurah, parsePassage } from '../../src/quran';
import { addDays } from '../../src/revision';
import { decode, durationMs, fixture, recitation, tempFile, writeAudio } from '../support';
import { hifz } from '../support/cli';
import type { App } from './app';
import { appLauncher, inChromium } from './launch';
import { exposeServices } from './scripted';
import { chooseNotes, dropFiles, notesChecked, writeNote } from './voice-notes';

const PUPILS = ['Aisha', 'Bilal', 'Dawud', 'Fatima', 'Hamza', 'Idris', 'Khadija', 'Maryam', 'Nuh', 'Yusuf'];
/** Each with a word that every other note of it leaves out. */
const PASSAGES = [
  ['112:1-4', '112:4:3'],
  ['108:1-3', '108:2:2'],
  ['1:2-4', '1:2:3'],
  ['114:1-3', '114:1:2'],
  ['113:1-3', '113:3:3'],
  ['1:5-6', '1:5:2'],
  ['103:1-2', '103:2:2'],
];

const talk = () => decode(fixture('speech', 'audio', 'prose.opus'), ['-t', '5.7']);
const cutOff = (name: string, file: string) => tempFile(name, readFileSync(file).subarray(0, 9000));
const described = (marks: { type: string; ayah: number; wordIndex: number }[]) =>
  marks.filter(({ type }) => type !== 'ok').map(({ type, ayah, wordIndex }) => `${type} ${ayah}:${wordIndex}`);

async function addPupils({ page, tab, button }: App, names: string[]) {
  await tab('Settings');
  await button(/^Teach a class/).click();
  await button('Add pupils').click();
  await page.getByRole('textbox').fill(names.join('\n'));
  await button(`Add ${names.length} pupils`).click();
}

describe('voice notes', inChromium, () => {
  const { launch } = appLauncher();

  test("an evening's 30 notes end under their pupils as the command line grades them, across a reload", async (t) => {
    const recited = Array.from({ length: 27 }, (_, index) => {
      const [passage, omit] = PASSAGES[index % PASSAGES.length];
      const file = writeNote(recitation(passage, index % 2 ? { omit } : {}), `note ${index + 1}`, index);
      return { file, passage, pupil: PUPILS[Math.floor((index * PUPILS.length) / 27)] };
    });
    const files = recited.map(({ file }) => file);
    const byCommand = (await hifz(['check', ...files, '--json'])).stdout
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line));
    assert.deepEqual(
      byCommand.map(({ passages }) => passages.map((found: string) => parsePassage(found).start)),
      recited.map(({ passage }) => [parsePassage(passage).start]),
    );
    const expected = byCommand.map(({ passage, marks }, index) => ({
      ...recited[index],
      passage,
      marks: described(marks),
    }));
    const withMistakes = expected.filter(({ marks }) => marks.length > 0).length;
    assert.ok(withMistakes >= 10, `only ${withMistakes} notes have a mistake`);
    files.splice(2, 0, cutOff('broken.m4a', files[2]));
    files.splice(9, 0, tempFile('sent again.opus', readFileSync(files[0])));
    files.splice(20, 0, writeNote(talk(), 'talk', 1));

    const app = await launch(t);
    const { page, button, text, tab } = app;
    async function assign(pupil: string) {
      for (const { file } of recited.filter((note) => note.pupil === pupil)) {
        await page.getByRole('checkbox', { name: basename(file), exact: true }).click();
      }
      await button(/^Say whose/).click();
      await page.getByRole('radio', { name: pupil }).click();
    }
    await addPupils(app, PUPILS);
    await button(/^Voice notes/).click();
    await exposeServices(page);
    await chooseNotes(page, files);
    await assign('Aisha');
    await assign('Idris');
    await notesChecked(page, 15);
    await page.reload();
    await button('Open voice notes').click();
    await text(/^Still to check/).waitFor();
    for (const pupil of PUPILS.filter((name) => name !== 'Aisha' && name !== 'Idris')) await assign(pupil);
    await text(/^Still to check/).waitFor({ state: 'detached', timeout: 400_000 });
    await text(/^This file is cut off/).waitFor();
    await text(/^The same file is here already: .Aisha/).waitFor();
    await button(/^Passage not found.*talk\.ogg/).waitFor();

    await button('Back').click();
    await button(/^Class/).click();
    const [download] = await Promise.all([page.waitForEvent('download'), button('Export as CSV').click()]);
    const csv = Papa.parse(readFileSync(await download.path(), 'utf8').trim(), { header: true }).data;
    const table = await button(/ · Heard: /).evaluateAll((rows) => rows.map((row) => row.ariaLabel));
    await button('Back').click();
    await tab('History');
    await exposeServices(page);
    for (const [index, pupil] of PUPILS.entries()) {
      const own = expected.filter((note) => note.pupil === pupil);
      const stored = await page.evaluate(async (name) => {
        const { household, library } = window.services;
        await household.switchTo(household.profiles.find((profile) => profile.name === name).id);
        return library.between('2000-01-01', '2999-01-01');
      }, pupil);
      assert.deepEqual(
        stored.map(({ passage, grade, hasAudio }) => [formatPassage(passage), described(grade.marks), hasAudio]),
        own.map(({ passage, marks }) => [passage, marks, true]),
        pupil,
      );
      const lines = own.map(({ passage, marks }) => {
        const { start, end } = parsePassage(passage);
        return `${getSurah(start.surah).nameTranslit} ${start.ayah}–${end.ayah} ${marks.length}`;
      });
      const history = async () =>
        (await button(/% · Today/).evaluateAll((rows) => rows.map((row) => row.ariaLabel)))
          .map((label) => `${label.split(' · ')[0]} ${/(\d+)\smistake/.exec(label)?.[1] ?? 0}`)
          .reverse();
      await app.until(async () => (await history()).join() === lines.join());
      const mistakes = own.flatMap(({ marks }) => marks).length;
      assert.match(table[index], new RegExp(`^${pupil} · .*Heard: Today · ${mistakes}\\smistake`));
      assert.deepEqual(
        [csv[index].Name, csv[index].Mistakes, csv[index]['Last heard']],
        [pupil, `${mistakes}`, stored[0].day],
      );
    }
  });

  test('a teacher hears only the marked places, settles them, corrects a note and sends feedback', async (t) => {
    const app = await launch(t);
    const { page, button, text, tab } = app;
    await addPupils(app, ['Maryam', 'Yusuf']);
    await button(/^Voice notes/).waitFor();
    await exposeServices(page);
    await page.evaluate(`{
      window.played = [];
      const { play } = HTMLMediaElement.prototype;
      HTMLMediaElement.prototype.play = function () {
        return play.call(this).then(() => void played.push(this.duration));
      };
      navigator.canShare = () => true;
      navigator.share = async (data) => void (window.shared = data);
    }`);
    const nas = recitation('114', { omit: '114:4:3' });
    await dropFiles(page, [
      writeNote(nas, 'nas', 0),
      writeNote(recitation('112', { omit: '112:4:3' }), 'ikhlas', 2),
      writeAudio(new Float32Array(902 * 16000), 'lecture.opus', ['-compression_level', '0']),
      writeAudio(new Float32Array(902 * 16000), 'lecture.mp3', ['-ar', '8000', '-b:a', '8k']),
      tempFile('timetable.pdf', '%PDF-1.7'),
    ]);
    await notesChecked(page, 5);
    await text(/^This is not audio/).waitFor();
    assert.equal(await text(/^This is longer than 15 minutes/).count(), 2);

    await button('Review them in turn').click();
    await text('Missed · 1 of 1').waitFor();
    await page.waitForFunction('played.length > 0');
    const [seconds] = await page.evaluate<number[]>('played');
    assert.ok(seconds > 1 && seconds < durationMs(nas) / 3000, `${seconds} s`);
    await button('A mistake').click();
    await button('Whose?').click();
    await page.getByRole('radio', { name: 'Yusuf' }).click();

    await button('Feedback').click();
    await text(/^Yusuf/).waitFor();
    await button('Send the feedback').click();
    await page.waitForFunction('window.shared');
    const shared = await page.evaluate(`(async ({ text, files }) => {
      const picture = await createImageBitmap(files[0]);
      const canvas = new OffscreenCanvas(picture.width, picture.height).getContext('2d');
      canvas.drawImage(picture, 0, 0);
      const { data } = canvas.getImageData(0, 0, picture.width, picture.height);
      const ink = data.filter((value, index) => index % 4 === 0 && value < 80).length / (data.length / 4);
      return { text, types: files.map(({ type }) => type), width: picture.width, hasInk: ink > 0.005 && ink < 0.3 };
    })(shared)`);
    assert.match(shared.text, /^Yusuf\nAn-Nas 1–6 · .+\n95% · 1\smistake\nAn-Nas 4: Missed$/);
    assert.deepEqual([shared.types, shared.width, shared.hasInk], [['image/png'], 1080, true]);
    await button('Back').click();

    await button('Next note').dblclick();
    await page.getByRole('heading', { name: 'Al-Ikhlas 1–4' }).waitFor();
    await button('Said right').click();
    await app.until(async () => (await app.score()) === 100);
    await button('Whose?').click();
    await page.getByRole('radio', { name: 'Maryam' }).click();
    await button('Date and passage').click();
    await page.getByLabel('Recited on', { exact: true }).fill(addDays(localDay(Date.now()), -1));
    await page.getByRole('button', { name: 'Change the passage' }).click();
    await app.chooseSurah(112);
    await app.chooseRange(1, 3);
    await button('Continue').click();
    await page.getByRole('heading', { name: 'Al-Ikhlas 1–3' }).waitFor({ timeout: 120_000 });
    await button('Done').click();
    await page.getByRole('heading', { name: 'Reviewed' }).waitFor();
    await page.getByRole('heading', { name: 'To review' }).waitFor({ state: 'detached' });

    await page.reload();
    await tab('History');
    await button(/^Al-Ikhlas 1–3 · 100% · Yesterday/).waitFor();
  });

  test('a file that is shared to the installed app reaches no server, counts as space, and is erased', async (t) => {
    const { page, button, text, tab, inDialog, browser, url } = await launch(t);
    await page.waitForFunction('navigator.serviceWorker.controller', null, { timeout: 120_000 });
    const { share_target: target } = await (await fetch(`${url}/manifest.webmanifest`)).json();
    await browser.context.setOffline(true);
    // The request that the system makes of a share target.
    await page.evaluate(`document.body.innerHTML =
      '<form action="${target.action}" method="${target.method}" enctype="${target.enctype}">' +
      '<input type="file" name="${target.params.files[0].name}"><button>Share</button></form>'`);
    await page.locator('input').setInputFiles(writeNote(recitation('108'), 'رسالة', 0));
    await button('Share').click();
    await button(/^Al-Kawthar 1–3.*رسالة\.opus/).waitFor({ timeout: 120_000 });

    await page.reload();
    await text('Voice notes to review: 1').waitFor();
    await tab('Settings');
    await text(/MB more, in notes that are in no History yet/).waitFor();
    await button(/^Erase all data/).click();
    await inDialog('Back up first').click();
    await text(/^Voice notes that are not in this backup: 1/).waitFor();
    await inDialog('Close').click();
    await inDialog('Erase everything').click();
    await page.getByRole('dialog').waitFor({ state: 'detached' });
    const left = await page.evaluate(`navigator.storage.getDirectory().then((root) =>
      Promise.all(['notes', 'recordings'].map(async (name) => Array.fromAsync((await root.getDirectoryHandle(name)).keys()))))`);
    assert.deepEqual([left, await text(/in no History yet/).count()], [[[], []], 0]);
  });
});
