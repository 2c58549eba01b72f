import { useCallback, useEffect, useRef } from 'react';
import type { FlatList, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import {
  inPassage,
  lastWordOf,
  type AyahRef,
  type LineItem,
  type Mushaf,
  type Page,
  type WordIndex,
} from '../../quran';
import { lineSpan, type Geometry } from './geometry';

/** One word, one ayah, or the ayahs up to `last`. */
export interface Focus extends AyahRef {
  wordIndex?: WordIndex;
  last?: AyahRef;
}

/** A list of pages, and how far down it each one starts. The last offset is the list's end. */
export interface PageList {
  mushaf: Mushaf;
  pages: Page[];
  offsets: number[];
  geometry: Geometry;
}

/** Enough for a surah's header and basmala to show above its first ayah. */
const LINES_ABOVE = 3.2;

/** Where the focus starts and ends, measured down the list of pages. */
function extentOf({ mushaf, pages, offsets, geometry }: PageList, focus: Focus) {
  const passage = { start: focus, end: focus.last ?? focus };
  const word = focus.wordIndex === undefined ? null : Math.max(1, focus.wordIndex);
  const isFocus = (item: LineItem) =>
    inPassage(passage, item) &&
    (word === null || (item.kind === 'word' && item.wordIndex <= word && word <= lastWordOf(item)));
  const holding = mushaf.pagesOf(passage);
  const edges = pages.flatMap((page, index) =>
    holding.includes(page.number)
      ? page.lines.flatMap((line, number) =>
          line.kind === 'text' && line.items.some(isFocus)
            ? lineSpan(page, number, geometry).map((y) => offsets[index]! + y)
            : [],
        )
      : [],
  );
  return { top: edges[0] ?? 0, bottom: edges.at(-1) ?? 0 };
}

/** Scrolls the pages when the focus moves, or when something covers it. Otherwise they stay where the reader put them. */
export function useFollow(pageList: PageList, focus: Focus, height: number) {
  const { pages, geometry } = pageList;
  const animated = !useReducedMotion();
  const list = useRef<FlatList<Page>>(null);
  const scrolled = useRef(0);
  const before = useRef<{ top: number; height: number; pages: Page[] }>(null);
  const { top, bottom } = extentOf(pageList, focus);
  const { lineHeight } = geometry;

  useEffect(() => {
    const last = before.current;
    before.current = { top, height, pages };
    const samePages = last?.pages === pages;
    if (samePages && last.top === top && last.height <= height) return;
    if (top >= scrolled.current && bottom <= scrolled.current + height) return;
    const offset = Math.max(0, top - Math.min(LINES_ABOVE * lineHeight, height / 3));
    // A phone has not measured the pages yet on the frame that first draws them.
    requestAnimationFrame(() => list.current?.scrollToOffset({ offset, animated: animated && samePages }));
  }, [top, bottom, height, pages, lineHeight, animated]);

  const onScroll = useCallback(({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
    scrolled.current = nativeEvent.contentOffset.y;
  }, []);
  return { list, onScroll };
}
