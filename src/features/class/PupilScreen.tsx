import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePupilTodayQuery } from '../../state/queries';
import { TextButton } from '../../ui/Button';
import { Row, SectionTitle } from '../../ui/Row';
import { Dock, Header, Screen } from '../../ui/Screen';
import { space } from '../../ui/theme';
import { LinkRow } from '../common/LinkRow';
import { Unloaded } from '../common/Unloaded';
import { useDay } from '../common/use-day';
import { RecitationList } from '../history/RecitationList';
import { ByHand } from '../home/ByHand';
import { MainAction } from '../home/MainAction';
import { TodayPlan } from '../home/TodayPlan';
import { planName } from '../plan/wording';
import { useProfiles } from '../profiles/use-profiles';
import type { ScreenProps } from '../routes';

/** For the current profile: the table switches to a pupil before it opens them. */
export function PupilScreen({ navigation, route: { params } }: ScreenProps<'Pupil'>) {
  const { t } = useTranslation();
  const { current, nameOf } = useProfiles();
  const isGone = current.id !== params.id;
  const isFocused = useIsFocused();
  useEffect(() => void (isGone && isFocused && navigation.goBack()), [isGone, isFocused, navigation]);
  const query = usePupilTodayQuery({ id: params.id, day: useDay() }, { skip: isGone });
  const today = query.currentData;
  if (isGone) return null;

  const top = (noHistory: boolean) => (
    <View style={{ paddingHorizontal: space.gutter }}>
      <TodayPlan today={today!} />
      <ByHand />
      <LinkRow
        icon="clock"
        title={t('plan.title')}
        detail={planName(today!.chosen)}
        onPress={() => navigation.navigate('Plan')}
      />
      <LinkRow
        icon="profile"
        title={t('profiles.edit')}
        detail={t('class.editDetail')}
        onPress={() => navigation.navigate('Profile', params)}
      />
      <SectionTitle title={t('tabs.history')} />
      {noHistory && <Row title={t('history.empty')} colour="muted" />}
    </View>
  );

  return (
    <Screen>
      <Header
        title={nameOf(current)}
        onBack={navigation.goBack}
        trailing={<TextButton icon="teacher" label={t('report.open')} onPress={() => navigation.navigate('Report')} />}
      />
      {today ? (
        <>
          <RecitationList header={top(false)} empty={top(true)} />
          <Dock>
            <MainAction portions={today.work.portions} />
          </Dock>
        </>
      ) : (
        <Unloaded query={query} />
      )}
    </Screen>
  );
}
