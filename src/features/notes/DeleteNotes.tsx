import { useTranslation } from 'react-i18next';
import { useAttempt, useServices } from '../../state/hooks';
import { Confirm } from '../../ui/Sheet';

interface Props {
  ids: readonly string[];
  onClose: () => void;
  onDeleted: () => void;
}

export function DeleteNotes({ ids, onClose, onDeleted }: Props) {
  const { t } = useTranslation();
  const { notes } = useServices().household;
  const attempt = useAttempt();
  return (
    <Confirm
      title={t(ids.length > 1 ? 'notes.deleteSeveral' : 'notes.deleteOne')}
      message={t('notes.deleteMessage')}
      confirmLabel={t('common.delete')}
      onConfirm={() => attempt(notes.remove(ids).then(onDeleted))}
      onClose={onClose}
    />
  );
}
