import { SAMPLE_RATE } from '../recognition';
import type { Tone } from '../sitting';
import { msToSamples } from './audio-file';

const [G4, C5, D5, E5, G5, A5, C6] = [392, 523, 587, 659, 784, 880, 1047];
const SIGNAL_HERTZ = A5;

/** Rising for what went well and falling for what did not, so that a child needs no words for them. */
const NOTES: Record<Tone, number[]> = {
  turn: [G5],
  right: [E5, C6],
  slip: [D5, G4],
  prompt: [E5, E5],
  next: [C5, G5],
  whole: [C5, E5, G5],
  paused: [G5, E5, C5],
  done: [C5, E5, G5, C6],
};
const NOTE_MS = 140;
const SIGNAL_MS = 320;
const LOUDNESS = 0.25;

function notes(hertz: number[], ms: number): Float32Array {
  const length = msToSamples(ms);
  return Float32Array.from({ length: hertz.length * length }, (_, i) => {
    const fade = Math.sin((Math.PI * i) / length) ** 2;
    return LOUDNESS * fade * Math.sin((2 * Math.PI * (hertz[Math.floor(i / length)] ?? 0) * i) / SAMPLE_RATE);
  });
}

/** `signal` is the tone for a mistake. It is one pure note, so that it can be filtered out of the microphone. */
export const toneSamples = (tone: Tone | 'signal'): Float32Array =>
  tone === 'signal' ? notes([SIGNAL_HERTZ], SIGNAL_MS) : notes(NOTES[tone], NOTE_MS);

const NOTCH_WIDTH_HERTZ = 120;
const RADIUS = 1 - (Math.PI * NOTCH_WIDTH_HERTZ) / SAMPLE_RATE;
const TWICE_COSINE = 2 * Math.cos((2 * Math.PI * SIGNAL_HERTZ) / SAMPLE_RATE);

/** A two-pole notch filter at the signal's pitch. The reciter does not stop for that tone, so their voice must pass. */
export function signalFilter(): (samples: Float32Array) => Float32Array {
  let [in1, in2, out1, out2] = [0, 0, 0, 0];
  return (samples) =>
    samples.map((sample) => {
      const out = sample - TWICE_COSINE * in1 + in2 + RADIUS * (TWICE_COSINE * out1 - RADIUS * out2);
      in2 = in1;
      in1 = sample;
      out2 = out1;
      return (out1 = out);
    });
}
