import { useEffect, useMemo, useRef, useState } from 'react';
import { FlatList, useWindowDimensions, View, type LayoutRectangle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { getPage, pageOf, type AyahRef, type Page } from '../../quran';
import { size } from '../../ui/theme';
import { isOpening, pageGeometry } from './geometry';
import type { LookOf } from './looks';
import { MushafPage } from './MushafPage';

interface Props {
  surah: number;
  /** The pages that hold these are shown. */
  ayahs: readonly number[];
  /** Brought into view whenever it changes. */
  focus: Focus;
  basmalaHighlighted?: boolean;
  lookOf: LookOf;
}

type Focus = AyahRef & { wordIndex?: number };

const MARGIN = 6;
/** The header and dock around the page, and a page's height for each unit of its width. */
const CHROME_HEIGHT = 280;
const PAGE_ASPECT = 1.6;
const LARGE_PHONE = 430;

function lineOf(page: Page, { surah, ayah, wordIndex = 1 }: Focus): number {
  if (isOpening(page)) return 7;
  return page.lines.findIndex(
    (line) =>
      line.kind === 'text' &&
      line.items.some(
        (item) => item.kind === 'word' && item.surah === surah && item.ayah === ayah && item.wordIndex >= wordIndex,
      ),
  );
}

export function Mushaf(props: Props) {
  const [frame, setFrame] = useState<LayoutRectangle>();
  return (
    // A covered screen measures zero in a browser, and would lose its place.
    <View style={{ flex: 1 }} onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setFrame(layout)}>
      {frame && <Pages {...props} frame={frame} />}
    </View>
  );
}

function Pages({ surah, ayahs, focus, basmalaHighlighted, lookOf, frame }: Props & { frame: LayoutRectangle }) {
  const screen = useWindowDimensions();
  const reducedMotion = useReducedMotion();
  const wholePageFits = Math.max(LARGE_PHONE, (screen.height - CHROME_HEIGHT) / PAGE_ASPECT);
  const width = Math.floor(Math.min(frame.width - 2 * MARGIN, size.content, wholePageFits));
  const geometry = useMemo(() => pageGeometry(width), [width]);
  const pages = useMemo(() => [...new Set(ayahs.map((ayah) => pageOf(surah, ayah)))].map(getPage), [surah, ayahs]);

  const list = useRef<FlatList<Page>>(null);
  const scrolled = useRef(0);
  const index = pages.findIndex(({ number }) => number === pageOf(focus.surah, focus.ayah));
  const page = pages[index];
  const { height, headHeight, inset, lineHeight } = geometry;
  const lineTop = page ? index * height + headHeight + inset + lineOf(page, focus) * lineHeight : 0;

  useEffect(() => {
    const inView = lineTop >= scrolled.current && lineTop + 3 * lineHeight <= scrolled.current + frame.height;
    if (!inView)
      list.current?.scrollToOffset({ offset: Math.max(0, lineTop - frame.height / 3), animated: !reducedMotion });
  }, [lineTop, lineHeight, frame.height, reducedMotion]);

  return (
    <FlatList
      ref={list}
      data={pages}
      keyExtractor={({ number }) => String(number)}
      getItemLayout={(_, at) => ({ index: at, length: height, offset: at * height })}
      initialNumToRender={2}
      maxToRenderPerBatch={1}
      windowSize={5}
      onScroll={({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset.y)}
      scrollEventThrottle={100}
      renderItem={({ item }) => (
        <MushafPage
          page={item}
          geometry={geometry}
          surah={surah}
          basmalaHighlighted={basmalaHighlighted}
          lookOf={lookOf}
        />
      )}
    />
  );
}
