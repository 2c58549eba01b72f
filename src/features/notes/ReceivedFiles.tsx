import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { PickedFile } from '../../platform/types';
import { useAttempt, useServices } from '../../state/hooks';

/** Takes files that are dropped on the app or shared to it into the inbox, and opens that unless someone is reciting. */
export function ReceivedFiles() {
  const navigation = useNavigation();
  const { exchange, noteChecker, sittings } = useServices();
  const attempt = useAttempt();
  const keep = useEffectEvent((files: PickedFile[]) => {
    if (files.length > 0 && !sittings.isOpen) navigation.navigate('Notes', undefined, { pop: true });
    return noteChecker.add(files);
  });
  const onFailure = useEffectEvent((error: unknown) => attempt(Promise.reject(error)));
  useEffect(() => exchange.onReceived(keep, onFailure), [exchange]);
  return null;
}
