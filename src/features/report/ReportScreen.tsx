import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import quranFont from '../../../assets/fonts/uthmanic-hafs-v22.ttf';
import type { ScreenProps } from '../../app/routes';
import { useAttempt, useServices } from '../../app/state/hooks';
import { useRecitationsBetweenQuery } from '../../app/state/queries';
import { dateRange } from '../../i18n/format';
import { localDay } from '../../platform/local-time';
import { addDays } from '../../revision';
import { Button, IconButton, TextButton } from '../../ui/Button';
import { Message } from '../../ui/Message';
import { Row, SectionTitle } from '../../ui/Row';
import { Dock, Header, listContent, Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { column, space } from '../../ui/theme';
import { Unloaded } from '../common/Unloaded';
import { useProfiles } from '../profiles/use-profiles';
import { writeHistoryCsv } from './history-csv';
import type { Report } from './report';
import { reportPage } from './report-page';
import { wordReport } from './word-report';

const WEEK = 7;

function Figures({ figures }: Pick<Report, 'figures'>) {
  return (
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
  );
}

export function ReportScreen({ navigation }: ScreenProps<'Report'>) {
  const { t } = useTranslation();
  const { exchange, library, outbox } = useServices();
  const attempt = useAttempt();
  const { current, shownName } = useProfiles();
  const [today] = useState(() => localDay(Date.now()));
  const [to, setTo] = useState(today);
  const [busy, setBusy] = useState<'share' | 'print' | 'csv'>();
  const from = addDays(to, 1 - WEEK);
  const query = useRecitationsBetweenQuery({ from, to });
  const recitations = query.currentData;
  const report = useMemo(
    () => recitations && wordReport(current.name, from, to, recitations),
    [current.name, from, to, recitations],
  );

  function send(way: NonNullable<typeof busy>) {
    const page = async () => reportPage(report!, await exchange.fontAsDataUrl(quranFont));
    const ways = {
      share: async () => exchange.sharePage(await page(), `hifz-report-${to}`),
      print: async () => exchange.printPage(await page()),
      csv: () => outbox.shareCsv((append) => writeHistoryCsv(library, current.name, append)),
    };
    setBusy(way);
    attempt(ways[way]().finally(() => setBusy(undefined)));
  }
  const cannotSend = !report?.days.length || busy !== undefined;

  return (
    <Screen>
      <Header title={t('report.title')} subtitle={shownName} onBack={navigation.goBack} />
      <View style={[column, styles.week]}>
        <IconButton icon="previous" label={t('report.earlier')} onPress={() => setTo(addDays(to, -WEEK))} />
        <Text variant="strong" centred aria-live="polite" style={styles.fill}>
          {dateRange(from, to)}
        </Text>
        <IconButton
          icon="next"
          label={t('report.later')}
          disabled={to >= today}
          onPress={() => setTo(addDays(to, WEEK))}
        />
      </View>
      {report ? (
        <SectionList
          sections={report.days.map(({ title, entries }) => ({ title, data: entries }))}
          contentContainerStyle={listContent}
          stickySectionHeadersEnabled={false}
          ListHeaderComponent={report.days.length > 0 ? <Figures figures={report.figures} /> : null}
          ListEmptyComponent={<Message icon="teacher" title={t('report.empty')} detail={t('report.emptyDetail')} />}
          renderSectionHeader={({ section }) => <SectionTitle title={section.title} />}
          renderItem={({ item }) => (
            <Row
              title={item.passage}
              detail={item.detail}
              trailing={<Text variant="heading">{item.score}</Text>}
              onPress={() => navigation.navigate('Result', { id: item.id })}
            />
          )}
        />
      ) : (
        <Unloaded query={query} />
      )}
      <Dock>
        <Text variant="caption" colour="muted" centred>
          {t('report.about')}
        </Text>
        <Button
          icon="share"
          label={t('report.share')}
          busy={busy === 'share'}
          disabled={cannotSend}
          onPress={() => send('share')}
        />
        <View style={styles.others}>
          <TextButton icon="print" label={t('report.print')} disabled={cannotSend} onPress={() => send('print')} />
          <TextButton icon="table" label={t('report.csv')} disabled={busy !== undefined} onPress={() => send('csv')} />
        </View>
      </Dock>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  week: { flexDirection: 'row', alignItems: 'center', padding: space.sm },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  figure: { flexGrow: 1, alignItems: 'center' },
  others: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly', columnGap: space.lg },
});
