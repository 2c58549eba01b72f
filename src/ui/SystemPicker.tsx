import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import { TextButton } from './Button';
import { useColours, useScheme } from './use-theme';

interface SystemPickerProps {
  label: string;
  /** The value in words, for Android's button. */
  shown: string;
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onChange: (date: Date) => void;
}

/** The phone's own picker: in place on iOS, and a button that opens a dialog on Android. */
export function SystemPicker({ label, shown, onChange, ...options }: SystemPickerProps) {
  const colours = useColours();
  const scheme = useScheme();
  const picker = { ...options, onValueChange: (_: unknown, date: Date) => onChange(date) };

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
  return (
    <TextButton
      icon={options.mode === 'date' ? 'calendar' : 'bell'}
      label={shown}
      spokenLabel={`${label} ${shown}`}
      onPress={() => DateTimePickerAndroid.open(picker)}
    />
  );
}
