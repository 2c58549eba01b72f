import { ModelError, SAMPLE_RATE, startingInputs, type Recogniser } from './recogniser';
import type { Tensor } from './session';

export interface Frame {
  /** Natural logarithms of probabilities, in the order of the vocabulary. */
  logProbs: Float32Array;
  /** The audio's mean square over the frame. */
  power: number;
}

/** Silence after the end, so that a word that Stop came right after is still heard out. */
const FLUSH_MS = 240;

/** Turns one recording into frames, chunk by chunk. Frame `n` is the audio from `n * frameMs`. */
export class FrameStream {
  private readonly recogniser: Recogniser;
  private readonly onFrame: (frame: Frame) => void;
  private readonly state: Record<string, Tensor>;
  private chunk: Float32Array;
  private filled = 0;
  /** Powers of the frames that the model has been given but has not yet answered for. Null is before the audio. */
  private readonly awaited: (number | null)[];

  constructor(recogniser: Recogniser, onFrame: (frame: Frame) => void) {
    this.recogniser = recogniser;
    this.onFrame = onFrame;
    this.state = startingInputs(recogniser.session);
    this.chunk = new Float32Array(recogniser.chunkSamples);
    this.awaited = Array<null>(Math.round(recogniser.delayMs / recogniser.frameMs)).fill(null);
  }

  /** Await each call before the next. */
  async write(samples: Float32Array): Promise<void> {
    for (let taken = 0; taken < samples.length;) {
      const part = samples.subarray(taken, taken + this.chunk.length - this.filled);
      this.chunk.set(part, this.filled);
      this.filled += part.length;
      taken += part.length;
      if (this.filled === this.chunk.length) await this.runChunk();
    }
  }

  async end(): Promise<void> {
    await this.write(new Float32Array(((this.recogniser.delayMs + FLUSH_MS) * SAMPLE_RATE) / 1000));
    if (this.filled > 0) await this.runChunk();
  }

  private async runChunk(): Promise<void> {
    const { session, vocabulary, frameMs, chunkSamples } = this.recogniser;
    const audio = this.chunk;
    this.chunk = new Float32Array(chunkSamples);
    this.filled = 0;
    const frameSamples = (frameMs * SAMPLE_RATE) / 1000;
    for (let start = 0; start < chunkSamples; start += frameSamples) {
      let energy = 0;
      for (let i = start; i < start + frameSamples; i++) {
        // One NaN from a damaged file would stay in the model's state to the end.
        const sample = (audio[i] = Math.max(-1, Math.min(1, audio[i] || 0)));
        energy += sample * sample;
      }
      this.awaited.push(energy / frameSamples);
    }

    const outputs = await session.run({ ...this.state, audio: { data: audio, dims: [1, chunkSamples] } });
    for (const name in this.state) this.state[name] = outputs[`next_${name}`] ?? this.state[name]!;
    const logProbs = outputs.log_probs?.data;
    if (!logProbs?.every(Number.isFinite)) throw new ModelError('The model is damaged: it gave no probabilities.');
    for (let start = 0; start < logProbs.length; start += vocabulary.length) {
      const power = this.awaited.shift();
      if (typeof power === 'number')
        this.onFrame({ logProbs: logProbs.slice(start, start + vocabulary.length), power });
    }
  }
}
