import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState, Linking } from 'react-native';
import type { Device } from './types';

let timesKeptAwake = 0;
const isConnected = (state: NetworkState) => state.isConnected !== false;

export const device: Device = {
  isOnline: () => getNetworkStateAsync().then(isConnected, () => true),

  onConnectionChange(listener) {
    const subscription = addNetworkStateListener((state) => listener(isConnected(state)));
    return () => subscription.remove();
  },

  onForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },

  openSettings: () =>
    Linking.openSettings().then(
      () => true,
      () => false,
    ),

  keepAwake() {
    // The screen stays on while any tag is held.
    const tag = `hifz-${++timesKeptAwake}`;
    // Android rejects both calls when its activity has gone, and then there is no screen to keep on.
    const activated = activateKeepAwakeAsync(tag).catch(() => undefined);
    return () => void activated.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
  },
};
