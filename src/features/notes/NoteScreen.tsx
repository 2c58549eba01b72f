import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { dayName } from '../../i18n/format';
import { useAttempt, useServices } from '../../state/hooks';
import { needsChecking, type Note } from '../../storage';
import { Button, TextButton } from '../../ui/Button';
import { Message } from '../../ui/Message';
import { Notice } from '../../ui/Notice';
import { ProgressBar } from '../../ui/ProgressBar';
import { Body, Dock, Header, Screen } from '../../ui/Screen';
import { Unloaded } from '../common/Unloaded';
import { oneRecitationOf } from '../picker/one-recitation';
import { hasParts } from '../result/sitting-review';
import { START, useTakePlayback } from '../result/use-take-playback';
import type { ScreenProps } from '../routes';
import { CheckerNotice } from './CheckerNotice';
import { NoteDetails } from './NoteDetails';
import { NoteReview } from './NoteReview';
import { noteAfter } from './places';
import { useNotePartsQuery } from './note-queries';
import { useChecker, useNotes } from './use-notes';
import { LIMITS } from './wording';

const stayInPlace = () => undefined;

export function NoteScreen({ navigation, route: { params } }: ScreenProps<'Note'>) {
  const { t } = useTranslation();
  const { household } = useServices();
  const attempt = useAttempt();
  const { id, passage } = params;
  const notes = useNotes();
  const note = notes.find((each) => each.id === id);
  const sittingId = note && !needsChecking(note) ? note.sittingId : null;
  const query = useNotePartsQuery({ id, sittingId }, { skip: sittingId === null });
  const parts = sittingId === null ? undefined : query.currentData;

  useEffect(() => {
    if (!passage) return;
    attempt(household.notes.correct([id], { named: oneRecitationOf(passage) }));
    navigation.setParams({ passage: undefined });
  }, [attempt, household, id, navigation, passage]);

  const next = noteAfter(id, notes);
  const onward = {
    label: t(next ? 'notes.next' : 'common.done'),
    onPress: () => (next ? navigation.setParams({ id: next.id }) : navigation.popTo('Notes')),
  };

  if (note && parts && hasParts(parts)) return <NoteReview key={sittingId} note={note} parts={parts} onward={onward} />;
  return (
    <Screen>
      <Header title={t('notes.one')} subtitle={note && dayName(note.day)} onBack={() => navigation.goBack()} />
      {!note ? (
        <Message icon="delete" title={t('result.gone')} />
      ) : note.status === 'failed' ? (
        <Message icon="warning" title={t('notes.failed')} detail={t(`notes.problem.${note.problem!}`, LIMITS)} />
      ) : sittingId ? (
        <Unloaded query={query} />
      ) : (
        <>
          <NoteDetails note={note} />
          <Body>
            {needsChecking(note) ? (
              <Message icon="voice" title={t('notes.checking')} detail={t('notes.checkingDetail')} />
            ) : (
              <Message icon="voice" title={t('notes.unplaced')} detail={t('notes.unplacedDetail')} />
            )}
          </Body>
          <Dock>
            {needsChecking(note) ? (
              <Progress id={id} />
            ) : (
              <>
                {note.problem && <Notice problem message={t(`notes.problem.${note.problem}`, LIMITS)} />}
                <PlayButton key={id} note={note} />
                <Button label={t('unplaced.name')} onPress={() => navigation.navigate('Picker', { purpose: 'note' })} />
              </>
            )}
            {next && <TextButton {...onward} />}
          </Dock>
        </>
      )}
    </Screen>
  );
}

function Progress({ id }: { id: string }) {
  const { t } = useTranslation();
  const percent = useChecker((state) => (state.noteId === id ? state.percent : 0));
  return (
    <>
      <CheckerNotice />
      <ProgressBar label={t('notes.checking')} fraction={percent / 100} />
    </>
  );
}

function PlayButton({ note: { takeId, durationMs } }: { note: Note }) {
  const { t } = useTranslation();
  const parts = useMemo(
    () => [{ id: takeId!, durationMs, hasAudio: true, grade: { marks: [] } }],
    [takeId, durationMs],
  );
  const { action } = useTakePlayback(parts, t('notes.one'), START, stayInPlace, t('notes.playAll'));
  return action && <Button kind="secondary" {...action} />;
}
