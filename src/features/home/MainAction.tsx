import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { pair } from '../../i18n/format';
import type { Portion } from '../../revision';
import { useMushaf } from '../../state/hooks';
import { Button, TextButton } from '../../ui/Button';
import { space } from '../../ui/theme';
import { secondsIn, timeNeeded } from '../plan/wording';
import { recitePortions } from '../recite/turns';

/** Runs what is left of the day as one sitting. */
export function MainAction({ portions }: { portions: readonly Portion[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mushaf = useMushaf();
  const seconds = secondsIn(portions);
  const test = { label: t('home.test'), onPress: () => navigation.navigate('Picker', { purpose: 'test' }) };
  if (seconds === 0) return <Button icon="microphone" {...test} />;

  const start = () => navigation.navigate('Recite', { ...recitePortions(portions, mushaf), startAtOnce: true });
  const underWay = portions.some(({ status }) => status !== 'waiting' && status !== 'putOff');

  return (
    <>
      <Button label={pair(t(underWay ? 'plan.carryOn' : 'plan.start'), timeNeeded(seconds))} onPress={start} />
      <View style={styles.otherAction}>
        <TextButton icon="microphone" {...test} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ otherAction: { marginTop: -space.xs, marginBottom: -space.sm } });
