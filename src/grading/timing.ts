import type { Moments } from './acoustics';
import type { Step } from './follower';

/** The model reports a sound about this many frames after it begins. */
const ONSET_FRAMES = 2;
/** A long vowel is reported once, however long it is held. */
const LONGEST_HOLD_FRAMES = 125;
/** 16 dB under the word's loudest frame, for longer than a doubled stop is held. */
const QUIET = 0.025;
const PAUSE_FRAMES = 6;

export interface Extent {
  start: number;
  end: number;
  pausedAfter: boolean;
}

/** The frames that a word fills: up to the next word, or to where the voice stops. */
export function extentOf(step: Step, next: Step | undefined, moments: Moments): Extent {
  const start = Math.max(0, step.firstFrame - ONSET_FRAMES);
  const sounded = step.lastFrame + 1;
  const limit = next ? next.firstFrame - ONSET_FRAMES : moments.length;
  const loudest = Math.max(...moments.slice(step.firstFrame, sounded).map(({ power }) => power));
  const following = moments.slice(sounded, Math.min(limit, sounded + LONGEST_HOLD_FRAMES));
  let quietFor = 0;
  const pause = following.findIndex(
    ({ power }) => (quietFor = power < QUIET * loudest ? quietFor + 1 : 0) === PAUSE_FRAMES,
  );
  const end = pause < 0 ? sounded + following.length : sounded + pause - PAUSE_FRAMES + 3;
  return { start, end: Math.max(start + 1, Math.min(end, limit)), pausedAfter: pause >= 0 };
}
