import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import { AdtsOutputFormat, BufferTarget, EncodedAudioPacketSource, EncodedPacket, Output } from 'mediabunny';
import type { PacketDecoder } from './decoders';
import { withoutLogging } from './without-logging';

// FFmpeg's AAC decoder, the only sound one on npm that is not under the GPL. This build of it takes whole files, so
// it is given the packets a batch at a time, each batch as a small ADTS file.

/** An AAC frame overlaps the one before it, and this decoder drops a file's first frame. */
const LEAD_IN_PACKETS = 2;
const FRAME_LENGTH = 1024;

const BATCH_FILE = 'batch';

type Answer<Fields> = Fields & { status: { status: number; error: string } };

/**
 * The package's Emscripten module. Its own wrapper probes each file and then fetches each sample with a call into
 * WebAssembly, which takes four times as long as the decoding.
 */
interface Ffmpeg {
  FS: { writeFile(path: string, bytes: Uint8Array): void };
  HEAPU32: Uint32Array;
  HEAPF32: Float32Array;
  getProperties(path: string): Answer<{ sampleRate: number }>;
  decodeAudio(
    path: string,
    startSeconds: 0,
    seconds: -1,
    options: { multiChannel: false },
  ): Answer<{ samples: { ha: { ma: number }; size(): number; delete(): void } }>;
}

function succeeded<Fields>(answer: Answer<Fields>): Fields {
  if (answer.status.status < 0) throw new Error(answer.status.error);
  return answer;
}

function decodeBatchFile(ffmpeg: Ffmpeg): Float32Array {
  const answer = ffmpeg.decodeAudio(BATCH_FILE, 0, -1, { multiChannel: false });
  try {
    const { samples } = succeeded(answer);
    // `ha.ma` is Embind's `$$.ptr`, as this version minifies it. A C++ vector starts with the address of its elements.
    const start = ffmpeg.HEAPU32[samples.ha.ma / 4]! / 4;
    return ffmpeg.HEAPF32.slice(start, start + samples.size());
  } finally {
    answer.samples.delete();
  }
}

async function loadFfmpeg(firstFile: ArrayBuffer): Promise<Ffmpeg> {
  // The package was built for browsers: in Node it expects these two globals, and fetches its WebAssembly.
  const load = createRequire(import.meta.url);
  const wasmFile = load.resolve('@humansignal/audio-file-decoder/decode-audio.wasm');
  Object.assign(globalThis, { require: load, __dirname: dirname(wasmFile) });
  const { getAudioDecoder } = await import('@humansignal/audio-file-decoder');
  const wasm = `data:application/wasm;base64,${readFileSync(wasmFile, 'base64')}`;
  const first = await withoutLogging(() => getAudioDecoder(wasm, firstFile));
  first.dispose();
  return first['_module'];
}

/** An instance is never collected, so one serves every file. */
let loading: ReturnType<typeof loadFfmpeg> | undefined;

async function toAdts(packets: Uint8Array[], decoderConfig: AudioDecoderConfig): Promise<ArrayBuffer> {
  const output = new Output({ format: new AdtsOutputFormat(), target: new BufferTarget() });
  const source = new EncodedAudioPacketSource('aac');
  output.addAudioTrack(source);
  await output.start();
  for (const [index, data] of packets.entries())
    await source.add(new EncodedPacket(data, 'key', index, 1), { decoderConfig });
  await output.finalize();
  return output.target.buffer ?? new ArrayBuffer(0);
}

export function aacDecoder(config: AudioDecoderConfig): PacketDecoder {
  let leadIn: Uint8Array[] | undefined;
  let sampleRate: number | undefined;
  return {
    async decodeFrames(packets) {
      const all = [...(leadIn ?? Array(LEAD_IN_PACKETS).fill(packets[0])), ...packets];
      leadIn = all.slice(-LEAD_IN_PACKETS);
      const file = await toAdts(all, config);
      const ffmpeg = await (loading ??= loadFfmpeg(file).catch((error: unknown) => {
        loading = undefined;
        throw error;
      }));
      ffmpeg.FS.writeFile(BATCH_FILE, new Uint8Array(file));
      sampleRate ??= succeeded(ffmpeg.getProperties(BATCH_FILE)).sampleRate;
      const samples = decodeBatchFile(ffmpeg);
      // High-efficiency AAC doubles the frame length.
      const frameLength = FRAME_LENGTH * Math.round(samples.length / (all.length - 1) / FRAME_LENGTH);
      return { channelData: [samples.subarray(-packets.length * frameLength)], sampleRate, errors: [] };
    },
    free() {},
  };
}
