import { SAMPLE_RATE, VOWELS, type Recogniser } from './recogniser';
import type { RunChunk } from './session';

export interface Frame {
  /** Natural logarithms of probabilities, in the order of the vocabulary. */
  logProbs: Float32Array;
  /** From the start of the recording. It can be negative, in the silence that is put before the first sound. */
  startMs: number;
  /** Its audio, and that audio's mean square. */
  samples: Float32Array;
  power: number;
  /** From the endings model: if a short vowel is reported here, the log probability that it is each of `VOWELS`. */
  vowels?: Float32Array;
}

/** Silence after the end, so that a word that Stop came right after is still heard out. */
const FLUSH_MS = 240;

/** Silence at the start is replaced by this much, so that its length changes nothing. It is anything under -80 dB. */
const LEAD_IN_MS = 160;
const SILENCE = 1e-4;

/** Turns one recording into frames, chunk by chunk. */
export class FrameStream {
  private readonly recogniser: Recogniser;
  private readonly onFrame: (frame: Frame) => void;
  private readonly words: RunChunk;
  private readonly endings: RunChunk | undefined;
  private readonly onChunk: (() => unknown) | undefined;
  private chunk: Float32Array;
  private filled = (LEAD_IN_MS * SAMPLE_RATE) / 1000;
  private hasBegun = false;
  /** The time of the next frame that the model is given. */
  private nextMs = -LEAD_IN_MS;
  /** The frames whose output is still due, because of the model's delay. Null is a frame from before the audio. */
  private readonly awaited: (Omit<Frame, 'logProbs'> | null)[];

  constructor(recogniser: Recogniser, onFrame: (frame: Frame) => void, onChunk?: () => unknown) {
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
    let taken = 0;
    while (taken < samples.length && !(this.hasBegun ||= Math.abs(samples[taken]!) >= SILENCE)) taken++;
    this.nextMs += (taken * 1000) / SAMPLE_RATE;
    while (taken < samples.length) {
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
      const samples = audio.subarray(start, start + frameSamples);
      this.awaited.push({ startMs: this.nextMs, samples, power: energy / frameSamples });
      this.nextMs += frameMs;
    }

    const vowels = await this.endings?.(audio);
    const logProbs = await this.words(audio);
    const row = (table: Float32Array, i: number, width: number) => table.slice(i * width, (i + 1) * width);
    for (let i = 0; i < chunkSamples / frameSamples; i++) {
      const frame = this.awaited.shift();
      if (!frame) continue;
      this.onFrame({
        ...frame,
        logProbs: row(logProbs, i, vocabulary.length),
        vowels: vowels && row(vowels, i, VOWELS.length),
      });
    }
    await this.onChunk?.();
  }
}
