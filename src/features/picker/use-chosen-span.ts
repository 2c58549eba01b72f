import { StackActions, useNavigation } from '@react-navigation/native';
import { passageAyahs, type Passage } from '../../quran';
import { useAttempt, useServices } from '../../state/hooks';
import { useChoosePlaylist } from '../listen/use-choose-playlist';
import type { Purpose } from '../routes';
import { backFromPicker } from './back-from-picker';

/** Goes on to what a span was picked for. */
export function useChosenSpan() {
  const navigation = useNavigation();
  const choosePlaylist = useChoosePlaylist();
  const { assignments } = useServices().library;
  const attempt = useAttempt();
  const thenBack = (change: Promise<void>) => attempt(change.then(() => navigation.dispatch(backFromPicker)));
  return (purpose: Purpose, span: Passage) => {
    if (purpose === 'listen') choosePlaylist(passageAyahs(span));
    else if (purpose === 'goal') navigation.dispatch(StackActions.popTo('Goal', { passage: span }));
    else if (purpose === 'khatm') navigation.dispatch(StackActions.popTo('Plan', { span }));
    else if (purpose === 'log') navigation.navigate('Log', { passages: [span] });
    else if (purpose === 'add') thenBack(assignments.add(span));
    else if (typeof purpose === 'object') thenBack(assignments.change(purpose.portion, [span]));
    else if (purpose === 'name')
      navigation.dispatch(StackActions.popTo('Unplaced', { passage: span }, { merge: true }));
    else if (purpose === 'note') navigation.dispatch(StackActions.popTo('Note', { passage: span }, { merge: true }));
    else navigation.navigate('Recite', { passage: span });
  };
}
