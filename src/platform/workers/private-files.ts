import type { FileName } from '../types';

/** A folder in the origin's private file system. */
export async function folderHandle(name: string): Promise<FileSystemDirectoryHandle> {
  const root = await navigator.storage.getDirectory();
  return root.getDirectoryHandle(name, { create: true });
}

export async function locate(name: FileName): Promise<[folder: FileSystemDirectoryHandle, baseName: string]> {
  const [folder = '', baseName = ''] = name.split('/');
  return [await folderHandle(folder), baseName];
}

export async function openFile(name: FileName): Promise<File> {
  const [folder, baseName] = await locate(name);
  return (await folder.getFileHandle(baseName)).getFile();
}
