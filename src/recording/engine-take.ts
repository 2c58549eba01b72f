import type { Evidence, Progress } from '../grading';
import type { FileName, FileStore } from '../platform/types';
import { MAX_RECORDING_SECONDS, type AyahRef, type Passage, type WordIndex } from '../quran';
import { SAMPLE_RATE } from '../recognition';
import { countSamples, readSamples } from './audio-file';
import { VoiceDetector } from './voice-detector';

export const MAX_TAKE_SAMPLES = MAX_RECORDING_SECONDS * SAMPLE_RATE;
const READ_SAMPLES = 2 * SAMPLE_RATE;
const BUFFER_SAMPLES = SAMPLE_RATE / 10;

/** The engine, following one take. */
export interface EngineTake {
  hear(samples: Float32Array): Promise<unknown>;
  /** Settles which of several places is being recited. */
  choose?(ayah: AyahRef): void;
  /** One for each passage. None if there was no passage and no place was found. */
  finish(): Promise<Evidence[]>;
}

/** What the engine is told, and reports as it listens. The last three are for a take with no passage. */
export interface FollowOptions {
  /** The word of the passage's first ayah at which the reciter is to begin. */
  firstWord?: WordIndex;
  /** The longer text of which the passage is one part. */
  span?: Passage;
  /** How much of the part before comes first. It is left out of the evidence. */
  runUpMs?: number;
  onProgress?(progress: Progress): void;
  onCandidates?(ayahs: AyahRef[]): void;
  onPlace?(passage: Passage): void;
  /** Several places still fit at the end. Without this, the likeliest is taken. */
  ask?(ayahs: AyahRef[]): Promise<AyahRef>;
}

export interface Engine {
  /** Loads the model if it has not been loaded. */
  prepare(): Promise<unknown>;
  follow(passage: Passage | null, options?: FollowOptions): Promise<EngineTake>;
}

export interface Heard {
  evidence: Evidence[];
  samples: number;
  /** Someone spoke, whether or not it was understood. */
  hasSpeech: boolean;
}

export async function hearFile(
  engineTake: EngineTake,
  files: FileStore,
  name: FileName,
  onProgress?: (fraction: number) => void,
): Promise<Heard> {
  const samples = Math.min(await countSamples(files, name), MAX_TAKE_SAMPLES);
  const detector = new VoiceDetector();
  for (let start = 0; start < samples; start += READ_SAMPLES) {
    const audio = await readSamples(files, name, start, Math.min(start + READ_SAMPLES, samples));
    for (let at = 0; at < audio.length && !detector.heardSpeech; at += BUFFER_SAMPLES)
      detector.push(audio.subarray(at, at + BUFFER_SAMPLES));
    await engineTake.hear(audio);
    onProgress?.((start + audio.length) / samples);
  }
  return { evidence: await engineTake.finish(), samples, hasSpeech: detector.heardSpeech };
}
