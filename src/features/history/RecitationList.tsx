import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import type { SurahNumber } from '../../quran';
import { useAttempt, useMushaf, useServices } from '../../state/hooks';
import { useHistoryInfiniteQuery } from '../../state/queries';
import type { HistoryEntry } from '../../storage';
import { listContent } from '../../ui/Screen';
import { Confirm } from '../../ui/Sheet';
import { Unloaded } from '../common/Unloaded';
import { useDay } from '../common/use-day';
import { nameOfSpans } from '../recite/wording';
import { SwipeToDelete } from './SwipeToDelete';

interface Props {
  /** Lists only this surah's recitations. */
  surah?: SurahNumber;
  /** Above the rows, when there are any. */
  header: ReactElement;
  empty: ReactElement;
}

export function RecitationList({ surah, header, empty }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { library } = useServices();
  const mushaf = useMushaf();
  const attempt = useAttempt();
  const query = useHistoryInfiniteQuery({ surah });
  const recitations = useMemo(() => query.data?.pages.flat(), [query.data]);
  // Rows say "Today" and "Yesterday".
  const day = useDay();
  const [doomed, setDoomed] = useState<HistoryEntry>();

  if (!recitations) return <Unloaded query={query} />;
  return (
    <>
      <FlatList
        data={recitations}
        extraData={day}
        keyExtractor={({ id }) => id}
        contentContainerStyle={[listContent, { paddingHorizontal: 0 }]}
        ListHeaderComponent={recitations.length ? header : null}
        ListEmptyComponent={empty}
        onEndReached={() => query.hasNextPage && void query.fetchNextPage()}
        renderItem={({ item }) => (
          <SwipeToDelete
            recitation={item}
            onOpen={() => navigation.navigate('Result', { id: item.id })}
            onDelete={() => setDoomed(item)}
          />
        )}
      />
      {doomed && (
        <Confirm
          title={t('history.deleteTitle', { passage: nameOfSpans(doomed.spans, mushaf) })}
          message={t('history.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={() => attempt(library.deleteRecitation(doomed.id))}
          onClose={() => setDoomed(undefined)}
        />
      )}
    </>
  );
}
