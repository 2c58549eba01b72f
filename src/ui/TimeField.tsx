import { timeOfDay } from '../i18n/format';
import { SystemPicker } from './SystemPicker';

export interface TimeFieldProps {
  label: string;
  /** HH:mm */
  value: string;
  onChange: (value: string) => void;
}

const twoDigits = (number: number) => String(number).padStart(2, '0');

export function TimeField({ label, value, onChange }: TimeFieldProps) {
  const time = new Date(`2000-01-01T${value}:00`);
  return (
    <SystemPicker
      label={label}
      shown={timeOfDay(time)}
      mode="time"
      value={time}
      onChange={(date) => onChange(`${twoDigits(date.getHours())}:${twoDigits(date.getMinutes())}`)}
    />
  );
}
