import { fonts, size, space } from './theme';
import { useColours, useScheme } from './use-theme';

/** For the browser's own date and time fields. */
export function useInputStyle() {
  const colours = useColours();
  return {
    height: size.touch,
    boxSizing: 'border-box',
    paddingInline: space.md,
    font: `16px ${fonts.strong}`,
    color: colours.ink,
    colorScheme: useScheme(),
    background: colours.page,
    border: `1px solid ${colours.gilt}`,
    borderRadius: size.radius,
  } as const;
}
