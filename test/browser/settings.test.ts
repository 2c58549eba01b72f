import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { recitation } from '../support';
import { appOn } from './app';
import { appLauncher, inChromium } from './launch';

describe('starting, and Settings', inChromium, () => {
  const { start, launch, recite } = appLauncher();

  test('the first run gives its notice, survives a failing server and a pause, and lets one listen meanwhile', async (t) => {
    const app = await start(t, { serviceWorkers: 'block' });
    const { page, button, text } = app;
    let server: 'failing' | 'silent' | 'well' = 'failing';
    await app.browser.context.route('**/*.onnx', (route) => {
      if (server === 'failing') return route.fulfill({ status: 500, body: 'Oops' });
      if (server === 'well') return route.continue();
    });
    await page.goto(app.url);
    await text(/can be wrong, and it does not replace a teacher/).waitFor();
    await text(/Hafs.*Madinah mushaf, 1421 H/).waitFor();
    await text(/The server is not answering/).waitFor({ timeout: 60_000 });

    await button('Listen while you wait').click();
    await button('Play').click();
    await text(/^Ayah 1$/).waitFor();
    await button('Back').click();

    server = 'silent';
    await button('Retry').click();
    await button('Pause').click();
    await text('Paused').waitFor();
    await page.reload();
    server = 'well';
    await button('Resume').click();
    await app.ready();
  });

  test('a second tab says why it cannot open, and opens once the first is closed', async (t) => {
    const first = await launch(t);
    const second = appOn(await first.browser.context.newPage());
    await second.page.goto(first.url);
    await second.text(/open in another tab/).waitFor();
    await first.page.close();
    await second.button('Try again').click();
    await second.button('Test a passage').waitFor();
  });

  test('a refused reminder stays off, an unlisted endings model is said to be so, and the theme is kept', async (t) => {
    const app = await launch(t, { serviceWorkers: 'block' });
    const { page } = app;
    await app.browser.context.route('**/manifest.json', async (route) => {
      const { words } = await (await route.fetch()).json();
      await route.fulfill({ json: { words } });
    });
    await page.reload();
    await app.tab('Settings');
    await page.getByRole('switch', { name: /^Check endings.*has not been published yet/, disabled: true }).waitFor();

    const reminder = page.getByRole('switch', { name: /^Daily reminder/ });
    await reminder.click();
    await app.text(/notifications are not allowed/).waitFor();
    assert.equal(await reminder.isChecked(), false);

    const ink = () =>
      page.getByRole('heading', { name: 'Settings' }).evaluate((title) => getComputedStyle(title).color);
    const light = await ink();
    await page.getByRole('radio', { name: 'Dark' }).click();
    await page.getByRole('radio', { name: 'Dark', checked: true }).waitFor();
    await page.reload();
    await app.tab('Settings');
    assert.notEqual(await ink(), light);
  });

  test('one score is charted; removing recordings keeps it, and erasing leaves nothing', async (t) => {
    const app = await recite(t, recitation('112:1-2'), 112, 1, 2);
    const { page, button, text } = app;
    await button('Done').click();
    await app.tab('Progress');
    await text('Hifz map').waitFor();
    assert.equal(await button(/% mastered$/).count(), 114);
    await button('112. Al-Ikhlas, 0% mastered').click();
    const line = page.getByRole('img', { name: 'One score: 100%' }).locator('path').first();
    assert.match(await line.getAttribute('d'), /^M0,[\d.]+C/);
    await button('Back').click();

    await app.tab('Settings');
    await text(/^1 recording · /).waitFor();
    await button(/^Remove old recordings/).click();
    await page.getByRole('radio', { name: 'Any age' }).click();
    await app.inDialog('Remove recordings').click();
    await text('0 recordings · 0 MB').waitFor();
    await app.tab('History');
    await button(/^Al-Ikhlas 1–2 · 100%/).click();
    await button(/^قُل/).click();
    await text(/Your recording is no longer on this device/).waitFor();
    await button('Done').click();

    await app.tab('Settings');
    await button(/^Erase all data/).click();
    await app.inDialog('Erase everything').click();
    await text('All data was erased.').waitFor();
    await app.tab('Today');
    await page.getByRole('img', { name: '0 day streak' }).waitFor();
    await app.tab('History');
    await text('No recitations yet').waitFor();
  });

  test('on a small phone, every tab fits the width and every control is named and large enough', async (t) => {
    const app = await launch(t, { viewport: { width: 320, height: 568 } });
    const faults = () =>
      app.page
        .locator('button, input, [role=tab], [role=radio], [role=switch], [role=checkbox]')
        .evaluateAll((controls) =>
          controls
            .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
            .map((control) => ({
              name: control.ariaLabel ?? control.textContent,
              ...control.getBoundingClientRect().toJSON(),
            }))
            // Words keep the size that the printed page gives them.
            .filter(({ name }) => !/^[\u0600-\u06ff]|^Play from/.test(name))
            .filter(
              ({ name, width, height, left, right }) => !name || width < 44 || height < 44 || left < 0 || right > 320,
            ),
        );
    for (const [tab, sign] of [
      ['History', 'No recitations yet'],
      ['Progress', 'Hifz map'],
      ['Listen', /^Page 1$/],
      ['Settings', 'Space used'],
      ['Today', 'Nothing due'],
    ]) {
      await app.tab(tab);
      await app.text(sign).waitFor();
      assert.deepEqual(await faults(), [], tab);
    }
    await app.button('Test a passage').click();
    await app.chooseSurah(3);
    await app.button('Continue').waitFor();
    assert.deepEqual(await faults(), [], 'range');
    await app.button('Continue').click();
    await app.button('Record').click();
    await app.button('Open settings').waitFor();
    assert.deepEqual(await faults(), [], 'recite');
  });
});
