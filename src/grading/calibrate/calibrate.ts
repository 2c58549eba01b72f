import { concordance, spell } from '../../quran';
import type { RivalEvidence, RivalKind } from '../evidence/evidence';
import type { ScoredSlot } from '../rescore/rescorer';
import type { RivalSet } from '../rescore/rival-sets';
import type { Transcript } from '../transcript';
import { featuresOf, type Features } from './features';
import fitted from './weights.json';

/** From `python -m training.calibration`. For each kind of rival: the weights after one opinion, and after two. */
const WEIGHTS = fitted as unknown as Record<RivalKind, Features[]>;

/**
 * Log odds. Few words have a look-alike, so the recipe plants slips there far more often than people make them. Without
 * this limit, such a word could be marked with no evidence from the audio.
 */
const MAX_PRIOR = Math.log(0.2);

const rounded = (value: number, steps: number) => Math.round(value * steps) / steps;

/** A multinomial logistic model, in which the text has the score 0. Gives the likeliest rival, and the text's probability. */
export function calibrate(
  transcript: Transcript,
  slot: ScoredSlot,
  rivalSet: RivalSet,
): RivalEvidence & { entry?: number } {
  const { kind, rivals } = rivalSet;
  const networks = rivals[0]!.margins.length;
  const weights = WEIGHTS[kind][networks - 1]!;
  const odds = rivals.map((rival) => {
    let [prior, acoustic] = [0, 0];
    for (const [name, value] of Object.entries(featuresOf(transcript, slot, rivalSet, rival, networks))) {
      if (/margin/i.test(name)) acoustic += value * (weights[name] ?? 0);
      else prior += value * (weights[name] ?? 0);
    }
    return Math.exp(acoustic + (kind === 'word' ? Math.min(prior, MAX_PRIOR) : prior));
  });
  const { letters, sounds, entry, margins } = rivals[odds.indexOf(Math.max(...odds))]!;
  return {
    kind,
    letters,
    spelling: entry === undefined ? spell(sounds) : concordance().spelling(entry),
    margins: margins.map((margin) => rounded(margin, 10)),
    textChance: rounded(1 / odds.reduce((sum, each) => sum + each, 1), 1000),
    entry,
  };
}
