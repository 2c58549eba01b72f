import { useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { wordText } from '../../quran';
import type { Feedback, SittingRunner, Sittings } from '../../recording';
import { recordOf, type Sitting } from '../../sitting';
import { useAppDispatch, useAttempt, useServices, useToast } from '../../state/hooks';
import { refreshQueries } from '../../state/queries';
import { vibrateLightly } from '../../ui/haptics';

export type OpenSitting = (sittings: Sittings, feedback: Feedback) => Promise<SittingRunner | null>;

/** Redraws only when the value that is read changes, though the sitting itself changes ten times a second. */
export function useSitting<Value>(runner: SittingRunner, read: (sitting: Sitting) => Value): Value {
  return useSyncExternalStore(runner.subscribe, () => read(runner.state));
}

function outcomeOnLeaving(sitting: Sitting) {
  if (recordOf(sitting)) return 'paused';
  if (sitting.unplacedIds.length > 0) return 'unplaced';
  return sitting.recitationIds.length > 0 ? 'saved' : 'nothing';
}

/** Holds a sitting open for as long as the screen is there. Undefined while it opens, and null if it cannot. */
export function useOpenSitting(open: OpenSitting): SittingRunner | null | undefined {
  const { t } = useTranslation();
  const { sittings } = useServices();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const show = useToast();
  const [runner, setRunner] = useState<SittingRunner | null>();
  const onFailure = (error: unknown) => attempt(Promise.reject(error));

  const enter = useEffectEvent(() => {
    return open(sittings, {
      notice: { title: t('sitting.notice'), text: t('sitting.noticeDetail') },
      vibrate: vibrateLightly,
      announce: (word) => AccessibilityInfo.announceForAccessibility(wordText(word)),
      onFailure,
    }).catch((error: unknown) => (onFailure(error), null));
  });

  const leave = useEffectEvent(async (left: SittingRunner | null) => {
    if (!left) return;
    const wasRecording = ['running', 'stopping', 'unsaved'].includes(left.state.phase.name);
    await sittings.close(left).catch(onFailure);
    dispatch(refreshQueries());
    if (wasRecording) show(t(`sitting.left.${outcomeOnLeaving(left.state)}`));
  });

  useEffect(() => {
    const opening = enter();
    void opening.then(setRunner);
    return () => void opening.then((opened) => leave(opened));
  }, []);
  return runner;
}
