// The small changes of state, each with its effects, from which the machine's transitions are built.
import { passageAyahs, sameAyah, type AyahRef, type WordRef } from '../quran';
import type { Draft, PauseReason, Sound, TakeEnd, TakeState } from './state';
import { wordsOfStep, type Step } from './steps';
import { ayahsOfSpan } from './word-spans';

/** The time allowed for a sound. Past it the app listens again, in case the system has paused the player. */
const SOUND_MS = { each: 3000, aWord: 5000 };

export function play(draft: Draft, sounds: Sound[], waitMs = 0): void {
  const id = ++draft.lastId;
  const words = (sound: Sound) => (typeof sound === 'string' ? 0 : sound.last.wordIndex - sound.first.wordIndex + 2);
  const allowedMs = sounds.reduce((sum, sound) => sum + SOUND_MS.each + words(sound) * SOUND_MS.aWord, 0);
  draft.sound = { id, first: sounds[0], startMs: draft.elapsedMs, deadlineMs: draft.elapsedMs + allowedMs + waitMs };
  draft.effects.push({ type: 'play', sound: id, sounds, waitMs });
}

export function silence(draft: Draft): void {
  if (draft.sound) draft.effects.push({ type: 'silence' });
  draft.sound = null;
}

export const newTake = (id: number, step: Step): TakeState => ({
  id,
  end: null,
  atMs: 0,
  quietMs: 0,
  next: step.kind === 'open' ? null : wordsOfStep(step).first,
  overrunMs: 0,
  assistedAyahs: [],
  prompts: [],
  helpedAtMs: 0,
  promptsInSilence: 0,
  signalled: null,
});

export function beginTake(draft: Draft, step: Step, { joined = false } = {}): void {
  draft.take = newTake(++draft.lastId, step);
  draft.effects.push({ type: 'beginTake', take: draft.take.id, step, joined });
  notePeek(draft);
}

export function endTake(draft: Draft, end: TakeEnd): void {
  if (!draft.take || draft.take.end) return;
  draft.take = { ...draft.take, end };
  draft.effects.push({ type: 'checkTake', take: draft.take.id, end });
}

/** Records that the reciter was helped with these ayahs, so their cards will not step up. */
export function noteHelp(draft: Draft, ayahs: readonly AyahRef[], words: readonly WordRef[] = []): void {
  const { take } = draft;
  if (!take || take.end) return;
  const assistedAyahs = [...take.assistedAyahs];
  for (const { surah, ayah } of ayahs) {
    if (!assistedAyahs.some((known) => sameAyah(known, { surah, ayah }))) assistedAyahs.push({ surah, ayah });
  }
  const help = { assistedAyahs, prompts: [...take.prompts, ...words] };
  draft.take = { ...take, ...help };
  draft.effects.push({ type: 'noteHelp', ...help });
}

export function notePeek(draft: Draft): void {
  const [step] = draft.steps;
  if (!draft.peeking || !step || !draft.page) return;
  noteHelp(draft, step.kind === 'open' ? passageAyahs(draft.page.span) : ayahsOfSpan(wordsOfStep(step)));
}

/** Closes the microphone. A take goes on until the engine has heard all that was recorded. */
export function halt(draft: Draft, reason: PauseReason | 'stop'): void {
  if (draft.phase.name !== 'running') return;
  silence(draft);
  draft.effects.push({ type: 'closeMicrophone' });
  if (reason === 'silence' || reason === 'limit' || reason === 'low-storage')
    draft.effects.push({ type: 'chime', tone: 'paused' });
  draft.phase = { name: 'stopping', reason };
}
