// Phones have no MP3 decoder in JavaScript, and their player cannot stop at a given time. So a span is cut from the
// file at its frames, which are 26 ms long at 44.1 kHz, and played to its end.

const KILOBITS = {
  mpeg1: [0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320],
  mpeg2: [0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160],
};
/** By the header's version bits: MPEG 2.5, unused, MPEG 2 and MPEG 1. */
const SAMPLE_RATES = [[11025, 12000, 8000], [], [22050, 24000, 16000], [44100, 48000, 32000]];
/** A frame's audio data can start this many bytes back, in the frames before it: the bit reservoir. */
const RESERVOIR_BYTES = 511;
/** What decoders drop from the start of a file that has an encoder's Xing or Info frame. */
const DELAY_SAMPLES = 1105;

interface Frame {
  offset: number;
  /** After the header come the side information, and then the audio data. */
  sideOffset: number;
  dataOffset: number;
  end: number;
  samples: number;
  sampleRate: number;
}

function frameAt(bytes: Uint8Array, offset: number): Frame | null {
  if (bytes[offset] !== 0xff) return null;
  const [, format = 0, rates = 0, channels = 0] = bytes.subarray(offset, offset + 4);
  const version = (format >> 3) & 3;
  const isMpeg1 = version === 3;
  const kilobits = KILOBITS[isMpeg1 ? 'mpeg1' : 'mpeg2'][rates >> 4];
  const sampleRate = SAMPLE_RATES[version]?.[(rates >> 2) & 3];
  const isLayer3 = (format & 0xe6) === 0xe2;
  if (!isLayer3 || !kilobits || !sampleRate) return null;

  const samples = isMpeg1 ? 1152 : 576;
  const end = offset + Math.floor((samples * kilobits * 125) / sampleRate) + ((rates >> 1) & 1);
  const sideBytes = channels >> 6 === 3 ? (isMpeg1 ? 17 : 9) : isMpeg1 ? 32 : 17;
  const hasChecksum = !(format & 1);
  const sideOffset = offset + (hasChecksum ? 6 : 4);
  return { offset, sideOffset, dataOffset: sideOffset + sideBytes, end, samples, sampleRate };
}

const startsWith = (bytes: Uint8Array, offset: number, text: string) =>
  String.fromCharCode(...bytes.subarray(offset, offset + text.length)) === text;

function framesOf(bytes: Uint8Array): Frame[] {
  const frames: Frame[] = [];
  let offset = 0;
  while (startsWith(bytes, offset, 'ID3'))
    offset += 10 + bytes.subarray(offset + 6, offset + 10).reduce((size, byte) => size * 128 + byte, 0);
  while (offset < bytes.length) {
    const frame = frameAt(bytes, offset);
    // Other data can look like a header, so a frame must also meet the one before it or the one after.
    const isFrame = frame && frame.end <= bytes.length && (frames.at(-1)?.end === offset || frameAt(bytes, frame.end));
    if (isFrame) frames.push(frame);
    offset = isFrame ? frame.end : offset + 1;
  }
  return frames;
}

/** An MP3 of one span of another. Null if the span holds no audio. */
export function mp3Clip(bytes: Uint8Array, startMs: number, endMs: number): Uint8Array<ArrayBuffer> | null {
  const frames = framesOf(bytes);
  const [opening] = frames;
  if (!opening) return null;
  const hasInfo = ['Xing', 'Info'].some((tag) => startsWith(bytes, opening.dataOffset, tag));
  if (hasInfo) frames.shift();
  // The decoder's filters spread a frame's sound over the next 1,105 samples, so it is heard about half of that late.
  const shift = (hasInfo ? DELAY_SAMPLES : 0) - DELAY_SAMPLES / 2;
  const indexAt = (ms: number) =>
    Math.min(frames.length, Math.max(0, Math.round(((ms * opening.sampleRate) / 1000 + shift) / opening.samples)));
  // The first frame fades in, so it starts half a frame early, to spare the word's first sound.
  const halfFrameMs = (500 * opening.samples) / opening.sampleRate;
  const [first, after] = [indexAt(startMs - halfFrameMs), indexAt(endMs)];
  if (first >= after) return null;

  // Frames before the span carry its reservoir, and two after it let its sound die away without a click.
  let lead = first;
  for (let carried = 0; lead > 0 && carried < RESERVOIR_BYTES; lead--)
    carried += frames[lead - 1]!.end - frames[lead - 1]!.dataOffset;
  const taken = frames.slice(lead, after + 2);
  const base = taken[0]!.offset;
  const clip = new Uint8Array(bytes.subarray(base, taken.at(-1)!.end));
  // A frame whose side information is zero is silent.
  const silence = ({ sideOffset, dataOffset }: Frame) => clip.fill(0, sideOffset - base, dataOffset - base);
  frames.slice(after, after + 2).forEach(silence);
  let carried = 0;
  for (const frame of frames.slice(lead, first)) {
    silence(frame);
    // Its first 9 bits, or 8 in MPEG 2, say how far back the reservoir goes. A decoder drops anything older.
    const bits = frame.samples === 1152 ? Math.min(carried, 511) << 7 : Math.min(carried, 255) << 8;
    clip.set([bits >> 8, bits & 0xff], frame.sideOffset - base);
    carried += frame.end - frame.dataOffset;
  }
  return clip;
}
