import { SAMPLE_RATE } from '../recognition';
import { BLOCK_BYTES, BLOCK_SAMPLES, toInt16 } from './adpcm';

/** What a WAV file says in place of its length while it is still being written. */
const OPEN_ENDED = 0xffffffff;

const text = (tag: string) => Array.from(tag, (letter) => letter.charCodeAt(0));
const uint16 = (value: number) => [value & 0xff, (value >>> 8) & 0xff];
const uint32 = (value: number) => [...uint16(value), ...uint16(value >>> 16)];

interface MonoFormat {
  code: number;
  bits: number;
  blockBytes: number;
  blockSamples: number;
  extension: number[];
}

function header({ code, bits, blockBytes, blockSamples, extension }: MonoFormat, dataBytes: number): Uint8Array {
  const bytesASecond = Math.round((SAMPLE_RATE * blockBytes) / blockSamples);
  const format = [
    uint16(code),
    uint16(1),
    uint32(SAMPLE_RATE),
    uint32(bytesASecond),
    uint16(blockBytes),
    uint16(bits),
    extension,
  ].flat();
  const body = [text('WAVEfmt '), uint32(format.length), format, text('data'), uint32(dataBytes)].flat();
  return Uint8Array.from([...text('RIFF'), ...uint32(Math.min(body.length + dataBytes, OPEN_ENDED)), ...body]);
}

/** Recordings are only ever appended to, so their header gives no length. */
export const ADPCM_HEADER = header(
  {
    code: 0x11,
    bits: 4,
    blockBytes: BLOCK_BYTES,
    blockSamples: BLOCK_SAMPLES,
    extension: [...uint16(2), ...uint16(BLOCK_SAMPLES)],
  },
  OPEN_ENDED,
);

/** 16-bit PCM, which every player takes. */
function blankWav(samples: number): Uint8Array<ArrayBuffer> {
  const head = header({ code: 1, bits: 16, blockBytes: 2, blockSamples: 1, extension: [] }, samples * 2);
  const wav = new Uint8Array(head.length + samples * 2);
  wav.set(head);
  return wav;
}

export const silentWav = (ms: number): Uint8Array<ArrayBuffer> => blankWav(Math.round((ms * SAMPLE_RATE) / 1000));

export function pcmWav(samples: Float32Array): Uint8Array<ArrayBuffer> {
  const wav = blankWav(samples.length);
  const data = new DataView(wav.buffer, wav.length - samples.length * 2);
  samples.forEach((sample, i) => data.setInt16(i * 2, toInt16(sample), true));
  return wav;
}
