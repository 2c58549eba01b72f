import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { dateRange } from '../../i18n/format';
import { useAttempt, useServices } from '../../state/hooks';
import { IconButton } from '../../ui/Button';
import { Choices } from '../../ui/Choices';
import { DateField } from '../../ui/DateField';
import { Notice } from '../../ui/Notice';
import { InFixedBar, Text } from '../../ui/Text';
import { column, space } from '../../ui/theme';
import { useDay } from '../common/use-day';
import { datesAgo, PERIOD_KINDS, termProblem, usualTerm, type Dates, type PeriodKind } from './periods';

/** Kept for the device, since a teacher makes the same term's report for one pupil after another. */
const TERM = 'report-term';
const EARLIEST = '2000-01-01';

/** The days that the report covers, and the controls that choose them. */
export function usePeriod() {
  const { t } = useTranslation();
  const { household } = useServices();
  const attempt = useAttempt();
  const today = useDay();
  const [kind, setKind] = useState<PeriodKind>('week');
  const [ago, setAgo] = useState(0);
  const [term, setTerm] = useState<Dates | null>(null);
  const dates = kind === 'term' ? (term ?? usualTerm(today)) : datesAgo(kind, ago, today);
  const problem = termProblem(dates);

  async function choose(next: PeriodKind) {
    if (next === 'term') setTerm(await household.readState<Dates>(TERM));
    setKind(next);
    setAgo(0);
  }

  function changeTerm(next: Dates) {
    setTerm(next);
    if (!termProblem(next)) attempt(household.writeState(TERM, next));
  }

  const controls = (
    <View style={[column, styles.controls]}>
      <InFixedBar value>
        <Choices
          label={t('report.period')}
          options={PERIOD_KINDS.map((value) => ({ value, label: t(`report.${value}.name`) }))}
          value={kind}
          onChange={(next) => attempt(choose(next))}
        />
        {kind === 'term' ? (
          <View style={styles.term}>
            {(['from', 'to'] as const).map((end) => (
              <View key={end}>
                <Text variant="label">{t(`report.term.${end}`)}</Text>
                <DateField
                  label={t(`report.term.${end}`)}
                  value={dates[end]}
                  earliest={EARLIEST}
                  onChange={(day) => changeTerm({ ...dates, [end]: day })}
                />
              </View>
            ))}
          </View>
        ) : (
          <View style={styles.steps}>
            <IconButton icon="previous" label={t(`report.${kind}.earlier`)} onPress={() => setAgo(ago + 1)} />
            <Text variant="strong" centred aria-live="polite" style={styles.fill}>
              {dateRange(dates.from, dates.to)}
            </Text>
            <IconButton
              icon="next"
              label={t(`report.${kind}.later`)}
              disabled={ago === 0}
              onPress={() => setAgo(ago - 1)}
            />
          </View>
        )}
        {problem && <Notice problem message={t(`report.term.${problem}`)} />}
      </InFixedBar>
    </View>
  );
  return { kind, ...dates, isValid: problem === null, controls };
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  controls: { paddingHorizontal: space.gutter, paddingTop: space.md, paddingBottom: space.sm, gap: space.sm },
  steps: { flexDirection: 'row', alignItems: 'center' },
  term: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
});
