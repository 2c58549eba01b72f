import { open, stat, type FileHandle } from 'node:fs/promises';
import {
  ADTS,
  EncodedPacketSink,
  FilePathSource,
  FLAC,
  Input,
  Logging,
  LogLevel,
  MP3,
  MP4,
  OGG,
  QTFF,
  UnsupportedInputFormatError,
  WAVE,
  WEBM,
} from 'mediabunny';
import { MAX_RECORDING_SECONDS } from '../../quran';
import { SAMPLE_RATE } from '../../recognition';
import { Resampler } from '../../recording/resampler';
import { InputError, messageOf, unreadable } from '../errors';
import { containerIsCut, mp3EndsWithinFrame, trackIsCut } from './cut-off';
import { decodeTrack, type Block } from './decoders';

Logging.level = LogLevel.Silent;

const FORMATS = [WAVE, MP4, QTFF, OGG, FLAC, WEBM, MP3, ADTS];
const FORMAT_NAMES = 'WAV, MP3, M4A (AAC), Ogg Opus or FLAC';
/** Encoders pad the end, so a recording stopped at the limit runs a little over it. */
const LIMIT_SECONDS = MAX_RECORDING_SECONDS + 0.5;
/** Outside these, a header is damaged, and resampling could take any amount of memory. */
const SAMPLE_RATES = { least: 4000, most: 384_000 };

export interface MonoBlock {
  samples: Float32Array;
  sampleRate: number;
  /** How much of the file has been read, from 0 to 1. */
  progress: number;
}

function mixDown({ channelData }: Block): Float32Array {
  const mono = new Float32Array(channelData[0]?.length ?? 0);
  const gain = 1 / channelData.length;
  let total = 0;
  for (const channel of channelData) for (let i = 0; i < mono.length; i++) total += mono[i]! += gain * channel[i]!;
  if (!Number.isFinite(total)) throw new Error('it holds samples that are not numbers');
  return mono;
}

const cutOff = (path: string) =>
  new InputError(`${path} is cut off: it ends before its audio does. Copy or save it again.`);
const tooLong = (path: string) =>
  new InputError(`${path} is longer than the limit of ${MAX_RECORDING_SECONDS / 60} minutes.`);

async function openFile(path: string): Promise<{ file: FileHandle; size: number }> {
  const stats = await stat(path).catch(unreadable(path));
  if (!stats.isFile()) throw new InputError(`${path} is ${stats.isDirectory() ? 'a folder, not' : 'not'} a file.`);
  if (stats.size === 0) throw new InputError(`${path} is empty.`);
  return { file: await open(path).catch(unreadable(path)), size: stats.size };
}

/**
 * A file's sound at its own rate. Whatever can be known to be wrong with the file is thrown, as an InputError, before
 * the first block. `allowRaggedEnd` accepts an MP3 that ends within a frame, for a file that is known to be whole.
 */
export async function* readMono(path: string, { allowRaggedEnd = false } = {}): AsyncGenerator<MonoBlock> {
  const { file, size } = await openFile(path);
  const input = new Input({ source: new FilePathSource(path), formats: FORMATS });
  try {
    if (await containerIsCut(file, size)) throw cutOff(path);
    const track = await input.getPrimaryAudioTrack();
    if (!track) throw new InputError(`${path} holds no audio in a form that can be read. Use ${FORMAT_NAMES}.`);
    const blocks = await decodeTrack(track);
    if (!blocks) throw new InputError(`${path} is in an audio format that cannot be read. Use ${FORMAT_NAMES}.`);

    const packets = new EncodedPacketSink(track);
    const first = await packets.getFirstPacket({ metadataOnly: true });
    // Looks no further than the limit, so that hours of audio are refused as quickly as minutes.
    const last = first && (await packets.getPacket(first.timestamp + LIMIT_SECONDS + 1));
    const end = last ? last.timestamp + last.duration : 0;
    const seconds = end - Math.max(0, first?.timestamp ?? 0);
    if (seconds > LIMIT_SECONDS) throw tooLong(path);
    if (await trackIsCut(track, end)) throw cutOff(path);
    if (!last) throw new InputError(`${path} is empty: it has a header but no audio.`);
    const codec = await track.getCodec();
    if (codec === 'mp3' && !allowRaggedEnd && (await mp3EndsWithinFrame(file, size, last.data))) throw cutOff(path);

    let done = 0;
    for await (const block of blocks) {
      const samples = mixDown(block);
      if (samples.length === 0) continue;
      if (!(block.sampleRate >= SAMPLE_RATES.least && block.sampleRate <= SAMPLE_RATES.most)) {
        const limits = `${SAMPLE_RATES.least} to ${SAMPLE_RATES.most} Hz`;
        throw new InputError(`${path} has a sample rate of ${block.sampleRate} Hz, and the limits are ${limits}.`);
      }
      done += samples.length / block.sampleRate;
      if (done > LIMIT_SECONDS) throw tooLong(path);
      yield { samples, sampleRate: block.sampleRate, progress: Math.min(1, done / seconds) };
    }
    // The decoder can drop a last frame that is not whole without a word.
    if (codec === 'flac' && (await trackIsCut(track, done))) throw cutOff(path);
  } catch (error) {
    if (error instanceof InputError) throw error;
    if (error instanceof UnsupportedInputFormatError) {
      throw new InputError(`${path} is not an audio file that can be read. Use ${FORMAT_NAMES}.`);
    }
    throw new InputError(`${path} is damaged or cut off (${messageOf(error).replace(/\.$/, '')}).`);
  } finally {
    input.dispose();
    await file.close();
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
