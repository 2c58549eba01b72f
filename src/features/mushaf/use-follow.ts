import { useCallback, useEffect, useRef } from 'react';
import type { FlatList, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { inPassage, pageOf, type AyahRef, type Page } from '../../quran';
import { lineSpan, type Geometry } from './geometry';

/** One word, one ayah, or the ayahs up to `last`. */
export interface Focus extends AyahRef {
  wordIndex?: number;
  last?: AyahRef;
}

/** Enough for a surah's header and basmala to show above its first ayah. */
const LINES_ABOVE = 3.2;

/** Where the focus starts and ends, measured down the list of pages. */
function extentOf(pages: Page[], focus: Focus, geometry: Geometry) {
  const { wordIndex, last = focus } = focus;
  const passage = { start: focus, end: last };
  const [firstPage, lastPage] = [pageOf(focus.surah, focus.ayah), pageOf(last.surah, last.ayah)];
  const edges = pages.flatMap((page, index) =>
    page.number < firstPage || page.number > lastPage
      ? []
      : page.lines.flatMap((line, number) => {
          const held =
            line.kind === 'text' &&
            line.items.some(
              (item) =>
                inPassage(passage, item) &&
                (wordIndex === undefined || (item.kind === 'word' && item.wordIndex === Math.max(1, wordIndex))),
            );
          return held ? lineSpan(page, number, geometry).map((y) => index * geometry.height + y) : [];
        }),
  );
  return { top: edges[0] ?? 0, bottom: edges.at(-1) ?? 0 };
}

/** Scrolls the pages when the focus moves, or when something covers it. Otherwise they stay where the reader put them. */
export function useFollow(pages: Page[], focus: Focus, geometry: Geometry, height: number) {
  const animated = !useReducedMotion();
  const list = useRef<FlatList<Page>>(null);
  const scrolled = useRef(0);
  const before = useRef<{ top: number; height: number; pages: Page[] }>(null);
  const { top, bottom } = extentOf(pages, focus, geometry);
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
