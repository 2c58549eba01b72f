import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { surahName } from '../../i18n/format';
import { getSurah, type HeaderLine, type Mushaf } from '../../quran';
import { Cartouche } from '../../ui/ornaments/Cartouche';
import { Lattice } from '../../ui/ornaments/Lattice';
import { fonts, type ColourName } from '../../ui/theme';
import { useColours } from '../../ui/use-theme';
import type { Geometry } from './geometry';

interface Props {
  mushaf: Mushaf;
  line: HeaderLine;
  dimmed: boolean;
  /** The surah's basmala is playing. */
  playing: boolean;
  geometry: Geometry;
}

/** The font size of a surah's name and basmala, which must each fit one line however large the text is. */
export const titleSize = ({ fontSize, lineWidth }: Geometry): number => Math.min(fontSize, lineWidth / 11);

export function SurahHeader({ mushaf, line: { surah, withBasmala }, dimmed, playing, geometry }: Props) {
  const { t } = useTranslation();
  const colours = useColours();
  const { lineWidth, lineHeight } = geometry;
  const fontSize = titleSize(geometry);
  const band = lineHeight - 4;
  // A whole, even number of tiles keeps the two ends alike.
  const tile = (lineWidth - 2) / (2 * Math.round(lineWidth / (band - 2) / 2));
  const name = `سورة ${getSurah(surah).nameArabic}`;

  const panel = (text: string, widthEm: number, fill: ColourName = 'page') => (
    <View style={{ width: fontSize * widthEm, height: band, justifyContent: 'center' }}>
      <Cartouche fill={colours[fill]} line={colours.gilt} endWidth={fontSize * 0.8} />
      <Text
        allowFontScaling={false}
        style={[
          styles.name,
          { fontFamily: mushaf.font ?? fonts.quran, fontSize: fontSize * 0.95, lineHeight: band, color: colours.ink },
        ]}
      >
        {text}
      </Text>
    </View>
  );

  return (
    <View
      accessible
      role="heading"
      aria-level={2}
      aria-hidden={dimmed}
      aria-label={t('mushaf.surah', { name: surahName(surah) })}
      style={[
        styles.band,
        { width: lineWidth, height: band, backgroundColor: colours.cover, borderColor: colours.gilt },
        dimmed && styles.dimmed,
      ]}
    >
      <View style={[styles.tiles, { height: tile }]}>
        <Lattice colour={colours.coverGilt} tile={tile} opacity={0.85} />
      </View>
      {panel(name, withBasmala ? 6.8 : 9)}
      {withBasmala && panel(mushaf.basmala, 9.4, playing ? 'accentWash' : 'page')}
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    flexDirection: 'row-reverse',
    marginVertical: 2,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  tiles: { position: 'absolute', width: '100%' },
  name: { textAlign: 'center', writingDirection: 'rtl' },
  dimmed: { opacity: 0.22 },
});
