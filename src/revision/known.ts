import { MADINAH, runsOf, splitRange, wordsIn, type AyahRef } from '../quran';
import type { KnownAyah } from './cards';
import { addDays, type Day } from './days';

const LONGEST_SPREAD_DAYS = 35;
/** The share of a day's minutes that first tests may take. The rest is for lessons and for revision. */
const FIRST_TESTS_SHARE = 0.4;

/** Gives each ayah the day of its first test: whole passages in the order of the mushaf, from today on. */
export function spreadKnown(ayahs: readonly AyahRef[], today: Day, minutes: number, pace: number): KnownAyah[] {
  // The bundled mushaf's pages for everyone, since no card may depend on the choice of mushaf.
  const passages = runsOf(ayahs).flatMap((run) => splitRange(run, MADINAH));
  const allWords = passages.reduce((sum, passage) => sum + wordsIn(passage), 0);
  const wordsADay = Math.max((minutes * 60 * FIRST_TESTS_SHARE) / pace, allWords / LONGEST_SPREAD_DAYS);
  const known: KnownAyah[] = [];
  let words = 0;
  for (const passage of passages) {
    const dueDate = addDays(today, Math.floor(words / wordsADay));
    for (let ayahIndex = passage.startIndex; ayahIndex <= passage.endIndex; ayahIndex++)
      known.push({ ayahIndex, dueDate, tickedAt: 0 });
    words += wordsIn(passage);
  }
  return known;
}
