import type { ModelSession, Tensor } from './session';

export const SAMPLE_RATE = 16000;

export class ModelError extends Error {
  override name = 'ModelError';
}

/** A words model. It holds no state of its own, so any number of takes can share it. */
export interface Recogniser {
  session: ModelSession;
  /** One character for each column of the model's output: `_` for CTC's blank, and the pronunciation table's sounds. */
  vocabulary: string;
  frameMs: number;
  /** How long after a stretch of audio its frame comes out. */
  delayMs: number;
  chunkSamples: number;
}

const sizeOf = (dims: readonly number[]) => dims.reduce((size, length) => size * length, 1);

/** Every input as zeros: silence, and the state before any audio. */
export function startingInputs(session: ModelSession): Record<string, Tensor> {
  const shapes = Object.entries(session.inputShapes);
  return Object.fromEntries(shapes.map(([name, dims]) => [name, { data: new Float32Array(sizeOf(dims)), dims }]));
}

export async function loadRecogniser(session: ModelSession): Promise<Recogniser> {
  const chunkSamples = sizeOf(session.inputShapes.audio ?? [0]);
  if (!(chunkSamples > 0)) throw new ModelError('It takes no chunk of audio.');
  const { metadata } = await session.run(startingInputs(session));
  const described: Record<string, unknown> = metadata ? JSON.parse(String.fromCharCode(...metadata.data)) : {};
  const { kind, sampleRate, vocabulary, frameMs, delayMs } = described;
  if (
    kind !== 'words' ||
    typeof vocabulary !== 'string' ||
    typeof frameMs !== 'number' ||
    typeof delayMs !== 'number'
  ) {
    throw new ModelError('Its metadata does not describe a words model.');
  }
  if (sampleRate !== SAMPLE_RATE) throw new ModelError(`It listens at ${sampleRate} Hz, not ${SAMPLE_RATE}.`);
  return { session, vocabulary, frameMs, delayMs, chunkSamples };
}
