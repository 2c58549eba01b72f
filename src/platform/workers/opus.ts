// libopus, for the Ogg files that WhatsApp and Telegram make.
import { expose, transfer } from 'comlink';
import { OggOpusDecoder, type OggOpusDecodedAudio } from 'ogg-opus-decoder';
import { SAMPLE_RATE } from '../../recognition';
import type { DecodeAudio } from '../types';

/** About half a minute of a voice note. */
const CHUNK_BYTES = 1 << 16;
/** About a tenth of a second. Phones' recorders often write a first or last packet that is not sound. */
const MAX_BAD_PACKETS = 3;

function channelsOf(chunks: OggOpusDecodedAudio[]): Float32Array<ArrayBuffer>[] {
  const length = chunks.reduce((sum, { channelData }) => sum + channelData[0]!.length, 0);
  return chunks[0]!.channelData.map((_, channel) => {
    const samples = new Float32Array(length);
    let offset = 0;
    for (const { channelData } of chunks) {
      samples.set(channelData[channel]!, offset);
      offset += channelData[channel]!.length;
    }
    return samples;
  });
}

const decode: DecodeAudio = async (bytes, maxSeconds) => {
  // The package's types leave this option out.
  const decoder = new OggOpusDecoder({ sampleRate: SAMPLE_RATE } as object);
  await decoder.ready;
  try {
    const chunks: OggOpusDecodedAudio[] = [];
    let samples = 0;
    for (let at = 0; at < bytes.length + CHUNK_BYTES; at += CHUNK_BYTES) {
      const chunk = await (at < bytes.length ? decoder.decode(bytes.subarray(at, at + CHUNK_BYTES)) : decoder.flush());
      samples += chunk.samplesDecoded;
      if (samples > maxSeconds * SAMPLE_RATE) return null;
      chunks.push(chunk);
    }
    if (samples <= 0 || chunks.flatMap(({ errors }) => errors).length > MAX_BAD_PACKETS)
      throw new Error('The audio cannot be decoded.');
    const channels = channelsOf(chunks.filter(({ samplesDecoded }) => samplesDecoded > 0));
    return transfer(
      channels,
      channels.map(({ buffer }) => buffer),
    );
  } finally {
    decoder.free();
  }
};

expose({ decode });
