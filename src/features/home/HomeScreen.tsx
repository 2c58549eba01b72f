import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { onNewDay } from '../../platform/local-time';
import { useAppSelector } from '../../state/hooks';
import { useLogDraftsQuery, useTodayQuery, useUnfinishedQuery } from '../../state/queries';
import { Notice } from '../../ui/Notice';
import { SectionTitle } from '../../ui/Row';
import { Body, Dock, Screen } from '../../ui/Screen';
import { space } from '../../ui/theme';
import { ClassLink } from '../class/ClassLinks';
import { LinkRow } from '../common/LinkRow';
import { Unloaded } from '../common/Unloaded';
import { DraftNotices } from '../logbook/DraftNotices';
import { NotesNotice } from '../notes/NotesNotice';
import { MissingPackNotice } from '../packs/MissingPackNotice';
import { GoalRow, KnownRow } from '../plan/PlanRows';
import { minutes, planName } from '../plan/wording';
import { PractiseRows } from '../practise/PractiseRows';
import { ReadRow } from '../reader/ReadRow';
import { UnfinishedNotices } from '../recite/UnfinishedNotices';
import { ByHand } from './ByHand';
import { MainAction } from './MainAction';
import { StorageNotices } from './StorageNotices';
import { TodayCover } from './TodayCover';
import { TodayPlan } from './TodayPlan';

function Notices() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasModel = useAppSelector(({ downloads }) => downloads.words.installed !== null);
  const { data: unfinished = { sittings: [], takes: [] } } = useUnfinishedQuery();
  const { data: drafts = [] } = useLogDraftsQuery();
  if (hasModel && unfinished.sittings.length + unfinished.takes.length + drafts.length === 0) return null;
  return (
    <View style={styles.notices}>
      <UnfinishedNotices {...unfinished} />
      <DraftNotices drafts={drafts} />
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

export function HomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const planMinutes = useAppSelector(({ settings }) => settings.planMinutes);
  const query = useTodayQuery();
  const { refetch } = query;
  useEffect(() => onNewDay(() => void refetch()), [refetch]);
  if (!query.data) return <Unloaded query={query} />;
  const { day, streak, recitedToday, recentDays, chosen, work, plan, hasCards } = query.data;
  const isSpaced = chosen.kind === 'spaced';
  const begun = hasCards || plan.goal !== null || !isSpaced;
  const openPlan = () => navigation.navigate('Plan');

  return (
    <Screen>
      <TodayCover day={day} streak={streak} recitedToday={recitedToday} recentDays={recentDays} />
      <Body>
        <Notices />
        <NotesNotice />
        <StorageNotices />
        <MissingPackNotice kind="mushaf" />
        <MissingPackNotice kind="translation" />
        <ClassLink />
        <TodayPlan today={query.data} />
        {begun && <ByHand />}
        {begun && <SectionTitle title={t('plan.hifz')} />}
        <ReadRow />
        {isSpaced && <GoalRow progress={plan.goal} />}
        {!hasCards && <KnownRow />}
        {begun ? (
          <LinkRow
            icon="clock"
            title={t('plan.title')}
            detail={isSpaced ? t('plan.detail', { time: minutes(planMinutes) }) : planName(chosen)}
            onPress={openPlan}
          />
        ) : (
          <LinkRow icon="teacher" title={t('plans.invite')} detail={t('plans.inviteDetail')} onPress={openPlan} />
        )}
        <PractiseRows hasCards={hasCards} />
      </Body>
      <Dock aboveTabs>
        <MainAction portions={work.portions} />
      </Dock>
    </Screen>
  );
}

const styles = StyleSheet.create({
  notices: { paddingTop: space.lg, gap: space.sm },
});
