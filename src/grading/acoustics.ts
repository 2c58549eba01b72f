import { SOUNDS } from '../quran';
import { ModelError, type Frame } from '../recognition';
import { COSTS } from './costs';
import { SIMILAR_LETTERS } from './modes';

/** Scores are indexed by a sound's place here. */
export const SYMBOLS = `_${SOUNDS}`;
export const BLANK = 0;
/** A long vowel is reported once, however long it is held. */
export const LONGEST_HOLD_FRAMES = 135;

export interface Moment {
  /** For each symbol, the log probability of this frame if the reciter meant it, allowing for accents. */
  meant: Float32Array;
  /** The model's own log probabilities, which tell similar letters apart. */
  exact: Float32Array;
  likeliest: number;
  power: number;
  vowels: Frame['vowels'];
}

const pairsWithin = (groups: string[]) =>
  groups.flatMap((group) => [...group].flatMap((a) => [...group].filter((b) => a !== b).map((b) => a + b)));

/** Each pair is the sound meant, then the sound heard. */
const confusions = (): [pairs: string[], cost: number][] => [
  [pairsWithin(SIMILAR_LETTERS), 0.1],
  [pairsWithin(['aiu']), COSTS.vowelForVowel],
  [pairsWithin(['aA', 'iI', 'uU']), COSTS.vowelLength],
  [
    pairsWithin(['mn', 'xH', 'xh', 'xg', 'xq', 'gq', 'gr', 'DZ', 'dV', 'vt', 'vf', 'jz', 'jd', 'sc', 'Iy', 'Uw', '2h']),
    COSTS.nearSound,
  ],
  [[...pairsWithin(['_a', '_i', '_u', '_2', '_h']), '3_'], COSTS.faintSound],
];

export type Ear = (frame: Frame) => Moment;

export function earFor(vocabulary: string): Ear {
  const columns = [...SYMBOLS].map((symbol) => vocabulary.indexOf(symbol));
  if (columns.includes(-1)) throw new ModelError("The model's vocabulary lacks sounds of the pronunciation table.");
  const mistaken = confusions().flatMap(([pairs, cost]) =>
    pairs.map((pair) => ({
      meant: SYMBOLS.indexOf(pair[0]!),
      heard: SYMBOLS.indexOf(pair[1]!),
      weight: Math.exp(-cost),
    })),
  );
  const floor = Math.exp(-COSTS.floor);
  return ({ logProbs, power, vowels }) => {
    const exact = Float32Array.from(columns, (column) => logProbs[column]!);
    const heard = exact.map(Math.exp);
    heard[BLANK]! *= Math.exp(-COSTS.blank);
    const total = heard.reduce((sum, chance) => sum + chance);
    for (let i = 0; i < heard.length; i++) heard[i]! /= total;
    const meant = heard.slice();
    for (const pair of mistaken) meant[pair.meant]! += pair.weight * heard[pair.heard]!;
    return {
      meant: meant.map((chance) => Math.log(Math.min(1, chance + floor))),
      exact,
      likeliest: exact.indexOf(Math.max(...exact)),
      power,
      vowels,
    };
  };
}

/** The frames of a take that are still needed, by their number from its start. */
export class Moments {
  private kept: Moment[] = [];
  private first = 0;

  get length(): number {
    return this.first + this.kept.length;
  }

  push(moment: Moment): void {
    this.kept.push(moment);
  }

  slice(start: number, end: number): Moment[] {
    return this.kept.slice(Math.max(0, start - this.first), Math.max(0, end - this.first));
  }

  forgetBefore(frame: number): void {
    if (frame <= this.first) return;
    this.kept = this.kept.slice(frame - this.first);
    this.first = frame;
  }
}

/** The best CTC score of the words, each in any of its forms, over all of the frames. */
export function fit(frames: Float32Array[], words: string[][]): number {
  // done[t]: the best score of the words so far over the first t frames.
  let done = new Float64Array(frames.length + 1);
  frames.forEach((frame, t) => (done[t + 1] = done[t]! + frame[BLANK]!));
  for (const forms of words) {
    const next = new Float64Array(frames.length + 1).fill(-Infinity);
    for (const sounds of forms) {
      const symbols = [...sounds].map((sound) => SYMBOLS.indexOf(sound));
      const last = symbols.length - 1;
      const on = new Float64Array(symbols.length).fill(-Infinity);
      const after = on.slice();
      for (let t = 0; t < frames.length; t++) {
        const frame = frames[t]!;
        const blank = frame[BLANK]!;
        for (let i = last < t ? last : t; i >= 0; i--) {
          const held = on[i]!;
          const entered = i === 0 ? done[t]! : on[i - 1]! > after[i - 1]! ? on[i - 1]! : after[i - 1]!;
          after[i] = (held > after[i]! ? held : after[i]!) + blank;
          on[i] = (held > entered ? held : entered) + frame[symbols[i]!]!;
        }
        next[t + 1] = Math.max(next[t + 1]!, on[last]!, after[last]!);
      }
    }
    done = next;
  }
  return done[frames.length]!;
}

/** The likeliest sound of each frame, whatever the text says. */
export const freelyHeard = (moments: Moment[]): string =>
  moments
    .map(({ likeliest }) => (likeliest === BLANK ? '' : SYMBOLS[likeliest]))
    .join('')
    .replace(/(.)\1+/g, '$1');
