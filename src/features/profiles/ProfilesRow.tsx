import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { NextRow } from '../../ui/Row';
import { useProfiles } from './use-profiles';

export function ProfilesRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { profiles, current } = useProfiles();
  const inUse = profiles.length > 1 || current.name !== '';
  return (
    <NextRow
      title={t(inUse ? 'profiles.title' : 'profiles.add')}
      detail={t(inUse ? 'profiles.manage' : 'profiles.addDetail')}
      onPress={() => navigation.navigate(inUse ? 'Profiles' : 'AddProfile')}
    />
  );
}
