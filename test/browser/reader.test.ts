import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { MADINAH, passageIn, wordText } from '../../src/quran';
import { appLauncher, inChromium } from './launch';
import { misplacedText, readerOn, useTexts } from './packs';
import { exposeServices, saveScripted, scriptedEvidence } from './scripted';

describe('the reader', inChromium, () => {
  const { launch } = appLauncher();

  test('turns right to left, keeps each profile’s place and bookmarks, and hides the text', async (t) => {
    const app = await launch(t);
    const [{ page }, reader] = [app, readerOn(app)];
    await reader.open();
    await reader.isAt(1);
    assert.ok(await app.button('Previous page').isDisabled());
    await app.button('Next page').dblclick();
    await reader.isAt(3);
    await reader.drag(150);
    await reader.isAt(4);
    await reader.drag(-150);
    await reader.isAt(3);
    assert.equal(await app.button('Clear the choice').count(), 0, 'a drag is no tap');

    await reader.goTo('2:255');
    await reader.isAt(42);
    await page.getByRole('switch', { name: 'Bookmark' }).click();
    await reader.item('Ayah 255 · Bookmarked').waitFor();
    await app.button('Clear the choice').click();

    await reader.goTo('page 604');
    await app.button('Hide').click();
    const blanks = reader.item(/Hidden word/);
    await app.until(async () => (await blanks.count()) === 58);
    assert.doesNotMatch(await reader.shown.innerText(), new RegExp(wordText({ surah: 112, ayah: 2, wordIndex: 2 })));
    await reader.item('Ayah 1 · Hidden word 3').first().click();
    await app.until(async () => (await blanks.count()) === 55);
    await reader.item('Ayah 2').first().click();
    await app.until(async () => (await blanks.count()) === 53);

    await page.goBack();
    await app.button(/^Read the mushaf.*Page 604/).waitFor();
    await page.reload();
    await reader.open();
    await reader.isAt(604);
    await app.button('Bookmarks').click();
    await app.button(/^Al-Baqarah 2:255/).click();
    await reader.isAt(42);

    await page.setViewportSize({ width: 1180, height: 820 });
    await reader.isAt(41, 42);
    const [right, left] = await Promise.all((await reader.shown.all()).map((each) => each.boundingBox()));
    assert.ok(right.x >= left.x + left.width && left.y + left.height <= 820);

    await page.goBack();
    await app.button(/^Read the mushaf.*Page 42/).waitFor();
    await exposeServices(page);
    await page.evaluate(`services.household.add('Maryam')`);
    await app.button(/^Read the mushaf.*Page 1$/).click();
    await app.button('Bookmarks').click();
    await app.text('No bookmarks yet').waitFor();
  });

  test('finds an ayah, tells of it, and starts a test from two taps, in large text too', async (t) => {
    const app = await launch(t);
    const [{ page }, reader] = [app, readerOn(app)];
    await useTexts(page, { translation: 'en-rwwad', transliteration: true });
    const take = {
      evidence: scriptedEvidence(passageIn(109, 1, 6), 600, ({ ayah }) => ayah === 3),
      durationMs: 20_000,
    };
    await saveScripted(page, [take, take]);
    await reader.open();

    const search = page.getByRole('searchbox', { name: 'Search the Quran' });
    await app.button('Search the Quran').click();
    await search.fill('lurking whisperer');
    await app.button(/^An-Nas 114:4/).waitFor();
    await search.fill('یا ایھا الکافرون');
    await app.button(/^Al-Kafirun 109:1/).click();
    await reader.isAt(603);

    await app.button('Study').click();
    await app.text(/^qul yāʾayyuhal-kāfirūn$/).waitFor();
    await app.text(/O disbelievers/).waitFor();
    await app.text(/QuranEnc\.com, v1\.0\.3/).waitFor();
    await app.inDialog('Next ayah').click();
    await app.inDialog('Next ayah').click();
    await page.getByRole('radio', { name: 'Look-alikes' }).click();
    await app.button(/^Al-Kafirun 109:5/).waitFor();
    await page.getByRole('radio', { name: 'My mistakes' }).click();
    await app.text('Times recited: 2. With a mistake: 2.').waitFor();
    await app.inDialog('Close').click();
    await app.button('Clear the choice').click();

    await app.button('Display').click();
    await page.getByRole('switch', { name: 'Show my weak words' }).click();
    await page.getByRole('switch', { name: 'Meaning under each ayah' }).click();
    await page.getByRole('radio', { name: 'Largest' }).click();
    await app.inDialog('Close').click();
    await reader.item(new RegExp(`2.*: ${MADINAH.phrase({ surah: 109, ayah: 3 }, 1)}$`)).waitFor();
    await reader.shown.getByText(/O disbelievers/).waitFor();
    assert.deepEqual(await reader.shown.evaluate(misplacedText), []);

    await reader.item('Ayah 5').first().click();
    await reader.item('Ayah 2').first().click();
    await app.button('Test').click();
    await app.button('Record').waitFor();
    await app.text('Al-Kafirun 2–5').waitFor();
    assert.ok((await reader.shown.boundingBox()).height > 1200, 'Recite has the large text too');
  });
});
