import { useInputStyle } from './browser-input';
import type { DateFieldProps } from './DateField';

export function DateField({ label, value, earliest, latest = '9999-12-31', onChange }: DateFieldProps) {
  return (
    <input
      type="date"
      aria-label={label}
      min={earliest}
      max={latest}
      // Not controlled: a year that is half typed is not a date yet.
      defaultValue={value}
      onChange={({ target }) => target.value && target.validity.valid && onChange(target.value)}
      onBlur={({ target }) => (target.value = value)}
      style={useInputStyle()}
    />
  );
}
