import { createContext, use } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { typeScale, type ColourName } from './theme';
import { useColours } from './use-theme';

/** Text in a bar that does not scroll grows less with the system's text size, to leave room for the page. */
export const InFixedBar = createContext(false);

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  colour?: ColourName;
  centred?: boolean;
}

export function Text({ variant = 'body', colour = 'ink', centred, style, ...rest }: Props) {
  const colours = useColours();
  const mostGrowth = use(InFixedBar) ? 1.3 : typeScale[variant].fontSize > 20 ? 1.5 : 2;
  return (
    <NativeText
      maxFontSizeMultiplier={mostGrowth}
      style={[typeScale[variant], { color: colours[colour] }, centred && { textAlign: 'center' }, style]}
      {...rest}
    />
  );
}
