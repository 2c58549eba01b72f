import { memo, useCallback, useMemo, useState } from 'react';
import { FlatList, useWindowDimensions, View, type LayoutRectangle } from 'react-native';
import { getPage, pageOf, type AyahRef, type Page } from '../../quran';
import { size } from '../../ui/theme';
import { pageGeometry } from './geometry';
import type { LiveLooks, LookOf } from './looks';
import { MushafPage } from './MushafPage';
import { useFollow, type Focus } from './use-follow';

interface Props {
  /** The pages that hold these are shown. */
  ayahs: readonly AyahRef[];
  /** Brought into view whenever it changes. */
  focus: Focus;
  basmalaHighlighted?: boolean;
  lookOf: LookOf;
  live?: LiveLooks;
}

const MARGIN = 6;
const FOUR_LINES = 140;
/** The header and dock around the page, and a page's height for each unit of its width. */
const CHROME_HEIGHT = 280;
const PAGE_ASPECT = 1.6;
const LARGE_PHONE = 430;

const keyOf = ({ number }: Page) => String(number);

export const Mushaf = memo(function Mushaf(props: Props) {
  const [frame, setFrame] = useState<LayoutRectangle>();
  return (
    // A covered screen measures zero in a browser, and would lose its place.
    <View
      style={{ flex: 1, minHeight: FOUR_LINES }}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setFrame(layout)}
    >
      {frame && <Pages {...props} frame={frame} />}
    </View>
  );
});

function Pages({ ayahs, focus, basmalaHighlighted, lookOf, live, frame }: Props & { frame: LayoutRectangle }) {
  const screen = useWindowDimensions();
  const wholePageFits = Math.max(LARGE_PHONE, (screen.height - CHROME_HEIGHT) / PAGE_ASPECT);
  const width = Math.floor(Math.min(frame.width - 2 * MARGIN, size.content, wholePageFits));
  const geometry = useMemo(() => pageGeometry(width), [width]);
  const pages = useMemo(() => [...new Set(ayahs.map(({ surah, ayah }) => pageOf(surah, ayah)))].map(getPage), [ayahs]);
  const surahs = useMemo(() => [...new Set(ayahs.map(({ surah }) => surah))], [ayahs]);

  const { list, onScroll } = useFollow(pages, focus, geometry, frame.height);
  const { height } = geometry;
  const highlightedBasmala = basmalaHighlighted ? focus.surah : undefined;

  // The focus moves with every word that is recited. With these unchanged, the list is not drawn again for that.
  const getItemLayout = useCallback(
    (_: unknown, index: number) => ({ index, length: height, offset: index * height }),
    [height],
  );
  const renderItem = useCallback(
    ({ item }: { item: Page }) => (
      <MushafPage
        page={item}
        geometry={geometry}
        surahs={surahs}
        highlightedBasmala={highlightedBasmala}
        lookOf={lookOf}
        live={live}
      />
    ),
    [geometry, surahs, highlightedBasmala, lookOf, live],
  );

  return (
    <FlatList
      ref={list}
      // So that a keyboard can scroll a page whose words are hidden.
      tabIndex={0}
      data={pages}
      keyExtractor={keyOf}
      getItemLayout={getItemLayout}
      initialNumToRender={1}
      maxToRenderPerBatch={1}
      windowSize={5}
      onScroll={onScroll}
      scrollEventThrottle={100}
      renderItem={renderItem}
    />
  );
}
