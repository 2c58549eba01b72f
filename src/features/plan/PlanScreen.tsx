import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { number } from '../../i18n/format';
import { useSettings } from '../../state/hooks';
import { useTodayQuery } from '../../state/queries';
import { Button } from '../../ui/Button';
import { Choices } from '../../ui/Choices';
import { SectionTitle } from '../../ui/Row';
import { Body, Dock, Header, Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import type { ScreenProps } from '../routes';
import { GoalRow, KnownRow } from './PlanRows';
import { minutes } from './wording';

export const MOST_MINUTES = 120;
const MINUTES = [10, 15, 20, 25, 30, 40, 45, 50, 60, 75, 90, MOST_MINUTES];

function MinutesChoice() {
  const { t } = useTranslation();
  const [{ planMinutes }, updateSettings] = useSettings();
  return (
    <>
      <SectionTitle title={t('plan.minutesTitle')} />
      <View style={styles.minutes}>
        <Choices
          label={t('plan.minutesTitle')}
          options={MINUTES.map((value) => ({ value, label: number(value), spokenLabel: minutes(value) }))}
          value={planMinutes}
          onChange={(value) => updateSettings({ planMinutes: value })}
        />
        <Text variant="detail" colour="muted">
          {t('plan.minutesDetail')}
        </Text>
      </View>
    </>
  );
}

export function PlanScreen({ navigation }: ScreenProps<'Plan'>) {
  const { t } = useTranslation();
  const { data } = useTodayQuery();
  return (
    <Screen>
      <Header title={t('plan.title')} onBack={() => navigation.goBack()} />
      <Body>
        <MinutesChoice />
        <SectionTitle title={t('plan.hifz')} />
        <GoalRow progress={data?.plan.goal ?? null} />
        <KnownRow />
      </Body>
      <Dock>
        <Button label={t('common.done')} onPress={() => navigation.goBack()} />
      </Dock>
    </Screen>
  );
}

const styles = StyleSheet.create({ minutes: { paddingTop: space.md, gap: space.md } });
