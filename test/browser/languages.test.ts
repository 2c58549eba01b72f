import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import type { Page } from 'playwright-core';
import ts from 'typescript';
import { parsePassage } from '../../src/quran';
import { root } from '../support';
import { serveApp } from '../support/server';
import { audit } from './audit';
import { appLauncher, inChromium } from './launch';
import { exposeServices, saveScripted, scriptedEvidence } from './scripted';
import { tour } from './tour';

/** Read from the route types, so that a screen which the tour leaves out fails the test. */
function declaredRoutes(): string[] {
  const file = ts.createSourceFile(
    'routes.ts',
    readFileSync(join(root, 'src/features/routes.ts'), 'utf8'),
    ts.ScriptTarget.Latest,
    true,
  );
  const typeNamed = (name: string) =>
    file.statements.filter(ts.isTypeAliasDeclaration).find((type) => type.name.text === name).type;
  const stack = (typeNamed('StackRoutes') as ts.TypeLiteralNode).members.map(({ name }) => name.getText());
  const tabs = typeNamed('TabRoutes')
    .getText()
    .match(/(?<=')\w+(?=')/g);
  return [...stack.filter((name) => name !== 'Tabs'), ...tabs].sort();
}

/** Where each word of the mushaf is drawn on its page. */
async function wordPlaces(page: Page) {
  const words = page.locator('[dir=ltr] button').filter({ visible: true, hasText: /[\u064b-\u0652]/ });
  await words.first().waitFor();
  return words.evaluateAll((all) => {
    const { top } = all[0].getBoundingClientRect();
    return all.map((word) => [word.textContent, word.getBoundingClientRect().x, word.getBoundingClientRect().y - top]);
  });
}

describe('languages', inChromium, () => {
  const { launch } = appLauncher();

  test('every screen in Arabic is translated, mirrored, unclipped and accessible', async (t) => {
    const server = await serveApp();
    t.after(() => server.close());
    const visited = new Set<string>();
    const problems: string[] = [];
    await tour(server.url, 'ar', async (page, route, name) => {
      visited.add(route);
      problems.push(...(await audit(page, 'ar')).map((problem) => `${name}: ${problem}`));
    });
    assert.deepEqual(problems, []);
    assert.deepEqual([...visited].sort(), declaredRoutes());
  });

  test('a language chosen in Settings applies at once, is kept, and leaves the mushaf as it was', async (t) => {
    const { page, button, tab, text, inDialog } = await launch(t);
    await exposeServices(page);
    await saveScripted(page, [{ evidence: scriptedEvidence(parsePassage('112'), 700, () => false), durationMs: 9000 }]);
    await tab('History');
    await button(/^Al-Ikhlas 1–4/).waitFor();
    await tab('Listen');
    const inEnglish = await wordPlaces(page);
    assert.ok(inEnglish.length >= 29);

    await tab('Settings');
    await button(/^Language/).click();
    await page.getByRole('radio', { name: 'اردو' }).click();
    await tab('سنیں');
    assert.deepEqual(await wordPlaces(page), inEnglish);
    await tab('روزنامچہ');
    await button(/^الإخلاص ۱ تا ۴، ۱۰۰%/).waitFor();
    assert.deepEqual(await audit(page, 'ur'), []);

    await page.reload();
    await tab('آج');
    assert.equal(await page.locator('html[lang=ur][dir=rtl]').count(), 1);
    assert.deepEqual(await audit(page, 'ur'), []);

    // A row is swiped towards the start of its line, which is now the right.
    await tab('روزنامچہ');
    const { x, y } = await button(/۱۰۰%/).boundingBox();
    await page.mouse.move(x + 20, y + 30);
    await page.mouse.down();
    await page.mouse.move(x + 180, y + 30, { steps: 10 });
    await page.mouse.up();
    await button(/حذف کریں$/).click();
    await inDialog('حذف کریں').click();
    await text('ابھی کوئی تلاوت نہیں').waitFor();

    await tab('ترتیبات');
    await button(/^زبان/).click();
    await page.getByRole('radio', { name: 'Bahasa Indonesia' }).click();
    await tab('Hari ini');
    await button('Setor hafalan').click();
    await page.getByRole('searchbox').fill('matahari');
    await button(/^Asy-Syams · Matahari · 15\sayat/).waitFor();
    assert.deepEqual(await audit(page, 'id'), []);
  });

  test('the audit notices English, Western digits, clipping and a control with no name', async (t) => {
    const { page } = await launch(t);
    await page.getByRole('heading', { name: 'Today' }).evaluate((heading) => {
      heading.style.cssText += 'width: 20px; overflow: hidden; white-space: nowrap';
      heading.after(document.createElement('button'));
    });
    const found = (await audit(page, 'ar')).join('\n');
    for (const problem of [
      'untranslated: Today',
      'Western digits',
      'clipped: Today',
      'unmirrored',
      'button-name',
      'small target',
    ]) {
      assert.ok(found.includes(problem), problem);
    }
  });
});
