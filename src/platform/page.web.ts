import { Failure } from './failure';

// After a reload, the page that is going away can hold the lock a moment longer.
const LOCK_WAIT_MS = 2000;

/** The browser's SQLite takes its files exclusively, so only one tab may run the app. */
export function claimTab(): Promise<void> {
  if (!isSecureContext) {
    return Promise.reject(new Failure('storage-failed', 'The app must be opened over HTTPS or on localhost.'));
  }
  return new Promise((resolve, reject) => {
    navigator.locks
      .request('hifz', { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, () => {
        resolve();
        return new Promise<never>(() => undefined);
      })
      .catch((error: unknown) => reject(new Failure('already-open', 'The app is open in another tab.', error)));
  });
}

/** A browser may refuse, and the app then still works while it has a connection. */
export function keepAvailableOffline(): void {
  if (!__DEV__ && 'serviceWorker' in navigator) {
    void navigator.serviceWorker.register('/service-worker.js').catch(() => undefined);
  }
}
