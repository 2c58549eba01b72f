import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProgressQuery } from '../../app/state/queries';
import { percent, shortDate, surahName } from '../../i18n/format';
import { Icon } from '../../ui/Icon';
import { Star } from '../../ui/ornaments/Star';
import { Row, SectionTitle } from '../../ui/Row';
import { Body, Header, Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { Unloaded } from '../common/Unloaded';
import { HifzMap } from './HifzMap';
import { masteredPercent, MasteryStar, type Mastery } from './MasteryStar';

const RECENT_SURAHS = 2;

function Totals({ mastery }: { mastery: Mastery[] }) {
  const { t } = useTranslation();
  const sum = (count: (row: Mastery) => number) => mastery.reduce((total, row) => total + count(row), 0);
  const totals = [
    ['mastered', sum((row) => row.mastered)],
    ['inRevision', sum((row) => row.started - row.mastered)],
    ['surahs', sum((row) => Number(row.mastered === row.ayahCount))],
  ] as const;
  return (
    <View style={styles.totals}>
      {totals.map(([name, count]) => (
        <View accessible key={name} style={styles.total}>
          <Text variant="figure" colour="accent">
            {count}
          </Text>
          <Text variant="caption" colour="muted">
            {t(`progress.${name}`, { count })}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function ProgressScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useProgressQuery();
  const open = useCallback((surah: number) => navigation.navigate('Surah', { surah }), [navigation]);
  const { data } = query;
  const recent = data?.recentSurahs.slice(0, RECENT_SURAHS).flatMap((surah) => data.mastery[surah - 1] ?? []) ?? [];

  return (
    <Screen>
      <Header title={t('tabs.progress')} />
      {data ? (
        <Body>
          <Totals mastery={data.mastery} />
          {recent.length > 0 && <SectionTitle title={t('progress.recent')} />}
          {recent.map((row) => (
            <Row
              key={row.surah}
              title={surahName(row.surah)}
              detail={t('progress.masteredOf', { mastered: row.mastered, total: row.ayahCount })}
              leading={<MasteryStar mastery={row} size={42} />}
              trailing={<Text variant="heading">{percent(masteredPercent(row))}</Text>}
              onPress={() => open(row.surah)}
            />
          ))}
          <SectionTitle title={t('progress.map')} />
          <HifzMap mastery={data.mastery} onOpen={open} />
          <SectionTitle title={t('progress.milestones')} />
          {data.milestones.map(({ code, achievedAt }) => {
            const title = t(`milestones.${code}`);
            const detail =
              achievedAt === null ? t('progress.notAchieved') : t('progress.achieved', { day: shortDate(achievedAt) });
            return (
              <View
                key={code}
                accessible
                role="group"
                aria-label={t('progress.milestone', { name: title, state: detail })}
              >
                <Row
                  title={title}
                  detail={detail}
                  colour={achievedAt === null ? 'muted' : 'ink'}
                  leading={
                    <Star
                      size={42}
                      fill={achievedAt === null ? undefined : 'coverGilt'}
                      line={achievedAt === null ? 'rule' : 'gilt'}
                    >
                      {achievedAt !== null && <Icon name="check" colour="cover" size={18} strokeWidth={2.5} />}
                    </Star>
                  }
                />
              </View>
            );
          })}
        </Body>
      ) : (
        <Unloaded query={query} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  totals: { flexDirection: 'row', paddingTop: space.lg, gap: space.sm },
  total: { flex: 1 },
});
