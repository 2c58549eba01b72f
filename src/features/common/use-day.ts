import { useSyncExternalStore } from 'react';
import { localDay, onNewDay } from '../../platform/local-time';

/** The local date. Whatever uses it is drawn again after midnight. */
export const useDay = () => useSyncExternalStore(onNewDay, () => localDay(Date.now()));
