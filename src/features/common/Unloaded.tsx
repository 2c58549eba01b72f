import { useTranslation } from 'react-i18next';
import type { SerializedError } from '@reduxjs/toolkit';
import type { FailureCode } from '../../platform/failure';
import { Loading, Message } from '../../ui/Message';

interface Props {
  query: { error?: FailureCode | SerializedError; refetch: () => unknown };
}

/** Shown in place of a query's data while it loads, or after it has failed. */
export function Unloaded({ query: { error, refetch } }: Props) {
  const { t } = useTranslation();
  if (!error) return <Loading />;
  return (
    <Message
      icon="warning"
      title={t('common.couldNotLoad')}
      detail={t(`failure.${typeof error === 'string' ? error : 'unknown'}`)}
      action={{ label: t('common.retry'), onPress: () => void refetch() }}
    />
  );
}
