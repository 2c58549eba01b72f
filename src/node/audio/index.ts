import { open, stat } from 'node:fs/promises';
import { resolve } from 'node:path';
import { SAMPLE_RATE } from '../../recognition';
import { containerIsCut, hasAudioSignature, mp3EndsWithinFrame } from '../../recording/containers';
import { MixDown } from '../../recording/mix-down';
import { Resampler } from '../../recording/resampler';
import { InputError, unreadable } from '../errors';
import { decode } from './decoder';
import { readerOf } from './reader';
import { CUT_OFF, faultAtEnd, limitPassed, MAX_SECONDS } from './refusals';

export interface MonoBlock {
  samples: Float32Array;
  sampleRate: number;
  /** How much of the file has been read, from 0 to 1. It stays 0 if the file gives no length. */
  progress: number;
}

interface ReadOptions {
  /** The model's by default. */
  sampleRate?: number;
  /** Accepts an MP3 that ends within a frame, for a file that is known to be whole. */
  allowPartialLastFrame?: boolean;
}

/** What the file's bytes show without decoding. */
async function inspect(path: string) {
  const stats = await stat(path).catch(unreadable(path));
  if (!stats.isFile()) throw new InputError(`${path} is ${stats.isDirectory() ? 'a folder, not' : 'not'} a file.`);
  if (stats.size === 0) throw new InputError(`${path} is empty.`);
  const handle = await open(path).catch(unreadable(path));
  const file = { size: stats.size, read: readerOf(handle) };
  try {
    return {
      hasSignature: await hasAudioSignature(file),
      isCut: await containerIsCut(file),
      endsWithinMp3Frame: await mp3EndsWithinFrame(file),
    };
  } finally {
    await handle.close();
  }
}

function areNumbers(samples: Float32Array): boolean {
  let sum = 0;
  for (let i = 0; i < samples.length; i++) sum += samples[i]!;
  return Number.isFinite(sum);
}

/**
 * A file's sound, a few seconds at a time. A fault is thrown as an InputError: before the first block if the header
 * shows it, and otherwise after the last, so nothing may be concluded from the sound until it has ended.
 */
export async function* readMono(path: string, options: ReadOptions = {}): AsyncGenerator<MonoBlock> {
  const { sampleRate = SAMPLE_RATE, allowPartialLastFrame = false } = options;
  const refuseIf = (reason: string | false | undefined) => {
    if (reason) throw new InputError(`${path} ${reason}`);
  };
  const { hasSignature, isCut, endsWithinMp3Frame } = await inspect(path);
  refuseIf(isCut && CUT_OFF);

  const mixDown = new MixDown();
  let seconds = 0;
  for await (const message of decode({ path: resolve(path), sampleRate, maxSeconds: MAX_SECONDS })) {
    const { facts } = message;
    refuseIf(limitPassed(facts, seconds));
    refuseIf(facts.container === 'mp3' && endsWithinMp3Frame && !allowPartialLastFrame && CUT_OFF);
    if ('succeeded' in message) return refuseIf(faultAtEnd({ ...message, seconds, hasSignature }));
    const { sound } = message;
    const samples = sound.channels === 1 ? sound.samples : mixDown.push(sound.samples, sound.samples.subarray(1), 2);
    refuseIf(!areNumbers(samples) && 'is damaged: it holds samples that are not numbers.');
    seconds += samples.length / sampleRate;
    yield { samples, sampleRate, progress: facts.seconds ? Math.min(1, seconds / facts.seconds) : 0 };
  }
}

/** The same sound at the model's rate. */
export async function* atModelRate(blocks: AsyncIterable<MonoBlock> | Iterable<MonoBlock>): AsyncGenerator<MonoBlock> {
  let resampler: Resampler | undefined;
  for await (const { samples, sampleRate, progress } of blocks) {
    resampler ??= new Resampler(sampleRate, SAMPLE_RATE);
    yield { samples: resampler.push(samples), sampleRate: SAMPLE_RATE, progress };
  }
}
