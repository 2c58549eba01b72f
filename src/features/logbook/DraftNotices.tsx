import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAttempt, useMushaf, useServices } from '../../state/hooks';
import type { LogEntry } from '../../storage/logbook';
import { Notice } from '../../ui/Notice';
import { portionName } from '../plan/wording';

/** For marks that were tapped on a page and never saved. */
export function DraftNotices({ drafts }: { drafts: readonly LogEntry[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { logbook } = useServices().library;
  const mushaf = useMushaf();
  const attempt = useAttempt();
  return drafts.map(({ passages }, index) => (
    <Notice
      key={index}
      icon="teacher"
      message={t('logbook.unsaved', { passage: portionName(passages, mushaf) })}
      actions={[
        { label: t('logbook.open'), onPress: () => navigation.navigate('Log', { passages }) },
        { label: t('home.discard'), onPress: () => attempt(logbook.discardDraft(passages)) },
      ]}
    />
  ));
}
