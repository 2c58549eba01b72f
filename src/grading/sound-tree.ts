import { ENTRY_COUNT, formsOf, type Form } from '../quran';
import { SYMBOLS } from './acoustics';

export interface Utterance extends Form {
  /** In the pronunciation table, if it is a word of the Quran. */
  entry?: number;
}

/** Words by their sounds. Branches grow when first followed, since a take touches little of the Quran's lexicon. */
export class SoundTree {
  readonly symbol: number;
  readonly depth: number;
  /** The words that end here. */
  readonly complete: Utterance[];
  private longer: Utterance[];
  private grown: SoundTree[] | undefined;

  constructor(utterances: Utterance[], symbol = 0, depth = 0) {
    this.symbol = symbol;
    this.depth = depth;
    this.complete = utterances.filter(({ sounds }) => sounds.length === depth);
    this.longer = utterances.filter(({ sounds }) => sounds.length > depth);
  }

  get branches(): SoundTree[] {
    if (this.grown) return this.grown;
    const bySound = new Map<string, Utterance[]>();
    for (const utterance of this.longer) {
      const sound = utterance.sounds[this.depth]!;
      if (!bySound.get(sound)?.push(utterance)) bySound.set(sound, [utterance]);
    }
    this.longer = [];
    return (this.grown = [...bySound].map(
      ([sound, group]) => new SoundTree(group, SYMBOLS.indexOf(sound), this.depth + 1),
    ));
  }
}

export const utterancesOf = (entry: number): Utterance[] =>
  formsOf(entry).map(({ sounds, letters }) => ({ sounds, letters, entry }));

let everyWord: SoundTree | undefined;

export const lexicon = (): SoundTree =>
  (everyWord ??= new SoundTree(Array.from({ length: ENTRY_COUNT }, (_, entry) => utterancesOf(entry)).flat()));
