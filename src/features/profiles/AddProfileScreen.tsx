import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttempt, useServices } from '../../state/hooks';
import { nameProblem } from '../../storage';
import { Button } from '../../ui/Button';
import { Body, Dock, Header, Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { UnsavedGuard } from '../common/UnsavedGuard';
import type { ScreenProps } from '../routes';
import { NameField } from './NameField';
import { useProfiles } from './use-profiles';

export function AddProfileScreen({ navigation }: ScreenProps<'AddProfile'>) {
  const { t } = useTranslation();
  const { household } = useServices();
  const attempt = useAttempt();
  const { profiles } = useProfiles();
  // Whoever has used the app so far needs a name too, now that there will be two.
  const [unnamed] = useState(() => profiles.find((profile) => profile.name === ''));
  const [firstName, setFirstName] = useState('');
  const [name, setName] = useState('');
  const [stage, setStage] = useState<'typing' | 'correcting' | 'saving'>('typing');

  const taken = profiles.filter(({ id }) => id !== unnamed?.id).map((profile) => profile.name);
  const firstProblem = unnamed ? nameProblem(firstName, taken) : null;
  const problem = nameProblem(name, [...taken, firstName]);

  async function save() {
    if (unnamed) await household.rename(unnamed.id, firstName);
    await household.add(name);
    navigation.popTo('Tabs', { screen: 'today' });
  }

  function submit() {
    if (stage === 'saving') return;
    if (firstProblem || problem) return setStage('correcting');
    setStage('saving');
    attempt(save().finally(() => setStage('typing')));
  }

  return (
    <Screen>
      <Header title={t('profiles.add')} onBack={navigation.goBack} />
      <Body>
        <Text colour="muted" style={{ paddingTop: space.lg }}>
          {t('profiles.about')}
        </Text>
        {unnamed && (
          <NameField
            label={t('profiles.firstName')}
            value={firstName}
            onChangeText={setFirstName}
            problem={stage === 'correcting' ? firstProblem : null}
          />
        )}
        <NameField
          label={t('profiles.newName')}
          value={name}
          onChangeText={setName}
          onSubmitEditing={submit}
          problem={stage === 'correcting' ? problem : null}
        />
      </Body>
      <Dock>
        <Button label={t('profiles.create')} busy={stage === 'saving'} onPress={submit} />
      </Dock>
      <UnsavedGuard unsaved={stage !== 'saving' && (name + firstName).trim() !== ''} message={t('profiles.unsaved')} />
    </Screen>
  );
}
