import { LONGEST_HOLD_FRAMES, type Moments } from './acoustics';
import type { Step } from './follower';

/** The model reports a sound about this many frames after it begins. */
const ONSET_FRAMES = 3;
const SHORT_VOWEL_FRAMES = 2;
/** With a ghunna. */
const LONGEST_DOUBLING_FRAMES = 40;
/** 16 dB under the word's loudest frame, for longer than a doubled stop is held. */
const QUIET = 0.025;
const PAUSE_FRAMES = 6;
/** How much of the voice's loudest level is remembered from one sound to the next. */
const VOICE_MEMORY = 0.9;

export interface Extent {
  start: number;
  end: number;
  pausedAfter: boolean;
  /** The next word starts where this one ends. */
  runsOn?: boolean;
}

/** The frames that a word fills: up to the next word, or to where the voice stops. */
export function extentOf(step: Step, previous: Extent | undefined, next: Step | undefined, moments: Moments): Extent {
  const start = previous?.runsOn ? previous.end : Math.max(previous?.end ?? 0, step.firstFrame - ONSET_FRAMES);
  const sounded = step.lastFrame + 1;
  // In quick speech the sounds are closer than that, and a word must not lose its last one.
  const limit = next ? Math.max(next.firstFrame - ONSET_FRAMES, sounded) : moments.length;
  const loudest = Math.max(...moments.slice(step.firstFrame, sounded).map(({ power }) => power));
  const following = moments.slice(sounded, Math.min(limit, sounded + LONGEST_HOLD_FRAMES));
  let quietFor = 0;
  const pause = following.findIndex(
    ({ power }) => (quietFor = power < QUIET * loudest ? quietFor + 1 : 0) === PAUSE_FRAMES,
  );
  // A doubled letter is reported as it is released. After a short vowel, what is held belongs to the next word.
  const runsOn = !!next && pause < 0 && /[aiu]$/.test(step.said.sounds) && limit - sounded < LONGEST_DOUBLING_FRAMES;
  const held = runsOn ? SHORT_VOWEL_FRAMES : pause < 0 ? following.length : pause - PAUSE_FRAMES + 3;
  return { start, end: Math.max(start + 1, Math.min(sounded + held, limit)), pausedAfter: pause >= 0, runsOn };
}

/** Counts the frames since the voice stopped. A held vowel is reported once, but stays loud. */
export class QuietClock {
  frames = 0;
  private voice = 0;
  private held = 0;

  get paused(): boolean {
    return this.frames >= PAUSE_FRAMES;
  }

  tick(power: number, sounded: boolean): void {
    if (sounded) this.voice = Math.max(power, this.voice * VOICE_MEMORY);
    this.held = sounded ? 0 : this.held + 1;
    const holding = !this.paused && this.held < LONGEST_HOLD_FRAMES && power > QUIET * this.voice;
    this.frames = sounded || (holding && this.voice > 0) ? 0 : this.frames + 1;
  }
}
