import { StackActions, useNavigation } from '@react-navigation/native';
import type { Purpose } from '../../app/routes';
import { passageAyahs, splitPassage, type Passage } from '../../quran';
import { useChoosePlaylist } from '../listen/use-choose-playlist';
import { reciteInTurn } from '../recite/turns';

/** Goes on to what a span was picked for. One that is too long for a recording is recited in parts. */
export function useChosenSpan() {
  const navigation = useNavigation();
  const choosePlaylist = useChoosePlaylist();
  return (purpose: Purpose, span: Passage) => {
    if (purpose === 'listen') choosePlaylist(passageAyahs(span));
    else if (purpose === 'goal') navigation.dispatch(StackActions.popTo('Goal', { passage: span }));
    else navigation.navigate('Recite', reciteInTurn(splitPassage(span).map((passage) => ({ passage }))));
  };
}
