// An outcome in words, for the CSV and the HTML report.
import { groupMistakes, type Graded } from '../grading';
import { ayahWords, everydayWords, formatPassage, getSurah, type Passage } from '../quran';
import type { Outcome } from './outcome';

export const MISTAKE_TYPES = ['wrong', 'missed', 'extra'] as const;

export interface Mistake {
  type: (typeof MISTAKE_TYPES)[number];
  /** Such as `Missed 112:4 word 2`. */
  label: string;
  /** In everyday spelling, which needs no special font. Empty for a whole ayah. */
  words: string;
  heard: string | null;
}

/** A whole ayah that was skipped, added or said out of order is one mistake. */
export function listMistakes(graded: Graded): Mistake[] {
  return groupMistakes(graded).map((marks): Mistake => {
    const { surah, ayah, wordIndex, type, heard, outOfOrder } = marks[0]!;
    const place = `${surah}:${ayah}`;
    if (type === 'extra') {
      const label = `Extra ${place} ${wordIndex > 0 ? `after word ${wordIndex}` : 'at the start'}`;
      return { type, label, words: marks.map((mark) => mark.heard).join(' '), heard: null };
    }
    if (outOfOrder) return { type: 'wrong', label: `Out of order ${place}`, words: '', heard: null };
    const words = everydayWords(surah, ayah)[wordIndex - 1] ?? '';
    if (type === 'wrong') return { type, label: `Wrong ${place} word ${wordIndex}`, words, heard };
    return marks.length === ayahWords(surah, ayah).length
      ? { type: 'missed', label: `Missed all of ${place}`, words: '', heard: null }
      : { type: 'missed', label: `Missed ${place} word ${wordIndex}`, words, heard: null };
  });
}

/** `Al-Ikhlas 112:1-4`, or `Al-Ikhlas to An-Nas 112:1-114:6`. */
export function passageName(passage: Passage): string {
  const names = new Set([passage.start, passage.end].map(({ surah }) => getSurah(surah).nameTranslit));
  return `${[...names].join(' to ')} ${formatPassage(passage)}`;
}

/** What the reader must know besides the marks, or nothing. */
export function remark(outcome: Outcome): string {
  if (outcome.status !== 'graded') return outcome.message;
  if (outcome.otherPassage) return 'This does not sound like that passage.';
  if (outcome.stoppedEarly) return 'The recording ends before the passage does.';
  const others = outcome.alsoFits?.map(({ surah, ayah }) => `${surah}:${ayah}`).join(', ');
  return others ? `It could also begin at ${others}.` : '';
}
