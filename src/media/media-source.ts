import { Failure } from '../platform/failure';
import type { AyahRef, WordIndex } from '../quran';
import { parseManifest, type FileEntry, type Manifest, type ModelEntry } from './manifest';
import { parsePackManifest, type PackEntry } from './pack-manifest';
import { DEFAULT_RECITER, type ReciterId } from './reciters';

/** Everything that the app ever asks of the network. */
export interface MediaSource {
  getManifest(signal: AbortSignal): Promise<Manifest>;
  modelUrl(model: ModelEntry): string;
  getPacks(signal: AbortSignal): Promise<PackEntry[]>;
  packUrl(pack: PackEntry): string;
  ayahAudioUrl(ayah: AyahRef, reciter?: ReciterId): string;
  /** The JSON that `parseWordTimes` reads. */
  wordTimesUrl(ayah: AyahRef, reciter?: ReciterId): string;
  /** Words are numbered from 1. */
  wordAudioUrl(ayah: AyahRef, wordIndex: WordIndex, reciter?: ReciterId): string;
}

/** The server answered, but not with what was asked for. */
export class HttpFailure extends Failure {
  constructor(readonly status: number) {
    super('server', `The media server answered ${status}.`);
  }
}

const threeDigits = (value: number) => String(value).padStart(3, '0');

/** As EveryAyah names an ayah's file, without the extension: 002005. */
export const ayahFileStem = ({ surah, ayah }: AyahRef): string => threeDigits(surah) + threeDigits(ayah);

export function audioFolder(reciter: ReciterId = DEFAULT_RECITER): string {
  return reciter === DEFAULT_RECITER ? 'audio' : `reciters/${reciter}/audio`;
}

export function ayahAudioPath(ayah: AyahRef, reciter?: ReciterId): string {
  return `${audioFolder(reciter)}/${ayahFileStem(ayah)}.mp3`;
}

export function wordTimesPath(ayah: AyahRef, reciter?: ReciterId): string {
  return `${audioFolder(reciter)}/${ayahFileStem(ayah)}.json`;
}

export function wordAudioPath({ surah, ayah }: AyahRef, wordIndex: WordIndex, reciter?: ReciterId): string {
  return `${audioFolder(reciter)}/words/${surah}_${ayah}_${wordIndex}.mp3`;
}

/** Phones ignore `cache`, but their HTTP caches obey this header. From a page it would need a CORS preflight. */
const REVALIDATE = typeof document === 'undefined' ? { 'Cache-Control': 'no-cache' } : undefined;

export function httpMediaSource(baseUrl: string): MediaSource {
  const base = baseUrl.replace(/\/*$/, '/');
  const [modelManifest, packManifest] = [`${base}models/manifest.json`, `${base}packs/manifest.json`];
  async function getJson(url: string, signal: AbortSignal): Promise<unknown> {
    const response = await fetch(url, { signal, headers: REVALIDATE, cache: 'no-cache', credentials: 'omit' });
    if (!response.ok) throw new HttpFailure(response.status);
    return response.json();
  }
  function urlOf(entry: FileEntry, manifestUrl: string): string {
    const url = new URL(entry.url, manifestUrl);
    if (url.protocol !== 'https:' && url.protocol !== new URL(base).protocol) {
      throw new Failure('server', `The manifest gives an address that is not secure: ${entry.url}`);
    }
    return url.href;
  }
  return {
    getManifest: (signal) => getJson(modelManifest, signal).then(parseManifest),
    modelUrl: (model) => urlOf(model, modelManifest),
    getPacks: (signal) => getJson(packManifest, signal).then(parsePackManifest),
    packUrl: (pack) => urlOf(pack, packManifest),
    ayahAudioUrl: (ayah, reciter) => base + ayahAudioPath(ayah, reciter),
    wordTimesUrl: (ayah, reciter) => base + wordTimesPath(ayah, reciter),
    wordAudioUrl: (ayah, wordIndex, reciter) => base + wordAudioPath(ayah, wordIndex, reciter),
  };
}
