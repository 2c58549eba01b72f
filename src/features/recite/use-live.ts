import { useSyncExternalStore } from 'react';
import { neverChanges } from '../mushaf/looks';
import type { LivePage } from './live-page';

/** Redraws only when the value that is read changes. Undefined until a take is being followed. */
export function useLive<Value>(page: LivePage | undefined, read: (page: LivePage) => Value): Value | undefined {
  return useSyncExternalStore(page?.subscribe ?? neverChanges, () => page && read(page));
}
