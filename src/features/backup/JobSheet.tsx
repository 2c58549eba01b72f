import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import type { Job } from './use-job';

interface Props {
  title: string;
  job: Job;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet that runs a job. While the job runs, closing asks first, since it would stop the job. */
export function JobSheet({ title, job, onClose, children }: Props) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const busy = job.percent !== null;
  if (asking && !busy) setAsking(false);

  function stop() {
    job.stop();
    onClose();
  }

  return (
    <Sheet title={title} onClose={busy ? () => setAsking(true) : onClose}>
      {children}
      {asking && (
        <Notice
          message={t('backup.stopQuestion')}
          actions={[
            { label: t('backup.carryOn'), onPress: () => setAsking(false) },
            { label: t('backup.stop'), onPress: stop },
          ]}
        />
      )}
    </Sheet>
  );
}
