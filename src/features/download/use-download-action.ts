import { useTranslation } from 'react-i18next';
import { useAppSelector, useAttempt, useServices } from '../../app/state/hooks';
import type { ModelKind } from '../../media';
import type { Action } from '../../ui/Button';

/** The next thing that can be done about a model's download. */
export function useDownloadAction(kind: ModelKind): Action | null {
  const { t } = useTranslation();
  const { models } = useServices();
  const attempt = useAttempt();
  const { state, updateAvailable } = useAppSelector(({ downloads }) => downloads[kind]);
  const download = () => attempt(models.download(kind));
  switch (state) {
    case 'absent':
      return { label: t('download.start'), icon: 'download', onPress: download };
    case 'downloading':
      return { label: t('download.pause'), icon: 'pause', onPress: () => attempt(models.pause(kind)) };
    case 'paused':
      return { label: t('download.resume'), icon: 'play', onPress: download };
    case 'failed':
      return { label: t('download.retry'), icon: 'retry', onPress: download };
    case 'ready':
      return updateAvailable ? { label: t('settings.update'), icon: 'download', onPress: download } : null;
    case 'verifying':
      return null;
  }
}
