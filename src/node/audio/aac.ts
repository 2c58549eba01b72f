import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import type { AudioDecoder } from '@humansignal/audio-file-decoder';
import { AdtsOutputFormat, BufferTarget, EncodedAudioPacketSource, EncodedPacket, Output } from 'mediabunny';
import type { PacketDecoder } from './decoders';

// FFmpeg's AAC decoder, the only sound one on npm that is not under the GPL. This build of it takes whole files, so
// it is given the packets a batch at a time, each batch as a small ADTS file.

/** An AAC frame overlaps the one before it, and this decoder drops a file's first frame. */
const LEAD_IN_PACKETS = 2;
const FRAME_LENGTH = 1024;

async function loadFfmpeg(firstFile: ArrayBuffer): Promise<(file: ArrayBuffer) => AudioDecoder> {
  // The package was built for browsers: in Node it expects these two globals, and fetches its WebAssembly.
  const load = createRequire(import.meta.url);
  const wasmFile = load.resolve('@humansignal/audio-file-decoder/decode-audio.wasm');
  Object.assign(globalThis, { require: load, __dirname: dirname(wasmFile) });
  const { AudioDecoder, getAudioDecoder } = await import('@humansignal/audio-file-decoder');
  const first = await getAudioDecoder(`data:application/wasm;base64,${readFileSync(wasmFile, 'base64')}`, firstFile);
  first.dispose();
  // An instance is never collected, so one serves every file.
  return (file) => new AudioDecoder(first['_module'], file);
}

let ffmpeg: ReturnType<typeof loadFfmpeg> | undefined;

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
  return {
    async decodeFrames(packets) {
      const all = [...(leadIn ?? Array(LEAD_IN_PACKETS).fill(packets[0])), ...packets];
      leadIn = all.slice(-LEAD_IN_PACKETS);
      const file = await toAdts(all, config);
      ffmpeg ??= loadFfmpeg(file).catch((error: unknown) => {
        ffmpeg = undefined;
        throw error;
      });
      const decoder = (await ffmpeg)(file);
      try {
        const samples = decoder.decodeAudioData();
        // High-efficiency AAC doubles the frame length.
        const frameLength = FRAME_LENGTH * Math.round(samples.length / (all.length - 1) / FRAME_LENGTH);
        const channelData = [samples.subarray(-packets.length * frameLength)];
        return { channelData, sampleRate: decoder.sampleRate, errors: [] };
      } finally {
        decoder.dispose();
      }
    },
    free() {},
  };
}
