import { readFileSync } from 'node:fs';
import type { Result, RunOptions } from 'axe-core';
import type { Page } from 'playwright-core';
import { WRITING, type Language } from '../../src/i18n/languages';

const AXE = readFileSync(require.resolve('axe-core/axe.min.js'), 'utf8');
const STANDARDS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
const CHECKED_APART = { 'color-contrast': { enabled: false }, 'label-content-name-mismatch': { enabled: false } };
/** Names that are the same in every language. */
const NOT_TRANSLATED = ['tanzil.net', 'quran.com', 'CSV', WRITING.en.name, WRITING.id.name];

/** Runs in the page, on the sheet if one is open. The reader's pages that wait off the screen are inert. */
function inspect({ rtl, allowed }: { rtl: boolean; allowed: string[] }): string[] {
  const problems = new Set<string>();
  const top = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
  const shown = [...top.querySelectorAll<HTMLElement>(':not([inert] *)')].filter((element) =>
    element.checkVisibility(),
  );
  const inQuranFace = (element: Element) => /Hafs|Mushaf/.test(getComputedStyle(element).fontFamily);

  function checkWords(words: string) {
    if (/\{\{|undefined|NaN|\b[a-z]+\.[a-z]+[A-Z]/.test(words)) problems.add(`unfilled: ${words}`);
    const own = allowed.reduce((rest, name) => rest.replaceAll(name, ''), words);
    if (rtl && /[A-Za-z]/.test(own)) problems.add(`untranslated: ${words}`);
    if (rtl && /\d/.test(own)) problems.add(`Western digits: ${words}`);
  }

  function isClipped(element: HTMLElement, text: Text): boolean {
    const control = element.closest('button, [role=tab], [role=radio], [role=checkbox]') ?? element;
    const boxes = [element, control, document.body].map((box) => box.getBoundingClientRect());
    for (const { 0: word, index } of text.data.matchAll(/[^\s–-]+/g)) {
      const range = document.createRange();
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      const pieces = [...range.getClientRects()];
      const broken = pieces.some(({ top }) => Math.abs(top - pieces[0].top) > pieces[0].height / 2);
      const ink = range.getBoundingClientRect();
      if (broken || boxes.some(({ left, right }) => ink.left < left - 1 || ink.right > right + 1)) return true;
    }

    const line = element.getBoundingClientRect();
    for (let box = element.parentElement; box; box = box.parentElement) {
      const { overflowY } = getComputedStyle(box);
      if (overflowY === 'auto' || overflowY === 'scroll') break;
      const { top, bottom } = box.getBoundingClientRect();
      if (overflowY === 'hidden' && (line.top < top - 1 || line.bottom > bottom + 1)) return true;
    }
    return false;
  }

  for (const element of shown) {
    for (const name of ['aria-label', 'placeholder']) checkWords(element.getAttribute(name) ?? '');
    if (element.matches('input:not([type=time], [type=date])')) checkWords((element as HTMLInputElement).value);

    for (const text of [...element.childNodes].filter((node) => node instanceof Text)) {
      // Every <Text> has a direction. Words outside one are an error on a phone.
      if (!element.matches('[dir], span, text, textarea')) problems.add(`outside a Text: "${text.data}"`);
      checkWords(text.data);
      // A text area draws its own text, which a range cannot measure.
      if (inQuranFace(element) || element.matches('textarea')) continue;
      if (text.data.trim() && isClipped(element, text)) problems.add(`clipped: ${text.data}`);
    }

    // WCAG's "label in name", for a control's title. The number in a row's star and its Arabic name are ornament.
    const title = element.matches('button[aria-label]') && /^.*\p{L}{2}.*$/mu.exec(element.innerText)?.[0];
    if (title && !element.ariaLabel.toLowerCase().includes(title.toLowerCase())) {
      problems.add(`not named as it reads: ${title}`);
    }

    const { width, height } = element.getBoundingClientRect();
    const isWord = [...element.querySelectorAll('[dir]')].some(inQuranFace) || element.closest('[dir=ltr] [dir=ltr]');
    if (element.matches('button, input, [role=radio], [role=checkbox], [role=switch], [role=tab]') && !isWord) {
      if (Math.min(width, height) < 43.5) problems.add(`small target: ${element.ariaLabel ?? element.textContent}`);
    }
  }

  const startsOnRight = (first?: Element) => first.getBoundingClientRect().left > innerWidth / 2;
  const tab = shown.find((element) => element.matches('[role=tab]'));
  if (tab && startsOnRight(tab) !== rtl) problems.add('unmirrored: the tabs');
  for (const heading of shown.filter((element) => element.matches('[role=heading][dir]'))) {
    const { textAlign } = getComputedStyle(heading);
    if (textAlign === (rtl ? 'left' : 'right')) problems.add(`unmirrored: ${heading.textContent}`);
  }
  return [...problems];
}

function runAxe(page: Page, context: string, options: RunOptions): Promise<Result[]> {
  const asked = JSON.stringify({ ...options, resultTypes: ['violations'] });
  return page.evaluate(`axe.run(${context}, ${asked}).then(({ violations }) => violations)`);
}

/** What is wrong with the screen that is showing: its words, its layout, and whatever axe-core finds. */
export async function audit(page: Page, language: Language, alsoAllowed: string[] = []): Promise<string[]> {
  if (!(await page.evaluate('window.axe !== undefined'))) {
    // tsx wraps named functions in a helper, which the page must have too.
    await page.evaluate(`window.__name = (named) => named; ${AXE}`);
  }
  const rtl = WRITING[language].direction === 'rtl';
  const problems = await page.evaluate(inspect, { rtl, allowed: [...alsoAllowed, ...NOT_TRANSLATED] });
  const violations = [
    ...(await runAxe(page, 'document', { runOnly: STANDARDS, rules: CHECKED_APART })),
    // Words outside the passage are dimmed on purpose and cannot be pressed, which WCAG exempts from contrast.
    ...(await runAxe(page, `{ exclude: '[aria-hidden=true]' }`, { runOnly: ['color-contrast'] })),
  ];
  return [
    ...problems,
    ...violations.map(({ id, nodes }) => `${id}, ${nodes.length} times: ${nodes[0].failureSummary} ${nodes[0].html}`),
  ];
}
