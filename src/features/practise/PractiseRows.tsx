import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAttempt, useServices, useToast } from '../../app/state/hooks';
import { pair } from '../../i18n/format';
import { Icon, type IconName } from '../../ui/Icon';
import { Star } from '../../ui/ornaments/Star';
import { Row, SectionTitle } from '../../ui/Row';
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

  function row(name: 'justRecite' | 'startAnywhere' | 'weakSpots', icon: IconName, onPress: () => void) {
    const [title, detail] = [t(`${name}.title`), t(`${name}.detail`)];
    return (
      <Row
        aria-label={pair(title, detail)}
        title={title}
        detail={detail}
        leading={
          <Star size={42} fill="page">
            <Icon name={icon} colour="accent" size={18} />
          </Star>
        }
        trailing={<Icon name="next" colour="muted" />}
        onPress={onPress}
      />
    );
  }

  return (
    <>
      <SectionTitle title={t('practise.title')} />
      {row('justRecite', 'voice', () => navigation.navigate('JustRecite'))}
      {hasCards && row('startAnywhere', 'shuffle', () => attempt(startAnywhere()))}
      {hasCards && row('weakSpots', 'heat', () => navigation.navigate('WeakSpots'))}
    </>
  );
}
