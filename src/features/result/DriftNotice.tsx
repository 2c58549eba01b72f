import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Graded } from '../../grading/types';
import { ayahName, ayahNumber } from '../../i18n/format';
import { indexOfAyah, sameAyah, type AyahRef } from '../../quran';
import { useMushaf } from '../../state/hooks';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { AyahPair } from '../look-alikes/AyahPair';

/** One ayah can fit the wording of several others equally well. */
export function DriftNotice({ from, drifts }: { from: AyahRef; drifts: Graded['drifts'] }) {
  const { t } = useTranslation();
  const mushaf = useMushaf();
  const [comparing, setComparing] = useState(false);
  const others = drifts.filter((drift) => sameAyah(drift.from, from)).map(({ into }) => into);
  const other = others
    .map<string>((ayah) => ayahName(ayah, mushaf))
    .reduce((first, second) => t('lookAlikes.either', { first, second }));
  return (
    <>
      <Notice
        icon="compare"
        message={t('result.drift', { ayah: ayahNumber(from, mushaf), other })}
        actions={[{ label: t('lookAlikes.compare'), onPress: () => setComparing(true) }]}
      />
      {comparing && (
        <Sheet title={t('lookAlikes.title')} onClose={() => setComparing(false)}>
          <Text variant="detail" colour="muted">
            {t('lookAlikes.key')}
          </Text>
          {others.map((into) => (
            <AyahPair
              key={indexOfAyah(into)}
              first={from}
              second={into}
              captions={[t('lookAlikes.asked'), t('lookAlikes.followed')]}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
