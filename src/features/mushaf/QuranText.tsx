import type { ComponentProps } from 'react';
import { useMushaf } from '../../state/hooks';
import { Text } from '../../ui/Text';

/** For words of the chosen mushaf away from its page. They can be set only in its own font. */
export function QuranText({ style, ...rest }: Omit<ComponentProps<typeof Text>, 'variant'>) {
  const { font } = useMushaf();
  return <Text variant="quran" style={[font !== null && { fontFamily: font }, style]} {...rest} />;
}
