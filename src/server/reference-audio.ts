import { existsSync } from 'node:fs';
import { basename, resolve } from 'node:path';
import pLimit from 'p-limit';
import { ayahAudioPath, wordAudioPath } from '../media/media-source';
import { readMono } from '../node/audio';
import { loadWordsModel } from '../node/model';
import type { Recogniser } from '../recognition';
import type { AyahRef } from '../quran';
import { publish } from './files';
import { download, UpstreamError } from './upstream';
import { cutWordClips, type Recording } from './word-clips';

export interface ReferenceAudioOptions {
  /** Laid out as it is served: audio/SSSAAA.mp3 and audio/words/. */
  folder: string;
  upstream: string;
  modelsFolder: string;
  stallMs?: number;
}

/** More wait their turn, which spares the upstream host and bounds memory. */
const FETCHES_AT_ONCE = 16;

async function decode(file: string, allowRaggedEnd: boolean): Promise<Recording> {
  const blocks: Uint8Array[] = [];
  let sampleRate = 0;
  for await (const block of readMono(file, { allowRaggedEnd })) {
    blocks.push(new Uint8Array(block.samples.buffer));
    sampleRate = block.sampleRate;
  }
  return { samples: new Float32Array(new Uint8Array(Buffer.concat(blocks)).buffer), sampleRate };
}

/** Reference audio in a folder. On a miss, an ayah is fetched from the upstream host and its words are cut from it. */
export class ReferenceAudio {
  private readonly inFlight = new Map<string, Promise<void>>();
  /** Clips that the aligner could not place, so that asking again costs nothing. */
  private readonly unplaced = new Set<string>();
  private readonly fetches = pLimit(FETCHES_AT_ONCE);
  /** Cutting keeps the one thread busy, so two at once would both finish late. */
  private readonly cuts = pLimit(1);
  private recogniser: Promise<Recogniser> | undefined;

  constructor(private readonly options: ReferenceAudioOptions) {}

  async ayahFile(ayah: AyahRef): Promise<string> {
    const file = resolve(this.options.folder, ayahAudioPath(ayah));
    if (!existsSync(file)) await this.once(`fetch ${file}`, () => this.fetches(() => this.fetchAyah(file)));
    return file;
  }

  /** Null if the word could not be placed in the recording: no clip is better than a neighbour's. */
  async wordFile(ayah: AyahRef, wordIndex: number): Promise<string | null> {
    const file = this.wordPath(ayah, wordIndex);
    if (!existsSync(file) && !this.unplaced.has(file)) {
      await this.once(`cut ${ayahAudioPath(ayah)}`, () => this.cutWords(ayah));
    }
    return existsSync(file) ? file : null;
  }

  private wordPath(ayah: AyahRef, wordIndex: number): string {
    return resolve(this.options.folder, wordAudioPath(ayah, wordIndex));
  }

  /** Requests that arrive together share one piece of work. A failure is not remembered. */
  private once(key: string, work: () => Promise<void>): Promise<void> {
    const promise = this.inFlight.get(key) ?? work().finally(() => this.inFlight.delete(key));
    this.inFlight.set(key, promise);
    return promise;
  }

  private async fetchAyah(file: string): Promise<void> {
    const url = new URL(this.options.upstream);
    url.pathname = url.pathname.replace(/\/*$/, `/${basename(file)}`);
    const { bytes, isWhole } = await download(url.href, this.options.stallMs);
    await publish(file, bytes, async (draft) => {
      const recording = await decode(draft, isWhole).catch(() => undefined);
      if (!recording?.samples.length) throw new UpstreamError(`${url.href} is not a whole audio file.`);
    });
  }

  private getRecogniser(): Promise<Recogniser> {
    return (this.recogniser ??= loadWordsModel(this.options.modelsFolder).catch((error: unknown) => {
      this.recogniser = undefined;
      throw error;
    }));
  }

  private async cutWords(ayah: AyahRef): Promise<void> {
    const whole = await this.ayahFile(ayah);
    const clips = await this.cuts(async () =>
      cutWordClips(await decode(whole, true), ayah, () => this.getRecogniser()),
    );
    await Promise.all(
      clips.map((clip, index) => {
        const file = this.wordPath(ayah, index + 1);
        return clip ? publish(file, clip) : this.unplaced.add(file);
      }),
    );
  }
}
