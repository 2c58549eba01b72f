import { open, stat } from 'node:fs/promises';
import { resolve } from 'node:path';
import { SAMPLE_RATE } from '../../recognition';
import { Resampler } from '../../recording/resampler';
import { InputError, unreadable } from '../errors';
import { containerIsCut, mp3EndsWithinFrame } from './cut-off';
import { decode } from './decoder';
import { MixDown } from './mix-down';
import { CUT_OFF, faultAtEnd, limitPassed, MAX_SECONDS } from './refusals';
import { hasAudioSignature } from './signature';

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
  allowRaggedEnd?: boolean;
}

/** What the file's bytes show without decoding. */
async function inspect(path: string) {
  const stats = await stat(path).catch(unreadable(path));
  if (!stats.isFile()) throw new InputError(`${path} is ${stats.isDirectory() ? 'a folder, not' : 'not'} a file.`);
  if (stats.size === 0) throw new InputError(`${path} is empty.`);
  const file = await open(path).catch(unreadable(path));
  try {
    return {
      hasSignature: await hasAudioSignature(file),
      isCut: await containerIsCut(file, stats.size),
      endsWithinMp3Frame: await mp3EndsWithinFrame(file, stats.size),
    };
  } finally {
    await file.close();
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
  const { sampleRate = SAMPLE_RATE, allowRaggedEnd = false } = options;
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
    refuseIf(facts.container === 'mp3' && endsWithinMp3Frame && !allowRaggedEnd && CUT_OFF);
    if ('succeeded' in message) return refuseIf(faultAtEnd({ ...message, seconds, hasSignature }));
    const samples = mixDown.push(message.sound);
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
