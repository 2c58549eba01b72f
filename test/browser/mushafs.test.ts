import assert from 'node:assert/strict';
import { copyFileSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import { itemsOn, MADINAH, passageIn, type Mushaf, type Page } from '../../src/quran';
import { ayahAudio, decode, tempFile, tempFolder, writeAudio } from '../support';
import { corpusClips } from '../support/corpus';
import { mushafPack, PACKED_MUSHAFS } from '../support/packs';
import { wordsInClip } from '../support/words-in-clip';
import { appLauncher, inChromium } from './launch';
import { misplacedText, readerOn, useTexts } from './packs';
import { exposeServices, saveScripted, scriptedEvidence } from './scripted';

const pagesOf = (mushaf: Mushaf) => Array.from({ length: mushaf.pageCount }, (_, index) => mushaf.page(index + 1));
const widestLine = ({ lines }: Page) => Math.max(...lines.map((line) => (line.kind === 'text' ? line.widthEm : 0)));

describe('mushafs', { ...inChromium, timeout: process.env.HIFZ_EVERY_PAGE ? Infinity : inChromium.timeout }, () => {
  const moreAyahs = tempFolder();
  const { start, launch } = appLauncher({ moreAyahs });

  test('one is chosen during the first download, followed everywhere, kept offline, and removed', async (t) => {
    const app = await start(t);
    const [{ page }, reader] = [app, readerOn(app)];
    let sendModel: () => void;
    const held = new Promise<void>((resolve) => (sendModel = resolve));
    await app.browser.context.route('**/models/manifest.json', (route) => held.then(() => route.continue()));
    await page.goto(app.url);
    await app.button('Your mushaf').click();
    await page.getByRole('radio', { name: /^IndoPak, 16 lines.*548 pages · 2\.\d MB/ }).dblclick({ timeout: 90_000 });
    sendModel();
    await page.getByRole('radio', { name: /^IndoPak, 16 lines.*On this device/, checked: true }).waitFor();
    await app.button('Done').click();

    await app.button('Test a passage').click({ timeout: 90_000 });
    await page.getByRole('radio', { name: 'Para' }).click();
    await app.button(/^Para 4 · Lan Tanalu · Al Imran 92/).waitFor();
    await app.chooseSurah('page 4');
    await app.text(/^Al-Baqarah 18–25 · /).waitFor();
    await page.getByRole('radio', { name: 'Lines' }).click();
    await page.getByRole('textbox', { name: 'To line' }).fill('2');
    await app.text('Page 4, lines 1–2').waitFor();
    await app.button('Continue').click();
    await app.text('Al-Baqarah 18–19').waitFor();
    await reader.isAt(4);

    await page.evaluate('navigator.serviceWorker.ready.then(() => true)');
    await app.browser.context.route('**/packs/**', (route) => route.abort());
    await page.goto(app.url);
    await reader.open();
    await reader.item('Basmala').waitFor();
    await reader.item('Ayah 6–7').first().waitFor();
    await app.button('Display').click();
    await app.button(/^Mushaf/).click();
    await app.text(/The list could not be fetched/).waitFor();
    await page.getByRole('switch', { name: /^Count the basmala/ }).click();
    await app.button('Done').click();
    await reader.item('Ayah 7').waitFor();
    await page.goBack();

    // As after a restore on another phone: the profile has its choice, and the phone has no pack.
    await exposeServices(page);
    await page.evaluate(`services.packs.remove('indopak-16')`);
    await app.text(/Your mushaf is not on this device yet/).waitFor();
    await app.browser.context.unroute('**/packs/**');
    await app.button('Download').click();
    await app.text(/Your mushaf is not on this device yet/).waitFor({ state: 'detached' });

    await app.tab('Settings');
    await app.button(/^Mushaf.*16 lines/).click();
    await app.button('About IndoPak, 16 lines').click();
    await app.text(/Waqar Ahmed/).waitFor();
    await app.inDialog('Remove from this device').click();
    await page.getByRole('radio', { name: /^Madinah, 1421 H/, checked: true }).waitFor();
  });

  test('no line overflows or wraps', async (t) => {
    const app = await launch(t);
    const [{ page }, reader] = [app, readerOn(app)];
    await reader.open();
    for (const id of [MADINAH.id, ...PACKED_MUSHAFS]) {
      const mushaf = id === MADINAH.id ? MADINAH : (await mushafPack(id)).asPrinted;
      await useTexts(page, { mushaf: id });
      const pages = pagesOf(mushaf);

      // Every line is known to fit at the stored widths, so it is enough that Chromium draws each text at its own.
      const widths = [...new Map(pages.flatMap(itemsOn).map(({ text, widthEm }) => [text, widthEm]))];
      const misdrawn = await page.evaluate(
        ([font, json]) => {
          const canvas = Object.assign(new OffscreenCanvas(1, 1).getContext('2d'), { font, direction: 'rtl' });
          return JSON.parse(json).filter(([text, em]) => Math.abs(canvas.measureText(text).width / 1000 - em) > 0.015);
        },
        [`1000px ${mushaf.font ?? 'UthmanicHafs'}`, JSON.stringify(widths)],
      );
      assert.deepEqual(misdrawn, [], id);

      const densest = pages.reduce((one, other) => (widestLine(other) > widestLine(one) ? other : one));
      const looked = process.env.HIFZ_EVERY_PAGE ? pages : [...pages.slice(0, 2), densest, ...pages.slice(-2)];
      for (const [index, { number }] of looked.entries()) {
        if (looked[index - 1]?.number === number - 1) await app.button('Next page').dispatchEvent('click');
        else await reader.goTo(`page ${number}`);
        assert.deepEqual(
          await reader.shown.and(page.getByTestId(`page-${number}`)).evaluate(misplacedText),
          [],
          `${id} ${number}`,
        );
      }
    }
  });

  test('where the texts split words differently, a missed word is marked on itself and plays its own audio', async (t) => {
    const app = await launch(t);
    const { page } = app;
    const cases = [
      [15, 7, 1, 'لوما'],
      [15, 7, 2, 'تاتينا'],
      [27, 20, 4, 'مالي'],
      [27, 20, 5, 'لا'],
      [36, 22, 1, 'ومالي'],
      [72, 16, 1, 'وانلو'],
      [72, 16, 2, 'استقاموا'],
      [37, 130, 3, 'الياسين'],
      [37, 130, 4, 'الياسين'],
    ] as const;
    await exposeServices(page);
    for (const [surah, ayah, wordIndex] of cases) {
      const evidence = scriptedEvidence(passageIn(surah, ayah), 600, () => false);
      evidence.words[wordIndex - 1].span = null;
      await saveScripted(page, [{ evidence, durationMs: 9000 }]);
    }
    await page.evaluate(`{
      window.played = [];
      const { play } = HTMLMediaElement.prototype;
      HTMLMediaElement.prototype.play = function () {
        const { src } = this;
        const bytes = fetch(src).then((response) => response.bytes()).then((bytes) => bytes.toBase64());
        const started = play.call(this);
        played.push(started.then(() => bytes, () => null).then((sounded) => ({ src, sounded })));
        return started;
      };
    } 0`);
    await app.tab('History');
    const rows = app.button(/%/);
    await app.until(async () => (await rows.count()) === cases.length);
    const scores = await rows.allInnerTexts();

    // The fixtures have recordings of 37:130 and 72:16. For the others, only the address can be checked.
    const recorded = cases.filter(([surah]) => surah === 37 || surah === 72);
    const clip = corpusClips('recitation').find(
      ({ row }) => row.first_word === '72:16:1' && row.last_word === '72:16:7',
    );
    copyFileSync(writeAudio(clip.audio(), 'ayah.mp3', ['-ar', '44100']), join(moreAyahs, '072016.mp3'));

    async function tapMissed(place: (typeof cases)[number], source: RegExp) {
      const [surah, ayah, wordIndex, letters] = place;
      await rows.nth(cases.length - 1 - cases.indexOf(place)).click();
      const missed = app.button(/^Missed: /);
      assert.equal((await missed.innerText()).replace(/[^ء-ي]/g, ''), letters);
      await missed.click();
      await page.waitForFunction('played.length > 0');
      const { src, sounded } = await page.evaluate<{ src: string; sounded: string }>('played.shift()');
      assert.match(src, source);
      if (recorded.includes(place)) {
        const samples = decode(tempFile('word.mp3', Buffer.from(sounded, 'base64')));
        const recording = surah === 72 ? decode(join(moreAyahs, '072016.mp3')) : ayahAudio(surah, ayah);
        assert.deepEqual(await wordsInClip(samples, recording, { surah, ayah }), [wordIndex], `${place}`);
      }
      await app.button('Back').click();
    }

    await useTexts(page, { mushaf: 'indopak-15' });
    assert.deepEqual(await rows.allInnerTexts(), scores);
    // The server cuts the clips now, since on a busy machine that could outlast the player's patience.
    for (const [surah, ayah] of recorded) assert.ok((await fetch(`${app.url}/audio/words/${surah}_${ayah}_1.mp3`)).ok);
    for (const place of cases) await tapMissed(place, new RegExp(`/words/${place.slice(0, 3).join('_')}.mp3$`));

    await t.test('also when it is cut from an ayah that is on the device', async () => {
      await page.evaluate('services.referenceAudio.fetchAhead([{ surah: 37, ayah: 130 }, { surah: 72, ayah: 16 }])');
      for (const place of recorded) await tapMissed(place, /^blob:/);
    });

    await t.test('and the report has that mushaf’s words, pages and font', async () => {
      await page.evaluate(`services.household.rename(services.household.current.id, 'Yusuf')`);
      await app.button('Report').click();
      const [download] = await Promise.all([page.waitForEvent('download'), app.button('Share the report').click()]);
      const report = await app.browser.context.newPage();
      await report.setContent(readFileSync(await download.path(), 'utf8'));
      const words = (await report.locator('.quran').allTextContents()).map((word) => word.replace(/[^ء-ي]/g, ''));
      assert.deepEqual(
        words,
        cases.map(([, , , letters]) => letters),
      );
      const { asPrinted, font } = await mushafPack('indopak-15');
      assert.match(
        await report.innerText('body'),
        new RegExp(`Page ${asPrinted.pageOf({ surah: 72, ayah: 16 })}[^]*IndoPak, 15 lines`),
      );
      assert.ok((await report.content()).includes(Buffer.from(font.bytes).toString('base64')));
    });
  });
});
