import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { pair, surahDetail, surahName } from '../../i18n/format';
import {
  ayahCount,
  MAX_PASSAGE_AYAHS,
  parseNumber,
  passageBetween,
  passageProblem,
  SURAHS,
  withBasmalaCounted,
  withoutBasmalaCounted,
  type AyahRef,
  type Passage,
} from '../../quran';
import { useMushaf } from '../../state/hooks';
import { TextButton } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Header, Screen } from '../../ui/Screen';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { ArabicName, SurahRow } from '../common/SurahRow';
import type { ScreenProps } from '../routes';
import { openingWords } from './counting';
import { NumberField } from './NumberField';
import { SpanForm } from './SpanForm';

/** Where a surah is too long to test in one go, the range starts out this long. */
const FIRST_PORTION = 10;

export function RangeScreen({ navigation, route }: ScreenProps<'Range'>) {
  const { t } = useTranslation();
  const mushaf = useMushaf();
  const { surah, purpose, passage } = route.params;
  // The fields hold the mushaf's own numbers.
  const typed = passage && (mushaf.countsBasmala ? passage : withoutBasmalaCounted(passage));
  const inRecord = (shown: Passage) => (mushaf.countsBasmala ? shown : withBasmalaCounted(shown));
  const placeOf = (ayah: AyahRef) => ({ words: openingWords(inRecord(passageBetween(ayah)).start, mushaf) });
  const [start, setStart] = useState(String(typed?.start.ayah ?? 1));
  const [typedEnd, setEnd] = useState(typed && String(typed.end.ayah));
  const [endSurah, setEndSurah] = useState(typed?.end.surah ?? surah);
  const [choosingSurah, setChoosingSurah] = useState(false);

  // Until the user sets the end, it follows the start.
  const inPortions = purpose === 'test' && endSurah === surah && ayahCount(surah) > MAX_PASSAGE_AYAHS;
  const portionEnd = inPortions ? (parseNumber(start) ?? 1) + FIRST_PORTION - 1 : Infinity;
  const end = typedEnd ?? String(Math.min(ayahCount(endSurah), portionEnd));

  const span = {
    start: { surah, ayah: parseNumber(start) ?? 0 },
    end: { surah: endSurah, ayah: parseNumber(end) ?? 0 },
  };
  const problem = passageProblem(span, Infinity);
  const outside = (value: string, within: number) =>
    parseNumber(value) === null ? t('picker.problem.number') : t('picker.problem.outside', { last: ayahCount(within) });

  function endProblem() {
    if (problem === 'endOutOfRange') return outside(end, endSurah);
    if (problem === 'startAfterEnd') return t('picker.problem.order');
  }

  function endIn(chosen: number) {
    setEndSurah(chosen);
    setEnd(String(ayahCount(chosen)));
    setChoosingSurah(false);
  }

  function setWholeSurah() {
    setStart('1');
    endIn(surah);
  }

  return (
    <Screen>
      <Header
        title={surahName(surah)}
        subtitle={surahDetail(surah)}
        onBack={() => navigation.goBack()}
        trailing={<ArabicName surah={surah} />}
      />
      <SpanForm
        purpose={purpose}
        span={problem ? null : inRecord(span)}
        shortcut={<TextButton icon="book" label={t('picker.wholeSurah')} onPress={setWholeSurah} />}
      >
        <NumberField
          last={ayahCount(surah)}
          placeOf={(ayah) => placeOf({ surah, ayah })}
          label={t('picker.start')}
          lessLabel={t('picker.startLess')}
          moreLabel={t('picker.startMore')}
          value={start}
          onChange={setStart}
          problem={problem === 'startOutOfRange' ? outside(start, surah) : undefined}
        />
        <NumberField
          last={ayahCount(endSurah)}
          placeOf={(ayah) => placeOf({ surah: endSurah, ayah })}
          label={t('picker.end')}
          lessLabel={t('picker.endLess')}
          moreLabel={t('picker.endMore')}
          value={end}
          onChange={setEnd}
          problem={endProblem()}
        />
        {surah < SURAHS.length && (
          <Row
            title={t('picker.endSurah')}
            aria-label={pair(t('picker.endSurah'), surahName(endSurah))}
            trailing={
              <>
                <Text colour="accent">{surahName(endSurah)}</Text>
                <Icon name="down" colour="accent" size={18} />
              </>
            }
            onPress={() => setChoosingSurah(true)}
          />
        )}
      </SpanForm>
      {choosingSurah && (
        <Sheet title={t('picker.endSurah')} onClose={() => setChoosingSurah(false)}>
          <View>
            {SURAHS.slice(surah - 1).map(({ number }) => (
              <SurahRow key={number} surah={number} detail={surahDetail(number)} onPress={() => endIn(number)} />
            ))}
          </View>
        </Sheet>
      )}
    </Screen>
  );
}
