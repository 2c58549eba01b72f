import { StyleSheet, View } from 'react-native';
import { useColours } from './use-theme';

export function ProgressBar({ label, fraction }: { label: string; fraction: number }) {
  const colours = useColours();
  const percent = Math.min(100, fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      style={[styles.track, { backgroundColor: colours.rule }]}
    >
      <View style={{ flex: 1, width: `${percent}%`, backgroundColor: colours.accent }} />
    </View>
  );
}

const styles = StyleSheet.create({ track: { height: 6, borderRadius: 3, overflow: 'hidden' } });
