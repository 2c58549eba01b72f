import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { parseNumber } from '../../quran';
import { Stepper } from '../../ui/Stepper';
import { Text } from '../../ui/Text';

interface Props {
  label: string;
  first: number;
  last: number;
  /** What it starts with. */
  count: number;
  /** Only for a number that is allowed. */
  onChange: (count: number) => void;
}

export function CountField({ label, first, last, count, onChange }: Props) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(String(count));
  function allowed(text: string) {
    const value = parseNumber(text);
    return value !== null && value >= first && value <= last ? value : null;
  }
  function change(text: string) {
    setTyped(text);
    const value = allowed(text);
    if (value !== null) onChange(value);
  }
  const invalid = allowed(typed) === null;
  return (
    <View>
      <Stepper
        {...{ label, first, last, invalid }}
        lessLabel={t('plans.fewer', { name: label })}
        moreLabel={t('plans.more', { name: label })}
        value={typed}
        onChange={change}
      />
      {invalid && (
        <Text role="alert" aria-live="polite" variant="detail" colour="wrong">
          {t('plans.between', { first, last })}
        </Text>
      )}
    </View>
  );
}
