import { number, pair, surahName } from '../../i18n/format';
import { getSurah, type SurahNumber } from '../../quran';
import { useDirection } from '../../ui/direction';
import { Star } from '../../ui/ornaments/Star';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';

export function SurahNumber({ surah }: { surah: SurahNumber }) {
  return (
    <Star size={42} fill="page">
      <Text variant="caption" allowFontScaling={false}>
        {number(surah)}
      </Text>
    </Star>
  );
}

/** Draws nothing in a language that already writes surahs' names in Arabic. */
export function ArabicName({ surah }: { surah: SurahNumber }) {
  if (useDirection() === 'rtl') return null;
  return (
    <Text variant="quran" colour="accent" allowFontScaling={false}>
      {getSurah(surah).nameArabic}
    </Text>
  );
}

interface Props {
  surah: SurahNumber;
  title?: string;
  detail: string;
  onPress: () => void;
}

export function SurahRow({ surah, title = surahName(surah), detail, onPress }: Props) {
  return (
    <Row
      aria-label={pair(title, detail)}
      title={title}
      detail={detail}
      onPress={onPress}
      leading={<SurahNumber surah={surah} />}
      trailing={<ArabicName surah={surah} />}
    />
  );
}
