import { Fragment, memo, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text as NativeText, View } from 'react-native';
import { juzName, surahName } from '../../i18n/format';
import {
  indexOfAyah,
  lastWordOf,
  wordsAt,
  type AyahRef,
  type Mushaf,
  type Page,
  type PageLine,
  type SurahNumber,
} from '../../quran';
import { Directed } from '../../ui/direction';
import { Lattice } from '../../ui/ornaments/Lattice';
import { Text } from '../../ui/Text';
import { fonts, space } from '../../ui/theme';
import { useColours } from '../../ui/use-theme';
import { FOOT_HEIGHT, frameHeight, HEAD_HEIGHT, isOpening, spareHeight, textGeometry, type Geometry } from './geometry';
import { Line } from './Line';
import type { LiveLooks, LookOf } from './looks';
import { Rulings } from './Rulings';
import { SurahHeader, titleSize } from './SurahHeader';

interface Props {
  mushaf: Mushaf;
  page: Page;
  geometry: Geometry;
  /** If given, the headers of all other surahs are dimmed. */
  surahs?: readonly SurahNumber[];
  /** The surah whose basmala is playing. */
  highlightedBasmala?: number;
  lookOf: LookOf;
  live?: LiveLooks;
  /** Drawn under each ayah of a page that is reflowed ayah by ayah. */
  below?: (ayah: AyahRef) => ReactNode;
  /** Told how far down the frame one of the lines lies. */
  anchor?: { line: number; onPlaced: (y: number) => void };
}

const BORDER = 1.5;

/** The last word of an ayah, if the line has one. */
const ayahEndingOn = (line: PageLine) =>
  line.kind === 'text'
    ? line.items.find((item) => item.kind === 'word' && lastWordOf(item) === wordsAt(indexOfAyah(item)))
    : undefined;

export const MushafPage = memo(function MushafPage(props: Props) {
  const { mushaf, page, geometry: outer, surahs, highlightedBasmala, lookOf, live, below, anchor } = props;
  const { t } = useTranslation();
  const colours = useColours();
  const opening = isOpening(page, outer);
  const geometry = useMemo(() => textGeometry(page, outer), [page, outer]);
  const fontFamily = mushaf.font ?? fonts.quran;
  const paper = { backgroundColor: colours.page, borderColor: colours.gilt, paddingVertical: outer.inset - BORDER };
  const innerRule = <View style={[styles.innerRule, { borderColor: colours.gilt }]} />;

  const surah = surahs?.find((each) => each >= page.surah) ?? page.surah;

  function draw(line: PageLine) {
    if (line.kind === 'text')
      return <Line line={line} geometry={geometry} fontFamily={fontFamily} lookOf={lookOf} live={live} />;
    const dimmed = surahs !== undefined && !surahs.includes(line.surah);
    const playing = line.surah === highlightedBasmala;
    if (line.kind === 'header')
      return <SurahHeader mushaf={mushaf} line={line} dimmed={dimmed} playing={playing} geometry={geometry} />;
    return (
      <NativeText
        aria-hidden={dimmed}
        allowFontScaling={false}
        style={[
          styles.basmala,
          { fontFamily, fontSize: titleSize(geometry), lineHeight: geometry.lineHeight },
          { color: colours[dimmed ? 'dimmed' : 'ink'] },
          playing && { backgroundColor: colours.accentWash },
        ]}
      >
        {mushaf.basmala}
      </NativeText>
    );
  }

  const spare = spareHeight(page, outer);
  const text = (
    <>
      {!below && (outer.style.ruled || outer.style.parts === 'para') && <Rulings page={page} geometry={geometry} />}
      {innerRule}
      {page.lines.map((line, index) => {
        const ended = below && ayahEndingOn(line);
        return (
          <Fragment key={index}>
            {anchor?.line === index && (
              <View style={styles.anchor} onLayout={({ nativeEvent }) => anchor.onPlaced(nativeEvent.layout.y)} />
            )}
            {draw(line)}
            {ended && below(ended)}
          </Fragment>
        );
      })}
      {spare > 0 && (
        <View
          style={[
            styles.tailpiece,
            { width: geometry.lineWidth, height: spare, backgroundColor: colours.cover, borderColor: colours.gilt },
          ]}
        >
          <Lattice colour={colours.coverGilt} tile={(geometry.lineWidth - 2) / 9} opacity={0.55} />
        </View>
      )}
    </>
  );

  return (
    // The page is laid out the same whatever the app's language.
    <Directed direction="ltr" testID={`page-${page.number}`} style={[styles.page, { width: outer.width }]}>
      <View style={styles.head}>
        {[juzName(page, mushaf), t('mushaf.page', { page: page.number }), surahName(surah)].map((text, index) => (
          <Text
            key={text}
            variant="caption"
            colour="muted"
            allowFontScaling={false}
            style={index !== 1 && [styles.side, index > 0 && styles.end]}
          >
            {text}
          </Text>
        ))}
      </View>
      <View
        style={[
          styles.frame,
          paper,
          !below && { height: frameHeight(page, outer) },
          opening && { backgroundColor: colours.cover },
        ]}
      >
        {opening ? (
          <>
            <Lattice colour={colours.coverGilt} tile={(outer.width - 2 * BORDER) / 9} opacity={0.55} />
            {innerRule}
            <View style={[styles.frame, paper, { width: geometry.lineWidth + 2 * outer.inset }]}>{text}</View>
          </>
        ) : (
          text
        )}
      </View>
    </Directed>
  );
});

const styles = StyleSheet.create({
  page: { alignSelf: 'center', paddingBottom: FOOT_HEIGHT },
  head: { height: HEAD_HEIGHT, flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.md },
  anchor: { alignSelf: 'stretch' },
  tailpiece: { borderWidth: 1 },
  side: { flex: 1 },
  end: { textAlign: 'right' },
  frame: { borderWidth: BORDER, alignItems: 'center', justifyContent: 'center' },
  innerRule: { position: 'absolute', inset: 2, borderWidth: 0.5, opacity: 0.7, pointerEvents: 'none' },
  basmala: { writingDirection: 'rtl', textAlign: 'center', paddingHorizontal: space.lg },
});
