import type { JudgedMark } from '../../grading';
import { isDone, needsChecking, type Note, type Recitation } from '../../storage';

const WORDS_AROUND = 2;
const MARGIN_MS = 250;
/** Words that were said out of order can be minutes apart. */
const LONGEST_MS = 30_000;

const wasHeard = ({ segStartMs, segEndMs }: JudgedMark) => segStartMs !== null && segEndMs !== null;

/** The stretch of the recording that holds a mistake's marks and a few words on each side. */
export function stretchAround(group: readonly JudgedMark[], { grade, durationMs }: Recitation) {
  const neighbours = (marks: JudgedMark[]) => marks.filter((mark) => mark.type !== 'missed' && wasHeard(mark));
  const before = neighbours(grade.marks.slice(0, grade.marks.indexOf(group[0]!))).slice(-WORDS_AROUND);
  const after = neighbours(grade.marks.slice(grade.marks.indexOf(group.at(-1)!) + 1)).slice(0, WORDS_AROUND);
  const own = group.filter(wasHeard);
  const starts = [...before, ...own, ...after].map(({ segStartMs }) => segStartMs!);
  const ends = [...before, ...own, ...after].map(({ segEndMs }) => segEndMs!);
  // A word that is missed at an edge may still have been said there.
  const reach = (side: JudgedMark[]) => (side.length + own.length > 0 ? MARGIN_MS : 8 * MARGIN_MS);
  const earliest = starts.length > 0 ? Math.min(...starts) - reach(before) : 0;
  const anchor = own[0]?.segStartMs ?? before.at(-1)?.segEndMs ?? 0;
  const startMs = Math.max(0, earliest, anchor - LONGEST_MS / 2);
  return { startMs, endMs: Math.min(durationMs, Math.max(0, ...ends) + reach(after), startMs + LONGEST_MS) };
}

export const awaitsReview = (note: Note): boolean => note.status !== 'failed' && !needsChecking(note) && !isDone(note);

/** The next note that awaits review. At the end of the list it wraps around. */
export function noteAfter(id: string, notes: readonly Note[]): Note | undefined {
  const index = notes.findIndex((note) => note.id === id);
  return [...notes.slice(index + 1), ...notes.slice(0, Math.max(0, index))].find(awaitsReview);
}
