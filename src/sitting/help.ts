// The help that the app gives during a take: prompts, and the tone and the correct phrase after a mistake.
import {
  ayahAt,
  everydayWords,
  indexOfAyah,
  passageAyahs,
  sameAyah,
  wordAfter,
  wordKey,
  type AyahRef,
  type WordRef,
} from '../quran';
import { noteHelp, play } from './actions';
import { isInCue } from './page';
import type { Draft, LiveMistake, Sitting } from './state';
import { isLessonStep, wordsOfStep } from './steps';
import { inSpan, phraseAround, wordsOfAyah, wordsOfPassage } from './word-spans';

/** The silence after which a prompt is given. A learner's breath takes up to three seconds. */
const STUCK_MS = 5000;
const MAX_PROMPTS_IN_SILENCE = 3;
/** Heard alone, a word as short as من or إن reminds nobody, so the next one is said with it. */
const SHORT_WORD_LETTERS = 3;
/** After the mistake tone, the correct phrase is played once the reciter has been silent for this long. */
const GAVE_UP_MS = 2500;
/** If the reciter carries on for this long after the tone, the phrase is played at their next breath. */
const WENT_ON_MS = 5000;
/**
 * How long a tapped prompt waits for its audio. A single test prefetches none, which would tell the server what is
 * tested.
 */
const TAP_WAIT_MS = 1000;
const MAX_AYAHS_AHEAD = 200;
export const BREATH_MS = 240;

const isShort = ({ surah, ayah, wordIndex }: WordRef) =>
  (everydayWords(surah, ayah)[wordIndex - 1] ?? '').length <= SHORT_WORD_LETTERS;

/** Gives the next word that has not been given yet, so a second prompt gives more. */
export function prompt(draft: Draft, { tapped = false } = {}): void {
  const { take, page, options } = draft;
  const [step] = draft.steps;
  if (!take?.next || take.end || !page || !step || draft.phase.name !== 'running') return;
  const words = step.kind === 'open' ? wordsOfPassage(page.span) : wordsOfStep(step);
  let first: WordRef | null = take.next;
  while (first && (isInCue(step, first) || page.prompted.has(wordKey(first)))) first = wordAfter(first);
  draft.take = { ...take, helpedAtMs: take.atMs, promptsInSilence: take.promptsInSilence + 1 };
  if (!first || !inSpan(words, first)) return;

  const second = options.spokenHelp && isShort(first) ? wordAfter(first) : null;
  const given = second && sameAyah(second, first) && inSpan(words, second) ? [first, second] : [first];
  draft.page = { ...page, prompted: new Set([...page.prompted, ...given.map(wordKey)]) };
  noteHelp(draft, [first], given);
  const from = sameAyah(take.next, first) ? take.next.wordIndex : 1;
  if (options.spokenHelp)
    play(draft, [wordsOfAyah(first, from, first.wordIndex + given.length - 1)], tapped ? TAP_WAIT_MS : 0);
  else draft.effects.push({ type: 'announce', word: first });
}

const nameOf = (mark: LiveMistake) => `${wordKey(mark)} ${mark.type === 'extra'}`;

/** Signals each mistake once, when it is settled. A lesson waits for the end of the try instead. */
export function signalMistakes(draft: Draft, before: readonly LiveMistake[], now: readonly LiveMistake[]): void {
  const { take, options } = draft;
  if (!take || draft.phase.name !== 'running') return;
  const known = new Set(before.map(nameOf));
  const fresh = now.find((mark) => !known.has(nameOf(mark)));
  const { signalled } = take;
  const uncorrected = signalled && now.some((mark) => wordKey(mark) === wordKey(signalled.word)) ? signalled : null;
  draft.take = { ...take, signalled: uncorrected };
  if (!fresh) return;
  if (options.vibrateOnMistake) draft.effects.push({ type: 'vibrate' });
  if (!options.soundOnMistake || isLessonStep(draft.steps[0]) || uncorrected) return;
  const { surah, ayah, wordIndex } = fresh;
  draft.take = { ...take, signalled: { word: { surah, ayah, wordIndex }, atMs: take.atMs } };
  if (!draft.sound) draft.effects.push({ type: 'signal' });
}

const promptsByItself = ({ options, handsFree }: Sitting) =>
  options.promptOnSilence || (options.spokenHelp && handsFree);

/**
 * Gives a prompt or the correct phrase when one is due. It waits for a pause, since the app cannot listen while it
 * plays.
 */
export function helpIfDue(draft: Draft): void {
  const { take } = draft;
  if (!take || take.end || draft.sound || draft.phase.name !== 'running') return;
  const { signalled, atMs, quietMs, next } = take;
  if (signalled) {
    const sinceMs = atMs - signalled.atMs;
    const wentBack = next !== null && wordKey(next) <= wordKey(signalled.word);
    const gaveUp = Math.min(quietMs, sinceMs) >= GAVE_UP_MS;
    // While the reciter is repeating from before the word, the wait starts again, which leaves time to grade the
    // correction.
    if (wentBack && quietMs < BREATH_MS) draft.take = { ...take, signalled: { ...signalled, atMs } };
    else if (gaveUp || (!wentBack && sinceMs >= WENT_ON_MS && quietMs >= BREATH_MS)) {
      draft.take = { ...take, signalled: null, helpedAtMs: atMs, overrunMs: 0 };
      noteHelp(draft, [signalled.word]);
      play(draft, [phraseAround(signalled.word)]);
    }
  } else if (promptsByItself(draft) && take.promptsInSilence < MAX_PROMPTS_IN_SILENCE) {
    if (Math.min(quietMs, atMs - take.helpedAtMs) >= STUCK_MS) prompt(draft);
  }
}

/** The ayahs whose audio the sitting may play, the soonest needed first. */
export function ayahsToPrefetch({ steps, options, handsFree, page }: Sitting): AyahRef[] {
  const helpsAloud = options.soundOnMistake || (options.spokenHelp && (handsFree || options.promptOnSilence));
  const [needed, possible]: [AyahRef[], AyahRef[]] = [[], []];
  for (const step of steps) {
    if (step.kind === 'open') possible.push(...(page ? passageAyahs(page.span) : []));
    else if (step.kind !== 'test') needed.push(step.words.first);
    else {
      if (step.cue) needed.push(step.passage.start);
      if (possible.length < MAX_AYAHS_AHEAD) possible.push(...passageAyahs(step.passage));
    }
  }
  return [...new Set([...needed, ...(helpsAloud ? possible : [])].map(indexOfAyah))].map(ayahAt);
}
