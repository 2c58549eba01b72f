import { samplesToMs } from './audio-file';
import { meterLevel } from './capture';

/** On the meter's scale, where 1 is 60 dB: a voice is 12 dB over the noise floor, which rises 6 dB a minute. */
const OVER_FLOOR = 0.2;
const FLOOR_RISE_PER_MS = 0.1 / 60_000;
/** More than a cough or a knock. */
const SPEECH_MS = 1500;

/** Tells a voice from silence by level alone, for a take whose place the engine has not found. */
export class VoiceDetector {
  private floor = 1;
  private voicedMs = 0;
  quietMs = 0;

  get heardSpeech(): boolean {
    return this.voicedMs >= SPEECH_MS;
  }

  /** Takes about a tenth of a second at a time. */
  push(samples: Float32Array): void {
    const [ms, level] = [samplesToMs(samples.length), meterLevel(samples)];
    this.floor = Math.min(level, this.floor + FLOOR_RISE_PER_MS * ms);
    const isVoiced = level >= this.floor + OVER_FLOOR;
    this.voicedMs += isVoiced ? ms : 0;
    this.quietMs = isVoiced ? 0 : this.quietMs + ms;
  }
}
