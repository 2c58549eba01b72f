import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text as NativeText, View } from 'react-native';
import { ayahName } from '../../i18n/format';
import { ayahMarker, ayahWords, differenceBetween, type AyahRef } from '../../quran';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { useColours } from '../../ui/use-theme';

function Ayah({ ayah, differs, caption }: { ayah: AyahRef; differs: boolean[]; caption?: string }) {
  const { t } = useTranslation();
  const colours = useColours();
  const words = ayahWords(ayah.surah, ayah.ayah);
  const different = words.filter((_, index) => differs[index]).join(' ');
  const marked = [styles.marked, { backgroundColor: colours.giltWash, color: colours.giltInk }];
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
      <Text
        variant="quran"
        centred
        style={styles.text}
        accessibilityHint={different ? t('lookAlikes.differs', { words: different }) : undefined}
      >
        {words.map((word, index) => (
          <Fragment key={index}>{differs[index] ? <NativeText style={marked}>{word}</NativeText> : word} </Fragment>
        ))}
        {ayahMarker(ayah.ayah)}
      </Text>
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
  text: { fontSize: 20, lineHeight: 44, padding: space.sm, writingDirection: 'rtl' },
  marked: { textDecorationLine: 'underline' },
});
