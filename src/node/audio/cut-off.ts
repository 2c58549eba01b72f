import type { FileHandle } from 'node:fs/promises';
import type { FileFacts } from './ffmpeg-log';

// FFmpeg reads what there is and keeps quiet about the rest. Grading that would mark the lost words as missed.

/** A program that writes a WAV to a pipe cannot go back for the size, and leaves about 2 or 4 GB there. */
const SMALLEST_PLACEHOLDER_SIZE = 0x7f000000;
const LONGEST_OGG_PAGE = 65307;
const LONGEST_MP3_FRAME = 1441;
/** Headers count an MP3 encoder's padding in different ways. FFmpeg gives any length to a hundredth of a second. */
const SLACK_SECONDS: Partial<Record<string, number>> = { mp3: 0.2, flac: 0.011 };

async function readAt(file: FileHandle, position: number, length: number): Promise<Buffer> {
  const { buffer, bytesRead } = await file.read({ buffer: Buffer.alloc(length), position });
  return buffer.subarray(0, bytesRead);
}

/** A container that is a list of chunks, each with a name of four letters and a length. */
interface ChunkLayout {
  signature: RegExp;
  firstChunk: number;
  headerBytes: number;
  length(header: Buffer): number;
  padsToEven: boolean;
  soundChunk: string;
}

const IFF = { firstChunk: 12, headerBytes: 8, padsToEven: true };
const CHUNK_LAYOUTS: ChunkLayout[] = [
  { ...IFF, signature: /^RIFF.{4}WAVE/s, length: (header) => header.readUInt32LE(4), soundChunk: 'data' },
  { ...IFF, signature: /^FORM.{4}AIF[FC]/s, length: (header) => header.readUInt32BE(4), soundChunk: 'SSND' },
  {
    signature: /^caff/,
    firstChunk: 8,
    headerBytes: 12,
    padsToEven: false,
    length: (header) => Number(header.readBigUInt64BE(4)),
    soundChunk: 'data',
  },
];

async function chunksAreCut(file: FileHandle, size: number, layout: ChunkLayout): Promise<boolean> {
  for (let position = layout.firstChunk; position + layout.headerBytes <= size;) {
    const header = await readAt(file, position, layout.headerBytes);
    const length = layout.length(header);
    position += layout.headerBytes + length;
    if (header.toString('latin1', 0, 4) === layout.soundChunk) {
      return length < SMALLEST_PLACEHOLDER_SIZE && position > size;
    }
    if (layout.padsToEven) position += length % 2;
  }
  return true;
}

async function mp4IsCut(file: FileHandle, size: number): Promise<boolean> {
  let hasIndex = false;
  for (let position = 0; position + 8 <= size;) {
    const header = await readAt(file, position, 16);
    const type = header.toString('latin1', 4, 8);
    const short = header.readUInt32BE(0);
    const length = short === 1 && header.length === 16 ? Number(header.readBigUInt64BE(8)) : short;
    if (position + length > size && ['moov', 'moof', 'mdat'].includes(type)) return true;
    hasIndex ||= type === 'moov';
    if (length < 8) break;
    position += length;
  }
  return !hasIndex;
}

/** Some messaging apps never set the end-of-stream flag, so only a last page that is not whole counts. */
async function oggIsCut(file: FileHandle, size: number): Promise<boolean> {
  const tail = await readAt(file, Math.max(0, size - LONGEST_OGG_PAGE), LONGEST_OGG_PAGE);
  const page = tail.subarray(tail.lastIndexOf('OggS\0'));
  const bodyStart = 27 + (page[26] ?? 0);
  return page.subarray(27, bodyStart).reduce((end, segment) => end + segment, bodyStart) > page.length;
}

/** Whether the file ends before its container says that it should. */
export async function containerIsCut(file: FileHandle, size: number): Promise<boolean> {
  const header = await readAt(file, 0, 12);
  const start = header.toString('latin1');
  if (start.startsWith('ID3'))
    return header.subarray(6, 10).reduce((length, byte) => length * 128 + byte, 0) + 10 > size;
  const layout = CHUNK_LAYOUTS.find(({ signature }) => signature.test(start));
  if (layout) return chunksAreCut(file, size, layout);
  if (/^.{4}ftyp/s.test(start)) return mp4IsCut(file, size);
  return start.startsWith('OggS') && oggIsCut(file, size);
}

/** Whether sound that ends at `seconds` is shorter than its header says, in a container with no size of its own. */
export function soundIsCut(facts: FileFacts, seconds: number): boolean {
  const slack = SLACK_SECONDS[facts.container ?? ''];
  return slack !== undefined && !facts.isEstimated && seconds < (facts.seconds ?? 0) - slack;
}

const MPEG1_KBPS = [0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320];
const MPEG2_KBPS = [0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160];
/** By the header's two version bits. */
const MP3_VERSIONS = [
  { samples: 576, rates: [11025, 12000, 8000], kbps: MPEG2_KBPS },
  undefined,
  { samples: 576, rates: [22050, 24000, 16000], kbps: MPEG2_KBPS },
  { samples: 1152, rates: [44100, 48000, 32000], kbps: MPEG1_KBPS },
];

/** The length in bytes of the Layer III frame that starts at `start`, or 0 if none does. */
function mp3FrameLength(bytes: Buffer, start: number): number {
  const [first, second = 0, third = 0] = bytes.subarray(start, start + 3);
  const version = first === 0xff && (second & 0xe6) === 0xe2 ? MP3_VERSIONS[(second >> 3) & 3] : undefined;
  const [kbps, rate] = [version?.kbps[third >> 4], version?.rates[(third >> 2) & 3]];
  return version && kbps && rate ? Math.floor((version.samples * kbps * 125) / rate) + ((third >> 1) & 1) : 0;
}

/** Fewer headers in a row could be chance bytes within the sound. */
const MP3_FRAMES_IN_A_ROW = 3;

/** Whether the last MP3 frame runs past the end of the file. Nothing else shows a cut in a file with no header. */
export async function mp3EndsWithinFrame(file: FileHandle, size: number): Promise<boolean> {
  const tailBytes = (MP3_FRAMES_IN_A_ROW + 1) * LONGEST_MP3_FRAME;
  const tail = await readAt(file, Math.max(0, size - tailBytes), tailBytes);
  for (let start = tail.indexOf(0xff); start >= 0; start = tail.indexOf(0xff, start + 1)) {
    let [end, frames] = [start, 0];
    for (let length; (length = mp3FrameLength(tail, end)); frames++) end += length;
    if (frames >= MP3_FRAMES_IN_A_ROW && end >= tail.length) return end > tail.length;
  }
  return false;
}
