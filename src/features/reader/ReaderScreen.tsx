import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { passageBetween, type AyahRef, type LineItem, type Passage } from '../../quran';
import { useAppSelector, useMushaf, useServices } from '../../state/hooks';
import { Dock, Screen } from '../../ui/Screen';
import { useHasMeaning } from '../meaning/AyahMeaning';
import { FOUR_LINES } from '../mushaf/Mushaf';
import type { ScreenProps } from '../routes';
import { AyahSheet } from './AyahSheet';
import { BookmarksSheet } from './Bookmarks';
import { DisplaySheet } from './DisplaySheet';
import { Pager } from './Pager';
import { PageBar, PassageBar } from './ReaderBars';
import { ReaderHeader } from './ReaderHeader';
import { afterTap, afterTouch, type Uncovered } from './selection';
import { Spread } from './Spread';
import { spreadsIn } from './spreads';
import { usePlace } from './use-place';
import { useReaderLooks } from './use-reader-looks';

/** In a browser the end of a drag also counts as a press on the word under it, this soon after. */
const PRESS_AFTER_DRAG_MS = 100;

export function ReaderScreen({ navigation, route }: ScreenProps<'Reader'>) {
  const mushaf = useMushaf();
  const { device } = useServices();
  const { textScale, readerShowsMeaning } = useAppSelector(({ settings }) => settings);
  const withMeaning = useHasMeaning() && readerShowsMeaning;
  const [place, setPlace] = usePlace();
  const [chosen, setChosen] = useState<Passage | null>(null);
  const [uncovered, setUncovered] = useState<Uncovered | null>(null);
  const [sheet, setSheet] = useState<'bookmarks' | 'display' | AyahRef>();
  const closeSheet = () => setSheet(undefined);
  const hidden = uncovered !== null;
  useFocusEffect(useCallback(() => device.keepAwake(), [device]));

  const [sentTo, setSentTo] = useState<typeof route.params>();
  if (route.params && route.params !== sentTo) {
    setSentTo(route.params);
    setPlace(route.params.place);
    setChosen(route.params.chosen ?? null);
    if (route.params.chosen) setUncovered(null);
  }

  const [{ width, height }, setFrame] = useState({ width: 0, height: 0 });
  const { pagesASpread, geometry } = useMemo(
    () => spreadsIn(width, height, mushaf.style, textScale > 1 || withMeaning ? textScale : null),
    [width, height, mushaf, textScale, withMeaning],
  );
  const index = Math.floor((mushaf.pageOf(place) - 1) / pagesASpread);
  const count = Math.ceil(mushaf.pageCount / pagesASpread);
  const turnTo = useCallback(
    (spread: number) => setPlace(mushaf.firstWordOn(spread * pagesASpread + 1)),
    [mushaf, pagesASpread, setPlace],
  );

  const pressableFrom = useRef(0);
  const onDrag = useCallback((dragging: boolean) => {
    pressableFrom.current = dragging ? Infinity : performance.now() + PRESS_AFTER_DRAG_MS;
  }, []);
  const onPress = useCallback(
    (item: LineItem) => {
      if (performance.now() < pressableFrom.current) return;
      if (hidden) setUncovered((shown) => shown && afterTouch(shown, item));
      else setChosen((passage) => afterTap(passage, item));
    },
    [hidden],
  );
  const onLongPress = useCallback((item: LineItem) => performance.now() >= pressableFrom.current && setSheet(item), []);
  const lookOf = useReaderLooks({ chosen, uncovered, onPress, onLongPress });

  const drawSpread = (spread: number) => (
    <Spread
      mushaf={mushaf}
      firstPage={spread * pagesASpread + 1}
      lastPage={Math.min((spread + 1) * pagesASpread, mushaf.pageCount)}
      geometry={geometry}
      withMeaning={withMeaning}
      lookOf={lookOf}
      sentTo={spread === index && place === sentTo?.place ? place : undefined}
    />
  );

  return (
    <Screen>
      <ReaderHeader
        surah={place.surah}
        chosen={chosen}
        hidden={hidden}
        onClear={() => setChosen(null)}
        onBookmarks={() => setSheet('bookmarks')}
      />
      {/* A covered screen measures zero in a browser. */}
      <View
        style={{ flex: 1, minHeight: FOUR_LINES }}
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setFrame(layout)}
      >
        {width > 0 && (
          <Pager index={index} count={count} width={width} onTurn={turnTo} onDrag={onDrag} draw={drawSpread} />
        )}
      </View>
      <Dock>
        {chosen ? (
          <PassageBar passage={chosen} onAbout={() => setSheet(chosen.start)} />
        ) : (
          <PageBar
            hidden={hidden}
            onNext={index < count - 1 ? () => turnTo(index + 1) : undefined}
            onPrevious={index > 0 ? () => turnTo(index - 1) : undefined}
            onHide={() => setUncovered(hidden ? null : new Map())}
            onOptions={() => setSheet('display')}
          />
        )}
      </Dock>
      {sheet === 'display' && <DisplaySheet onClose={closeSheet} />}
      {sheet === 'bookmarks' && (
        <BookmarksSheet
          onClose={closeSheet}
          onOpen={(ayah) => {
            closeSheet();
            navigation.setParams({ place: { ...ayah, wordIndex: 1 }, chosen: passageBetween(ayah) });
          }}
        />
      )}
      {typeof sheet === 'object' && <AyahSheet ayah={sheet} onClose={closeSheet} />}
    </Screen>
  );
}
