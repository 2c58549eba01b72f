import { useFonts } from 'expo-font';
import { Platform, StyleSheet, Text as NativeText } from 'react-native';
import { isFoundBy, searchWords, type Translation } from '../../quran';
import { Directed } from '../../ui/direction';
import { URDU_FONT } from '../../ui/load-fonts';
import { Text } from '../../ui/Text';
import { fonts } from '../../ui/theme';
import { useColours } from '../../ui/use-theme';

interface Props {
  translation: Pick<Translation, 'script' | 'language'>;
  text: string;
  /** Smaller and paler. */
  aside?: boolean;
  /** A search's words, to be marked. */
  terms?: readonly string[];
}

const FOOTNOTE_CALL = /\[\^(\d+)\]/g;

function Paragraph({ translation: { script, language }, text, aside, terms }: Props) {
  const colours = useColours();
  const direction = script === 'urdu' ? 'rtl' : 'ltr';
  const shown = text.replace(FOOTNOTE_CALL, '[$1]');
  const marked = (word: string, index: number) =>
    searchWords(word).some((plain) => terms?.some((term) => isFoundBy(plain, term))) ? (
      <NativeText key={index} style={{ backgroundColor: colours.giltSoft }}>
        {word}
      </NativeText>
    ) : (
      word
    );
  return (
    <Directed direction={direction}>
      <Text
        {...(Platform.OS === 'web' ? { lang: language } : { accessibilityLanguage: language })}
        colour={aside ? 'muted' : 'ink'}
        style={[styles[script], { writingDirection: direction }, aside && { fontSize: styles[script].fontSize - 2 }]}
      >
        {terms ? shown.split(/(\s+)/).map(marked) : shown}
      </Text>
    </Directed>
  );
}

/** Nastaliq is large, so it is loaded only when it is needed. */
function UrduParagraph(props: Props) {
  const [loaded, failure] = useFonts(URDU_FONT);
  return loaded || failure ? <Paragraph {...props} /> : null;
}

/** Text in its own language's typeface and direction, whatever the app's language. */
export const TranslatedText = (props: Props) =>
  props.translation.script === 'urdu' ? <UrduParagraph {...props} /> : <Paragraph {...props} />;

const styles = StyleSheet.create({
  // The face of the app's other text lacks ā, ḥ and ʿ.
  latin: { fontFamily: fonts.display, fontSize: 21, lineHeight: 26 },
  urdu: { fontFamily: fonts.urduDisplay, fontSize: 16, lineHeight: 38 },
});
