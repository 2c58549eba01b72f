import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

export class UpstreamError extends Error {}

/** Reference audio in a folder, filled from an upstream host on a miss. */
export class ReferenceAudio {
  constructor(private readonly options: { folder: string; upstream: string; modelsFolder: string }) {}

  async ayahFile(surah: number, ayah: number): Promise<string> {
    const name = `${[surah, ayah].map((part) => `${part}`.padStart(3, '0')).join('')}.mp3`;
    const file = join(this.options.folder, 'audio', name);
    if (existsSync(file)) return file;
    const response = await fetch(`${this.options.upstream}/${name}`);
    if (!response.ok) throw new UpstreamError(`The upstream answered ${response.status} for ${name}.`);
    await mkdir(join(this.options.folder, 'audio'), { recursive: true });
    await writeFile(file, Buffer.from(await response.arrayBuffer()));
    return file;
  }
}
