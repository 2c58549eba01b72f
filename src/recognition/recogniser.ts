import { ModelError, type ModelSession } from './session';

export const SAMPLE_RATE = 16000;
/** The columns of the endings model's output. */
export const VOWELS = 'aiu';

/** A words model. It holds no state of its own, so any number of takes can share it. */
export interface Recogniser {
  session: ModelSession;
  endings?: ModelSession;
  /** The larger network, if the model holds one. */
  second?: { hear: ModelSession['hearWindow']; mostSamples: number };
  version?: string;
  /** One character for each column of the model's output: `_` for CTC's blank, and the pronunciation table's sounds. */
  vocabulary: string;
  frameMs: number;
  /** How long after a stretch of audio its frame comes out. */
  delayMs: number;
  chunkSamples: number;
}

/** With an endings model, each frame also says which vowel it is. */
export async function loadRecogniser(session: ModelSession, endings?: ModelSession): Promise<Recogniser> {
  const { kind, sampleRate, vocabulary, frameMs, delayMs, chunkSamples, windowSamples, version } =
    await session.describe();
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
    const described = await endings.describe();
    if (Object.entries(inStep).some(([key, value]) => described[key] !== value))
      throw new ModelError('The second model is not an endings model for this words model.');
  }
  const hear = (audio: Float32Array) => session.hearWindow(audio);
  return {
    session,
    endings,
    second: windowSamples > 0 ? { hear, mostSamples: windowSamples } : undefined,
    version: typeof version === 'string' ? version : undefined,
    vocabulary,
    frameMs,
    delayMs,
    chunkSamples,
  };
}
