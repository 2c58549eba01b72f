import { ayahAudioPath, type MediaSource } from '../media';
import type { DownloadTools } from '../media/download';
import { HttpFailure } from '../media/media-source';
import { PATIENCE, unlessStalled } from '../media/patience';
import { Emitter } from '../platform/emitter';
import { Failure, storageFailure } from '../platform/failure';
import type { Device, FileName } from '../platform/types';
import { hasBasmala, type AyahRef } from '../quran';

/** The reference audio of other surahs has no basmala, and al-Fatihah's first ayah is exactly that. */
export const BASMALA_AYAH: AyahRef = { surah: 1, ayah: 1 };
export const opensWithBasmala = ({ surah, ayah }: AyahRef): boolean => ayah === 1 && hasBasmala(surah);

/** Several times the longest ayah. */
const LARGEST_BYTES = 16 * 2 ** 20;
/** Left free for the database and a full-length recording. */
const NEEDED_BYTES = 3 * LARGEST_BYTES;

export interface KeptState {
  ayahs: number;
  fetching: { done: number; total: number } | null;
}

type Tools = DownloadTools & { source: MediaSource; device: Pick<Device, 'isOnline'> };

const fileFor = (ayah: AyahRef): FileName => `reference/${ayahAudioPath(ayah).replace('audio/', '')}`;
const withBasmala = (ayahs: readonly AyahRef[]) => (ayahs.some(opensWithBasmala) ? [BASMALA_AYAH, ...ayahs] : ayahs);
/** A tag or a frame, which a hotel's login page has not. */
const isMp3 = ([a, b = 0, c]: Uint8Array) => (a === 0x49 && b === 0x44 && c === 0x33) || (a === 0xff && b >= 0xe0);

/** The reciter's audio that the user has chosen to keep on the device. */
export class KeptAudio {
  private readonly changes = new Emitter();
  private current: KeptState;
  private running: AbortController | null = null;
  readonly subscribe = this.changes.subscribe;

  private constructor(
    private readonly tools: Tools,
    private readonly kept: Set<FileName>,
  ) {
    this.current = { ayahs: kept.size, fetching: null };
  }

  /** A scratch file outlives the copy that is made from it, so one that is left over marks a copy that may be cut short. */
  static async open(tools: Tools): Promise<KeptAudio> {
    const kept = new Set(await tools.files.list('reference'));
    for (const scratch of [...kept].filter((name) => !name.endsWith('.mp3'))) {
      for (const name of [scratch.replace(/\.mp3.*/, '.mp3') as FileName, scratch]) {
        await tools.files.remove(name);
        kept.delete(name);
      }
    }
    return new KeptAudio(tools, kept);
  }

  get state(): KeptState {
    return this.current;
  }

  fileOf(ayah: AyahRef): FileName | null {
    return this.kept.has(fileFor(ayah)) ? fileFor(ayah) : null;
  }

  holds(ayahs: readonly AyahRef[]): boolean {
    return withBasmala(ayahs).every((ayah) => this.fileOf(ayah));
  }

  /** What has arrived stays, so after a failure or a cancellation this carries on from there. */
  async keep(ayahs: readonly AyahRef[]): Promise<void> {
    this.running?.abort();
    const run = (this.running = new AbortController());
    const wanted = withBasmala(ayahs);
    try {
      for (const [done, ayah] of wanted.entries()) {
        if (run.signal.aborted) return;
        if (this.fileOf(ayah)) continue;
        this.show({ done, total: wanted.length });
        await this.fetch(ayah, run.signal);
      }
    } catch (error) {
      if (run.signal.aborted) return;
      throw (await this.tools.device.isOnline()) ? error : new Failure('offline', 'There is no connection.', error);
    } finally {
      if (this.running === run) this.cancel();
    }
  }

  cancel(): void {
    this.running?.abort();
    this.running = null;
    this.show(null);
  }

  /** Everything, unless told which. The basmala stays for as long as anything else does. */
  async remove(ayahs?: readonly AyahRef[]): Promise<void> {
    this.cancel();
    const basmala = fileFor(BASMALA_AYAH);
    try {
      for (const file of ayahs?.map(fileFor) ?? [...this.kept]) if (file !== basmala) await this.forget(file);
      if (this.kept.size === 1) await this.forget(basmala);
    } finally {
      this.show(null);
    }
  }

  async bytes(): Promise<number> {
    const sizes = await Promise.all([...this.kept].map((file) => this.tools.files.size(file)));
    return sizes.reduce<number>((sum, size) => sum + (size ?? 0), 0);
  }

  private async forget(file: FileName): Promise<void> {
    await this.tools.files.remove(file);
    this.kept.delete(file);
  }

  private async fetch(ayah: AyahRef, cancelled: AbortSignal): Promise<void> {
    const { files, fetchRange, source, newId } = this.tools;
    if ((await files.freeBytes()) < NEEDED_BYTES) throw new Failure('low-storage', 'There is no room for more audio.');
    const file = fileFor(ayah);
    const scratch: FileName = `${file}.${newId()}`;
    const reply = { status: 0, wholeBytes: NaN };
    try {
      await unlessStalled(PATIENCE.stallMs, cancelled, (signal, alive) =>
        fetchRange({
          url: source.ayahAudioUrl(ayah),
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
      const bytes = size > 0 && size <= LARGEST_BYTES ? await files.read(scratch, 0, size) : new Uint8Array();
      if (!isMp3(bytes) || size < reply.wholeBytes)
        throw new Failure('server', 'The server sent something other than the audio.');
      if (cancelled.aborted) return;
      await files.append(file, bytes).catch(async (error: unknown) => {
        await files.remove(file);
        throw storageFailure(error);
      });
      this.kept.add(file);
    } finally {
      await files.remove(scratch);
    }
  }

  private show(fetching: KeptState['fetching']): void {
    this.current = { ayahs: this.kept.size, fetching };
    this.changes.emit();
  }
}
