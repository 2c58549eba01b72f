import { strFromU8 } from 'fflate';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import quranFont from '../../../assets/fonts/uthmanic-hafs-v22.ttf';
import { dateRange } from '../../i18n/format';
import { addDays } from '../../revision';
import { useAttempt, useServices, useTexts } from '../../state/hooks';
import { useRecitationsBetweenQuery } from '../../state/queries';
import { Button, IconButton, TextButton } from '../../ui/Button';
import { Message } from '../../ui/Message';
import { Row, SectionTitle } from '../../ui/Row';
import { Dock, Header, listContent, Screen } from '../../ui/Screen';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { column, space } from '../../ui/theme';
import { Unloaded } from '../common/Unloaded';
import { useDay } from '../common/use-day';
import { useEdition } from '../packs/use-packs';
import { NameForm } from '../profiles/NameForm';
import { useProfiles } from '../profiles/use-profiles';
import type { ScreenProps } from '../routes';
import { writeHistoryCsv } from './history-csv';
import type { Report } from './report';
import { reportPage } from './report-page';
import { wordReport } from './word-report';

const WEEK = 7;

type Way = 'share' | 'print' | 'csv';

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
  const { exchange, household, library, outbox } = useServices();
  const attempt = useAttempt();
  const { profiles, current, shownName } = useProfiles();
  const { mushaf, font } = useTexts();
  const edition = useEdition();
  const today = useDay();
  const [weeksAgo, setWeeksAgo] = useState(0);
  const [busy, setBusy] = useState<Way>();
  const [awaitingName, setAwaitingName] = useState<Way>();
  const to = addDays(today, -WEEK * weeksAgo);
  const from = addDays(to, 1 - WEEK);
  const query = useRecitationsBetweenQuery({ from, to });
  const recitations = query.currentData;
  const report = useMemo(
    () => recitations && wordReport(current.name, from, to, recitations, mushaf, edition),
    [current.name, from, to, recitations, mushaf, edition],
  );

  async function deliver(way: Way, newName?: string) {
    if (newName) await household.rename(current.id, newName);
    const { name } = household.current;
    if (way === 'csv') return outbox.shareCsv((append) => writeHistoryCsv(library, name, append));
    const fontUrl = font
      ? `data:font/ttf;base64,${btoa(strFromU8(font, true))}`
      : await exchange.fontAsDataUrl(quranFont);
    const page = reportPage({ ...report!, name }, fontUrl);
    return way === 'share' ? exchange.sharePage(page, `hifz-report-${to}`) : exchange.printPage(page);
  }

  function start(way: Way, newName?: string) {
    if (busy) return;
    setBusy(way);
    // The sheet stays until then: iOS cannot show its share sheet while one is closing.
    attempt(
      deliver(way, newName).finally(() => {
        setBusy(undefined);
        setAwaitingName(undefined);
      }),
    );
  }

  // Nothing asks the only profile for a name until a teacher needs one.
  const send = (way: Way) => (current.name ? start(way) : setAwaitingName(way));
  const cannotSend = !report?.sections.length || busy !== undefined;

  return (
    <Screen>
      <Header title={t('report.title')} subtitle={shownName} onBack={navigation.goBack} />
      <View style={[column, styles.week]}>
        <IconButton icon="previous" label={t('report.earlier')} onPress={() => setWeeksAgo(weeksAgo + 1)} />
        <Text variant="strong" centred aria-live="polite" style={styles.fill}>
          {dateRange(from, to)}
        </Text>
        <IconButton
          icon="next"
          label={t('report.later')}
          disabled={weeksAgo === 0}
          onPress={() => setWeeksAgo(weeksAgo - 1)}
        />
      </View>
      {report ? (
        <SectionList
          sections={report.sections.map(({ title, detail, entries }) => ({ title, detail, data: entries }))}
          contentContainerStyle={listContent}
          stickySectionHeadersEnabled={false}
          ListHeaderComponent={report.sections.length > 0 ? <Figures figures={report.figures} /> : null}
          ListEmptyComponent={<Message icon="teacher" title={t('report.empty')} detail={t('report.emptyDetail')} />}
          renderSectionHeader={({ section }) => <SectionTitle title={section.title} detail={section.detail} />}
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
      {awaitingName && (
        <Sheet title={t('report.whose')} onClose={() => setAwaitingName(undefined)}>
          <NameForm
            label={t('profiles.name')}
            action={t('report.withName')}
            taken={profiles.map(({ name }) => name)}
            onSubmit={(name) => start(awaitingName, name)}
          />
          <TextButton label={t('report.withoutName')} onPress={() => start(awaitingName)} />
        </Sheet>
      )}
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
