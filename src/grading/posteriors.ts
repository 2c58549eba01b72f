import { SOUNDS } from '../quran';
import { ModelError, type Frame } from '../recognition';
import { SIMILAR_LETTERS } from './verdict/modes';

/** Probabilities are indexed by a sound's place here. */
export const SYMBOLS = `_${SOUNDS}`;
export const BLANK = 0;

/** One network's probabilities for one frame, scaled so that the likeliest symbol has 1. */
export interface Posteriors {
  exact: Float32Array;
  /** With similar letters summed and short vowels partly so: an accent or a wrong vowel is not another word. */
  merged: Float32Array;
}

/** A frame of the take, as the streaming networks heard it. */
export interface HeardFrame extends Posteriors, Pick<Frame, 'power' | 'samples' | 'vowels'> {
  /** The reciter made a sound here, or there is one so faint that it may be someone else's. */
  sounded: boolean;
  faint: boolean;
}

/** A network can be sure and wrong, so no probability is taken as lower than this. */
const FLOOR = 1e-6;
const OTHER_VOWEL_SHARE = 0.05;

export const decibels = (power: number): number => 10 * Math.log10(power + 1e-10);

/** Every ordered pair of symbols within each group. */
export const pairsWithin = (groups: string[]): { to: number; from: number }[] =>
  groups.flatMap((group) =>
    [...group].flatMap((a) =>
      [...group.replace(a, '')].map((b) => ({ to: SYMBOLS.indexOf(a), from: SYMBOLS.indexOf(b) })),
    ),
  );

const LETTER_PAIRS = pairsWithin(SIMILAR_LETTERS);
const VOWEL_PAIRS = pairsWithin(['aiu']);

function scale(chances: Float32Array): Float32Array {
  let most = 0;
  for (let i = 0; i < chances.length; i++) if (chances[i]! > most) most = chances[i]!;
  for (let i = 0; i < chances.length; i++) chances[i] = chances[i]! / most + FLOOR;
  return chances;
}

/** A faint sound may count as silence. It can still count as itself, in case it was the reciter's. */
export function allowingSilence(frame: HeardFrame): HeardFrame {
  if (!frame.faint) return frame;
  const [exact, merged] = [frame.exact.slice(), frame.merged.slice()];
  exact[BLANK] = merged[BLANK] = 1;
  return { ...frame, exact, merged };
}

const SILENCE = scale(Float32Array.from(SYMBOLS, (_, symbol) => Number(symbol === BLANK)));

export const asSilence = (frame: HeardFrame): HeardFrame => ({ ...frame, exact: SILENCE, merged: SILENCE });

/** Makes the function that reads a row of log probabilities in the order of a model's vocabulary. */
export function posteriorReader(vocabulary: string): (logProbs: Float32Array) => Posteriors {
  const columns = [...SYMBOLS].map((symbol) => vocabulary.indexOf(symbol));
  if (columns.includes(-1)) throw new ModelError("The model's vocabulary lacks sounds of the pronunciation table.");
  return (logProbs) => {
    const exact = new Float32Array(columns.length);
    for (let i = 0; i < columns.length; i++) exact[i] = Math.exp(logProbs[columns[i]!]!);
    const merged = exact.slice();
    for (const { to, from } of LETTER_PAIRS) merged[to]! += exact[from]!;
    for (const { to, from } of VOWEL_PAIRS) merged[to]! += OTHER_VOWEL_SHARE * exact[from]!;
    return { exact: scale(exact), merged: scale(merged) };
  };
}
