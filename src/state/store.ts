import { configureStore } from '@reduxjs/toolkit';
import { i18n } from '../i18n';
import { passageAyahs } from '../quran';
import type { Services } from '../services';
import { everyProfileQueries, queries, refreshQueries } from './queries';
import { downloads, household, player, settings, toast } from './slices';

/** The services own the state. The store mirrors it for React, for as long as the app runs. */
export function createStore(services: Services) {
  const { library, models, listenQueue, wordPlayer, device } = services;
  const store = configureStore({
    reducer: {
      settings: settings.reducer,
      household: household.reducer,
      downloads: downloads.reducer,
      player: player.reducer,
      toast: toast.reducer,
      queries: queries.reducer,
      everyProfileQueries: everyProfileQueries.reducer,
    },
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument: services } }).concat(queries.middleware, everyProfileQueries.middleware),
  });
  const { dispatch } = store;

  dispatch(settings.actions.changed(library.settings));
  library.subscribe(() => {
    dispatch(settings.actions.changed(library.settings));
    dispatch(refreshQueries());
  });
  device.onForeground(() => dispatch(refreshQueries()));
  services.classTable.subscribe(() => dispatch(queries.util.invalidateTags(['class'])));

  services.texts.subscribe(() => dispatch(refreshQueries()));

  function showHousehold() {
    const { profiles, current } = services.household;
    dispatch(household.actions.changed({ profiles, current }));
  }
  showHousehold();
  services.household.subscribe(showHousehold);

  function showRegrading() {
    const { regrading, regradeFailure } = library;
    const finished = !regrading && store.getState().toast.regrading?.total;
    dispatch(toast.actions.regradingChanged(regrading));
    if (regradeFailure) {
      const text = i18n.t('settings.notRegraded', { reason: i18n.t(`failure.${regradeFailure}`) });
      dispatch(toast.actions.shown({ text, problem: true }));
    } else if (finished) dispatch(toast.actions.shown({ text: i18n.t('settings.regraded') }));
  }
  showRegrading();
  library.subscribeToRegrading(showRegrading);

  for (const kind of ['words', 'endings'] as const) {
    dispatch(downloads.actions.changed({ kind, status: models.status(kind) }));
  }
  models.subscribe((kind, status) => dispatch(downloads.actions.changed({ kind, status })));

  let shownPlaylist = '';
  function showPlaylist() {
    const { playlist } = library.settings;
    if (shownPlaylist === JSON.stringify(playlist)) return;
    shownPlaylist = JSON.stringify(playlist);
    dispatch(player.actions.changed({ playlist: playlist.flatMap(passageAyahs) }));
  }
  showPlaylist();
  library.subscribe(showPlaylist);

  listenQueue.subscribe((queue) => dispatch(player.actions.changed({ queue })));
  wordPlayer.subscribe((word) => dispatch(player.actions.changed({ word })));
  return store;
}

export type Store = ReturnType<typeof createStore>;
