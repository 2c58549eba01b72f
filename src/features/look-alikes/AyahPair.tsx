import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ayahName, pair } from '../../i18n/format';
import { differenceBetween, lastWordOf, type AyahRef, type LineItem } from '../../quran';
import { useMushaf } from '../../state/hooks';
import { Directed } from '../../ui/direction';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { useColours } from '../../ui/use-theme';
import { QuranText } from '../mushaf/QuranText';

function Ayah({ ayah, differs, caption }: { ayah: AyahRef; differs: boolean[]; caption?: string }) {
  const { t } = useTranslation();
  const mushaf = useMushaf();
  const colours = useColours();
  const items = mushaf.items(ayah);
  const isDifferent = (item: LineItem) =>
    item.kind === 'word' && (differs[item.wordIndex - 1] || differs[lastWordOf(item) - 1]);
  const textOf = (some: LineItem[]) => some.map(({ text }) => text).join(' ');
  const [words, different] = [textOf(items.filter(({ kind }) => kind === 'word')), textOf(items.filter(isDifferent))];
  const marked = { backgroundColor: colours.giltWash, borderColor: colours.giltInk };
  return (
    <View style={styles.ayah}>
      <View style={[styles.name, { borderColor: colours.rule }]}>
        {caption && (
          <Text variant="caption" colour="muted" centred>
            {caption}
          </Text>
        )}
        <Text variant="label" centred>
          {ayahName(ayah, mushaf)}
        </Text>
      </View>
      <Directed
        direction="rtl"
        accessible
        role="img"
        aria-label={different ? pair(words, t('lookAlikes.differs', { words: different })) : words}
        style={styles.words}
      >
        {items.map((item, index) => (
          <QuranText
            key={index}
            colour={item.kind === 'marker' ? 'giltInk' : 'ink'}
            style={[styles.word, isDifferent(item) && marked]}
          >
            {item.text}
          </QuranText>
        ))}
      </Directed>
    </View>
  );
}

interface Props {
  first: AyahRef;
  second: AyahRef;
  captions?: [string, string];
}

/** Two ayahs side by side, with the words in which they differ marked. */
export function AyahPair({ first, second, captions }: Props) {
  const colours = useColours();
  const [inFirst, inSecond] = differenceBetween(first, second);
  return (
    <View style={[styles.pair, { backgroundColor: colours.page, borderColor: colours.gilt }]}>
      <Ayah ayah={first} differs={inFirst} caption={captions?.[0]} />
      <View style={{ width: 1, backgroundColor: colours.gilt }} />
      <Ayah ayah={second} differs={inSecond} caption={captions?.[1]} />
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', borderWidth: 1 },
  ayah: { flex: 1 },
  name: { padding: space.sm, borderBottomWidth: 1 },
  words: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', padding: space.sm },
  // A border, since an underline would run through the vowels below the letters.
  word: { fontSize: 20, lineHeight: 42, paddingHorizontal: 3, borderBottomWidth: 2, borderColor: 'transparent' },
});
