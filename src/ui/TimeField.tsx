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
  // Today, since JavaScript and the phone's picker can disagree about a zone's UTC offset in another year.
  const time = new Date();
  time.setHours(Number(value.slice(0, 2)), Number(value.slice(3)), 0, 0);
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
