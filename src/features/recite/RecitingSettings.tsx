import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSettings } from '../../app/state/hooks';
import { SwitchRow } from '../../ui/SwitchRow';

const SWITCHES = ['revealAsIRecite', 'vibrateOnMistake', 'promptOnSilence', 'stopAtEnd'] as const;

/** In Settings, and a tap away on Recite. */
export function RecitingSettings() {
  const { t } = useTranslation();
  const [settings, updateSettings] = useSettings();
  return (
    <View>
      {SWITCHES.map((name) => (
        <SwitchRow
          key={name}
          title={t(`following.${name}`)}
          detail={t(`following.${name}Detail`)}
          value={settings[name]}
          onChange={(on) => updateSettings({ [name]: on })}
        />
      ))}
    </View>
  );
}
