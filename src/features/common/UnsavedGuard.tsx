import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Confirm } from '../../ui/Sheet';

/** Asks before its screen is left, for as long as there is something unsaved on it. */
export function UnsavedGuard({ unsaved, message }: { unsaved: boolean; message: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));
  return leaving ? (
    <Confirm
      title={t('known.leaveTitle')}
      message={message}
      confirmLabel={t('known.leave')}
      onConfirm={() => navigation.dispatch(leaving)}
      onClose={() => setLeaving(undefined)}
    />
  ) : null;
}
