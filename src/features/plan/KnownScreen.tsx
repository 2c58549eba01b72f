import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import type { ScreenProps } from '../../app/routes';
import { useAttempt, useServices } from '../../app/state/hooks';
import { useProgressQuery } from '../../app/state/queries';
import { divisionName, passageLength, surahName } from '../../i18n/format';
import { JUZ_COUNT, juzPassage, rangeOf, SURAHS, wholeSurah, type Passage } from '../../quran';
import { heldIn, LEVEL, tally, type Levels } from '../../revision';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Body, Dock, Header, listContent, Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { column, size, space } from '../../ui/theme';
import { useColours } from '../../ui/use-theme';
import { ListChoice } from '../common/ListChoice';
import { NumberTiles, type Checked } from '../common/NumberTiles';
import { SurahNumber } from '../common/SurahRow';
import { Unloaded } from '../common/Unloaded';
import { UnsavedGuard } from '../common/UnsavedGuard';

const LISTS = ['juz', 'surah'] as const;

function checkedIn(levels: Levels, passage: Passage): Checked {
  const counts = tally(levels, passage);
  const held = heldIn(counts);
  return held === counts.ayahs || (held > 0 && 'mixed');
}

/** Ayahs that have been recited stay as they are, either way. */
function toggled(levels: Levels, passage: Passage): Levels {
  const { startIndex, endIndex } = rangeOf(passage);
  const [from, to] = checkedIn(levels, passage) === true ? [LEVEL.untested, LEVEL.none] : [LEVEL.none, LEVEL.untested];
  return (
    levels.slice(0, startIndex) +
    levels.slice(startIndex, endIndex + 1).replaceAll(from, to) +
    levels.slice(endIndex + 1)
  );
}

function Tick({ checked }: { checked: Checked }) {
  const colours = useColours();
  return (
    <View
      style={[
        styles.tick,
        { borderColor: colours[checked ? 'accent' : 'muted'], backgroundColor: colours[checked ? 'accent' : 'page'] },
      ]}
    >
      {checked && <Icon name={checked === true ? 'check' : 'minus'} colour="onAccent" size={18} strokeWidth={3} />}
    </View>
  );
}

export function KnownScreen({ navigation }: ScreenProps<'Known'>) {
  const { t } = useTranslation();
  const query = useProgressQuery();
  return (
    <Screen>
      <Header title={t('known.title')} onBack={() => navigation.goBack()} />
      {query.data ? <KnownForm saved={query.data.levels} /> : <Unloaded query={query} />}
    </Screen>
  );
}

function KnownForm({ saved }: { saved: Levels }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { library } = useServices();
  const attempt = useAttempt();
  const [list, setList] = useState<(typeof LISTS)[number]>('juz');
  const [edited, setEdited] = useState<Levels>();
  const [saving, setSaving] = useState(false);
  const levels = edited ?? saved;
  const toggle = (passage: Passage) => setEdited(toggled(levels, passage));
  const known = [...levels].flatMap((level, index) => (level === LEVEL.untested ? index : []));

  function save() {
    setSaving(true);
    attempt(
      library
        .setKnown(known)
        .then(() => navigation.goBack())
        .finally(() => setSaving(false)),
    );
  }

  return (
    <>
      <View style={[column, styles.top]}>
        <ListChoice lists={LISTS} value={list} onChange={setList} />
      </View>
      {list === 'juz' ? (
        <Body>
          <NumberTiles
            count={JUZ_COUNT}
            labelOf={(juz) => divisionName({ unit: 'juz', first: juz, last: juz })}
            checked={(juz) => checkedIn(levels, juzPassage(juz))}
            onToggle={(juz) => toggle(juzPassage(juz))}
          />
          <Text variant="detail" colour="muted" style={styles.note}>
            {t('known.how')}
          </Text>
        </Body>
      ) : (
        <FlatList
          data={SURAHS}
          keyExtractor={({ number }) => String(number)}
          extraData={levels}
          contentContainerStyle={listContent}
          renderItem={({ item: { number: surah } }) => {
            const checked = checkedIn(levels, wholeSurah(surah));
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
          {t('known.count', { ayahs: known.length })}
        </Text>
        <Button label={t('plan.save')} busy={saving} disabled={levels === saved} onPress={save} />
      </Dock>
      <UnsavedGuard unsaved={levels !== saved && !saving} message={t('known.leaveMessage')} />
    </>
  );
}

const styles = StyleSheet.create({
  top: { paddingHorizontal: space.gutter, paddingTop: space.md, paddingBottom: space.sm },
  note: { paddingTop: space.lg },
  tick: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: size.radius,
  },
});
