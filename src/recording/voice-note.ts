// From an audio file that another app made to the samples that a microphone would have given.
import type { DecodeAudio, FileStore } from '../platform/types';
import { MAX_RECORDING_SECONDS } from '../quran';
import { SAMPLE_RATE } from '../recognition';
import { addDays, type Day } from '../revision';
import { audioFileOf, type NoteProblem } from '../storage';
import { msToSamples, readSamples } from './audio-file';
import { containerIsCut, hasAudioSignature, mp3EndsWithinFrame } from './containers';
import { MixDown } from './mix-down';

/** A file is held in memory while it is decoded. This is over 15 minutes of a mono WAV at 48 kHz. */
export const MAX_NOTE_BYTES = 100e6;
/** Encoders pad the end, so a recording stopped at the limit runs a little over it. */
const MAX_SECONDS = MAX_RECORDING_SECONDS + 0.5;
const BLOCK_SAMPLES = SAMPLE_RATE;

/** Mono, at the model's rate. */
export interface NoteAudio {
  samples: number;
  blocks: Iterable<() => Promise<Float32Array>>;
}

function* blocksOf(samples: number, read: (start: number, end: number) => Promise<Float32Array>) {
  for (let start = 0; start < samples; start += BLOCK_SAMPLES) {
    yield () => read(start, Math.min(start + BLOCK_SAMPLES, samples));
  }
}

export async function decodeNote(bytes: Uint8Array, decodeAudio: DecodeAudio): Promise<NoteAudio | NoteProblem> {
  const file = { size: bytes.length, read: async (at: number, length: number) => bytes.subarray(at, at + length) };
  const hasSignature = await hasAudioSignature(file);
  const isMp3 = bytes[0] === 0xff || String.fromCharCode(...bytes.subarray(0, 3)) === 'ID3';
  if ((await containerIsCut(file)) || (isMp3 && (await mp3EndsWithinFrame(file)))) return 'cut-off';
  const channels = await decodeAudio(bytes, MAX_SECONDS).catch(() => []);
  if (!channels) return 'too-long';
  const [left, right] = channels;
  if (!left) return hasSignature ? 'damaged' : 'not-audio';
  const mixDown = new MixDown();
  const read = async (start: number, end: number) =>
    right ? mixDown.push(left.subarray(start, end), right.subarray(start, end)) : left.slice(start, end);
  return { samples: left.length, blocks: blocksOf(left.length, read) };
}

/** The app's own recordings of a note, end to end. */
export function storedNote(files: FileStore, recordings: readonly { id: string; durationMs: number }[]): NoteAudio {
  return {
    samples: recordings.reduce((sum, { durationMs }) => sum + msToSamples(durationMs), 0),
    blocks: recordings.flatMap(({ id, durationMs }) => [
      // A length is rounded to the millisecond, so it could pass the end of the file.
      ...blocksOf(msToSamples(durationMs - 1), (start, end) => readSamples(files, audioFileOf(id), start, end)),
    ]),
  };
}

/** An older date is more likely a slip, or some other number. */
export const earliestNoteDay = (addedOn: Day): Day => addDays(addedOn, -366);

/** Messengers put the date in the name: `PTT-20270105-WA0003.opus`, `audio_2027-01-05_19-32-10.ogg`. Else it is today. */
export function dayOfNote(fileName: string, today: Day): Day {
  const [, year, , month, date] = /(?:^|\D)(20\d\d)([-_.]?)(0[1-9]|1[0-2])\2(0[1-9]|[12]\d|3[01])/.exec(fileName) ?? [];
  const day = `${year}-${month}-${date}`;
  const isRecent = year !== undefined && day <= today && day >= earliestNoteDay(today);
  // 30 February comes back as a day in March.
  return isRecent && new Date(Date.UTC(+year, +month! - 1, +date!)).getUTCDate() === +date! ? day : today;
}
