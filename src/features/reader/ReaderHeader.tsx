import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ayahTitle, passageLength, passageName, surahName } from '../../i18n/format';
import { sameAyah, type Passage, type SurahNumber } from '../../quran';
import { useMushaf } from '../../state/hooks';
import { IconButton } from '../../ui/Button';
import { Header } from '../../ui/Screen';
import { space } from '../../ui/theme';
import { BookmarkButton } from './Bookmarks';

interface Props {
  surah: SurahNumber;
  chosen: Passage | null;
  hidden: boolean;
  onClear: () => void;
  onBookmarks: () => void;
}

export function ReaderHeader({ surah, chosen, hidden, onClear, onBookmarks }: Props) {
  const { t } = useTranslation();
  const mushaf = useMushaf();
  const navigation = useNavigation();

  function titles() {
    if (!chosen) return { title: surahName(surah), subtitle: t(hidden ? 'reader.uncoverHint' : 'reader.firstHint') };
    if (!sameAyah(chosen.start, chosen.end))
      return { title: passageLength(chosen), subtitle: passageName(chosen, mushaf) };
    return { title: ayahTitle(chosen.start, mushaf), subtitle: t('reader.lastHint') };
  }

  const buttons = chosen ? (
    <>
      <BookmarkButton ayah={chosen.start} />
      <IconButton icon="close" colour="muted" label={t('reader.clear')} onPress={onClear} />
    </>
  ) : (
    <>
      <IconButton icon="bookmark" label={t('reader.bookmarks')} onPress={onBookmarks} />
      <IconButton icon="search" label={t('search.title')} onPress={() => navigation.navigate('Search')} />
    </>
  );
  return (
    <Header {...titles()} onBack={() => navigation.goBack()} trailing={<View style={styles.buttons}>{buttons}</View>} />
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', marginEnd: -space.md } });
