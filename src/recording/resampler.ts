/** The sinc filter's zero crossings on each side of a sample. */
const ZERO_CROSSINGS = 8;
/** The cutoff as a share of the lower Nyquist frequency, which leaves the filter room to roll off. */
const PASSBAND = 0.92;

const gcd = (a: number, b: number): number => (b === 0 ? a : gcd(b, a % b));

/** A streaming windowed-sinc resampler in plain arithmetic, since a phone's JavaScript engine has no WebAssembly. */
export class Resampler {
  /** Output samples fall on this many different positions between two input samples. */
  private readonly phases: number;
  private readonly stride: number;
  private readonly width: number;
  private readonly taps: Float32Array;
  private pending: Float32Array;
  /** Where the next output's first tap lies in `pending`, in 1/phases of a sample. */
  private position = 0;

  constructor(
    readonly fromRate: number,
    toRate: number,
  ) {
    const common = gcd(Math.round(fromRate), toRate);
    this.phases = toRate / common;
    this.stride = Math.round(fromRate) / common;
    const cutoff = PASSBAND * Math.min(1, toRate / fromRate);
    const reach = Math.ceil(ZERO_CROSSINGS / cutoff);
    this.width = 2 * reach;
    this.pending = new Float32Array(reach - 1);
    this.taps = Float32Array.from({ length: this.phases * this.width }, (_, i) => {
      const distance = (i % this.width) - (reach - 1) - Math.floor(i / this.width) / this.phases;
      const angle = Math.PI * cutoff * distance;
      const hann = 0.5 + 0.5 * Math.cos((Math.PI * distance) / reach);
      return cutoff * hann * (angle === 0 ? 1 : Math.sin(angle) / angle);
    });
  }

  push(samples: Float32Array): Float32Array {
    const { phases, stride, width, taps } = this;
    if (phases === stride) return samples;
    const input = new Float32Array(this.pending.length + samples.length);
    input.set(this.pending);
    input.set(samples, this.pending.length);

    let position = this.position;
    const output = new Float32Array(Math.max(0, Math.ceil(((input.length - width + 1) * phases - position) / stride)));
    for (let n = 0; n < output.length; n++, position += stride) {
      const first = Math.floor(position / phases);
      const firstTap = (position % phases) * width;
      let sum = 0;
      for (let k = 0; k < width; k++) sum += (input[first + k] ?? 0) * (taps[firstTap + k] ?? 0);
      output[n] = sum;
    }
    this.pending = input.slice(Math.floor(position / phases));
    this.position = position % phases;
    return output;
  }
}
