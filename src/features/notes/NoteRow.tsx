import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { dayName, pair, percent, stopwatch } from '../../i18n/format';
import { useAttempt, useMushaf, useServices } from '../../state/hooks';
import { keepsOriginal, needsChecking, type Note } from '../../storage';
import { IconButton } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { size, space } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useColours } from '../../ui/use-theme';
import { isolated } from '../profiles/use-profiles';
import { nameOfSpans } from '../recite/wording';
import { PupilButton } from './PupilChooser';
import { useChecker, useNotes, usePupilName } from './use-notes';
import { LIMITS } from './wording';

interface Props {
  note: Note;
  selected: boolean;
  onToggle: (id: string) => void;
}

export const NoteRow = memo(function NoteRow({ note, selected, onToggle }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const colours = useColours();
  const mushaf = useMushaf();
  const { id, fileName, durationMs } = note;
  const done = useChecker((state) => (state.noteId === id ? state.percent : null));
  const summary = needsChecking(note) ? null : note.summary;

  function title() {
    if (summary) return nameOfSpans(summary.spans, mushaf);
    if (done !== null) return pair(t('notes.checking'), percent(done));
    return t(note.status === 'unplaced' && !note.named ? 'notes.unplaced' : 'notes.waiting');
  }

  const result: string[] | null = summary && [
    summary.counts ? percent(summary.score) : t('history.notCounted'),
    ...(summary.mistakes > 0 ? [t('result.mistakes', { count: summary.mistakes })] : []),
    ...(summary.unsure > 0 ? [t('notes.unsure', { number: summary.unsure })] : []),
  ];
  const about = [dayName(note.day), ...(durationMs > 0 ? [stopwatch(durationMs)] : []), isolated(fileName)];

  return (
    <View style={[styles.row, { borderColor: colours.rule }]}>
      <Touchable
        role="checkbox"
        aria-checked={selected}
        aria-label={fileName}
        onPress={() => onToggle(id)}
        style={styles.leading}
      >
        <View style={[styles.box, { borderColor: colours.accent }, selected && { backgroundColor: colours.accent }]}>
          {selected && <Icon name="check" colour="onAccent" size={16} strokeWidth={2.5} />}
        </View>
      </Touchable>
      <Touchable style={styles.text} onPress={() => navigation.navigate('Note', { id })}>
        <Text variant="strong" colour={needsChecking(note) ? 'muted' : 'ink'}>
          {title()}
        </Text>
        {result && <Text variant="detail">{result.reduce(pair)}</Text>}
        <Text variant="caption" colour="muted">
          {about.reduce(pair)}
        </Text>
      </Touchable>
      <View style={styles.pupil}>
        <PupilButton note={note} />
      </View>
    </View>
  );
});

/** A file that could not be checked, and why. */
export function FailedNoteRow({ note }: { note: Note }) {
  const { t } = useTranslation();
  const { notes } = useServices().household;
  const attempt = useAttempt();
  const first = useNotes().find(({ sha256, status }) => sha256 === note.sha256 && status !== 'failed');
  const firstName = usePupilName(first?.profileId) ?? first?.fileName;
  return (
    <View style={[styles.row, { borderColor: useColours().rule }]}>
      <View style={styles.leading}>
        <Icon name="warning" colour="wrong" />
      </View>
      <View style={styles.text}>
        <Text variant="strong">{isolated(note.fileName)}</Text>
        <Text variant="detail" colour="muted">
          {note.problem === 'duplicate' && first && firstName
            ? t('notes.sameAs', { note: pair(isolated(firstName), dayName(first.day)) })
            : t(`notes.problem.${note.problem ?? 'unknown'}`, LIMITS)}
        </Text>
      </View>
      {keepsOriginal(note) && (
        <IconButton icon="retry" label={t('common.retry')} onPress={() => attempt(notes.retry(note.id))} />
      )}
      <IconButton
        icon="close"
        colour="muted"
        label={t('notes.remove', { name: note.fileName })}
        onPress={() => attempt(notes.remove([note.id]))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.sm, borderBottomWidth: 1 },
  leading: { width: size.touch, alignItems: 'center', justifyContent: 'center', marginStart: -space.md },
  box: { width: 22, height: 22, borderWidth: 1.5, borderRadius: 4, alignItems: 'center', justifyContent: 'center' },
  text: { flex: 1, justifyContent: 'center', paddingEnd: space.sm },
  pupil: { maxWidth: '38%' },
});
