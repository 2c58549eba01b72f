import { findFocusedRoute, type LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';
import type { StackRoutes } from './routes';

const FIRST_SCREENS = ['Tabs', 'today'];

/**
 * Gives each screen an entry in a browser's history, so that its Back button steps back through the app. The path
 * stays `/`, which any static host serves, and no address opens a screen: the app always starts on Today.
 */
export const browserHistory: LinkingOptions<StackRoutes> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  getStateFromPath: () => undefined,
  getPathFromState(state) {
    const { name = 'Tabs' } = findFocusedRoute(state) ?? {};
    return FIRST_SCREENS.includes(name) ? '/' : `/?${name}`;
  },
};
