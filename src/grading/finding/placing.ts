import { ayahAt, concordance, passageAyahs, rangeOf } from '../../quran';
import type { Evidence } from '../evidence/evidence';
import type { CalibratedSlot } from '../evidence/passes';
import { SYMBOLS, type HeardFrame } from '../posteriors';
import { Finder } from './finder';

/** A match with at least this confidence counts as clearly heard. */
const CLEAR_WORD = 0.6;

/**
 * The aligner can fit a short passage to almost any sounds. Unless most of its words were plainly heard, this compares
 * the take with the whole Quran.
 */
export function placing(
  { passage, words }: Evidence,
  slots: CalibratedSlot[],
  frames: HeardFrame[],
  frameMs: number,
): Evidence['placing'] {
  const clear = slots.filter(({ kind, confidence }) => kind === 'match' && confidence >= CLEAR_WORD);
  if (clear.length > 0.6 * Math.min(words.length, slots.filter(({ said }) => said).length)) return undefined;
  const finder = new Finder({ vocabulary: SYMBOLS, frameMs });
  for (const { exact } of frames) finder.hear({ logProbs: exact.map(Math.log) });
  const { startIndex, endIndex } = rangeOf(passage);
  const matches = finder.placesHeard();
  if (!matches[0]) return undefined;
  // To say a look-alike of the passage is a drift.
  if (concordance().holdsMostOf(passageAyahs(passage), ayahAt(matches[0].part))) return undefined;
  const bestWhere = (isHere: boolean) =>
    Math.round(matches.find(({ part }) => (part >= startIndex - 1 && part <= endIndex) === isHere)?.score ?? 0);
  return { here: bestWhere(true), elsewhere: bestWhere(false) };
}
