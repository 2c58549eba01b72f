import { strFromU8 } from 'fflate';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import quranFont from '../../../assets/fonts/uthmanic-hafs-v22.ttf';
import { useAttempt, useServices, useTexts } from '../../state/hooks';
import { useReportQuery } from '../../state/queries';
import { Button, TextButton } from '../../ui/Button';
import { Message } from '../../ui/Message';
import { Row, SectionTitle } from '../../ui/Row';
import { Dock, Header, listContent, Screen } from '../../ui/Screen';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { Unloaded } from '../common/Unloaded';
import { useEdition } from '../packs/use-packs';
import { NameForm } from '../profiles/NameForm';
import { useProfiles } from '../profiles/use-profiles';
import type { ScreenProps } from '../routes';
import { Figures } from './Figures';
import { writeHistoryCsv } from './history-csv';
import { reportPage } from './report-page';
import { usePeriod } from './use-period';
import { wordReport } from './word-report';

type Way = 'share' | 'print' | 'csv';

export function ReportScreen({ navigation }: ScreenProps<'Report'>) {
  const { t } = useTranslation();
  const { exchange, household, library, outbox } = useServices();
  const attempt = useAttempt();
  const { profiles, current, shownName } = useProfiles();
  const { mushaf, font } = useTexts();
  const edition = useEdition();
  const { kind, from, to, isValid, controls } = usePeriod();
  const [busy, setBusy] = useState<Way>();
  const [awaitingName, setAwaitingName] = useState<Way>();
  const query = useReportQuery({ from, to }, { skip: !isValid });
  const record = query.currentData;
  const report = useMemo(
    () => record && wordReport(current.name, { kind, from, to }, record, mushaf, edition),
    [current.name, kind, from, to, record, mushaf, edition],
  );

  async function deliver(way: Way, newName?: string) {
    if (newName) await household.rename(current.id, newName);
    const { name } = household.current;
    if (way === 'csv') return outbox.shareCsv('history', (append) => writeHistoryCsv(library, name, append));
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

  // A lone profile may have no name yet, and the report needs one.
  const send = (way: Way) => (current.name ? start(way) : setAwaitingName(way));
  const cannotSend = !report?.sections.length || busy !== undefined;

  return (
    <Screen>
      <Header title={t('report.title')} subtitle={shownName} onBack={navigation.goBack} />
      {controls}
      {report ? (
        <SectionList
          sections={report.sections.map(({ title, detail, entries }) => ({ title, detail, data: entries }))}
          contentContainerStyle={listContent}
          stickySectionHeadersEnabled={false}
          ListHeaderComponent={
            report.sections.length > 0 ? <Figures figures={report.figures} byWeek={report.byWeek} /> : null
          }
          ListEmptyComponent={
            <Message icon="teacher" title={t(`report.${kind}.empty`)} detail={t('report.emptyDetail')} />
          }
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
        <View style={styles.fill}>{isValid && <Unloaded query={query} />}</View>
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
  others: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly', columnGap: space.lg },
});
