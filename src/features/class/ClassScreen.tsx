import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { pair, shortDate } from '../../i18n/format';
import type { ClassDay } from '../../services/class-table';
import { useAttempt, useMushaf, useServices } from '../../state/hooks';
import { useClassQuery } from '../../state/queries';
import { Button, TextButton } from '../../ui/Button';
import { Message } from '../../ui/Message';
import { Notice } from '../../ui/Notice';
import { Body, Dock, Header, listContent, Screen } from '../../ui/Screen';
import { space, wideColumn } from '../../ui/theme';
import { JobProgress } from '../backup/JobProgress';
import { Unloaded } from '../common/Unloaded';
import { useDay } from '../common/use-day';
import { useProfileSearch } from '../profiles/use-profile-search';
import { useProfiles } from '../profiles/use-profiles';
import type { ScreenProps } from '../routes';
import { ClassActions } from './ClassActions';
import { sorted, type Order, type Pupil } from './columns';
import { Headings } from './Headings';
import { PupilRow } from './PupilRow';
import { useIsWide } from './table-layout';

function Table({ day, pupils, waiting, failure }: ClassDay) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { household, classTable } = useServices();
  const attempt = useAttempt();
  const mushaf = useMushaf();
  const wide = useIsWide();
  const { found, searchBar, nobodyFound } = useProfileSearch();
  const [order, setOrder] = useState<Order>({ by: 'name', reversed: false });
  const list = useRef<FlatList<Pupil>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [order]);

  const rows = new Map(pupils.map(({ profile, row }) => [profile.id, row]));
  const shown = sorted(
    found.map((profile) => ({ ...profile, row: rows.get(profile.id) ?? null })),
    order,
  );
  const open = useCallback(
    (id: string) => attempt(household.switchTo(id).then(() => navigation.navigate('Pupil', { id }))),
    [attempt, household, navigation],
  );
  const placeholder = t(failure && waiting === 0 ? 'common.couldNotLoad' : 'common.loading');

  return (
    <>
      <View style={[wideColumn, styles.search]}>{searchBar}</View>
      {(waiting > 0 || failure) && (
        <View style={[wideColumn, styles.notices]}>
          {waiting > 0 && (
            <JobProgress label={t('class.reading')} done={Math.floor(100 * (1 - waiting / pupils.length))} />
          )}
          {failure && (
            <Notice
              problem
              message={t('class.unread', { reason: t(`failure.${failure}`) })}
              actions={[{ label: t('common.retry'), onPress: () => classTable.retry() }]}
            />
          )}
        </View>
      )}
      <Headings order={order} onSort={setOrder} />
      <FlatList
        ref={list}
        // Rows say "Today" and "Yesterday".
        key={day}
        data={shown}
        initialNumToRender={wide ? 12 : 6}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[listContent, wideColumn]}
        ListEmptyComponent={nobodyFound}
        renderItem={({ item }) => (
          <PupilRow {...item} wide={wide} mushaf={mushaf} placeholder={placeholder} onOpen={open} />
        )}
      />
      <Dock>
        <Button icon="voice" label={t('notes.title')} onPress={() => navigation.navigate('Notes')} />
        <ClassActions day={day} pupils={shown} complete={waiting === 0} />
      </Dock>
    </>
  );
}

function NoPupils() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <Body>
        <Message icon="teacher" title={t('class.empty')} detail={t('class.emptyDetail')} />
      </Body>
      <Dock>
        <Button icon="plus" label={t('class.add')} onPress={() => navigation.navigate('AddPupils')} />
        <TextButton icon="voice" label={t('notes.title')} onPress={() => navigation.navigate('Notes')} />
      </Dock>
    </>
  );
}

export function ClassScreen({ navigation }: ScreenProps<'Class'>) {
  const { t } = useTranslation();
  const { profiles, current } = useProfiles();
  const hasPupils = profiles.length > 1 || current.name !== '';
  const query = useClassQuery(useDay(), { skip: !hasPupils });
  const table = query.currentData;
  const heard = table?.pupils.filter(({ row }) => row?.lastHeard === table.day).length ?? 0;
  const subtitle =
    table?.waiting === 0
      ? pair(shortDate(table.day), t('class.heardToday', { heard, total: table.pupils.length }))
      : undefined;
  return (
    <Screen>
      <Header wide title={t('class.title')} subtitle={subtitle} onBack={navigation.goBack} />
      {!hasPupils ? <NoPupils /> : table ? <Table {...table} /> : <Unloaded query={query} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { flexDirection: 'row' },
  notices: { paddingHorizontal: space.gutter, gap: space.sm },
});
