import { ayahAt, ayahCount, passagesOf, wordsAt, type AyahIndex, type Mushaf, type Passage } from '../quran';
import { INTERVAL_DAYS } from './cards';
import { addDays, type Day } from './days';
import { learningOrder, SECONDS_TO_LEARN_A_WORD, wordsOf, type Goal } from './goal';

/** The lesson's share of a day's minutes. If the goal has a date, the lesson also takes whatever revision leaves. */
const LESSON_SHARE = 1 / 3;
/** About a line of the mushaf. */
const SHORT_AYAH_WORDS = 9;
/** A lesson grows by up to this share to finish its surah. */
const OVERRUN_SHARE = 1 / 4;
/** With the pauses between passages, and a mistake now and then. */
const SECONDS_TO_REVISE_A_WORD = 2;

export interface Lesson {
  state: 'ready' | 'done' | 'paused';
  /** What is left of it. */
  passages: Passage[];
  seconds: number;
}

export const secondsForLesson = (budget: number, spare: number): number =>
  Math.floor(Math.max(budget * LESSON_SHARE, spare));

const isOneShortAyah = (ayahs: readonly AyahIndex[]) => ayahs.length === 1 && wordsOf(ayahs) <= SHORT_AYAH_WORDS;

/**
 * The next ayahs to learn: at least one, and up to `most` words. It stops at a surah's end, unless it must reach
 * `needed` words. A short remainder of a surah is never a lesson of its own.
 */
export function nextLesson(unlearnt: readonly AyahIndex[], most: number, needed: number | null): AyahIndex[] {
  const lesson: AyahIndex[] = [];
  let words = 0;
  let surah = 0;
  for (const index of unlearnt) {
    const opensSurah = ayahAt(index).surah !== surah;
    const full = (needed === null ? opensSurah : words >= needed) || words + wordsAt(index) > most;
    const isLeftover = opensSurah && isOneShortAyah(lesson);
    if (lesson.length > 0 && full && !isLeftover) break;
    lesson.push(index);
    words += wordsAt(index);
    surah = ayahAt(index).surah;
  }
  if (lesson.length === unlearnt.length) return lesson;
  const rest = unlearnt
    .slice(lesson.length, lesson.length + ayahCount(surah))
    .filter((index) => ayahAt(index).surah === surah);
  return isOneShortAyah(rest) || wordsOf(rest) <= words * OVERRUN_SHARE ? [...lesson, ...rest] : lesson;
}

/** An ayah that is too long for one day gets the time there is, and stays the lesson until it is learnt. */
export function lessonProgress(
  ayahs: readonly AyahIndex[],
  allowedSeconds: number,
  isLearnt: (index: AyahIndex) => boolean,
  mushaf: Mushaf,
) {
  const left = ayahs.filter((index) => !isLearnt(index));
  const seconds = Math.min(allowedSeconds, wordsOf(ayahs) * SECONDS_TO_LEARN_A_WORD);
  const secondsLeft = Math.round((seconds * wordsOf(left)) / wordsOf(ayahs));
  const lesson: Lesson = {
    state: left.length > 0 ? 'ready' : 'done',
    passages: passagesOf(left.map(ayahAt), mushaf),
    seconds: secondsLeft,
  };
  return { lesson, secondsDone: seconds - secondsLeft };
}

/** How often an ayah is due in so many days after it was learnt. */
function revisionsWithin(days: number): number {
  let count = 0;
  for (let day = 0; (day += INTERVAL_DAYS[Math.min(count, INTERVAL_DAYS.length - 1)]!) <= days;) count++;
  return count;
}

/** The earliest date by which the goal can be reached. The last day has the most revision, so it sets the limit. */
export function earliestDate(goal: Goal, today: Day, minutes: number, isLearnt: (index: AyahIndex) => boolean): Day {
  const words = wordsOf(learningOrder(goal).filter((index) => !isLearnt(index)));
  for (let lastDay = 0; ; lastDay++) {
    const withRevision = SECONDS_TO_LEARN_A_WORD + revisionsWithin(lastDay) * SECONDS_TO_REVISE_A_WORD;
    const secondsAWord = Math.min(withRevision, SECONDS_TO_LEARN_A_WORD / LESSON_SHARE);
    if (words * secondsAWord <= (lastDay + 1) * minutes * 60) return addDays(today, lastDay);
  }
}
