import type { Page } from 'playwright-core';
import { durationMs } from '../support';

/** The steps that a person takes in the app, by the names that a screen reader would give them. */
export function appOn(page: Page) {
  const button = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  const text = (words: string | RegExp) => page.getByText(words).filter({ visible: true });
  const tab = (name: string) => page.getByRole('tab', { name }).click();

  /** On a fresh profile this waits for the model to download. */
  const ready = () => button('Test a passage').waitFor({ timeout: 60_000 });

  async function open(url: string) {
    await page.goto(url);
    await ready();
  }

  async function chooseSurah(surah: number | string) {
    const search = page.getByRole('searchbox', { name: 'Search surahs' });
    await search.fill(String(surah));
    await search.press('Enter');
  }

  async function chooseRange(start: number | string, end: number | string) {
    await page.getByRole('textbox', { name: 'Start ayah' }).fill(String(start));
    await page.getByRole('textbox', { name: 'End ayah' }).fill(String(end));
  }

  /** From Today to Recite. Without a range, the whole surah. */
  async function pick(surah: number, start?: number, end = start) {
    await button('Test a passage').click();
    await chooseSurah(surah);
    if (start) await chooseRange(start, end);
    await button('Continue').click();
  }

  /** Waits until the microphone has heard so much, by the app's own timer. */
  async function recordedFor(seconds: number) {
    const reached = (wanted: number) => {
      const [minutes, rest] = (document.querySelector('[role=timer]')?.textContent ?? '0:0').split(':').map(Number);
      return minutes * 60 + rest >= wanted;
    };
    await page.waitForFunction(reached, seconds, { timeout: 30_000 + 2000 * seconds, polling: 100 });
  }

  /** Records for as long as the audio that the browser's microphone was given, then stops. */
  async function record(audio: Float32Array) {
    await button('Record').click();
    await recordedFor(Math.ceil(durationMs(audio) / 1000 + 0.5));
    await button('Stop').click();
  }

  async function score(): Promise<number> {
    const label = await page.getByRole('img', { name: /^Score / }).getAttribute('aria-label');
    await text(/^Page \d+$/)
      .first()
      .waitFor();
    return parseFloat(label.replace('Score ', ''));
  }

  /** The names of the marked words on Result, such as "Missed: …". */
  function marks(): Promise<string[]> {
    return button(/^(Wrong|Missed|Extra|Wrong ending): /).evaluateAll((words) => words.map((word) => word.ariaLabel));
  }

  async function swipeLeft(row: string | RegExp) {
    const { x, y, width, height } = await button(row).first().boundingBox();
    await page.mouse.move(x + width - 20, y + height / 2);
    await page.mouse.down();
    await page.mouse.move(x + width - 180, y + height / 2, { steps: 10 });
    await page.mouse.up();
  }

  /** For what no locator can wait on, such as the end of a scroll. */
  async function until(holds: () => Promise<boolean>) {
    for (const deadline = Date.now() + 15_000; !(await holds()); await page.waitForTimeout(100)) {
      if (Date.now() > deadline) throw new Error(`This never came true: ${holds}`);
    }
  }

  const inDialog = (name: string) => page.getByRole('dialog').getByRole('button', { name, exact: true });

  async function chooseBackup(file: string) {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), inDialog('Choose the file').click()]);
    await chooser.setFiles(file);
  }

  return {
    page,
    button,
    text,
    tab,
    ready,
    open,
    chooseSurah,
    chooseRange,
    pick,
    recordedFor,
    record,
    score,
    marks,
    swipeLeft,
    until,
    inDialog,
    chooseBackup,
  };
}

export type App = ReturnType<typeof appOn>;
