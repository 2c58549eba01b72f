import {
  findFocusedRoute,
  type InitialState,
  type LinkingOptions,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { Platform } from 'react-native';
import type { StackRoutes } from '../features/routes';
import { openSheets } from '../ui/open-sheets';

const FIRST_SCREENS = ['Tabs', 'today'];

function pathOf(state: InitialState): string {
  const { name = 'Tabs' } = findFocusedRoute(state) ?? {};
  return FIRST_SCREENS.includes(name) ? '/' : `/?${name}`;
}

/**
 * Gives each screen an entry in a browser's history, so that its Back button steps back through the app. The path
 * stays `/`, which any static host serves, and no address opens a screen: the app always starts on Today.
 */
export const browserHistory: LinkingOptions<StackRoutes> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  getStateFromPath: () => undefined,
  getPathFromState: pathOf,
};

/**
 * Gives open sheets an entry too, so that Back closes the top one. React Navigation keeps as many entries as a
 * navigator's `history` has items, or else its routes. So the stack gets a `history` that is one longer while a sheet
 * is open, and the library remains the only one to change the browser's.
 */
export function closeSheetsOnBack(navigation: NavigationContainerRef<StackRoutes>) {
  if (!browserHistory.enabled) return;
  let hadEntry = false;
  const reconcile = () => {
    const state = navigation.isReady() && navigation.getRootState();
    // While the address is another screen's, the browser is still on its way back from there.
    if (!state || pathOf(state) !== location.pathname + location.search) return;
    const hasEntry = state.history !== undefined;
    const closeTop = openSheets.closers.at(-1);
    const wentBack = hadEntry && !hasEntry;
    hadEntry = closeTop !== undefined && !wentBack;
    if (wentBack) {
      closeTop?.();
      soon();
    } else if (hasEntry !== hadEntry)
      navigation.resetRoot({ ...state, history: closeTop && [...state.routes.map(({ key }) => key), 'sheet'] });
  };
  const soon = () => void setTimeout(reconcile);

  openSheets.onChange = soon;
  addEventListener('popstate', soon);
  const unsubscribe = navigation.addListener('state', soon);
  return () => {
    openSheets.onChange = undefined;
    removeEventListener('popstate', soon);
    unsubscribe();
  };
}
