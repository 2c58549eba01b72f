import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Day } from '../../revision';
import { useAttempt, useMushaf, useServices } from '../../state/hooks';
import { TextButton } from '../../ui/Button';
import { space } from '../../ui/theme';
import { classCsv } from './class-csv';
import { classPage } from './class-page';
import type { Pupil } from './columns';

interface Props {
  day: Day;
  /** As the table shows them. */
  pupils: readonly Pupil[];
  complete: boolean;
}

export function ClassActions({ day, pupils, complete }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { exchange, outbox } = useServices();
  const attempt = useAttempt();
  const mushaf = useMushaf();
  const [busy, setBusy] = useState(false);
  const disabled = busy || !complete || pupils.length === 0;

  function send(deliver: () => Promise<void>) {
    setBusy(true);
    attempt(deliver().finally(() => setBusy(false)));
  }
  const print = () => send(() => exchange.printPage(classPage(day, pupils, mushaf)));
  const shareCsv = () => send(() => outbox.shareCsv('class', (append) => append(classCsv(day, pupils, mushaf))));

  return (
    <View style={styles.actions}>
      <TextButton label={t('class.add')} onPress={() => navigation.navigate('AddPupils')} />
      <TextButton label={t('class.copyPlan')} onPress={() => navigation.navigate('CopyPlan')} />
      <TextButton label={t('report.print')} disabled={disabled} onPress={print} />
      <TextButton label="CSV" spokenLabel={t('class.csv')} disabled={disabled} onPress={shareCsv} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    columnGap: space.sm,
    marginVertical: -space.xs,
  },
});
