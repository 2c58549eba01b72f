import pLimit from 'p-limit';
import type { MediaSource } from '../media';
import type { DownloadTools } from '../media/download';
import { DEFAULT_RECITER, type ReciterId } from '../media/reciters';
import type { WordTimes } from '../media/word-times';
import { Emitter } from '../platform/emitter';
import { Failure } from '../platform/failure';
import type { Device, FileName } from '../platform/types';
import {
  ayahAt,
  hasBasmala,
  indexOfAyah,
  passageAt,
  sameAyah,
  type AyahRef,
  type IndexRange,
  type Passage,
} from '../quran';
import { AudioServer, decodeWordTimes, isMissing, LARGEST_BYTES, MISSING_IN_A_ROW } from './audio-server';
import { KeptFiles, keptName, KINDS } from './kept-files';

/** The reference audio of other surahs has no basmala, and al-Fatihah's first ayah is exactly that. */
export const BASMALA_AYAH: AyahRef = { surah: 1, ayah: 1 };
export const opensWithBasmala = ({ surah, ayah }: AyahRef): boolean => ayah === 1 && hasBasmala(surah);
const isBasmala = (ayah: AyahRef) => sameAyah(ayah, BASMALA_AYAH);
const withBasmala = (ayahs: readonly AyahRef[]) => (ayahs.some(opensWithBasmala) ? [BASMALA_AYAH, ...ayahs] : ayahs);

/** Left free for the database and a full-length recording. */
const NEEDED_BYTES = 3 * LARGEST_BYTES;

export interface KeptPassage {
  reciter: ReciterId;
  passage: Passage;
}

export interface KeptState {
  fetching: { done: number; total: number } | null;
}

type Tools = DownloadTools & { source: MediaSource; device: Pick<Device, 'isOnline'> };

/** The reciters' audio that the user has chosen to keep on the device. */
export class KeptAudio {
  private readonly changes = new Emitter();
  /** A run that has been cancelled may still be writing, so changes take turns. */
  private readonly serially = pLimit(1);
  private current: KeptState = { fetching: null };
  private running: AbortController | null = null;
  readonly subscribe = this.changes.subscribe;

  private constructor(
    private readonly tools: Tools,
    private readonly server: AudioServer,
    private readonly files: KeptFiles,
  ) {}

  static async open(tools: Tools): Promise<KeptAudio> {
    return new KeptAudio(tools, new AudioServer(tools), await KeptFiles.open(tools.files));
  }

  /** A new object after every change. */
  get state(): KeptState {
    return this.current;
  }

  fileOf(ayah: AyahRef, reciter: ReciterId = DEFAULT_RECITER): FileName | null {
    const name = keptName(ayah, reciter, 'mp3');
    return this.files.has(name) ? name : null;
  }

  /** The server had no recording of it when its passage was kept. */
  isMissing(ayah: AyahRef, reciter: ReciterId): boolean {
    return this.files.has(keptName(ayah, reciter, 'missing'));
  }

  /** Whether every one of these ayahs is kept, apart from those that the server lacks. */
  holds(ayahs: readonly AyahRef[], reciter: ReciterId = DEFAULT_RECITER): boolean {
    return withBasmala(ayahs).every((ayah) => this.fileOf(ayah, reciter) || this.isMissing(ayah, reciter));
  }

  audio(ayah: AyahRef, reciter: ReciterId): Promise<Uint8Array | null> {
    return this.files.read(keptName(ayah, reciter, 'mp3')).catch(() => null);
  }

  wordTimes(ayah: AyahRef, reciter: ReciterId): Promise<WordTimes | null> {
    return this.files
      .read(keptName(ayah, reciter, 'json'))
      .then(decodeWordTimes)
      .catch(() => null);
  }

  /** What is kept, as unbroken passages. Ayah 1:1 is left out if it is kept only as other surahs' basmala. */
  passages(): KeptPassage[] {
    return [...this.files.ayahs()].flatMap(([reciter, ayahs]) => {
      const runs: IndexRange[] = [];
      for (const index of ayahs.map(indexOfAyah)) {
        const last = runs.at(-1);
        let next = (last?.endIndex ?? Infinity) + 1;
        while (next < index && this.isMissing(ayahAt(next), reciter)) next++;
        if (last && next === index) last.endIndex = index;
        else runs.push({ startIndex: index, endIndex: index });
      }
      const listed = runs[0]?.endIndex === 0 && ayahs.some(opensWithBasmala) ? runs.slice(1) : runs;
      return listed.map((run) => ({ reciter, passage: passageAt(run) }));
    });
  }

  /** What has arrived stays, so after a failure or a cancellation this carries on from there. */
  keep(ayahs: readonly AyahRef[], reciter: ReciterId = DEFAULT_RECITER): Promise<void> {
    const wanted = withBasmala(ayahs);
    return this.run(async (cancelled) => {
      const missing: AyahRef[] = [];
      let inARow = 0;
      for (const [done, ayah] of wanted.entries()) {
        if (cancelled.aborted) return;
        if (!this.fileOf(ayah, reciter)) this.show({ done, total: wanted.length });
        try {
          await this.fetchAudio(ayah, reciter, cancelled);
          await this.fetchWordTimes(ayah, reciter, cancelled);
          inARow = 0;
        } catch (error) {
          if (!isMissing(error) || ++inARow >= Math.min(MISSING_IN_A_ROW, wanted.length)) throw error;
          missing.push(ayah);
        }
      }
      for (const ayah of missing) await this.files.write(keptName(ayah, reciter, 'missing'), new Uint8Array());
    });
  }

  /** For audio that was kept without its word times. It gives way to anything that the user asks for. */
  completeWordTimes(): Promise<void> {
    if (this.running) return Promise.resolve();
    return this.run(async (cancelled) => {
      for (const [reciter, ayahs] of this.files.ayahs()) {
        let inARow = 0;
        for (const ayah of ayahs) {
          if (cancelled.aborted || inARow === MISSING_IN_A_ROW) break;
          inARow = (await this.fetchWordTimes(ayah, reciter, cancelled)) ? 0 : inARow + 1;
        }
      }
    });
  }

  cancel(): void {
    this.running?.abort();
    this.running = null;
    this.show(null);
  }

  /** Everything, unless told which. The basmala stays for as long as a surah needs it. */
  remove(ayahs?: readonly AyahRef[], reciter: ReciterId = DEFAULT_RECITER): Promise<void> {
    const namesOf = (ayah: AyahRef) => KINDS.map((kind) => keptName(ayah, reciter, kind));
    this.cancel();
    return this.serially(async () => {
      if (!ayahs) return this.files.remove();
      await this.files.remove(ayahs.filter((ayah) => !isBasmala(ayah)).flatMap(namesOf));
      const left = this.files.ayahs().get(reciter) ?? [];
      const opensFatihah = !ayahs.some(isBasmala) && this.fileOf({ surah: 1, ayah: 2 }, reciter);
      if (!left.some(opensWithBasmala) && !opensFatihah) await this.files.remove(namesOf(BASMALA_AYAH));
    }).finally(() => this.show(this.current.fetching));
  }

  bytes(): Promise<number> {
    return this.files.bytes();
  }

  private async run(work: (cancelled: AbortSignal) => Promise<void>): Promise<void> {
    this.running?.abort();
    const run = (this.running = new AbortController());
    try {
      await this.serially(() => work(run.signal));
    } catch (error) {
      if (run.signal.aborted) return;
      throw (await this.tools.device.isOnline()) ? error : new Failure('offline', 'There is no connection.', error);
    } finally {
      if (this.running === run) this.cancel();
    }
  }

  private async fetchAudio(ayah: AyahRef, reciter: ReciterId, cancelled: AbortSignal): Promise<void> {
    if (this.fileOf(ayah, reciter)) return;
    if ((await this.tools.files.freeBytes()) < NEEDED_BYTES)
      throw new Failure('low-storage', 'There is no room for more audio.');
    await this.files.write(keptName(ayah, reciter, 'mp3'), await this.server.audio(ayah, reciter, cancelled));
    await this.files.remove([keptName(ayah, reciter, 'missing')]);
  }

  private async fetchWordTimes(ayah: AyahRef, reciter: ReciterId, cancelled: AbortSignal): Promise<boolean> {
    const name = keptName(ayah, reciter, 'json');
    const times = this.files.has(name) ? null : await this.server.wordTimes(ayah, reciter, cancelled);
    if (times) await this.files.write(name, new TextEncoder().encode(JSON.stringify(times)));
    return this.files.has(name);
  }

  private show(fetching: KeptState['fetching']): void {
    this.current = { fetching };
    this.changes.emit();
  }
}
