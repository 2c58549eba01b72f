import { BLANK, SYMBOLS } from '../posteriors';
import type { PrefixTree, Utterance } from '../prefix-tree';

/** The ways in which a neighbouring word may have been said, each with its prior. Empty sounds are a word left out. */
export type Readings = { sounds: string; prior: number }[];

/** The neighbours of a slot, in order. */
export interface Context {
  before: Readings[];
  after: Readings[];
  /** How many sounds of the outermost neighbours may lie before the first frame, and after the last. */
  cut: { before: number; after: number };
  /** The recording began as the word did, so any one sound may have gone unrecorded. */
  opensRecording?: boolean;
}

/** `done[t]` is the likelihood of some sounds over the first t frames, and `last` is the last sound's symbol. */
interface Prefix {
  done: Float64Array;
  last: number;
}

/** How many prefixes of each length a search of the lexicon keeps. */
const SEARCH_BEAM = 12;
/** The prior that a given sound came just before the recording began. */
const UNRECORDED_SOUND = 0.1;

function maxInto(target: Float64Array, values: Float64Array, weight = 1): void {
  for (let t = 0; t < target.length; t++) if (values[t]! * weight > target[t]!) target[t] = values[t]! * weight;
}

/** The CTC forward sum of any word between given neighbours. A sound that ends one word and starts the next is heard once. */
export class ForwardScorer {
  private readonly length: number;
  /** By symbol, then by frame. */
  private readonly columns: Float32Array[];
  private readonly after: Readings[];
  private readonly cutAfter: number;
  private readonly starts: Prefix[];
  private readonly suffixes = new Map<string, Float64Array>();
  private readonly remainders = new Map<number, Float64Array>();

  constructor(frames: Float32Array[], { before, after, cut, opensRecording }: Context) {
    const length = (this.length = frames.length);
    const table = new Float32Array(length * SYMBOLS.length);
    for (let t = 0; t < length; t++) for (let s = 0; s < SYMBOLS.length; s++) table[s * length + t] = frames[t]![s]!;
    this.columns = Array.from(SYMBOLS, (_, s) => table.subarray(s * length, (s + 1) * length));
    if (opensRecording) for (const column of this.columns) column[0] = Math.max(column[0]!, UNRECORDED_SOUND);
    this.after = after;
    this.cutAfter = cut.after;
    const silence = new Float64Array(length + 1).fill(1);
    for (let t = 0; t < length; t++) silence[t + 1] = silence[t]! * table[t]!;
    this.starts = before.reduce<Prefix[]>(
      (prefixes, readings, i) => this.through(prefixes, readings, i === 0 ? cut.before : 0),
      [{ done: silence, last: BLANK }],
    );
  }

  /** In nats. The likeliest symbol of every frame would score about 0. */
  score(sounds: string): number {
    return Math.log(Math.max(...this.forward(this.starts, sounds).map((prefix) => this.total(prefix))) + 1e-200);
  }

  /** The frame at which one of a word's sounds most likely begins. */
  frameOf(sounds: string, index: number): number {
    const { done } = this.forward(this.starts, sounds.slice(0, index))[0]!;
    const rest = this.backward(sounds.slice(index), 0);
    const both = done.map((chance, t) => chance * rest[t]!).subarray(0, this.length);
    return both.indexOf(Math.max(...both));
  }

  /** The words of a tree that score over `least`. */
  search(tree: PrefixTree, least: number): { word: Utterance; score: number }[] {
    const limit = Math.exp(least);
    // The most that the frames from t on can give, if the rest of the word fits perfectly.
    const upperBound = this.remainder(0, BLANK).slice();
    for (const { sounds } of this.after[0] ?? [])
      maxInto(upperBound, this.remainder(0, SYMBOLS.indexOf(sounds.charAt(0))));
    for (let t = this.length - 1; t >= 0; t--) upperBound[t] = Math.max(upperBound[t]!, upperBound[t + 1]!);
    const peaks = this.columns.map((column) => column.reduce((most, chance) => (chance > most ? chance : most), 0));
    const found = [];
    let level = [{ node: tree, prefixes: this.starts, bound: 1 }];
    while (level.length > 0) {
      const next = [];
      for (const parent of level) {
        for (const node of parent.node.branches) {
          if (parent.bound * peaks[node.symbol]! < limit) continue;
          const prefix = this.step(parent.prefixes, node.symbol);
          let bound = 0;
          for (let t = 0; t <= this.length; t++) bound = Math.max(bound, prefix.done[t]! * upperBound[t]!);
          if (bound >= limit) next.push({ node, prefixes: [prefix], bound });
        }
      }
      level = next.sort((a, b) => b.bound - a.bound).slice(0, SEARCH_BEAM);
      for (const { node, prefixes } of level) {
        const total = node.complete.length > 0 ? this.total(prefixes[0]!) : 0;
        if (total > limit) found.push(...node.complete.map((word) => ({ word, score: Math.log(total) })));
      }
    }
    return found;
  }

  private step(prefixes: Prefix[], symbol: number): Prefix {
    if (prefixes.length > 1) {
      const done = new Float64Array(this.length + 1);
      for (const prefix of prefixes) maxInto(done, this.step([prefix], symbol).done);
      return { done, last: symbol };
    }
    const { done: before, last } = prefixes[0]!;
    if (last === symbol) return prefixes[0]!;
    const done = new Float64Array(this.length + 1);
    const sound = this.columns[symbol]!;
    const blank = this.columns[BLANK]!;
    for (let t = 0, on = 0; t < sound.length; t++) {
      on = (on + before[t]!) * sound[t]!;
      done[t + 1] = on + done[t]! * blank[t]!;
    }
    return { done, last: symbol };
  }

  /** The first `cut` sounds may have come before the first frame. */
  private forward(prefixes: Prefix[], sounds: string, cut = 0): Prefix[] {
    for (const sound of sounds) {
      prefixes = [this.step(prefixes, SYMBOLS.indexOf(sound))];
      if (cut-- > 0) prefixes[0]!.done[0] = 1;
    }
    return prefixes;
  }

  /** The best of a neighbour's readings, for each last sound. */
  private through(prefixes: Prefix[], readings: Readings, cut: number): Prefix[] {
    const byLast = new Map<number, Float64Array>();
    for (const { sounds, prior } of readings) {
      for (const { done, last } of this.forward(prefixes, sounds, cut)) {
        if (!byLast.has(last)) byLast.set(last, new Float64Array(this.length + 1));
        maxInto(byLast.get(last)!, done, prior);
      }
    }
    return [...byLast].map(([last, done]) => ({ last, done }));
  }

  /** For each t, the likelihood of the frames from t on, if the sounds begin there and `after[neighbour]` follows them. */
  private backward(sounds: string, neighbour: number): Float64Array {
    const { length } = this;
    let begins = this.suffixes.get(neighbour + sounds);
    if (begins) return begins;
    this.suffixes.set(neighbour + sounds, (begins = new Float64Array(length + 1)));
    const symbol = SYMBOLS.indexOf(sounds[0]!);
    const [sound, blank] = [this.columns[symbol]!, this.columns[BLANK]!];
    const next = sounds.length > 1 ? this.backward(sounds.slice(1), neighbour) : this.remainder(neighbour, symbol);
    begins[length] = Number(neighbour > 0 && neighbour === this.after.length && sounds.length <= this.cutAfter);
    for (let t = length - 1, on = 0, waiting = next[length]!; t >= 0; t--) {
      begins[t] = on = (on + waiting) * sound[t]!;
      waiting = next[t]! + blank[t]! * waiting;
    }
    return begins;
  }

  /** The same for the neighbours from one on, after a word that ends with the symbol `last`. */
  private remainder(neighbour: number, last: number): Float64Array {
    const readings = this.after[neighbour] ?? [];
    if (!readings.some(({ sounds }) => sounds === '' || sounds[0] === SYMBOLS[last])) last = BLANK;
    const key = neighbour * SYMBOLS.length + last;
    let best = this.remainders.get(key);
    if (best) return best;
    this.remainders.set(key, (best = new Float64Array(this.length + 1)));
    best[this.length] = Number(readings.length === 0);
    for (const { sounds, prior } of readings) {
      const rest = sounds[0] === SYMBOLS[last] ? sounds.slice(1) : sounds;
      maxInto(best, rest ? this.backward(rest, neighbour + 1) : this.remainder(neighbour + 1, last), prior);
    }
    return best;
  }

  private total({ done, last }: Prefix): number {
    const rest = this.remainder(0, last);
    let sum = 0;
    for (let t = 0; t <= this.length; t++) sum += done[t]! * rest[t]!;
    return sum;
  }
}
