import { Failure } from '../platform/failure';
import type { AyahRef } from '../quran';
import { parseManifest, type Manifest, type ModelEntry } from './manifest';

/** Everything that the app ever asks of the network. */
export interface MediaSource {
  getManifest(signal: AbortSignal): Promise<Manifest>;
  modelUrl(model: ModelEntry): string;
  ayahAudioUrl(ayah: AyahRef): string;
  /** Words are numbered from 1. */
  wordAudioUrl(ayah: AyahRef, wordIndex: number): string;
}

/** The server answered, but not with what was asked for. */
export class HttpFailure extends Failure {
  constructor(readonly status: number) {
    super('server', `The media server answered ${status}.`);
  }
}

const threeDigits = (value: number) => String(value).padStart(3, '0');

export function ayahAudioPath({ surah, ayah }: AyahRef): string {
  return `audio/${threeDigits(surah)}${threeDigits(ayah)}.mp3`;
}

export function wordAudioPath({ surah, ayah }: AyahRef, wordIndex: number): string {
  return `audio/words/${surah}_${ayah}_${wordIndex}.mp3`;
}

export function httpMediaSource(baseUrl: string): MediaSource {
  const base = baseUrl.replace(/\/*$/, '/');
  const manifestUrl = `${base}models/manifest.json`;
  return {
    async getManifest(signal) {
      const response = await fetch(manifestUrl, { signal, cache: 'no-cache', credentials: 'omit' });
      if (!response.ok) throw new HttpFailure(response.status);
      return parseManifest(await response.json());
    },
    modelUrl(model) {
      const url = new URL(model.url, manifestUrl);
      if (url.protocol !== 'https:' && url.protocol !== new URL(base).protocol) {
        throw new Failure('server', `The manifest gives an address that is not secure: ${model.url}`);
      }
      return url.href;
    },
    ayahAudioUrl: (ayah) => base + ayahAudioPath(ayah),
    wordAudioUrl: (ayah, wordIndex) => base + wordAudioPath(ayah, wordIndex),
  };
}
