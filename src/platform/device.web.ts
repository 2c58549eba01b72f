import type { Device } from './types';

export const device: Device = {
  isOnline: () => Promise.resolve(navigator.onLine),

  onConnectionChange(listener) {
    const subscription = new AbortController();
    for (const event of ['online', 'offline']) {
      addEventListener(event, () => listener(navigator.onLine), { signal: subscription.signal });
    }
    return () => subscription.abort();
  },

  onForeground(listener) {
    const onChange = () => {
      if (!document.hidden) listener();
    };
    document.addEventListener('visibilitychange', onChange);
    return () => document.removeEventListener('visibilitychange', onChange);
  },

  openSettings: () => Promise.resolve(false),

  keepAwake() {
    // A browser refuses when the battery is low. Recording goes on all the same.
    const request = () => ('wakeLock' in navigator ? navigator.wakeLock.request('screen').catch(() => null) : null);
    let lock = request();
    const release = () => void lock?.then((sentinel) => sentinel?.release());
    // A browser drops the lock whenever the page is hidden.
    const unsubscribe = device.onForeground(() => {
      release();
      lock = request();
    });
    return () => {
      unsubscribe();
      release();
    };
  },
};
