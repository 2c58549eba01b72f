import { ayahFileStem } from '../media/media-source';
import { DEFAULT_RECITER, RECITER_IDS, type ReciterId } from '../media/reciters';
import { storageFailure } from '../platform/failure';
import type { FileName, FileStore } from '../platform/types';
import { compareAyahs, isAyah, type AyahRef } from '../quran';

/** An ayah's audio, its word times, or an empty file which says that the server has no recording of it. */
export const KINDS = ['mp3', 'json', 'missing'] as const;
type Kind = (typeof KINDS)[number];

/** `reference/112001.mp3` for the default reciter, and `reference/husary_112001.mp3` for another. */
export const keptName = (ayah: AyahRef, reciter: ReciterId, kind: Kind): FileName =>
  `reference/${reciter === DEFAULT_RECITER ? '' : `${reciter}_`}${ayahFileStem(ayah)}.${kind}`;

const NAME = /^reference\/(?:([a-z-]+)_)?(\d{3})(\d{3})\.(mp3|json|missing)/;

/** The folder of kept audio, in which a file is either whole or absent. */
export class KeptFiles {
  private constructor(
    private readonly files: FileStore,
    private readonly names: Set<FileName>,
  ) {}

  /** An empty `.part` file marks a file that is being written. If a crash has left one, both are deleted. */
  static async open(files: FileStore): Promise<KeptFiles> {
    const names = await files.list('reference');
    const kept = new KeptFiles(files, new Set(names));
    for (const name of names) {
      const whole = NAME.exec(name)?.[0] as FileName | undefined;
      if (whole !== name) await kept.remove([whole ?? name, name]);
    }
    return kept;
  }

  has(name: FileName): boolean {
    return this.names.has(name);
  }

  /** For each reciter, the ayahs that have audio, in order. */
  ayahs(): Map<ReciterId, AyahRef[]> {
    const ayahs = new Map<string, AyahRef[]>(RECITER_IDS.map((reciter) => [reciter, []]));
    for (const name of this.names) {
      const [, reciter = DEFAULT_RECITER, surah = 0, ayah = 0, kind] = NAME.exec(name) ?? [];
      if (kind === 'mp3' && isAyah(+surah, +ayah)) ayahs.get(reciter)?.push({ surah: +surah, ayah: +ayah });
    }
    return new Map(RECITER_IDS.map((reciter) => [reciter, ayahs.get(reciter)!.sort(compareAyahs)]));
  }

  async read(name: FileName): Promise<Uint8Array> {
    return this.files.read(name, 0, (await this.files.size(name)) ?? 0);
  }

  async write(name: FileName, bytes: Uint8Array): Promise<void> {
    const unfinished: FileName = `${name}.part`;
    try {
      await this.files.append(unfinished, new Uint8Array());
      await this.files.append(name, bytes);
      await this.files.remove(unfinished);
      this.names.add(name);
    } catch (error) {
      for (const each of [name, unfinished]) await this.files.remove(each);
      throw storageFailure(error);
    }
  }

  async remove(names = [...this.names]): Promise<void> {
    for (const name of names.filter((each) => this.has(each))) {
      await this.files.remove(name);
      this.names.delete(name);
    }
  }

  async bytes(): Promise<number> {
    const sizes = await Promise.all([...this.names].map((name) => this.files.size(name)));
    return sizes.reduce<number>((sum, size) => sum + (size ?? 0), 0);
  }
}
