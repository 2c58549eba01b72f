import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices, useSettings } from '../../app/state/hooks';
import type { Settings } from '../../storage';
import { TextButton } from '../../ui/Button';
import { Choices } from '../../ui/Choices';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';

type RepeatCount = Settings['repeatCount'];

const REPEATS: RepeatCount[] = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 'forever'];
const SPEEDS = [0.5, 0.75, 1, 1.25, 1.5];

export function RepeatOption() {
  const { t } = useTranslation();
  const { listenQueue } = useServices();
  const [{ repeatCount }, updateSettings] = useSettings();
  const [open, setOpen] = useState(false);
  const option = (value: RepeatCount) =>
    value === 'forever'
      ? { value, label: t('listen.forever'), spokenLabel: t('listen.foreverSpoken') }
      : { value, label: String(value), spokenLabel: t('listen.timesSpoken', { count: value }) };

  function choose(count: RepeatCount) {
    updateSettings({ repeatCount: count });
    listenQueue.setRepeatCount(count);
    setOpen(false);
  }

  const current = option(repeatCount);
  return (
    <>
      <TextButton
        icon="repeat"
        label={current.label}
        spokenLabel={t('listen.repeatValue', { value: current.spokenLabel })}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={t('listen.repeat')} onClose={() => setOpen(false)}>
          <Text colour="muted">{t('listen.repeatDetail')}</Text>
          <Choices<RepeatCount>
            label={t('listen.repeat')}
            options={REPEATS.map(option)}
            value={repeatCount}
            onChange={choose}
          />
        </Sheet>
      )}
    </>
  );
}

export function SpeedOption() {
  const { t } = useTranslation();
  const { listenQueue } = useServices();
  const [{ playbackSpeed }, updateSettings] = useSettings();
  const [open, setOpen] = useState(false);
  const option = (value: number) => ({ value, label: t('listen.times', { value }) });

  function choose(speed: number) {
    updateSettings({ playbackSpeed: speed });
    listenQueue.setSpeed(speed);
    setOpen(false);
  }

  const { label } = option(playbackSpeed);
  return (
    <>
      <TextButton label={label} spokenLabel={t('listen.speedValue', { value: label })} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={t('listen.speed')} onClose={() => setOpen(false)}>
          <Text colour="muted">{t('listen.speedDetail')}</Text>
          <Choices label={t('listen.speed')} options={SPEEDS.map(option)} value={playbackSpeed} onChange={choose} />
        </Sheet>
      )}
    </>
  );
}
