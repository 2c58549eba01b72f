import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { stopwatch } from '../../i18n/format';
import { MAX_RECORDING_SECONDS } from '../../quran';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { PermissionNotice } from '../common/PermissionNotice';
import { LevelMeter } from './LevelMeter';
import { RecordButton } from './RecordButton';
import type { useTake } from './use-take';

const LAST_MINUTE_MS = (MAX_RECORDING_SECONDS - 60) * 1000;

export function TakeControls({ take, peeking }: { take: ReturnType<typeof useTake>; peeking: boolean }) {
  const { t } = useTranslation();
  const { stage, meter } = take;

  if (stage.name === 'halted') {
    return (
      <>
        <Notice problem message={t(stage.reason === 'interrupted' ? 'recite.interrupted' : 'recite.outOfSpace')} />
        <Button icon="retry" label={t('recite.retry')} onPress={take.begin} />
        <Button kind="secondary" label={t('recite.checkSoFar')} onPress={take.finish} />
      </>
    );
  }
  if (stage.name === 'unsaved') {
    return (
      <>
        <Notice problem message={t('recite.notSaved', { reason: t(`failure.${stage.problem}`) })} />
        <Button icon="retry" label={t('common.retry')} onPress={take.finish} />
      </>
    );
  }

  const problem = stage.name === 'ready' ? stage.problem : undefined;
  const recording = stage.name === 'recording';
  const press = { ready: take.begin, countdown: take.cancelCountdown, recording: take.finish, checking: take.finish };

  function hint() {
    if (stage.name === 'checking') return t('recite.checking');
    if (recording && meter.elapsedMs >= LAST_MINUTE_MS) return t('recite.nearLimit');
    if (recording) return t('recite.recording');
    if (stage.name === 'countdown') return t('recite.starting');
    return t(peeking ? 'recite.peeking' : 'recite.ready');
  }

  return (
    <>
      {problem === 'microphone-denied' ? (
        <PermissionNotice
          icon="microphoneOff"
          message={t('failure.microphone-denied')}
          browserHelp={t('recite.allowInBrowser')}
        />
      ) : (
        problem && <Notice problem message={t(problem === 'unclear' ? 'recite.unclear' : `failure.${problem}`)} />
      )}
      <View style={styles.row}>
        <View style={styles.side}>
          {recording && (
            <Text role="timer" variant="title" style={styles.timer}>
              {stopwatch(meter.elapsedMs)}
            </Text>
          )}
        </View>
        <RecordButton face={stage.name} onPress={press[stage.name]} />
        <View style={styles.side}>{recording && <LevelMeter levels={meter.levels} />}</View>
      </View>
      <Text variant={recording ? 'label' : 'detail'} colour={recording ? 'wrong' : 'muted'} centred>
        {hint()}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.lg, paddingTop: space.xs },
  side: { flex: 1, alignItems: 'center' },
  timer: { fontVariant: ['tabular-nums'] },
});
