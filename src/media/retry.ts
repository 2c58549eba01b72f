import { Failure } from '../platform/failure';
import type { Device } from '../platform/types';
import { HttpFailure } from './media-source';

export interface RetryPolicy {
  /** How long the server may send nothing. */
  stallMs: number;
  /** One pause for each automatic retry. */
  retryDelaysMs: readonly number[];
}

export const RETRY_POLICY: RetryPolicy = { stallMs: 30_000, retryDelaysMs: [1000, 2000, 4000] };

/** Runs a request, and cancels it if it goes `stallMs` without calling `alive`. Rejects only with a Failure. */
export async function unlessStalled<T>(
  stallMs: number,
  cancelled: AbortSignal,
  request: (signal: AbortSignal, alive: () => void) => Promise<T>,
): Promise<T> {
  const controller = new AbortController();
  const abort = () => controller.abort();
  let timer = setTimeout(abort, stallMs);
  const alive = () => {
    clearTimeout(timer);
    if (!controller.signal.aborted) timer = setTimeout(abort, stallMs);
  };
  if (cancelled.aborted) abort();
  cancelled.addEventListener('abort', abort);
  try {
    return await request(controller.signal, alive);
  } catch (error) {
    if (error instanceof Failure) throw error;
    throw controller.signal.aborted
      ? new Failure('stalled', 'The media server stopped sending.', error)
      : new Failure('server', 'The connection to the media server failed.', error);
  } finally {
    clearTimeout(timer);
    cancelled.removeEventListener('abort', abort);
    abort();
  }
}

/** A request that fails while there is no connection fails for that reason. */
export async function unlessOffline<T>(device: Pick<Device, 'isOnline'>, request: Promise<T>): Promise<T> {
  try {
    return await request;
  } catch (error) {
    if (await device.isOnline()) throw error;
    throw new Failure('offline', 'There is no internet connection.', error);
  }
}

export function isNetworkFault(error: unknown): boolean {
  return error instanceof Failure && (error.code === 'server' || error.code === 'stalled');
}

export function isTransient(error: unknown): boolean {
  if (error instanceof HttpFailure) return error.status >= 500 || error.status === 408 || error.status === 429;
  return isNetworkFault(error);
}

/** Ends early, without an error, if it is cancelled. */
export function pause(ms: number, cancelled: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const end = () => {
      clearTimeout(timer);
      cancelled.removeEventListener('abort', end);
      resolve();
    };
    const timer = setTimeout(end, ms);
    cancelled.addEventListener('abort', end);
  });
}
