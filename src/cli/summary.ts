// An outcome in words, for the text, the CSV and the HTML report.
import { groupMistakes, type Graded, type JudgedMark } from '../grading';
import { ayahWords, formatPassage, getSurah, type AyahRef, type Passage } from '../quran';
import type { Checked, Outcome } from './outcome';

export const MISTAKE_TYPES = ['wrong', 'missed', 'extra'] as const;

/** One line about a word, or about all the words of one mistake. */
export interface Finding {
  /** The first, if there are several. */
  mark: JudgedMark;
  /** Such as `Missed` or `Out of order`. */
  kind: string;
  /** Such as `112:4 word 2` or `all of 113:3`. */
  place: string;
  /** It is about the one word of the text that `mark` names. */
  isOneWord: boolean;
  /** What was said instead, or added. */
  heard: string | null;
}

export const numbered = ({ surah, ayah }: AyahRef): string => `${surah}:${ayah}`;

/** `Al-Ikhlas 112:1-4`, or `Al-Ikhlas to An-Nas 112:1-114:6`. */
function passageName(passage: Passage): string {
  const names = new Set([passage.start, passage.end].map(({ surah }) => getSurah(surah).nameTranslit));
  return `${[...names].join(' to ')} ${formatPassage(passage)}`;
}

export function passageNames(outcome: Outcome): string {
  const parts = outcome.status === 'graded' ? outcome.parts : [outcome];
  return parts.map(({ passage }) => (passage ? passageName(passage) : '')).join('; ');
}

function aboutWord(mark: JudgedMark, kind: string): Finding {
  const heard = mark.type === 'wrong' ? mark.heard : null;
  return { mark, kind, place: `${numbered(mark)} word ${mark.wordIndex}`, isOneWord: true, heard };
}

/** A whole ayah that was skipped, added or said out of order is one mistake. */
export function listMistakes(graded: Graded): Finding[] {
  return groupMistakes(graded).map((marks) => {
    const mark = marks[0]!;
    const ayah = numbered(mark);
    const stretch = { mark, isOneWord: false, heard: null };
    if (mark.type === 'extra') {
      const place = `${ayah} ${mark.wordIndex > 0 ? `after word ${mark.wordIndex}` : 'at the start'}`;
      const source = graded.added.find(({ markKeys }) => markKeys.includes(mark.markKey))?.source;
      return source
        ? { ...stretch, kind: 'Extra', place: `${place}, from ${passageName(source)}` }
        : { ...stretch, kind: 'Extra', place, heard: marks.map(({ heard }) => heard).join(' ') };
    }
    if (mark.outOfOrder) return { ...stretch, kind: 'Out of order', place: ayah };
    if (mark.type === 'wrong') return aboutWord(mark, 'Wrong');
    const isWholeAyah = marks.length === ayahWords(mark.surah, mark.ayah).length;
    return isWholeAyah ? { ...stretch, kind: 'Missed', place: `all of ${ayah}` } : aboutWord(mark, 'Missed');
  });
}

/** What can be said of a word that counts as right. None lowers the score. */
export const NOTE_KINDS = ['ending', 'vowel', 'unsure'] as const;

export function kindOf(mark: JudgedMark): JudgedMark['type'] | (typeof NOTE_KINDS)[number] {
  if (mark.type !== 'ok') return mark.type;
  return mark.endingWrong ? 'ending' : mark.vowelWrong ? 'vowel' : mark.unsure ? 'unsure' : 'ok';
}

export const capitalised = (word: string): string => word.charAt(0).toUpperCase() + word.slice(1);

/** The words that count as right, but have a note or were corrected. */
export function listNotes({ marks }: Graded): Finding[] {
  return marks
    .filter((mark) => mark.type === 'ok' && (kindOf(mark) !== 'ok' || mark.corrected))
    .map((mark) => aboutWord(mark, kindOf(mark) === 'ok' ? 'Corrected' : capitalised(kindOf(mark))));
}

/** What the reader must know besides the marks, or nothing. */
export function remark(outcome: Outcome): string {
  if (outcome.status !== 'graded') return outcome.message;
  return doubtsAbout(outcome).join(' ');
}

/** Why the passage that was graded may not be the one that was meant. */
export function doubtsAbout({ otherPassage, stoppedEarly, alsoFits }: Checked): string[] {
  if (otherPassage) return ['This does not sound like that passage. Check the surah and the ayahs.'];
  return [
    stoppedEarly && 'The recording ends before the passage does.',
    alsoFits?.length && `It could also begin at ${alsoFits.map(numbered).join(', ')}. If so, name the passage.`,
  ].filter((doubt) => typeof doubt === 'string');
}
