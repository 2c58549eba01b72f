import { Directory, File, FileMode, Paths, type FileHandle } from 'expo-file-system';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { FOLDERS, type FileName, type FileStore } from './types';

const DATABASE_FOLDER = 'SQLite';

export const fileAt = (name: FileName) => new File(Paths.document, name);
const withoutScheme = (uri: string) => uri.replace(/^file:\/\//, '');

/** expo-file-system uses URIs, but blob-util and ONNX Runtime take bare, unescaped paths. */
export function pathOf(name: FileName): string {
  return decodeURIComponent(withoutScheme(fileAt(name).uri));
}

export async function prepareFolders(): Promise<void> {
  for (const name of [...FOLDERS, DATABASE_FOLDER]) {
    const folder = new Directory(Paths.document, name);
    folder.create({ idempotent: true });
    // This one call parses its argument as a URL, so the path stays escaped. Android's backups are off in its manifest.
    if (Platform.OS === 'ios') await BlobUtil.ios.excludeFromBackupKey(withoutScheme(folder.uri));
  }
}

function withHandle<T>(file: File, mode: FileMode, use: (handle: FileHandle) => T): T {
  const handle = file.open(mode);
  try {
    return use(handle);
  } finally {
    handle.close();
  }
}

/** expo-file-system is synchronous: this turns what it throws into a rejection. */
const settle = <T>(work: () => T) => new Promise<T>((resolve) => resolve(work()));

export const readFrom = (file: File, offset: number, length: number) =>
  settle(() =>
    withHandle(file, FileMode.ReadOnly, (handle) => {
      handle.offset = offset;
      return handle.readBytes(length);
    }),
  );

export const files: FileStore = {
  size: (name) =>
    settle(() => {
      const file = fileAt(name);
      return file.exists ? file.size : null;
    }),

  read: (name, offset, length) => readFrom(fileAt(name), offset, length),

  append: (name, bytes) =>
    settle(() => {
      const file = fileAt(name);
      if (!file.exists) file.create();
      withHandle(file, FileMode.Append, (handle) => handle.writeBytes(bytes));
    }),

  remove: (name) =>
    settle(() => {
      const file = fileAt(name);
      if (file.exists) file.delete();
    }),

  list: (folder) =>
    settle(() => new Directory(Paths.document, folder).list().map((entry): FileName => `${folder}/${entry.name}`)),

  sha256: (name) => BlobUtil.fs.hash(pathOf(name), 'sha256'),

  freeBytes: () => settle(() => Paths.availableDiskSpace),
};
