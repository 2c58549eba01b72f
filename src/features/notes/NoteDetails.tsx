import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { localDay } from '../../platform/local-time';
import { earliestNoteDay } from '../../recording/voice-note';
import { useAttempt, useMushaf, useServices } from '../../state/hooks';
import { needsChecking, type Note } from '../../storage';
import { IconButton, TextButton } from '../../ui/Button';
import { DateField } from '../../ui/DateField';
import { NextRow, Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { InFixedBar, Text } from '../../ui/Text';
import { column, space } from '../../ui/theme';
import { isolated } from '../profiles/use-profiles';
import { nameOfSpans } from '../recite/wording';
import { DeleteNotes } from './DeleteNotes';
import { PupilButton } from './PupilChooser';

function CorrectionSheet({ note, onClose }: { note: Note; onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { notes } = useServices().household;
  const attempt = useAttempt();
  const mushaf = useMushaf();
  const [today] = useState(() => localDay(Date.now()));

  function namePassage() {
    onClose();
    navigation.navigate('Picker', { purpose: 'note' });
  }

  return (
    <Sheet title={t('notes.correct')} onClose={onClose}>
      <Text variant="detail" colour="muted">
        {isolated(note.fileName)}
      </Text>
      <View>
        <Row
          title={t('notes.date')}
          trailing={
            <DateField
              label={t('notes.date')}
              value={note.day}
              earliest={earliestNoteDay(localDay(note.addedAt))}
              latest={today}
              onChange={(day) => attempt(notes.correct([note.id], { day }))}
            />
          }
        />
        {!needsChecking(note) && (
          <NextRow
            title={t('notes.passage')}
            detail={note.summary ? nameOfSpans(note.summary.spans, mushaf) : undefined}
            onPress={namePassage}
          />
        )}
      </View>
    </Sheet>
  );
}

/** The bar under a note's title: whose it is, and the ways to correct or delete it. */
export function NoteDetails({ note }: { note: Note }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [sheet, setSheet] = useState<'correct' | 'delete'>();
  const close = () => setSheet(undefined);
  return (
    <View style={[column, styles.bar]}>
      <InFixedBar value>
        <View style={styles.pupil}>
          <PupilButton note={note} />
        </View>
        <TextButton icon="calendar" label={t('notes.correct')} onPress={() => setSheet('correct')} />
        <IconButton icon="delete" colour="wrong" label={t('common.delete')} onPress={() => setSheet('delete')} />
      </InFixedBar>
      {sheet === 'correct' && <CorrectionSheet note={note} onClose={close} />}
      {sheet === 'delete' && (
        <DeleteNotes ids={[note.id]} onClose={close} onDeleted={() => navigation.isFocused() && navigation.goBack()} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingStart: space.lg, paddingEnd: space.xs },
  pupil: { flex: 1, flexDirection: 'row' },
});
