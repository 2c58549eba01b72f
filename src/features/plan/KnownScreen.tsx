import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { divisionName, passageLength, surahName } from '../../i18n/format';
import {
  indexOfAyah,
  JUZ_COUNT,
  oneOf,
  passageAyahs,
  SURAHS,
  unitsOf,
  wholeSurah,
  type AyahIndex,
  type Passage,
} from '../../quran';
import { LEVEL, type Levels } from '../../revision';
import { useAttempt, useMushaf, useServices } from '../../state/hooks';
import { useKnownQuery } from '../../state/queries';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Row';
import { Body, Dock, Header, listContent, Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { column, space } from '../../ui/theme';
import { Tick } from '../../ui/Tick';
import { ListChoice } from '../common/ListChoice';
import { NumberTiles, type Checked } from '../common/NumberTiles';
import { SurahNumber } from '../common/SurahRow';
import { Unloaded } from '../common/Unloaded';
import { UnsavedGuard } from '../common/UnsavedGuard';
import type { ScreenProps } from '../routes';

type Ticks = ReadonlySet<AyahIndex>;

const indexesIn = (passage: Passage) => passageAyahs(passage).map(indexOfAyah);

/** An ayah that has been learnt by reciting it shows as known, with a tick or without. */
function checkedIn(levels: Levels, ticks: Ticks, passage: Passage): Checked {
  const known = indexesIn(passage).map(
    (index) => ticks.has(index) || levels[index] === LEVEL.revising || levels[index] === LEVEL.mastered,
  );
  return known.every(Boolean) || (known.some(Boolean) && 'mixed');
}

function toggled(levels: Levels, ticks: Ticks, passage: Passage): Ticks {
  const indexes = new Set(indexesIn(passage));
  const untick = checkedIn(levels, ticks, passage) === true;
  return new Set(untick ? [...ticks].filter((index) => !indexes.has(index)) : [...ticks, ...indexes]);
}

export function KnownScreen({ navigation }: ScreenProps<'Known'>) {
  const { t } = useTranslation();
  const query = useKnownQuery();
  return (
    <Screen>
      <Header title={t('known.title')} onBack={() => navigation.goBack()} />
      {query.data ? <KnownForm {...query.data} /> : <Unloaded query={query} />}
    </Screen>
  );
}

function KnownForm({ levels, known }: { levels: Levels; known: AyahIndex[] }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { library } = useServices();
  const attempt = useAttempt();
  const mushaf = useMushaf();
  const lists = [mushaf.style.parts, 'surah'] as const;
  const [list, setList] = useState<(typeof lists)[number]>(lists[0]);
  const [edited, setEdited] = useState<Ticks>();
  const [saving, setSaving] = useState(false);
  const ticks = edited ?? new Set(known);
  const toggle = (passage: Passage) => setEdited(toggled(levels, ticks, passage));
  const changed = ticks.size !== known.length || known.some((index) => !ticks.has(index));
  const toTest = [...ticks].filter((index) => levels[index] === LEVEL.none || levels[index] === LEVEL.untested);

  function save() {
    setSaving(true);
    attempt(
      library
        .setKnown([...ticks])
        .then(() => navigation.goBack())
        .finally(() => setSaving(false)),
    );
  }

  return (
    <>
      <View style={[column, styles.top]}>
        <ListChoice lists={lists} value={list} onChange={setList} />
      </View>
      {list !== 'surah' ? (
        <Body>
          <NumberTiles
            count={JUZ_COUNT}
            labelOf={(juz) => divisionName(oneOf('juz', juz), mushaf)}
            checked={(juz) => checkedIn(levels, ticks, unitsOf(mushaf).juz.passage(juz))}
            onToggle={(juz) => toggle(unitsOf(mushaf).juz.passage(juz))}
          />
          <Text variant="detail" colour="muted" style={styles.note}>
            {t('known.how')}
          </Text>
        </Body>
      ) : (
        <FlatList
          data={SURAHS}
          keyExtractor={({ number }) => String(number)}
          extraData={ticks}
          contentContainerStyle={listContent}
          renderItem={({ item: { number: surah } }) => {
            const checked = checkedIn(levels, ticks, wholeSurah(surah));
            return (
              <Row
                role="checkbox"
                aria-checked={checked}
                aria-label={surahName(surah)}
                title={surahName(surah)}
                detail={passageLength(wholeSurah(surah))}
                leading={<SurahNumber surah={surah} />}
                trailing={<Tick checked={checked} />}
                onPress={() => toggle(wholeSurah(surah))}
              />
            );
          }}
        />
      )}
      <Dock>
        <Text role="status" variant="detail" colour="muted" centred>
          {t('known.count', { ayahs: toTest.length })}
        </Text>
        <Button label={t('plan.save')} busy={saving} disabled={!changed} onPress={save} />
      </Dock>
      <UnsavedGuard unsaved={changed && !saving} message={t('known.leaveMessage')} />
    </>
  );
}

const styles = StyleSheet.create({
  top: { paddingHorizontal: space.gutter, paddingTop: space.md, paddingBottom: space.sm },
  note: { paddingTop: space.lg },
});
