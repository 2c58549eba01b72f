import { StyleSheet, View } from 'react-native';
import { pair } from '../../i18n/format';
import { SectionTitle } from '../../ui/Row';
import { InFixedBar, Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { useColours } from '../../ui/use-theme';
import type { Report } from './report';

function Weeks({ title, weeks }: NonNullable<Report['byWeek']>) {
  const row = [styles.week, { borderColor: useColours().rule }];
  return (
    // Five columns have no room for the largest text.
    <InFixedBar value>
      <SectionTitle title={title} />
      <View aria-hidden style={row}>
        <View style={styles.cell} />
        {weeks[0]?.figures.map(({ label }) => (
          <Text key={label} variant="caption" colour="muted" centred style={styles.cell}>
            {label}
          </Text>
        ))}
      </View>
      {weeks.map(({ dates, figures }) => (
        <View
          key={dates}
          accessible
          role="img"
          aria-label={figures.reduce((all, { label, value }) => pair(all, `${label} ${value}`), dates)}
          style={row}
        >
          <Text variant="caption" style={styles.cell}>
            {dates}
          </Text>
          {figures.map(({ label, value }) => (
            <Text key={label} variant="detail" centred style={styles.cell}>
              {value}
            </Text>
          ))}
        </View>
      ))}
    </InFixedBar>
  );
}

export function Figures({ figures, byWeek }: Pick<Report, 'figures' | 'byWeek'>) {
  return (
    <>
      <View style={styles.figures}>
        {figures.map(({ label, value }) => (
          <View key={label} accessible style={styles.figure}>
            <Text variant="heading" colour="accent">
              {value}
            </Text>
            <Text variant="caption" colour="muted" centred>
              {label}
            </Text>
          </View>
        ))}
      </View>
      {byWeek && <Weeks {...byWeek} />}
    </>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  figure: { flexGrow: 1, alignItems: 'center' },
  week: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.xs, borderBottomWidth: 1 },
  cell: { flex: 1 },
});
