import { Text as NativeText, type TextProps } from 'react-native';
import { typeScale, type ColourName } from './theme';
import { useColours } from './use-theme';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  colour?: ColourName;
  centred?: boolean;
}

export function Text({ variant = 'body', colour = 'ink', centred, style, ...rest }: Props) {
  const colours = useColours();
  return (
    <NativeText
      maxFontSizeMultiplier={typeScale[variant].fontSize > 20 ? 1.5 : 2}
      style={[typeScale[variant], { color: colours[colour] }, centred && { textAlign: 'center' }, style]}
      {...rest}
    />
  );
}
