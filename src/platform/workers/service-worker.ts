// Keeps the app's own files, so that it opens without a connection. Models and audio go straight to the network.

/** Filled in after the export by scripts/finish-web-export.ts. */
declare const APP: { version: string; paths: string[] };

interface LastingEvent extends Event {
  waitUntil(work: Promise<unknown>): void;
}
interface FetchEvent extends Event {
  request: Request;
  respondWith(response: Promise<Response>): void;
}
interface NotificationEvent extends LastingEvent {
  notification: Notification;
}
interface Events {
  install: LastingEvent;
  activate: LastingEvent;
  fetch: FetchEvent;
  notificationclick: NotificationEvent;
}
declare const self: {
  addEventListener<Name extends keyof Events>(name: Name, listener: (event: Events[Name]) => void): void;
  clients: {
    claim(): Promise<void>;
    matchAll(): Promise<{ focus(): Promise<unknown> }[]>;
    openWindow(url: string): Promise<unknown>;
  };
};

const CACHE = `app-${APP.version}`;
const paths = new Set(APP.paths);

self.addEventListener('install', (event) => {
  const requests = APP.paths.map((path) => new Request(path, { cache: 'no-cache' }));
  event.waitUntil(caches.open(CACHE).then((cache) => cache.addAll(requests)));
});

// A new version takes over only once the old one's tab has closed, so a page never mixes files from two versions.
self.addEventListener('activate', (event) => {
  const removeOthers = async () => {
    for (const name of await caches.keys()) if (name !== CACHE) await caches.delete(name);
    await self.clients.claim();
  };
  event.waitUntil(removeOthers());
});

self.addEventListener('fetch', (event) => {
  const { origin, pathname } = new URL(event.request.url);
  if (origin !== location.origin || !paths.has(pathname)) return;
  event.respondWith(
    caches.match(pathname, { cacheName: CACHE, ignoreVary: true }).then((kept) => kept ?? fetch(event.request)),
  );
});

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(self.clients.matchAll().then(([page]) => page?.focus() ?? self.clients.openWindow('/')));
});

export {};
