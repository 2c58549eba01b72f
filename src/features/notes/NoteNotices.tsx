import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Library, Note, Recitation } from '../../storage';
import { Notice } from '../../ui/Notice';
import { column } from '../../ui/theme';
import { PAGE_MARGIN } from '../mushaf/geometry';
import { useAmendNote } from './note-queries';
import { LIMITS } from './wording';

/** The first thing about a note that its marks do not show. */
export function NoteNotices({ note, parts }: { note: Note; parts: readonly Recitation[] }) {
  const { t } = useTranslation();
  const amend = useAmendNote(note.id);
  const offer = (message: string, label: string, change: (library: Library) => Promise<unknown>) => (
    <Notice message={message} actions={[{ label, onPress: () => amend(change) }]} />
  );

  function notice() {
    const uncounted = parts.find(({ counts }) => !counts);
    if (uncounted) {
      const message = t(uncounted.grade.otherPassage ? 'result.otherPassage' : 'result.poor');
      return offer(message, t('result.count'), (library) => library.confirm(uncounted.id));
    }
    const short = parts.find(({ grade, choices }) => grade.stoppedEarly && !choices.stoppedOnPurpose);
    if (short) {
      const shorten = (library: Library) => library.setChoices(short.id, { stoppedOnPurpose: true });
      return offer(t('notes.endsEarly'), t('notes.endThere'), shorten);
    }
    return note.problem && <Notice problem message={t(`notes.problem.${note.problem}`, LIMITS)} />;
  }

  return <View style={[column, { paddingHorizontal: PAGE_MARGIN }]}>{notice()}</View>;
}
