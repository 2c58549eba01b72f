import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAttempt, useServices, useSettings } from '../../state/hooks';
import { Row, SectionTitle } from '../../ui/Row';
import { SwitchRow } from '../../ui/SwitchRow';
import { space } from '../../ui/theme';
import { TimeField } from '../../ui/TimeField';
import { PermissionNotice } from '../common/PermissionNotice';

export function ReminderSettings() {
  const { t } = useTranslation();
  const { reminders } = useServices();
  const attempt = useAttempt();
  const [{ reminderOn, reminderTime }, updateSettings] = useSettings();
  const [allowed, setAllowed] = useState(true);
  return (
    <>
      <SectionTitle title={t('settings.reminders')} />
      <SwitchRow
        title={t('settings.reminder')}
        detail={t(reminders.onlyWhileOpen ? 'settings.reminderInBrowser' : 'settings.reminderDetail')}
        value={reminderOn}
        onChange={(on) => (on ? attempt(reminders.enable().then(setAllowed)) : updateSettings({ reminderOn: false }))}
      />
      {reminderOn && (
        <Row
          title={t('settings.time')}
          trailing={
            <TimeField
              label={t('settings.reminderTime')}
              value={reminderTime}
              onChange={(time) => updateSettings({ reminderTime: time })}
            />
          }
        />
      )}
      {!allowed && (
        <View style={{ paddingTop: space.md }}>
          <PermissionNotice
            icon="bell"
            message={t('settings.reminderDenied')}
            browserHelp={t('settings.allowInBrowser')}
          />
        </View>
      )}
    </>
  );
}
