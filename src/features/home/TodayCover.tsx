import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { longDate, number, weekdayInitial } from '../../i18n/format';
import { addDays } from '../../revision';
import { Cover } from '../../ui/Cover';
import { Star } from '../../ui/ornaments/Star';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { ProfileSwitch } from '../profiles/ProfileSwitch';

interface Props {
  day: string;
  streak: number;
  recitedToday: boolean;
  /** The latest days with a recitation. */
  recentDays: string[];
}

function Week({ day, recentDays }: Pick<Props, 'day' | 'recentDays'>) {
  const { t } = useTranslation();
  const week = Array.from({ length: 7 }, (_, index) => addDays(day, index - 6));
  const count = week.filter((each) => recentDays.includes(each)).length;
  return (
    <View accessible role="img" aria-label={t('home.week', { count })} style={styles.week}>
      {week.map((each) => {
        const recited = recentDays.includes(each);
        return (
          <Star key={each} size={34} fill={recited ? 'coverGilt' : 'cover'} line={each === day ? 'coverGilt' : 'gilt'}>
            <Text variant="caption" colour={recited ? 'cover' : 'onCoverMuted'} allowFontScaling={false}>
              {weekdayInitial(each)}
            </Text>
          </Star>
        );
      })}
    </View>
  );
}

export function TodayCover({ day, streak, recitedToday, recentDays }: Props) {
  const { t } = useTranslation();
  const open = streak ? 'home.streakOpen' : 'home.streakNone';
  return (
    <Cover style={styles.cover}>
      <ProfileSwitch />
      <View style={styles.top}>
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
          <Star size={84} line="coverGilt" fill={recitedToday ? 'coverGilt' : 'cover'} double>
            <Text
              variant={streak < 100 ? 'figure' : 'title'}
              colour={recitedToday ? 'cover' : 'coverGilt'}
              allowFontScaling={false}
            >
              {number(streak)}
            </Text>
          </Star>
          <Text variant="caption" colour="onCover">
            {t('home.streakUnit')}
          </Text>
        </View>
      </View>
      <Week day={day} recentDays={recentDays} />
    </Cover>
  );
}

const styles = StyleSheet.create({
  cover: { padding: space.gutter, gap: space.md },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  text: { flex: 1 },
  week: { flexDirection: 'row', justifyContent: 'space-between', maxWidth: 380 },
  streak: { alignItems: 'center', gap: space.xs },
});
