import { StyleSheet, View } from 'react-native';
import { pair, percent } from '../../i18n/format';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { size, space } from '../../ui/theme';

export function JobProgress({ label, done }: { label: string; done: number }) {
  return (
    <View style={styles.progress}>
      <Text variant="label">{pair(label, percent(done))}</Text>
      <ProgressBar label={label} fraction={done / 100} />
    </View>
  );
}

const styles = StyleSheet.create({ progress: { minHeight: size.button, justifyContent: 'center', gap: space.sm } });
