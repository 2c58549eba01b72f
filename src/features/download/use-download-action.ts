import { useTranslation } from 'react-i18next';
import type { DownloadStatus, ModelKind } from '../../media';
import { useAppSelector, useAttempt, useServices } from '../../state/hooks';
import type { Action } from '../../ui/Button';

export function useDownloadAction(kind: ModelKind): Action | null {
  const { models } = useServices();
  const status = useAppSelector(({ downloads }) => downloads[kind]);
  return useNextAction(status, { download: () => models.download(kind), pause: () => models.pause(kind) });
}

/** The next thing that can be done about a download. */
export function useNextAction(
  { state, updateAvailable }: DownloadStatus,
  steps: Record<'download' | 'pause', () => Promise<void>>,
): Action | null {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const download = () => attempt(steps.download());
  switch (state) {
    case 'absent':
      return { label: t('download.start'), icon: 'download', onPress: download };
    case 'downloading':
      return { label: t('download.pause'), icon: 'pause', onPress: () => attempt(steps.pause()) };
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
