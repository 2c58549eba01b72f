import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { size, space } from './theme';
import { Touchable } from './Touchable';
import { useColours } from './use-theme';

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string; spokenLabel?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A few short options side by side, one of them chosen. */
export function Choices<Value>({ label, options, value, onChange }: Props<Value>) {
  const colours = useColours();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            aria-label={option.spokenLabel}
            onPress={() => onChange(option.value)}
            style={[
              styles.option,
              {
                backgroundColor: colours[chosen ? 'accent' : 'page'],
                borderColor: colours[chosen ? 'accent' : 'rule'],
              },
            ]}
          >
            <Text variant={chosen ? 'strong' : 'body'} colour={chosen ? 'onAccent' : 'ink'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  option: {
    flexGrow: 1,
    minWidth: 46,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderWidth: 1,
    borderRadius: size.radius,
  },
});
