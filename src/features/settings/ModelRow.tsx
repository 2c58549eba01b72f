import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { fileSize, localDigits, pair } from '../../i18n/format';
import type { ModelKind } from '../../media';
import { useAppSelector, useAttempt, useServices, useSettings } from '../../state/hooks';
import { IconButton, TextButton } from '../../ui/Button';
import { Row } from '../../ui/Row';
import { Confirm } from '../../ui/Sheet';
import { space } from '../../ui/theme';
import { DownloadProgress } from '../download/DownloadProgress';
import { useDownloadAction } from '../download/use-download-action';

export function ModelRow({ kind }: { kind: ModelKind }) {
  const { t } = useTranslation();
  const { models } = useServices();
  const attempt = useAttempt();
  const [{ checkEndings }, updateSettings] = useSettings();
  const status = useAppSelector(({ downloads }) => downloads[kind]);
  const action = useDownloadAction(kind);
  const [deleting, setDeleting] = useState(false);
  const { state, installed, offered, bytesDone } = status;
  const model = t(`settings.modelNames.${kind}`);
  const shownBesideSwitch = kind === 'endings' && checkEndings && !installed;

  function detail() {
    if (installed)
      return t('settings.modelInstalled', {
        version: localDigits(installed.version),
        size: fileSize(installed.sizeBytes),
      });
    return offered ? pair(t('settings.modelAbsent'), fileSize(offered.sizeBytes)) : t('settings.modelAbsent');
  }

  function remove() {
    attempt(models.remove(kind));
    if (kind === 'endings') updateSettings({ checkEndings: false });
  }

  return (
    <>
      <Row
        title={model}
        detail={detail()}
        trailing={
          <>
            {action && (
              <TextButton
                label={action.label}
                spokenLabel={t('settings.modelAction', { action: action.label, model })}
                onPress={action.onPress}
              />
            )}
            {(installed !== null || bytesDone > 0) && (
              <IconButton
                icon="delete"
                colour="muted"
                label={t('settings.modelAction', { action: t('common.delete'), model })}
                onPress={() => setDeleting(true)}
              />
            )}
          </>
        }
      />
      {state !== 'absent' && state !== 'ready' && !shownBesideSwitch && (
        <View style={{ paddingTop: space.md }}>
          <DownloadProgress kind={kind} status={status} />
        </View>
      )}
      {deleting && (
        <Confirm
          title={t('settings.deleteModelTitle')}
          message={t(`settings.deleteModel.${kind}`)}
          confirmLabel={t('common.delete')}
          onConfirm={remove}
          onClose={() => setDeleting(false)}
        />
      )}
    </>
  );
}
