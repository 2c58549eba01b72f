import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { divisionName, pair, passageName } from '../../i18n/format';
import { divisionPassage, oneOf, parseNumber, type Division } from '../../quran';
import { useMushaf } from '../../state/hooks';
import { Choices } from '../../ui/Choices';
import { Header, Screen } from '../../ui/Screen';
import { space } from '../../ui/theme';
import type { ScreenProps } from '../routes';
import { countingOf, edgeWords, PAGE_UNITS, pageStartAs } from './counting';
import { NumberField } from './NumberField';
import { SpanForm } from './SpanForm';

/** From one juz, quarter, ruku or page to another, or a part of a page. */
export function SpanScreen(props: ScreenProps<'Span'>) {
  const { t } = useTranslation();
  const mushaf = useMushaf();
  const [opened, setOpened] = useState(props.route.params.division);
  const unit = PAGE_UNITS.find((each) => each === opened.unit);
  const unitChoice = (division: Division) =>
    unit && (
      <View style={{ paddingTop: space.lg }}>
        <Choices
          label={t('picker.measure')}
          options={PAGE_UNITS.map((value) => ({ value, label: t(`picker.measures.${value}`) }))}
          value={unit}
          onChange={(chosen) => chosen !== unit && setOpened(pageStartAs(division, chosen, mushaf))}
        />
      </View>
    );
  return <Fields key={opened.unit} {...props} opened={opened} above={unitChoice} />;
}

type FieldsProps = ScreenProps<'Span'> & { opened: Division; above: (division: Division) => ReactNode };

function Fields({ navigation, route, opened, above }: FieldsProps) {
  const { t } = useTranslation();
  const mushaf = useMushaf();
  const { unit } = opened;
  const { before, count } = countingOf(opened, mushaf);
  const [from, setFrom] = useState(String(opened.first - before));
  // Until the user sets the end, it follows the start.
  const [typedTo, setTo] = useState(opened.last > opened.first ? String(opened.last - before) : undefined);
  const to = typedTo ?? from;

  const [first, last] = [parseNumber(from) ?? 0, parseNumber(to) ?? 0];
  const outside = (value: number) =>
    value < 1 || value > count ? t('picker.problem.between', { last: count }) : undefined;
  const fromProblem = outside(first);
  const toProblem = fromProblem
    ? undefined
    : (outside(last) ?? (last < first ? t('picker.problem.spanOrder') : undefined));
  const division = fromProblem || toProblem ? null : { unit, first: before + first, last: before + last };

  const placeOf = (edge: 'start' | 'end') => (value: number) => {
    const one = oneOf(unit, before + value);
    const name = passageName(divisionPassage(one, mushaf), mushaf);
    const needsName = unit === 'quarter' || unit === 'paraQuarter';
    return { words: edgeWords(one, edge, mushaf), name: needsName ? pair(divisionName(one, mushaf), name) : name };
  };

  return (
    <Screen>
      <Header title={divisionName(division ?? opened, mushaf)} onBack={() => navigation.goBack()} />
      <SpanForm purpose={route.params.purpose} span={division && divisionPassage(division, mushaf)}>
        {above(division ?? opened)}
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
