import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { BackupForm } from './BackupForm';
import { JobSheet } from './JobSheet';
import { useJob } from './use-job';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => Promise<void>;
  onClose: () => void;
}

/** Asks before a whole history is deleted, and offers a backup first. */
export function LossSheet({ title, message, confirmLabel, onConfirm, onClose }: Props) {
  const { t } = useTranslation();
  const [backup, setBackup] = useState<'offered' | 'making' | 'made'>('offered');
  const backupJob = useJob();
  const { percent, failure, run } = useJob();
  const busy = percent !== null;

  // One sheet whose content changes: iOS cannot show a second while the first is closing.
  return backup === 'making' ? (
    <JobSheet title={t('backup.title')} job={backupJob} onClose={() => setBackup('offered')}>
      <BackupForm job={backupJob} onShared={() => setBackup('made')} />
    </JobSheet>
  ) : (
    <JobSheet title={title} job={backupJob} onClose={() => busy || onClose()}>
      <Text colour="muted">{message}</Text>
      {backup === 'made' && <Notice message={t('backup.checkSaved')} />}
      {failure && <Notice problem message={t(`failure.${failure}`)} />}
      <Button
        kind={backup === 'made' ? 'secondary' : 'primary'}
        label={t('backup.first')}
        disabled={busy}
        onPress={() => setBackup('making')}
      />
      <Button kind="danger" label={confirmLabel} busy={busy} onPress={() => run(() => onConfirm().then(onClose))} />
      <Button kind="secondary" label={t('common.cancel')} disabled={busy} onPress={onClose} />
    </JobSheet>
  );
}
