import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ScreenProps, Turn } from '../../app/routes';
import type { Graded } from '../../grading/types';
import { Button, TextButton, type Action } from '../../ui/Button';
import { space } from '../../ui/theme';
import { fixesOf } from '../practise/drills';
import { reciteInTurn } from '../recite/turns';

interface Props {
  grade: Graded;
  /** The turns that are still to come. */
  queue: Turn[];
  /** Only the two main buttons, to leave the page room. */
  compact: boolean;
}

export function ResultActions({ grade, queue, compact }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'Result'>['navigation']>();
  const recite = (turns: Turn[]) => () => navigation.replace('Recite', reciteInTurn([...turns, ...queue]));
  const leave = () => navigation.popTo('Tabs', { screen: 'today' });
  const fixes = grade.otherPassage ? [] : fixesOf(grade.marks);

  const again = { label: t('result.again'), onPress: recite([{ passage: grade.passage }]) };
  const lesser: Action[] = [];
  if (fixes.length > 0) lesser.push({ ...again, icon: 'retry' });
  if (queue.length > 0) lesser.push({ icon: 'check', label: t('result.leaveQueue'), onPress: leave });
  const second = fixes.length > 0 ? { label: t('result.fix'), onPress: recite(fixes) } : again;
  const main =
    queue.length > 0
      ? { label: t('result.nextTurn'), onPress: recite([]) }
      : { label: t('common.done'), onPress: leave };

  return (
    <>
      {!compact && lesser.length > 0 && (
        <View style={styles.lesser}>
          {lesser.map((action) => (
            <TextButton key={action.label} {...action} />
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
  lesser: { flexDirection: 'row', justifyContent: 'center', columnGap: space.xxl, marginVertical: -space.sm },
  buttons: { flexDirection: 'row', gap: space.sm },
  button: { flex: 1 },
});
