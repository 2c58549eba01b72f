import { SAMPLE_RATE, VOWELS, type Recogniser } from './recogniser';
import type { RunChunk } from './session';

export interface Frame {
  /** Natural logarithms of probabilities, in the order of the vocabulary. */
  logProbs: Float32Array;
  /** The audio's mean square over the frame. */
  power: number;
  /** From the endings model: if a short vowel is reported here, the log probability that it is each of `VOWELS`. */
  vowels?: Float32Array;
}

/** Silence after the end, so that a word that Stop came right after is still heard out. */
const FLUSH_MS = 240;

/** Turns one recording into frames, chunk by chunk. Frame `n` is the audio from `n * frameMs`. */
export class FrameStream {
  private readonly recogniser: Recogniser;
  private readonly onFrame: (frame: Frame) => void;
  private readonly words: RunChunk;
  private readonly endings: RunChunk | undefined;
  private readonly onChunk: (() => void) | undefined;
  private chunk: Float32Array;
  private filled = 0;
  /** Powers of the frames that the model has been given but has not yet answered for. Null is before the audio. */
  private readonly awaited: (number | null)[];

  constructor(recogniser: Recogniser, onFrame: (frame: Frame) => void, onChunk?: () => void) {
    this.recogniser = recogniser;
    this.onFrame = onFrame;
    this.onChunk = onChunk;
    this.words = recogniser.session.begin();
    this.endings = recogniser.endings?.begin();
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
    const { vocabulary, frameMs, chunkSamples } = this.recogniser;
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

    const vowels = await this.endings?.(audio);
    const logProbs = await this.words(audio);
    const row = (table: Float32Array, i: number, width: number) => table.slice(i * width, (i + 1) * width);
    for (let i = 0; i < chunkSamples / frameSamples; i++) {
      const power = this.awaited.shift();
      if (typeof power !== 'number') continue;
      this.onFrame({
        logProbs: row(logProbs, i, vocabulary.length),
        power,
        vowels: vowels && row(vowels, i, VOWELS.length),
      });
    }
    this.onChunk?.();
  }
}
