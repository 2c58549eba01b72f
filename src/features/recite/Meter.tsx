import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { stopwatch } from '../../i18n/format';
import { Text } from '../../ui/Text';
import { LevelMeter } from './LevelMeter';
import type { TakeControl } from './use-take';

const BARS = 24;

/** The only part of the screen that is redrawn for each buffer from the microphone. */
export function Meter({ readings }: { readings: TakeControl['readings'] }) {
  const [{ elapsedMs, levels }, setShown] = useState({ elapsedMs: 0, levels: Array<number>(BARS).fill(0) });
  useEffect(
    () =>
      readings.subscribe(({ elapsedMs, level }) =>
        setShown(({ levels }) => ({ elapsedMs, levels: [...levels.slice(1), level] })),
      ),
    [readings],
  );
  return (
    <View style={styles.meter}>
      <Text role="timer" variant="title" style={styles.timer}>
        {stopwatch(elapsedMs)}
      </Text>
      <LevelMeter levels={levels} />
    </View>
  );
}

const styles = StyleSheet.create({ meter: { alignItems: 'center' }, timer: { fontVariant: ['tabular-nums'] } });
