import { shortDate } from '../i18n/format';
import { SystemPicker } from './SystemPicker';

/** Dates are YYYY-MM-DD. */
export interface DateFieldProps {
  label: string;
  value: string;
  earliest: string;
  latest?: string;
  onChange: (value: string) => void;
}

const dayOf = (date: Date) =>
  new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate())).toISOString().slice(0, 10);

export function DateField({ label, value, earliest, latest, onChange }: DateFieldProps) {
  return (
    <SystemPicker
      label={label}
      shown={shortDate(value)}
      mode="date"
      value={new Date(`${value}T12:00:00`)}
      minimumDate={new Date(`${earliest}T00:00:00`)}
      maximumDate={latest ? new Date(`${latest}T23:59:59`) : undefined}
      onChange={(date) => onChange(dayOf(date))}
    />
  );
}
