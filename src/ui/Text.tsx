import { createContext, use } from 'react';
import { Platform, Text as NativeText, type TextProps, type TextStyle } from 'react-native';
import { currentLanguage } from '../i18n';
import { WRITING, type Direction } from '../i18n/languages';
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

/** Where a line of the given direction starts. On phones `left` and `right` swap in a right-to-left layout. */
function startOf(direction: Direction, layout: Direction): TextStyle['textAlign'] {
  return direction === (Platform.OS === 'web' ? 'ltr' : layout) ? 'left' : 'right';
}

export function Text({ variant = 'body', colour = 'ink', centred, style, ...rest }: Props) {
  const colours = useColours();
  const layout = useDirection();
  const language = currentLanguage();
  const isQuran = variant === 'quran';
  const mostGrowth = use(InFixedBar) ? 1.3 : typeScale[variant].fontSize > 20 ? 1.5 : 2;
  return (
    <NativeText
      maxFontSizeMultiplier={mostGrowth}
      style={[
        typeScales[language][variant],
        {
          color: colours[colour],
          writingDirection: isQuran ? 'rtl' : WRITING[language].direction,
          textAlign: centred ? 'center' : startOf(isQuran ? 'rtl' : layout, layout),
        },
        style,
      ]}
      {...rest}
    />
  );
}
