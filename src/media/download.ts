import { Failure, storageFailure } from '../platform/failure';
import type { FetchRange, FileName, FileStore } from '../platform/types';
import { HttpFailure } from './media-source';
import { unlessStalled } from './retry';

const RANGE_BYTES = 4 * 2 ** 20;
const COPY_BYTES = 2 ** 20;
/** Left free for the database and a full-length recording. */
const RESERVE_BYTES = 16 * 2 ** 20;

export interface Download {
  url: string;
  file: FileName;
  sizeBytes: number;
  stallMs: number;
  signal: AbortSignal;
  onProgress: (bytesDone: number) => void;
}

export interface DownloadTools {
  files: FileStore;
  fetchRange: FetchRange;
  newId: () => string;
}

/** Brings `file` to its full size, from however much of it is on disk. */
export async function continueDownload(tools: DownloadTools, download: Download): Promise<void> {
  const sizeOnDisk = async () => (await tools.files.size(download.file)) ?? 0;
  let done = await sizeOnDisk();
  download.onProgress(done);
  if (done >= download.sizeBytes) return;

  const needed = download.sizeBytes - done + RANGE_BYTES + RESERVE_BYTES;
  if ((await tools.files.freeBytes()) < needed) {
    throw new Failure('low-storage', `The download needs ${needed} bytes of free space.`);
  }
  while (done < download.sizeBytes) {
    await fetchNextRange(tools, download, done);
    const before = done;
    done = await sizeOnDisk();
    if (done === before) throw new Failure('server', 'The media server sent something other than the file.');
    download.onProgress(done);
  }
}

/**
 * A reply goes to a scratch file and is appended only once it is known to hold the next bytes, so an error page or a
 * server that ignores Range cannot corrupt what has been downloaded.
 */
async function fetchNextRange({ files, fetchRange, newId }: DownloadTools, download: Download, done: number) {
  const { url, file, sizeBytes } = download;
  // A new name each time: native code can go on writing after a cancellation.
  const scratch: FileName = `${file}.${newId()}`;
  let status = 0;
  let contentRange: string | null = null;
  const isNextRange = () => status === 206 && (contentRange?.startsWith(`bytes ${done}-`) ?? true);

  try {
    await unlessStalled(download.stallMs, download.signal, (signal, alive) =>
      fetchRange({
        url,
        firstByte: done,
        lastByte: Math.min(done + RANGE_BYTES, sizeBytes) - 1,
        destination: scratch,
        signal,
        onResponse: (...head) => ([status, contentRange] = head),
        onProgress(received) {
          alive();
          if (isNextRange()) download.onProgress(done + received);
          else if (status === 200) download.onProgress(Math.max(done, received));
        },
      }),
    );
    if (status !== 200 && status !== 206) throw new HttpFailure(status);
  } finally {
    try {
      // Part of a range is worth keeping too. A 200 could be anything, such as a hotel's login page, unless it is whole.
      if (isNextRange()) await appendFrom(files, scratch, 0, file);
      else if (status === 200 && (await files.size(scratch)) === sizeBytes)
        await appendFrom(files, scratch, done, file);
    } finally {
      await files.remove(scratch);
    }
  }
}

async function appendFrom(files: FileStore, source: FileName, offset: number, destination: FileName): Promise<void> {
  try {
    const size = (await files.size(source)) ?? 0;
    for (let at = offset; at < size; at += COPY_BYTES) {
      await files.append(destination, await files.read(source, at, Math.min(COPY_BYTES, size - at)));
    }
  } catch (error) {
    throw storageFailure(error);
  }
}
