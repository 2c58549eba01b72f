import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RECITER_IDS } from '../../media/reciters';
import { reciterOf } from '../../playback';
import { useSettings } from '../../state/hooks';
import { IconButton } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { NextRow, Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';

/** Opens the list of reciters: from a row in Settings, or from an icon in Listen's header. */
export function ReciterChoice({ as }: { as: 'row' | 'icon' }) {
  const { t } = useTranslation();
  const [settings, updateSettings] = useSettings();
  const reciter = reciterOf(settings);
  const [open, setOpen] = useState(false);
  const name = t(`reciters.${reciter}.name`);
  return (
    <>
      {as === 'row' ? (
        <NextRow title={t('listen.reciter')} detail={name} onPress={() => setOpen(true)} />
      ) : (
        <IconButton icon="profile" label={t('listen.reciterValue', { name })} onPress={() => setOpen(true)} />
      )}
      {open && (
        <Sheet title={t('listen.reciter')} onClose={() => setOpen(false)}>
          <View role="radiogroup" aria-label={t('listen.reciter')}>
            {RECITER_IDS.map((id) => (
              <Row
                key={id}
                role="radio"
                aria-checked={id === reciter}
                title={t(`reciters.${id}.name`)}
                detail={t(`reciters.${id}.pace`)}
                trailing={id === reciter && <Icon name="check" colour="accent" strokeWidth={2.25} />}
                onPress={() => {
                  setOpen(false);
                  updateSettings({ reciter: id });
                }}
              />
            ))}
          </View>
          <Text variant="detail" colour="muted">
            {t('listen.reciterNote')}
          </Text>
        </Sheet>
      )}
    </>
  );
}
