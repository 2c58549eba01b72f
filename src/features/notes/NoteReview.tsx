import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { passageAyahs } from '../../quran';
import { useAttempt, useMushaf, useServices } from '../../state/hooks';
import { totalsOf, type Note } from '../../storage';
import { Button, type Action } from '../../ui/Button';
import { Dock, Screen } from '../../ui/Screen';
import { space } from '../../ui/theme';
import { Mushaf } from '../mushaf/Mushaf';
import { nameOfSpans } from '../recite/wording';
import { ScoreCover } from '../result/ScoreCover';
import type { Parts } from '../result/sitting-review';
import { useMarkedLooks } from '../result/use-marked-looks';
import { useWordPlayback } from '../result/use-word-playback';
import { NoteDetails } from './NoteDetails';
import { NoteNotices } from './NoteNotices';
import { PlacePanel } from './PlacePanel';
import { PupilChooser } from './PupilChooser';
import { useIsNew } from './use-is-new';
import { usePlaces } from './use-places';

interface Props {
  note: Note;
  parts: Parts;
  /** To the next note, or back to the list. */
  onward: Action;
}

/** Plays each marked or unsure place in turn, for the teacher to confirm or overrule. */
export function NoteReview({ note, parts, onward }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { notes } = useServices().household;
  const attempt = useAttempt();
  const totals = useMemo(() => totalsOf(parts), [parts]);
  const ayahs = useMemo(() => totals.spans.flatMap(passageAyahs), [totals]);
  const title = nameOfSpans(totals.spans, useMushaf());
  const places = usePlaces(note.id, parts, title);
  const { playAyah } = useWordPlayback(parts);
  const { onPage, selected, focus, live, visit } = places;
  const lookOf = useMarkedLooks({ marks: onPage, selected, onTap: visit, onHold: playAyah });
  const [choosing, setChoosing] = useState(false);
  const isNew = useIsNew(note.id);

  function finish() {
    attempt(notes.markReviewed(note.id));
    onward.onPress();
  }

  return (
    <Screen>
      <ScoreCover title={title} score={totals.score} parts={parts} onBack={() => navigation.goBack()} />
      <NoteDetails note={note} />
      <NoteNotices note={note} parts={parts} />
      <Mushaf ayahs={ayahs} focus={focus} lookOf={lookOf} live={live} />
      <Dock>
        <PlacePanel places={places} />
        <View style={styles.buttons}>
          <Button
            kind="secondary"
            style={styles.button}
            label={t('notes.feedback')}
            onPress={() => navigation.navigate('NoteFeedback', { id: note.id })}
          />
          <Button
            style={styles.button}
            disabled={isNew}
            label={note.profileId ? onward.label : t('notes.whose')}
            onPress={note.profileId ? finish : () => setChoosing(true)}
          />
        </View>
      </Dock>
      {choosing && <PupilChooser notes={[note]} onClose={() => setChoosing(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', gap: space.sm }, button: { flex: 1 } });
