import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ayahName, pair } from '../../i18n/format';
import { ayahMarker, ayahWords, differenceBetween, type AyahRef } from '../../quran';
import { Directed } from '../../ui/direction';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { useColours } from '../../ui/use-theme';

function Ayah({ ayah, differs, caption }: { ayah: AyahRef; differs: boolean[]; caption?: string }) {
  const { t } = useTranslation();
  const colours = useColours();
  const words = ayahWords(ayah.surah, ayah.ayah);
  const different = words.filter((_, index) => differs[index]).join(' ');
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
          {ayahName(ayah)}
        </Text>
      </View>
      <Directed
        direction="rtl"
        accessible
        role="img"
        aria-label={different ? pair(words.join(' '), t('lookAlikes.differs', { words: different })) : words.join(' ')}
        style={styles.words}
      >
        {[...words, ayahMarker(ayah.ayah)].map((word, index) => (
          <Text
            key={index}
            variant="quran"
            colour={index === words.length ? 'giltInk' : 'ink'}
            style={[styles.word, differs[index] && marked]}
          >
            {word}
          </Text>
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
