import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ScreenProps } from '../../app/routes';
import { pair, passageLength, passageName, surahName } from '../../i18n/format';
import {
  getSurah,
  MAX_PASSAGE_AYAHS,
  parseNumber,
  passageAyahs,
  passageIn,
  passageProblem,
  wholeSurah,
} from '../../quran';
import { Button, TextButton } from '../../ui/Button';
import { Body, Dock, Header, Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { useChoosePlaylist } from '../listen/use-choose-playlist';
import { AyahField } from './AyahField';

/** Where a surah is too long to test whole, the range starts out this long. */
const FIRST_PORTION = 10;

export function RangeScreen({ navigation, route }: ScreenProps<'Range'>) {
  const { t } = useTranslation();
  const { surah, purpose } = route.params;
  const { ayahCount, meaning, nameArabic } = getSurah(surah);
  const limit = purpose === 'test' ? MAX_PASSAGE_AYAHS : Infinity;
  const [start, setStart] = useState('1');
  const [typedEnd, setEnd] = useState<string>();
  // Until the user sets the end, it follows the start.
  const portionEnd = Math.min(ayahCount, (parseNumber(start) ?? 1) + FIRST_PORTION - 1);
  const end = typedEnd ?? String(ayahCount <= limit ? ayahCount : portionEnd);
  const choosePlaylist = useChoosePlaylist();

  const passage = passageIn(surah, parseNumber(start) ?? 0, parseNumber(end) ?? 0);
  const problem = passageProblem(passage, limit);
  const outside = (typed: string) =>
    parseNumber(typed) === null ? t('picker.problem.number') : t('picker.problem.outside', { last: ayahCount });

  function endProblem() {
    if (problem === 'endOutOfRange') return outside(end);
    if (problem === 'startAfterEnd') return t('picker.problem.order');
    if (problem === 'tooManyAyahs') return t('picker.problem.length', { limit, last: passage.start.ayah + limit - 1 });
  }

  function setWholeSurah() {
    setStart('1');
    setEnd(String(ayahCount));
  }

  const listen = () => choosePlaylist({ surah, ayahs: passageAyahs(passage).map(({ ayah }) => ayah) });
  const chooseAyahs = () => navigation.navigate('ChooseAyahs', { surah, ayahs: [] });

  return (
    <Screen>
      <Header
        title={surahName(surah)}
        subtitle={pair(meaning, passageLength(wholeSurah(surah)))}
        onBack={() => navigation.goBack()}
        trailing={
          <Text variant="quran" colour="accent" allowFontScaling={false}>
            {nameArabic}
          </Text>
        }
      />
      <Body>
        <AyahField
          surah={surah}
          label={t('picker.start')}
          lessLabel={t('picker.startLess')}
          moreLabel={t('picker.startMore')}
          value={start}
          onChange={setStart}
          problem={problem === 'startOutOfRange' ? outside(start) : undefined}
        />
        <AyahField
          surah={surah}
          label={t('picker.end')}
          lessLabel={t('picker.endLess')}
          moreLabel={t('picker.endMore')}
          value={end}
          onChange={setEnd}
          problem={endProblem()}
        />
        <View style={styles.shortcuts}>
          {purpose === 'test' ? (
            <TextButton icon="listen" label={t('picker.listenFirst')} disabled={problem !== null} onPress={listen} />
          ) : (
            <TextButton icon="check" label={t('listen.choose')} onPress={chooseAyahs} />
          )}
          {ayahCount <= limit && <TextButton icon="book" label={t('picker.wholeSurah')} onPress={setWholeSurah} />}
        </View>
      </Body>
      <Dock>
        {!problem && (
          <Text variant="detail" colour="muted" centred>
            {pair(passageName(passage), passageLength(passage))}
          </Text>
        )}
        <Button
          label={t('picker.continue')}
          disabled={problem !== null}
          onPress={purpose === 'test' ? () => navigation.navigate('Recite', { passage }) : listen}
        />
      </Dock>
    </Screen>
  );
}

const styles = StyleSheet.create({
  shortcuts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.lg,
    paddingTop: space.sm,
  },
});
