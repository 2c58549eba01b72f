import { messageOf } from '../node/errors';

export class UpstreamError extends Error {
  override name = 'UpstreamError';
}

/** The longest ayah is about 4 MB at a slow pace and a high bit rate. */
const MAX_BYTES = 32 << 20;
const STALL_MS = 20_000;
/** For the whole file, since a host that drips bytes never stalls. */
const DEADLINE_MS = 60_000;

export interface Download {
  bytes: Buffer;
  /** The host said how much it would send, and sent it. */
  isWhole: boolean;
}

/** Sends nothing about whoever asked for the file. */
export async function download(url: string, stallMs = STALL_MS, deadlineMs = DEADLINE_MS): Promise<Download> {
  const controller = new AbortController();
  const stall = setTimeout(() => controller.abort(new Error('it stopped answering')), stallMs);
  const deadline = setTimeout(() => controller.abort(new Error(`it took over ${deadlineMs / 1000} s`)), deadlineMs);
  try {
    const response = await fetch(url, { signal: controller.signal });
    if (response.status !== 200 || !response.body) throw new Error(`it answered ${response.status}`);
    const chunks: Uint8Array[] = [];
    let size = 0;
    for await (const chunk of response.body) {
      stall.refresh();
      chunks.push(chunk);
      if ((size += chunk.length) > MAX_BYTES) throw new Error('it sent far more than one ayah');
    }
    const isWhole = response.headers.has('content-length') || response.headers.has('transfer-encoding');
    return { bytes: Buffer.concat(chunks), isWhole };
  } catch (error) {
    // fetch keeps the real reason, such as a refused connection, in `cause`.
    const reason = error instanceof Error && error.cause instanceof Error && error.cause.message ? error.cause : error;
    throw new UpstreamError(`Could not fetch ${url}: ${messageOf(reason)}.`);
  } finally {
    clearTimeout(stall);
    clearTimeout(deadline);
    controller.abort();
  }
}
