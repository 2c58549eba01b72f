import { memo, useSyncExternalStore } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { wordKey, type LineItem } from '../../quran';
import { fonts, type ColourName } from '../../ui/theme';
import { useColours } from '../../ui/use-theme';
import { neverChanges, type LiveLooks, type Look } from './looks';
import { ExtraChip, hasSigns, MarkSigns } from './MarkSigns';

interface Props {
  item: LineItem;
  look: Look;
  fontSize: number;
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

function DrawnWord({ item, look, fontSize, height, before, after }: Props) {
  const colours = useColours();
  const width = item.widthEm * fontSize;
  const slot = { width: before + width + after, height };
  const box = { position: 'absolute', left: after, width, height } as const;

  if (look.hidden && item.kind === 'word') {
    const blank = {
      top: height * 0.58,
      height: Math.max(2, fontSize / (look.passed ? 3.5 : 6)),
      borderRadius: fontSize,
    };
    return (
      <View style={slot}>
        <View
          style={[
            box,
            blank,
            { backgroundColor: colours[look.dimmed ? 'sunken' : look.passed ? 'accent' : 'accentSoft'] },
          ]}
        />
      </View>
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
        { color: colours[inkOf(item, look)] },
      ]}
    >
      {item.text}
    </Text>
  );
  // A page has some 150 words, so a plain one is kept to two views.
  const drawing = (
    <>
      {look.highlighted && <View style={[styles.wash, { backgroundColor: colours.accentWash }]} />}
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

/** It redraws itself, and nothing around it, when its live look changes. */
export function Word({ live, item, look, ...place }: Props & { live: LiveLooks | undefined }) {
  const key = item.kind === 'word' ? wordKey(item) : -1;
  const change = useSyncExternalStore(live?.subscribe ?? neverChanges, () => live?.lookAt(key));
  return <MemoWord {...place} item={item} look={change ? { ...look, ...change } : look} />;
}

const styles = StyleSheet.create({
  text: { position: 'absolute', fontFamily: fonts.quran, textAlign: 'center', writingDirection: 'rtl' },
  wash: { position: 'absolute', top: 1, bottom: 1, left: -0.25, right: -0.25 },
  target: { pointerEvents: 'box-only' },
  inert: { pointerEvents: 'none' },
  pressed: { opacity: 0.5 },
  raised: { zIndex: 1 },
});
