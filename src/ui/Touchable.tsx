import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { size } from './theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** Big enough for a thumb, and shows that it is pressed or cannot be. */
export function Touchable({ style, disabled, ...rest }: TouchableProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [
        { minHeight: size.touch, minWidth: size.touch },
        disabled && { opacity: 0.4 },
        style,
        pressed && { opacity: 0.6 },
      ]}
      {...rest}
    />
  );
}
