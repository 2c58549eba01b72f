import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_RECORDING_SECONDS } from '../../quran';
import { Button, type Action } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { PermissionNotice } from '../common/PermissionNotice';
import { Meter } from './Meter';
import { RecitingSettings } from './RecitingSettings';
import { RecordButton } from './RecordButton';
import type { Teacher } from './teacher';
import { useLive } from './use-live';
import type { TakeControl } from './use-take';

const LAST_MINUTE_MS = (MAX_RECORDING_SECONDS - 60) * 1000;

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

interface Props {
  take: TakeControl;
  teacher: Teacher | undefined;
  readyHint: string;
  onBegin: () => void;
}

export function TakeControls({ take, teacher, readyHint, onBegin }: Props) {
  const { t } = useTranslation();
  const { stage, readings } = take;
  const ended = useLive(teacher?.page, (page) => page.ended);
  const [nearLimit, setNearLimit] = useState(false);
  const [optionsOpen, setOptionsOpen] = useState(false);
  useEffect(() => readings.subscribe(({ elapsedMs }) => setNearLimit(elapsedMs >= LAST_MINUTE_MS)), [readings]);

  if (stage.name === 'halted') {
    return (
      <>
        <Notice problem message={t(stage.reason === 'interrupted' ? 'recite.interrupted' : 'recite.outOfSpace')} />
        <Button icon="retry" label={t('recite.retry')} onPress={onBegin} />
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
  const press = { ready: onBegin, countdown: take.cancelCountdown, recording: take.finish, checking: take.finish };

  function hint() {
    if (stage.name === 'checking') return t('recite.checking');
    if (recording && ended) return t('recite.ended');
    if (recording) return t(nearLimit ? 'recite.nearLimit' : 'recite.recording');
    return stage.name === 'countdown' ? t('recite.starting') : readyHint;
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
        <View style={styles.side}>{recording && <Meter readings={readings} />}</View>
        <RecordButton face={stage.name} onPress={press[stage.name]} />
        <View style={styles.side}>
          {stage.name === 'ready' && (
            <SideButton icon="settings" label={t('following.options')} onPress={() => setOptionsOpen(true)} />
          )}
          {recording && teacher && !ended && (
            <SideButton icon="prompt" label={t('following.prompt')} onPress={() => teacher.prompt()} />
          )}
        </View>
      </View>
      <Text variant={recording ? 'label' : 'detail'} colour={recording ? 'wrong' : 'muted'} centred>
        {hint()}
      </Text>
      {optionsOpen && (
        <Sheet title={t('following.title')} onClose={() => setOptionsOpen(false)}>
          <RecitingSettings />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'stretch', gap: space.lg, paddingTop: space.xs },
  side: { flex: 1, justifyContent: 'center' },
  sideButton: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.xs },
});
