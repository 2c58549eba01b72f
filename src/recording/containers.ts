import { strFromU8 } from 'fflate';
import type { ReadableFile } from '../platform/types';

// A decoder reads what there is and keeps quiet about the rest. Grading that would mark the lost words as missed.

/** A program that writes a WAV to a pipe cannot go back for the size, and leaves about 2 or 4 GB there. */
const SMALLEST_PLACEHOLDER_SIZE = 0x7f000000;
const LONGEST_OGG_PAGE = 65307;
const LONGEST_MP3_FRAME = 1441;

/** How each container starts. HEIC photos are MP4 too, so its brands are listed. */
const SIGNATURE =
  /^(RIFF.{4}WAVE|FORM.{4}AIF|caff\0|fLaC|OggS\0|ID3.\0|#!AMR|.E\xdf\xa3|.{4}ftyp(M4[AB]|mp4|iso|3g|qt|dash))/s;

const latin1 = (bytes: Uint8Array) => strFromU8(bytes, true);
const viewOf = (bytes: Uint8Array) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

/** An MP3 with no tag has no signature. */
export const hasAudioSignature = async (file: Pick<ReadableFile, 'read'>): Promise<boolean> =>
  SIGNATURE.test(latin1(await file.read(0, 12)));

/** A container that is a list of chunks, each with a name of four letters and a length. */
interface ChunkLayout {
  signature: RegExp;
  firstChunk: number;
  headerBytes: number;
  length(header: DataView): number;
  padsToEven: boolean;
  soundChunk: string;
}

const IFF = { firstChunk: 12, headerBytes: 8, padsToEven: true };
const CHUNK_LAYOUTS: ChunkLayout[] = [
  { ...IFF, signature: /^RIFF.{4}WAVE/s, length: (header) => header.getUint32(4, true), soundChunk: 'data' },
  { ...IFF, signature: /^FORM.{4}AIF[FC]/s, length: (header) => header.getUint32(4), soundChunk: 'SSND' },
  {
    signature: /^caff/,
    firstChunk: 8,
    headerBytes: 12,
    padsToEven: false,
    length: (header) => Number(header.getBigUint64(4)),
    soundChunk: 'data',
  },
];

async function chunksAreCut(file: ReadableFile, layout: ChunkLayout): Promise<boolean> {
  for (let position = layout.firstChunk; position + layout.headerBytes <= file.size;) {
    const header = await file.read(position, layout.headerBytes);
    const length = layout.length(viewOf(header));
    position += layout.headerBytes + length;
    if (latin1(header.subarray(0, 4)) === layout.soundChunk) {
      return length < SMALLEST_PLACEHOLDER_SIZE && position > file.size;
    }
    if (layout.padsToEven) position += length % 2;
  }
  return true;
}

async function mp4IsCut(file: ReadableFile): Promise<boolean> {
  let hasIndex = false;
  for (let position = 0; position + 8 <= file.size;) {
    const header = await file.read(position, 16);
    const type = latin1(header.subarray(4, 8));
    const short = viewOf(header).getUint32(0);
    const length = short === 1 && header.length === 16 ? Number(viewOf(header).getBigUint64(8)) : short;
    if (position + length > file.size && ['moov', 'moof', 'mdat'].includes(type)) return true;
    hasIndex ||= type === 'moov';
    if (length < 8) break;
    position += length;
  }
  return !hasIndex;
}

/** Some messaging apps never set the end-of-stream flag, so only a last page that is not whole counts. */
async function oggIsCut(file: ReadableFile): Promise<boolean> {
  const tail = await file.read(Math.max(0, file.size - LONGEST_OGG_PAGE), LONGEST_OGG_PAGE);
  const page = tail.subarray(latin1(tail).lastIndexOf('OggS\0'));
  const bodyStart = 27 + (page[26] ?? 0);
  return page.subarray(27, bodyStart).reduce((end, segment) => end + segment, bodyStart) > page.length;
}

/** Whether the file ends before its container says that it should. */
export async function containerIsCut(file: ReadableFile): Promise<boolean> {
  const header = await file.read(0, 12);
  const start = latin1(header);
  if (start.startsWith('ID3'))
    return header.subarray(6, 10).reduce((length, byte) => length * 128 + byte, 0) + 10 > file.size;
  const layout = CHUNK_LAYOUTS.find(({ signature }) => signature.test(start));
  if (layout) return chunksAreCut(file, layout);
  if (/^.{4}ftyp/s.test(start)) return mp4IsCut(file);
  return start.startsWith('OggS') && oggIsCut(file);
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
function mp3FrameLength(bytes: Uint8Array, start: number): number {
  const [first, second = 0, third = 0] = bytes.subarray(start, start + 3);
  const version = first === 0xff && (second & 0xe6) === 0xe2 ? MP3_VERSIONS[(second >> 3) & 3] : undefined;
  const [kbps, rate] = [version?.kbps[third >> 4], version?.rates[(third >> 2) & 3]];
  return version && kbps && rate ? Math.floor((version.samples * kbps * 125) / rate) + ((third >> 1) & 1) : 0;
}

/** Fewer headers in a row could be chance bytes within the sound. */
const MP3_FRAMES_IN_A_ROW = 3;

/** Whether the last MP3 frame runs past the end of the file. Nothing else shows a cut in a file with no header. */
export async function mp3EndsWithinFrame(file: ReadableFile): Promise<boolean> {
  const tailBytes = (MP3_FRAMES_IN_A_ROW + 1) * LONGEST_MP3_FRAME;
  const tail = await file.read(Math.max(0, file.size - tailBytes), tailBytes);
  for (let start = tail.indexOf(0xff); start >= 0; start = tail.indexOf(0xff, start + 1)) {
    let [end, frames] = [start, 0];
    for (let length; (length = mp3FrameLength(tail, end)); frames++) end += length;
    if (frames >= MP3_FRAMES_IN_A_ROW && end >= tail.length) return end > tail.length;
  }
  return false;
}
