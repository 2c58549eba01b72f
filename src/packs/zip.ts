import { zipSync } from 'fflate';

/** By name: a file's bytes, or its lines. */
export type PackFiles = Record<string, Uint8Array | string[]>;

/** The same files give the same bytes: nothing is compressed, and a zip file keeps its dates in local time. */
export function zipPack(files: PackFiles): Uint8Array {
  const entries = Object.entries(files).map(([name, content]) => [
    name,
    Array.isArray(content) ? Buffer.from(`${content.join('\n')}\n`) : content,
  ]);
  return zipSync(Object.fromEntries(entries), { level: 0, mtime: new Date(2000, 0, 1, 12) });
}
