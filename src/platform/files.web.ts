import type { FileStore } from './types';
import { workerCaller } from './worker.web';

export function openFiles(): FileStore {
  const call = workerCaller<FileStore>('files');
  return {
    size: (name) => call((files) => files.size(name)),
    read: (name, offset, length) => call((files) => files.read(name, offset, length)),
    append: (name, bytes) => call((files) => files.append(name, bytes)),
    remove: (name) => call((files) => files.remove(name)),
    list: (folder) => call((files) => files.list(folder)),
    sha256: (name) => call((files) => files.sha256(name)),
    freeBytes: () => call((files) => files.freeBytes()),
  };
}
