import { SOUNDS } from '../../quran';
import type { Frame } from '../../recognition';
import { SIMILAR_LETTERS } from '../verdict/modes';

/** Each group is folded into its first sound, since accent and vowel length say nothing about the place. */
const ALIKE = [...SIMILAR_LETTERS, 'aA', 'iI', 'uU'];
const VOWELS = 'aiu';
/** Taken from the blank's log probability, since the model drops sounds more often than it invents them. */
const BLANK_PENALTY = 1.6;
/** How often a sound is the right one by chance. */
const CHANCE = { vowel: 0.35, consonant: 0.08 };
const MISMATCH = -3;

export const fold = (sounds: string): string =>
  ALIKE.reduce(
    (folded, group) => [...group.slice(1)].reduce((text, sound) => text.replaceAll(sound, group[0]!), folded),
    sounds,
  );

/** One sound of a take, heard with no text in mind. */
export interface HeardSound {
  frame: number;
  likeliest: string;
  /** By the character code of a folded sound: how much more this fits it than chance would, in nats. */
  fits: Float32Array;
}

/** Makes a function that takes each frame in turn, and returns the sound that starts there, if one does. */
export function greedyDecoder(
  vocabulary: string,
): (frame: Pick<Frame, 'logProbs'>, number: number) => HeardSound | undefined {
  const blank = vocabulary.indexOf('_');
  const folded = fold(vocabulary);
  const columns = [...SOUNDS].map((sound) => vocabulary.indexOf(sound));
  const kinds = [...new Set(fold(SOUNDS))].map((sound) => ({
    code: sound.charCodeAt(0),
    chance: VOWELS.includes(sound) ? CHANCE.vowel : CHANCE.consonant,
    columns: columns.filter((column) => folded[column] === sound),
  }));
  let previous = '';

  return ({ logProbs }, frame) => {
    let best = columns[0]!;
    for (const column of columns) if (logProbs[column]! > logProbs[best]!) best = column;
    const likeliest = logProbs[best]! > logProbs[blank]! - BLANK_PENALTY ? folded[best]! : '';
    const isNew = likeliest !== '' && likeliest !== previous;
    previous = likeliest;
    if (!isNew) return undefined;

    const chances = logProbs.map(Math.exp);
    const total = columns.reduce((sum, column) => sum + chances[column]!, 0);
    const fits = new Float32Array(128).fill(MISMATCH);
    for (const kind of kinds) {
      const chance = kind.columns.reduce((sum, column) => sum + chances[column]!, 0) / total;
      fits[kind.code] = Math.max(MISMATCH, Math.log(chance / kind.chance));
    }
    return { frame, likeliest, fits };
  };
}
