import { existsSync } from 'node:fs';
import { readFile, rm } from 'node:fs/promises';
import { resolve } from 'node:path';
import pLimit from 'p-limit';
import { ayahAudioPath, ayahFileStem, wordAudioPath, wordTimesPath } from '../media/media-source';
import { DEFAULT_RECITER, type ReciterId } from '../media/reciters';
import { parseWordTimes } from '../media/word-times';
import { mp3Clip } from '../playback/mp3-clip';
import { ayahWords, type AyahRef, type WordIndex } from '../quran';
import { alignAyah } from './align-ayah';
import { publish } from './files';
import { download, UpstreamError } from './upstream';

export interface ReferenceAudioOptions {
  /** Laid out as it is served. */
  folder: string;
  upstream: string;
  modelsFolder: string;
  reciter?: ReciterId;
  align?: typeof alignAyah;
  stallMs?: number;
  deadlineMs?: number;
}

/** The host works, but its recording of this ayah is faulty. */
export class IncompleteAyahError extends UpstreamError {}

/** Further fetches are queued, which spares the upstream host and bounds memory. */
const FETCHES_AT_ONCE = 16;

/**
 * One reciter's audio in a folder. On a miss, an ayah is fetched from the upstream host and graded, and is kept only if
 * it holds its text. Its word times are kept beside it, and show that it has passed.
 */
export class ReferenceAudio {
  readonly reciter: ReciterId;
  private readonly inFlight = new Map<string, Promise<void>>();
  private readonly fetches = pLimit(FETCHES_AT_ONCE);

  constructor(private readonly options: ReferenceAudioOptions) {
    this.reciter = options.reciter ?? DEFAULT_RECITER;
  }

  async ayahFiles(ayah: AyahRef): Promise<{ audio: string; times: string }> {
    const { audio, times } = this.paths(ayah);
    if (!existsSync(audio) || !existsSync(times)) await this.once(audio, () => this.fillMiss(ayah));
    return { audio, times };
  }

  /** Null if the word could not be placed in the recording: no clip is better than a neighbour's. */
  async wordFile(ayah: AyahRef, wordIndex: WordIndex): Promise<string | null> {
    const files = await this.ayahFiles(ayah);
    const clip = this.clipPath(ayah, wordIndex);
    if (existsSync(clip)) return clip;
    await this.once(clip, async () => {
      const span = parseWordTimes(JSON.parse(await readFile(files.times, 'utf8'))).words[wordIndex - 1];
      const bytes = span && mp3Clip(await readFile(files.audio), ...span);
      if (bytes) await publish(clip, bytes);
    });
    return existsSync(clip) ? clip : null;
  }

  private paths(ayah: AyahRef) {
    return {
      audio: resolve(this.options.folder, ayahAudioPath(ayah, this.reciter)),
      times: resolve(this.options.folder, wordTimesPath(ayah, this.reciter)),
    };
  }

  private clipPath(ayah: AyahRef, wordIndex: WordIndex): string {
    return resolve(this.options.folder, wordAudioPath(ayah, wordIndex, this.reciter));
  }

  /** Requests that arrive together share one piece of work. A failure is not remembered. */
  private once(key: string, work: () => Promise<void>): Promise<void> {
    const promise = this.inFlight.get(key) ?? work().finally(() => this.inFlight.delete(key));
    this.inFlight.set(key, promise);
    return promise;
  }

  /** Audio that is there without its word times has not been graded. It stays if it passes. */
  private async fillMiss(ayah: AyahRef): Promise<void> {
    const { audio, times } = this.paths(ayah);
    if (existsSync(audio)) {
      const alignment = await this.align(audio, ayah, true);
      if ('times' in alignment) return publish(times, JSON.stringify(alignment.times));
    }
    const clips = ayahWords(ayah.surah, ayah.ayah).map((_, index) => this.clipPath(ayah, index + 1));
    await Promise.all([audio, times, ...clips].filter(existsSync).map((file) => rm(file, { force: true })));
    await this.fetches(() => this.fetchAyah(ayah));
  }

  private async fetchAyah(ayah: AyahRef): Promise<void> {
    const { upstream, stallMs, deadlineMs } = this.options;
    const { audio, times } = this.paths(ayah);
    const url = new URL(upstream);
    url.pathname = url.pathname.replace(/\/*$/, `/${ayahFileStem(ayah)}.mp3`);
    const { bytes, isWhole } = await download(url.href, stallMs, deadlineMs);
    await publish(audio, bytes, async (draft) => {
      const alignment = await this.align(draft, ayah, isWhole);
      if ('times' in alignment) return publish(times, JSON.stringify(alignment.times));
      const message = `${url.href} ${alignment.fault}.`;
      throw alignment.isAudio ? new IncompleteAyahError(message) : new UpstreamError(message);
    });
  }

  private align(file: string, ayah: AyahRef, isWhole: boolean) {
    const { align = alignAyah, modelsFolder } = this.options;
    return align({ file, ayah, isWhole, modelsFolder });
  }
}
