import { useTranslation } from 'react-i18next';
import type { FailureCode } from '../../platform/failure';
import { Notice } from '../../ui/Notice';
import { PermissionNotice } from '../common/PermissionNotice';

/** Why the sitting did not start, or came to nothing. */
export function ProblemNotice({ problem }: { problem: string }) {
  const { t } = useTranslation();
  if (problem === 'unclear') return <Notice problem message={t('recite.unclear')} />;
  const message = t(`failure.${problem as FailureCode}`);
  if (problem !== 'microphone-denied') return <Notice problem message={message} />;
  return <PermissionNotice icon="microphoneOff" message={message} browserHelp={t('recite.allowInBrowser')} />;
}
