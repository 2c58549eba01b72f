import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../state/hooks';
import { Notice } from '../../ui/Notice';
import { useChecker } from './use-notes';

/** Why no note is being checked, if something has stopped that. */
export function CheckerNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { noteChecker } = useServices();
  const failure = useChecker((state) => state.failure);
  if (!failure) return null;
  const action =
    failure === 'model-missing' || failure === 'model-damaged'
      ? { label: t('download.start'), onPress: () => navigation.navigate('Download') }
      : { label: t('common.retry'), onPress: () => noteChecker.start() };
  return <Notice problem message={t(`failure.${failure}`)} actions={[action]} />;
}
