import { StackActions, useNavigation } from '@react-navigation/native';
import type { AyahRef } from '../../quran';
import { useAppDispatch, useAttempt, useServices } from '../../state/hooks';
import { player } from '../../state/slices';
import { playlistPassages } from './playlist';

/** Sets what Listen plays, at once and for this profile's next visit. */
export function useSetPlaylist() {
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const { listenQueue, library } = useServices();
  return (playlist: AyahRef[]) => {
    listenQueue.stop();
    dispatch(player.actions.changed({ playlist }));
    attempt(library.updateSettings({ playlist: playlistPassages(playlist) }));
  };
}

/** Sets what Listen plays, and goes there: back to the Listen that asked, or on to a new one. */
export function useChoosePlaylist() {
  const navigation = useNavigation();
  const setPlaylist = useSetPlaylist();
  return (playlist: AyahRef[]) => {
    setPlaylist(playlist);
    const routes = navigation.getState()?.routes ?? [];
    const choosing = [...routes]
      .reverse()
      .findIndex(
        ({ name, params }) => name !== 'ChooseAyahs' && !(params && 'purpose' in params && params.purpose === 'listen'),
      );
    navigation.dispatch(choosing > 0 ? StackActions.pop(choosing) : StackActions.push('Listen'));
  };
}
