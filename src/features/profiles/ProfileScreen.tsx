import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttempt, useServices } from '../../state/hooks';
import { nameProblem } from '../../storage';
import { Button } from '../../ui/Button';
import { NextRow } from '../../ui/Row';
import { Body, Dock, Header, Screen } from '../../ui/Screen';
import { LossSheet } from '../backup/LossSheet';
import { UnsavedGuard } from '../common/UnsavedGuard';
import type { ScreenProps } from '../routes';
import { NameField } from './NameField';
import { isolated, useProfiles } from './use-profiles';

export function ProfileScreen({ navigation, route: { params } }: ScreenProps<'Profile'>) {
  const { t } = useTranslation();
  const { household, outbox } = useServices();
  const attempt = useAttempt();
  const { profiles, nameOf } = useProfiles();
  const profile = profiles.find(({ id }) => id === params.id);
  const [name, setName] = useState(profile?.name ?? '');
  const [correcting, setCorrecting] = useState(false);
  const [saving, setSaving] = useState(false);
  const [deleting, setDeleting] = useState(false);

  const others = profiles.filter(({ id }) => id !== params.id).map((other) => other.name);
  const problem = nameProblem(name, others);

  async function remove(id: string) {
    // The app's copies of what was shared hold this profile too.
    await outbox.empty();
    await household.remove(id);
    navigation.goBack();
  }

  function save() {
    if (problem) return setCorrecting(true);
    setSaving(true);
    attempt(
      household
        .rename(params.id, name)
        .then(navigation.goBack)
        .finally(() => setSaving(false)),
    );
  }

  return (
    <Screen>
      <Header title={t('profiles.edit')} onBack={navigation.goBack} />
      {profile && (
        <>
          <Body>
            <NameField
              label={t('profiles.name')}
              value={name}
              onChangeText={setName}
              onSubmitEditing={save}
              problem={correcting ? problem : null}
            />
            {others.length > 0 && (
              <NextRow title={t('profiles.delete')} colour="wrong" onPress={() => setDeleting(true)} />
            )}
          </Body>
          <Dock>
            <Button label={t('profiles.save')} busy={saving} onPress={save} />
          </Dock>
          <UnsavedGuard unsaved={!saving && name !== profile.name} message={t('profiles.unsaved')} />
          {deleting && (
            <LossSheet
              title={t('profiles.deleteTitle', { name: isolated(nameOf(profile)) })}
              message={t('profiles.deleteMessage')}
              confirmLabel={t('common.delete')}
              onConfirm={() => remove(profile.id)}
              onClose={() => setDeleting(false)}
            />
          )}
        </>
      )}
    </Screen>
  );
}
