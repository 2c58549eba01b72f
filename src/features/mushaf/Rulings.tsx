import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { marginOf, type MarginSign, type Page } from '../../quran';
import { inDigitsOf } from '../../i18n/numbers';
import { fonts } from '../../ui/theme';
import { useColours } from '../../ui/use-theme';
import { spareHeight, type Geometry } from './geometry';

const QUARTERS = ['¼', '½', '¾'];
/** Where the frame's inner rule lies. */
const FRAME = 2;

/** It sits on the frame, since a phone has no width to spare for a margin. */
function Sign({ sign, size }: { sign: MarginSign; size: number }) {
  const colours = useColours();
  const isRuku = sign.kind === 'ruku';
  const texts = isRuku ? [inDigitsOf('ur', String(sign.number)), 'ع'] : [QUARTERS[sign.number - 1]];
  const [backgroundColor, color] = isRuku ? [colours.page, colours.giltInk] : [colours.cover, colours.coverGilt];
  return (
    <View style={[styles.sign, { width: size, borderRadius: size, borderColor: colours.gilt, backgroundColor }]}>
      {texts.map((text, index) => (
        <Text
          key={index}
          allowFontScaling={false}
          style={[styles.text, { color, fontSize: size * 0.7, lineHeight: size, marginTop: -index * size * 0.35 }]}
        >
          {text}
        </Text>
      ))}
    </View>
  );
}

/** What lies behind and beside a page's lines: the rules between them, a para's first line, and the margin's signs. */
export const Rulings = memo(function Rulings({ page, geometry }: { page: Page; geometry: Geometry }) {
  const colours = useColours();
  const { lineHeight, inset, style } = geometry;
  const size = inset + 2;
  // The book opens from the right, so an odd page has its outer margin there.
  const outerMargin = { [page.number % 2 ? 'right' : 'left']: -size / 2 - FRAME / 2 };
  return (
    <View aria-hidden style={[styles.rulings, { paddingBottom: spareHeight(page, geometry) }]}>
      {page.lines.map((line, index) => {
        const { startsPara = false, signs = [] } = style.parts === 'para' ? marginOf(line) : {};
        return (
          <View
            key={index}
            style={[
              styles.line,
              { height: lineHeight, borderColor: colours.rule },
              style.ruled && index > 0 && styles.ruled,
              startsPara && { backgroundColor: colours.giltWash },
            ]}
          >
            {signs.length > 0 && (
              <View style={[styles.margin, outerMargin]}>
                {signs.map((sign) => (
                  <Sign key={sign.kind} sign={sign} size={size} />
                ))}
              </View>
            )}
          </View>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  rulings: { position: 'absolute', inset: FRAME, justifyContent: 'center', pointerEvents: 'none' },
  line: { justifyContent: 'center' },
  ruled: { borderTopWidth: 1 },
  margin: { position: 'absolute', gap: 2 },
  sign: { borderWidth: 1, paddingVertical: 2, alignItems: 'center' },
  text: { fontFamily: fonts.strong, width: '200%', textAlign: 'center' },
});
