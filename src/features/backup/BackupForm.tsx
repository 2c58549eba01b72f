import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { fileSize } from '../../i18n/format';
import { useServices } from '../../state/hooks';
import { useTotalsQuery } from '../../state/queries';
import { isOnlyInInbox } from '../../storage';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { SwitchRow } from '../../ui/SwitchRow';
import { Text } from '../../ui/Text';
import { useNotes } from '../notes/use-notes';
import { JobProgress } from './JobProgress';
import type { Job } from './use-job';

export function BackupForm({ job: { percent, failure, run }, onShared }: { job: Job; onShared: () => void }) {
  const { t } = useTranslation();
  const { outbox } = useServices();
  const { data: totals } = useTotalsQuery();
  const [withRecordings, setWithRecordings] = useState(false);
  const leftOut = useNotes().filter(isOnlyInInbox).length;
  const share = () => run((onProgress) => outbox.shareBackup(withRecordings, onProgress).then(onShared));
  return (
    <>
      <Text colour="muted">{t('backup.about')}</Text>
      {totals && totals.audioBytes > 0 && (
        <SwitchRow
          title={t('backup.withRecordings')}
          detail={t('backup.recordingsSize', { size: fileSize(totals.audioBytes) })}
          value={withRecordings}
          disabled={percent !== null}
          onChange={setWithRecordings}
        />
      )}
      {leftOut > 0 && <Notice icon="voice" message={t('notes.notInBackup', { number: leftOut })} />}
      {failure && <Notice problem message={t(`failure.${failure}`)} />}
      {percent === null ? (
        <Button icon="share" label={t('backup.make')} onPress={share} />
      ) : (
        <JobProgress label={t('backup.making')} done={percent} />
      )}
    </>
  );
}
