import type { HeardFrame } from '../posteriors';
import type { SlidingWindow } from '../sliding-window';
import type { Slot } from './slots';

/** A long vowel is reported once, however long it is held. */
const LONGEST_HOLD_MS = 5400;
/** The model reports a sound about this long after it begins. */
const ONSET_MS = 120;
const SHORT_VOWEL_MS = 80;
/** A first consonant such as ف can be as quiet as a pause for this long. */
const FAINT_CONSONANT_MS = 160;
/** The longest that a doubled letter is held, which is with a ghunna. */
const LONGEST_DOUBLING_MS = 1600;
/** A pause is 16 dB under the word's loudest frame, for longer than a doubled stop is held. */
const QUIET = 0.025;
const PAUSE_MS = 240;
/** How much of the voice's loudest level is remembered from one sound to the next. */
const VOICE_MEMORY = 0.9;

/** In frames. */
export interface Extent {
  start: number;
  end: number;
  pausedAfter: boolean;
  /** The next word starts where this one ends. */
  runsOn?: boolean;
}

/** The frames that a word fills: up to the next word, or to where the voice stops. */
export function extentOf(
  { firstFrame, lastFrame, said }: Slot,
  previous: Extent | undefined,
  next: Slot | undefined,
  frames: SlidingWindow<HeardFrame>,
  frameMs: number,
): Extent {
  const inFrames = (ms: number) => Math.round(ms / frameMs);
  const start = previous?.runsOn ? previous.end : Math.max(previous?.end ?? 0, firstFrame - inFrames(ONSET_MS));
  const sounded = lastFrame + 1;
  // In quick speech the sounds are closer than that, and a word must not lose its last one.
  const limit = next ? Math.max(next.firstFrame - inFrames(ONSET_MS), sounded) : frames.length;
  const loudest = Math.max(...frames.slice(firstFrame, sounded).map(({ power }) => power));
  const following = frames.slice(sounded, Math.min(limit, sounded + inFrames(LONGEST_HOLD_MS)));
  let quietFor = 0;
  const pause = following.findIndex(
    ({ power }) => (quietFor = power < QUIET * loudest ? quietFor + 1 : 0) === inFrames(PAUSE_MS),
  );
  // A doubled letter is reported as it is released. After a short vowel, what is held belongs to the next word.
  const runsOn = !!next && pause < 0 && /[aiu]$/.test(said!.sounds) && limit - sounded < inFrames(LONGEST_DOUBLING_MS);
  const held = runsOn ? inFrames(SHORT_VOWEL_MS) : pause < 0 ? following.length : pause - inFrames(PAUSE_MS / 2);
  return { start, end: Math.max(start + 1, Math.min(sounded + held, limit)), pausedAfter: pause >= 0 || !next, runsOn };
}

/** The frame at which the voice begins in a word after a pause. The model can take a breath or a hiss before it for a syllable. */
export function voiceOnset(
  { firstFrame, lastFrame }: Slot,
  frames: SlidingWindow<HeardFrame>,
  frameMs: number,
): number {
  const powers = frames.slice(firstFrame, lastFrame + 1).map(({ power }) => power);
  const quiet = QUIET * Math.max(...powers);
  return firstFrame + powers.findIndex((power) => power >= quiet) - Math.round(FAINT_CONSONANT_MS / frameMs);
}

/** Measures the time since the voice stopped. A held vowel is reported once, but stays loud. */
export class SilenceTimer {
  ms = 0;
  private voice = 0;
  private heldMs = 0;

  get paused(): boolean {
    return this.ms >= PAUSE_MS;
  }

  tick({ power, sounded }: HeardFrame, frameMs: number): void {
    if (sounded) this.voice = Math.max(power, this.voice * VOICE_MEMORY);
    this.heldMs = sounded ? 0 : this.heldMs + frameMs;
    const holding = !this.paused && this.heldMs < LONGEST_HOLD_MS && power > QUIET * this.voice;
    this.ms = sounded || (holding && this.voice > 0) ? 0 : this.ms + frameMs;
  }
}
