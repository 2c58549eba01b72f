import { fonts, size, space } from './theme';
import type { TimeFieldProps } from './TimeField';
import { useColours, useScheme } from './use-theme';

export function TimeField({ label, value, onChange }: TimeFieldProps) {
  const colours = useColours();
  return (
    <input
      type="time"
      aria-label={label}
      // Not controlled: saving takes a moment, and a value that lags would undo what is being typed.
      defaultValue={value}
      onChange={({ target }) => target.value && onChange(target.value)}
      onBlur={({ target }) => (target.value ||= value)}
      style={{
        height: size.touch,
        boxSizing: 'border-box',
        paddingInline: space.md,
        font: `16px ${fonts.strong}`,
        color: colours.ink,
        colorScheme: useScheme(),
        background: colours.page,
        border: `1px solid ${colours.gilt}`,
        borderRadius: size.radius,
      }}
    />
  );
}
