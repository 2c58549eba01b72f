import { memo, useCallback, useMemo, useState } from 'react';
import { FlatList, useWindowDimensions, View, type LayoutRectangle } from 'react-native';
import { indexOfAyah, passageBetween, type AyahRef, type Page } from '../../quran';
import { useAppSelector, useMushaf } from '../../state/hooks';
import { size } from '../../ui/theme';
import { LARGE_PHONE, PAGE_MARGIN, pageGeometry, pageHeight, reflowedGeometry, widthToFit } from './geometry';
import type { LiveLooks, LookOf } from './looks';
import { MushafPage } from './MushafPage';
import { pageIn } from './reflow';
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

export const FOUR_LINES = 140;
/** The header and dock around the page. */
const CHROME_HEIGHT = 280;

const keyOf = ({ number }: Page) => String(number);

export const Mushaf = memo(function Mushaf(props: Props) {
  const [frame, setFrame] = useState<LayoutRectangle>();
  // A new list draws one page and then the others. Given other ayahs, the old one would draw five at once.
  const listKey = props.ayahs[0] && indexOfAyah(props.ayahs[0]);
  return (
    // A covered screen measures zero in a browser, and would lose its place.
    <View
      style={{ flex: 1, minHeight: FOUR_LINES }}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setFrame(layout)}
    >
      {frame && <Pages key={listKey} {...props} frame={frame} />}
    </View>
  );
});

function Pages({ ayahs, focus, basmalaHighlighted, lookOf, live, frame }: Props & { frame: LayoutRectangle }) {
  const screen = useWindowDimensions();
  const mushaf = useMushaf();
  const textScale = useAppSelector(({ settings }) => settings.textScale);
  const wholePageFits = Math.max(LARGE_PHONE, widthToFit(screen.height - CHROME_HEIGHT, mushaf.style));
  const width = Math.floor(Math.min(frame.width - 2 * PAGE_MARGIN, size.content, wholePageFits));
  const pageList = useMemo(() => {
    const geometry =
      textScale > 1 ? reflowedGeometry(width, mushaf.style, textScale) : pageGeometry(width, mushaf.style);
    const numbers = new Set(ayahs.flatMap((ayah) => mushaf.pagesOf(passageBetween(ayah))));
    const pages = [...numbers].map((number) => pageIn(mushaf, number, geometry));
    const offsets = [0];
    for (const page of pages) offsets.push(offsets.at(-1)! + pageHeight(page, geometry));
    return { mushaf, pages, offsets, geometry };
  }, [mushaf, ayahs, width, textScale]);
  const { pages, offsets, geometry } = pageList;
  const surahs = useMemo(() => [...new Set(ayahs.map(({ surah }) => surah))], [ayahs]);

  const { list, onScroll } = useFollow(pageList, focus, frame.height);
  const highlightedBasmala = basmalaHighlighted ? focus.surah : undefined;

  // The focus moves with every word that is recited. With these unchanged, the list is not drawn again for that.
  const getItemLayout = useCallback(
    (_: unknown, index: number) => ({ index, length: offsets[index + 1]! - offsets[index]!, offset: offsets[index]! }),
    [offsets],
  );
  const renderItem = useCallback(
    ({ item }: { item: Page }) => (
      <MushafPage
        mushaf={mushaf}
        page={item}
        geometry={geometry}
        surahs={surahs}
        highlightedBasmala={highlightedBasmala}
        lookOf={lookOf}
        live={live}
      />
    ),
    [mushaf, geometry, surahs, highlightedBasmala, lookOf, live],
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
