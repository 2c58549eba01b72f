import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import { mkdir, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { basename, dirname, join, resolve } from 'node:path';
import { onExit } from 'signal-exit';
import { codeOf } from '../node/errors';

/** The id of the process that writes it, if it has one, then a UUID. */
const DRAFT_NAME = /^\.(?:(\d+)\.)?[0-9a-f-]{36}\.part$/;
const PUBLISHED_FOLDERS = ['audio', 'models', 'packs', 'reciters'];

const openDrafts = new Set<string>();

/** The file appears whole and checked, or not at all. */
export async function publish(
  file: string,
  content: Parameters<typeof writeFile>[1],
  check?: (draft: string) => Promise<void>,
): Promise<void> {
  const draft = resolve(dirname(file), `.${process.pid}.${randomUUID()}.part`);
  await mkdir(dirname(file), { recursive: true });
  openDrafts.add(draft);
  try {
    await writeFile(draft, content, { flush: true });
    await check?.(draft);
    await rename(draft, file);
  } finally {
    await rm(draft, { force: true });
    openDrafts.delete(draft);
  }
}

function isAnotherLiveProcess(pid: number): boolean {
  try {
    // Signal 0 only asks whether the process exists.
    return pid > 0 && pid !== process.pid && process.kill(pid, 0);
  } catch (error) {
    return codeOf(error) === 'EPERM';
  }
}

/** Removes the drafts that a killed run left in a media folder, and this run's own if it is interrupted. */
export async function keepFreeOfDrafts(folder: string): Promise<void> {
  onExit(() => openDrafts.forEach((draft) => rmSync(draft, { force: true })));
  for (const parent of PUBLISHED_FOLDERS.map((name) => resolve(folder, name))) {
    for (const path of await readdir(parent, { recursive: true }).catch(() => [])) {
      const draft = DRAFT_NAME.exec(basename(path));
      const file = join(parent, path);
      if (draft && !openDrafts.has(file) && !isAnotherLiveProcess(Number(draft[1]))) await rm(file, { force: true });
    }
  }
}
