import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { divisionName, number, percent, surahName } from '../../i18n/format';
import { JUZ_COUNT, juzPassage, SURAHS, wholeSurah } from '../../quran';
import { tally, type Levels } from '../../revision';
import { Choices } from '../../ui/Choices';
import { Star } from '../../ui/ornaments/Star';
import { Text } from '../../ui/Text';
import { size, space } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { MasteryStar, withUntested } from './MasteryStar';
import { PageStrip } from './PageStrip';
import { masteredPercent, SHADES } from './shades';

const VIEWS = ['surah', 'juz', 'page'] as const;
const JUZ = Array.from({ length: JUZ_COUNT }, (_, index) => index + 1);
const JUZ_NUMBER_WIDTH = 24;

export const HifzMap = memo(function HifzMap({ levels }: { levels: Levels }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [view, setView] = useState<(typeof VIEWS)[number]>('surah');
  const width = Math.min(useWindowDimensions().width, size.content) - 2 * space.gutter;
  const columns = Math.min(10, view === 'juz' && width < 500 ? 5 : Math.floor(width / size.touch));
  const tile = Math.floor(width / columns);

  function surahTile({ number: surah }: { number: number }) {
    const counts = tally(levels, wholeSurah(surah));
    const label = t('progress.tile', {
      number: surah,
      name: surahName(surah),
      percent: percent(masteredPercent(counts)),
    });
    return (
      <Touchable
        key={surah}
        aria-label={withUntested(label, counts)}
        onPress={() => navigation.navigate('Surah', { surah })}
      >
        <MasteryStar number={surah} size={tile} {...counts} />
      </Touchable>
    );
  }

  function juzTile(juz: number) {
    const counts = tally(levels, juzPassage(juz));
    const name = divisionName({ unit: 'juz', first: juz, last: juz });
    const label = t('progress.juzTile', { name, percent: percent(masteredPercent(counts)) });
    return (
      <Touchable
        key={juz}
        aria-label={withUntested(label, counts)}
        onPress={() => navigation.navigate('Juz', { juz })}
        style={view === 'page' && styles.strip}
      >
        {view === 'page' ? (
          <>
            <Text variant="caption" colour="muted" allowFontScaling={false} style={{ width: JUZ_NUMBER_WIDTH }}>
              {number(juz)}
            </Text>
            <PageStrip juz={juz} levels={levels} width={tile * columns - JUZ_NUMBER_WIDTH} />
          </>
        ) : (
          <MasteryStar number={juz} size={tile} {...counts} />
        )}
      </Touchable>
    );
  }

  return (
    <>
      <View style={styles.note}>
        <Choices
          label={t('picker.by')}
          options={VIEWS.map((value) => ({ value, label: t(`picker.lists.${value}`) }))}
          value={view}
          onChange={setView}
        />
      </View>
      <View style={styles.key}>
        {[...SHADES].reverse().map(({ name, colour }) => (
          <View key={name} style={styles.keyItem}>
            <Star size={16} fill={colour} />
            <Text variant="detail" colour="muted">
              {t(`progress.mapKey.${name}`)}
            </Text>
          </View>
        ))}
      </View>
      <View style={[styles.map, { width: tile * columns }]}>
        {view === 'surah' ? SURAHS.map(surahTile) : JUZ.map(juzTile)}
      </View>
      <Text variant="detail" colour="muted" style={styles.note}>
        {t('progress.howToMaster')}
      </Text>
    </>
  );
});

const styles = StyleSheet.create({
  key: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg, paddingVertical: space.md },
  keyItem: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  map: { flexDirection: 'row', flexWrap: 'wrap', alignSelf: 'center' },
  strip: { flexDirection: 'row', alignItems: 'center' },
  note: { paddingTop: space.md },
});
