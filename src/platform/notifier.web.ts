import type { DatedNotification, Notifier } from './types';

// Timers stand still while a computer sleeps, so a long wait is made of short ones that look at the clock again.
const LONGEST_WAIT_MS = 30_000;

const isSupported = () => 'Notification' in globalThis;

async function show({ title, body }: DatedNotification): Promise<void> {
  const options = { body, tag: 'reminder', icon: '/icon-192.png' };
  try {
    new Notification(title, options);
  } catch {
    // Phones' browsers show notifications only through a service worker.
    await (await navigator.serviceWorker.ready).showNotification(title, options);
  }
}

export function createNotifier(): Notifier {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function waitFor(notifications: readonly DatedNotification[]): void {
    clearTimeout(timer);
    const now = Date.now();
    const due = notifications.findLast(({ at }) => at <= now);
    if (due) void show(due);
    const later = notifications.filter(({ at }) => at > now);
    if (later[0]) timer = setTimeout(() => waitFor(later), Math.min(later[0].at - now, LONGEST_WAIT_MS));
  }

  return {
    onlyWhileOpen: true,
    isPermitted: () => Promise.resolve(isSupported() && Notification.permission === 'granted'),
    requestPermission: async () => isSupported() && (await Notification.requestPermission()) === 'granted',
    schedule: (notifications) => Promise.resolve(waitFor(notifications)),
  };
}
