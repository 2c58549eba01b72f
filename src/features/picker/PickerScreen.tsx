import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { divisionName, pair, paraTitle, passageLength, passageName, surahDetail, surahName } from '../../i18n/format';
import { divisionPassage, isPagePart, placeOnPage, type Division, type Mushaf } from '../../quran';
import { useMushaf } from '../../state/hooks';
import { Message } from '../../ui/Message';
import { Row } from '../../ui/Row';
import { Header, listContent, Screen } from '../../ui/Screen';
import { column, space } from '../../ui/theme';
import { ListChoice } from '../common/ListChoice';
import { SearchBar } from '../common/SearchBar';
import { SurahNumber, SurahRow } from '../common/SurahRow';
import type { ScreenProps } from '../routes';
import { find, listsIn, readerAt, type Found, type List } from './find';

function describe(division: Division, mushaf: Mushaf): [number: number, title: string, detail: string] {
  const { unit, first, last } = division;
  const name = divisionName(division, mushaf);
  return [
    isPagePart(unit) ? placeOnPage(unit, first, mushaf).page : first,
    unit === 'para' && first === last ? pair(name, paraTitle(first)) : name,
    passageName(divisionPassage(division, mushaf), mushaf),
  ];
}

function FoundRow({ found, onPress }: { found: Found; onPress: () => void }) {
  const mushaf = useMushaf();
  if ('surah' in found) {
    const { surah } = found;
    return <SurahRow surah={surah} detail={surahDetail(surah)} onPress={onPress} />;
  }
  const [number, title, detail] =
    'passage' in found
      ? [found.passage.start.surah, passageName(found.passage, mushaf), passageLength(found.passage)]
      : describe(found.division, mushaf);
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
  const mushaf = useMushaf();
  const { bottom } = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  const [list, setList] = useState<List>('surah');
  const { found, problem, misnumbered } = useMemo(() => find(query, list, mushaf), [query, list, mushaf]);
  const { purpose } = route.params;

  function open(item: Found) {
    if (purpose === 'read') navigation.popTo('Reader', readerAt(item, mushaf));
    else if ('division' in item) navigation.navigate('Span', { purpose, ...item });
    else
      navigation.navigate('Range', {
        purpose,
        surah: 'surah' in item ? item.surah : item.passage.start.surah,
        ...item,
      });
  }

  return (
    <Screen>
      <Header title={t(purpose === 'read' ? 'picker.goTo' : 'picker.title')} onBack={() => navigation.goBack()} />
      <SearchBar
        aria-label={t('picker.search')}
        placeholder={t('picker.searchHint')}
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={() => query.trim() && found[0] && open(found[0])}
        maxLength={60}
      />
      <View style={[column, styles.lists]}>
        <ListChoice lists={listsIn(i18n.language, mushaf)} value={list} onChange={setList} />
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

const styles = StyleSheet.create({ lists: { paddingHorizontal: space.gutter, paddingBottom: space.sm } });
