import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import { shortDate } from '../i18n/format';
import { TextButton } from './Button';
import { useColours, useScheme } from './use-theme';

/** Dates are YYYY-MM-DD. */
export interface DateFieldProps {
  label: string;
  value: string;
  earliest: string;
  onChange: (value: string) => void;
}

const dayOf = (date: Date) =>
  new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate())).toISOString().slice(0, 10);

export function DateField({ label, value, earliest, onChange }: DateFieldProps) {
  const colours = useColours();
  const scheme = useScheme();
  const picker = {
    mode: 'date',
    value: new Date(`${value}T12:00:00`),
    minimumDate: new Date(`${earliest}T00:00:00`),
    onValueChange: (_: unknown, date: Date) => onChange(dayOf(date)),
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
  const date = shortDate(value);
  return (
    <TextButton
      icon="calendar"
      label={date}
      spokenLabel={`${label} ${date}`}
      onPress={() => DateTimePickerAndroid.open(picker)}
    />
  );
}
