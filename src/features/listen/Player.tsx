import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ayahNumber, pair } from '../../i18n/format';
import { indexOfAyah, inPassage, sameAyah, unitsOf, type AyahRef } from '../../quran';
import { useAppSelector, useMushaf, useServices } from '../../state/hooks';
import { Notice } from '../../ui/Notice';
import { Dock } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { size, space } from '../../ui/theme';
import { LookAlikesSheet } from '../look-alikes/LookAlikesSheet';
import { MeaningPanel } from '../meaning/MeaningPanel';
import type { LookOf } from '../mushaf/looks';
import { Mushaf } from '../mushaf/Mushaf';
import { missingMessage } from './playlist';
import { itemName, startListening } from './start-listening';
import { Transport } from './Transport';
import { useSpokenWord } from './use-spoken-word';

/** A longer playlist is shown a juz at a time. */
const AYAHS_SHOWN = 600;

/** Ayah 1:1, which is the basmala. */
const FIRST_AYAH = { surah: 1, ayah: 1 };

function Place({ whileIdle }: { whileIdle?: string }) {
  const { t } = useTranslation();
  const mushaf = useMushaf();
  const { current, pass, repeat, inGap } = useAppSelector(({ player }) => player.queue);
  const { repeatCount, ayahRepeats } = useAppSelector(({ settings }) => settings);
  const parts: string[] | null = current && [
    inGap ? t('listen.yourTurn') : itemName(current, mushaf),
    ...(ayahRepeats > 1 && !current.basmala ? [t('listen.repeatOf', { repeat, total: ayahRepeats })] : []),
    ...(repeatCount === 1
      ? []
      : [t('listen.pass', { pass, total: repeatCount === 'forever' ? t('listen.forever') : repeatCount })]),
  ];
  return (
    <Text role="status" variant="label" colour="muted">
      {parts?.reduce((line, part) => pair(line, part)) ?? whileIdle}
    </Text>
  );
}

interface Props {
  /** In order, and never empty. */
  playlist: readonly AyahRef[];
  aboveTabs?: boolean;
  /** Shares a line with the name of what is playing. */
  beside?: ReactNode;
  below?: ReactNode;
}

/** The pages of a playlist, and the controls that play it. */
export function Player({ playlist, aboveTabs, beside, below }: Props) {
  const { t } = useTranslation();
  const mushaf = useMushaf();
  const services = useServices();
  const { listenQueue } = services;
  const spokenWord = useSpokenWord();
  const { status, current, failure, missing } = useAppSelector(({ player }) => player.queue);
  const [compared, setCompared] = useState<AyahRef>();

  const start = useCallback(() => startListening(services, playlist), [services, playlist]);

  const playFrom = useCallback(
    (ayah: AyahRef) => {
      if (listenQueue.state.status === 'idle') start();
      listenQueue.jumpTo(ayah);
    },
    [listenQueue, start],
  );

  const indexes = useMemo(() => new Set(playlist.map(indexOfAyah)), [playlist]);
  const playing = current && indexes.has(indexOfAyah(current)) ? current : null;
  const lookOf = useCallback<LookOf>(
    (item) => {
      if (!indexes.has(indexOfAyah(item))) return { dimmed: true };
      return {
        highlighted: playing !== null && !playing.basmala && sameAyah(item, playing),
        label: item.kind === 'marker' ? t('listen.playFrom', { ayah: ayahNumber(item, mushaf) }) : undefined,
        onPress: playFrom,
        onLongPress: setCompared,
      };
    },
    [indexes, playing, playFrom, mushaf, t],
  );

  const place = playing ?? playlist[0] ?? FIRST_AYAH;
  const { holding, passage } = unitsOf(mushaf).juz;
  const juz = playlist.length > AYAHS_SHOWN ? holding(place.surah, place.ayah) : null;
  const shown = useMemo(() => {
    const part = juz && passage(juz);
    return part ? playlist.filter((ayah) => inPassage(part, ayah)) : playlist;
  }, [playlist, juz, passage]);

  return (
    <>
      <Mushaf
        ayahs={shown}
        focus={playing ?? { ...place, last: shown.at(-1) }}
        basmalaHighlighted={playing?.basmala}
        lookOf={lookOf}
        live={spokenWord}
      />
      <MeaningPanel ayah={playing?.basmala ? FIRST_AYAH : place} />
      <Dock aboveTabs={aboveTabs}>
        {failure && (
          <Notice
            problem
            icon={failure === 'offline' ? 'offline' : undefined}
            message={t(failure === 'offline' ? 'listen.offline' : `failure.${failure}`)}
          />
        )}
        {!failure && missing.length > 0 && <Notice message={missingMessage(missing.slice(-3), mushaf)} />}
        <View style={styles.status}>
          <Place whileIdle={beside ? undefined : t('listen.hint')} />
          {beside}
        </View>
        <Transport status={status} onStart={start} />
        {below}
      </Dock>
      {compared && <LookAlikesSheet ayah={compared} onClose={() => setCompared(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    alignContent: 'center',
    minHeight: size.touch,
    marginVertical: -space.sm,
  },
});
