import { memo, useSyncExternalStore } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { wordKey, type LineItem, type WordItem } from '../../quran';
import { Icon } from '../../ui/Icon';
import type { ColourName } from '../../ui/theme';
import { useColours } from '../../ui/use-theme';
import { joinedLook } from './joined-look';
import { neverChanges, type LiveLooks, type Look, type LookOf } from './looks';
import { ExtraChip, hasSigns, MarkSigns } from './MarkSigns';

interface Props {
  item: LineItem;
  look: Look;
  fontFamily: string;
  fontSize: number;
  /** How many times their usual width the letters are drawn. */
  stretch: number;
  height: number;
  /** The word's share of the spaces on either side. Words meet, so a tap between two is never lost. */
  before: number;
  after: number;
}

function inkOf(item: LineItem, { dimmed, mark }: Look): ColourName {
  if (dimmed) return 'dimmed';
  if (item.kind === 'marker') return 'giltInk';
  return mark === 'wrong' || mark === 'missed' ? mark : 'ink';
}

function DrawnWord({ item, look, fontFamily, fontSize, stretch, height, before, after }: Props) {
  const colours = useColours();
  const width = item.widthEm * fontSize * stretch;
  const slot = { width: before + width + after, height };
  const box = { position: 'absolute', left: after, width, height } as const;

  if (look.hidden && item.kind === 'word') {
    const blank = {
      top: height * 0.58,
      height: Math.max(2, fontSize / (look.passed ? 3.5 : 6)),
      borderRadius: fontSize,
    };
    const backgroundColor = colours[look.dimmed ? 'sunken' : look.passed ? 'accent' : 'accentSoft'];
    const rule = <View style={[box, blank, { backgroundColor }]} />;
    if (!look.onUncover) return <View style={slot}>{rule}</View>;
    return (
      <Pressable role="button" aria-label={look.label} onPress={() => look.onUncover?.(item)} style={slot}>
        {rule}
      </Pressable>
    );
  }

  // Wider and taller than the word, since phones clip the strokes and marks that overhang a text's box.
  const textAt = (left: number) => (
    <Text
      allowFontScaling={false}
      selectable={false}
      style={[
        styles.text,
        { left: left - fontSize, width: width + 2 * fontSize, top: -height / 2, lineHeight: 2 * height, fontSize },
        { fontFamily, color: colours[inkOf(item, look)] },
        // A medallion stays round.
        stretch !== 1 && item.kind === 'word' && { transform: [{ scaleX: stretch }] },
      ]}
    >
      {item.text}
    </Text>
  );
  // A page has some 150 words, so a plain one is kept to two views.
  const drawing = (
    <>
      {look.highlighted && <View style={[styles.wash, { backgroundColor: colours.accentWash }]} />}
      {look.playing && <View style={[styles.wash, styles.playing, { backgroundColor: colours.accentSoft }]} />}
      {look.bookmarked && (
        <View style={[styles.bookmark, { left: -fontSize * 0.15 }]}>
          <Icon name="bookmark" colour="accent" filled size={fontSize * 0.6} />
        </View>
      )}
      {hasSigns(look) ? (
        <View style={box}>
          <MarkSigns look={look} fontSize={fontSize} width={width} />
          {textAt(0)}
        </View>
      ) : (
        textAt(after)
      )}
    </>
  );

  const word = look.onPress ? (
    <Pressable
      role="button"
      aria-label={look.label ?? item.text}
      onPress={() => look.onPress?.(item)}
      onLongPress={look.onLongPress && (() => look.onLongPress?.(item))}
      style={({ pressed }) => [styles.target, slot, pressed && styles.pressed]}
    >
      {drawing}
    </Pressable>
  ) : (
    <View
      aria-hidden={look.dimmed}
      {...(look.label && { accessible: true, role: 'img', 'aria-label': look.label })}
      style={[slot, styles.inert]}
    >
      {drawing}
    </View>
  );
  if (!look.extraBefore && !look.extraAfter) return word;
  return (
    <View style={[slot, styles.raised]}>
      {look.extraBefore && <ExtraChip extra={look.extraBefore} fontSize={fontSize} height={height} x={slot.width} />}
      {word}
      {look.extraAfter && <ExtraChip extra={look.extraAfter} fontSize={fontSize} height={height} x={0} />}
    </View>
  );
}

const MemoWord = memo(
  DrawnWord,
  ({ look: was, ...old }, { look, ...now }) => shallowEqual(was, look) && shallowEqual(old, now),
);

function useLiveLook(item: LineItem, look: Look, live: LiveLooks | undefined): Look {
  const key = item.kind === 'word' ? wordKey(item) : -1;
  const change = useSyncExternalStore(live?.subscribe ?? neverChanges, () => live?.lookAt(key));
  return change ? { ...look, ...change } : look;
}

type Place = Omit<Props, 'item' | 'look'> & { live: LiveLooks | undefined };

/** It redraws itself, and nothing around it, when its live look changes. */
export function Word({ live, item, look, ...place }: Place & { item: LineItem; look: Look }) {
  return <MemoWord {...place} item={item} look={useLiveLook(item, look, live)} />;
}

/** Two of the record's words that this mushaf writes as one. A press goes to the one whose look is drawn. */
export function JoinedWords({ live, item, lookOf, ...place }: Place & { item: WordItem; lookOf: LookOf }) {
  const next = { ...item, wordIndex: item.wordIndex + 1, holdsNext: false };
  const { look, isSecond } = joinedLook(useLiveLook(item, lookOf(item), live), useLiveLook(next, lookOf(next), live));
  return <MemoWord {...place} item={isSecond ? next : item} look={look} />;
}

const styles = StyleSheet.create({
  text: { position: 'absolute', textAlign: 'center', writingDirection: 'rtl' },
  wash: { position: 'absolute', top: 1, bottom: 1, left: -0.25, right: -0.25 },
  playing: { borderRadius: 4 },
  bookmark: { position: 'absolute', top: 0 },
  target: { pointerEvents: 'box-only' },
  inert: { pointerEvents: 'none' },
  pressed: { opacity: 0.5 },
  raised: { zIndex: 1 },
});
