import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../app/state/hooks';
import { useTodayQuery, useUnfinishedTakesQuery } from '../../app/state/queries';
import { dayName, pair, passageLength, passageName, shortDate } from '../../i18n/format';
import { countAyahs, formatPassage, type Passage } from '../../quran';
import { Button } from '../../ui/Button';
import { Message } from '../../ui/Message';
import { Notice } from '../../ui/Notice';
import { SectionTitle } from '../../ui/Row';
import { Dock, listContent, Screen } from '../../ui/Screen';
import { space } from '../../ui/theme';
import { SurahRow } from '../common/SurahRow';
import { Unloaded } from '../common/Unloaded';
import { PractiseRows } from '../practise/PractiseRows';
import { TodayCover } from './TodayCover';
import { UnfinishedTakeNotice } from './UnfinishedTakeNotice';

function Notices({ offerCleanUp }: { offerCleanUp: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasModel = useAppSelector(({ downloads }) => downloads.words.installed !== null);
  const { data: unfinished = [] } = useUnfinishedTakesQuery();
  if (hasModel && !offerCleanUp && unfinished.length === 0) return null;
  return (
    <View style={styles.notices}>
      {unfinished.map((take) => (
        <UnfinishedTakeNotice key={take.id} take={take} />
      ))}
      {!hasModel && (
        <Notice
          icon="download"
          message={t('home.needsModel')}
          actions={[{ label: t('download.start'), onPress: () => navigation.navigate('Download') }]}
        />
      )}
      {offerCleanUp && (
        <Notice
          message={t('home.cleanUp')}
          actions={[
            { label: t('common.openSettings'), onPress: () => navigation.navigate('Tabs', { screen: 'settings' }) },
          ]}
        />
      )}
    </View>
  );
}

export function HomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useTodayQuery();
  if (!query.data) return <Unloaded query={query} />;
  const { day, streak, recitedToday, recentDays, due, next, offerCleanUp } = query.data;
  const dueAyahs = due.reduce((sum, passage) => sum + countAyahs(passage), 0);

  const passageRow = ({ start, end }: Passage, when: string) => {
    const passage = { start, end };
    return (
      <SurahRow
        surah={start.surah}
        title={passageName(passage)}
        detail={pair(passageLength(passage), when)}
        onPress={() => navigation.navigate('Recite', { passage })}
      />
    );
  };

  return (
    <Screen>
      <TodayCover day={day} streak={streak} recitedToday={recitedToday} recentDays={recentDays} />
      <FlatList
        data={due}
        keyExtractor={formatPassage}
        contentContainerStyle={[listContent, styles.list]}
        ListHeaderComponent={
          <>
            <Notices offerCleanUp={offerCleanUp} />
            {due.length > 0 && <SectionTitle title={t('home.due')} detail={t('units.ayahs', { count: dueAyahs })} />}
          </>
        }
        renderItem={({ item }) =>
          passageRow(
            item,
            item.dueDate === day ? t('home.dueToday') : t('home.dueSince', { day: shortDate(item.dueDate) }),
          )
        }
        ListEmptyComponent={<Message icon="book" title={t('home.nothingDue')} />}
        ListFooterComponent={
          <>
            {next && (
              <>
                <SectionTitle title={t('home.next')} />
                {passageRow(next, dayName(next.dueDate))}
              </>
            )}
            <PractiseRows hasCards={due.length > 0 || Boolean(next)} />
          </>
        }
      />
      <Dock aboveTabs>
        <Button
          icon="microphone"
          label={t('home.test')}
          onPress={() => navigation.navigate('Picker', { purpose: 'test' })}
        />
      </Dock>
    </Screen>
  );
}

const styles = StyleSheet.create({
  notices: { paddingTop: space.lg, gap: space.sm },
  list: { paddingBottom: space.lg },
});
