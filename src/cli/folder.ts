import { open, readdir, realpath, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { readerOf } from '../node/audio/reader';
import { hasAudioSignature } from '../recording/containers';

const AUDIO_NAME =
  /\.(wav|wave|w64|mp3|m4[ab]|mp4|mov|aac|3g[p2a]|3gpp|og[ga]|opus|web[ma]|mka|flac|aif[fc]?|caf|amr|awb|wma)$/i;

/** `note 2` before `note 10`. */
const byName = (a: string, b: string) => a.localeCompare(b, 'en', { numeric: true });

/** A file that is named as audio counts whatever it holds, so that a broken one is reported. */
export const isNamedAsAudio = (path: string): boolean => AUDIO_NAME.test(path);

async function startsAsAudio(path: string): Promise<boolean> {
  const file = await open(path).catch(() => undefined);
  return !!file && hasAudioSignature({ read: readerOf(file) }).finally(() => file.close());
}

/**
 * The audio files in a folder and its subfolders, by name. Hidden ones, such as macOS's `._note.m4a`, are left out. A
 * subfolder that cannot be read is given with its error.
 */
export async function* audioFilesIn(
  folder: string,
  visited = new Set<string>(),
): AsyncGenerator<{ path: string; error?: unknown }> {
  let names: string[];
  try {
    // Links can lead back to a folder.
    const real = await realpath(folder);
    if (visited.has(real)) return;
    visited.add(real);
    names = await readdir(folder);
  } catch (error) {
    return yield { path: folder, error };
  }
  for (const name of names.filter((name) => !name.startsWith('.')).sort(byName)) {
    const path = join(folder, name);
    const stats = await stat(path).catch(() => undefined);
    if (stats?.isDirectory()) yield* audioFilesIn(path, visited);
    else if (isNamedAsAudio(name) || (stats?.isFile() && (await startsAsAudio(path)))) yield { path };
  }
}
