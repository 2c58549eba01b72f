import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { FailureCode } from '../../platform/failure';
import { rangeOf, wordsIn } from '../../quran';
import type { SittingRunner } from '../../recording';
import { canSkip, isLessonStep, type Sitting } from '../../sitting';
import { Button, TextButton, type Action } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Notice } from '../../ui/Notice';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { DarkScreen } from './DarkScreen';
import { Meter } from './Meter';
import { OptionsSheet } from './OptionsSheet';
import { PausedControls } from './PausedControls';
import { ProblemNotice } from './ProblemNotice';
import { RecordButton } from './RecordButton';
import { useSitting } from './use-sitting';

/** As tall as the record button, so that it can be found without a look. */
function SideButton({ icon, label, onPress }: Required<Action>) {
  return (
    <Touchable onPress={onPress} style={styles.sideButton}>
      <Icon name={icon} colour="accent" size={26} />
      <Text variant="label" colour="accent" centred>
        {label}
      </Text>
    </Touchable>
  );
}

/** About a page. */
const MAX_SHORT_WORDS = 150;

const takesLong = ({ handsFree, steps: [step] }: Sitting) =>
  handsFree || (step !== undefined && (step.kind === 'open' || wordsIn(rangeOf(step.span)) > MAX_SHORT_WORDS));

function hintFor({ phase, steps, take, sound, handsFree, peeking }: Sitting) {
  if (phase.name === 'stopping' || phase.name === 'ended') return 'recite.checking';
  if (phase.name === 'countdown') return isLessonStep(steps[0]) ? 'lesson.ready' : 'recite.starting';
  if (phase.name === 'running') {
    if (sound) return 'sitting.sounding';
    return !handsFree && steps[0]?.kind === 'test' && !take?.next ? 'recite.ended' : 'recite.recording';
  }
  if (peeking) return 'recite.peeking';
  if (isLessonStep(steps[0])) return 'lesson.ready';
  return handsFree ? 'sitting.ready' : 'recite.ready';
}

export function SittingControls({ runner }: { runner: SittingRunner }) {
  const { t } = useTranslation();
  const { send } = runner;
  const phase = useSitting(runner, (sitting) => sitting.phase);
  const hint = useSitting(runner, hintFor);
  const inLesson = useSitting(runner, ({ steps }) => isLessonStep(steps[0]));
  const isLong = useSitting(runner, takesLong);
  const mayPrompt = useSitting(runner, ({ take, handsFree }) => handsFree || Boolean(take?.next));
  const maySkip = useSitting(runner, canSkip);
  const checked = useSitting(runner, (sitting) => sitting.checkedFraction);
  const [shown, setShown] = useState<'options' | 'dark' | null>(null);
  const options = shown === 'options' && <OptionsSheet forLesson={inLesson} onClose={() => setShown(null)} />;
  const pause = () => send({ type: 'pause', reason: 'asked' });
  const stop = () => send({ type: 'stop' });
  const skip = { icon: 'skipForward', label: t('sitting.skip'), onPress: () => send({ type: 'skip' }) } as const;
  // It stays during a pause, so that the pause's buttons are not pressed by accident in a pocket.
  const darkScreen = shown === 'dark' && <DarkScreen runner={runner} onClose={() => setShown(null)} />;

  if (phase.name === 'paused' || phase.name === 'unsaved') {
    return (
      <>
        {phase.name === 'paused' ? (
          <PausedControls runner={runner} phase={phase} onOptions={() => setShown('options')} />
        ) : (
          <>
            <Notice problem message={t('recite.notSaved', { reason: t(`failure.${phase.problem as FailureCode}`) })} />
            <Button icon="retry" label={t('common.retry')} onPress={stop} />
          </>
        )}
        {options}
        {darkScreen}
      </>
    );
  }

  const running = phase.name === 'running';
  const mainButton = {
    ready: <RecordButton face={inLesson ? 'lesson' : 'ready'} onPress={() => send({ type: 'start' })} />,
    // It ignores taps during the countdown, so that a double tap on Record does not cancel.
    countdown: <RecordButton face="countdown" />,
    running: inLesson ? (
      <RecordButton face="teaching" onPress={pause} />
    ) : (
      <RecordButton face="recording" onPress={stop} />
    ),
    stopping: <RecordButton face="checking" />,
    ended: <RecordButton face="checking" />,
  };
  return (
    <>
      {phase.name === 'ready' && phase.problem && <ProblemNotice problem={phase.problem} />}
      {checked !== null && <ProgressBar label={t('recite.checking')} fraction={checked} />}
      {running && isLong && !inLesson && (
        <View style={styles.lesser}>
          <TextButton icon="pause" label={t('sitting.pause')} onPress={pause} />
          <TextButton icon="dark" label={t('sitting.darken')} onPress={() => setShown('dark')} />
          {maySkip && <TextButton {...skip} />}
        </View>
      )}
      <View style={styles.row}>
        <View style={styles.side}>{running && <Meter runner={runner} />}</View>
        {mainButton[phase.name]}
        <View style={styles.side}>
          {phase.name === 'ready' && (
            <SideButton icon="settings" label={t('following.options')} onPress={() => setShown('options')} />
          )}
          {phase.name === 'countdown' && (
            <SideButton icon="close" label={t('common.cancel')} onPress={() => send({ type: 'cancel' })} />
          )}
          {running && inLesson && <SideButton {...skip} />}
          {running && !inLesson && mayPrompt && (
            <SideButton icon="prompt" label={t('following.prompt')} onPress={() => send({ type: 'prompt' })} />
          )}
        </View>
      </View>
      <Text
        variant={running ? 'label' : 'detail'}
        colour={running && hint !== 'sitting.sounding' ? 'wrong' : 'muted'}
        centred
      >
        {t(hint)}
      </Text>
      {options}
      {darkScreen}
    </>
  );
}

const styles = StyleSheet.create({
  lesser: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly', marginVertical: -space.sm },
  row: { flexDirection: 'row', alignItems: 'stretch', gap: space.lg, paddingTop: space.xs },
  side: { flex: 1, justifyContent: 'center' },
  sideButton: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.xs },
});
