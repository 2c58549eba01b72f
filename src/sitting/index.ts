export { assess, choicesFor, isKept, NOTHING_HEARD } from './assess';
export { ayahsToPrefetch } from './help';
export { MAX_ROUNDS, roundsOf, type LessonStep } from './lesson';
export { MAX_SITTING_MS, newSitting, recordOf, restoredSitting, transition, type Transition } from './machine';
export { openingLength } from './opening';
export { isInCue } from './page';
export type * from './state';
export { canSkip, covers, isLessonStep, spansAfter, stepsOf, wordsOfStep, type Step, type Turn } from './steps';
export { inSpan } from './word-spans';
