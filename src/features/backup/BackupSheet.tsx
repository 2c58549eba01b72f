import { useTranslation } from 'react-i18next';
import { BackupForm } from './BackupForm';
import { JobSheet } from './JobSheet';
import { useJob } from './use-job';

export function BackupSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const job = useJob();
  return (
    <JobSheet title={t('backup.title')} job={job} onClose={onClose}>
      <BackupForm job={job} onShared={onClose} />
    </JobSheet>
  );
}
