import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isDone } from '../../storage';
import { Notice } from '../../ui/Notice';
import { space } from '../../ui/theme';
import { useNotes } from './use-notes';

/** On Today, for as long as notes wait. */
export function NotesNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const number = useNotes().filter((note) => note.status !== 'failed' && !isDone(note)).length;
  if (number === 0) return null;
  return (
    <View style={{ paddingTop: space.lg }}>
      <Notice
        icon="voice"
        message={t('notes.awaiting', { number })}
        actions={[{ label: t('notes.open'), onPress: () => navigation.navigate('Notes') }]}
      />
    </View>
  );
}
