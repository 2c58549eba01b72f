import { StyleSheet, View } from 'react-native';
import { stopwatch } from '../../i18n/format';
import type { SittingRunner } from '../../recording';
import { Text } from '../../ui/Text';
import { LevelMeter } from './LevelMeter';
import { useSitting } from './use-sitting';

/** The only part of the screen that is redrawn for each buffer from the microphone. */
export function Meter({ runner }: { runner: SittingRunner }) {
  const elapsedMs = useSitting(runner, (sitting) => sitting.elapsedMs);
  const levels = useSitting(runner, (sitting) => sitting.levels);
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
