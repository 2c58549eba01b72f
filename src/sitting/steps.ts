import {
  indexOfAyah,
  inPassage,
  passageBetween,
  sameAyah,
  splitPassage,
  type AyahRef,
  type Mushaf,
  type Passage,
} from '../quran';
import { lessonSteps, type LessonStep } from './lesson';
import { cueLength } from './opening';
import { wordsOfPassage, type WordSpan } from './word-spans';

/** One thing that a sitting is asked to do. The passage may be of any length, but a lesson must fit one recitation. */
export interface Turn {
  passage: Passage;
  /** As an examiner asks: only this many opening words are given, and the passage is not named. */
  opening?: number;
  /** It is taught, and tested only at the end. */
  lesson?: boolean;
}

/** A part that is saved as one recitation. */
export interface TestStep {
  kind: 'test';
  passage: Passage;
  /** The unbroken text that it is a part of, which is what the page shows. */
  span: Passage;
  /** This many of its first words are given, to say where it starts. */
  cue?: number;
  /** The cue is an examiner's question. */
  question?: boolean;
}

/** Whatever is recited, wherever it is from. */
interface OpenStep {
  kind: 'open';
}

/** Plain data, since a paused sitting's steps are stored. */
export type Step = TestStep | OpenStep | LessonStep;

export const isLessonStep = (step: Step | undefined): step is LessonStep =>
  step !== undefined && step.kind !== 'test' && step.kind !== 'open';

export const wordsOfStep = (step: TestStep | LessonStep): WordSpan =>
  step.kind === 'test' ? wordsOfPassage(step.passage) : step.words;

export const samePassage = (a: Passage, b: Passage): boolean => sameAyah(a.start, b.start) && sameAyah(a.end, b.end);

/** How many other spans and lessons come after the current step's. */
export function spansAfter(steps: readonly Step[]): number {
  const spans = steps.flatMap((step) => (step.kind === 'open' ? [] : [step.span]));
  return spans.filter((span, index) => !samePassage(span, spans[index - 1] ?? span)).length;
}

export const canSkip = ({ steps }: { steps: readonly Step[] }): boolean =>
  isLessonStep(steps[0]) || spansAfter(steps) > 0;

/** Whether each of `steps` ends within one of the `planned` ones. */
export const covers = (planned: readonly Step[], steps: readonly Step[]): boolean =>
  steps.every((step) =>
    planned.some((other) =>
      step.kind === 'open' || other.kind === 'open'
        ? step.kind === other.kind
        : inPassage(other.span, wordsOfStep(step).last),
    ),
  );

const adjoins = (before: Passage, after: Passage) => indexOfAyah(before.end) + 1 === indexOfAyah(after.start);

/** Whether the next step continues this one's text, so that the reciter goes on with no cue. */
export const runsInto = (step: Step | undefined, next: Step | undefined): boolean =>
  step?.kind === 'test' && next?.kind === 'test' && !next.cue && adjoins(step.passage, next.passage);

/** What is left of a part, from one of its ayahs on. */
export const restOf = ({ passage, span }: TestStep, from: AyahRef): TestStep => ({
  kind: 'test',
  passage: passageBetween(from, passage.end),
  span,
});

export const withCue = (step: TestStep): TestStep => ({ ...step, cue: step.cue ?? cueLength(step.passage.start) });

/** Turns that follow on in the text become one span. */
function spansOf(turns: readonly Turn[], mushaf: Mushaf): (Turn & { parts: Passage[] })[] {
  const spans: (Turn & { parts: Passage[] })[] = [];
  const isPlain = ({ opening, lesson }: Turn) => !opening && !lesson;
  for (const turn of turns) {
    const last = spans.at(-1);
    const parts = splitPassage(turn.passage, mushaf);
    if (last && isPlain(last) && isPlain(turn) && adjoins(last.passage, turn.passage)) {
      last.passage = passageBetween(last.passage.start, turn.passage.end);
      last.parts.push(...parts);
    } else spans.push({ ...turn, parts });
  }
  return spans;
}

/** With no turns, the app finds the place. */
export function stepsOf(turns: readonly Turn[], mushaf: Mushaf, isMemorised: (ayah: AyahRef) => boolean): Step[] {
  if (turns.length === 0) return [{ kind: 'open' }];
  return spansOf(turns, mushaf).flatMap(({ passage: span, parts, opening, lesson }, index): Step[] => {
    if (lesson) return lessonSteps(span, isMemorised);
    return parts.map((passage, part) => {
      const step: TestStep = { kind: 'test', passage, span };
      if (part > 0) return step;
      if (opening) return { ...step, cue: opening, question: true };
      return index > 0 ? withCue(step) : step;
    });
  });
}
