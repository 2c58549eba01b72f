import type { Frame, Recogniser } from '../../recognition';
import { posteriorReader, type HeardFrame } from '../posteriors';
import type { SlidingWindow } from '../sliding-window';
import type { Stretch } from './rescorer';
import { measure, scorersFor, type RivalSet } from './rival-sets';

type Model = Pick<Recogniser, 'second' | 'vocabulary' | 'frameMs'>;

/** The network hears this much on each side of the stretch, so that its first and last sounds are whole. */
const MARGIN_MS = 160;

/** The second network's log probabilities for each frame, if the model has one and the frames fit its window. */
export async function hearAgain(
  { second, vocabulary }: Model,
  frames: Pick<Frame, 'samples'>[],
): Promise<Float32Array[] | undefined> {
  const frameSamples = frames[0]?.samples.length;
  if (!second || !frameSamples || frames.length * frameSamples > second.mostSamples) return undefined;
  const audio = new Float32Array(frames.length * frameSamples);
  frames.forEach(({ samples }, i) => audio.set(samples, i * frameSamples));
  const logProbs = await second.hear(audio);
  return frames.map((_, i) => logProbs.subarray(i * vocabulary.length, (i + 1) * vocabulary.length));
}

/** Adds the larger network's margins to the rivals. It hears a word or three: too little to recite from memory. */
export async function addSecondOpinion(
  model: Model,
  frames: SlidingWindow<HeardFrame>,
  { start, end, context }: Stretch,
  rivalSets: RivalSet[],
): Promise<void> {
  const margin = Math.round(MARGIN_MS / model.frameMs);
  const first = Math.max(frames.first, start - margin);
  const heard = first <= start && (await hearAgain(model, frames.slice(first, end + margin)));
  if (!heard) return;
  const scorers = scorersFor(heard.slice(start - first, end - first).map(posteriorReader(model.vocabulary)), context);
  for (const rivalSet of rivalSets) measure(rivalSet, scorers(rivalSet.kind));
}
