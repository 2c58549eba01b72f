import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { MAX_PROFILES } from '../../storage';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { NextRow } from '../../ui/Row';
import { Dock, Header, listContent, Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import type { ScreenProps } from '../routes';
import { Initial } from './Initial';
import { useProfileSearch } from './use-profile-search';
import { useProfiles } from './use-profiles';

export function ProfilesScreen({ navigation }: ScreenProps<'Profiles'>) {
  const { t } = useTranslation();
  const { profiles, current } = useProfiles();
  const { found, searchBar, nobodyFound } = useProfileSearch();
  return (
    <Screen>
      <Header title={t('profiles.title')} onBack={navigation.goBack} />
      {searchBar}
      <FlatList
        data={found}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={listContent}
        renderItem={({ item: { id, name } }) => (
          <NextRow
            title={name}
            detail={id === current.id ? t('profiles.inUse') : undefined}
            leading={<Initial name={name} current={id === current.id} />}
            onPress={() => navigation.navigate('Profile', { id })}
          />
        )}
        ListEmptyComponent={nobodyFound}
        ListFooterComponent={
          <Text variant="detail" colour="muted" style={{ paddingTop: space.lg }}>
            {t('profiles.about')}
          </Text>
        }
      />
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
