import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useDirection } from './direction';
import { typeScale } from './theme';
import { useColours } from './use-theme';

/** A text box in the app's type and direction. Unlike other text, its `left` and `right` never swap. */
export function Input({ style, ...rest }: TextInputProps & { ref?: Ref<TextInput> }) {
  const colours = useColours();
  const { fontFamily, fontSize } = typeScale.body;
  const textAlign = useDirection() === 'rtl' ? 'right' : 'left';
  return (
    <TextInput
      maxFontSizeMultiplier={2}
      placeholderTextColor={colours.muted}
      selectionColor={colours.accent}
      style={[{ fontFamily, fontSize, color: colours.ink, textAlign }, style]}
      {...rest}
    />
  );
}
