import { StackActions, useNavigation } from '@react-navigation/native';
import { useAppDispatch, useServices } from '../../app/state/hooks';
import { player } from '../../app/state/slices';
import type { AyahRef } from '../../quran';

/** Sets what Listen plays, and goes there: back to the Listen that asked, or on to a new one. */
export function useChoosePlaylist() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { listenQueue } = useServices();
  return (playlist: AyahRef[]) => {
    listenQueue.stop();
    dispatch(player.actions.changed({ playlist }));
    const routes = navigation.getState()?.routes ?? [];
    const choosing = [...routes]
      .reverse()
      .findIndex(
        ({ name, params }) => name !== 'ChooseAyahs' && !(params && 'purpose' in params && params.purpose === 'listen'),
      );
    navigation.dispatch(choosing > 0 ? StackActions.pop(choosing) : StackActions.push('Listen'));
  };
}
