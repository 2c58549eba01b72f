import type { MediaSource } from '../media';
import type { DownloadTools } from '../media/download';
import { HttpFailure } from '../media/media-source';
import { RETRY_POLICY, unlessStalled } from '../media/retry';
import type { ReciterId } from '../media/reciters';
import { parseWordTimes, type WordTimes } from '../media/word-times';
import { Failure } from '../platform/failure';
import type { FileName } from '../platform/types';
import type { AyahRef } from '../quran';

/** Several times the longest ayah. */
export const LARGEST_BYTES = 16 * 2 ** 20;
/** So many ayahs in a row that the server lacks mean a fault of the server, and not of those recordings. */
export const MISSING_IN_A_ROW = 3;

/** `hifz serve` answers 502 for a recording that is cut short or not there, and a static host 404. */
export const isMissing = (error: unknown) => error instanceof HttpFailure && [404, 502].includes(error.status);

/** Whether the bytes start with an ID3 tag or an MP3 frame. A captive portal's login page does not. */
const isMp3 = ([a, b = 0, c]: Uint8Array) => (a === 0x49 && b === 0x44 && c === 0x33) || (a === 0xff && b >= 0xe0);

/** Downloads an ayah's audio and word times, whole. */
export class AudioServer {
  constructor(private readonly tools: DownloadTools & { source: MediaSource }) {}

  async audio(ayah: AyahRef, reciter: ReciterId, cancelled?: AbortSignal): Promise<Uint8Array> {
    const bytes = await this.download(this.tools.source.ayahAudioUrl(ayah, reciter), cancelled);
    if (!isMp3(bytes)) throw new Failure('server', 'The server sent something other than the audio.');
    return bytes;
  }

  /** Null if they cannot be had. The ayah still plays without them. */
  wordTimes(ayah: AyahRef, reciter: ReciterId, cancelled?: AbortSignal): Promise<WordTimes | null> {
    return this.download(this.tools.source.wordTimesUrl(ayah, reciter), cancelled)
      .then(decodeWordTimes)
      .catch(() => null);
  }

  private async download(url: string, cancelled = new AbortController().signal): Promise<Uint8Array> {
    const { files, fetchRange, newId } = this.tools;
    const scratch: FileName = `reference/${newId()}.part`;
    const reply = { status: 0, wholeBytes: NaN };
    try {
      await unlessStalled(RETRY_POLICY.stallMs, cancelled, (signal, alive) =>
        fetchRange({
          url,
          firstByte: 0,
          lastByte: LARGEST_BYTES - 1,
          destination: scratch,
          signal,
          onResponse: (status, range) => Object.assign(reply, { status, wholeBytes: Number(range?.split('/')[1]) }),
          onProgress: alive,
        }),
      );
      if (reply.status !== 200 && reply.status !== 206) throw new HttpFailure(reply.status);
      const size = (await files.size(scratch)) ?? 0;
      if (size === 0 || size > LARGEST_BYTES || size < reply.wholeBytes)
        throw new Failure('server', 'The server did not send the whole file.');
      return await files.read(scratch, 0, size);
    } finally {
      await files.remove(scratch);
    }
  }
}

export const decodeWordTimes = (bytes: Uint8Array) => parseWordTimes(JSON.parse(new TextDecoder().decode(bytes)));
