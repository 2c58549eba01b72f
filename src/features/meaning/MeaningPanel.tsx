import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { indexOfAyah, type AyahRef } from '../../quran';
import { InFixedBar } from '../../ui/Text';
import { column, space } from '../../ui/theme';
import { useColours } from '../../ui/use-theme';
import { AyahMeaning, TranslationCredit, useHasMeaning } from './AyahMeaning';

const SHARE_OF_SCREEN = 0.135;

/** The meaning of the ayah at hand, under the page. Its height is fixed, so that the page stays still as ayahs pass. */
export function MeaningPanel({ ayah }: { ayah: AyahRef }) {
  const { t } = useTranslation();
  const colours = useColours();
  const height = Math.round(useWindowDimensions().height * SHARE_OF_SCREEN);
  if (!useHasMeaning()) return null;
  return (
    <ScrollView
      key={indexOfAyah(ayah)}
      role="region"
      aria-label={t('reader.topics.meaning')}
      tabIndex={0}
      style={[styles.panel, { height, borderColor: colours.rule, backgroundColor: colours.page }]}
      contentContainerStyle={[column, styles.content]}
    >
      <InFixedBar value>
        <AyahMeaning ayah={ayah} />
        <TranslationCredit />
      </InFixedBar>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0, borderTopWidth: 1 },
  content: { paddingHorizontal: space.gutter, paddingVertical: space.sm, gap: space.xs },
});
