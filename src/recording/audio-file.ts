import { Failure, storageFailure } from '../platform/failure';
import type { FileName, FileStore } from '../platform/types';
import { SAMPLE_RATE } from '../recognition';
import { AdpcmEncoder, BLOCK_BYTES, BLOCK_SAMPLES, decodeBlocks } from './adpcm';
import { ADPCM_HEADER } from './wav';

export const samplesToMs = (samples: number) => Math.round((samples * 1000) / SAMPLE_RATE);
export const msToSamples = (ms: number) => Math.round((ms * SAMPLE_RATE) / 1000);

function joined(parts: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

/** Writes a recording in its final form as it is made, so Stop has nothing to encode and a crash loses only a moment. */
export class AudioFileWriter {
  private readonly encoder = new AdpcmEncoder();
  private readonly block = new Float32Array(BLOCK_SAMPLES);
  private filled = 0;
  private readonly waiting: Uint8Array[] = [];
  private writes: Promise<void> = Promise.resolve();
  private hasFailed = false;

  constructor(
    private readonly files: FileStore,
    private readonly name: FileName,
    private readonly onFailure: (failure: Failure) => void,
  ) {
    this.append(ADPCM_HEADER);
  }

  write(samples: Float32Array): void {
    for (let used = 0; used < samples.length;) {
      const part = samples.subarray(used, used + BLOCK_SAMPLES - this.filled);
      this.block.set(part, this.filled);
      this.filled += part.length;
      used += part.length;
      if (this.filled === BLOCK_SAMPLES) this.flush();
    }
  }

  async close(): Promise<void> {
    if (this.filled > 0) this.flush();
    await this.writes;
  }

  private flush(): void {
    this.append(this.encoder.encodeBlock(this.block.fill(0, this.filled)));
    this.filled = 0;
  }

  /** Blocks that have to wait go out in one write, so a slow disk builds up no backlog for Stop. */
  private append(bytes: Uint8Array): void {
    if (this.waiting.push(bytes) > 1) return;
    this.writes = this.writes
      .then(() => joined(this.waiting.splice(0)))
      // Nothing is written after a gap, which would shift every later word.
      .then((blocks) => (this.hasFailed ? undefined : this.files.append(this.name, blocks)))
      .catch((error: unknown) => {
        this.hasFailed = true;
        this.onFailure(storageFailure(error));
      });
  }
}

/** Zero if the file has gone. */
export async function countSamples(files: FileStore, name: FileName): Promise<number> {
  const dataBytes = ((await files.size(name)) ?? 0) - ADPCM_HEADER.length;
  return Math.max(0, Math.floor(dataBytes / BLOCK_BYTES)) * BLOCK_SAMPLES;
}

/** Reads only the blocks that hold those samples. Gives fewer at the end of the recording. */
export async function readSamples(files: FileStore, name: FileName, start: number, end: number): Promise<Float32Array> {
  if ((await countSamples(files, name)) <= start) throw new Failure('audio-missing', `The audio in ${name} has gone.`);
  const firstBlock = Math.floor(start / BLOCK_SAMPLES);
  const blocks = Math.ceil(end / BLOCK_SAMPLES) - firstBlock;
  const bytes = await files.read(name, ADPCM_HEADER.length + firstBlock * BLOCK_BYTES, blocks * BLOCK_BYTES);
  const skipped = firstBlock * BLOCK_SAMPLES;
  return decodeBlocks(bytes).slice(start - skipped, end - skipped);
}

/** Makes a recording of a stretch of another, whose start must be that of a block. */
export async function copySamples(files: FileStore, from: FileName, to: FileName, start: number, end: number) {
  const [firstBlock, lastBlock] = [start / BLOCK_SAMPLES, Math.ceil(end / BLOCK_SAMPLES)];
  try {
    const offset = ADPCM_HEADER.length + firstBlock * BLOCK_BYTES;
    const blocks = await files.read(from, offset, (lastBlock - firstBlock) * BLOCK_BYTES);
    await files.remove(to);
    await files.append(to, joined([ADPCM_HEADER, blocks]));
  } catch (error) {
    throw storageFailure(error);
  }
}
