import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../app/routes';
import { useServices } from '../../app/state/hooks';
import { passageName } from '../../i18n/format';
import { passageAyahs } from '../../quran';
import { Button } from '../../ui/Button';
import { Header, Screen } from '../../ui/Screen';
import { KeepOffline } from '../listen/KeepOffline';
import { Player } from '../listen/Player';
import { reciteInTurn } from '../recite/turns';

/** The first of a lesson's three steps. Recite takes the other two: with first words shown, then with nothing. */
export function LearnScreen({ navigation, route }: ScreenProps<'Learn'>) {
  const { t } = useTranslation();
  const { listenQueue } = useServices();
  const { passage } = route.params;
  const ayahs = useMemo(() => passageAyahs(passage), [passage]);

  // The controls here are for this passage, and for no other that was playing.
  useEffect(() => {
    listenQueue.stop();
    return () => listenQueue.stop();
  }, [listenQueue]);

  function recite() {
    listenQueue.stop();
    navigation.navigate('Recite', reciteInTurn([{ passage, firstWords: true }, { passage }]));
  }

  return (
    <Screen>
      <Header
        title={passageName(passage)}
        subtitle={t('learn.step')}
        onBack={() => navigation.goBack()}
        trailing={<KeepOffline ayahs={ayahs} />}
      />
      <Player
        playlist={ayahs}
        below={<Button kind="secondary" icon="microphone" label={t('learn.recite')} onPress={recite} />}
      />
    </Screen>
  );
}
