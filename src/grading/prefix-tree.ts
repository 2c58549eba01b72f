import { ENTRY_COUNT, formsOf, pronunciations, type Form } from '../quran';
import { SYMBOLS } from './posteriors';

export interface Utterance extends Form {
  /** In the pronunciation table, if it is a word of the Quran. */
  entry?: number;
}

/** A placeholder for an entry's forms that begin with these sounds. It is expanded when a search reaches it. */
interface Unopened {
  sounds: string;
  entry: number;
  letters?: undefined;
}

const OPENED_AT_DEPTH = 4;

const opened = (word: Utterance | Unopened): Utterance[] =>
  word.letters === undefined ? utterancesOf(word.entry).filter(({ sounds }) => sounds.startsWith(word.sounds)) : [word];

/** Words by their sounds. Branches grow when first followed, since a take touches little of the Quran's lexicon. */
export class PrefixTree {
  /** The sounds that lead here, and the symbol of the last. */
  readonly sounds: string;
  readonly symbol: number;
  readonly depth: number;
  /** The words that end here. */
  readonly complete: Utterance[];
  private longer: (Utterance | Unopened)[];
  private grown: PrefixTree[] | undefined;

  constructor(words: (Utterance | Unopened)[], sounds = '') {
    this.sounds = sounds;
    this.symbol = SYMBOLS.indexOf(sounds.slice(-1));
    const depth = (this.depth = sounds.length);
    this.complete = [];
    this.longer = [];
    for (const word of depth === OPENED_AT_DEPTH ? words.flatMap(opened) : words)
      (word.sounds.length > depth ? this.longer : this.complete).push(word as Utterance);
  }

  get branches(): PrefixTree[] {
    if (this.grown) return this.grown;
    const bySound = new Map<string, (Utterance | Unopened)[]>();
    for (const utterance of this.longer) {
      const sound = utterance.sounds[this.depth]!;
      if (!bySound.get(sound)?.push(utterance)) bySound.set(sound, [utterance]);
    }
    this.longer = [];
    return (this.grown = [...bySound].map(([sound, group]) => new PrefixTree(group, this.sounds + sound)));
  }
}

/** A tree's words that differ from these sounds in exactly one place. */
export function oneApart(tree: PrefixTree, sounds: string): Utterance[] {
  const next = (node: PrefixTree) => node.branches.find((branch) => branch.sounds[node.depth] === sounds[node.depth]);
  const found: Utterance[] = [];
  for (let same: PrefixTree | undefined = tree; same && same.depth < sounds.length; same = next(same)) {
    for (const other of same.branches) {
      let node: PrefixTree | undefined = other;
      while (node && node.depth < sounds.length) node = next(node);
      if (node && node.sounds !== sounds) found.push(...node.complete);
    }
  }
  return found;
}

export const utterancesOf = (entry: number): Utterance[] =>
  formsOf(entry).map(({ sounds, letters }) => ({ sounds, letters, entry }));

function everyWord(): (Utterance | Unopened)[] {
  const words: (Utterance | Unopened)[] = [];
  for (let entry = 0; entry < ENTRY_COUNT; entry++) {
    const readings = pronunciations(entry);
    const { startingOnset, joinedOnset, stem } = readings[0]!;
    const starting = (startingOnset + stem).slice(0, OPENED_AT_DEPTH);
    const joined = (joinedOnset + stem).slice(0, OPENED_AT_DEPTH);
    if (readings.length > 1 || Math.min(starting.length, joined.length) < OPENED_AT_DEPTH)
      words.push(...utterancesOf(entry));
    else if (starting === joined) words.push({ sounds: starting, entry });
    else words.push({ sounds: starting, entry }, { sounds: joined, entry });
  }
  return words;
}

let built: PrefixTree | undefined;

export const lexicon = (): PrefixTree => (built ??= new PrefixTree(everyWord()));
