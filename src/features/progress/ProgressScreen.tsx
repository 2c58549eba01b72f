import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { number, percent, shortDate, surahName } from '../../i18n/format';
import { SURAHS, wholeSurah } from '../../quran';
import { tally, type Levels, type Tally } from '../../revision';
import { useProgressQuery } from '../../state/queries';
import { Icon } from '../../ui/Icon';
import { Star } from '../../ui/ornaments/Star';
import { Row, SectionTitle } from '../../ui/Row';
import { Body, Header, Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { Unloaded } from '../common/Unloaded';
import { KnownRow } from '../plan/PlanRows';
import { useProfiles } from '../profiles/use-profiles';
import { HifzMap } from './HifzMap';
import { masteryDetail, MasteryStar } from './MasteryStar';
import { masteredPercent } from './shades';

const RECENT_SURAHS = 2;

function Totals({ levels }: { levels: Levels }) {
  const { t } = useTranslation();
  const surahs = SURAHS.map((surah) => tally(levels, wholeSurah(surah.number)));
  const sum = (count: (surah: Tally) => number) => surahs.reduce((total, surah) => total + count(surah), 0);
  const totals = [
    ['mastered', sum(({ mastered }) => mastered)],
    ['inRevision', sum(({ revising }) => revising)],
    ['surahs', sum(({ mastered, ayahs }) => Number(mastered === ayahs))],
  ] as const;
  return (
    <View style={styles.totals}>
      {totals.map(([name, count]) => (
        <View accessible key={name} style={styles.total}>
          <Text variant="figure" colour="accent">
            {number(count)}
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
  const { shownName } = useProfiles();
  const navigation = useNavigation();
  const query = useProgressQuery();
  const { data } = query;
  const recent = data?.recentSurahs.slice(0, RECENT_SURAHS) ?? [];

  return (
    <Screen>
      <Header title={t('tabs.progress')} subtitle={shownName} />
      {data ? (
        <Body>
          <Totals levels={data.levels} />
          {recent.length > 0 && <SectionTitle title={t('progress.recent')} />}
          {recent.map((surah) => {
            const counts = tally(data.levels, wholeSurah(surah));
            return (
              <Row
                key={surah}
                title={surahName(surah)}
                detail={masteryDetail(counts)}
                leading={<MasteryStar number={surah} size={42} counts={counts} />}
                trailing={<Text variant="heading">{percent(masteredPercent(counts))}</Text>}
                onPress={() => navigation.navigate('Surah', { surah })}
              />
            );
          })}
          <SectionTitle title={t('progress.map')} />
          <HifzMap levels={data.levels} />
          <KnownRow />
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
