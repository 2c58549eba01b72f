import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { surahName } from '../../i18n/format';
import { getSurah } from '../../quran';
import { Cartouche } from '../../ui/ornaments/Cartouche';
import { Lattice } from '../../ui/ornaments/Lattice';
import { fonts } from '../../ui/theme';
import { useColours } from '../../ui/use-theme';
import type { Geometry } from './geometry';

export function SurahHeader({ surah, dimmed, geometry }: { surah: number; dimmed: boolean; geometry: Geometry }) {
  const { t } = useTranslation();
  const colours = useColours();
  const { fontSize, lineHeight } = geometry;
  const band = lineHeight - 4;
  // A whole, even number of tiles keeps the two ends alike.
  const tile = (geometry.lineWidth - 2) / (2 * Math.round(geometry.lineWidth / (band - 2) / 2));
  return (
    <View
      accessible
      role="heading"
      aria-level={2}
      aria-hidden={dimmed}
      aria-label={t('mushaf.surah', { name: surahName(surah) })}
      style={[
        styles.band,
        { width: geometry.lineWidth, height: band, backgroundColor: colours.cover, borderColor: colours.gilt },
        dimmed && styles.dimmed,
      ]}
    >
      <View style={[styles.tiles, { height: tile }]}>
        <Lattice colour={colours.coverGilt} tile={tile} opacity={0.85} />
      </View>
      <View style={{ width: fontSize * 9, height: band, justifyContent: 'center' }}>
        <Cartouche fill={colours.page} line={colours.gilt} endWidth={fontSize * 0.8} />
        <Text
          allowFontScaling={false}
          style={[styles.name, { fontSize: fontSize * 0.95, lineHeight: band, color: colours.ink }]}
        >
          {`سورة ${getSurah(surah).nameArabic}`}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  band: { marginVertical: 2, borderWidth: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  tiles: { position: 'absolute', width: '100%' },
  name: { fontFamily: fonts.quran, textAlign: 'center', writingDirection: 'rtl' },
  dimmed: { opacity: 0.22 },
});
