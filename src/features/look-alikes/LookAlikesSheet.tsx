import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ayahName } from '../../i18n/format';
import { indexOfAyah, lookAlikesOf, type AyahRef } from '../../quran';
import { useMushaf } from '../../state/hooks';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { AyahPair } from './AyahPair';

/** An ayah's look-alikes, with one of them at a time opened beside it. */
export function LookAlikes({ ayah }: { ayah: AyahRef }) {
  const { t } = useTranslation();
  const mushaf = useMushaf();
  const lookAlikes = useMemo(() => lookAlikesOf(ayah), [ayah]);
  const [opened, setOpened] = useState(0);
  return (
    <>
      <Text variant="detail" colour="muted">
        {t(lookAlikes.length > 0 ? 'lookAlikes.of' : 'lookAlikes.none', { ayah: ayahName(ayah, mushaf) })}
      </Text>
      <View>
        {lookAlikes.map(({ ayah: other, identical }, index) => (
          <View key={indexOfAyah(other)} style={{ gap: space.md }}>
            <Row
              title={ayahName(other, mushaf)}
              detail={identical ? t('lookAlikes.identical') : undefined}
              aria-expanded={index === opened}
              trailing={<Icon name={index === opened ? 'down' : 'next'} colour="muted" />}
              onPress={() => setOpened(index === opened ? -1 : index)}
            />
            {index === opened && <AyahPair first={ayah} second={other} />}
          </View>
        ))}
      </View>
    </>
  );
}

export function LookAlikesSheet({ ayah, onClose }: { ayah: AyahRef; onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('lookAlikes.title')} onClose={onClose}>
      <LookAlikes ayah={ayah} />
    </Sheet>
  );
}
