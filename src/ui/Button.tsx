import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Cartouche } from './ornaments/Cartouche';
import { Text } from './Text';
import { size, space, type ColourName } from './theme';
import { Touchable } from './Touchable';
import { useColours } from './use-theme';

const KINDS = {
  primary: { fill: 'accent', line: 'accent', ink: 'onAccent' },
  secondary: { fill: 'page', line: 'gilt', ink: 'accent' },
  danger: { fill: 'wrong', line: 'wrong', ink: 'onWrong' },
} as const;

export interface Action {
  label: string;
  onPress: () => void;
  icon?: IconName;
}

interface ButtonProps extends Action {
  kind?: keyof typeof KINDS;
  disabled?: boolean;
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({ label, onPress, icon, kind = 'primary', disabled, busy, style }: ButtonProps) {
  const colours = useColours();
  const { fill, line, ink } = KINDS[kind];
  return (
    <Touchable onPress={onPress} disabled={disabled || busy} aria-busy={busy} style={[styles.button, style]}>
      <Cartouche fill={colours[fill]} line={colours[line]} />
      <View style={styles.content}>
        {busy ? <ActivityIndicator color={colours[ink]} /> : icon && <Icon name={icon} colour={ink} size={20} />}
        <Text variant="strong" colour={ink} centred style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface TextButtonProps extends Action {
  colour?: ColourName;
  /** For a screen reader, where the visible label makes sense only with what is beside it. */
  spokenLabel?: string;
  disabled?: boolean;
}

export function TextButton({ label, onPress, icon, colour = 'accent', spokenLabel, disabled }: TextButtonProps) {
  return (
    <Touchable onPress={onPress} aria-label={spokenLabel} disabled={disabled} style={[styles.content, styles.label]}>
      {icon && <Icon name={icon} colour={colour} size={18} />}
      <Text variant="label" colour={colour} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Required<Action> {
  colour?: ColourName;
  disabled?: boolean;
}

export function IconButton({ label, onPress, icon, colour = 'accent', disabled }: IconButtonProps) {
  return (
    <Touchable aria-label={label} onPress={onPress} disabled={disabled} style={styles.content}>
      <Icon name={icon} colour={colour} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: size.button, justifyContent: 'center', paddingHorizontal: space.xl, paddingVertical: space.sm },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm },
  label: { flexShrink: 1 },
});
