// Caches the app's own files, so that it opens without a connection. Models and audio go straight to the network.
import { clientsClaim } from 'workbox-core';
import { precacheAndRoute, type PrecacheEntry } from 'workbox-precaching';
import { registerRoute } from 'workbox-routing';
import { keepSharedFiles, SHARE_PATH } from './shared-files';

/** Filled in after the export by scripts/finish-web-export.ts. */
declare const APP_FILES: PrecacheEntry[];

// TypeScript cannot load its types for workers beside those for pages, so these are the few that are used here.
interface ExtendableEvent extends Event {
  waitUntil(work: Promise<unknown>): void;
}
interface Events {
  activate: ExtendableEvent;
  notificationclick: ExtendableEvent & { notification: Notification };
}
declare const self: {
  addEventListener<Name extends keyof Events>(name: Name, listener: (event: Events[Name]) => void): void;
  clients: {
    matchAll(): Promise<{ focus(): Promise<unknown> }[]>;
    openWindow(url: string): Promise<unknown>;
  };
};

precacheAndRoute(APP_FILES, { ignoreURLParametersMatching: [/.*/] });
registerRoute(SHARE_PATH, ({ request }) => keepSharedFiles(request), 'POST');
// There is no skipWaiting: an update takes over once the app's tab has closed, so a page never mixes two versions.
clientsClaim();

// The first release named its caches `app-VERSION`, which Workbox does not know to delete.
self.addEventListener('activate', (event) => {
  const deleteFirstReleaseCaches = async () => {
    for (const name of await caches.keys()) if (name.startsWith('app-')) await caches.delete(name);
  };
  event.waitUntil(deleteFirstReleaseCaches());
});

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(self.clients.matchAll().then(([page]) => page?.focus() ?? self.clients.openWindow('/')));
});
