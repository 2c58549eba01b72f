import type { Page } from 'playwright-core';
import type { Evidence } from '../../src/grading';
import { ayahWords, passageAyahs, type AyahRef, type Passage } from '../../src/quran';

/** Finds the running app's services in React's tree, and names them `services` in the page. */
export const exposeServices = (page: Page) =>
  page.evaluate(`{
    const root = document.getElementById('root');
    const fibers = [root[Object.keys(root).find((key) => key.startsWith('__reactContainer'))].stateNode.current];
    for (const fiber of fibers) {
      if (fiber.memoizedProps?.value?.library) { window.services = fiber.memoizedProps.value; break; }
      fibers.push(...[fiber.child, fiber.sibling].filter(Boolean));
    }
  }`);

/** What the recogniser would find in a recitation that leaves out the first word of some ayahs. */
export function scriptedEvidence(passage: Passage, wordMs: number, slipsIn: (ayah: AyahRef) => boolean): Evidence {
  let ms = 0;
  const words = passageAyahs(passage).flatMap((ayah) => {
    const slips = slipsIn(ayah);
    return ayahWords(ayah.surah, ayah.ayah).map((_, index, all) => ({
      ...ayah,
      wordIndex: index + 1,
      span: slips && index === 0 && all.length > 1 ? null : [ms, (ms += wordMs)],
    }));
  });
  return { version: 1, passage, wordsHeard: words.length, clarity: 0.95, words, extras: [], drifts: [] };
}

/** Hands evidence to the app in place of the microphone and the model. Grading, saving and the screens are real. */
export const saveScripted = (page: Page, takes: { evidence: Evidence; durationMs: number }[], sittingId?: string) =>
  page.evaluate(
    async ({ takes, sittingId }) => {
      const { library } = window.services;
      for (const take of takes) {
        const { id } = await library.takes.begin(take.evidence.passage, {}, sittingId);
        await library.takes.save(id, { ...take, choices: {} });
      }
    },
    { takes, sittingId },
  );

/** As when the app is brought to the front on a later day. */
export async function wakeAt(page: Page, time: Date) {
  await page.clock.setSystemTime(time);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}
