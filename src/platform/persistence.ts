/** `offered`: the browser lets the app ask. `manual`: only its own menu can install the app. */
export type Installation = 'installed' | 'offered' | 'manual';

/** Whether the system has promised not to evict the app's storage. Installing a web app makes that likelier. */
export interface Persistence {
  isGranted(): Promise<boolean>;
  request(): Promise<boolean>;
  installation(): Installation;
  /** Shows the browser's own question, if it has offered to. */
  install(): Promise<void>;
}

/** A phone never evicts an app's documents. */
export const persistence: Persistence = {
  isGranted: () => Promise.resolve(true),
  request: () => Promise.resolve(true),
  installation: () => 'installed',
  install: () => Promise.resolve(),
};
