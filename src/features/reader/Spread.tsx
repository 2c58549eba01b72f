import { memo, useMemo, useRef } from 'react';
import { Platform, ScrollView, StyleSheet, type ViewStyle } from 'react-native';
import { wordKey, type AyahRef, type Mushaf, type Page, type WordRef } from '../../quran';
import { Directed, InLanguageDirection } from '../../ui/direction';
import { space } from '../../ui/theme';
import { useColours } from '../../ui/use-theme';
import { AyahMeaning, TranslationCredit } from '../meaning/AyahMeaning';
import { PAGE_MARGIN, type Geometry } from '../mushaf/geometry';
import type { LookOf } from '../mushaf/looks';
import { MushafPage } from '../mushaf/MushafPage';
import { pageIn } from '../mushaf/reflow';

interface Props {
  mushaf: Mushaf;
  firstPage: number;
  lastPage: number;
  geometry: Geometry;
  withMeaning: boolean;
  lookOf: LookOf;
  /** A word to scroll to, where the text is reflowed and so taller than the screen. */
  sentTo?: WordRef;
}

function MeaningBelow({ ayah }: { ayah: AyahRef }) {
  return (
    <InLanguageDirection style={[styles.meaning, { borderColor: useColours().rule }]}>
      <AyahMeaning ayah={ayah} />
    </InLanguageDirection>
  );
}
const meaningBelow = (ayah: AyahRef) => <MeaningBelow ayah={ayah} />;

/** A browser would otherwise take a sideways swipe that starts in a scrolling view for its own. */
const SCROLLS_DOWN_ONLY = Platform.select({ web: { touchAction: 'pan-y pinch-zoom' } as ViewStyle });

/** Enough for a surah's header and basmala. */
const LINES_ABOVE = 2;

const lineOf = (word: WordRef, { lines }: Page) =>
  lines.findIndex(
    (line) => line.kind === 'text' && line.items.some((item) => item.kind === 'word' && wordKey(item) >= wordKey(word)),
  );

/** One page, or two that face each other. */
export const Spread = memo(function Spread({
  mushaf,
  firstPage,
  lastPage,
  geometry,
  withMeaning,
  lookOf,
  sentTo,
}: Props) {
  const pages = useMemo(
    () => [...new Set([firstPage, lastPage])].map((number) => pageIn(mushaf, number, geometry, withMeaning)),
    [mushaf, firstPage, lastPage, geometry, withMeaning],
  );
  const scroller = useRef<ScrollView>(null);
  const onPlaced = (y: number) =>
    scroller.current?.scrollTo({ y: Math.max(0, y - LINES_ABOVE * geometry.lineHeight), animated: false });
  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      style={SCROLLS_DOWN_ONLY}
      alwaysBounceVertical={false}
      contentContainerStyle={styles.content}
    >
      <Directed direction="ltr" style={styles.pages}>
        {pages.map((page) => (
          <MushafPage
            key={page.number}
            mushaf={mushaf}
            page={page}
            geometry={geometry}
            lookOf={lookOf}
            below={withMeaning ? meaningBelow : undefined}
            anchor={geometry.reflowed && sentTo ? { line: lineOf(sentTo, page), onPlaced } : undefined}
          />
        ))}
      </Directed>
      {withMeaning && <TranslationCredit centred />}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
  pages: { flexDirection: 'row-reverse', justifyContent: 'center', gap: PAGE_MARGIN },
  meaning: {
    alignSelf: 'stretch',
    marginHorizontal: space.md,
    marginBottom: space.sm,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
  },
});
