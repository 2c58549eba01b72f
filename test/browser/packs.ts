import type { Page } from 'playwright-core';
import type { Settings } from '../../src/storage';
import type { App } from './app';
import { exposeServices } from './scripted';

/** Sets the profile's texts without going through Settings, and waits until they are in use. */
export async function useTexts(page: Page, settings: Partial<Settings>) {
  await exposeServices(page);
  await page.evaluate(async (settings) => {
    const { library, packs } = window.services;
    for (const id of [settings.mushaf, settings.translation]) if (id && id !== 'madinah-1421') await packs.download(id);
    await library.updateSettings(settings);
  }, settings);
  await page.waitForFunction(`['mushaf', 'translation'].every((kind) =>
    (services.texts.current[kind]?.id ?? '') === services.library.settings[kind])`);
}

/** The steps that a person takes in the reader. */
export function readerOn(app: App) {
  const { page } = app;
  const shown = page.locator('[data-testid^=page-]:not([inert] *)').filter({ visible: true });
  const numbers = () => shown.evaluateAll((pages) => pages.map((each) => Number(each.dataset.testid.slice(5))));
  return {
    shown,
    open: () => app.button(/^Read the mushaf/).click(),
    async goTo(place: string) {
      await app.button('Go to').click();
      await app.chooseSurah(place);
    },
    isAt: (...pages: number[]) => app.until(async () => `${await numbers()}` === `${pages}`),
    item: (name: string | RegExp) => shown.getByRole('button', { name, exact: true }),
    /** From the middle of the screen. A positive distance is to the right. */
    async drag(distance: number) {
      const { width, height } = page.viewportSize();
      await page.mouse.move(width / 2, height / 2);
      await page.mouse.down();
      await page.mouse.move(width / 2 + distance, height / 2, { steps: 8 });
      await page.mouse.up();
    },
  };
}

/** Runs in the browser, on a drawn page: each text that wraps, leaves its frame or runs into the one before it. */
export function misplacedText(page: HTMLElement): string[] {
  const faults: string[] = [];
  const walker = document.createTreeWalker(page.lastElementChild, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  let before: DOMRect | undefined;
  for (let text = walker.nextNode(); text; text = walker.nextNode()) {
    if (!/Hafs|Mushaf/.test(getComputedStyle(text.parentElement).fontFamily)) continue;
    let frame = text.parentElement;
    while (getComputedStyle(frame).borderLeftWidth === '0px') frame = frame.parentElement;
    range.selectNode(text);
    const [box, within] = [range.getBoundingClientRect(), frame.getBoundingClientRect()];
    if ([...range.getClientRects()].some(({ top }) => top > box.top + 2)) faults.push(`wraps: ${text.textContent}`);
    if (box.left < within.left + 3 || box.right > within.right - 3) faults.push(`overflows: ${text.textContent}`);
    if (before && Math.abs(before.top - box.top) < 2 && box.right > before.left)
      faults.push(`overlaps: ${text.textContent}`);
    before = box;
  }
  return before ? faults : ['no text'];
}
