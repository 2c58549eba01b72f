import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { MADINAH } from '../../src/quran';
import { appLauncher, inChromium } from './launch';

describe('choosing a passage', inChromium, () => {
  const { launch } = appLauncher();

  test('search finds a surah as people type it, and a bad range says what is wrong', async (t) => {
    const app = await launch(t);
    const { page, button, text } = app;
    await button('Test a passage').click();
    const search = page.getByRole('searchbox');
    const firstRow = button(/ · \d+\sayahs$/).first();
    for (const [typed, name] of [
      ['yaseen', /^Ya/],
      ['the cow', /^Al-Baqarah/],
      ['Ya-Sin', /^Ya/],
      ['2', /^Al-Baqarah/],
      ['٣٦', /^Ya/],
      ['البقرة', /^Al-Baqarah/],
      ['يس', /^Ya/],
    ] as const) {
      await search.fill(typed);
      await firstRow.and(button(name)).waitFor();
    }
    await search.fill('<b>zzzz');
    await text('No surah matches').waitFor();

    await app.chooseSurah(2);
    await page.getByRole('textbox', { name: 'Start ayah' }).fill('255');
    await text(/^Al-Baqarah 255–264/).waitFor();
    for (const [start, end, problem] of [
      [0, 5, 'This surah has ayahs 1 to 286.'],
      [9, 5, 'The end ayah cannot come before the start.'],
      [280, 287, 'This surah has ayahs 1 to 286.'],
      ['', 5, 'Enter an ayah number.'],
    ]) {
      await app.chooseRange(start, end);
      await page
        .getByRole('alert')
        .filter({ hasText: String(problem) })
        .waitFor();
      assert.ok(await button('Continue').isDisabled());
    }
    await app.chooseRange('١١', ' 20');
    await button('Continue').click();
    await page.getByRole('heading', { name: 'Al-Baqarah 11–20' }).waitFor();
  });

  test('a page, a juz or several surahs can be picked or typed, and a long span becomes a queue', async (t) => {
    const app = await launch(t);
    const { page, button, text } = app;
    const heading = (name: string) => page.getByRole('heading', { name }).waitFor();
    await button('Test a passage').click();
    await page.getByRole('radio', { name: 'Page' }).click();
    await button('Page 3 · Al-Baqarah 6–16').click();
    await page.getByRole('textbox', { name: 'To page' }).fill('605');
    await text('Enter a number from 1 to 604.').waitFor();
    await page.getByRole('textbox', { name: 'To page' }).fill('4');
    await heading('Pages 3–4');
    await button('Back').click();

    await page.getByRole('searchbox').fill('2:300');
    await text('The mushaf has no such place').waitFor();
    await app.chooseSurah('٢:٢٥٥');
    await text(/^Al-Baqarah 255 · 1/).waitFor();
    await button('Back').click();

    await app.chooseSurah('ikhlas');
    await button('Ends in · Al-Ikhlas').click();
    await button(/^An-Nas/).click();
    await text(/^Al-Ikhlas – An-Nas · 15/).waitFor();
    await button('Back').click();

    await app.chooseSurah('juz 30');
    await text(/In 13 parts, starting with An-Naba'? 1–40/).waitFor();
    await button('Continue').click();
    await text(/^Tap once and recite/).waitFor();
  });

  test('pages are drawn line for line, from right to left, with no word over another', async (t) => {
    const app = await launch(t);
    for (const [number, surah] of [
      [1, 1],
      [2, 2],
      [50, 3],
      [604, 112],
    ]) {
      await app.pick(surah, 1);
      await app.button('Peek').click();
      await app.text(`Page ${number}`).waitFor();
      const drawn = await app.text(`Page ${number}`).evaluate((head) =>
        [...head.parentElement.nextElementSibling.querySelectorAll('[dir]')].map((word) => {
          const range = document.createRange();
          range.selectNodeContents(word);
          const { left, right } = range.getBoundingClientRect();
          return { text: word.textContent, left, right, top: word.getBoundingClientRect().top };
        }),
      );
      const rows = [...new Set(drawn.map(({ top }) => top))].map((top) => drawn.filter((word) => word.top === top));
      const { lines } = MADINAH.page(number);
      assert.equal(rows.length, lines.length);
      lines.forEach((line, index) => {
        if (line.kind !== 'text') return;
        const row = rows[index];
        assert.deepEqual(
          row.map(({ text }) => text),
          line.items.map(({ text }) => text),
        );
        assert.ok(row[0].right < 350 && row.at(-1).left > 10, `page ${number}, line ${index + 1} leaves the frame`);
        row.slice(1).forEach((word, before) => assert.ok(word.right < row[before].left, `${word.text} overlaps`));
      });
      await app.page.reload();
    }
  });
});
