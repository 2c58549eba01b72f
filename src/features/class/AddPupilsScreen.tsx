import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { number } from '../../i18n/format';
import { useAttempt, useServices } from '../../state/hooks';
import { useRoomLeftQuery } from '../../state/queries';
import { MAX_NAME_LENGTH, MAX_PROFILES, parseNameList, type NameList } from '../../storage';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Row, SectionTitle } from '../../ui/Row';
import { Body, Dock, Header, Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { UnsavedGuard } from '../common/UnsavedGuard';
import { NameField } from '../profiles/NameField';
import { isolated, useProfiles } from '../profiles/use-profiles';
import type { ScreenProps } from '../routes';

function Preview({ names, skipped }: NameList) {
  const { t } = useTranslation();
  return (
    <>
      {skipped.length > 0 && <SectionTitle title={t('pupils.leftOut')} detail={number(skipped.length)} />}
      {skipped.slice(0, MAX_PROFILES).map(({ text, reason }, index) => (
        <Row
          key={index}
          title={text.slice(0, 2 * MAX_NAME_LENGTH)}
          detail={t(`pupils.reasons.${reason}`, { most: MAX_NAME_LENGTH })}
          colour="muted"
        />
      ))}
      {names.length > 0 && (
        <>
          <SectionTitle title={t('pupils.toAdd')} detail={number(names.length)} />
          <Text style={{ paddingTop: space.sm }}>{names.slice(0, MAX_PROFILES).map(isolated).join('\n')}</Text>
        </>
      )}
    </>
  );
}

export function AddPupilsScreen({ navigation }: ScreenProps<'AddPupils'>) {
  const { t } = useTranslation();
  const { household } = useServices();
  const attempt = useAttempt();
  const { profiles } = useProfiles();
  const { data: room = MAX_PROFILES } = useRoomLeftQuery();
  const [typed, setTyped] = useState('');
  const [saving, setSaving] = useState(false);
  const previewed = useDeferredValue(typed);
  const list = useMemo(
    () =>
      parseNameList(
        previewed,
        profiles.map(({ name }) => name),
      ),
    [previewed, profiles],
  );
  const count = list.names.length;

  function add() {
    setSaving(true);
    attempt(
      household
        .addMany(list.names)
        .then(navigation.goBack)
        .finally(() => setSaving(false)),
    );
  }

  return (
    <Screen>
      <Header title={t('class.add')} onBack={navigation.goBack} />
      <Body>
        <Text colour="muted" style={{ paddingTop: space.lg }}>
          {t('pupils.about')}
        </Text>
        <NameField multiline label={t('pupils.names')} value={typed} onChangeText={setTyped} problem={null} />
        {!saving && <Preview {...list} />}
      </Body>
      <Dock>
        {count > room && !saving && <Notice problem message={t('pupils.noRoom', { room, most: MAX_PROFILES })} />}
        <Button
          label={count > 0 ? t('pupils.add', { count }) : t('class.add')}
          busy={saving}
          disabled={count === 0 || count > room || previewed !== typed}
          onPress={add}
        />
      </Dock>
      <UnsavedGuard unsaved={!saving && typed.trim() !== ''} message={t('pupils.unsaved')} />
    </Screen>
  );
}
