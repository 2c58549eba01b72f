import type { ReactNode } from 'react';
import { pair, surahName } from '../../i18n/format';
import { getSurah } from '../../quran';
import { Star } from '../../ui/ornaments/Star';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';

export function SurahNumber({ surah }: { surah: number }) {
  return (
    <Star size={42} fill="page">
      <Text variant="caption" allowFontScaling={false}>
        {surah}
      </Text>
    </Star>
  );
}

interface Props {
  surah: number;
  title?: string;
  detail: string;
  trailing?: ReactNode;
  onPress: () => void;
}

export function SurahRow({ surah, title = surahName(surah), detail, trailing, onPress }: Props) {
  return (
    <Row
      aria-label={pair(title, detail)}
      title={title}
      detail={detail}
      onPress={onPress}
      leading={<SurahNumber surah={surah} />}
      trailing={
        trailing ?? (
          <Text variant="quran" colour="accent" allowFontScaling={false}>
            {getSurah(surah).nameArabic}
          </Text>
        )
      }
    />
  );
}
