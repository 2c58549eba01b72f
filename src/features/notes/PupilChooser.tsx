import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { pair } from '../../i18n/format';
import { useAttempt, useServices } from '../../state/hooks';
import type { Note } from '../../storage';
import { TextButton } from '../../ui/Button';
import { ProfileChooser } from '../profiles/ProfileChooser';
import { usePupilName } from './use-notes';

interface Props {
  notes: readonly Note[];
  onClose: () => void;
  onChosen?: () => void;
}

export function PupilChooser({ notes, onClose, onChosen }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { household } = useServices();
  const attempt = useAttempt();
  const ids = notes.map(({ id }) => id);

  function choose(profileId: string | null) {
    attempt(household.notes.correct(ids, { profileId }));
    onClose();
    onChosen?.();
  }

  function addPupils() {
    onClose();
    navigation.navigate('AddPupils');
  }

  return (
    <ProfileChooser
      title={t(notes.length > 1 ? 'notes.whoseAreThey' : 'notes.whoseIsIt')}
      chosenId={notes.length === 1 ? notes[0]!.profileId : null}
      onChoose={({ id }) => choose(id)}
      onClose={onClose}
    >
      <TextButton icon="plus" label={t('notes.addPupils')} onPress={addPupils} />
      {notes.some(({ profileId }) => profileId) && (
        <TextButton label={t('notes.nobody')} onPress={() => choose(null)} />
      )}
    </ProfileChooser>
  );
}

/** Names the note's pupil, and changes it. */
export function PupilButton({ note }: { note: Note }) {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const label = usePupilName(note.profileId) ?? t('notes.whose');
  return (
    <>
      <TextButton
        icon="profile"
        label={label}
        spokenLabel={pair(label, note.fileName)}
        onPress={() => setChoosing(true)}
      />
      {choosing && <PupilChooser notes={[note]} onClose={() => setChoosing(false)} />}
    </>
  );
}
