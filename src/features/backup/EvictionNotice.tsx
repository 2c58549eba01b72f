import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { homeScreen } from '../../platform/home-screen';
import type { EvictionRisk } from '../../services/eviction-guard';
import { useAttempt, useServices } from '../../state/hooks';
import type { Action } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { BackupSheet } from './BackupSheet';

export function EvictionNotice({ risk, onChange }: { risk: EvictionRisk; onChange: () => void }) {
  const { t } = useTranslation();
  const { evictionGuard } = useServices();
  const attempt = useAttempt();
  const [backingUp, setBackingUp] = useState(false);
  const { unsaved, installation } = risk;

  const message: string[] = [t('backup.atRisk', { number: unsaved })];
  if (installation !== 'installed')
    message.push(t(homeScreen() === 'outside' ? 'backup.installOnIos' : 'backup.installAbout'));
  const actions: Action[] = [{ label: t('backup.title'), onPress: () => setBackingUp(true) }];
  if (installation === 'offered')
    actions.push({ label: t('backup.install'), onPress: () => attempt(evictionGuard.install().then(onChange)) });
  actions.push({ label: t('backup.later'), onPress: () => attempt(evictionGuard.remindLater().then(onChange)) });

  function closeSheet() {
    setBackingUp(false);
    onChange();
  }

  return (
    <>
      <Notice icon="warning" message={message.join(' ')} actions={actions} />
      {backingUp && <BackupSheet onClose={closeSheet} />}
    </>
  );
}
