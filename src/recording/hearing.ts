import type { Evidence, Progress } from '../grading';
import type { FileName, FileStore } from '../platform/types';
import { MAX_RECORDING_SECONDS, type AyahRef, type Passage } from '../quran';
import { SAMPLE_RATE } from '../recognition';
import type { TakeOutcome, Takes } from '../storage';
import { countSamples, readSamples, samplesToMs } from './audio-file';

export const MAX_TAKE_MS = MAX_RECORDING_SECONDS * 1000;
export const MAX_TAKE_SAMPLES = MAX_RECORDING_SECONDS * SAMPLE_RATE;
const READ_SAMPLES = 2 * SAMPLE_RATE;

/** The engine, following one take. */
export interface Hearing {
  hear(samples: Float32Array): Promise<unknown>;
  /** Settles which of several places is being recited. */
  choose?(ayah: AyahRef): void;
  /** Null if there was no passage and no place was found. */
  finish(): Promise<Evidence | null>;
}

/** What the engine reports as it listens. All but `onProgress` are for a take with no passage. */
export interface Following {
  onProgress?(progress: Progress): void;
  onCandidates?(ayahs: AyahRef[]): void;
  onPlace?(passage: Passage): void;
  /** Several places still fit at the end. Without this, the likeliest is taken. */
  ask?(ayahs: AyahRef[]): Promise<AyahRef>;
}

export interface Engine {
  /** Loads the model if it has not been loaded. */
  prepare(): Promise<unknown>;
  follow(passage: Passage | null, following?: Following): Promise<Hearing>;
}

export interface Heard {
  evidence: Evidence | null;
  samples: number;
}

export async function hearFile(
  hearing: Hearing,
  files: FileStore,
  name: FileName,
  onProgress?: (fraction: number) => void,
): Promise<Heard> {
  const samples = Math.min(await countSamples(files, name), MAX_TAKE_SAMPLES);
  let start = 0;
  do {
    const end = Math.min(start + READ_SAMPLES, samples);
    await hearing.hear(await readSamples(files, name, start, end));
    onProgress?.(end / samples);
    start = end;
  } while (start < samples);
  return { evidence: await hearing.finish(), samples };
}

export async function saveHeard(takes: Takes, id: string, { evidence, samples }: Heard): Promise<TakeOutcome> {
  if (!evidence) {
    await takes.discard(id);
    return { status: 'unclear' };
  }
  // It is not the reciter's fault that time ran out, so what came after is not marked as missed.
  const choices = {
    ...(samples >= MAX_TAKE_SAMPLES && { stoppedOnPurpose: true }),
    ...(evidence.wordsBeforeStart && { givenWords: evidence.wordsBeforeStart }),
  };
  return takes.save(id, { evidence, durationMs: samplesToMs(samples), choices });
}
