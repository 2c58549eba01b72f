import { BLANK, pairsWithin, type Posteriors } from '../posteriors';

/** No one sound costs more than this, in nats, so that a word with a slip in it still aligns as that word. */
const WORST_SOUND = 9;
/** The model drops sounds more often than it invents them, so silence is taken as this much less likely. */
const BLANK_SHARE = 0.2;
/** A vowel of the wrong length, and a faint sound that is dropped or added, keep this share of their probability. */
const LENIENT_SHARE = 0.01;
const LENIENT_PAIRS = pairsWithin(['aA', 'iI', 'uU', '_a', '_i', '_u', '_2', '_h', '_3']);
const FLOOR = Math.exp(-WORST_SOUND);

/** For each symbol, the log score of a frame if the reciter meant it. */
export function emissionsOf({ merged }: Posteriors): Float32Array {
  const scores = merged.slice();
  const blank = (scores[BLANK]! *= BLANK_SHARE);
  let most = 0;
  for (let i = 0; i < scores.length; i++) if (scores[i]! > most) most = scores[i]!;
  for (const { to, from } of LENIENT_PAIRS) scores[to]! += LENIENT_SHARE * (from === BLANK ? blank : merged[from]!);
  for (let i = 0; i < scores.length; i++) scores[i] = Math.min(0, Math.log(scores[i]! / most + FLOOR));
  if (merged[BLANK]! >= 1) scores[BLANK] = 0;
  return scores;
}
