import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

let parent: string | undefined;

/** A new, empty folder that is deleted when the process ends, so that no altered recitation outlives its test. */
export function tempFolder(): string {
  if (!parent) {
    const folder = (parent = mkdtempSync(join(tmpdir(), 'hifz-test-')));
    process.on('exit', () => rmSync(folder, { recursive: true, force: true, maxRetries: 3 }));
    for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit(1));
  }
  return mkdtempSync(join(parent, 't'));
}

export function tempFile(name: string, content: string | Uint8Array, folder = tempFolder()): string {
  writeFileSync(join(folder, name), content);
  return join(folder, name);
}
