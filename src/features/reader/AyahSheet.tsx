import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ayahName, dayName } from '../../i18n/format';
import { ayahAt, indexOfAyah, TOTAL_AYAHS, type AyahRef } from '../../quran';
import { useMushaf, useTexts } from '../../state/hooks';
import { useAyahHistoryQuery } from '../../state/queries';
import { TextButton } from '../../ui/Button';
import { Choices } from '../../ui/Choices';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { Unloaded } from '../common/Unloaded';
import { LookAlikes } from '../look-alikes/LookAlikesSheet';
import { AyahMeaning, TranslationCredit } from '../meaning/AyahMeaning';
import { QuranText } from '../mushaf/QuranText';

function Meaning({ ayah, onLeave }: { ayah: AyahRef; onLeave: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mushaf, translation } = useTexts();
  function choose() {
    onLeave();
    navigation.navigate('Packs', { kind: 'translation' });
  }
  return (
    <>
      <QuranText>
        {mushaf
          .items(ayah)
          .map(({ text }) => text)
          .join(' ')}
      </QuranText>
      <AyahMeaning ayah={ayah} />
      <TranslationCredit />
      {!translation && (
        <Notice
          icon="language"
          message={t('reader.noTranslation')}
          actions={[{ label: t('packs.choose.translation'), onPress: choose }]}
        />
      )}
    </>
  );
}

function Mistakes({ ayah }: { ayah: AyahRef }) {
  const { t } = useTranslation();
  const { mushaf } = useTexts();
  const query = useAyahHistoryQuery(ayah);
  if (!query.currentData) return <Unloaded query={query} />;
  const { recited, withMistakes, words } = query.currentData;
  return (
    <View>
      <Text colour="muted">
        {recited > 0 ? t('reader.record', { recited, withMistakes }) : t('reader.neverRecited')}
      </Text>
      {words.map(({ wordIndex, slips, lastDay }) => (
        <Row
          key={wordIndex}
          title={t('weakSpots.slips', { count: slips })}
          detail={t('reader.lastSlip', { day: dayName(lastDay) })}
          trailing={<QuranText>{mushaf.phrase(ayah, wordIndex)}</QuranText>}
        />
      ))}
    </View>
  );
}

const TOPICS = ['meaning', 'lookAlikes', 'mistakes'] as const;

/** What there is to know about an ayah, with a step to the ayah on either side. */
export function AyahSheet({ ayah: opened, onClose }: { ayah: AyahRef; onClose: () => void }) {
  const { t } = useTranslation();
  const mushaf = useMushaf();
  const [ayah, setAyah] = useState<AyahRef>({ surah: opened.surah, ayah: opened.ayah });
  const [topic, setTopic] = useState<(typeof TOPICS)[number]>('meaning');
  const index = indexOfAyah(ayah);
  return (
    <Sheet title={ayahName(ayah, mushaf)} onClose={onClose}>
      <Choices
        label={t('reader.about')}
        options={TOPICS.map((value) => ({ value, label: t(`reader.topics.${value}`) }))}
        value={topic}
        onChange={setTopic}
      />
      {topic === 'meaning' && <Meaning ayah={ayah} onLeave={onClose} />}
      {topic === 'lookAlikes' && <LookAlikes key={index} ayah={ayah} />}
      {topic === 'mistakes' && <Mistakes ayah={ayah} />}
      <View style={styles.steps}>
        <TextButton
          label={t('reader.previousAyah')}
          disabled={index === 0}
          onPress={() => setAyah(ayahAt(index - 1))}
        />
        <TextButton
          label={t('reader.nextAyah')}
          disabled={index === TOTAL_AYAHS - 1}
          onPress={() => setAyah(ayahAt(index + 1))}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ steps: { flexDirection: 'row', justifyContent: 'space-between' } });
