import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text as NativeText, View } from 'react-native';
import { surahName } from '../../i18n/format';
import { BASMALA, type Page, type TextLine } from '../../quran';
import { Directed } from '../../ui/direction';
import { Lattice } from '../../ui/ornaments/Lattice';
import { Text } from '../../ui/Text';
import { fonts, space } from '../../ui/theme';
import { useColours } from '../../ui/use-theme';
import { isOpening, openingGeometry, setLine, type Geometry } from './geometry';
import type { LiveLooks, LookOf } from './looks';
import { SurahHeader } from './SurahHeader';
import { Word } from './Word';

interface Props {
  page: Page;
  geometry: Geometry;
  /** The surahs being read. Other surahs' headers are dimmed. */
  surahs: readonly number[];
  /** The surah whose basmala is playing. */
  highlightedBasmala?: number;
  lookOf: LookOf;
  live?: LiveLooks;
}

/** The outer words of a line reach this far into the margin. */
const EDGE = 2;

function Line({ line, geometry, lookOf, live }: { line: TextLine } & Pick<Props, 'geometry' | 'lookOf' | 'live'>) {
  const { fontSize, gap } = setLine(line, geometry);
  return (
    <View style={styles.line}>
      {line.items.map((item, index) => (
        <Word
          key={index}
          item={item}
          look={lookOf(item)}
          live={live}
          fontSize={fontSize}
          height={geometry.lineHeight}
          before={index === 0 ? EDGE : gap / 2}
          after={index === line.items.length - 1 ? EDGE : gap / 2}
        />
      ))}
    </View>
  );
}

export const MushafPage = memo(function MushafPage({
  page,
  geometry: outer,
  surahs,
  highlightedBasmala,
  lookOf,
  live,
}: Props) {
  const { t } = useTranslation();
  const colours = useColours();
  const opening = isOpening(page);
  const geometry = opening ? openingGeometry(outer) : outer;
  const paper = { backgroundColor: colours.page, borderColor: colours.gilt };

  const surah = surahs.find((each) => each >= page.surah) ?? page.surah;

  const lines = page.lines.map((line, index) => {
    if (line.kind === 'text') return <Line key={index} line={line} geometry={geometry} lookOf={lookOf} live={live} />;
    const dimmed = !surahs.includes(line.surah);
    if (line.kind === 'header')
      return <SurahHeader key={index} surah={line.surah} dimmed={dimmed} geometry={geometry} />;
    return (
      <NativeText
        key={index}
        aria-hidden={dimmed}
        allowFontScaling={false}
        style={[
          styles.basmala,
          { fontSize: geometry.fontSize, lineHeight: geometry.lineHeight, color: colours[dimmed ? 'dimmed' : 'ink'] },
          line.surah === highlightedBasmala && { backgroundColor: colours.accentWash },
        ]}
      >
        {BASMALA}
      </NativeText>
    );
  });

  return (
    // The page is laid out the same whatever the app's language.
    <Directed direction="ltr" style={[styles.page, { width: outer.width, height: outer.height }]}>
      <View style={[styles.head, { height: outer.headHeight }]}>
        {[t('mushaf.juz', { juz: page.juz }), t('mushaf.page', { page: page.number }), surahName(surah)].map(
          (text, index) => (
            <Text
              key={text}
              variant="caption"
              colour="muted"
              allowFontScaling={false}
              style={index !== 1 && [styles.side, index > 0 && styles.end]}
            >
              {text}
            </Text>
          ),
        )}
      </View>
      <View style={[styles.frame, paper, { height: outer.frameHeight }, opening && { backgroundColor: colours.cover }]}>
        {opening && <Lattice colour={colours.coverGilt} tile={(outer.width - 3) / 9} opacity={0.55} />}
        <View style={[styles.innerRule, { borderColor: colours.gilt }]} />
        {opening ? (
          <View style={[styles.frame, paper, { padding: outer.inset }]}>
            <View style={[styles.innerRule, { borderColor: colours.gilt }]} />
            {lines}
          </View>
        ) : (
          lines
        )}
      </View>
    </Directed>
  );
});

const styles = StyleSheet.create({
  page: { alignSelf: 'center' },
  line: { flexDirection: 'row-reverse' },
  head: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.md },
  side: { flex: 1 },
  end: { textAlign: 'right' },
  frame: { borderWidth: 1.5, alignItems: 'center', justifyContent: 'center' },
  innerRule: { position: 'absolute', inset: 2, borderWidth: 0.5, opacity: 0.7, pointerEvents: 'none' },
  basmala: { fontFamily: fonts.quran, writingDirection: 'rtl', textAlign: 'center', paddingHorizontal: space.lg },
});
