import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttempt, useServices } from '../../state/hooks';
import type { IconName } from '../../ui/Icon';
import { Notice } from '../../ui/Notice';

interface Props {
  icon: IconName;
  message: string;
  /** A page cannot open the browser's settings, so it says where they are. */
  browserHelp: string;
}

export function PermissionNotice({ icon, message, browserHelp }: Props) {
  const { t } = useTranslation();
  const { device } = useServices();
  const attempt = useAttempt();
  const [opened, setOpened] = useState(true);
  const open = () => attempt(device.openSettings().then(setOpened));
  return (
    <Notice
      problem
      icon={icon}
      message={opened ? message : `${message}\n\n${browserHelp}`}
      actions={[{ label: t('common.openSettings'), onPress: open }]}
    />
  );
}
