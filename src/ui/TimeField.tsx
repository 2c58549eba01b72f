import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import { timeOfDay } from '../i18n/format';
import { TextButton } from './Button';
import { useColours, useScheme } from './use-theme';

export interface TimeFieldProps {
  label: string;
  /** HH:mm */
  value: string;
  onChange: (value: string) => void;
}

const twoDigits = (number: number) => String(number).padStart(2, '0');

export function TimeField({ label, value, onChange }: TimeFieldProps) {
  const colours = useColours();
  const scheme = useScheme();
  const picker = {
    mode: 'time',
    value: new Date(`2000-01-01T${value}:00`),
    onValueChange: (_: unknown, date: Date) =>
      onChange(`${twoDigits(date.getHours())}:${twoDigits(date.getMinutes())}`),
  } as const;

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...picker}
        aria-label={label}
        display="compact"
        accentColor={colours.accent}
        themeVariant={scheme}
      />
    );
  }
  const time = timeOfDay(picker.value);
  return (
    <TextButton
      icon="bell"
      label={time}
      spokenLabel={`${label} ${time}`}
      onPress={() => DateTimePickerAndroid.open(picker)}
    />
  );
}
