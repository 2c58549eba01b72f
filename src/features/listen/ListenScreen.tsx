import { StackActions, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { i18n } from '../../i18n';
import { passageName, spanName, surahName } from '../../i18n/format';
import { reciterOf } from '../../playback';
import { countAyahs, passageBetween, type AyahRef, type Mushaf } from '../../quran';
import { useAppSelector, useMushaf, useServices } from '../../state/hooks';
import { TextButton } from '../../ui/Button';
import { Header, Screen } from '../../ui/Screen';
import { KeepOffline } from './KeepOffline';
import { Player } from './Player';
import { ReciterChoice } from './ReciterChoice';

function playlistName(playlist: readonly AyahRef[], mushaf: Mushaf): string {
  const [first] = playlist;
  if (!first) return '';
  const whole = passageBetween(first, playlist.at(-1));
  const inOneSurah = whole.end.surah === first.surah;
  if (countAyahs(whole) === playlist.length) return inOneSurah ? passageName(whole, mushaf) : spanName(whole, mushaf);
  const ayahs = i18n.t('units.ayahs', { count: playlist.length });
  return inOneSurah ? i18n.t('listen.chosen', { surah: surahName(first.surah), ayahs }) : ayahs;
}

export function ListenScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const inTabs = useRoute().name === 'listen';
  const { listenQueue } = useServices();
  const mushaf = useMushaf();
  const reciter = useAppSelector(({ settings }) => reciterOf(settings));
  const playlist = useAppSelector(({ player }) => player.playlist);

  // Outside the tabs, playback stops on leaving, since no other screen has its controls.
  useEffect(() => (inTabs ? undefined : () => listenQueue.stop()), [inTabs, listenQueue]);

  const chooseAyahs = () =>
    navigation.navigate('ChooseAyahs', { surahs: [...new Set(playlist.map(({ surah }) => surah))], ayahs: playlist });

  return (
    <Screen>
      <Header
        title={playlistName(playlist, mushaf)}
        compact
        subtitle={t(`reciters.${reciter}.name`)}
        onBack={inTabs ? undefined : () => navigation.goBack()}
        trailing={
          <>
            <ReciterChoice as="icon" />
            <KeepOffline ayahs={playlist} />
            <TextButton
              label={t('listen.changeShort')}
              spokenLabel={t('listen.change')}
              onPress={() => navigation.dispatch(StackActions.push('Picker', { purpose: 'listen' }))}
            />
          </>
        }
      />
      <Player
        playlist={playlist}
        aboveTabs={inTabs}
        beside={<TextButton label={t('listen.choose')} onPress={chooseAyahs} />}
      />
    </Screen>
  );
}
