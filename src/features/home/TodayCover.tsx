import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { longDate } from '../../i18n/format';
import { Cover } from '../../ui/Cover';
import { Star } from '../../ui/ornaments/Star';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';

interface Props {
  day: string;
  streak: number;
  recitedToday: boolean;
}

export function TodayCover({ day, streak, recitedToday }: Props) {
  const { t } = useTranslation();
  const open = streak ? 'home.streakOpen' : 'home.streakNone';
  return (
    <Cover style={styles.cover}>
      <View style={styles.text}>
        <Text variant="detail" colour="coverGilt">
          {longDate(day)}
        </Text>
        <Text role="heading" variant="figure" colour="onCover">
          {t('tabs.today')}
        </Text>
        <Text variant="detail" colour="onCoverMuted">
          {t(recitedToday ? 'home.streakKept' : open)}
        </Text>
      </View>
      <View accessible role="img" aria-label={t('home.streak', { count: streak })} style={styles.streak}>
        <Star size={92} line="coverGilt" fill={recitedToday ? 'coverGilt' : 'cover'} double>
          <Text
            variant={streak < 100 ? 'figure' : 'title'}
            colour={recitedToday ? 'cover' : 'coverGilt'}
            allowFontScaling={false}
          >
            {streak}
          </Text>
        </Star>
        <Text variant="caption" colour="onCover">
          {t('home.streakUnit')}
        </Text>
      </View>
    </Cover>
  );
}

const styles = StyleSheet.create({
  cover: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingHorizontal: space.gutter,
    paddingVertical: space.xl,
  },
  text: { flex: 1 },
  streak: { alignItems: 'center', gap: space.xs },
});
