import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { GoalProgress } from '../../revision';
import { useAppSelector, useMushaf } from '../../state/hooks';
import { LinkRow } from '../common/LinkRow';
import { goalName, goalStatus } from './wording';

export function GoalRow({ progress }: { progress: GoalProgress | null }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mushaf = useMushaf();
  const goal = useAppSelector(({ settings }) => settings.goal);
  const words =
    goal && progress
      ? { title: goalName(goal, mushaf), detail: goalStatus(progress) }
      : { title: t('goal.start'), detail: t('goal.startDetail') };
  return <LinkRow icon="goal" {...words} onPress={() => navigation.navigate('Goal')} />;
}

export function KnownRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <LinkRow
      icon="check"
      title={t('known.title')}
      detail={t('known.detail')}
      onPress={() => navigation.navigate('Known')}
    />
  );
}
