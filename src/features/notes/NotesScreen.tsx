import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, SectionList, StyleSheet, View } from 'react-native';
import { number } from '../../i18n/format';
import { useAttempt, useServices } from '../../state/hooks';
import { isDone, needsChecking } from '../../storage';
import { Button, TextButton } from '../../ui/Button';
import { Message } from '../../ui/Message';
import { ProgressBar } from '../../ui/ProgressBar';
import { SectionTitle } from '../../ui/Row';
import { Dock, Header, listContent, Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import type { ScreenProps } from '../routes';
import { CheckerNotice } from './CheckerNotice';
import { DeleteNotes } from './DeleteNotes';
import { FailedNoteRow, NoteRow } from './NoteRow';
import { awaitsReview } from './places';
import { PupilChooser } from './PupilChooser';
import { useNotes } from './use-notes';

export function NotesScreen({ navigation }: ScreenProps<'Notes'>) {
  const { t } = useTranslation();
  const { household, noteChecker, exchange } = useServices();
  const attempt = useAttempt();
  const notes = useNotes();
  const [ticked, setTicked] = useState<readonly string[]>([]);
  const [sheet, setSheet] = useState<'pupil' | 'delete'>();
  useEffect(() => attempt(household.notes.reread()), [attempt, household]);

  const open = notes.filter((note) => note.status !== 'failed' && !isDone(note));
  const sections = [
    { title: t('notes.failed'), data: notes.filter(({ status }) => status === 'failed') },
    { title: t('notes.toReview'), data: open },
    { title: t('notes.reviewed'), data: notes.filter(isDone).reverse() },
  ].flatMap((section) => (section.data.length > 0 ? { ...section, key: section.title } : []));
  const selected = notes.filter(({ id, status }) => ticked.includes(id) && status !== 'failed');
  const left = notes.filter(needsChecking).length;
  const first = notes.find(awaitsReview);

  const toggle = useCallback(
    (id: string) => setTicked((ids) => (ids.includes(id) ? ids.filter((each) => each !== id) : [...ids, id])),
    [],
  );
  const clear = () => setTicked([]);
  const close = () => setSheet(undefined);
  const pick = async () => noteChecker.add(await exchange.pickSeveral());
  const add = { icon: 'plus', label: t('notes.add'), onPress: () => attempt(pick()) } as const;

  return (
    <Screen>
      <Header title={t('notes.title')} onBack={() => navigation.goBack()} />
      <SectionList
        sections={sections}
        extraData={ticked}
        keyExtractor={({ id }) => id}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={listContent}
        renderSectionHeader={({ section }) => (
          <SectionTitle title={section.title} detail={number(section.data.length)} />
        )}
        renderItem={({ item }) =>
          item.status === 'failed' ? (
            <FailedNoteRow note={item} />
          ) : (
            <NoteRow note={item} selected={ticked.includes(item.id)} onToggle={toggle} />
          )
        }
        ListEmptyComponent={
          <Message
            icon="voice"
            title={t('notes.empty')}
            detail={t(Platform.OS === 'web' ? 'notes.howInBrowser' : 'notes.howOnPhone')}
          />
        }
      />
      <Dock>
        {left > 0 && (
          <>
            <CheckerNotice />
            <ProgressBar label={t('notes.checking')} fraction={1 - left / Math.max(left, open.length)} />
            <Text variant="caption" colour="muted" centred>
              {t('notes.left', { number: left })}
            </Text>
          </>
        )}
        {selected.length > 0 ? (
          <>
            <Button
              icon="profile"
              label={t('notes.assign', { number: selected.length })}
              onPress={() => setSheet('pupil')}
            />
            <View style={styles.lesser}>
              <TextButton icon="close" label={t('notes.clear')} onPress={clear} />
              <TextButton icon="delete" colour="wrong" label={t('common.delete')} onPress={() => setSheet('delete')} />
            </View>
          </>
        ) : first ? (
          <>
            <Button label={t('notes.review')} onPress={() => navigation.navigate('Note', { id: first.id })} />
            <View style={styles.lesser}>
              <TextButton {...add} />
            </View>
          </>
        ) : (
          <Button {...add} />
        )}
      </Dock>
      {sheet === 'pupil' && <PupilChooser notes={selected} onClose={close} onChosen={clear} />}
      {sheet === 'delete' && <DeleteNotes ids={selected.map(({ id }) => id)} onClose={close} onDeleted={clear} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  lesser: { flexDirection: 'row', justifyContent: 'center', columnGap: space.xl, marginBottom: -space.sm },
});
