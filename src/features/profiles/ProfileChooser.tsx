import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { Profile } from '../../storage';
import { TextButton } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { space } from '../../ui/theme';
import { Initial } from './Initial';
import { useProfileSearch } from './use-profile-search';

/** A sheet draws all its rows at once. */
const ROWS_AT_FIRST = 40;

interface Props {
  title: string;
  chosenId?: string | null;
  /** The caller closes the sheet. */
  onChoose: (profile: Profile) => void;
  onClose: () => void;
  /** Goes under the list. */
  children?: ReactNode;
}

export function ProfileChooser({ title, chosenId, onChoose, onClose, children }: Props) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const { found, searchBar, nobodyFound } = useProfileSearch();
  const [showAll, setShowAll] = useState(false);
  const shown = showAll ? found : found.slice(0, ROWS_AT_FIRST);
  return (
    <Sheet title={title} onClose={onClose}>
      {searchBar && <View style={{ marginHorizontal: -space.gutter, marginVertical: -space.md }}>{searchBar}</View>}
      {/* The sheet keeps its height as the list narrows, so that the search box stays where it is. */}
      <View style={searchBar && { minHeight: height }}>
        {found.length === 0 && nobodyFound}
        <View role="radiogroup" aria-label={title}>
          {shown.map((profile) => (
            <Row
              key={profile.id}
              role="radio"
              aria-checked={profile.id === chosenId}
              title={profile.name}
              leading={<Initial name={profile.name} current={profile.id === chosenId} />}
              trailing={profile.id === chosenId && <Icon name="check" colour="accent" />}
              onPress={() => onChoose(profile)}
            />
          ))}
        </View>
        {shown.length < found.length && (
          <TextButton icon="down" label={t('profiles.showAll')} onPress={() => setShowAll(true)} />
        )}
        {children}
      </View>
    </Sheet>
  );
}
