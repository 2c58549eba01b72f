import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { pair } from '../../i18n/format';
import { onNewDay } from '../../platform/local-time';
import type { DailyPlan } from '../../revision';
import { useAppSelector } from '../../state/hooks';
import { useTodayQuery, useUnfinishedQuery } from '../../state/queries';
import { Button, TextButton } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { SectionTitle } from '../../ui/Row';
import { Body, Dock, Screen } from '../../ui/Screen';
import { space } from '../../ui/theme';
import { LinkRow } from '../common/LinkRow';
import { Unloaded } from '../common/Unloaded';
import { MissingPackNotice } from '../packs/MissingPackNotice';
import { GoalRow, KnownRow } from '../plan/PlanRows';
import { minutes, timeNeeded } from '../plan/wording';
import { PractiseRows } from '../practise/PractiseRows';
import { ReadRow } from '../reader/ReadRow';
import { reciteInTurn } from '../recite/turns';
import { UnfinishedNotices } from '../recite/UnfinishedNotices';
import { StorageNotices } from './StorageNotices';
import { TodayCover } from './TodayCover';
import { TodayPlan } from './TodayPlan';

function Notices() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasModel = useAppSelector(({ downloads }) => downloads.words.installed !== null);
  const { data: unfinished = { sittings: [], takes: [] } } = useUnfinishedQuery();
  if (hasModel && unfinished.sittings.length + unfinished.takes.length === 0) return null;
  return (
    <View style={styles.notices}>
      <UnfinishedNotices {...unfinished} />
      {!hasModel && (
        <Notice
          icon="download"
          message={t('home.needsModel')}
          actions={[{ label: t('download.start'), onPress: () => navigation.navigate('Download') }]}
        />
      )}
    </View>
  );
}

function MainAction({ plan }: { plan: DailyPlan }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const test = { label: t('home.test'), onPress: () => navigation.navigate('Picker', { purpose: 'test' }) };
  if (plan.secondsLeft === 0) return <Button icon="microphone" {...test} />;

  function start() {
    const lessons = (plan.lesson?.passages ?? []).map((passage) => ({ passage, lesson: true }));
    const revision = plan.revision.map(({ start, end }) => ({ passage: { start, end } }));
    navigation.navigate('Recite', { ...reciteInTurn([...lessons, ...revision]), startAtOnce: true });
  }

  return (
    <>
      <Button
        label={pair(t(plan.secondsDone > 0 ? 'plan.carryOn' : 'plan.start'), timeNeeded(plan.secondsLeft))}
        onPress={start}
      />
      <View style={styles.otherAction}>
        <TextButton icon="microphone" {...test} />
      </View>
    </>
  );
}

export function HomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const planMinutes = useAppSelector(({ settings }) => settings.planMinutes);
  const query = useTodayQuery();
  const { refetch } = query;
  useEffect(() => onNewDay(() => void refetch()), [refetch]);
  if (!query.data) return <Unloaded query={query} />;
  const { day, streak, recitedToday, recentDays, plan, hasCards } = query.data;
  const begun = hasCards || plan.goal !== null;

  return (
    <Screen>
      <TodayCover day={day} streak={streak} recitedToday={recitedToday} recentDays={recentDays} />
      <Body>
        <Notices />
        <StorageNotices />
        <MissingPackNotice kind="mushaf" />
        <MissingPackNotice kind="translation" />
        <TodayPlan today={query.data} />
        {begun && <SectionTitle title={t('plan.hifz')} />}
        <ReadRow />
        <GoalRow progress={plan.goal} />
        {begun ? (
          <LinkRow
            icon="clock"
            title={t('plan.title')}
            detail={t('plan.detail', { time: minutes(planMinutes) })}
            onPress={() => navigation.navigate('Plan')}
          />
        ) : (
          <KnownRow />
        )}
        <PractiseRows hasCards={hasCards} />
      </Body>
      <Dock aboveTabs>
        <MainAction plan={plan} />
      </Dock>
    </Screen>
  );
}

const styles = StyleSheet.create({
  notices: { paddingTop: space.lg, gap: space.sm },
  otherAction: { marginTop: -space.xs, marginBottom: -space.sm },
});
