import { StyleSheet, View } from 'react-native';
import { localDigits } from '../i18n/format';
import { parseNumber } from '../quran';
import { IconButton } from './Button';
import { Input } from './Input';
import { Text } from './Text';
import { size, space, typeScale } from './theme';
import { useColours } from './use-theme';

export interface StepperProps {
  /** The least and the most that the buttons go to. */
  first?: number;
  last: number;
  label: string;
  lessLabel: string;
  moreLabel: string;
  /** As typed, so it may be no number. */
  value: string;
  onChange: (value: string) => void;
}

/** A number that is typed, or stepped with a button on either side. */
export function Stepper(props: StepperProps & { invalid: boolean }) {
  const { first = 1, last, label, lessLabel, moreLabel, value, invalid, onChange } = props;
  const colours = useColours();
  const current = parseNumber(value) ?? 0;
  const step = (by: number) => onChange(String(Math.min(last, Math.max(first, current + by))));
  return (
    <View style={styles.line}>
      <Text variant="strong" style={styles.label}>
        {label}
      </Text>
      <IconButton icon="minus" label={lessLabel} disabled={current <= first} onPress={() => step(-1)} />
      <Input
        aria-label={label}
        value={localDigits(value)}
        onChangeText={onChange}
        inputMode="numeric"
        selectTextOnFocus
        maxLength={6}
        maxFontSizeMultiplier={1.3}
        style={[
          typeScale.title,
          styles.input,
          { backgroundColor: colours.page, borderColor: colours[invalid ? 'wrong' : 'gilt'] },
        ]}
      />
      <IconButton icon="plus" label={moreLabel} disabled={current >= last} onPress={() => step(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  label: { flex: 1 },
  input: { width: 84, minHeight: size.button, textAlign: 'center', borderWidth: 1, borderRadius: size.radius },
});
