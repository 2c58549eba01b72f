import { useIsFocused } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ayahName, pair } from '../../i18n/format';
import { countAyahs, indexOfAyah, wordKey, type LineItem } from '../../quran';
import type { WeakSpot } from '../../revision';
import { useMushaf } from '../../state/hooks';
import { useWeakSpotsQuery } from '../../state/queries';
import { Button, IconButton, TextButton } from '../../ui/Button';
import { Message } from '../../ui/Message';
import { Dock, Header, Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { Unloaded } from '../common/Unloaded';
import { LookAlikesSheet } from '../look-alikes/LookAlikesSheet';
import { HOTTEST, type LookOf } from '../mushaf/looks';
import { Mushaf } from '../mushaf/Mushaf';
import { reciteInTurn } from '../recite/turns';
import type { ScreenProps, Turns } from '../routes';
import { drillOf } from './drills';

export function WeakSpotsScreen({ navigation }: ScreenProps<'WeakSpots'>) {
  const { t } = useTranslation();
  // Skipped while another screen is in front: it reads the whole history, and would delay the drill's results.
  const query = useWeakSpotsQuery(undefined, { skip: !useIsFocused() });
  const spots = query.data;
  const [first] = spots ?? [];
  return (
    <Screen>
      <Header title={t('weakSpots.title')} subtitle={t('weakSpots.detail')} onBack={() => navigation.goBack()} />
      {!spots && <Unloaded query={query} />}
      {spots && !first && <Message icon="heat" title={t('weakSpots.none')} detail={t('weakSpots.rule')} />}
      {spots && first && (
        <HeatMap spots={spots} first={first} onDrill={(turns) => navigation.navigate('Recite', turns)} />
      )}
    </Screen>
  );
}

function HeatMap({ spots, first, onDrill }: { spots: WeakSpot[]; first: WeakSpot; onDrill: (turns: Turns) => void }) {
  const { t } = useTranslation();
  const mushaf = useMushaf();
  const [chosenKey, setChosenKey] = useState(wordKey(first));
  const [comparing, setComparing] = useState(false);
  const byWord = useMemo(() => new Map(spots.map((spot) => [wordKey(spot), spot])), [spots]);
  const weakAyahs = useMemo(() => new Set(spots.map(indexOfAyah)), [spots]);
  const drill = useMemo(() => drillOf(spots), [spots]);
  const chosen = byWord.get(chosenKey) ?? first;
  const position = spots.indexOf(chosen);
  const step = (by: number) => setChosenKey(wordKey(spots.at((position + by) % spots.length) ?? first));

  const onPress = useCallback((item: LineItem) => item.kind === 'word' && setChosenKey(wordKey(item)), []);
  const lookOf = useCallback<LookOf>(
    (item) => {
      const spot = item.kind === 'word' && byWord.get(wordKey(item));
      if (!spot) return { dimmed: !weakAyahs.has(indexOfAyah(item)) };
      const label = t('marks.spoken', { mark: t('weakSpots.slips', { count: spot.slips }), word: item.text });
      return { heat: Math.min(spot.slips - 1, HOTTEST), selected: spot === chosen, label, onPress };
    },
    [byWord, weakAyahs, chosen, onPress, t],
  );

  return (
    <>
      <Mushaf ayahs={spots} focus={chosen} lookOf={lookOf} />
      <Dock>
        <View style={styles.row}>
          <IconButton icon="previous" label={t('weakSpots.previous')} onPress={() => step(-1)} />
          <View aria-live="polite" style={styles.text}>
            <Text variant="strong" centred>
              {t('weakSpots.slips', { count: chosen.slips })}
            </Text>
            <Text variant="caption" colour="muted" centred>
              {pair(ayahName(chosen, mushaf), t('weakSpots.position', { index: position + 1, total: spots.length }))}
            </Text>
          </View>
          <IconButton icon="next" label={t('weakSpots.next')} onPress={() => step(1)} />
        </View>
        <TextButton icon="compare" label={t('lookAlikes.title')} onPress={() => setComparing(true)} />
        <Button
          icon="microphone"
          label={t('weakSpots.drill', { count: drill.reduce((sum, { passage }) => sum + countAyahs(passage), 0) })}
          onPress={() => onDrill(reciteInTurn(drill))}
        />
      </Dock>
      {comparing && <LookAlikesSheet ayah={chosen} onClose={() => setComparing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center' }, text: { flex: 1 } });
