import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAttempt, useServices } from '../../state/hooks';
import { TextButton } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { Initial } from './Initial';
import { useProfiles } from './use-profiles';

function WhoIsReciting({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { household } = useServices();
  const attempt = useAttempt();
  const { profiles, current, nameOf } = useProfiles();

  function manage() {
    onClose();
    navigation.navigate('Profiles');
  }

  return (
    <Sheet title={t('profiles.who')} onClose={onClose}>
      <View role="radiogroup" aria-label={t('profiles.who')}>
        {profiles.map((profile) => (
          <Row
            key={profile.id}
            role="radio"
            aria-checked={profile.id === current.id}
            title={nameOf(profile)}
            leading={<Initial name={nameOf(profile)} current={profile.id === current.id} />}
            trailing={profile.id === current.id && <Icon name="check" colour="accent" />}
            // The sheet stays until the switch is made, so that no take can begin under the wrong name.
            onPress={() => attempt(household.switchTo(profile.id).finally(onClose))}
          />
        ))}
      </View>
      <TextButton label={t('profiles.manage')} onPress={manage} />
    </Sheet>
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
