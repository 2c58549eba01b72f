// What a take's grade means for the sitting: how far the reciter got, and whether it is kept.
import type { Choices, Grade, Mark } from '../grading/types';
import { compareAyahs, wordAfter, wordKey } from '../quran';
import { isLastTry } from './lesson';
import type { Outcome, TakeEnd } from './state';
import { isLessonStep, wordsOfStep, type Step } from './steps';
import { inSpan, wordsOfPassage } from './word-spans';

export interface Assessment extends Pick<Outcome, 'heard' | 'resumeAt' | 'slip'> {
  /** The end of the last word before `resumeAt`, which is where the next part's audio begins. */
  joinMs: number | null;
  /** The length of the last few words before the join, if they were right. The next part hears them again. */
  runUpMs: number;
}

const RUN_UP = { words: 3, maxMs: 10_000 };

export const NOTHING_HEARD: Assessment = { heard: false, resumeAt: null, slip: null, joinMs: null, runUpMs: 0 };

function runUpTo(joinMs: number | null, marks: readonly Mark[]): number {
  const upToJoin = marks.slice(0, marks.findLastIndex(({ segEndMs }) => segEndMs === joinMs) + 1);
  const words = upToJoin.slice(-RUN_UP.words);
  const startMs = words[0]?.segStartMs ?? null;
  if (joinMs === null || startMs === null || words.some(({ type }) => type !== 'ok')) return 0;
  return joinMs - startMs <= RUN_UP.maxMs ? joinMs - startMs : 0;
}

export function assess(step: Step, grade: Grade): Assessment {
  if (grade.status === 'unclear' || (step.kind === 'test' && grade.otherPassage)) return NOTHING_HEARD;
  const words = step.kind === 'open' ? wordsOfPassage(grade.passage) : wordsOfStep(step);
  // In practice steps, marks outside the step's words are ignored. A step that is saved is judged on all its marks.
  const isPractice = isLessonStep(step) && step.kind !== 'final';
  const marks = grade.marks.filter(
    (mark) => !isPractice || (inSpan(words, mark) && !(mark.added && wordKey(mark) === wordKey(words.last))),
  );
  const said = marks.filter(({ type, added }) => type !== 'missed' && !added);
  const lastSaid = said.at(-1);
  const next = lastSaid ? wordAfter(lastSaid) : words.first;
  const resumeAt = next && inSpan(words, next) ? { surah: next.surah, ayah: next.ayah } : null;
  const ends = said.flatMap((mark) => (resumeAt && compareAyahs(mark, resumeAt) >= 0 ? [] : (mark.segEndMs ?? [])));
  const joinMs = ends.length > 0 ? Math.max(...ends) : null;
  const slip = marks.find(({ type }) => type !== 'ok');
  return {
    heard: true,
    resumeAt,
    slip: slip ? { surah: slip.surah, ayah: slip.ayah, wordIndex: Math.max(1, slip.wordIndex) } : null,
    joinMs,
    runUpMs: runUpTo(joinMs, marks),
  };
}

/** `plain` is the take's grade with no choices. */
export function choicesFor(step: Step, end: TakeEnd, plain: Grade): Choices {
  if (step.kind === 'open') return { stoppedOnPurpose: true, ...(end === 'full' && { wholeAyahs: true }) };
  // A reciter who repeats the cue has recited the whole ayah, so its card may step up. That does not hold for an exam
  // question.
  const beganAfterCue = plain.status === 'graded' && plain.marks.find(({ added }) => !added)?.type === 'missed';
  const endedByApp = step.kind === 'test' && (end === 'paused' || end === 'full' || end === 'skipped');
  return {
    ...(step.cue && (beganAfterCue || (step.kind === 'test' && step.question)) && { givenWords: step.cue }),
    ...(endedByApp && { stoppedOnPurpose: true, wholeAyahs: true }),
  };
}

/** Of a lesson, only the last recitation is saved: the one that is right, or the last try. */
export function isKept(step: Step, end: TakeEnd, { heard, slip }: Assessment): boolean {
  if (!isLessonStep(step)) return true;
  return step.kind === 'final' && heard && (!slip || (end === 'finished' && isLastTry(step)));
}
