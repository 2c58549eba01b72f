import type { Mark } from '../grading';
import type { WordTimes } from '../media/word-times';

export interface Recording {
  samples: Float32Array;
  sampleRate: number;
}

interface Span {
  startMs: number;
  endMs: number;
}

/** The model reports a sound a little after it begins. */
const LEAD_IN_MS = 20;
const STEP_MS = 40;
/** Within 8 dB of the word, the voice is still sounding. Below that, it is the room's echo. */
const STILL_SOUNDING = 0.16;

const indexAt = ({ sampleRate }: Recording, ms: number) => Math.max(0, Math.round((ms * sampleRate) / 1000));

function power(recording: Recording, startMs: number, endMs: number): number {
  const samples = recording.samples.subarray(indexAt(recording, startMs), indexAt(recording, endMs));
  return samples.reduce((sum, sample) => sum + sample * sample, 0) / Math.max(1, samples.length);
}

/** A reference reciter says nothing but the text, so a voice that sounds on after a word is still that word. */
function toEndOfVoice(recording: Recording, { startMs, endMs }: Span, limitMs: number): number {
  const floor = STILL_SOUNDING * power(recording, startMs, endMs);
  let end = endMs;
  while (end + STEP_MS <= limitMs && power(recording, end, end + STEP_MS) > floor) end += STEP_MS;
  return end;
}

/** Where each word of an ayah lies in its recording, from the marks that the recording got. */
export function wordTimes(recording: Recording, marks: Mark[]): WordTimes {
  const durationMs = Math.round((1000 * recording.samples.length) / recording.sampleRate);
  const heard = marks
    .filter((mark) => mark.type !== 'extra')
    .map(({ segStartMs: startMs, segEndMs: endMs }) =>
      startMs === null || endMs === null ? null : { startMs, endMs },
    );
  const words = heard.map((span, index): [number, number] | null => {
    if (!span) return null;
    const next = heard[index + 1];
    // Before a word that was not placed, the voice may be that word.
    const limitMs = next === undefined ? Infinity : (next?.startMs ?? span.endMs);
    const startMs = Math.round(Math.max(0, span.startMs - LEAD_IN_MS));
    const endMs = Math.round(Math.min(durationMs, toEndOfVoice(recording, span, limitMs)));
    return startMs < endMs ? [startMs, endMs] : null;
  });
  return { durationMs, words };
}
