import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parsePassage, passageAyahs } from '../../src/quran';
import { fixture } from './needs';
import { tempFolder } from './temp';

/** All samples here are mono float32 at this rate. */
export const RATE = 16000;
const RAW = ['-f', 'f32le', '-ac', '1', '-ar', `${RATE}`];

export function ffmpeg(args: string[], input?: Uint8Array): Buffer {
  return execFileSync('ffmpeg', ['-v', 'error', '-y', ...args], { input, maxBuffer: 1 << 30 });
}

export const decode = (file: string, inputOptions: string[] = []) =>
  new Float32Array(new Uint8Array(ffmpeg([...inputOptions, '-i', file, ...RAW, '-'])).buffer);

/** Writes a temporary file, in the format that its name and any ffmpeg output options give. */
export function writeAudio(samples: Float32Array, name = 'take.wav', options: string[] = []): string {
  const file = join(tempFolder(), name);
  ffmpeg([...RAW, '-i', '-', ...options, file], new Uint8Array(samples.buffer, samples.byteOffset, samples.byteLength));
  return file;
}

export function joinAudio(...spans: Float32Array[]): Float32Array {
  const joined = new Float32Array(spans.reduce((length, span) => length + span.length, 0));
  let offset = 0;
  for (const span of spans) {
    joined.set(span, offset);
    offset += span.length;
  }
  return joined;
}

export const cut = (samples: Float32Array, startMs: number, endMs = Infinity) =>
  samples.slice((startMs * RATE) / 1000, (endMs * RATE) / 1000);

/** Faint noise, as from a real microphone. */
export function quiet(seconds: number): Float32Array {
  let seed = 1;
  return Float32Array.from({ length: Math.round(seconds * RATE) }, () => {
    seed = (seed * 16807) % 0x7fffffff;
    return (seed / 0x7fffffff - 0.5) * 0.0005;
  });
}

const pad = (number: number) => `${number}`.padStart(3, '0');
export const sampleFile = (surah: number, ayah: number) => fixture('media-sample', `${pad(surah)}${pad(ayah)}.mp3`);
export const ayahAudio = (surah: number, ayah: number) => decode(sampleFile(surah, ayah));

/** `[startMs, endMs]` of each word of the sample's ayahs, by `surah:ayah`. */
export const sampleTimings = (): Record<string, [number, number][]> =>
  JSON.parse(readFileSync(fixture('media-sample', 'timings.json'), 'utf8'));

function wordTimes(word: string) {
  const [surah, ayah, index] = word.split(':').map(Number);
  return sampleTimings()[`${surah}:${ayah}`][index - 1];
}

/** One word of the media sample, such as `112:1:3`. */
export function wordAudio(word: string): Float32Array {
  const [surah, ayah] = word.split(':').map(Number);
  return cut(ayahAudio(surah, ayah), ...wordTimes(word));
}

/** A passage of the media sample. `omit` cuts one word out, such as `112:4:3`, and `insert` takes its place. */
export function recitation(passage: string, change: { omit?: string; insert?: Float32Array } = {}): Float32Array {
  const { omit, insert = new Float32Array() } = change;
  const ayahs = passageAyahs(parsePassage(passage)).map(({ surah, ayah }) => {
    const samples = ayahAudio(surah, ayah);
    if (!omit?.startsWith(`${surah}:${ayah}:`)) return samples;
    const [startMs, endMs] = wordTimes(omit);
    return joinAudio(cut(samples, 0, startMs), insert, cut(samples, endMs));
  });
  return joinAudio(...ayahs);
}

export const durationMs = (samples: Float32Array) => (1000 * samples.length) / RATE;
