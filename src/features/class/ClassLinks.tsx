import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { NextRow } from '../../ui/Row';
import { LinkRow } from '../common/LinkRow';
import { useProfiles } from '../profiles/use-profiles';

/** For Settings. */
export function TeachRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <NextRow title={t('class.teach')} detail={t('class.teachDetail')} onPress={() => navigation.navigate('Class')} />
  );
}

/** For Today. With one profile it draws nothing. */
export function ClassLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { profiles } = useProfiles();
  if (profiles.length < 2) return null;
  return (
    <LinkRow
      icon="table"
      title={t('class.title')}
      detail={t('class.detail')}
      onPress={() => navigation.navigate('Class')}
    />
  );
}
