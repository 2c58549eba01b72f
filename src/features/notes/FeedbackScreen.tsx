import { setStringAsync } from 'expo-clipboard';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { passageBetween } from '../../quran';
import { useAttempt, useMushaf, useServices, useToast } from '../../state/hooks';
import { Button, TextButton } from '../../ui/Button';
import { Dock, Header, Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { column, space } from '../../ui/theme';
import { ChosenTheme } from '../../ui/use-theme';
import { Unloaded } from '../common/Unloaded';
import { LARGE_PHONE } from '../mushaf/geometry';
import { useProfiles } from '../profiles/use-profiles';
import { hasParts, sittingReview, type Parts } from '../result/sitting-review';
import type { ScreenProps } from '../routes';
import { MarkedPage } from './MarkedPage';
import { useNotePartsQuery } from './note-queries';
import { useNotes } from './use-notes';
import { feedbackText } from './wording';

/** More would flood a chat. The text names the other mistakes. */
const MAX_PICTURES = 4;

export function FeedbackScreen({ navigation, route: { params } }: ScreenProps<'NoteFeedback'>) {
  const { t } = useTranslation();
  const note = useNotes().find(({ id }) => id === params.id);
  const query = useNotePartsQuery({ id: params.id, sittingId: note?.sittingId ?? null });
  const pupil = useProfiles().profiles.find(({ id }) => id === note?.profileId);
  return (
    <Screen>
      <Header title={t('notes.feedback')} subtitle={t('notes.noAudio')} onBack={() => navigation.goBack()} />
      {query.data && hasParts(query.data) ? (
        <Feedback parts={query.data} pupil={pupil?.name} />
      ) : (
        <Unloaded query={query} />
      )}
    </Screen>
  );
}

function Feedback({ parts, pupil }: { parts: Parts; pupil: string | undefined }) {
  const { t } = useTranslation();
  const { pictures } = useServices();
  const attempt = useAttempt();
  const show = useToast();
  const mushaf = useMushaf();
  const width = Math.min(useWindowDimensions().width, LARGE_PHONE);
  const marks = useMemo(() => sittingReview(parts), [parts]);
  const text = feedbackText(parts, marks.mistakes, mushaf, pupil);
  const ayahs = marks.mistakes.length > 0 ? marks.mistakes.map(({ mark }) => mark) : [parts[0].passage.start];
  const pages = [...new Set(ayahs.flatMap((ayah) => mushaf.pagesOf(passageBetween(ayah))))].slice(0, MAX_PICTURES);
  const views = useRef(new Map<number, View | null>());
  const [busy, setBusy] = useState(false);

  async function send() {
    setBusy(true);
    try {
      const captured: string[] = [];
      for (const page of pages) captured.push(await pictures.capture(views.current.get(page)!));
      await pictures.share(captured, text);
    } finally {
      setBusy(false);
    }
  }

  return (
    <>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <Text selectable style={[column, styles.text]}>
          {text}
        </Text>
        {/* Paper, whatever the teacher's own theme. */}
        <ChosenTheme value="light">
          {pages.map((page) => (
            <MarkedPage
              key={page}
              ref={(view) => void views.current.set(page, view)}
              number={page}
              width={width}
              parts={parts}
              marks={marks}
            />
          ))}
        </ChosenTheme>
      </ScrollView>
      <Dock>
        <Button icon="share" busy={busy} label={t('notes.send')} onPress={() => attempt(send())} />
        <TextButton
          label={t('notes.copy')}
          onPress={() => attempt(setStringAsync(text).then(() => show(t('notes.copied'))))}
        />
      </Dock>
    </>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: space.sm, paddingBottom: space.lg },
  text: { paddingHorizontal: space.gutter, paddingTop: space.lg },
});
