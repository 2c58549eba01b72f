import type { MediaSource } from '../media';
import type { ReciterId } from '../media/reciters';
import type { WordTimes } from '../media/word-times';
import type { Device, Sound } from '../platform/types';
import { ayahWords, indexOfAyah, type AyahRef, type WordIndex } from '../quran';
import { isMissing, MISSING_IN_A_ROW, type AudioServer } from './audio-server';
import type { KeptAudio } from './kept-audio';
import { mp3Clip } from './mp3-clip';

/** About 17 minutes at 128 kbit/s. */
const AHEAD_BYTES = 16 * 2 ** 20;

interface Fetched {
  audio: Uint8Array;
  times: WordTimes | null;
}

interface Tools {
  source: MediaSource;
  server: AudioServer;
  kept: KeptAudio;
  device: Pick<Device, 'isOnline'>;
  /** The current profile's. */
  reciter: () => ReciterId;
}

/** A word that could not be placed lies between its neighbours. Words are numbered from 1. */
function spanOf({ words, durationMs }: WordTimes, first: WordIndex, last: WordIndex): [number, number] | null {
  const startMs = words[first - 1]?.[0] ?? (first === 1 ? 0 : words[first - 2]?.[1]);
  const endMs = words[last - 1]?.[1] ?? (last >= words.length ? durationMs : words[last]?.[0]);
  return startMs === undefined || endMs === undefined ? null : [startMs, endMs];
}

const keyOf = (ayah: AyahRef, reciter: ReciterId) => `${reciter} ${indexOfAyah(ayah)}`;

/** The chosen reciter's audio, from wherever it is nearest: kept, fetched ahead, or on the server. */
export class ReferenceAudio {
  /** Oldest first. */
  private readonly fetched = new Map<string, Fetched>();
  private readonly fetching = new Map<string, Promise<Fetched | null>>();
  private aheadRun = 0;

  constructor(private readonly tools: Tools) {}

  ayah(ayah: AyahRef): Sound['source'] {
    const { kept, source } = this.tools;
    const reciter = this.tools.reciter();
    const [file, fetched] = [kept.fileOf(ayah, reciter), this.fetched.get(keyOf(ayah, reciter))];
    if (file) return { file };
    return fetched ? { mp3: new Uint8Array(fetched.audio) } : { url: source.ayahAudioUrl(ayah, reciter) };
  }

  async word(ayah: AyahRef, wordIndex: WordIndex): Promise<Sound['source']> {
    const url = this.tools.source.wordAudioUrl(ayah, wordIndex, this.tools.reciter());
    return (await this.span(ayah, wordIndex, wordIndex)) ?? { url };
  }

  /** Words `first` to `last`. Null at once unless they are on the device, or it is told to wait for a download. */
  async span(ayah: AyahRef, first: WordIndex, last: WordIndex, { wait = false } = {}): Promise<Sound['source'] | null> {
    const reciter = this.tools.reciter();
    const { audio, times } = (await (wait ? this.fetch(ayah, reciter) : this.local(ayah, reciter))) ?? {};
    if (!audio) return null;
    if (first === 1 && last >= ayahWords(ayah.surah, ayah.ayah).length) return { mp3: new Uint8Array(audio) };
    const span = times && spanOf(times, first, last);
    const mp3 = span && mp3Clip(audio, ...span);
    return mp3 ? { mp3 } : null;
  }

  async wordTimes(ayah: AyahRef): Promise<WordTimes | null> {
    const { kept, server } = this.tools;
    const reciter = this.tools.reciter();
    const local = this.fetched.get(keyOf(ayah, reciter))?.times ?? (await kept.wordTimes(ayah, reciter));
    return local ?? server.wordTimes(ayah, reciter);
  }

  /** Whether the server has no recording of it. With no answer from the server, whether it had none before. */
  async isMissing(ayah: AyahRef): Promise<boolean> {
    const { kept, server, device } = this.tools;
    const reciter = this.tools.reciter();
    if (!(await device.isOnline())) return kept.isMissing(ayah, reciter);
    return server.audio(ayah, reciter).then(
      () => false,
      (error: unknown) => isMissing(error) || kept.isMissing(ayah, reciter),
    );
  }

  /**
   * Brings these ayahs into memory in order, as far as there is room, in place of those of the last call. So call it
   * again with what is left as the reciter goes on. It never rejects.
   */
  async fetchAhead(ayahs: readonly AyahRef[]): Promise<void> {
    const run = ++this.aheadRun;
    const reciter = this.tools.reciter();
    const wanted = new Set(ayahs.map((ayah) => keyOf(ayah, reciter)));
    for (const key of this.fetched.keys()) if (!wanted.has(key)) this.fetched.delete(key);
    let [bytes, failedInARow] = [0, 0];
    for (const ayah of ayahs) {
      if (run !== this.aheadRun || bytes >= AHEAD_BYTES || failedInARow === MISSING_IN_A_ROW) return;
      if (this.tools.kept.fileOf(ayah, reciter)) continue;
      const fetched = await this.fetch(ayah, reciter);
      bytes += fetched?.audio.length ?? 0;
      failedInARow = fetched ? 0 : failedInARow + 1;
    }
  }

  private async local(ayah: AyahRef, reciter: ReciterId): Promise<Fetched | null> {
    const { kept } = this.tools;
    const fetched = this.fetched.get(keyOf(ayah, reciter));
    if (fetched || !kept.fileOf(ayah, reciter)) return fetched ?? null;
    const [audio, times] = await Promise.all([kept.audio(ayah, reciter), kept.wordTimes(ayah, reciter)]);
    return audio && { audio, times };
  }

  private fetch(ayah: AyahRef, reciter: ReciterId): Promise<Fetched | null> {
    const key = keyOf(ayah, reciter);
    const fetching = this.fetching.get(key) ?? this.download(ayah, reciter).finally(() => this.fetching.delete(key));
    this.fetching.set(key, fetching);
    return fetching;
  }

  private async download(ayah: AyahRef, reciter: ReciterId): Promise<Fetched | null> {
    const { server, device } = this.tools;
    const local = await this.local(ayah, reciter);
    if (local?.times || !(await device.isOnline())) return local;
    const [audio, times] = await Promise.all([
      local?.audio ?? server.audio(ayah, reciter).catch(() => null),
      server.wordTimes(ayah, reciter),
    ]);
    if (!audio) return null;
    this.fetched.set(keyOf(ayah, reciter), { audio, times });
    let bytes = 0;
    for (const [key, each] of [...this.fetched].reverse())
      if ((bytes += each.audio.length) > 2 * AHEAD_BYTES) this.fetched.delete(key);
    return { audio, times };
  }
}
