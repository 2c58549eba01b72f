import type { Sound } from './decoder-messages';

/** Channels that are less alike than this, as in a pause or from microphones far apart, say nothing of polarity. */
const CLEAR_CORRELATION = 0.5;

/** Mixes stereo to mono. A channel that is wired the wrong way round is turned back, or the two would cancel. */
export class MixDown {
  private polarity = 1;

  push({ samples, channels }: Sound): Float32Array {
    if (channels === 1) return samples;
    let [product, leftPower, rightPower] = [0, 0, 0];
    for (let i = 0; i < samples.length; i += 2) {
      const left = samples[i]!;
      const right = samples[i + 1]!;
      product += left * right;
      leftPower += left * left;
      rightPower += right * right;
    }
    if (Math.abs(product) > CLEAR_CORRELATION * Math.sqrt(leftPower * rightPower)) this.polarity = Math.sign(product);
    const mono = new Float32Array(samples.length / 2);
    for (let i = 0; i < mono.length; i++) mono[i] = (samples[2 * i]! + this.polarity * samples[2 * i + 1]!) / 2;
    return mono;
  }
}
