import { compareAyahs, passageBetween, sameAyah, wordKey, type Passage, type WordRef } from '../quran';
import type { PageState } from './state';
import { samePassage, wordsOfStep, type Step } from './steps';

export const blankPage = (span: Passage, focus: WordRef): PageState => ({
  span,
  focus,
  passedBefore: 0,
  heard: new Set(),
  prompted: new Set(),
  mistakes: [],
  earlierMistakes: [],
});

/** The page at the start of a step. From one part of a span to the next it keeps what it showed. */
export function pageFor(step: Step | undefined, before: PageState | null): PageState | null {
  if (!step) return before;
  if (step.kind === 'open') return null;
  const { first } = wordsOfStep(step);
  // A lesson's last recitation starts an ayah before the lesson does.
  const wanted = compareAyahs(first, step.span.start) < 0 ? passageBetween(first, step.span.end) : step.span;
  const kept = before && samePassage(before.span, wanted) ? before : null;
  const page = blankPage(kept?.span ?? wanted, first);
  if (step.kind !== 'test') return page;
  const passedBefore = wordKey(first);
  if (!kept) return { ...page, passedBefore };
  return {
    ...page,
    passedBefore,
    prompted: new Set([...kept.prompted].filter((key) => key < passedBefore)),
    earlierMistakes: [...kept.earlierMistakes, ...kept.mistakes].filter((mark) => wordKey(mark) < passedBefore),
  };
}

/** It is one of the first words, which were given to say where the step starts. */
export function isInCue(step: Step | undefined, word: WordRef): boolean {
  if (!step || step.kind === 'open' || !step.cue) return false;
  return word.wordIndex <= step.cue && sameAyah(word, wordsOfStep(step).first);
}
