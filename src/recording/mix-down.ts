/** Channels that are less alike than this, as in a pause or from microphones far apart, say nothing of polarity. */
const CLEAR_CORRELATION = 0.5;

/** Mixes stereo to mono. A channel that is wired the wrong way round is turned back, or the two would cancel. */
export class MixDown {
  private polarity = 1;

  /** `stride` is 2 where the two channels are interleaved. */
  push(left: Float32Array, right: Float32Array, stride = 1): Float32Array {
    let [product, leftPower, rightPower] = [0, 0, 0];
    for (let i = 0; i < left.length; i += stride) {
      product += left[i]! * right[i]!;
      leftPower += left[i]! * left[i]!;
      rightPower += right[i]! * right[i]!;
    }
    if (Math.abs(product) > CLEAR_CORRELATION * Math.sqrt(leftPower * rightPower)) this.polarity = Math.sign(product);
    const mono = new Float32Array(left.length / stride);
    for (let i = 0; i < mono.length; i++) mono[i] = (left[stride * i]! + this.polarity * right[stride * i]!) / 2;
    return mono;
  }
}
