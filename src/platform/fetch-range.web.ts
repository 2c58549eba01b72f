import { storageFailure } from './failure';
import type { FetchRange, FileStore } from './types';

export function rangeFetcher(files: FileStore): FetchRange {
  return async ({ url, firstByte, lastByte, destination, signal, onResponse, onProgress }) => {
    const response = await fetch(url, {
      headers: { Range: `bytes=${firstByte}-${lastByte}` },
      cache: 'no-store',
      credentials: 'omit',
      signal,
    });
    onResponse(response.status, response.headers.get('Content-Range'));
    const reader = response.body?.getReader();
    let received = 0;
    for (let part = await reader?.read(); part?.value; part = await reader?.read()) {
      await files.append(destination, part.value).catch((error: unknown) => {
        throw storageFailure(error);
      });
      onProgress((received += part.value.length));
    }
  };
}
