// One walk through every screen, in any language. The language test audits each stop, and the screenshots draw it.
import type { Page } from 'playwright-core';
import type { StackRoutes, TabRoutes } from '../../src/features/routes';
import { i18n } from '../../src/i18n';
import type { Language } from '../../src/i18n/languages';
import { numberIn } from '../../src/i18n/numbers';
import { parsePassage, wordText } from '../../src/quran';
import { durationMs, quiet, recitation, tempFile, writeAudio } from '../support';
import { openBrowser, type BrowserOptions } from '../support/browser';
import { exposeServices, saveScripted, scriptedEvidence } from './scripted';
import { dropFiles, notesChecked } from './voice-notes';

export type Route = Exclude<keyof StackRoutes, 'Tabs'> | keyof TabRoutes;

/** `name` is the route, and then what is special about this visit to it. */
export type AtStop = (page: Page, route: Route, name: string) => Promise<void>;

const LOCALES: Record<Language, string> = { en: 'en-GB', ar: 'ar-SA', ur: 'ur-PK', id: 'id-ID' };
const NAMES: Record<Language, string[]> = {
  en: ['Maryam', 'Yusuf'],
  ar: ['مريم', 'يوسف'],
  ur: ['مریم', 'یوسف'],
  id: ['Maryam', 'Yusuf'],
};
const DAY_MS = 24 * 60 * 60 * 1000;

function stepsOn(page: Page, language: Language, atStop: AtStop) {
  const t = i18n.getFixedT(language);
  type Key = Parameters<typeof t>[0];
  /** Matches the string at the start of a name, whatever fills its placeholders. */
  const named = (key: Key) => {
    const text: string = i18n.getResource(language, 'translation', key as string);
    return new RegExp(`^${text.replace(/[.*+?^$()|[\]\\]/g, '\\$&').replace(/\{\{\w+\}\}/g, '.+')}`);
  };
  const top = async () => ((await page.getByRole('dialog').count()) ? page.getByRole('dialog').last() : page);
  const press = async (key: Key, role: 'button' | 'radio' | 'switch' = 'button') =>
    (await top())
      .getByRole(role, { name: named(key) })
      .first()
      .click();

  return {
    page,
    named,
    names: NAMES[language],
    press,
    number: (value: number) => numberIn(language, value),
    tab: (name: keyof TabRoutes) => page.getByRole('tab', { name: t(`tabs.${name}`) }).click(),
    back: () => press('common.back'),
    async close() {
      await press('common.close');
      await page.getByRole('dialog').waitFor({ state: 'detached' });
    },
    async search(text: string) {
      await page.getByRole('searchbox').fill(text);
      await page.getByRole('searchbox').press('Enter');
    },
    async stop(route: Route, state?: string) {
      await page.waitForURL(({ search }) => search === (route === 'today' ? '' : `?${route}`));
      await page
        .locator('[role=progressbar]:not([aria-valuenow])')
        .filter({ visible: true })
        .waitFor({ state: 'hidden' });
      // A sheet fades in, and a list draws its rows in batches.
      await page.waitForTimeout(350);
      await atStop(page, route, state ? `${route}-${state}` : route);
    },
  };
}

type Steps = ReturnType<typeof stepsOn>;

async function firstRun({ page, press, back, tab, stop }: Steps, releaseModel: () => void) {
  await page.getByRole('progressbar').first().waitFor();
  await stop('Download');
  await press('download.listen');
  await stop('Listen');
  await back();
  releaseModel();
  await page.getByRole('tablist').waitFor({ timeout: 60_000 });
  await stop('today', 'empty');
  await tab('history');
  await stop('history', 'empty');
  await tab('today');
}

async function read({ page, press, back, close, stop }: Steps) {
  await press('reader.title');
  await press('search.title');
  await page.getByRole('searchbox').fill('تبارك الذي بيده');
  await stop('Search');
  await page.getByRole('button', { name: wordText({ surah: 67, ayah: 1, wordIndex: 3 }) }).click();
  await stop('Reader');
  await press('reader.about');
  await stop('Reader', 'ayah');
  await close();
  await press('reader.clear');
  await press('reader.display');
  await stop('Reader', 'display');
  await press('packs.mushaf');
  await stop('Packs');
  await back();
  await back();
}

async function recite({ page, named, number, press, search, close, stop }: Steps, audio: Float32Array) {
  await press('home.test');
  await stop('Picker');
  await search(number(112));
  await stop('Range');
  await press('picker.continue');
  await stop('Recite');
  await press('following.options');
  await stop('Recite', 'options');
  await close();
  await press('recite.record');
  await page.getByRole('timer').waitFor();
  await page.waitForTimeout(durationMs(audio) + 1000);
  await stop('Recite', 'recording');
  // It may have stopped by itself at the last word.
  const score = page.getByRole('img', { name: named('result.score') });
  await Promise.race([score.waitFor(), press('recite.stop').catch(() => undefined)]);
  await stop('Result');
  await press('result.next');
  await stop('Result', 'word');
  await press('lookAlikes.title');
  await stop('Result', 'look-alikes');
  await close();
  await press('common.done');
}

async function plan({ page, named, number, press, back, close, stop }: Steps) {
  await press('plan.title');
  await stop('Plan');
  await press('known.title');
  await page
    .getByRole('checkbox')
    .filter({ hasText: number(29) })
    .click();
  await stop('Known');
  await press('picker.lists.surah', 'radio');
  await stop('Known', 'surahs');
  await press('plan.save');
  await press('goal.start');
  await press('goal.dated', 'switch');
  await stop('Goal');
  await press('goal.begin');
  await back();

  await page.clock.setSystemTime(Date.now() + 2 * DAY_MS);
  await page.reload();
  await page.getByRole('tablist').waitFor();
  await stop('today');
  await press('plan.start');
  await page.getByRole('timer').waitFor();
  await stop('Recite', 'lesson');
  await back();
  await page.getByRole('button', { name: named('sitting.more') }).waitFor();
  await stop('today', 'paused');
  await press('sitting.more');
  await stop('Resume');
  await press('following.options');
  await stop('Resume', 'options');
  await close();
  await press('sitting.end');
}

async function practise({ page, press, back, close, stop }: Steps) {
  // The same slips twice, in an ayah that has a look-alike.
  const slip = {
    evidence: {
      ...scriptedEvidence(parsePassage('113'), 700, ({ ayah }) => ayah % 2 === 1),
      drifts: [{ from: { surah: 113, ayah: 1 }, into: { surah: 114, ayah: 1 } }],
    },
    durationMs: 16_000,
  };
  await exposeServices(page);
  await saveScripted(page, [slip, slip]);

  await press('justRecite.title');
  await stop('JustRecite');
  await back();
  await press('startAnywhere.title');
  await stop('Recite', 'anywhere');
  await back();
  await press('weakSpots.title');
  await stop('WeakSpots');
  await press('lookAlikes.title');
  await stop('WeakSpots', 'look-alikes');
  await close();
  await back();
}

async function teachersPlan({ page, press, back, close, tab, stop }: Steps) {
  await press('plan.title');
  await press('plans.kinds.khatm', 'radio');
  await stop('Plan', 'khatm');
  await press('plans.kinds.sabaq', 'radio');
  await stop('Plan', 'sabaq');
  await press('plans.parts.sabaq');
  await stop('Plan', 'amount');
  await close();
  await back();

  await press('work.options');
  await stop('today', 'portion');
  await press('logbook.title');
  const words = page.locator('[dir=ltr] button').filter({ visible: true, hasText: /[\u064b-\u0652]/ });
  for (const place of [0, 1, 2, 2]) await words.nth(place).click();
  await stop('Log');
  await press('plan.save');
  await stop('today', 'sabaq');
  await tab('history');
  await page.getByRole('button', { name: /%/ }).first().click();
  await stop('Result', 'logged');
  await press('common.done');

  await press('plan.title');
  await press('plans.kinds.spaced', 'radio');
  await back();
}

async function sitting({ page, named, press, back, close, tab, stop }: Steps) {
  await press('justRecite.title');
  await press('recite.record');
  await page.getByRole('timer').waitFor();
  await stop('JustRecite', 'recording');
  await press('sitting.darken');
  await stop('JustRecite', 'dark');
  await page.reload();
  await page.getByRole('tablist').waitFor();
  await exposeServices(page);
  // With its sitting forgotten, the take is one that has no place.
  await page.evaluate('services.library.sittings.paused().then(([{ id }]) => services.library.sittings.remove(id))');
  await press('unplaced.open');
  await stop('Unplaced');
  await press('home.discard');
  await page.getByRole('dialog').waitFor();
  await press('home.discard');

  const parts = ['67:1-12', '67:13-26', '67:27-30'].map((typed) => ({
    evidence: scriptedEvidence(parsePassage(typed), 900, ({ ayah }) => ayah % 9 === 2),
    durationMs: 104_000,
  }));
  await saveScripted(page, parts, 'al-mulk');
  await press('ownLookAlikes.title');
  await stop('OwnLookAlikes');
  await back();
  await tab('history');
  await page.getByRole('button', { name: /%/ }).first().click();
  await page.getByRole('button', { name: named('summary.byPage') }).waitFor();
  await stop('Result', 'sitting');
  await press('summary.byPage');
  await stop('Result', 'by-page');
  await close();
  await back();
}

async function lookBack({ page, number, press, back, close, tab, stop }: Steps) {
  await tab('history');
  await stop('history');
  await page.getByRole('button', { name: /%/ }).first().click({ delay: 800 });
  await stop('history', 'delete');
  await close();
  await press('report.open');
  await stop('Report');
  await press('report.term.name', 'radio');
  await stop('Report', 'term');
  await back();

  await tab('progress');
  await stop('progress');
  await page
    .getByRole('button', { name: new RegExp(`^${number(112)}`) })
    .first()
    .click();
  await stop('Surah');
  await back();
  await press('picker.lists.page', 'radio');
  const lastJuz = page.getByRole('button').filter({ hasText: new RegExp(`^${number(30)}$`) });
  await lastJuz.scrollIntoViewIfNeeded();
  await stop('progress', 'pages');
  await lastJuz.click();
  await stop('Juz');
  await press('progress.testJuz');
  await stop('Span');
  await back();
  await back();
}

async function listen({ press, back, close, tab, stop }: Steps) {
  await tab('listen');
  await stop('listen');
  await press('listen.repeatValue');
  await stop('listen', 'repeat');
  await close();
  await press('listen.reciterValue');
  await stop('listen', 'reciter');
  await close();
  await press('offline.title');
  await stop('listen', 'offline');
  await close();
  await press('listen.choose');
  await stop('ChooseAyahs');
  await back();
}

async function settings({ page, named, press, back, close, tab, stop }: Steps) {
  await tab('settings');
  await stop('settings');
  for (const sheet of ['language.title', 'settings.removeAudio', 'settings.erase'] as const) {
    await press(sheet);
    await stop('settings', sheet.replace(/^settings\.|\.title$/, ''));
    await close();
  }
  await page.getByText(named('settings.credits')).scrollIntoViewIfNeeded();
  await stop('settings', 'end');
  await press('selfCheck.title');
  await stop('SelfCheck');
  await back();
}

async function teach({ page, names, number, press, back, stop }: Steps) {
  await press('class.teach');
  await press('class.add');
  await page.getByRole('textbox').fill(`${names[0]}\n${names[0]} ${number(2)}`);
  await stop('AddPupils');
  await page.getByRole('button').last().click();
  await press('class.copyPlan');
  await page.getByRole('checkbox').last().click();
  await stop('CopyPlan');
  await back();
  await stop('Class');
  await page.getByRole('button', { name: names[0] }).first().click();
  await stop('Pupil');
  await back();
  await back();
}

async function family(steps: Steps) {
  const { page, names, press, back, close, tab, stop } = steps;
  await press('class.teach');
  await stop('Class', 'empty');
  await back();
  await press('profiles.add');
  await press('profiles.create');
  await stop('AddProfile');
  for (const [index, name] of names.entries()) await page.getByRole('textbox').nth(index).fill(name);
  await press('profiles.create');
  await press('profiles.switch');
  await stop('today', 'profiles');
  await close();

  await tab('settings');
  await press('profiles.title');
  await stop('Profiles');
  await page.getByRole('button', { name: names[0] }).click();
  await stop('Profile');
  await back();
  await back();

  await teach(steps);

  await press('backup.title');
  await stop('settings', 'backup');
  const [backup] = await Promise.all([page.waitForEvent('download'), press('backup.make')]);
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await press('backup.restoreTitle');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press('backup.choose')]);
  await chooser.setFiles(await backup.path());
  await page.getByRole('dialog').getByText(names[1]).waitFor();
  await stop('settings', 'restore');
}

async function voiceNotes({ page, named, names, press, back, close, tab, stop }: Steps) {
  // With no extension, since a Latin one would be taken for a missing translation.
  const note = (name: string, samples: Float32Array) => writeAudio(samples, name, ['-f', 'opus']);
  await page.reload();
  await tab('today');
  await exposeServices(page);
  await dropFiles(page, [
    note(names[0], recitation('112', { omit: '112:4:3' })),
    note(names[1], quiet(2)),
    tempFile(names.join(' '), ''),
  ]);
  await notesChecked(page, 3);
  await stop('Notes');
  await page.getByRole('checkbox').first().click();
  await press('notes.assign');
  await stop('Notes', 'whose');
  await page.getByRole('radio', { name: names[0], exact: true }).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await press('notes.review');
  await stop('Note');
  await press('notes.correct');
  await stop('Note', 'correct');
  await close();
  await press('notes.feedback');
  await stop('NoteFeedback');
  await back();
  await press('notes.next');
  await page.getByText(named('notes.unplacedDetail')).waitFor();
  await stop('Note', 'unplaced');
  await back();
  await back();
  await stop('today', 'notes');
}

/** From a first run on a device set to the language. Rejects if the app throws anything uncaught. */
export async function tour(url: string, language: Language, atStop: AtStop, options: BrowserOptions = {}) {
  const microphone = recitation('112', { omit: '112:3:2' });
  const browser = await openBrowser({ microphone, locale: LOCALES[language], serviceWorkers: 'block', ...options });
  const { page, context } = browser;
  const uncaught: Error[] = [];
  page.on('pageerror', (error) => uncaught.push(error));
  let releaseModel: () => void;
  const released = new Promise<void>((resolve) => (releaseModel = resolve));
  await context.route(/\.onnx/, (request) => released.then(() => request.continue()));
  try {
    const steps = stepsOn(page, language, atStop);
    await page.goto(url);
    await firstRun(steps, releaseModel);
    await read(steps);
    await recite(steps, microphone);
    for (const part of [plan, practise, teachersPlan, sitting, lookBack, listen, settings, family, voiceNotes])
      await part(steps);
  } finally {
    await browser.close();
  }
  if (uncaught[0]) throw uncaught[0];
}
