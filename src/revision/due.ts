import { ayahWords, compareAyahs, MAX_PASSAGE_AYAHS, MAX_RECORDING_SECONDS, passageIn, type Passage } from '../quran';
import type { Card } from './cards';
import { addDays, type Day } from './days';

/** The pace of a slow, measured recitation: the whole Quran in about 43 hours. */
const SLOW_SECONDS_A_WORD = 2;
export const MAX_PASSAGE_WORDS = MAX_RECORDING_SECONDS / SLOW_SECONDS_A_WORD;

export interface DuePassage extends Passage {
  /** Of its longest-waiting ayah. */
  dueDate: Day;
}

type Schedule = readonly Pick<Card, 'surah' | 'ayah' | 'dueDate'>[];

/** Runs of due ayahs, cut to fit one recording. The longest-waiting comes first. */
export function duePassages(cards: Schedule, day: Day): DuePassage[] {
  const due = cards.filter(({ dueDate }) => dueDate <= day).sort(compareAyahs);
  const passages: DuePassage[] = [];
  let wordsInLast = 0;
  for (const { surah, ayah, dueDate } of due) {
    const words = ayahWords(surah, ayah).length;
    const last = passages.at(-1);
    const follows = last?.end.surah === surah && last.end.ayah === ayah - 1;
    if (follows && ayah - last.start.ayah < MAX_PASSAGE_AYAHS && wordsInLast + words <= MAX_PASSAGE_WORDS) {
      last.end.ayah = ayah;
      if (dueDate < last.dueDate) last.dueDate = dueDate;
      wordsInLast += words;
    } else {
      passages.push({ ...passageIn(surah, ayah), dueDate });
      wordsInLast = words;
    }
  }
  // Ties are spelled out because Hermes does not promise a stable sort.
  const byDate = (a: DuePassage, b: DuePassage) => Number(a.dueDate > b.dueDate) - Number(a.dueDate < b.dueDate);
  return passages.sort((a, b) => byDate(a, b) || compareAyahs(a.start, b.start));
}

/** What will be first on the list on each of the coming days, if nothing is recited meanwhile. */
export function forecast(cards: Schedule, from: Day, days: number): { day: Day; passage: DuePassage | null }[] {
  return Array.from({ length: days }, (_, offset) => {
    const day = addDays(from, offset);
    return { day, passage: duePassages(cards, day)[0] ?? null };
  });
}
