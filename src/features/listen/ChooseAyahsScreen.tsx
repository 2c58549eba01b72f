import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ScreenProps } from '../../app/routes';
import { surahName } from '../../i18n/format';
import { passageAyahs, wholeSurah } from '../../quran';
import { Button, TextButton } from '../../ui/Button';
import { Body, Dock, Header, Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { size, space } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useColours } from '../../ui/use-theme';
import { useChoosePlaylist } from './use-choose-playlist';

export function ChooseAyahsScreen({ navigation, route }: ScreenProps<'ChooseAyahs'>) {
  const { t } = useTranslation();
  const colours = useColours();
  const { surah, ayahs } = route.params;
  const all = passageAyahs(wholeSurah(surah)).map(({ ayah }) => ayah);
  const [chosen, setChosen] = useState(() => new Set(ayahs));
  const choosePlaylist = useChoosePlaylist();
  const width = Math.min(useWindowDimensions().width, size.content) - 2 * space.gutter + space.sm;
  const tile = Math.floor(width / (width < 500 ? 5 : 10)) - space.sm;

  function toggle(ayah: number) {
    const next = new Set(chosen);
    if (!next.delete(ayah)) next.add(ayah);
    setChosen(next);
  }

  return (
    <Screen>
      <Header
        title={t('listen.chooseTitle')}
        subtitle={surahName(surah)}
        onBack={() => navigation.goBack()}
        trailing={
          <TextButton
            label={t(chosen.size ? 'listen.none' : 'listen.all')}
            onPress={() => setChosen(new Set(chosen.size ? [] : all))}
          />
        }
      />
      <Body>
        <View style={styles.grid}>
          {all.map((ayah) => {
            const on = chosen.has(ayah);
            return (
              <Touchable
                key={ayah}
                role="checkbox"
                aria-checked={on}
                aria-label={t('mushaf.ayah', { ayah })}
                onPress={() => toggle(ayah)}
                style={[
                  styles.tile,
                  {
                    width: tile,
                    backgroundColor: colours[on ? 'accent' : 'page'],
                    borderColor: colours[on ? 'accent' : 'rule'],
                  },
                ]}
              >
                <Text variant={on ? 'strong' : 'body'} colour={on ? 'onAccent' : 'ink'} maxFontSizeMultiplier={1.4}>
                  {ayah}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </Body>
      <Dock>
        <Button
          label={chosen.size ? t('listen.useChosen', { count: chosen.size }) : t('listen.noneChosen')}
          disabled={chosen.size === 0}
          onPress={() => choosePlaylist({ surah, ayahs: all.filter((ayah) => chosen.has(ayah)) })}
        />
      </Dock>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, paddingTop: space.gutter },
  tile: {
    minHeight: size.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: size.radius,
  },
});
