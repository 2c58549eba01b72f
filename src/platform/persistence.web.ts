import type { Persistence } from './persistence';

/** Chromium's `beforeinstallprompt`. It can prompt once, and resolves when the user has answered. */
type InstallOffer = Event & { prompt(): Promise<unknown> };

let offer: InstallOffer | null = null;
let justInstalled = false;

export const persistence: Persistence = {
  isGranted: () => navigator.storage.persisted(),
  request: () => navigator.storage.persist().catch(() => false),

  installation() {
    if (justInstalled || matchMedia('(display-mode: standalone)').matches) return 'installed';
    return offer ? 'offered' : 'manual';
  },

  async install() {
    const taken = offer;
    offer = null;
    await taken?.prompt();
  },
};

// From the moment the script loads: the offer can come before the app has opened.
addEventListener('beforeinstallprompt', (event) => (offer = event as InstallOffer));
addEventListener('appinstalled', () => {
  justInstalled = true;
  void persistence.request();
});
