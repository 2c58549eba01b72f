import type { Graded, Mark } from '../grading';
import { everydayWords } from '../quran';
import type { Recording } from './word-times';

/** The largest share of an ayah's letters that may be missing. */
const MAX_SHARE_LACKING = 0.2;
const MAX_WORDS_MISSED = 3;
/** A last word that is quicker than this was cut short. It is twice the pace of a juz in half an hour. */
const MIN_MS_A_LETTER = 80;
/** About three steps of 16-bit audio. */
const DIGITAL_SILENCE = 1e-4;

const lettersOf = ({ surah, ayah, wordIndex }: Mark) => everydayWords(surah, ayah)[wordIndex - 1]?.length ?? 0;

/** A word that is cut short is heard as a shorter one. A misheard word of full length lacks nothing. */
const lettersLacking = (mark: Mark) =>
  mark.type === 'ok' ? 0 : Math.max(0, lettersOf(mark) - (mark.heard ?? '').length);

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

/** The grader forgives a take that is stopped within its last word. A reference must hold that word too. */
function endsWithin(word: Mark, { samples, sampleRate }: Recording): boolean {
  const soundEndMs = (1000 * samples.findLastIndex((sample) => Math.abs(sample) > DIGITAL_SILENCE)) / sampleRate;
  return soundEndMs - (word.segStartMs ?? 0) < MIN_MS_A_LETTER * lettersOf(word);
}

/** Whether a reference recording lacks more of its ayah than the grader's own errors could explain. */
export function lacksText({ marks, otherPassage }: Graded, recording: Recording): boolean {
  const words = marks.filter((mark) => mark.type !== 'extra');
  const [first, last] = [words[0]!, words.at(-1)!];
  return (
    first.type === 'missed' ||
    last.type === 'missed' ||
    endsWithin(last, recording) ||
    // An ayah of one word counts as another passage as soon as that word is misheard.
    (otherPassage && words.length > 1) ||
    words.filter((mark) => mark.type === 'missed').length > MAX_WORDS_MISSED ||
    sum(words.map(lettersLacking)) > MAX_SHARE_LACKING * sum(words.map(lettersOf))
  );
}
