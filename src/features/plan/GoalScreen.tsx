import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { passageLength, shortDate, spanName, surahName } from '../../i18n/format';
import { JUZ_COUNT, rangeOf, unitsOf, type AyahIndex, type Parts, type Passage } from '../../quran';
import { addDays, earliestDate, goalProgress, isLearntAt, type Day, type Goal, type Levels } from '../../revision';
import { useAppSelector, useAttempt, useMushaf, useServices } from '../../state/hooks';
import { useProgressQuery, useTodayQuery } from '../../state/queries';
import { Button, TextButton } from '../../ui/Button';
import { Choices } from '../../ui/Choices';
import { DateField } from '../../ui/DateField';
import { Notice } from '../../ui/Notice';
import { Row, SectionTitle } from '../../ui/Row';
import { Body, Dock, Header, Screen } from '../../ui/Screen';
import { SwitchRow } from '../../ui/SwitchRow';
import { space } from '../../ui/theme';
import { LinkRow } from '../common/LinkRow';
import { Unloaded } from '../common/Unloaded';
import type { ScreenProps } from '../routes';
import { MAX_MINUTES } from './PlanScreen';
import { minutes, paceNeeded } from './wording';

const FIRST_OFFER_DAYS = 90;

function isLearnt(levels: Levels, passage: Passage): boolean {
  const { startIndex, endIndex } = rangeOf(passage);
  for (let index = startIndex; index <= endIndex; index++) if (!isLearntAt(levels, index)) return false;
  return true;
}

/** Most people begin with the last juz, and work back. */
function usualNext(levels: Levels, { passage }: Parts): Passage {
  let juz = JUZ_COUNT;
  while (juz > 1 && isLearnt(levels, passage(juz))) juz--;
  return passage(juz);
}

export function GoalScreen(props: ScreenProps<'Goal'>) {
  const { t } = useTranslation();
  const [today, progress] = [useTodayQuery(), useProgressQuery()];
  return (
    <Screen>
      <Header title={t('goal.title')} onBack={() => props.navigation.goBack()} />
      {today.data && progress.data ? (
        <GoalForm {...props} day={today.data.day} levels={progress.data.levels} />
      ) : (
        <Unloaded query={today.data ? progress : today} />
      )}
    </Screen>
  );
}

function GoalForm({ navigation, route, day, levels }: ScreenProps<'Goal'> & { day: Day; levels: Levels }) {
  const { t } = useTranslation();
  const { library } = useServices();
  const attempt = useAttempt();
  const { goal: saved, planMinutes } = useAppSelector(({ settings }) => settings);
  const mushaf = useMushaf();
  const { juz } = unitsOf(mushaf);
  const ongoing = saved && !isLearnt(levels, saved.passage) ? saved : null;
  const [by, setBy] = useState(ongoing?.by ?? null);
  const [chosenOrder, setFromEnd] = useState(ongoing?.fromEnd);

  const passage = route.params?.passage ?? ongoing?.passage ?? usualNext(levels, juz);
  const { start, end } = passage;
  const goal: Goal = { passage, by, fromEnd: chosenOrder ?? juz.holding(start.surah, start.ayah) === JUZ_COUNT };
  const learnt = (index: AyahIndex) => isLearntAt(levels, index);
  const { ayahsLeft, pace } = goalProgress(goal, day, learnt);
  const save = (next: Goal | null) => attempt(library.updateSettings({ goal: next }).then(() => navigation.goBack()));

  function advice() {
    if (!pace || by === null || by >= earliestDate(goal, day, planMinutes, learnt)) return null;
    const earliest = earliestDate(goal, day, MAX_MINUTES, learnt);
    return by < earliest ? (
      <Notice
        icon="calendar"
        message={t('goal.outOfReach', { time: minutes(MAX_MINUTES), day: shortDate(earliest) })}
        actions={[{ label: t('goal.moveTo', { day: shortDate(earliest) }), onPress: () => setBy(earliest) }]}
      />
    ) : (
      <Notice
        message={t('goal.tooFast', { time: minutes(planMinutes) })}
        actions={[{ label: t('plan.minutesTitle'), onPress: () => navigation.push('Plan') }]}
      />
    );
  }

  return (
    <>
      <Body>
        <LinkRow
          icon="book"
          title={spanName(passage, mushaf)}
          detail={passageLength(passage)}
          onPress={() => navigation.navigate('Picker', { purpose: 'goal' })}
        />
        {start.surah !== end.surah && (
          <>
            <SectionTitle title={t('goal.order')} />
            <View style={styles.block}>
              <Choices
                label={t('goal.order')}
                options={[
                  { value: false, label: surahName(start.surah) },
                  { value: true, label: surahName(end.surah) },
                ]}
                value={goal.fromEnd}
                onChange={setFromEnd}
              />
            </View>
          </>
        )}
        <SwitchRow
          title={t('goal.dated')}
          detail={t('goal.datedDetail')}
          value={by !== null}
          onChange={(on) => setBy(on ? addDays(day, FIRST_OFFER_DAYS) : null)}
        />
        {by !== null && (
          <Row
            title={t('goal.date')}
            trailing={<DateField label={t('goal.date')} value={by} earliest={day} onChange={setBy} />}
          />
        )}
        <View style={styles.block}>
          {ayahsLeft === 0 && <Notice icon="check" message={t('goal.nothingLeft')} />}
          {by !== null && by < day && <Notice icon="calendar" message={t('goal.passed')} />}
          {pace && <Notice icon="clock" message={paceNeeded(pace)} />}
          {advice()}
          {saved && <TextButton colour="wrong" label={t('goal.remove')} onPress={() => save(null)} />}
        </View>
      </Body>
      <Dock>
        <Button label={t(ongoing ? 'plan.save' : 'goal.begin')} disabled={ayahsLeft === 0} onPress={() => save(goal)} />
      </Dock>
    </>
  );
}

const styles = StyleSheet.create({ block: { paddingVertical: space.md, gap: space.sm } });
