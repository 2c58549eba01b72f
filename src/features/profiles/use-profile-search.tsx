import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { searchProfiles, type Profile } from '../../storage';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { SearchBar } from '../common/SearchBar';
import { useProfiles } from './use-profiles';

/** The search box appears from this many profiles. Fewer fit on one screen. */
const SEARCH_FROM = 7;

/** The profiles that match what has been typed, with the names that screens show, and the parts to draw around them. */
export function useProfileSearch() {
  const { t } = useTranslation();
  const { profiles, nameOf } = useProfiles();
  const [typed, setTyped] = useState('');
  const named = profiles.map((profile): Profile => ({ ...profile, name: nameOf(profile) }));
  const label = t('profiles.search');
  return {
    found: searchProfiles(named, typed),
    searchBar: (profiles.length >= SEARCH_FROM || typed !== '') && (
      <SearchBar aria-label={label} placeholder={label} value={typed} onChangeText={setTyped} />
    ),
    nobodyFound: (
      <Text role="status" colour="muted" centred style={{ padding: space.xl }}>
        {t('profiles.nobodyFound')}
      </Text>
    ),
  };
}
