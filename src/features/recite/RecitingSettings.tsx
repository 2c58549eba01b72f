import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSettings } from '../../state/hooks';
import { SwitchRow } from '../../ui/SwitchRow';

const SWITCHES = [
  ['revealAsIRecite', 'following.revealAsIRecite'],
  ['vibrateOnMistake', 'following.vibrateOnMistake'],
  ['soundOnMistake', 'sitting.options.soundOnMistake'],
  ['promptOnSilence', 'following.promptOnSilence'],
  ['spokenHelp', 'sitting.options.spokenHelp'],
  ['stopAtEnd', 'following.stopAtEnd'],
] as const;

/** In Settings, and a tap away on Recite. */
export function RecitingSettings() {
  const { t } = useTranslation();
  const [settings, updateSettings] = useSettings();
  return (
    <View>
      {SWITCHES.map(([name, wording]) => (
        <SwitchRow
          key={name}
          title={t(wording)}
          detail={t(`${wording}Detail`)}
          value={settings[name]}
          onChange={(on) => updateSettings({ [name]: on })}
        />
      ))}
    </View>
  );
}
