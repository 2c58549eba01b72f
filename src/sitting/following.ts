// Keeps the place as the engine reports it, and decides when a take is over.
import type { Progress } from '../grading/types';
import { ayahCount, MAX_RECORDING_SECONDS, wordAfter, wordKey, type WordRef } from '../quran';
import { endTake, halt } from './actions';
import { BREATH_MS, helpIfDue, signalMistakes } from './help';
import type { LessonStep } from './lesson';
import { isInCue } from './page';
import type { Draft, LiveMistake, Sitting, TakeEnd, TakeReport, TakeState } from './state';
import { isLessonStep, runsInto, wordsOfStep, type Step } from './steps';
import { inSpan } from './word-spans';

/** A take ends after this much silence past its last word, which leaves time to go back and correct it. */
const FINISHED_MS = 2500;
/** The shorter silence that ends a take when the reciter is waiting for the next step. */
const WAITING_MS = 1200;
/** With this much said after a part's last word, the reciter has gone on and not gone back. */
const GONE_ON_MS = 3000;
/** The same, if the part's end was left out: it takes about an ayah to notice that and go back. */
const UNNOTICED_MS = 15_000;
/**
 * Between surahs, the next take starts at a breath, or after this long. A cut within the basmala would give extra
 * words.
 */
const BASMALA_MS = 12_000;
/** A lesson's try is over after this much silence: once it has begun, and before it has. */
const STALLED_MS = 5000;
const NOT_BEGUN_MS = 8000;
const ABSENT_MS = 120_000;
/** With the engine further behind, a pause may be over, and the app would talk over the reciter and lose their words. */
const CAUGHT_UP_MS = 1000;

const MAX_TAKE_MS = MAX_RECORDING_SECONDS * 1000;
/** A take that nears the limit ends at a long silence, failing that at an ayah's end, and failing that anywhere. */
const FULL_MS = { atSilence: 0.65 * MAX_TAKE_MS, atAyahEnd: 0.9 * MAX_TAKE_MS, anywhere: 0.99 * MAX_TAKE_MS };

/** The first word that was left out, if the reciter has gone into the next part from two or more words before it. */
function skippedEnd({ steps: [step, after], page, take }: Sitting, justHeard: readonly WordRef[] = []): WordRef | null {
  if (step?.kind !== 'test' || !runsInto(step, after) || !take || take.next || !page?.heard.size) return null;
  const heard = new Set([...page.heard, ...justHeard.map(wordKey)]);
  const first = heard.has(wordKey(page.focus)) ? wordAfter(page.focus) : page.focus;
  const last = wordKey(wordsOfStep(step).last);
  return first && wordKey(first) < last && !heard.has(last) ? first : null;
}

/** The engine settles a missed word once it hears a later word of the part, which a part's end has none of. */
function missedEnd(sitting: Sitting, justHeard: readonly WordRef[]): LiveMistake[] {
  const { page, take } = sitting;
  const word = skippedEnd(sitting, justHeard);
  if (!word || !page || !take) return [];
  const isSettled = take.overrunMs >= GONE_ON_MS || page.mistakes.some((mark) => wordKey(mark) === wordKey(word));
  return isSettled ? [{ ...word, type: 'missed', heard: null }] : [];
}

function updatePage(draft: Draft, step: Step, { heard, mistakes }: Progress): void {
  const { page, take } = draft;
  if (!page || !take) return;
  const own = isLessonStep(step) ? heard.filter((word) => inSpan(step.words, word)) : heard;
  const current = [...mistakes, ...missedEnd(draft, heard)].filter(
    (mark) => (!isLessonStep(step) || inSpan(step.words, mark)) && !(mark.type === 'missed' && isInCue(step, mark)),
  );
  const focus = take.next ?? own.at(-1) ?? page.focus;
  const hasMoved = wordKey(focus) !== wordKey(page.focus);
  const marksChanged = JSON.stringify(current) !== JSON.stringify(page.mistakes);
  if (own.length === 0 && !hasMoved && !marksChanged) return;
  draft.page = {
    ...page,
    ...(hasMoved && { focus }),
    ...(own.length > 0 && { heard: new Set([...page.heard, ...own.map(wordKey)]) }),
    ...(marksChanged && { mistakes: current }),
  };
  if (marksChanged && !take.end) signalMistakes(draft, page.mistakes, current);
}

function tryIsOver({ next, quietMs, overrunMs, atMs, helpedAtMs }: TakeState, step: LessonStep): boolean {
  if (!next) return quietMs >= WAITING_MS || overrunMs >= GONE_ON_MS;
  const hasBegun = wordKey(next) > wordKey(step.words.first);
  return Math.min(quietMs, atMs - helpedAtMs) >= (hasBegun ? STALLED_MS : NOT_BEGUN_MS) || atMs >= FULL_MS.anywhere;
}

function endOfPart(sitting: Sitting, take: TakeState): TakeEnd | null {
  const { page, handsFree, options } = sitting;
  const [step, after] = sitting.steps;
  const { next, atMs, overrunMs } = take;
  const quietMs = Math.min(take.quietMs, atMs - take.helpedAtMs);
  const breathes = quietMs >= BREATH_MS;
  if (atMs >= FULL_MS.anywhere || (atMs >= FULL_MS.atAyahEnd && next?.wordIndex === 1 && breathes)) return 'full';
  if (next || take.signalled || !page) return null;
  if (skippedEnd(sitting)) return quietMs >= STALLED_MS || overrunMs >= UNNOTICED_MS ? 'join' : null;
  if (step?.kind === 'open' || runsInto(step, after)) {
    const { surah, ayah } = step?.kind === 'test' ? step.passage.end : page.span.end;
    const mayBeInBasmala = ayah === ayahCount(surah) && !breathes && overrunMs < BASMALA_MS;
    return quietMs >= FINISHED_MS || (overrunMs >= GONE_ON_MS && !mayBeInBasmala) ? 'join' : null;
  }
  const hasGoneOn = overrunMs >= (breathes ? GONE_ON_MS : BASMALA_MS);
  // After the phrase for a mistake, the reciter needs time to say it again.
  const waitMs = after && take.quietMs === quietMs ? WAITING_MS : FINISHED_MS;
  return (handsFree && hasGoneOn) || ((handsFree || options.stopAtEnd) && quietMs >= waitMs) ? 'finished' : null;
}

export function follow(draft: Draft, { atMs, behindMs, progress }: Extract<TakeReport, { type: 'progress' }>): void {
  const { take: before } = draft;
  const [step] = draft.steps;
  if (!before || !step) return;
  const { quietMs } = progress;
  const isPast = progress.next && isLessonStep(step) && wordKey(progress.next) > wordKey(step.words.last);
  const next = isPast ? null : progress.next;
  const voicedMs = Math.max(0, atMs - before.atMs - quietMs);
  draft.take = {
    ...before,
    atMs,
    quietMs,
    next,
    overrunMs: next || before.next ? 0 : before.overrunMs + voicedMs,
    promptsInSilence: voicedMs > 0 ? 0 : before.promptsInSilence,
  };
  updatePage(draft, step, progress);
  if (isLessonStep(step)) {
    if (tryIsOver(draft.take, step)) endTake(draft, 'finished');
    return;
  }
  if (behindMs <= CAUGHT_UP_MS) helpIfDue(draft);
  // Its phrase would come too late to help, and the part cannot end while that is owed.
  else if (!next) draft.take = { ...draft.take, signalled: null };
  const end = endOfPart(draft, draft.take);
  if (end) endTake(draft, end);
  else if (step.kind === 'test' && quietMs >= ABSENT_MS) halt(draft, 'silence');
}

/** Ends an open step's take as it nears the length limit: in a silence between passages, if there is one. */
export function listen(draft: Draft, atMs: number, quietMs: number): void {
  const isReciting = draft.take?.next && draft.take.quietMs < BREATH_MS;
  if (atMs >= FULL_MS.anywhere || (atMs >= FULL_MS.atSilence && quietMs >= FINISHED_MS && !isReciting))
    endTake(draft, 'full');
}

export function endOfAudio(draft: Draft): void {
  const { phase, take, steps } = draft;
  if (phase.name !== 'stopping' || !take) return;
  if (take.overrunMs > 0 && runsInto(steps[0], steps[1])) endTake(draft, 'join');
  else endTake(draft, phase.reason === 'stop' ? 'stopped' : 'paused');
}
