import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAttempt, useServices, useToast } from '../../state/hooks';
import type { IconName } from '../../ui/Icon';
import { SectionTitle } from '../../ui/Row';
import { LinkRow } from '../common/LinkRow';
import { reciteInTurn } from '../recite/turns';
import { examQuestions } from './questions';

/** The tests that need something memorised appear once there is something. */
export function PractiseRows({ hasCards }: { hasCards: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { library } = useServices();
  const attempt = useAttempt();
  const show = useToast();

  async function startAnywhere() {
    const questions = examQuestions(await library.memorisedAyahs(), Math.random);
    if (questions.length > 0) navigation.navigate('Recite', reciteInTurn(questions));
    else show(t('startAnywhere.tooLittle'));
  }

  const row = (
    name: 'justRecite' | 'startAnywhere' | 'weakSpots' | 'ownLookAlikes',
    icon: IconName,
    onPress: () => void,
  ) => <LinkRow icon={icon} title={t(`${name}.title`)} detail={t(`${name}.detail`)} onPress={onPress} />;

  return (
    <>
      <SectionTitle title={t('practise.title')} />
      {row('justRecite', 'voice', () => navigation.navigate('JustRecite'))}
      {hasCards && row('startAnywhere', 'shuffle', () => attempt(startAnywhere()))}
      {hasCards && row('weakSpots', 'heat', () => navigation.navigate('WeakSpots'))}
      {hasCards && row('ownLookAlikes', 'compare', () => navigation.navigate('OwnLookAlikes'))}
    </>
  );
}
