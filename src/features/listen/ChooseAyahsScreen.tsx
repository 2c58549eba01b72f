import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { ayahNumber, ayahTitle, pair, passageName, surahName } from '../../i18n/format';
import { ayahAt, ayahCount, ayahIndex, indexOfAyah, passageAyahs, wholeSurah, type AyahIndex } from '../../quran';
import { useMushaf } from '../../state/hooks';
import { Button, TextButton } from '../../ui/Button';
import { SectionTitle } from '../../ui/Row';
import { Dock, Header, listContent, Screen } from '../../ui/Screen';
import { NumberTiles } from '../common/NumberTiles';
import type { ScreenProps } from '../routes';
import { useChoosePlaylist } from './use-choose-playlist';

export function ChooseAyahsScreen({ navigation, route }: ScreenProps<'ChooseAyahs'>) {
  const { t } = useTranslation();
  const mushaf = useMushaf();
  const { surahs, ayahs } = route.params;
  const [first = 1, last = first] = [surahs[0], surahs.at(-1)];
  const several = first !== last;
  const [chosen, setChosen] = useState(() => new Set(ayahs.map(indexOfAyah)));
  const choosePlaylist = useChoosePlaylist();

  function toggle(index: AyahIndex) {
    const next = new Set(chosen);
    if (!next.delete(index)) next.add(index);
    setChosen(next);
  }

  const all = () => surahs.map(wholeSurah).flatMap(passageAyahs).map(indexOfAyah);
  return (
    <Screen>
      <Header
        title={t('listen.chooseTitle')}
        subtitle={
          several
            ? passageName({ start: wholeSurah(first).start, end: wholeSurah(last).end }, mushaf)
            : surahName(first)
        }
        onBack={() => navigation.goBack()}
        trailing={
          <TextButton
            label={t(chosen.size ? 'listen.none' : 'listen.all')}
            onPress={() => setChosen(new Set(chosen.size ? [] : all()))}
          />
        }
      />
      <FlatList
        data={surahs}
        keyExtractor={String}
        extraData={chosen}
        initialNumToRender={2}
        windowSize={5}
        contentContainerStyle={listContent}
        renderItem={({ item: surah }) => (
          <>
            {several && <SectionTitle title={surahName(surah)} />}
            <NumberTiles
              count={ayahCount(surah)}
              labelOf={(ayah) =>
                several
                  ? pair(surahName(surah), ayahTitle({ surah, ayah }, mushaf))
                  : ayahTitle({ surah, ayah }, mushaf)
              }
              textOf={(ayah) => ayahNumber({ surah, ayah }, mushaf, '–')}
              checked={(ayah) => chosen.has(ayahIndex(surah, ayah))}
              onToggle={(ayah) => toggle(ayahIndex(surah, ayah))}
            />
          </>
        )}
      />
      <Dock>
        <Button
          label={chosen.size ? t('listen.useChosen', { count: chosen.size }) : t('listen.noneChosen')}
          disabled={chosen.size === 0}
          onPress={() => choosePlaylist([...chosen].sort((a, b) => a - b).map(ayahAt))}
        />
      </Dock>
    </Screen>
  );
}
