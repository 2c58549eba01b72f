import type { FileFacts } from './ffmpeg-log';

// Why a file is not graded. Each reason follows the file's name in a sentence.

const MAX_HOURS = 3;
/** Encoders pad the end, so a recording stopped at the limit runs a little over it. */
export const MAX_SECONDS = MAX_HOURS * 3600 + 0.5;
/** Outside these, a header is damaged. */
const SAMPLE_RATES = { least: 4000, most: 384_000 };
/** About a tenth of a second. Phones' recorders often write a first or last packet that is not sound. */
const MAX_BAD_PACKETS = 3;
/** FFmpeg counts the tags between joined MP3s, and AMR's frames of silence, as bad packets. */
const CODECS_WITH_BAD_PACKETS = ['mp3', 'amr_nb', 'amr_wb'];
/** Headers count an MP3 encoder's padding in different ways. FFmpeg gives any length to a hundredth of a second. */
const SLACK_SECONDS: Partial<Record<string, number>> = { mp3: 0.2, flac: 0.011 };

const USE_ANOTHER = 'Use WAV, MP3, M4A, Ogg, WebM, FLAC, AIFF, CAF, AMR or 3GP.';
export const CUT_OFF = 'is cut off: it ends before its audio does. Copy or save it again.';

/** A limit that the file is past, by its header or by the `seconds` decoded so far. */
export function limitPassed(facts: FileFacts, seconds: number): string | undefined {
  const { sampleRate } = facts;
  if (sampleRate !== undefined && (sampleRate < SAMPLE_RATES.least || sampleRate > SAMPLE_RATES.most)) {
    return `has a sample rate of ${sampleRate} Hz, and the limits are ${SAMPLE_RATES.least} to ${SAMPLE_RATES.most} Hz.`;
  }
  if (Math.max(seconds, facts.seconds ?? 0) > MAX_SECONDS) return `is longer than the limit of ${MAX_HOURS} hours.`;
}

/** Whether sound that ends at `seconds` is shorter than its header says, in a container with no size of its own. */
function soundIsCut(facts: FileFacts, seconds: number): boolean {
  const slack = SLACK_SECONDS[facts.container ?? ''];
  return slack !== undefined && !facts.isEstimated && seconds < (facts.seconds ?? 0) - slack;
}

interface DecodingEnd {
  facts: FileFacts;
  succeeded: boolean;
  /** Of the sound that was decoded. */
  seconds: number;
  hasSignature: boolean;
}

export function faultAtEnd({ facts, succeeded, seconds, hasSignature }: DecodingEnd): string | undefined {
  if (facts.endsEarly) return CUT_OFF;
  if (!facts.container && hasSignature) return 'is damaged or cut off: its header cannot be read.';
  if (!facts.container) return `is not an audio file that can be read. ${USE_ANOTHER}`;
  if (!facts.codec) return 'holds no audio.';
  if (facts.hasNoDecoder) return `is in an audio format that cannot be read. ${USE_ANOTHER}`;
  if (soundIsCut(facts, seconds)) return CUT_OFF;
  const hasGaps = facts.badPackets > MAX_BAD_PACKETS && !CODECS_WITH_BAD_PACKETS.includes(facts.codec);
  if (!succeeded || hasGaps || facts.hasBadStretch) return 'is damaged: some of its audio cannot be decoded.';
  if (seconds === 0) return 'is empty: it has a header but no audio.';
}
