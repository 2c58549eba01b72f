import { createMp3Encoder } from 'wasm-media-encoders';
import type { Mark } from '../grading';
import type { WordTimes } from '../media/word-times';

export interface Recording {
  samples: Float32Array;
  sampleRate: number;
}

interface Span {
  startMs: number;
  endMs: number;
}

/** Keeps sound up to 12 kHz, which is all of a voice. */
export const CLIP_SAMPLE_RATE = 24_000;
/** A clip fades in and out over this long, centred on its span's edges, so that it does not click. */
export const FADE_MS = 40;
/** The model reports a sound a little after it begins. */
const LEAD_IN_MS = 20;
const STEP_MS = 40;
/** Within 8 dB of the word, the voice is still sounding. Below that, it is the room's echo. */
const STILL_SOUNDING = 0.16;

const indexAt = ({ sampleRate }: Recording, ms: number) => Math.max(0, Math.round((ms * sampleRate) / 1000));

function power(recording: Recording, startMs: number, endMs: number): number {
  const samples = recording.samples.subarray(indexAt(recording, startMs), indexAt(recording, endMs));
  return samples.reduce((sum, sample) => sum + sample * sample, 0) / Math.max(1, samples.length);
}

/** A reference reciter says nothing but the text, so a voice that sounds on after a word is still that word. */
function toEndOfVoice(recording: Recording, { startMs, endMs }: Span, limitMs: number): number {
  const floor = STILL_SOUNDING * power(recording, startMs, endMs);
  let end = endMs;
  while (end + STEP_MS <= limitMs && power(recording, end, end + STEP_MS) > floor) end += STEP_MS;
  return end;
}

/** Where each word of an ayah lies in its recording, from the marks that the recording got. */
export function wordTimes(recording: Recording, marks: Mark[]): WordTimes {
  const durationMs = Math.round((1000 * recording.samples.length) / recording.sampleRate);
  const heard = marks
    .filter((mark) => mark.type !== 'extra')
    .map(({ segStartMs: startMs, segEndMs: endMs }) =>
      startMs === null || endMs === null ? null : { startMs, endMs },
    );
  const words = heard.map((span, index): [number, number] | null => {
    if (!span) return null;
    const next = heard[index + 1];
    // Before a word that was not placed, the voice may be that word.
    const limitMs = next === undefined ? Infinity : (next?.startMs ?? span.endMs);
    const startMs = Math.round(Math.max(0, span.startMs - LEAD_IN_MS));
    const endMs = Math.round(Math.min(durationMs, toEndOfVoice(recording, span, limitMs)));
    return startMs < endMs ? [startMs, endMs] : null;
  });
  return { durationMs, words };
}

function excerpt(recording: Recording, [startMs, endMs]: [number, number]): Float32Array {
  const fade = indexAt(recording, FADE_MS);
  const clip = recording.samples.slice(
    indexAt(recording, startMs - FADE_MS / 2),
    indexAt(recording, endMs + FADE_MS / 2),
  );
  for (let i = 0; i < Math.min(fade, clip.length); i++) {
    if (startMs > 0) clip[i]! *= i / fade;
    clip[clip.length - 1 - i]! *= i / fade;
  }
  return clip;
}

let mp3Encoder: ReturnType<typeof createMp3Encoder> | undefined;

/** An MP3 for each word of the ayah, in order, or null for a word that could not be placed. */
export async function cutWordClips(recording: Recording, { words }: WordTimes): Promise<(Buffer | null)[]> {
  const encoder = await (mp3Encoder ??= createMp3Encoder());
  return words.map((span) => {
    if (!span) return null;
    encoder.configure({ sampleRate: recording.sampleRate, channels: 1, bitrate: 64 });
    // The encoder reuses its buffer, so the first part is copied before the second is made.
    return Buffer.concat([encoder.encode([excerpt(recording, span)]).slice(), encoder.finalize()]);
  });
}
