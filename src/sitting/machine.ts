// A sitting as one pure state machine: an event goes in, and the next state comes out with what is to be done.
import { endTake, halt, newTake, notePeek, silence } from './actions';
import { endOfAudio, follow, listen } from './following';
import { prompt } from './help';
import { afterSound, afterTake, cueCurrentStep, enterStep, finishStopping, skipStep } from './moving-on';
import { blankPage, pageFor } from './page';
import type { Draft, Effect, Sitting, SittingEvent, SittingOptions, SittingRecord, TakeEvent } from './state';
import { canSkip, type Step } from './steps';

export const MAX_SITTING_MS = 3 * 60 * 60 * 1000;
const COUNT_FROM = 3;
const NO_LEVELS = Array<number>(24).fill(0);

export interface Transition {
  sitting: Sitting;
  effects: Effect[];
}

export const newSitting = (steps: Step[], options: SittingOptions): Sitting => ({
  steps,
  handsFree: steps.length > 1,
  elapsedMs: 0,
  shortened: null,
  options,
  phase: { name: 'ready' },
  take: null,
  sound: null,
  page: pageFor(steps[0], null),
  openedAtMs: 0,
  levels: NO_LEVELS,
  checkedFraction: null,
  peeking: false,
  candidates: [],
  silentTries: 0,
  left: false,
  recitationIds: [],
  newMilestones: [],
  unplacedIds: [],
  lastId: 0,
});

/** A stored sitting, paused. If the app died with a take under way, that is checked first. */
export function restoredSitting(
  record: SittingRecord & { recitationIds: string[] },
  options: SittingOptions,
  hadTake: boolean,
): Transition {
  const sitting = { ...newSitting(record.steps, options), ...record };
  const [step] = record.steps;
  if (!hadTake || !step) return { sitting: { ...sitting, phase: { name: 'paused', reason: 'asked' } }, effects: [] };
  const take = newTake(sitting.lastId, step);
  const phase = { name: 'stopping', reason: 'interrupted' } as const;
  return transition({ ...sitting, take, phase }, { type: 'drained', take: take.id });
}

/** What must be stored for the sitting to go on later. Null if there is nothing to come back to. */
export function recordOf({ steps, handsFree, elapsedMs, shortened, phase, take, recitationIds }: Sitting) {
  const hasBegun = take !== null || recitationIds.length > 0 || (handsFree && elapsedMs > 0);
  const record: SittingRecord = { steps, handsFree, elapsedMs, shortened };
  return steps.length > 0 && phase.name !== 'ready' && hasBegun ? record : null;
}

function countDown(draft: Draft): void {
  const { phase } = draft;
  if (draft.left || (phase.name !== 'ready' && phase.name !== 'paused')) return;
  draft.phase = { name: 'countdown', count: null, from: { ...phase, problem: undefined } };
  draft.effects.push({ type: 'countDown' });
}

function tick(draft: Draft): void {
  if (draft.phase.name !== 'countdown' || draft.phase.count === 0) return;
  const count = draft.phase.count === null ? COUNT_FROM : draft.phase.count - 1;
  draft.phase = { ...draft.phase, count };
  if (count === 0) draft.effects.push({ type: 'openMicrophone' });
}

function cancelCountdown(draft: Draft, problem?: string): void {
  if (draft.phase.name !== 'countdown') return;
  draft.phase = { ...draft.phase.from, problem };
  draft.effects.push({ type: 'closeMicrophone' });
}

function run(draft: Draft): void {
  if (draft.phase.name !== 'countdown' || draft.phase.count !== 0) return;
  draft.phase = { name: 'running' };
  draft.openedAtMs = draft.elapsedMs;
  draft.levels = NO_LEVELS;
  draft.shortened = null;
  draft.silentTries = 0;
  draft.effects.push({ type: 'vibrate' });
  enterStep(draft);
}

function advanceClock(draft: Draft, ms: number, level: number): void {
  if (draft.phase.name !== 'running') return;
  draft.elapsedMs += ms;
  draft.levels = [...draft.levels.slice(1), draft.sound ? 0 : level];
  if (draft.elapsedMs - draft.openedAtMs >= MAX_SITTING_MS) halt(draft, 'limit');
  else if (draft.sound && draft.elapsedMs >= draft.sound.deadlineMs) {
    silence(draft);
    afterSound(draft);
  }
}

/** Deletes the recitation that a pause cut short, and makes its whole part the current step again. */
function undoShortenedPart(draft: Draft): void {
  if (!draft.shortened) return;
  const { step, recitationId } = draft.shortened;
  draft.shortened = null;
  draft.steps = [step, ...draft.steps.slice(1)];
  draft.recitationIds = draft.recitationIds.filter((id) => id !== recitationId);
  draft.effects.push({ type: 'deleteRecitation', id: recitationId });
  if (!draft.handsFree && draft.recitationIds.length === 0) draft.elapsedMs = 0;
  cueCurrentStep(draft);
}

function stop(draft: Draft): void {
  const { phase, take } = draft;
  if (phase.name === 'paused') [draft.steps, draft.phase] = [[], { name: 'ended' }];
  else if (phase.name === 'unsaved' && take) {
    draft.phase = { name: 'stopping', reason: phase.reason };
    draft.take = { ...take, end: null };
    endTake(draft, take.end ?? 'paused');
  } else halt(draft, 'stop');
}

function skip(draft: Draft): void {
  if (draft.phase.name !== 'running' || !canSkip(draft) || draft.take?.end) return;
  silence(draft);
  if (draft.take) endTake(draft, 'skipped');
  else skipStep(draft);
}

function leave(draft: Draft): void {
  draft.left = true;
  cancelCountdown(draft);
  halt(draft, 'asked');
  if (draft.take) draft.effects.push({ type: 'choose', ayah: null });
}

function onTakeEvent(draft: Draft, event: TakeEvent): void {
  if (event.take !== draft.take?.id || draft.phase.name === 'unsaved') return;
  switch (event.type) {
    case 'progress':
      return follow(draft, event);
    case 'listened':
      return listen(draft, event.atMs, event.quietMs);
    case 'placed':
      draft.page = blankPage(event.passage, { ...event.passage.start, wordIndex: 1 });
      draft.take = { ...draft.take, next: draft.page.focus, signalled: null };
      draft.candidates = [];
      return notePeek(draft);
    case 'candidates':
      return void (draft.candidates = event.ayahs);
    case 'drained':
      return endOfAudio(draft);
    case 'checking':
      return void (draft.checkedFraction = event.fraction);
    case 'checked':
      return afterTake(draft, event.outcome);
    case 'failed':
      halt(draft, 'interrupted');
      if (draft.phase.name === 'stopping') draft.phase = { ...draft.phase, name: 'unsaved', problem: event.problem };
  }
}

function apply(draft: Draft, event: SittingEvent): void {
  switch (event.type) {
    case 'options':
      return void (draft.options = event.options);
    case 'start':
      return countDown(draft);
    case 'tick':
      return tick(draft);
    case 'cancel':
      return cancelCountdown(draft);
    case 'refused':
      return cancelCountdown(draft, event.problem);
    case 'opened':
      return run(draft);
    case 'audio':
      return advanceClock(draft, event.ms, event.level);
    case 'played':
      if (event.sound === draft.sound?.id) afterSound(draft);
      return;
    case 'prompt':
      return prompt(draft, { tapped: true });
    case 'peek':
      draft.peeking = !draft.peeking;
      return notePeek(draft);
    case 'choose':
      if (draft.candidates.length > 0) draft.effects.push(event);
      return void (draft.candidates = []);
    case 'skip':
      return skip(draft);
    case 'pause':
      cancelCountdown(draft);
      return halt(draft, event.reason);
    case 'stop':
      return stop(draft);
    case 'retry':
    case 'discard':
      if (draft.phase.name !== 'paused') return;
      undoShortenedPart(draft);
      return event.type === 'retry' ? countDown(draft) : stop(draft);
    case 'leave':
      return leave(draft);
    default:
      return onTakeEvent(draft, event);
  }
}

export function transition(before: Sitting, event: SittingEvent): Transition {
  const draft: Draft = { ...before, effects: [] };
  apply(draft, event);
  finishStopping(draft);
  const { effects, ...sitting } = draft;
  return { sitting, effects };
}
