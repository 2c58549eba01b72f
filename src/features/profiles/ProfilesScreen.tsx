import { useTranslation } from 'react-i18next';
import { MAX_PROFILES } from '../../storage';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { NextRow } from '../../ui/Row';
import { Body, Dock, Header, Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import type { ScreenProps } from '../routes';
import { Initial } from './Initial';
import { useProfiles } from './use-profiles';

export function ProfilesScreen({ navigation }: ScreenProps<'Profiles'>) {
  const { t } = useTranslation();
  const { profiles, current, nameOf } = useProfiles();
  return (
    <Screen>
      <Header title={t('profiles.title')} onBack={navigation.goBack} />
      <Body>
        {profiles.map((profile) => (
          <NextRow
            key={profile.id}
            title={nameOf(profile)}
            detail={profile.id === current.id ? t('profiles.inUse') : undefined}
            leading={<Initial name={nameOf(profile)} current={profile.id === current.id} />}
            onPress={() => navigation.navigate('Profile', { id: profile.id })}
          />
        ))}
        <Text variant="detail" colour="muted" style={{ paddingTop: space.lg }}>
          {t('profiles.about')}
        </Text>
      </Body>
      <Dock>
        {profiles.length < MAX_PROFILES ? (
          <Button icon="plus" label={t('profiles.add')} onPress={() => navigation.navigate('AddProfile')} />
        ) : (
          <Notice message={t('failure.too-many-profiles')} />
        )}
      </Dock>
    </Screen>
  );
}
