import type { FileHandle } from 'node:fs/promises';
import type { ReadableFile } from '../../platform/types';

export const readerOf =
  (handle: FileHandle): ReadableFile['read'] =>
  async (position, length) => {
    const { buffer, bytesRead } = await handle.read({ buffer: Buffer.alloc(length), position });
    return buffer.subarray(0, bytesRead);
  };
