import { createRequire } from 'node:module';
import { basename, extname } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

/**
 * How Node starts one of the project's child programs, such as `node/audio/decoder-process`. Tests run its source.
 * In the built command it is a bundle beside `hifz.cjs`: `scripts/setup/build.mjs` lists them.
 */
export function childProgram(pathInSrc: string): { file: string; nodeOptions: string[] } {
  const beside = (path: string) => fileURLToPath(new URL(path, import.meta.url));
  if (extname(fileURLToPath(import.meta.url)) !== '.ts') {
    return { file: beside(`${basename(pathInSrc)}.cjs`), nodeOptions: [] };
  }
  const tsx = pathToFileURL(createRequire(import.meta.url).resolve('tsx'));
  return { file: beside(`../${pathInSrc}.ts`), nodeOptions: [`--import=${tsx}`] };
}
