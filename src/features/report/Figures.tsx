import { StyleSheet, View } from 'react-native';
import { pair } from '../../i18n/format';
import { Row, SectionTitle } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import type { Report } from './report';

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
      {byWeek && <SectionTitle title={byWeek.title} />}
      {byWeek?.weeks.map((week) => (
        <Row
          key={week.dates}
          title={week.dates}
          detail={week.figures
            .map(({ label, value }) => `${label}\u00a0${value}`)
            .reduce((all, each) => pair(all, each))}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  figure: { flexGrow: 1, alignItems: 'center' },
});
