import { ayahEntries, pronunciations, SURAHS } from '../../quran';
import { BASMALAS, ISTIADHAS } from '../align/asides';
import { fold } from './sounds';

/**
 * Put between parts that must not be aligned as one. It matches no sound, and is too long for an alignment to cross.
 */
const SEPARATOR = '#'.repeat(24);

/** An ayah, or a phrase that opens a recitation. The ayahs come first, in order, so an ayah's index is its part's. */
export type PartKind = 'ayah' | 'first ayah' | 'basmala' | 'istiadha';

/**
 * The Quran and the opening phrases as one string of folded sounds. `indexOf` searches it fast enough with no index.
 */
export class SoundText {
  readonly sounds: string;
  readonly kinds: PartKind[] = [];
  /** Where each part starts, and lastly where the row ends. */
  readonly starts: number[] = [0];

  constructor() {
    const parts: string[] = [];
    const add = (kind: PartKind, sounds: string) => {
      parts.push(sounds);
      this.kinds.push(kind);
      this.starts.push(this.starts.at(-1)! + sounds.length);
    };
    // By whether the word opens its ayah and whether it closes it, then by entry.
    const known: string[][] = [[], [], [], []];
    const soundsOf = (entry: number, i: number, { length }: number[]) => {
      const [opens, closes] = [i === 0, i === length - 1];
      const forms = known[(opens ? 2 : 0) + (closes ? 1 : 0)]!;
      if (forms[entry] !== undefined) return forms[entry];
      const word = pronunciations(entry)[0]!;
      return (forms[entry] =
        (opens ? word.startingOnset : word.joinedOnset) + word.stem + (closes ? word.pausalEnding : word.joinedEnding));
    };
    for (const { number: surah, ayahCount } of SURAHS) {
      for (let ayah = 1; ayah <= ayahCount; ayah++) {
        // A basmala opens any surah alike, so 1:1 is left to the phrases, and what follows tells whether it was text.
        if (surah === 1 && ayah === 1) add('ayah', SEPARATOR);
        else
          add(ayah === (surah === 1 ? 2 : 1) ? 'first ayah' : 'ayah', ayahEntries(surah, ayah).map(soundsOf).join(''));
      }
    }
    for (const [kind, phrases] of [
      ['basmala', BASMALAS],
      ['istiadha', ISTIADHAS],
    ] as const) {
      for (const phrase of phrases) {
        add(kind, SEPARATOR);
        add(kind, phrase);
      }
    }
    this.sounds = fold(parts.join(''));
  }

  /** Where the sounds occur, or nowhere if that is more than `most` places. */
  occurrences(sounds: string, most: number): number[] {
    const found: number[] = [];
    for (let at = this.sounds.indexOf(sounds); at >= 0; at = this.sounds.indexOf(sounds, at + 1)) {
      if (found.push(at) > most) return [];
    }
    return found;
  }
}

let built: SoundText | undefined;

export const soundText = (): SoundText => (built ??= new SoundText());
