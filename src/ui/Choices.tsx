import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { size, space } from './theme';
import { Touchable } from './Touchable';
import { useColours } from './use-theme';

interface Option<Value> {
  value: Value;
  label: string;
  spokenLabel?: string;
}

interface GroupProps<Value> {
  label: string;
  options: readonly Option<Value>[];
}

interface TileProps extends Option<unknown> {
  role: 'radio' | 'checkbox';
  chosen: boolean;
  onPress: () => void;
}

function Tile({ role, label, spokenLabel, chosen, onPress }: TileProps) {
  const colours = useColours();
  return (
    <Touchable
      role={role}
      aria-checked={chosen}
      aria-label={spokenLabel}
      onPress={onPress}
      style={[
        styles.option,
        role === 'checkbox' && styles.toggle,
        { backgroundColor: colours[chosen ? 'accent' : 'page'], borderColor: colours[chosen ? 'accent' : 'rule'] },
      ]}
    >
      <Text variant={chosen ? 'strong' : 'body'} colour={chosen ? 'onAccent' : 'ink'}>
        {label}
      </Text>
    </Touchable>
  );
}

/** A few short options side by side, one of them chosen. */
export function Choices<Value>(props: GroupProps<Value> & { value: Value; onChange: (value: Value) => void }) {
  const { label, options, value, onChange } = props;
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Tile
          key={option.label}
          {...option}
          role="radio"
          chosen={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

/** The same, with any number of them chosen. */
export function Toggles<Value>(props: GroupProps<Value> & { values: Value[]; onChange: (values: Value[]) => void }) {
  const { label, options, values, onChange } = props;
  const toggle = (value: Value) =>
    onChange(values.includes(value) ? values.filter((each) => each !== value) : [...values, value]);
  return (
    <View role="group" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Tile
          key={option.label}
          {...option}
          role="checkbox"
          chosen={values.includes(option.value)}
          onPress={() => toggle(option.value)}
        />
      ))}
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
  // So that a week breaks as four and three, not six and one.
  toggle: { minWidth: 70 },
});
