import type { Page } from 'playwright-core';
import { ayahIndex, TOTAL_AYAHS } from '../../src/quran';
import { DEFAULT_PLANS } from '../../src/revision';

/** The surah from which each knows the rest, and their mistakes in each portion that the teacher has heard today. */
const PUPILS: [name: string, knowsFrom: number, mistakes: number[]][] = [
  ['Aisha', 78, [0, 1]],
  ['Bilal', 93, [3]],
  ['Hamza', 67, []],
  ['Maryam', 46, [1, 2]],
  ['Safiyya', 87, [0]],
  ['Yusuf', 58, []],
  ['Zaid', 99, [0, 0]],
];

/** A small class on sabaq, sabqi and manzil, part of the way through its day. It needs `exposeServices`. */
export async function giveSampleClass(page: Page): Promise<void> {
  const pupils = PUPILS.map(([name, surah, mistakes]) => {
    const first = ayahIndex(surah, 1);
    return { name, mistakes, known: Array.from({ length: TOTAL_AYAHS - first }, (_, i) => first + i) };
  });
  await page.evaluate(
    async ({ pupils, plan }) => {
      const { household, texts } = window.services;
      const { mushaf } = texts.current;
      await household.addMany(pupils.map(({ name }) => name));
      for (const [index, pupil] of pupils.entries()) {
        await household.withLibrary(household.profiles[index].id, async (library) => {
          await library.setKnown(pupil.known);
          await library.setPlan({ plan });
          const { day, work } = await library.today(mushaf);
          for (const [place, count] of pupil.mistakes.entries()) {
            const { passages } = work.portions[place];
            const mistakes = Array.from({ length: count }, (_, i) => ({ ...passages[0].start, wordIndex: i + 1 }));
            await library.logbook.add({ passages, day, mistakes, prompts: [] }, mushaf);
          }
        });
      }
    },
    { pupils, plan: DEFAULT_PLANS.sabaq },
  );
}
