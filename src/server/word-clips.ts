import { createMp3Encoder } from 'wasm-media-encoders';
import { grade } from '../grading';
import type { MonoBlock } from '../node/audio';
import { listenTo } from '../node/listen';
import type { Recogniser } from '../recognition';
import { ayahWords, type AyahRef } from '../quran';

export interface Span {
  startMs: number;
  endMs: number;
}

/** A clip fades in and out over this much audio beyond the word, so that it neither clicks nor loses a sound. */
export const MARGIN_MS = 40;

/** Where each word of the ayah lies in its recording, or null for one that was not heard. */
export async function wordSpans(
  audio: MonoBlock[],
  { surah, ayah }: AyahRef,
  getRecogniser: () => Promise<Recogniser>,
): Promise<(Span | null)[]> {
  const result = grade(await listenTo(audio, { surah, startAyah: ayah, endAyah: ayah }, getRecogniser), 'easy');
  if (result.status !== 'graded' || result.otherPassage) return ayahWords(surah, ayah).map(() => null);
  return result.marks
    .filter((mark) => mark.type !== 'extra')
    .map(({ segStartMs, segEndMs }) =>
      segStartMs === null || segEndMs === null ? null : { startMs: segStartMs, endMs: segEndMs },
    );
}

function excerpt(samples: Float32Array, sampleRate: number, { startMs, endMs }: Span): Float32Array {
  const toIndex = (ms: number) => Math.round((ms * sampleRate) / 1000);
  const [start, end, margin] = [toIndex(startMs), toIndex(endMs), toIndex(MARGIN_MS)];
  const from = Math.max(0, start - margin);
  return samples.subarray(from, end + margin).map((sample, offset) => {
    const outside = Math.max(0, start - from - offset, from + offset - end);
    return sample * (1 - outside / margin);
  });
}

/** An MP3 for each word of the ayah, in order, or null for a word that could not be placed. */
export async function cutWordClips(
  audio: MonoBlock[],
  ayah: AyahRef,
  getRecogniser: () => Promise<Recogniser>,
): Promise<(Buffer | null)[]> {
  const spans = await wordSpans(audio, ayah, getRecogniser);
  const sampleRate = audio[0]?.sampleRate ?? 0;
  const samples = new Float32Array(await new Blob(audio.map((block) => block.samples.slice())).arrayBuffer());
  const encoder = await createMp3Encoder();
  return spans.map((span) => {
    if (!span) return null;
    encoder.configure({ sampleRate, channels: 1, bitrate: 64 });
    // The encoder reuses its buffer, so the first part is copied before the second is made.
    return Buffer.concat([encoder.encode([excerpt(samples, sampleRate, span)]).slice(), encoder.finalize()]);
  });
}
