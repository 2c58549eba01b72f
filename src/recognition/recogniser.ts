import type { ModelSession, Tensor } from './session';

export const SAMPLE_RATE = 16000;
/** The columns of the endings model's output. */
export const VOWELS = 'aiu';

export class ModelError extends Error {
  override name = 'ModelError';
}

/** A words model. It holds no state of its own, so any number of takes can share it. */
export interface Recogniser {
  session: ModelSession;
  endings?: ModelSession;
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

async function describe(session: ModelSession): Promise<Record<string, unknown> & { chunkSamples: number }> {
  const chunkSamples = sizeOf(session.inputShapes.audio ?? [0]);
  if (!(chunkSamples > 0)) throw new ModelError('It takes no chunk of audio.');
  const { metadata } = await session.run(startingInputs(session));
  return { ...(metadata && JSON.parse(String.fromCharCode(...metadata.data))), chunkSamples };
}

/** With an endings model, each frame also says which vowel it is. */
export async function loadRecogniser(session: ModelSession, endings?: ModelSession): Promise<Recogniser> {
  const { kind, sampleRate, vocabulary, frameMs, delayMs, chunkSamples } = await describe(session);
  if (
    kind !== 'words' ||
    typeof vocabulary !== 'string' ||
    typeof frameMs !== 'number' ||
    typeof delayMs !== 'number'
  ) {
    throw new ModelError('Its metadata does not describe a words model.');
  }
  if (sampleRate !== SAMPLE_RATE) throw new ModelError(`It listens at ${sampleRate} Hz, not ${SAMPLE_RATE}.`);
  if (endings) {
    const inStep = { kind: 'endings', vocabulary: VOWELS, sampleRate, frameMs, delayMs, chunkSamples };
    const described = await describe(endings);
    if (Object.entries(inStep).some(([key, value]) => described[key] !== value))
      throw new ModelError('The second model is not an endings model for this words model.');
  }
  return { session, endings, vocabulary, frameMs, delayMs, chunkSamples };
}
