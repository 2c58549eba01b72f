import type { Graded, Mark } from '../grading';
import { everydayWords } from '../quran';

/** Of the ayah's letters. */
const MAX_SHARE_LACKING = 0.2;
const MAX_WORDS_MISSED = 3;

const lettersOf = ({ surah, ayah, wordIndex }: Mark) => everydayWords(surah, ayah)[wordIndex - 1]?.length ?? 0;

/** A word that is cut short is heard as a shorter one. A misheard word of full length lacks nothing. */
const lettersLacking = (mark: Mark) =>
  mark.type === 'ok' ? 0 : Math.max(0, lettersOf(mark) - (mark.heard ?? '').length);

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

/** Whether a reference recording lacks more of its ayah than the grader's own errors could explain. */
export function lacksText({ marks, otherPassage }: Graded): boolean {
  const words = marks.filter((mark) => mark.type !== 'extra');
  return (
    // An ayah of one word counts as another passage as soon as that word is misheard.
    (otherPassage && words.length > 1) ||
    words.filter((mark) => mark.type === 'missed').length > MAX_WORDS_MISSED ||
    sum(words.map(lettersLacking)) > MAX_SHARE_LACKING * sum(words.map(lettersOf))
  );
}
