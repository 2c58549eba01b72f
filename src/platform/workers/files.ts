// Only a worker may append in place. On the page, every write would copy the whole file first.
import { expose } from 'comlink';
import pLimit from 'p-limit';
import { toHex } from '../hex';
import type { FileName, FileStore } from '../types';
import { folderHandle, locate, openFile } from './private-files';

interface WorkerFileHandle extends FileSystemFileHandle {
  createSyncAccessHandle(): Promise<{
    getSize(): number;
    write(bytes: Uint8Array, options: { at: number }): number;
    close(): void;
  }>;
}

const UNANSWERED_MS = 5000;

/** A file that is open for writing is locked, so calls take turns. */
const turns = pLimit(1);

/** Chromium has left one of a long recording's thousands of calls unanswered. That must not hold up all the later ones. */
const serially = <T>(work: () => Promise<T>): Promise<T> =>
  turns(() => {
    let timer: ReturnType<typeof setInterval>;
    return new Promise<T>((resolve, reject) => {
      const attempt = () => void work().then(resolve, reject);
      timer = setInterval(attempt, UNANSWERED_MS);
      attempt();
    }).finally(() => clearInterval(timer));
  });

function nullIfMissing(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') return null;
  throw error;
}

const files: FileStore = {
  size: (name) => serially(() => openFile(name).then((file) => file.size, nullIfMissing)),

  read: (name, offset, length) =>
    serially(async () => new Uint8Array(await (await openFile(name)).slice(offset, offset + length).arrayBuffer())),

  append(name, bytes) {
    let isWritten = false;
    return serially(async () => {
      const [folder, baseName] = await locate(name);
      const file = (await folder.getFileHandle(baseName, { create: true })) as WorkerFileHandle;
      // An attempt that was only slow must neither write again nor lock the file against the next call.
      if (isWritten) return;
      const access = await file.createSyncAccessHandle();
      try {
        if (isWritten) return;
        isWritten = true;
        if (access.write(bytes, { at: access.getSize() }) !== bytes.length) throw new Error('The disk is full.');
      } finally {
        access.close();
      }
    });
  },

  remove: (name) =>
    serially(async () => {
      const [folder, baseName] = await locate(name);
      await folder.removeEntry(baseName).catch(nullIfMissing);
    }),

  list: (folder) =>
    serially(async () => {
      const names: FileName[] = [];
      for await (const baseName of (await folderHandle(folder)).keys()) names.push(`${folder}/${baseName}`);
      return names;
    }),

  async sha256(name) {
    const bytes = await serially(async () => (await openFile(name)).arrayBuffer());
    return toHex(await crypto.subtle.digest('SHA-256', bytes));
  },

  async freeBytes() {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
};

expose(files);
