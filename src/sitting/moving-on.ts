// From one step to the next, and from the last to a pause or the end.
import { sameAyah } from '../quran';
import { beginTake, halt, play } from './actions';
import { afterSilence, afterSlip, roundsOf, type LessonStep } from './lesson';
import { pageFor } from './page';
import type { Draft, Outcome, Sound, TakeEnd, Tone } from './state';
import { restOf, runsInto, samePassage, withCue, wordsOfStep, type Step, type TestStep } from './steps';
import { wordsOfAyah } from './word-spans';

const MAX_SILENT_TRIES = 3;
const FETCH_WAIT_MS = { lesson: 15_000, cue: 2000 };

const replaceStep = (draft: Draft, steps: Step[]) => void (draft.steps = [...steps, ...draft.steps.slice(1)]);

/** Starts the current step. A tone says how the last one went; with none, the user has just tapped Start. */
export function enterStep(draft: Draft, tone?: Tone): void {
  const [step] = draft.steps;
  if (draft.phase.name !== 'running') return;
  if (!step) {
    halt(draft, 'stop');
    if (draft.handsFree) draft.effects.push({ type: 'chime', tone: 'done' });
    return;
  }
  draft.page = pageFor(step, draft.page);
  if (step.kind === 'open' || (step.kind === 'test' && !tone)) return beginTake(draft, step);
  const sounds: Sound[] = tone ? [tone] : [];
  if (step.kind === 'final') sounds.push('whole');
  if (step.cue) sounds.push(wordsOfAyah(wordsOfStep(step).first, 1, step.cue));
  if (step.kind !== 'test') sounds.push(step.kind === 'listen' ? step.words : 'turn');
  play(draft, sounds, step.kind === 'listen' ? FETCH_WAIT_MS.lesson : FETCH_WAIT_MS.cue);
}

function finishRound(draft: Draft, step: LessonStep): void {
  const rounds = (step.rounds ?? 0) + 1;
  replaceStep(draft, rounds < roundsOf(step, draft.options) ? [{ ...step, rounds }] : []);
}

export function afterSound(draft: Draft): void {
  const [step] = draft.steps;
  draft.sound = null;
  if (draft.take || !step || draft.phase.name !== 'running') return;
  if (step.kind !== 'listen') return beginTake(draft, step);
  finishRound(draft, step);
  enterStep(draft);
}

/** Skips one step of a lesson, or all the remaining parts of a span. */
export function skipStep(draft: Draft): void {
  const [step] = draft.steps;
  const isLater = (other: Step) =>
    other !== step && !(step?.kind === 'test' && other.kind === 'test' && samePassage(other.span, step.span));
  const later = draft.steps.findIndex(isLater);
  draft.steps = later < 0 ? [] : draft.steps.slice(later);
  enterStep(draft, 'next');
}

function beginJoinedTake(draft: Draft): void {
  const [step] = draft.steps;
  draft.page = pageFor(step, draft.page);
  if (step) beginTake(draft, step, { joined: true });
}

function afterPart(draft: Draft, step: TestStep, end: TakeEnd, outcome: Outcome): void {
  const resumeAt = outcome.heard ? outcome.resumeAt : step.passage.start;
  const wasCutShort = end === 'paused' || end === 'stopped';
  // A part that the reciter went on from is done, though its last words may be marked as missed.
  if (resumeAt && (end === 'full' || wasCutShort || !outcome.heard)) {
    if (!sameAyah(resumeAt, step.passage.start)) replaceStep(draft, [restOf(step, resumeAt)]);
    const [recitationId] = outcome.recitationIds;
    if (end === 'paused' && recitationId) draft.shortened = { step, recitationId };
    if (end === 'full' && outcome.heard) beginJoinedTake(draft);
    else halt(draft, draft.handsFree ? 'silence' : 'stop');
    return;
  }
  replaceStep(draft, []);
  if (!runsInto(step, draft.steps[0])) enterStep(draft, 'next');
  else if (!wasCutShort) beginJoinedTake(draft);
}

function afterTry(draft: Draft, step: LessonStep, end: TakeEnd, { heard, slip }: Outcome): void {
  draft.silentTries = heard ? 0 : draft.silentTries + 1;
  if (heard && !slip) {
    finishRound(draft, step);
    return enterStep(draft, 'right');
  }
  if (end !== 'finished') return;
  replaceStep(draft, heard && slip ? afterSlip(step, slip) : afterSilence(step));
  if (draft.silentTries >= MAX_SILENT_TRIES) halt(draft, 'silence');
  else enterStep(draft, 'slip');
}

export function afterTake(draft: Draft, outcome: Outcome): void {
  const { take } = draft;
  const [step] = draft.steps;
  if (!take?.end || !step) return;
  const { end } = take;
  draft.take = draft.checkedFraction = null;
  draft.candidates = [];
  draft.recitationIds = [...new Set([...draft.recitationIds, ...outcome.recitationIds])];
  draft.newMilestones = [...draft.newMilestones, ...outcome.newMilestones];
  if (outcome.unplacedId) draft.unplacedIds = [...draft.unplacedIds, outcome.unplacedId];
  if (end === 'skipped') skipStep(draft);
  else if (step.kind === 'test') afterPart(draft, step, end, outcome);
  else if (step.kind !== 'open') afterTry(draft, step, end, outcome);
  else if (end === 'join' || end === 'full') beginJoinedTake(draft);
}

/** Adds a cue to a part that starts within its span, so that the reciter knows where to resume. */
export function cueCurrentStep(draft: Draft): void {
  const [step] = draft.steps;
  if (step?.kind === 'test' && !sameAyah(step.passage.start, step.span.start)) replaceStep(draft, [withCue(step)]);
  draft.page = pageFor(draft.steps[0], draft.page);
}

/** Leaves the `stopping` phase, once the last take has been checked. */
export function finishStopping(draft: Draft): void {
  if (draft.phase.name !== 'stopping' || draft.take) return;
  const { reason } = draft.phase;
  const hasResult = draft.recitationIds.length + draft.unplacedIds.length > 0;
  if (reason === 'stop' && hasResult && !draft.handsFree) draft.steps = [];
  cueCurrentStep(draft);
  if (draft.steps.length === 0 || (reason === 'stop' && hasResult)) draft.phase = { name: 'ended' };
  else if (reason !== 'stop') draft.phase = { name: 'paused', reason };
  else [draft.phase, draft.elapsedMs] = [{ name: 'ready', problem: 'unclear' }, 0];
}
