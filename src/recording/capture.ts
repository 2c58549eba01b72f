import type { Microphone } from '../platform/types';
import { SAMPLE_RATE } from '../recognition';
import { Resampler } from './resampler';

// Counted in ticks, not by the clock, so that a busy moment in the app does not pass for a dead microphone.
const TICK_MS = 500;
const TICKS_WITHOUT_AUDIO = 4;
/** A Bluetooth microphone takes a while to wake. */
const TICKS_TO_START = 10;
const EXACT_ZEROS_SECONDS = 3;
const LAST_BUFFER_WAIT_MS = 150;
/** The level meter's floor. It is low because iOS records with no gain. */
const METER_RANGE_DB = 60;

export interface CaptureListener {
  /** 16 kHz mono. */
  onSamples(samples: Float32Array): void;
  onInterrupted(): void;
}

export interface Capture {
  /** Waits for the buffer that the hardware is filling, which may hold the end of the last word. */
  drain(): Promise<void>;
  close(): Promise<void>;
}

/** Phones send no event when a call takes the microphone: iOS stops sending audio, and Android sends exact zeros. */
export async function startCapture(microphone: Microphone, listener: CaptureListener): Promise<Capture> {
  let resampler: Resampler | undefined;
  let ticksLeft = TICKS_TO_START;
  let secondsOfZeros = 0;
  let isOpen = true;
  let onBuffer: (() => void) | undefined;
  const interrupt = () => {
    if (isOpen) listener.onInterrupted();
  };

  const closeMicrophone = await microphone.open({
    onInterrupted: interrupt,
    onSamples(samples, sampleRate) {
      if (!isOpen) return;
      ticksLeft = TICKS_WITHOUT_AUDIO;
      if (resampler?.fromRate !== sampleRate) resampler = new Resampler(sampleRate, SAMPLE_RATE);
      secondsOfZeros = samples.some((sample) => sample !== 0) ? 0 : secondsOfZeros + samples.length / sampleRate;
      listener.onSamples(resampler.push(samples));
      onBuffer?.();
      if (microphone.goesSilentWhenInterrupted && secondsOfZeros >= EXACT_ZEROS_SECONDS) interrupt();
    },
  });
  const watchdog = setInterval(() => {
    if (--ticksLeft === 0) interrupt();
  }, TICK_MS);

  return {
    drain: () =>
      new Promise((resolve) => {
        onBuffer = resolve;
        setTimeout(resolve, LAST_BUFFER_WAIT_MS);
      }),
    close() {
      isOpen = false;
      clearInterval(watchdog);
      return closeMicrophone();
    },
  };
}

/** From 0 to 1, on a decibel scale. */
export function meterLevel(samples: Float32Array): number {
  let energy = 0;
  for (const sample of samples) energy += sample * sample;
  if (energy === 0) return 0;
  return Math.min(1, Math.max(0, 1 + (10 * Math.log10(energy / samples.length)) / METER_RANGE_DB));
}
