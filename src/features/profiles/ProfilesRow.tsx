import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { useProfiles } from './use-profiles';

export function ProfilesRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { profiles, current } = useProfiles();
  const inUse = profiles.length > 1 || current.name !== '';
  return (
    <Row
      title={t(inUse ? 'profiles.title' : 'profiles.add')}
      detail={t(inUse ? 'profiles.manage' : 'profiles.addDetail')}
      trailing={<Icon name="next" colour="muted" />}
      onPress={() => navigation.navigate(inUse ? 'Profiles' : 'AddProfile')}
    />
  );
}
