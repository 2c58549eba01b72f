import { existsSync } from 'node:fs';
import { delimiter, join, resolve } from 'node:path';

export const root = resolve(__dirname, '../..');

function findProgram(...names: string[]): string | undefined {
  const folders = (process.env.PATH ?? '').split(delimiter);
  return names.flatMap((name) => folders.map((folder) => join(folder, name))).find((path) => existsSync(path));
}

export const chromiumPath = process.env.HIFZ_CHROMIUM ?? findProgram('chromium', 'chromium-browser', 'google-chrome');

/** A path inside the folder of other people's recordings and texts, which the project cannot hold. */
export const fixture = (...parts: string[]) => resolve(root, process.env.HIFZ_FIXTURES ?? '', ...parts);

const MISSING = {
  fixtures: !process.env.HIFZ_FIXTURES && 'HIFZ_FIXTURES does not name the fixtures folder',
  ffmpeg: !findProgram('ffmpeg', 'ffmpeg.exe') && 'ffmpeg is not on PATH',
  chromium: !chromiumPath && 'chromium is not on PATH, and HIFZ_CHROMIUM does not name it',
};

/** Options for `test` or `describe` that skip it, with the reason, when something is missing. */
export function needs(...things: (keyof typeof MISSING)[]): { skip: string | false } {
  const skip = things.map((thing) => MISSING[thing]).find(Boolean) ?? false;
  if (skip && process.env.HIFZ_NO_SKIP) throw new Error(`Nothing may be skipped in this run, but ${skip}.`);
  return { skip };
}
