import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { fileSize } from '../../i18n/format';
import { eraseAll } from '../../services/erase';
import { useAttempt, useServices, useToast } from '../../state/hooks';
import { useSpaceQuery, useTotalsQuery } from '../../state/queries';
import { Button } from '../../ui/Button';
import { Choices } from '../../ui/Choices';
import { NextRow, Row, SectionTitle } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { SwitchRow } from '../../ui/SwitchRow';
import { Text } from '../../ui/Text';
import { BackupSheet } from '../backup/BackupSheet';
import { LossSheet } from '../backup/LossSheet';
import { RestoreSheet } from '../backup/RestoreSheet';
import { TeachRow } from '../class/ClassLinks';
import { InboxSpaceRow } from '../notes/InboxSpaceRow';
import { ProfilesRow } from '../profiles/ProfilesRow';
import { isolated, useProfiles } from '../profiles/use-profiles';

const AGES_IN_DAYS = [90, 30, 7, 0];

function RemoveAudio({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { household, library } = useServices();
  const attempt = useAttempt();
  const show = useToast();
  const [olderThanDays, setOlderThanDays] = useState(90);
  const [everyProfile, setEveryProfile] = useState(false);
  const { shownName } = useProfiles();
  const { data: own } = useSpaceQuery();

  async function remove() {
    onClose();
    const freed = await (everyProfile ? household : library).removeAudio({ olderThanDays });
    show(freed ? t('settings.freed', { size: fileSize(freed) }) : t('settings.nothingToRemove'));
  }

  return (
    <Sheet title={t('settings.removeAudio')} onClose={onClose}>
      <Text colour="muted">{t('settings.removeAudioQuestion')}</Text>
      <Text variant="strong">{t('settings.olderThan')}</Text>
      <Choices
        label={t('settings.olderThan')}
        options={AGES_IN_DAYS.map((count) => ({
          value: count,
          label: count ? t('settings.days', { count }) : t('settings.anyAge'),
        }))}
        value={olderThanDays}
        onChange={setOlderThanDays}
      />
      {shownName && (
        <SwitchRow
          title={t('settings.everyProfile')}
          detail={t('settings.onlyProfile', { name: isolated(shownName), size: fileSize(own?.audioBytes ?? 0) })}
          value={everyProfile}
          onChange={setEveryProfile}
        />
      )}
      <Button kind="danger" label={t('settings.remove')} onPress={() => attempt(remove())} />
    </Sheet>
  );
}

export function DataSettings() {
  const { t } = useTranslation();
  const services = useServices();
  const { profiles } = useProfiles();
  const show = useToast();
  const { data: used } = useTotalsQuery();
  const [sheet, setSheet] = useState<'backup' | 'restore' | 'audio' | 'erase'>();
  const close = () => setSheet(undefined);
  return (
    <>
      <SectionTitle title={t('settings.data')} />
      <ProfilesRow />
      <TeachRow />
      <NextRow title={t('backup.title')} detail={t('backup.detail')} onPress={() => setSheet('backup')} />
      <NextRow
        title={t('backup.restoreTitle')}
        detail={t('backup.restoreDetail')}
        onPress={() => setSheet('restore')}
      />
      <Row
        title={t(profiles.length > 1 ? 'settings.spaceOfAll' : 'settings.space')}
        detail={used && t('settings.spaceUsed', { count: used.recordings, size: fileSize(used.audioBytes) })}
      />
      <InboxSpaceRow />
      {Boolean(used?.recordings) && (
        <NextRow
          title={t('settings.removeAudio')}
          detail={t('settings.removeAudioDetail')}
          onPress={() => setSheet('audio')}
        />
      )}
      <NextRow
        title={t('settings.erase')}
        detail={t('settings.eraseDetail')}
        colour="wrong"
        onPress={() => setSheet('erase')}
      />
      {sheet === 'backup' && <BackupSheet onClose={close} />}
      {sheet === 'restore' && <RestoreSheet onClose={close} />}
      {sheet === 'audio' && <RemoveAudio onClose={close} />}
      {sheet === 'erase' && (
        <LossSheet
          title={t('settings.eraseTitle')}
          message={t('settings.eraseMessage')}
          confirmLabel={t('settings.eraseConfirm')}
          onConfirm={() => eraseAll(services).then(() => show(t('settings.erased')))}
          onClose={close}
        />
      )}
    </>
  );
}
