import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatPassage } from '../../quran';
import type { Assignment, PlanKind, Portion } from '../../revision';
import { useAttempt, useMushaf, useServices, useToast } from '../../state/hooks';
import { Icon, type IconName } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { portionName } from '../plan/wording';
import { recitePortions } from '../recite/turns';

interface Props {
  title: string;
  portion: Portion;
  kind: PlanKind;
  onClose: () => void;
}

export function PortionSheet({ title, portion, kind, onClose }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { assignments, logbook } = useServices().library;
  const mushaf = useMushaf();
  const attempt = useAttempt();
  const show = useToast();
  const { part, passages, planned, status } = portion;
  const isOpen = status === 'waiting' || status === 'begun';
  const isChanged = part !== 'added' && passages.map(formatPassage).join() !== planned.map(formatPassage).join();
  const movesPlan = kind !== 'spaced' && part !== 'added' && part !== 'sabqi';

  const recite = (lesson: boolean) => () =>
    navigation.navigate('Recite', recitePortions([{ left: passages, lesson }], mushaf));
  const log = () => navigation.navigate('Log', { passages });
  const markDone = () => attempt(logbook.markDone(passages, mushaf).then(() => show(t('work.markedDone'))));
  const setStatus = (to: Assignment['status']) => () => attempt(assignments.setStatus(portion, to));
  const changeBack = () => attempt(assignments.change(portion, planned));
  function change() {
    const passage = passages[0]!;
    navigation.navigate('Range', { purpose: { portion }, surah: passage.start.surah, passage });
  }

  const action = (icon: IconName, label: string, act: () => void, detail?: string) => (
    <Row
      title={label}
      detail={detail}
      leading={<Icon name={icon} colour="accent" />}
      onPress={() => (onClose(), act())}
    />
  );
  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        {action('microphone', t('work.recite'), recite(false))}
        {(part === 'sabaq' || part === 'added') && action('progress', t('work.learn'), recite(true))}
        {action('teacher', t('logbook.title'), log, t('logbook.detail'))}
        {status !== 'passed' && action('check', t('work.markDone'), markDone, t('work.markDoneDetail'))}
        {action('edit', t('work.change'), change, movesPlan ? t('work.changeDetail') : undefined)}
        {isChanged && action('retry', t('work.changeBack'), changeBack, portionName(planned, mushaf))}
        {isOpen && action('clock', t('work.putOff'), setStatus('putOff'))}
        {status === 'putOff' && action('today', t('work.bringBack'), setStatus('set'))}
        {part === 'added' && action('delete', t('work.remove'), setStatus('removed'))}
      </View>
    </Sheet>
  );
}
