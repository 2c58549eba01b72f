import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ScreenProps } from '../../app/routes';
import { divisionName, pair, passageLength, passageName, surahDetail, surahName } from '../../i18n/format';
import { divisionPassage } from '../../quran';
import { IconButton } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Input } from '../../ui/Input';
import { Message } from '../../ui/Message';
import { Row } from '../../ui/Row';
import { Header, listContent, Screen } from '../../ui/Screen';
import { column, size, space } from '../../ui/theme';
import { useColours } from '../../ui/use-theme';
import { ListChoice } from '../common/ListChoice';
import { SurahNumber, SurahRow } from '../common/SurahRow';
import { find, listsIn, type Found, type List } from './find';

function FoundRow({ found, onPress }: { found: Found; onPress: () => void }) {
  if ('surah' in found) {
    const { surah } = found;
    return <SurahRow surah={surah} detail={surahDetail(surah)} onPress={onPress} />;
  }
  const [number, title, detail] =
    'passage' in found
      ? [found.passage.start.surah, passageName(found.passage), passageLength(found.passage)]
      : [found.division.first, divisionName(found.division), passageName(divisionPassage(found.division))];
  return (
    <Row
      aria-label={pair(title, detail)}
      title={title}
      detail={detail}
      leading={<SurahNumber surah={number} />}
      onPress={onPress}
    />
  );
}

export function PickerScreen({ navigation, route }: ScreenProps<'Picker'>) {
  const { t, i18n } = useTranslation();
  const colours = useColours();
  const { bottom } = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  const [list, setList] = useState<List>('surah');
  const { found, problem, misnumbered } = useMemo(() => find(query, list), [query, list]);
  const { purpose } = route.params;

  function open(item: Found) {
    if ('division' in item) navigation.navigate('Span', { purpose, ...item });
    else
      navigation.navigate('Range', {
        purpose,
        surah: 'surah' in item ? item.surah : item.passage.start.surah,
        ...item,
      });
  }

  return (
    <Screen>
      <Header title={t('picker.title')} onBack={() => navigation.goBack()} />
      <View style={[column, styles.searchBar]}>
        <Input
          role="searchbox"
          aria-label={t('picker.search')}
          placeholder={t('picker.searchHint')}
          value={query}
          onChangeText={setQuery}
          onSubmitEditing={() => query.trim() && found[0] && open(found[0])}
          autoCorrect={false}
          autoCapitalize="none"
          enterKeyHint="search"
          maxLength={60}
          style={[styles.input, { backgroundColor: colours.page, borderColor: colours.gilt }]}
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
      <View style={[column, styles.lists]}>
        <ListChoice lists={listsIn(i18n.language)} value={list} onChange={setList} />
      </View>
      <FlatList
        key={list}
        data={found}
        keyExtractor={(item) => JSON.stringify(item)}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[listContent, { paddingBottom: bottom + space.xl }]}
        initialNumToRender={14}
        ListEmptyComponent={
          <Message
            icon="search"
            title={t(problem ? `picker.${problem}` : 'picker.noMatch')}
            detail={
              misnumbered
                ? t('picker.surahNumber', { name: surahName(misnumbered), number: misnumbered })
                : t('picker.noMatchDetail')
            }
          />
        }
        renderItem={({ item }) => <FoundRow found={item} onPress={() => open(item)} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchBar: { justifyContent: 'center', paddingHorizontal: space.gutter, paddingVertical: space.md },
  lists: { paddingHorizontal: space.gutter, paddingBottom: space.sm },
  input: { minHeight: 48, paddingHorizontal: size.touch, borderWidth: 1, borderRadius: size.radius },
  searchIcon: { position: 'absolute', start: space.gutter + space.md, pointerEvents: 'none' },
  clear: { position: 'absolute', end: space.gutter },
});
