import { mkdtempSync, rmSync } from 'node:fs';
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
