import { StackActions, useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppSelector, useServices } from '../../app/state/hooks';
import type { Playlist } from '../../app/state/slices';
import { i18n } from '../../i18n';
import { pair, passageName, surahName } from '../../i18n/format';
import type { ListenItem } from '../../playback';
import { passageIn, type AyahRef } from '../../quran';
import { TextButton } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Dock, Header, Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import type { LookOf } from '../mushaf/looks';
import { Mushaf } from '../mushaf/Mushaf';
import { Transport } from './Transport';

const { t: translate } = i18n;

function playlistName({ surah, ayahs }: Playlist): string {
  const [startAyah, endAyah] = [Math.min(...ayahs), Math.max(...ayahs)];
  return endAyah - startAyah + 1 === ayahs.length
    ? passageName(passageIn(surah, startAyah, endAyah))
    : translate('listen.chosen', { surah: surahName(surah), ayahs: translate('units.ayahs', { count: ayahs.length }) });
}

const itemName = ({ ayah, basmala }: ListenItem) =>
  basmala ? translate('listen.basmala') : translate('mushaf.ayah', { ayah });

const describe = (item: ListenItem) => ({
  title: pair(surahName(item.surah), itemName(item)),
  artist: translate('listen.reciter'),
});

export function ListenScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const inTabs = useRoute().name === 'listen';
  const { listenQueue, library } = useServices();
  const playlist = useAppSelector(({ player }) => player.playlist);
  const { status, current, pass, failure } = useAppSelector(({ player }) => player.queue);
  const repeatCount = useAppSelector(({ settings }) => settings.repeatCount);
  const { surah, ayahs } = playlist;
  const shown = useMemo(() => ayahs.map((ayah) => ({ surah, ayah })), [surah, ayahs]);

  // Outside the tabs, leaving would take the only controls away.
  useEffect(() => (inTabs ? undefined : () => listenQueue.stop()), [inTabs, listenQueue]);

  const start = useCallback(() => {
    const { repeatCount, playbackSpeed } = library.settings;
    listenQueue.play({ ...playlist, repeatCount, speed: playbackSpeed, describe });
  }, [library, listenQueue, playlist]);

  const playFrom = useCallback(
    ({ ayah }: AyahRef) => {
      if (listenQueue.state.status === 'idle') start();
      listenQueue.jumpTo(ayah);
    },
    [listenQueue, start],
  );

  const playingAyah = current && !current.basmala ? current.ayah : null;
  const lookOf = useCallback<LookOf>(
    (item) => {
      if (item.surah !== surah || !ayahs.includes(item.ayah)) return { dimmed: true };
      return {
        highlighted: item.ayah === playingAyah,
        label: item.kind === 'marker' ? t('listen.playFrom', { ayah: item.ayah }) : undefined,
        onPress: playFrom,
      };
    },
    [surah, ayahs, playingAyah, playFrom, t],
  );

  const total = repeatCount === 'forever' ? t('listen.forever') : repeatCount;
  const place =
    current && (repeatCount === 1 ? itemName(current) : pair(itemName(current), t('listen.pass', { pass, total })));

  return (
    <Screen>
      <Header
        title={playlistName(playlist)}
        compact
        subtitle={t('listen.reciter')}
        onBack={inTabs ? undefined : () => navigation.goBack()}
        trailing={
          <TextButton
            label={t('listen.changeShort')}
            spokenLabel={t('listen.change')}
            onPress={() => navigation.dispatch(StackActions.push('Picker', { purpose: 'listen' }))}
          />
        }
      />
      <Mushaf
        ayahs={shown}
        focus={current ?? { surah, ayah: ayahs[0] ?? 1, last: shown.at(-1) }}
        basmalaHighlighted={current?.basmala}
        lookOf={lookOf}
      />
      <Dock aboveTabs={inTabs}>
        {failure && (
          <Notice
            problem
            icon={failure === 'offline' ? 'offline' : undefined}
            message={t(failure === 'offline' ? 'listen.offline' : `failure.${failure}`)}
          />
        )}
        <View style={styles.status}>
          <Text role="status" variant="label" colour="muted">
            {place}
          </Text>
          <TextButton label={t('listen.choose')} onPress={() => navigation.navigate('ChooseAyahs', playlist)} />
        </View>
        <Transport status={status} onStart={start} />
      </Dock>
    </Screen>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -space.sm,
  },
});
