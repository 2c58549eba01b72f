import { createContext, use } from 'react';
import { Platform, Text as NativeText, type TextProps, type TextStyle } from 'react-native';
import { currentLanguage } from '../i18n';
import type { Direction } from '../i18n/languages';
import { useDirection } from './direction';
import { typeScale, typeScales, type ColourName } from './theme';
import { useColours } from './use-theme';

/** Text in a bar that does not scroll grows less with the system's text size, to leave room for the page. */
export const InFixedBar = createContext(false);

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  colour?: ColourName;
  centred?: boolean;
}

function flow(writingDirection: Direction, layout: Direction): TextStyle {
  if (Platform.OS === 'web') return { writingDirection };
  // On phones `left` means the start of the layout. Left unset, iOS aligns by the phone's language.
  return { writingDirection, textAlign: writingDirection === layout ? 'left' : 'right' };
}

export function Text({ variant = 'body', colour = 'ink', centred, style, ...rest }: Props) {
  const colours = useColours();
  const layout = useDirection();
  const type = typeScales[currentLanguage()][variant];
  const mostGrowth = use(InFixedBar) ? 1.3 : typeScale[variant].fontSize > 20 ? 1.5 : 2;
  return (
    <NativeText
      maxFontSizeMultiplier={mostGrowth}
      style={[
        type,
        flow(variant === 'quran' ? 'rtl' : layout, layout),
        { color: colours[colour] },
        centred && { textAlign: 'center' },
        style,
      ]}
      {...rest}
    />
  );
}
