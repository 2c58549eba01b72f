// IMA ADPCM as WAV files hold it: four bits a sample, in blocks that each decode on their own.

export const BLOCK_BYTES = 1024;
const BLOCK_HEADER_BYTES = 4;
/** The header holds the first sample whole. */
export const BLOCK_SAMPLES = (BLOCK_BYTES - BLOCK_HEADER_BYTES) * 2 + 1;

const STEPS = [
  7, 8, 9, 10, 11, 12, 13, 14, 16, 17, 19, 21, 23, 25, 28, 31, 34, 37, 41, 45, 50, 55, 60, 66, 73, 80, 88, 97, 107, 118,
  130, 143, 157, 173, 190, 209, 230, 253, 279, 307, 337, 371, 408, 449, 494, 544, 598, 658, 724, 796, 876, 963, 1060,
  1166, 1282, 1411, 1552, 1707, 1878, 2066, 2272, 2499, 2749, 3024, 3327, 3660, 4026, 4428, 4871, 5358, 5894, 6484,
  7132, 7845, 8630, 9493, 10442, 11487, 12635, 13899, 15289, 16818, 18500, 20350, 22385, 24623, 27086, 29794, 32767,
];
const STEP_CHANGES = [-1, -1, -1, -1, 2, 4, 6, 8];
const LAST_STEP = STEPS.length - 1;
const NEGATIVE = 8;

const clamp16 = (value: number) => (value > 32767 ? 32767 : value < -32768 ? -32768 : value);
export const toInt16 = (sample: number) => clamp16(Math.round(sample * 32768));

/** What the encoder and the decoder both keep track of. */
class Predictor {
  value = 0;
  stepIndex = 0;

  get step(): number {
    return STEPS[this.stepIndex] ?? 0;
  }

  follow(code: number): void {
    const step = this.step;
    const change = (step >> 3) + (code & 4 ? step : 0) + (code & 2 ? step >> 1 : 0) + (code & 1 ? step >> 2 : 0);
    this.value = clamp16(code & NEGATIVE ? this.value - change : this.value + change);
    const index = this.stepIndex + (STEP_CHANGES[code & 7] ?? 0);
    this.stepIndex = index < 0 ? 0 : index > LAST_STEP ? LAST_STEP : index;
  }
}

export class AdpcmEncoder {
  private readonly predictor = new Predictor();

  /** Takes BLOCK_SAMPLES samples. */
  encodeBlock(samples: Float32Array): Uint8Array {
    const { predictor } = this;
    const block = new Uint8Array(BLOCK_BYTES);
    predictor.value = toInt16(samples[0] ?? 0);
    block.set([predictor.value & 0xff, (predictor.value >> 8) & 0xff, predictor.stepIndex]);
    const encode = (sample = 0) => {
      const difference = toInt16(sample) - predictor.value;
      const size = ((difference < 0 ? -difference : difference) * 4) / predictor.step;
      const code = (size > 7 ? 7 : size) | (difference < 0 ? NEGATIVE : 0);
      predictor.follow(code);
      return code;
    };
    for (let at = BLOCK_HEADER_BYTES, n = 1; at < BLOCK_BYTES; at++, n += 2) {
      block[at] = encode(samples[n]) | (encode(samples[n + 1]) << 4);
    }
    return block;
  }
}

/** Leaves out a last block that was cut short. */
export function decodeBlocks(bytes: Uint8Array): Float32Array {
  const samples = new Float32Array(Math.floor(bytes.length / BLOCK_BYTES) * BLOCK_SAMPLES);
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const predictor = new Predictor();
  for (let start = 0, n = 0; n < samples.length; start += BLOCK_BYTES) {
    predictor.value = view.getInt16(start, true);
    predictor.stepIndex = Math.min(view.getUint8(start + 2), LAST_STEP);
    samples[n++] = predictor.value / 32768;
    for (let at = start + BLOCK_HEADER_BYTES; at < start + BLOCK_BYTES; at++) {
      const byte = bytes[at] ?? 0;
      predictor.follow(byte & 15);
      samples[n++] = predictor.value / 32768;
      predictor.follow(byte >> 4);
      samples[n++] = predictor.value / 32768;
    }
  }
  return samples;
}
