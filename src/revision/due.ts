import {
  indexOfAyah,
  MADINAH,
  passageAt,
  splitRange,
  wordsIn,
  type AyahIndex,
  type IndexRange,
  type Passage,
} from '../quran';
import type { Card } from './cards';
import { addDays, dayNumber, memoised, type Day } from './days';

/** How long an ayah counts as a recent lesson: about the time that its first steps take. */
const RECENT_DAYS = 21;
/**
 * By step: days added to how overdue an ayah is. Weak ayahs come first, yet a long-overdue strong one can pass them.
 */
const PRIORITY_DAYS = [14, 10, 5];
/** An untested ayah may be weak or strong, so it goes between the two. */
const UNTESTED_AS_STEP = 1;
/** Two due runs with at most this many words between them are joined, since that is quicker than starting again. */
const MAX_GAP_WORDS = 40;

export type ScheduledAyah = Omit<Card, 'movedOn' | 'startedOn' | 'revisedOn'>;

export interface DuePassage extends Passage {
  /** The earliest due date among its ayahs. */
  dueDate: Day;
  part: 'recent' | 'older';
  /** It holds an ayah that is known but has never been recited. */
  untested: boolean;
}

type Run = IndexRange & Pick<DuePassage, 'part'>;

/** The test of whether an ayah is a recent lesson on that day. */
export function recentOn(day: Day): (card: ScheduledAyah) => boolean {
  const since = addDays(day, -RECENT_DAYS);
  return ({ learntOn }) => learntOn !== null && learntOn >= since;
}

/**
 * Runs of due ayahs within a surah, cut to fit one recording. Recent lessons fade fastest, so they lead, and within each
 * part the weakest and most overdue come first. Give the cards in the order of the mushaf.
 */
export function duePassages(cards: readonly ScheduledAyah[], day: Day, mushaf = MADINAH): DuePassage[] {
  const isRecent = recentOn(day);
  const due = new Map<AyahIndex, ScheduledAyah>();
  const runs: Run[] = [];
  let open: Run | undefined;
  let previous: ScheduledAyah | undefined;
  for (const card of cards) {
    if (card.surah !== previous?.surah || card.ayah !== previous.ayah + 1) open = undefined;
    previous = card;
    const part = isRecent(card) ? 'recent' : 'older';
    if (part !== open?.part) open = undefined;
    if (card.dueDate > day) {
      if (part === 'recent' || card.lastReviewed === day) open = undefined;
      continue;
    }
    const index = indexOfAyah(card);
    due.set(index, card);
    if (open && wordsIn({ startIndex: open.endIndex + 1, endIndex: index - 1 }) <= MAX_GAP_WORDS) open.endIndex = index;
    else runs.push((open = { startIndex: index, endIndex: index, part }));
  }

  const daysOverdue = memoised((dueDate: Day) => dayNumber(day) - dayNumber(dueDate));
  function withUrgency({ startIndex, endIndex }: IndexRange, part: Run['part']) {
    const found = { urgency: 0, startIndex: Infinity, endIndex, dueDate: day, part, untested: false };
    for (let index = startIndex; index <= endIndex; index++) {
      const card = due.get(index);
      if (!card) continue;
      const untested = card.lastReviewed === null;
      const priorityDays = PRIORITY_DAYS[untested ? UNTESTED_AS_STEP : card.step] ?? 0;
      found.urgency = Math.max(found.urgency, daysOverdue(card.dueDate) + priorityDays);
      found.startIndex = Math.min(found.startIndex, index);
      found.endIndex = index;
      found.untested ||= untested;
      if (card.dueDate < found.dueDate) found.dueDate = card.dueDate;
    }
    return found;
  }

  return runs
    .flatMap((run) => splitRange(run, mushaf).map((range) => withUrgency(range, run.part)))
    .filter(({ startIndex }) => startIndex !== Infinity)
    .sort(
      (a, b) =>
        Number(b.part === 'recent') - Number(a.part === 'recent') ||
        b.urgency - a.urgency ||
        a.startIndex - b.startIndex,
    )
    .map(({ dueDate, part, untested, ...range }) => ({ ...passageAt(range), dueDate, part, untested }));
}

/** What will have waited longest on each of the coming days, if nothing is recited meanwhile. */
export function forecast(
  cards: readonly ScheduledAyah[],
  from: Day,
  days: number,
  mushaf = MADINAH,
): { day: Day; passage: DuePassage | null }[] {
  return Array.from({ length: days }, (_, offset) => {
    const day = addDays(from, offset);
    const [first = null] = duePassages(cards, day, mushaf).sort(
      (a, b) => dayNumber(a.dueDate) - dayNumber(b.dueDate) || indexOfAyah(a.start) - indexOfAyah(b.start),
    );
    return { day, passage: first };
  });
}
