import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../app/routes';
import { divisionName, pair, passageName } from '../../i18n/format';
import { divisionPassage, parseNumber, UNITS } from '../../quran';
import { Header, Screen } from '../../ui/Screen';
import { NumberField } from './NumberField';
import { SpanForm } from './SpanForm';

/** From one juz, hizb, quarter or page to another. */
export function SpanScreen({ navigation, route }: ScreenProps<'Span'>) {
  const { t } = useTranslation();
  const { purpose, division: opened } = route.params;
  const { unit } = opened;
  const { count, passage } = UNITS[unit];
  const [from, setFrom] = useState(String(opened.first));
  // Until the user sets the end, it follows the start.
  const [typedTo, setTo] = useState(opened.last > opened.first ? String(opened.last) : undefined);
  const to = typedTo ?? from;

  const [first, last] = [parseNumber(from) ?? 0, parseNumber(to) ?? 0];
  const outside = (value: number) =>
    value < 1 || value > count ? t('picker.problem.between', { last: count }) : undefined;
  const fromProblem = outside(first);
  const toProblem = fromProblem
    ? undefined
    : (outside(last) ?? (last < first ? t('picker.problem.spanOrder') : undefined));
  const division = fromProblem || toProblem ? null : { unit, first, last };

  const placeOf = (edge: 'start' | 'end') => (value: number) => {
    const whole = passage(value);
    const name = passageName(whole);
    return {
      ...whole[edge],
      name: unit === 'quarter' ? pair(divisionName({ unit, first: value, last: value }), name) : name,
    };
  };

  return (
    <Screen>
      <Header title={divisionName(division ?? opened)} onBack={() => navigation.goBack()} />
      <SpanForm purpose={purpose} span={division && divisionPassage(division)}>
        <NumberField
          last={count}
          placeOf={placeOf('start')}
          label={t(`picker.from.${unit}`)}
          lessLabel={t('picker.startLess')}
          moreLabel={t('picker.startMore')}
          value={from}
          onChange={setFrom}
          problem={fromProblem}
        />
        <NumberField
          last={count}
          placeOf={placeOf('end')}
          label={t(`picker.to.${unit}`)}
          lessLabel={t('picker.endLess')}
          moreLabel={t('picker.endMore')}
          value={to}
          onChange={setTo}
          problem={toProblem}
        />
      </SpanForm>
    </Screen>
  );
}
