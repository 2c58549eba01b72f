import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { fileSize } from '../../i18n/format';
import { isOnlyInInbox } from '../../storage';
import { NextRow } from '../../ui/Row';
import { useInboxBytesQuery } from './note-queries';
import { useNotes } from './use-notes';

/** For Settings: the audio that no profile's space counts. */
export function InboxSpaceRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const statuses = useNotes()
    .filter(isOnlyInInbox)
    .map(({ id, status }) => `${id} ${status}`);
  const { data: bytes } = useInboxBytesQuery(statuses, { skip: statuses.length === 0 });
  if (statuses.length === 0 || !bytes) return null;
  return (
    <NextRow
      title={t('notes.title')}
      detail={t('notes.space', { size: fileSize(bytes) })}
      onPress={() => navigation.navigate('Notes')}
    />
  );
}
