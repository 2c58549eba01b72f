import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSettings } from '../../state/hooks';
import { Sheet } from '../../ui/Sheet';
import { SwitchRow } from '../../ui/SwitchRow';
import { useHasMeaning } from '../meaning/AyahMeaning';
import { TextSettings } from '../packs/TextSettings';

export function DisplaySheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const [{ readerShowsMeaning, readerShowsWeakWords }, updateSettings] = useSettings();
  const hasMeaning = useHasMeaning();
  return (
    <Sheet title={t('reader.display')} onClose={onClose}>
      <View>
        <TextSettings onLeave={onClose} />
        <SwitchRow
          title={t('reader.showMeaning')}
          detail={hasMeaning ? undefined : t('reader.showMeaningNeeds')}
          value={hasMeaning && readerShowsMeaning}
          disabled={!hasMeaning}
          onChange={(value) => updateSettings({ readerShowsMeaning: value })}
        />
        <SwitchRow
          title={t('reader.showWeakWords')}
          value={readerShowsWeakWords}
          onChange={(value) => updateSettings({ readerShowsWeakWords: value })}
        />
      </View>
    </Sheet>
  );
}
