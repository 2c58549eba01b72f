import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Passage } from '../../quran';
import { useAttempt, useServices } from '../../state/hooks';
import { Button, TextButton, type Action } from '../../ui/Button';
import { space } from '../../ui/theme';
import { reciteInTurn } from '../recite/turns';
import type { ScreenProps, Turn } from '../routes';

interface Props {
  spans: Passage[];
  fixes: Turn[];
  /** The sitting's id, if it has steps left. */
  unfinished: string | undefined;
  playback: Action | undefined;
  /** Only the two main buttons, to leave the page room. */
  compact: boolean;
}

export function ResultActions({ spans, fixes, unfinished, playback, compact }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'Result'>['navigation']>();
  const { library } = useServices();
  const attempt = useAttempt();
  const recite = (turns: Turn[]) => () => navigation.replace('Recite', reciteInTurn(turns));

  function leave() {
    if (unfinished) attempt(library.sittings.remove(unfinished));
    navigation.popTo('Tabs', { screen: 'today' });
  }

  const again = { label: t('result.again'), onPress: recite(spans.map((passage) => ({ passage }))) };
  const lesser: Action[] = playback ? [playback] : [];
  if (unfinished) lesser.push({ icon: 'check', label: t('result.leaveQueue'), onPress: leave });
  else if (fixes.length > 0) lesser.push({ ...again, icon: 'retry' });
  const second = fixes.length > 0 ? { label: t('result.fix'), onPress: recite(fixes) } : again;
  const main = unfinished
    ? { label: t('sitting.carryOn'), onPress: () => navigation.replace('Resume', { id: unfinished, action: 'start' }) }
    : { label: t('common.done'), onPress: leave };

  return (
    <>
      {!compact && lesser.length > 0 && (
        <View style={styles.lesser}>
          {lesser.map((action, index) => (
            <TextButton key={index} {...action} />
          ))}
        </View>
      )}
      <View style={styles.buttons}>
        <Button kind="secondary" style={styles.button} {...second} />
        <Button style={styles.button} {...main} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  lesser: { flexDirection: 'row', justifyContent: 'center', columnGap: space.xl, marginVertical: -space.sm },
  buttons: { flexDirection: 'row', gap: space.sm },
  button: { flex: 1 },
});
