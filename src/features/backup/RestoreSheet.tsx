import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAttempt, useServices, useToast } from '../../app/state/hooks';
import { dayAndTime, pair } from '../../i18n/format';
import type { PickedFile } from '../../platform/types';
import type { Backup, RestoreMode } from '../../storage';
import { Button, TextButton } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { Initial } from '../profiles/Initial';
import { useProfiles } from '../profiles/use-profiles';
import { JobProgress } from './JobProgress';
import { useJob } from './use-job';

function Contents({ backup: { createdAt, profiles, recordings } }: { backup: Backup }) {
  const { t } = useTranslation();
  const { nameOf } = useProfiles();
  const audio = t(recordings.length > 0 ? 'backup.hasRecordings' : 'backup.noRecordings');
  return (
    <View>
      <Text variant="detail" colour="muted">
        {pair(dayAndTime(createdAt), audio)}
      </Text>
      {profiles.map((profile) => {
        const recitations = t('backup.recitations', { count: profile.recitations });
        if (profiles.length === 1 && !profile.name) return <Row key={profile.id} title={recitations} />;
        const name = nameOf(profile);
        return <Row key={profile.id} title={name} detail={recitations} leading={<Initial name={name} />} />;
      })}
    </View>
  );
}

export function RestoreSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { exchange, household } = useServices();
  const attempt = useAttempt();
  const show = useToast();
  const { percent, failure, run } = useJob();
  const [file, setFile] = useState<PickedFile>();
  const [backup, setBackup] = useState<Backup>();
  const [replacing, setReplacing] = useState(false);
  useEffect(() => file?.release, [file]);

  async function choose() {
    const picked = await exchange.pick();
    if (!picked) return;
    setFile(picked);
    run((onProgress) => household.readBackup(picked, onProgress).then(setBackup));
  }

  const restore = (chosen: Backup, mode: RestoreMode) =>
    run(async (onProgress) => {
      await household.restore(chosen, mode, onProgress);
      show(t('backup.restored'));
      onClose();
    });

  function actions() {
    if (percent !== null)
      return <JobProgress label={t(backup ? 'backup.restoring' : 'backup.checking')} done={percent} />;
    if (!backup) return <Button label={t('backup.choose')} onPress={() => attempt(choose())} />;
    return replacing ? (
      <>
        <Button kind="danger" label={t('backup.replaceConfirm')} onPress={() => restore(backup, 'replace')} />
        <Button kind="secondary" label={t('common.cancel')} onPress={() => setReplacing(false)} />
      </>
    ) : (
      <>
        <Button label={t('backup.add')} onPress={() => restore(backup, 'add')} />
        <TextButton label={t('backup.replace')} onPress={() => setReplacing(true)} />
      </>
    );
  }

  return (
    <Sheet title={t(replacing ? 'backup.replaceTitle' : 'backup.restoreTitle')} onClose={onClose}>
      {backup && <Contents backup={backup} />}
      <Text colour="muted">
        {t(!backup ? 'backup.restoreAbout' : replacing ? 'backup.replaceAbout' : 'backup.addAbout')}
      </Text>
      {failure && <Notice problem message={t('backup.refused', { reason: t(`failure.${failure}`) })} />}
      {actions()}
    </Sheet>
  );
}
