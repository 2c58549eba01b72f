import { useInputStyle } from './browser-input';
import type { TimeFieldProps } from './TimeField';

export function TimeField({ label, value, onChange }: TimeFieldProps) {
  return (
    <input
      type="time"
      aria-label={label}
      // Not controlled: saving takes a moment, and a value that lags would undo what is being typed.
      defaultValue={value}
      onChange={({ target }) => target.value && onChange(target.value)}
      onBlur={({ target }) => (target.value ||= value)}
      style={useInputStyle()}
    />
  );
}
