import { formatPassage, MADINAH, parsePassage, type WordRef } from '../../src/quran';
import {
  newSitting,
  stepsOf,
  transition,
  wordsOfStep,
  type Effect,
  type LessonStep,
  type Outcome,
  type SittingEvent,
  type SittingOptions,
  type Sound,
  type TakeReport,
  type Turn,
} from '../../src/sitting';

export const OPTIONS: SittingOptions = {
  revealAsIRecite: false,
  vibrateOnMistake: false,
  soundOnMistake: false,
  promptOnSilence: false,
  spokenHelp: true,
  stopAtEnd: false,
  lessonListens: 1,
  lessonRepeats: 1,
};

/** From `112:1:3`. */
export function word(place: string): WordRef {
  const [surah, ayah, wordIndex = 1] = place.split(':').map(Number);
  return { surah, ayah, wordIndex };
}

export function nameOfSound(sound: Sound): string {
  if (typeof sound === 'string') return sound;
  const { first, last } = sound;
  return `${first.surah}:${first.ayah}:${first.wordIndex}-${last.ayah === first.ayah ? '' : `${last.ayah}:`}${last.wordIndex}`;
}

function nameOfEffect(effect: Effect): string {
  if (effect.type === 'play') return `play ${effect.sounds.map(nameOfSound).join(' ')}`;
  if (effect.type === 'checkTake') return `check ${effect.end}`;
  if (effect.type === 'chime') return `chime ${effect.tone}`;
  if (effect.type !== 'beginTake' || effect.step.kind !== 'test') return effect.type;
  return `begin ${formatPassage(effect.step.passage)}${effect.joined ? ' joined' : ''}`;
}

export const turnsOf = (turns: (Turn | string)[]): Turn[] =>
  turns.map((turn) => (typeof turn === 'string' ? { passage: parsePassage(turn, Infinity) } : turn));

const CHUNK_MS = 500;

/** The machine alone, with the test in the place of the microphone, the engine and the player. */
export function driven(turns: (Turn | string)[], options: Partial<SittingOptions> = {}) {
  const effects: Effect[] = [];
  let last = { heard: [], next: null, mistakes: [], quietMs: 0 };
  const report = (event: TakeReport) => run.send({ ...event, take: run.sitting.take.id });
  const progress = (change: object) =>
    report({
      type: 'progress',
      atMs: run.sitting.take.atMs + CHUNK_MS,
      behindMs: run.behindMs,
      progress: (last = { ...last, ...change }),
    });

  const run = {
    sitting: newSitting(
      stepsOf(turnsOf(turns), MADINAH, () => true),
      { ...OPTIONS, ...options },
    ),
    behindMs: 0,
    send(...events: SittingEvent[]) {
      for (const event of events) {
        const next = transition(run.sitting, event);
        run.sitting = next.sitting;
        effects.push(...next.effects);
      }
      return run;
    },
    /** The effects since it was last called. */
    done: () => effects.splice(0).map(nameOfEffect),
    step: () => `${run.sitting.steps[0].kind} ${nameOfSound(wordsOfStep(run.sitting.steps[0] as LessonStep))}`,
    start() {
      run.send({ type: 'start' }, ...Array(4).fill({ type: 'tick' }), { type: 'opened' });
      run.send({ type: 'audio', ms: 100, level: 0 }).done();
      return run;
    },
    /** So many chunks of voice, after which `next` is the word to come. */
    hear(next: string | null, change: object = {}, chunks = 1) {
      while (chunks-- > 0) progress({ heard: [], mistakes: [], quietMs: 0, next: next && word(next), ...change });
      return run;
    },
    wait(ms: number) {
      for (; ms > 0; ms -= CHUNK_MS) progress({ heard: [], quietMs: last.quietMs + CHUNK_MS });
      return run;
    },
    played: () => run.send({ type: 'played', sound: run.sitting.sound?.id }),
    drained: () => report({ type: 'drained' }),
    checked(outcome: Partial<Outcome> = {}) {
      const recitationIds = [`take ${run.sitting.take.id}`];
      const right = { heard: true, resumeAt: null, slip: null, recitationIds, newMilestones: [] };
      return report({ type: 'checked', outcome: { ...right, ...outcome } });
    },
  };
  return run;
}
