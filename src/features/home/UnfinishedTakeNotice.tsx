import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAttempt, useServices, useToast } from '../../app/state/hooks';
import { refreshQueries } from '../../app/state/queries';
import { passageName, stopwatch } from '../../i18n/format';
import type { UnfinishedTake } from '../../recording';
import { Notice } from '../../ui/Notice';
import { ProgressBar } from '../../ui/ProgressBar';
import { Confirm } from '../../ui/Sheet';

export function UnfinishedTakeNotice({ take }: { take: UnfinishedTake }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { recorder } = useServices();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const show = useToast();
  const [progress, setProgress] = useState<number>();
  const [discarding, setDiscarding] = useState(false);
  const refresh = () => dispatch(refreshQueries());

  async function check() {
    setProgress(0);
    try {
      const outcome = await recorder.gradeUnfinished(take.id, setProgress);
      if (outcome.status === 'unclear') show(t('recite.unclear'), true);
      else if (navigation.isFocused())
        navigation.navigate('Result', { id: outcome.id, newMilestones: outcome.newMilestones });
    } finally {
      setProgress(undefined);
      refresh();
    }
  }

  if (progress !== undefined) {
    return (
      <>
        <Notice icon="microphone" message={t('recite.checking')} />
        <ProgressBar label={t('recite.checking')} fraction={progress} />
      </>
    );
  }
  return (
    <>
      <Notice
        icon="microphone"
        message={t('home.unfinished', {
          passage: take.passage ? passageName(take.passage) : t('justRecite.title'),
          length: stopwatch(take.durationMs),
        })}
        actions={[
          { label: t('home.checkUnfinished'), onPress: () => attempt(check()) },
          { label: t('home.discard'), onPress: () => setDiscarding(true) },
        ]}
      />
      {discarding && (
        <Confirm
          title={t('home.discardTitle')}
          message={t('home.discardMessage')}
          confirmLabel={t('home.discard')}
          onConfirm={() => attempt(recorder.discardUnfinished(take.id).then(refresh))}
          onClose={() => setDiscarding(false)}
        />
      )}
    </>
  );
}
