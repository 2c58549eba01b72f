import { randomUUID } from 'node:crypto';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

/** The file appears whole and checked, or not at all. */
export async function publish(
  file: string,
  content: Parameters<typeof writeFile>[1],
  check?: (draft: string) => Promise<void>,
): Promise<void> {
  const draft = join(dirname(file), `.${randomUUID()}.part`);
  await mkdir(dirname(file), { recursive: true });
  try {
    await writeFile(draft, content, { flush: true });
    await check?.(draft);
    await rename(draft, file);
  } finally {
    await rm(draft, { force: true });
  }
}
