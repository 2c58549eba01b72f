import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { OPTIONS } from '../../test/sitting/driven';
import {
  ayahAt,
  ayahWords,
  indexOfAyah,
  MADINAH,
  passageAt,
  passageAyahs,
  passageProblem,
  TOTAL_AYAHS,
} from '../quran';
import { phrasesOf } from './word-spans';
import { newSitting, recordOf, restoredSitting, stepsOf, transition, wordsOfStep } from '.';
import type { Effect, Outcome, SittingEvent, Step, TakeEnd, Transition, Turn } from '.';

const indexesOf = (steps: readonly Step[]) =>
  steps.flatMap((step) => (step.kind === 'test' ? passageAyahs(step.passage).map(indexOfAyah) : []));

function deepFreeze<T>(value: T): T {
  if (typeof value === 'object' && value && !Object.isFrozen(value))
    Object.values(Object.freeze(value)).forEach(deepFreeze);
  return value;
}

/** The runner and the disk, reduced to which ayahs are saved. It checks each effect against what came before. */
class World {
  sitting;
  readonly saved = new Map<string, number[]>();
  /** The ayahs that the user chose to leave, by Skip, End here or Discard, or by Stop in a single test. */
  readonly givenUp: number[] = [];
  take: { id: number; step: Step; end?: TakeEnd } | null = null;
  isMicrophoneOpen = false;
  private count = 0;

  constructor(turns: Turn[], options) {
    this.sitting = newSitting(
      stepsOf(turns, MADINAH, () => true),
      options,
    );
  }

  send(event: SittingEvent) {
    const before = this.sitting;
    const mayGiveUp = ['stop', 'discard', 'skip'].includes(event.type) || this.take?.end === 'skipped';
    const discarded = (event.type === 'discard' && this.saved.get(before.shortened?.recitationId)) || [];
    const isLast = !before.handsFree && before.phase.reason === 'stop';
    if (event.type === 'checked' && event.take === this.take?.id) this.take = null;
    this.adopt(transition(deepFreeze(before), event));
    if (mayGiveUp || isLast || (!before.handsFree && event.type === 'checked' && !event.outcome.heard)) {
      const kept = new Set([...indexesOf(this.sitting.steps), ...[...this.saved.values()].flat()]);
      this.givenUp.push(...[...indexesOf(before.steps), ...discarded].filter((index) => !kept.has(index)));
    }
  }

  /** Answers the check that is under way. A take that was cut short holds `amount` of its ayahs. */
  check(amount: number) {
    if (!this.take?.end) return;
    const { id, step, end } = this.take;
    const all = indexesOf([step]);
    const said = end === 'join' || end === 'finished' ? all.slice(0, amount && Infinity) : all.slice(0, amount);
    const recitationIds = said.length > 0 ? [`${++this.count}`] : [];
    for (const recitation of recitationIds) this.saved.set(recitation, said);
    const outcome: Outcome = {
      heard: amount > 0,
      resumeAt: said.length < all.length ? ayahAt(all[said.length]) : null,
      slip: amount === 1 ? wordsOfStep(step).first : null,
      recitationIds,
      newMilestones: [],
    };
    this.send({ type: 'checked', take: id, outcome });
  }

  fail() {
    if (!this.take) return;
    this.take.end = undefined;
    this.send({ type: 'failed', take: this.take.id, problem: 'low-storage' });
  }

  crash() {
    const record = recordOf(this.sitting);
    if (!record) return assert.equal(this.take, null);
    const stored = { ...JSON.parse(JSON.stringify(record)), recitationIds: [...this.saved.keys()] };
    const restored = restoredSitting(stored, this.sitting.options, this.take !== null);
    this.take &&= { id: restored.sitting.take.id, step: this.take.step };
    this.isMicrophoneOpen = false;
    this.adopt(restored);
  }

  private adopt({ sitting, effects }: Transition) {
    this.sitting = sitting;
    for (const effect of effects) this.perform(effect);
  }

  private perform(effect: Effect) {
    if (effect.type === 'countDown' || effect.type === 'closeMicrophone') {
      assert.equal(this.isMicrophoneOpen, effect.type === 'closeMicrophone');
      this.isMicrophoneOpen = !this.isMicrophoneOpen;
    } else if (effect.type === 'beginTake') {
      assert.equal(this.take, null, 'a take began before the last was saved');
      this.take = { id: effect.take, step: effect.step };
    } else if (effect.type === 'checkTake') {
      assert.deepEqual([this.take.id, this.take.end], [effect.take, undefined], 'a take is checked once');
      this.take.end = effect.end;
    } else if (effect.type === 'deleteRecitation') assert.ok(this.saved.delete(effect.id));
  }
}

const turns = fc
  .array(fc.record({ gap: fc.nat(1), length: fc.integer({ min: 1, max: 70 }), kind: fc.nat(5) }), {
    minLength: 1,
    maxLength: 4,
  })
  .map((list) => {
    let next = 5700;
    return list.map(({ gap, length, kind }): Turn => {
      const startIndex = next + gap;
      next = startIndex + (kind === 0 ? 1 : length);
      return {
        passage: passageAt({ startIndex, endIndex: next - 1 }),
        lesson: kind === 0,
        opening: kind === 1 ? 1 : 0,
      };
    });
  });

const TAPS = ['start', 'cancel', 'stop', 'retry', 'discard', 'leave', 'prompt', 'peek', 'skip', 'tick', 'opened'];
const MOVES: Record<string, (world: World, n: number) => void> = {
  tap: (world, n) => world.send({ type: TAPS[n % TAPS.length] }),
  begin: (world) => ['start', 'tick', 'tick', 'tick', 'tick', 'opened'].forEach((type) => world.send({ type })),
  call: (world) => world.send({ type: 'pause', reason: 'interrupted' }),
  audio: (world, n) => world.send({ type: 'audio', ms: 5 ** (n % 12), level: 0.5 }),
  played: (world, n) => world.send({ type: 'played', sound: world.sitting.lastId - (n % 2) }),
  progress(world, n) {
    const { take, steps } = world.sitting;
    if (!take) return;
    const { first } = wordsOfStep(steps[0]);
    const mistakes = n % 7 ? [] : [{ ...first, type: 'wrong' }];
    const progress = {
      heard: [first],
      next: n % 3 ? null : first,
      mistakes,
      quietMs: [0, 300, 6000, 6000, 2e5][n % 5],
    };
    world.send({
      type: 'progress',
      take: take.id - Number(n > 50),
      atMs: take.atMs + (n > 45 ? 9e5 : 6000),
      behindMs: n % 7 ? 0 : 5000,
      progress,
    });
  },
  drained: (world) => world.send({ type: 'drained', take: world.sitting.take?.id }),
  check: (world, n) => world.check(n % 6),
  lateCheck(world) {
    const outcome = { heard: true, resumeAt: null, slip: null, recitationIds: ['late'], newMilestones: [] };
    world.send({ type: 'checked', take: (world.take?.id ?? 0) - 1, outcome });
  },
  fail: (world) => world.fail(),
  crash: (world) => world.crash(),
};
const OFTEN = ['begin', 'progress', 'progress', 'progress', 'check', 'check', 'played', 'drained'];
const moves = fc.array(fc.tuple(fc.constantFrom(...Object.keys(MOVES), ...OFTEN), fc.nat(55)), {
  maxLength: 80,
  size: 'max',
});
const options = fc.record({ soundOnMistake: fc.boolean(), stopAtEnd: fc.boolean(), spokenHelp: fc.boolean() });

test('under any order of events, each ayah is saved once, still to do, or was given up by the user', () => {
  const property = fc.property(turns, options, moves, (turns, options, moves) => {
    const world = new World(turns, { ...OPTIONS, ...options });
    const planned = indexesOf(world.sitting.steps);
    for (const [move, n] of moves) {
      MOVES[move](world, n);
      const { steps, phase, take, sound, recitationIds } = world.sitting;
      const accounted = [...[...world.saved.values()].flat(), ...indexesOf(steps), ...world.givenUp];
      assert.deepEqual(accounted.sort(), planned);
      assert.deepEqual(recitationIds, [...world.saved.keys()]);
      assert.equal(take?.id, world.take?.id, 'no take is dropped unchecked');
      assert.equal(world.isMicrophoneOpen, phase.name === 'countdown' || phase.name === 'running');
      assert.ok(phase.name !== 'running' || take || sound, 'a running sitting is listening or speaking');
      assert.ok(steps.every((step) => step.kind !== 'test' || !passageProblem(step.passage)));
    }
    world.send({ type: 'leave' });
    for (let tries = 0; world.take; tries++) {
      assert.ok(tries < 5, 'leaving always comes to rest');
      if (world.sitting.phase.name === 'unsaved') world.send({ type: 'stop' });
      MOVES.drained(world, 0);
      world.check(2);
    }
    assert.equal(world.isMicrophoneOpen, false);
  });
  fc.assert(property, { seed: 15, numRuns: 1000 });
});

test('the phrases of every ayah hold each word once, and none is a scrap or too long for a breath', () => {
  for (let index = 0; index < TOTAL_AYAHS; index++) {
    const ayah = ayahAt(index);
    const { length } = ayahWords(ayah.surah, ayah.ayah);
    let done = 0;
    for (const { first, last } of phrasesOf(ayah)) {
      const words = last.wordIndex - done;
      assert.ok(first.wordIndex === done + 1 && words >= Math.min(3, length) && words <= 12, JSON.stringify(first));
      done = last.wordIndex;
    }
    assert.equal(done, length);
  }
});
