import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { dayAndTime, dayName, pair, percent } from '../../i18n/format';
import type { Recitation } from '../../storage';
import { IconButton } from '../../ui/Button';
import { Cover } from '../../ui/Cover';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';

interface Props {
  title: string;
  score: number;
  parts: readonly [Recitation, ...Recitation[]];
  onBack: () => void;
}

export function ScoreCover({ title, score, parts, onBack }: Props) {
  const { t } = useTranslation();
  const [{ heardBy, createdAt, day, mode }] = parts;
  const { clarityLevel } = parts.reduce((worst, part) => (part.grade.clarity < worst.grade.clarity ? part : worst));
  const clarity = t('result.clarity', { level: t(`clarity.${clarityLevel}`) });
  return (
    <Cover style={styles.cover}>
      <IconButton icon="back" colour="onCover" label={t('common.back')} onPress={onBack} />
      <View style={styles.text}>
        <Text role="heading" variant="heading" colour="onCover">
          {title}
        </Text>
        <Text variant="caption" colour="onCoverMuted">
          {heardBy === 'app' ? dayAndTime(createdAt) : dayName(day)}
        </Text>
        <Text variant="caption" colour="onCover">
          {heardBy === 'app'
            ? pair(clarity, t('result.mode', { mode: t(`modes.${mode}`) }))
            : t(`logbook.sources.${heardBy}`)}
        </Text>
      </View>
      {heardBy !== 'self' && (
        <View accessible role="img" aria-label={t('result.score', { score: percent(score) })}>
          <Text variant="figure" colour="coverGilt" allowFontScaling={false}>
            {percent(score)}
          </Text>
        </View>
      )}
    </Cover>
  );
}

const styles = StyleSheet.create({
  cover: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.md,
    paddingStart: space.xs,
    paddingEnd: space.lg,
  },
  text: { flex: 1 },
});
