import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { recitation } from '../support';
import { appLauncher, inChromium } from './launch';

describe('the browser’s Back button', inChromium, () => {
  const { launch } = appLauncher();

  test('steps back through the app, keeps a take, and leaves only from Today', async (t) => {
    const app = await launch(t, { microphone: recitation('112:1-2') });
    const { page } = app;
    const at = (query: string) => page.waitForURL(`${app.url}/${query}`);

    await app.tab('Settings');
    await at('?settings');
    await page.reload();
    await app.button('Test a passage').waitFor();
    await page.goBack();
    await app.tab('History');
    await at('?history');
    await page.goBack();
    await app.button('Test a passage').waitFor();

    await app.pick(112, 1, 3);
    await app.button('Record').click();
    await app.recordedFor(5);
    await page.goBack();
    await app.button('Continue').waitFor();
    await app.button('Back').click();
    await at('?Picker');
    await page.goBack();
    await app.button('End here').click();
    await app.button('Done').click();
    await at('');

    const devtools = await app.browser.context.newCDPSession(page);
    const { entries, currentIndex } = await devtools.send('Page.getNavigationHistory');
    const behind = entries.slice(0, currentIndex).map(({ url }) => url);
    assert.ok(!behind.some((url) => url.includes('?')), `finished screens are left behind: ${behind}`);
  });

  test('closes an open sheet, and only then leaves its screen', async (t) => {
    const app = await launch(t);
    const { page, button } = app;
    const sheet = page.getByRole('dialog');
    const devtools = await app.browser.context.newCDPSession(page);
    const entry = async () => (await devtools.send('Page.getNavigationHistory')).currentIndex;
    const today = await entry();
    const atDepth = (depth: number) => app.until(async () => (await entry()) === today + depth);
    const backCloses = async (depth: number) => {
      await sheet.waitFor();
      await atDepth(depth + 1);
      await page.goBack();
      await sheet.waitFor({ state: 'detached' });
      await atDepth(depth);
    };

    await app.tab('Settings');
    await button(/^Language/).click();
    await backCloses(1);
    // Closed by a tap, it leaves no entry behind.
    await button(/^Language/).click();
    await app.inDialog('Close').click();
    await atDepth(1);

    // This sheet is itself opened by Back.
    await button(/^Add a profile/).click();
    await page.getByRole('textbox').last().fill('Bilal');
    await page.goBack();
    await backCloses(2);
    await page.goBack();
    await app.inDialog('Leave').click();
    await atDepth(1);
    await page.goBack();
    await button('Test a passage').waitFor();
    await atDepth(0);
  });
});
