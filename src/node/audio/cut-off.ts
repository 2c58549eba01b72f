import type { FileHandle } from 'node:fs/promises';
import type { InputAudioTrack } from 'mediabunny';

// The demuxer reads what there is and keeps quiet about the rest. Grading that would mark the lost words as missed.

/** A program that writes a WAV to a pipe cannot go back for the size, and leaves about 2 or 4 GB there. */
const SMALLEST_PLACEHOLDER_SIZE = 0x7f000000;
const LONGEST_OGG_PAGE = 65307;
const LONGEST_MP3_FRAME = 2881;
/** Headers count a lossy encoder's padding in different ways. */
const SLACK_SECONDS = 0.2;

async function readAt(file: FileHandle, position: number, length: number): Promise<Buffer> {
  const { buffer, bytesRead } = await file.read({ buffer: Buffer.alloc(length), position });
  return buffer.subarray(0, bytesRead);
}

async function riffIsCut(file: FileHandle, size: number): Promise<boolean> {
  for (let position = 12; ;) {
    const header = await readAt(file, position, 8);
    if (header.length < 8) return true;
    const length = header.readUInt32LE(4);
    if (header.toString('latin1', 0, 4) === 'data')
      return length < SMALLEST_PLACEHOLDER_SIZE && position + 8 + length > size;
    position += 8 + length + (length & 1);
  }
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
  if (/^RIFF.{4}WAVE/s.test(start)) return riffIsCut(file, size);
  if (/^.{4}ftyp/s.test(start)) return mp4IsCut(file, size);
  return start.startsWith('OggS') && oggIsCut(file, size);
}

/** Whether a track that ends at `seconds` is shorter than its header says. */
export async function trackIsCut(track: InputAudioTrack, seconds: number): Promise<boolean> {
  const codec = await track.getCodec();
  // An MP3 without an encoder's header, which also moves its start below zero, has only an estimated length.
  if (codec === 'mp3' && (await track.getFirstTimestamp()) >= 0) return false;
  return seconds < ((await track.getDurationFromMetadata()) ?? 0) - (codec === 'flac' ? 1e-6 : SLACK_SECONDS);
}

/** Whether another MP3 frame starts after the last whole one. Nothing else shows a cut in a file with no header. */
export async function mp3EndsWithinFrame(file: FileHandle, size: number, lastFrame: Uint8Array): Promise<boolean> {
  const tail = await readAt(file, Math.max(0, size - 2 * LONGEST_MP3_FRAME), 2 * LONGEST_MP3_FRAME);
  const start = tail.lastIndexOf(lastFrame);
  return start >= 0 && tail[start + lastFrame.length] === 0xff;
}
