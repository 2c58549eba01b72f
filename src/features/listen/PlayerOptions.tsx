import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { number } from '../../i18n/format';
import { useServices, useSettings } from '../../state/hooks';
import type { Settings } from '../../storage';
import { Button, TextButton } from '../../ui/Button';
import { Choices } from '../../ui/Choices';
import { Sheet } from '../../ui/Sheet';
import { SwitchRow } from '../../ui/SwitchRow';
import { Text } from '../../ui/Text';

type RepeatCount = Settings['repeatCount'];

const REPEATS: RepeatCount[] = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 'forever'];
const AYAH_REPEATS = [1, 2, 3, 5, 7, 10];
const SPEEDS = [0.5, 0.75, 1, 1.25, 1.5];

export function RepeatOption() {
  const { t } = useTranslation();
  const { listenQueue } = useServices();
  const [{ repeatCount, ayahRepeats, listenGap }, updateSettings] = useSettings();
  const [open, setOpen] = useState(false);
  const times = (value: number) => ({
    value,
    label: number(value),
    spokenLabel: t('listen.timesSpoken', { count: value }),
  });
  const option = (value: RepeatCount) =>
    value === 'forever' ? { value, label: t('listen.forever'), spokenLabel: t('listen.foreverSpoken') } : times(value);

  function choose(change: Partial<Pick<Settings, 'repeatCount' | 'ayahRepeats'>>) {
    updateSettings(change);
    listenQueue.setOptions(change);
  }

  function setGap(gap: boolean) {
    updateSettings({ listenGap: gap });
    listenQueue.setOptions({ gap });
  }

  const current = option(repeatCount);
  return (
    <>
      <TextButton
        icon="repeat"
        label={ayahRepeats > 1 ? `${number(ayahRepeats)}×${current.label}` : current.label}
        spokenLabel={t('listen.repeatValue', { value: current.spokenLabel })}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={t('listen.repeat')} onClose={() => setOpen(false)}>
          <Text variant="strong">{t('listen.eachAyah')}</Text>
          <Choices
            label={t('listen.eachAyah')}
            options={AYAH_REPEATS.map(times)}
            value={ayahRepeats}
            onChange={(count) => choose({ ayahRepeats: count })}
          />
          <Text variant="strong">{t('listen.wholePassage')}</Text>
          <Choices<RepeatCount>
            label={t('listen.wholePassage')}
            options={REPEATS.map(option)}
            value={repeatCount}
            onChange={(count) => choose({ repeatCount: count })}
          />
          <SwitchRow title={t('listen.gap')} detail={t('listen.gapDetail')} value={listenGap} onChange={setGap} />
          <Button label={t('common.done')} onPress={() => setOpen(false)} />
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
    listenQueue.setOptions({ speed });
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
