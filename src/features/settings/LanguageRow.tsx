import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { currentLanguage } from '../../i18n';
import { LANGUAGES, WRITING } from '../../i18n/languages';
import { useSettings } from '../../state/hooks';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';

const CHOICES = ['system', ...LANGUAGES] as const;

export function LanguageRow() {
  const { t } = useTranslation();
  const [{ language }, updateSettings] = useSettings();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Row
        title={t('language.title')}
        detail={WRITING[currentLanguage()].name}
        // The icon lets someone who cannot read the current language find this row.
        trailing={<Icon name="language" colour="accent" />}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={t('language.title')} onClose={() => setOpen(false)}>
          <View role="radiogroup" aria-label={t('language.title')}>
            {CHOICES.map((choice) => (
              <Row
                key={choice}
                role="radio"
                aria-checked={choice === language}
                accessibilityLanguage={choice === 'system' ? undefined : choice}
                title={choice === 'system' ? t('language.system') : WRITING[choice].name}
                trailing={choice === language && <Icon name="check" colour="accent" strokeWidth={2.25} />}
                onPress={() => {
                  setOpen(false);
                  updateSettings({ language: choice });
                }}
              />
            ))}
          </View>
          <Text variant="detail" colour="muted">
            {t('language.note')}
          </Text>
        </Sheet>
      )}
    </>
  );
}
