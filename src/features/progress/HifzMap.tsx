import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { percent, surahName } from '../../i18n/format';
import { Star } from '../../ui/ornaments/Star';
import { Text } from '../../ui/Text';
import { size, space } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { masteredPercent, MasteryStar, type Mastery } from './MasteryStar';

const KEY = [
  ['mastered', 'accent'],
  ['started', 'accentSoft'],
] as const;

export const HifzMap = memo(function HifzMap({
  mastery,
  onOpen,
}: {
  mastery: Mastery[];
  onOpen: (surah: number) => void;
}) {
  const { t } = useTranslation();
  const width = Math.min(useWindowDimensions().width, size.content) - 2 * space.gutter;
  const columns = Math.min(10, Math.floor(width / size.touch));
  const tile = Math.floor(width / columns);
  return (
    <>
      <View style={styles.key}>
        {KEY.map(([name, fill]) => (
          <View key={name} style={styles.keyItem}>
            <Star size={16} fill={fill} />
            <Text variant="detail" colour="muted">
              {t(`progress.mapKey.${name}`)}
            </Text>
          </View>
        ))}
      </View>
      <View style={[styles.map, { width: tile * columns }]}>
        {mastery.map((row) => (
          <Touchable
            key={row.surah}
            aria-label={t('progress.tile', {
              number: row.surah,
              name: surahName(row.surah),
              percent: percent(masteredPercent(row)),
            })}
            onPress={() => onOpen(row.surah)}
          >
            <MasteryStar mastery={row} size={tile} />
          </Touchable>
        ))}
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
  note: { paddingTop: space.md },
});
