import { useDeferredValue, useLayoutEffect, useMemo, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

interface Props {
  index: number;
  count: number;
  width: number;
  onTurn: (index: number) => void;
  /** True as a drag starts, and false as it ends. */
  onDrag: (dragging: boolean) => void;
  draw: (index: number) => ReactNode;
}

const TURN = { duration: 180 };
/** How far a finger moves before it is dragging and not tapping. */
const SLOP = 12;
/** A drag turns the page if, carried on at its speed for this long, it would cross this share of the width. */
const FLING_SECONDS = 0.15;
const TURNING_SHARE = 0.25;

/** Without it, a browser paints a page's words again in every frame of a turn. */
const OWN_LAYER = Platform.select({ web: { willChange: 'transform' } as ViewStyle });

interface SlotProps {
  index: number;
  position: SharedValue<number>;
  width: number;
  shown: boolean;
  children: ReactNode;
}

function Slot({ index, position, width, shown, children }: SlotProps) {
  const moved = useAnimatedStyle(() => ({ transform: [{ translateX: (position.get() - index) * width }] }));
  // A browser's Tab key would otherwise reach the words of a page that is off the screen.
  const unfocusable = Platform.OS === 'web' && { inert: !shown };
  return (
    <Animated.View aria-hidden={!shown} {...unfocusable} style={[StyleSheet.absoluteFill, OWN_LAYER, moved]}>
      {children}
    </Animated.View>
  );
}

/** Turns as a mushaf does: the next page lies to the left. The pages on either side are drawn ahead of time. */
export function Pager({ index, count, width, onTurn, onDrag, draw }: Props) {
  const position = useSharedValue(index);
  const settled = useDeferredValue(index, -Infinity);
  const drawn = [index - 2, index - 1, index, index + 1, index + 2].filter(
    (each) => each === index || (Math.abs(each - settled) <= 1 && each >= 0 && each < count),
  );

  useLayoutEffect(() => {
    position.set(Math.abs(position.get() - index) <= 1 ? withTiming(index, TURN) : index);
  }, [index, position]);

  const drag = useMemo(() => {
    const [least, most] = [Math.max(0, index - 1), Math.min(count - 1, index + 1)];
    return Gesture.Pan()
      .activeOffsetX([-SLOP, SLOP])
      .failOffsetY([-2 * SLOP, 2 * SLOP])
      .onStart(() => scheduleOnRN(onDrag, true))
      .onUpdate(({ translationX }) => position.set(Math.max(least, Math.min(most, index + translationX / width))))
      .onEnd(({ translationX, velocityX }) => {
        const share = (translationX + velocityX * FLING_SECONDS) / width;
        const turned = share > TURNING_SHARE ? most : share < -TURNING_SHARE ? least : index;
        position.set(withTiming(turned, TURN));
        scheduleOnRN(onDrag, false);
        if (turned !== index) scheduleOnRN(onTurn, turned);
      });
  }, [index, count, width, position, onTurn, onDrag]);

  return (
    <GestureDetector gesture={drag} touchAction="pan-y">
      <View style={styles.pager}>
        {drawn.map((each) => (
          <Slot key={each} index={each} position={position} width={width} shown={each === index}>
            {draw(each)}
          </Slot>
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ pager: { flex: 1, overflow: 'hidden' } });
