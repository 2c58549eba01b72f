import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { number, weekdayName } from '../../i18n/format';
import { PLAN_KINDS, type KhatmPlan, type Plan, type PlanOfEachKind, type SabaqPlan } from '../../revision';
import { useAttempt, useServices, useSettings } from '../../state/hooks';
import { useLastPlansQuery, useTodayQuery } from '../../state/queries';
import type { Today } from '../../storage';
import { Button } from '../../ui/Button';
import { Choices, Toggles } from '../../ui/Choices';
import { SectionTitle } from '../../ui/Row';
import { Body, Dock, Header, Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { Unloaded } from '../common/Unloaded';
import type { ScreenProps } from '../routes';
import { KhatmForm } from './KhatmForm';
import { GoalRow, KnownRow } from './PlanRows';
import { SabaqForm } from './SabaqForm';
import { minutes } from './wording';

export const MAX_MINUTES = 120;
const MINUTES = [10, 15, 20, 25, 30, 40, 45, 50, 60, 75, 90, MAX_MINUTES];
/** From Monday, which keeps every country's weekend together. */
const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

function Section({ title, detail, children }: { title: string; detail: string; children: ReactNode }) {
  return (
    <>
      <SectionTitle title={title} />
      <View style={styles.section}>
        {children}
        <Text variant="detail" colour="muted">
          {detail}
        </Text>
      </View>
    </>
  );
}

function MinutesChoice() {
  const { t } = useTranslation();
  const [{ planMinutes }, updateSettings] = useSettings();
  return (
    <Section title={t('plan.minutesTitle')} detail={t('plan.minutesDetail')}>
      <Choices
        label={t('plan.minutesTitle')}
        options={MINUTES.map((value) => ({ value, label: number(value), spokenLabel: minutes(value) }))}
        value={planMinutes}
        onChange={(value) => updateSettings({ planMinutes: value })}
      />
    </Section>
  );
}

function DaysOff({ plan, onChange }: { plan: SabaqPlan | KhatmPlan; onChange: (plan: Plan) => void }) {
  const { t } = useTranslation();
  return (
    <Section title={t('plans.daysOff')} detail={t('plans.daysOffDetail')}>
      <Toggles
        label={t('plans.daysOff')}
        options={WEEKDAYS.map((value) => ({ value, label: weekdayName(value) }))}
        values={plan.daysOff}
        onChange={(daysOff) => onChange({ ...plan, daysOff })}
      />
    </Section>
  );
}

/** It holds the plan itself, so that a quick second change builds on a first that is still being saved. */
function PlanForm({ route, today, stored }: ScreenProps<'Plan'> & { today: Today; stored: PlanOfEachKind }) {
  const { t } = useTranslation();
  const { library } = useServices();
  const attempt = useAttempt();
  const [edited, setEdited] = useState<{ plan?: Plan; ofEachKind: Partial<PlanOfEachKind> }>({ ofEachKind: {} });
  const { plan = today.chosen } = edited;
  const change = (next: Plan) => setEdited({ plan: next, ofEachKind: { ...edited.ofEachKind, [plan.kind]: plan } });

  const [picked, setPicked] = useState(route.params);
  if (route.params !== picked) {
    setPicked(route.params);
    if (route.params && plan.kind === 'khatm') change({ ...plan, ...route.params });
  }

  useEffect(() => {
    if (!edited.plan) return;
    const saving = library.setPlan({ plan: edited.plan });
    attempt(saving);
    saving.catch(() => setEdited({ ofEachKind: {} }));
  }, [edited.plan, library, attempt]);

  return (
    <Body>
      <Section title={t('plans.kind')} detail={t(`plans.about.${plan.kind}`)}>
        <Choices
          label={t('plans.kind')}
          options={PLAN_KINDS.map((value) => ({ value, label: t(`plans.kinds.${value}`) }))}
          value={plan.kind}
          onChange={(kind) => kind !== plan.kind && change(edited.ofEachKind[kind] ?? stored[kind])}
        />
      </Section>
      {plan.kind === 'sabaq' && <SabaqForm plan={plan} onChange={change} />}
      {plan.kind === 'khatm' && <KhatmForm plan={plan} onChange={change} />}
      {plan.kind === 'spaced' ? <MinutesChoice /> : <DaysOff plan={plan} onChange={change} />}
      <SectionTitle title={t('plan.hifz')} />
      {plan.kind === 'spaced' && <GoalRow progress={today.plan.goal} />}
      <KnownRow />
    </Body>
  );
}

export function PlanScreen(props: ScreenProps<'Plan'>) {
  const { t } = useTranslation();
  const [today, stored] = [useTodayQuery(), useLastPlansQuery()];
  const goBack = () => props.navigation.goBack();
  return (
    <Screen>
      <Header title={t('plan.title')} onBack={goBack} />
      {today.data && stored.data ? (
        <PlanForm {...props} today={today.data} stored={stored.data} />
      ) : (
        <Unloaded query={today.data ? stored : today} />
      )}
      <Dock>
        <Button label={t('common.done')} onPress={goBack} />
      </Dock>
    </Screen>
  );
}

const styles = StyleSheet.create({ section: { paddingTop: space.md, gap: space.md } });
