import { useIsFocused } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ayahTitle, pair } from '../../i18n/format';
import { indexOfAyah, inPassage, wordKey, type LineItem, type Passage } from '../../quran';
import { useAppSelector, useMushaf } from '../../state/hooks';
import { useBookmarksQuery, useWeakSpotsQuery } from '../../state/queries';
import { HOTTEST, type LookOf } from '../mushaf/looks';
import type { Uncovered } from './selection';

interface Options {
  chosen: Passage | null;
  /** Null while the text is not hidden. */
  uncovered: Uncovered | null;
  onPress: (item: LineItem) => void;
  onLongPress: (item: LineItem) => void;
}

export function useReaderLooks({ chosen, uncovered, onPress, onLongPress }: Options): LookOf {
  const { t } = useTranslation();
  const mushaf = useMushaf();
  const showsWeakWords = useAppSelector(({ settings }) => settings.readerShowsWeakWords);
  // Skipped while another screen is in front: it reads the whole history, and would delay a recitation.
  const { currentData: spots } = useWeakSpotsQuery(undefined, { skip: !useIsFocused() || !showsWeakWords });
  const { data: bookmarks } = useBookmarksQuery();
  const slipsOf = useMemo(() => new Map(spots?.map((spot) => [wordKey(spot), spot.slips])), [spots]);
  const marked = useMemo(() => new Set(bookmarks?.map(indexOfAyah)), [bookmarks]);

  return useCallback<LookOf>(
    (item) => {
      const look = { highlighted: chosen !== null && inPassage(chosen, item), onPress, onLongPress };
      if (item.kind === 'marker') {
        const bookmarked = marked.has(indexOfAyah(item));
        return {
          ...look,
          bookmarked,
          label: bookmarked ? pair(ayahTitle(item, mushaf), t('reader.bookmarked')) : ayahTitle(item, mushaf),
        };
      }
      if (uncovered && item.wordIndex > (uncovered.get(indexOfAyah(item)) ?? 0))
        return {
          hidden: true,
          onUncover: onPress,
          label: pair(ayahTitle(item, mushaf), t('reader.hiddenWord', { word: item.wordIndex })),
        };
      const slips = slipsOf.get(wordKey(item));
      if (!slips) return look;
      const label = t('marks.spoken', { mark: t('weakSpots.slips', { count: slips }), word: item.text });
      return { ...look, heat: Math.min(slips - 1, HOTTEST), label };
    },
    [chosen, uncovered, marked, slipsOf, onPress, onLongPress, mushaf, t],
  );
}
