import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SittingRunner } from '../../recording';
import type { Phase } from '../../sitting';
import { useMushaf } from '../../state/hooks';
import { Button, TextButton } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Confirm } from '../../ui/Sheet';
import { space } from '../../ui/theme';
import { ProblemNotice } from './ProblemNotice';
import { useSitting } from './use-sitting';
import { carryOnLabel } from './wording';

interface Props {
  runner: SittingRunner;
  phase: Extract<Phase, { name: 'paused' }>;
  onOptions: () => void;
}

/** These buttons appear under the finger that tapped Pause, and a double tap must not press one. */
const DOUBLE_TAP_MS = 500;

export function PausedControls({ runner, phase: { reason, problem }, onOptions }: Props) {
  const { t } = useTranslation();
  const mushaf = useMushaf();
  const { send } = runner;
  const step = useSitting(runner, ({ steps }) => steps[0]);
  const hasPart = useSitting(runner, ({ shortened }) => shortened !== null);
  const hasSaved = useSitting(runner, ({ recitationIds }) => recitationIds.length > 0);
  const isWhole = useSitting(runner, ({ handsFree, recitationIds }) => !handsFree && recitationIds.length === 1);
  const [discarding, setDiscarding] = useState(false);
  const [armed, setArmed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setArmed(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  const why = t(`sitting.paused.${reason}`);
  return (
    <>
      {problem ? (
        <ProblemNotice problem={problem} />
      ) : (
        <Notice icon="pause" problem={reason === 'low-storage'} message={hasSaved ? t('sitting.safe', { why }) : why} />
      )}
      <View style={styles.lesser}>
        {hasPart && (
          <>
            <TextButton
              icon="retry"
              label={t(isWhole ? 'recite.retry' : 'sitting.retry')}
              onPress={() => send({ type: 'retry' })}
            />
            <TextButton icon="delete" colour="wrong" label={t('home.discard')} onPress={() => setDiscarding(true)} />
          </>
        )}
        <TextButton icon="settings" label={t('following.options')} onPress={onOptions} />
      </View>
      <Button icon="microphone" label={carryOnLabel(step, mushaf)} onPress={() => send({ type: 'start' })} />
      <Button kind="secondary" label={t('sitting.end')} onPress={() => send({ type: 'stop' })} />
      {!armed && <View style={StyleSheet.absoluteFill} />}
      {discarding && (
        <Confirm
          title={t('home.discardTitle')}
          message={t('sitting.discardMessage')}
          confirmLabel={t('home.discard')}
          onConfirm={() => send({ type: 'discard' })}
          onClose={() => setDiscarding(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  lesser: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    columnGap: space.md,
    marginVertical: -space.xs,
  },
});
