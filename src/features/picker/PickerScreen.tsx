import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ScreenProps } from '../../app/routes';
import { pair } from '../../i18n/format';
import { searchSurahs, SURAHS } from '../../quran';
import { IconButton } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Message } from '../../ui/Message';
import { Header, listContent, Screen } from '../../ui/Screen';
import { column, size, space, typeScale } from '../../ui/theme';
import { useColours } from '../../ui/use-theme';
import { SurahRow } from '../common/SurahRow';

export function PickerScreen({ navigation, route }: ScreenProps<'Picker'>) {
  const { t } = useTranslation();
  const colours = useColours();
  const { bottom } = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  const surahs = useMemo(() => (query.trim() ? searchSurahs(query) : SURAHS), [query]);
  const choose = (surah: number) => navigation.navigate('Range', { purpose: route.params.purpose, surah });

  return (
    <Screen>
      <Header title={t('picker.title')} onBack={() => navigation.goBack()} />
      <View style={[column, styles.searchBar]}>
        <TextInput
          role="searchbox"
          aria-label={t('picker.search')}
          placeholder={t('picker.searchHint')}
          placeholderTextColor={colours.muted}
          value={query}
          onChangeText={setQuery}
          onSubmitEditing={() => query.trim() && surahs[0] && choose(surahs[0].number)}
          autoCorrect={false}
          autoCapitalize="none"
          enterKeyHint="search"
          maxLength={60}
          style={[
            typeScale.body,
            styles.input,
            { color: colours.ink, backgroundColor: colours.page, borderColor: colours.gilt },
          ]}
        />
        <View style={styles.searchIcon}>
          <Icon name="search" colour="muted" size={20} />
        </View>
        {query !== '' && (
          <View style={styles.clear}>
            <IconButton icon="close" colour="muted" label={t('picker.clear')} onPress={() => setQuery('')} />
          </View>
        )}
      </View>
      <FlatList
        data={surahs}
        keyExtractor={({ number }) => String(number)}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[listContent, { paddingBottom: bottom + space.xl }]}
        initialNumToRender={14}
        ListEmptyComponent={<Message icon="search" title={t('picker.noMatch')} detail={t('picker.noMatchDetail')} />}
        renderItem={({ item }) => (
          <SurahRow
            surah={item.number}
            detail={pair(item.meaning, t('units.ayahs', { count: item.ayahCount }))}
            onPress={() => choose(item.number)}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchBar: { justifyContent: 'center', paddingHorizontal: space.gutter, paddingVertical: space.md },
  input: { minHeight: 48, paddingHorizontal: size.touch, borderWidth: 1, borderRadius: size.radius },
  searchIcon: { position: 'absolute', start: space.gutter + space.md, pointerEvents: 'none' },
  clear: { position: 'absolute', end: space.gutter },
});
