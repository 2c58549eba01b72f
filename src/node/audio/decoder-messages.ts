import { deserialize, serialize } from 'node:v8';
import type { FileFacts } from './ffmpeg-log';

/** One line of JSON on the decoder's standard input. */
export interface DecodeRequest {
  path: string;
  sampleRate: number;
  /** A file that is longer is not decoded. */
  maxSeconds: number;
}

/** Interleaved samples of one or two channels. */
interface Sound {
  samples: Float32Array;
  channels: number;
}

/** A request is answered by any number of `sound` messages, then one with `succeeded`. */
export type DecoderMessage = { facts: FileFacts } & ({ sound: Sound } | { succeeded: boolean });

/** Not standard output, which Node makes non-blocking as soon as any module touches `process.stdout`. */
export const MESSAGES_FD = 3;

const LENGTH_BYTES = 4;

export function encodeMessage(message: DecoderMessage): Buffer {
  const body = serialize(message);
  const length = Buffer.alloc(LENGTH_BYTES);
  length.writeUInt32LE(body.length);
  return Buffer.concat([length, body]);
}

export async function* decodeMessages(chunks: AsyncIterable<Buffer>): AsyncGenerator<DecoderMessage, void> {
  let pending = Buffer.alloc(0);
  for await (const chunk of chunks) {
    pending = Buffer.concat([pending, chunk]);
    while (pending.length >= LENGTH_BYTES) {
      const end = LENGTH_BYTES + pending.readUInt32LE();
      if (end > pending.length) break;
      yield deserialize(pending.subarray(LENGTH_BYTES, end));
      pending = pending.subarray(end);
    }
  }
}
