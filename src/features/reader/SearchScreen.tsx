import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, Text as NativeText, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ayahName } from '../../i18n/format';
import {
  ayahAt,
  passageBetween,
  searchText,
  searchWords,
  type AyahIndex,
  type FoundWords,
  type WordRef,
} from '../../quran';
import { useMushaf, useTexts } from '../../state/hooks';
import { Message } from '../../ui/Message';
import { Header, listContent, Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useColours } from '../../ui/use-theme';
import { SearchBar } from '../common/SearchBar';
import { TranslationCredit } from '../meaning/AyahMeaning';
import { TranslatedText } from '../meaning/TranslatedText';
import { QuranText } from '../mushaf/QuranText';
import type { ScreenProps } from '../routes';

/** Shown on either side of the words that were found. */
const WORDS_AROUND = 5;

function FoundText({ words }: { words: FoundWords }) {
  const mushaf = useMushaf();
  const { first, last } = words;
  const found = mushaf.phrase(words, first, last);
  const upToFound = mushaf.phrase(words, first - WORDS_AROUND, last);
  return (
    <QuranText>
      {upToFound.slice(0, -found.length)}
      <NativeText style={{ backgroundColor: useColours().giltSoft }}>{found}</NativeText>
      {mushaf.phrase(words, first, last + WORDS_AROUND).slice(found.length)}
    </QuranText>
  );
}

function Hit({ place, onPress, children }: { place: WordRef; onPress: () => void; children: ReactNode }) {
  const { t } = useTranslation();
  const mushaf = useMushaf();
  return (
    <Touchable onPress={onPress} style={[styles.hit, { borderColor: useColours().rule }]}>
      <View style={styles.place}>
        <Text variant="label">{ayahName(place, mushaf)}</Text>
        <Text variant="detail" colour="muted">
          {t('mushaf.page', { page: mushaf.pageOf(place) })}
        </Text>
      </View>
      {children}
    </Touchable>
  );
}

export function SearchScreen({ navigation }: ScreenProps<'Search'>) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { translation } = useTexts();
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed.trim());
  const { inText, found, terms } = useMemo(() => {
    const inText = searchText(query);
    const inMeaning = translation?.search(query) ?? [];
    // An Urdu word is in Arabic letters too, and a loose match of those is then only chance.
    if (!inText.isExact && inMeaning.length > 0) inText.found = [];
    return { inText, found: [...new Set([...inText.found, ...inMeaning])], terms: searchWords(query) };
  }, [query, translation]);

  function hit({ item, index }: { item: AyahIndex; index: number }) {
    const ayah = ayahAt(item);
    const words = index < inText.found.length ? inText.wordsIn(item) : null;
    const place = { ...ayah, wordIndex: words?.first ?? 1 };
    return (
      <Hit place={place} onPress={() => navigation.popTo('Reader', { place, chosen: passageBetween(ayah) })}>
        {words ? (
          <FoundText words={words} />
        ) : (
          translation && (
            <TranslatedText translation={translation} text={translation.meaningOf(ayah).text} terms={terms} />
          )
        )}
      </Hit>
    );
  }

  const chooseTranslation = {
    label: t('packs.choose.translation'),
    onPress: () => navigation.navigate('Packs', { kind: 'translation' }),
  };
  return (
    <Screen>
      <Header title={t('search.title')} onBack={() => navigation.goBack()} />
      <SearchBar
        autoFocus
        aria-label={t('search.title')}
        placeholder={t('search.hint')}
        value={typed}
        onChangeText={setTyped}
        maxLength={300}
      />
      <FlatList
        data={found}
        keyExtractor={String}
        renderItem={hit}
        initialNumToRender={6}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[listContent, { paddingBottom: bottom + space.xl }]}
        ListHeaderComponent={
          found.length > 0 ? (
            <>
              <Text role="status" variant="detail" colour="muted">
                {t('units.ayahs', { count: found.length })}
              </Text>
              {found.length > inText.found.length && <TranslationCredit />}
            </>
          ) : null
        }
        ListEmptyComponent={
          <Message
            icon="search"
            title={t(query.length > 1 ? 'search.none' : 'search.start')}
            detail={t(translation ? 'search.how' : 'search.howWithout')}
            action={translation ? undefined : chooseTranslation}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hit: { paddingVertical: space.md, gap: space.xs, borderBottomWidth: 1 },
  place: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.md },
});
