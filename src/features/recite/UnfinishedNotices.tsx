import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { passageName, stopwatch } from '../../i18n/format';
import type { Unfinished } from '../../recording';
import { useMushaf } from '../../state/hooks';
import { Notice } from '../../ui/Notice';
import { nameOfStep } from './wording';

/** On Today: each sitting that is paused, and each recording that has not been graded. */
export function UnfinishedNotices({ sittings, takes }: Unfinished) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const mushaf = useMushaf();
  return (
    <>
      {sittings.map(({ id, steps: [step] }) => (
        <Notice
          key={id}
          icon="pause"
          message={t('sitting.waiting', { name: step ? nameOfStep(step, mushaf) : '' })}
          actions={[
            { label: t('sitting.carryOn'), onPress: () => navigate('Resume', { id, action: 'start' }) },
            { label: t('sitting.end'), onPress: () => navigate('Resume', { id, action: 'stop' }) },
            { label: t('sitting.more'), onPress: () => navigate('Resume', { id }) },
          ]}
        />
      ))}
      {takes.map(({ id, passage, durationMs }) => {
        const length = stopwatch(durationMs);
        return (
          <Notice
            key={id}
            icon="microphone"
            message={
              passage
                ? t('home.unfinished', { passage: passageName(passage, mushaf), length })
                : t('unplaced.waiting', { length })
            }
            actions={[{ label: t('unplaced.open'), onPress: () => navigate('Unplaced', { id }) }]}
          />
        );
      })}
    </>
  );
}
