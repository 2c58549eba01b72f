import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { divisionName, number, percent, surahName } from '../../i18n/format';
import { JUZ_COUNT, oneOf, pagesOfEachJuz, SURAHS, unitsOf, wholeSurah } from '../../quran';
import { tally, type Levels, type Tally } from '../../revision';
import { useMushaf } from '../../state/hooks';
import { Star } from '../../ui/ornaments/Star';
import { Text } from '../../ui/Text';
import { size, space } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { ListChoice } from '../common/ListChoice';
import { starCell, StarGrid, StarNumber, withUntested } from './MasteryStar';
import { PageStrip } from './PageStrip';
import { masteredPercent, SHADES } from './shades';

const JUZ = Array.from({ length: JUZ_COUNT }, (_, index) => index + 1);
const JUZ_NUMBER_WIDTH = 24;

export const HifzMap = memo(function HifzMap({ levels }: { levels: Levels }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mushaf = useMushaf();
  const views = ['surah', mushaf.style.parts, 'page'] as const;
  const [chosen, setChosen] = useState(0);
  const view = views[chosen] ?? 'surah';
  const width = Math.min(useWindowDimensions().width, size.content) - 2 * space.gutter;
  const columns = Math.min(10, view === mushaf.style.parts && width < 500 ? 5 : Math.floor(width / size.touch));
  const tile = Math.floor(width / columns);

  const tallies =
    view === 'surah'
      ? SURAHS.map((surah) => tally(levels, wholeSurah(surah.number)))
      : JUZ.map((juz) => tally(levels, unitsOf(mushaf).juz.passage(juz)));
  const strips = (view === 'page' ? pagesOfEachJuz(mushaf) : []).map((pages) =>
    pages.map((page) => tally(levels, mushaf.pagePassage(page))),
  );
  const mostPages = Math.max(...strips.map(({ length }) => length));

  function cell(counts: Tally, index: number) {
    const place = index + 1;
    const mastered = percent(masteredPercent(counts));
    const label =
      view === 'surah'
        ? t('progress.tile', { number: place, name: surahName(place), percent: mastered })
        : t('progress.juzTile', { name: divisionName(oneOf('juz', place), mushaf), percent: mastered });
    const open = () =>
      view === 'surah' ? navigation.navigate('Surah', { surah: place }) : navigation.navigate('Juz', { juz: place });
    return (
      <Touchable
        key={place}
        aria-label={withUntested(label, counts)}
        onPress={open}
        style={view === 'page' ? styles.strip : starCell(tile)}
      >
        {view === 'page' ? (
          <>
            <Text variant="caption" colour="muted" allowFontScaling={false} style={{ width: JUZ_NUMBER_WIDTH }}>
              {number(place)}
            </Text>
            <PageStrip pages={strips[index] ?? []} mostPages={mostPages} width={tile * columns - JUZ_NUMBER_WIDTH} />
          </>
        ) : (
          <StarNumber number={place} counts={counts} />
        )}
      </Touchable>
    );
  }

  return (
    <>
      <View style={styles.note}>
        <ListChoice lists={views} value={view} onChange={(list) => setChosen(views.indexOf(list))} />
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
        {view !== 'page' && <StarGrid tallies={tallies} size={tile} columns={columns} />}
        {tallies.map(cell)}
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
