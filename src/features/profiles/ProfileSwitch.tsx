import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAttempt, useServices } from '../../state/hooks';
import { TextButton } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { ProfileChooser } from './ProfileChooser';
import { useProfiles } from './use-profiles';

function WhoIsReciting({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { household } = useServices();
  const attempt = useAttempt();
  const { current } = useProfiles();

  function manage() {
    onClose();
    navigation.navigate('Profiles');
  }

  return (
    <ProfileChooser
      title={t('profiles.who')}
      chosenId={current.id}
      // The sheet stays until the switch is made, so that no take can begin under the wrong name.
      onChoose={({ id }) => attempt(household.switchTo(id).finally(onClose))}
      onClose={onClose}
    >
      <TextButton label={t('profiles.manage')} onPress={manage} />
    </ProfileChooser>
  );
}

/** For the cover of Today. With one profile it draws nothing. */
export function ProfileSwitch() {
  const { t } = useTranslation();
  const { shownName } = useProfiles();
  const [open, setOpen] = useState(false);
  if (!shownName) return null;
  return (
    <>
      <Touchable
        aria-label={t('profiles.switch', { name: shownName })}
        onPress={() => setOpen(true)}
        style={styles.chip}
      >
        <Icon name="profile" colour="coverGilt" size={18} />
        <Text variant="strong" colour="onCover" style={styles.name}>
          {shownName}
        </Text>
        <Icon name="down" colour="coverGilt" size={18} />
      </Touchable>
      {open && <WhoIsReciting onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: space.sm,
    marginTop: -space.md,
    marginBottom: -space.md,
  },
  name: { flexShrink: 1 },
});
