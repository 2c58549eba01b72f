import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { pair } from '../../i18n/format';
import type { PackKind } from '../../media';
import { useSettings } from '../../state/hooks';
import { Choices } from '../../ui/Choices';
import { NextRow } from '../../ui/Row';
import { SwitchRow } from '../../ui/SwitchRow';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { useColours } from '../../ui/use-theme';
import { useChoice, usePack, inCurrentLanguage } from './use-packs';

const TEXT_SIZES = [
  ['printed', 1],
  ['large', 1.4],
  ['larger', 1.8],
  ['largest', 2.3],
] as const;

function ChoiceRow({ kind, onLeave }: { kind: PackKind; onLeave?: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, isDefault } = useChoice(kind);
  const pack = usePack(id);

  function detail() {
    if (isDefault) return t(`packs.default.${kind}`);
    if (!pack?.entry) return t('packs.absent');
    return pack.status.installed
      ? inCurrentLanguage(pack.entry.name)
      : pair(inCurrentLanguage(pack.entry.name), t('packs.absent'));
  }

  function open() {
    onLeave?.();
    navigation.navigate('Packs', { kind });
  }
  return <NextRow title={t(`packs.${kind}`)} detail={detail()} onPress={open} />;
}

/** The mushaf, the size of its text, and what is shown with it. `onLeave` is called before another screen opens. */
export function TextSettings({ onLeave }: { onLeave?: () => void }) {
  const { t } = useTranslation();
  const [{ textScale, transliteration }, updateSettings] = useSettings();
  return (
    <>
      <ChoiceRow kind="mushaf" onLeave={onLeave} />
      <View style={[styles.sizes, { borderColor: useColours().rule }]}>
        <Text variant="strong">{t('packs.textSize')}</Text>
        <Choices
          label={t('packs.textSize')}
          options={TEXT_SIZES.map(([name, value]) => ({ value, label: t(`packs.textSizes.${name}`) }))}
          value={textScale}
          onChange={(value: number) => updateSettings({ textScale: value })}
        />
      </View>
      <ChoiceRow kind="translation" onLeave={onLeave} />
      <SwitchRow
        title={t('packs.transliteration')}
        detail={t('packs.transliterationDetail')}
        value={transliteration}
        onChange={(value) => updateSettings({ transliteration: value })}
      />
    </>
  );
}

const styles = StyleSheet.create({ sizes: { paddingVertical: space.md, gap: space.sm, borderBottomWidth: 1 } });
