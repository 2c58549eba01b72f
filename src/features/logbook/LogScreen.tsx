import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatPassage, inPassage, passageAyahs, wordKey, type LineItem, type WordRef } from '../../quran';
import { addDays } from '../../revision';
import { useAppDispatch, useAttempt, useMushaf, useServices, useToast } from '../../state/hooks';
import { refreshQueries, useLogDraftsQuery } from '../../state/queries';
import type { LogEntry } from '../../storage/logbook';
import { Button } from '../../ui/Button';
import { DateField } from '../../ui/DateField';
import { Dock, Header, Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { Unloaded } from '../common/Unloaded';
import { useDay } from '../common/use-day';
import type { LookOf } from '../mushaf/looks';
import { Mushaf } from '../mushaf/Mushaf';
import { backFromPicker } from '../picker/back-from-picker';
import { portionName } from '../plan/wording';
import type { ScreenProps } from '../routes';

const MAX_DAYS_BACK = 365;

const has = (words: readonly WordRef[], word: WordRef) => words.some((each) => wordKey(each) === wordKey(word));

/** Each tap takes a word on from right, to a mistake, to a prompt, and back. */
function tapped(entry: LogEntry, { surah, ayah, wordIndex }: WordRef): LogEntry {
  const word = { surah, ayah, wordIndex };
  const others = (words: WordRef[]) => words.filter((each) => !has([word], each));
  if (has(entry.prompts, word)) return { ...entry, prompts: others(entry.prompts) };
  if (!has(entry.mistakes, word)) return { ...entry, mistakes: [...entry.mistakes, word] };
  return { ...entry, mistakes: others(entry.mistakes), prompts: [...entry.prompts, word] };
}

/** "Recited to my teacher": the page of a passage that the app does not listen to. */
export function LogScreen(props: ScreenProps<'Log'>) {
  const { t } = useTranslation();
  const { passages } = props.route.params;
  const day = useDay();
  const drafts = useLogDraftsQuery();
  const name = passages.map(formatPassage).join();
  const draft = drafts.data?.find((entry) => entry.passages.map(formatPassage).join() === name);
  return (
    <Screen>
      <Header
        title={t('logbook.title')}
        subtitle={portionName(passages, useMushaf())}
        onBack={() => props.navigation.goBack()}
      />
      {drafts.data ? (
        <LogForm {...props} today={day} opened={draft ?? { passages, day, mistakes: [], prompts: [] }} />
      ) : (
        <Unloaded query={drafts} />
      )}
    </Screen>
  );
}

function LogForm({ navigation, opened, today }: ScreenProps<'Log'> & { opened: LogEntry; today: string }) {
  const { t } = useTranslation();
  const { library, device } = useServices();
  const mushaf = useMushaf();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const show = useToast();
  const [entry, setEntry] = useState(opened);
  const [saving, setSaving] = useState(false);
  const { passages, mistakes, prompts } = entry;

  useFocusEffect(useCallback(() => device.keepAwake(), [device]));
  useEffect(() => {
    if (!saving) attempt(library.logbook.keepDraft(entry));
  }, [entry, saving, library, attempt]);
  // On leaving, refreshes Today so that it offers any unsaved draft.
  useEffect(() => () => void dispatch(refreshQueries()), [dispatch]);

  const ayahs = useMemo(() => passages.flatMap(passageAyahs), [passages]);
  const onPress = useCallback((item: LineItem) => item.kind === 'word' && setEntry((last) => tapped(last, item)), []);
  const lookOf = useCallback<LookOf>(
    (item) => {
      if (!passages.some((passage) => inPassage(passage, item))) return { dimmed: true };
      if (item.kind === 'marker') return {};
      const mark = has(mistakes, item) ? 'wrong' : has(prompts, item) ? 'prompted' : undefined;
      const label = mark && t('marks.spoken', { mark: t(`marks.${mark}`), word: item.text });
      return { mark, prompted: mark === 'prompted', label, onPress };
    },
    [passages, mistakes, prompts, onPress, t],
  );

  async function save() {
    setSaving(true);
    try {
      await library.logbook.add(entry, mushaf);
    } catch (error) {
      setSaving(false);
      throw error;
    }
    show(t('logbook.saved'));
    if (navigation.isFocused()) navigation.dispatch(backFromPicker);
  }

  return (
    <>
      <Mushaf ayahs={ayahs} focus={passages[0]!.start} lookOf={lookOf} />
      <Dock>
        <Text variant="caption" colour="muted">
          {t('logbook.how')}
        </Text>
        <View style={styles.line}>
          <Text role="status" aria-live="polite" variant="label">
            {t('logbook.counts', { mistakes: mistakes.length, prompts: prompts.length })}
          </Text>
          <DateField
            label={t('logbook.date')}
            value={entry.day}
            earliest={addDays(today, -MAX_DAYS_BACK)}
            latest={today}
            onChange={(day) => setEntry((last) => ({ ...last, day }))}
          />
        </View>
        <Button label={t('plan.save')} busy={saving} onPress={() => attempt(save())} />
      </Dock>
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.md },
});
