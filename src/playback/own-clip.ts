import type { FileStore } from '../platform/types';
import { msToSamples, readSamples } from '../recording/audio-file';
import { pcmWav } from '../recording/wav';
import { audioFileOf } from '../storage';

/** A word's edges are known only to a frame or two. */
const MARGIN_MS = 60;
const FADE_SAMPLES = msToSamples(10);
const TARGET_PEAK = 0.7;
const MAX_GAIN = 20;

/** A span of the user's recording, brought up to about the loudness of the reference that plays just before it. */
export async function ownClip(files: FileStore, recitationId: string, startMs: number, endMs: number) {
  const start = msToSamples(Math.max(0, startMs - MARGIN_MS));
  const samples = await readSamples(files, audioFileOf(recitationId), start, msToSamples(endMs + MARGIN_MS));
  const peak = samples.reduce((highest, sample) => Math.max(highest, Math.abs(sample)), 0);
  const gain = Math.min(MAX_GAIN, TARGET_PEAK / peak);
  const fade = (i: number) => Math.min(1, i / FADE_SAMPLES, (samples.length - 1 - i) / FADE_SAMPLES);
  return pcmWav(samples.map((sample, i) => sample * gain * fade(i)));
}
