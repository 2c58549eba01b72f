import type { Dispatch } from '@reduxjs/toolkit';
import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import { failureCode, type FailureCode } from '../platform/failure';
import type { AyahRef, SurahNumber } from '../quran';
import type { Day } from '../revision';
import type { Services } from '../services';
import type { ClassDay } from '../services/class-table';
import type { HistoryEntry, Library } from '../storage';
import { periodRecord } from '../storage/period';

const HISTORY_PAGE = 50;

type Read<Result = unknown> = (services: Services) => Promise<Result>;

const readServices: BaseQueryFn<Read, unknown, FailureCode> = async (read, { extra }) => {
  try {
    return { data: await read(extra as Services) };
  } catch (error) {
    return { error: failureCode(error) };
  }
};

const readToday = ({ library, texts }: Services) => library.today(texts.current.mushaf);

async function readPlan(library: Library) {
  const { mushaf, countBasmala } = library.settings;
  return { choice: await library.plan(), reading: { mushaf, countBasmala } };
}

/** What screens read. Each query is run again whenever the library changes. */
export const queries = createApi({
  reducerPath: 'queries',
  baseQuery: readServices,
  tagTypes: ['library', 'class'],
  endpoints(build) {
    const queryBy = <Result, Arg>(read: (services: Services, arg: Arg) => Promise<Result>) =>
      build.query<Result, Arg>({ query: (arg: Arg) => (services) => read(services, arg), providesTags: ['library'] });
    const query = <Result>(read: Read<Result>) => queryBy<Result, void>(read);

    return {
      today: query(readToday),
      lastPlans: query(({ library }) => library.lastPlans()),
      logDrafts: query(({ library }) => library.logbook.drafts()),
      unfinished: query(({ sittings }) => sittings.unfinished()),
      result: queryBy(async ({ library: { sittings } }, id: string) => ({
        parts: await sittings.parts(id),
        isUnfinished: (await sittings.paused()).some((paused) => paused.id === id),
      })),
      progress: query(async ({ library }) => {
        const [levels, milestones, recent] = await Promise.all([
          library.levels(),
          library.milestones(),
          library.history({ limit: 20 }),
        ]);
        return { levels, milestones, recentSurahs: [...new Set(recent.map(({ passage }) => passage.start.surah))] };
      }),
      known: query(async ({ library }) => ({ levels: await library.levels(), known: await library.known() })),
      scores: queryBy(({ library }, surah: SurahNumber) => library.scores(surah)),
      weakSpots: query(({ library }) => library.weakSpots()),
      ayahHistory: queryBy(({ library }, ayah: AyahRef) => library.ayahHistory(ayah)),
      bookmarks: query(({ library }) => library.bookmarks()),
      lookAlikes: query(({ library }) => library.lookAlikes()),
      space: query(({ library }) => library.space()),
      report: queryBy(async ({ library }, { from, to }: { from: Day; to: Day }) =>
        // Frozen, which spares the store from freezing each mark of a whole term.
        Object.freeze(await periodRecord(library, from, to)),
      ),
      // Each day and each pupil has an entry of its own, so that a screen never starts out with another's.
      class: build.query<ClassDay, Day>({
        query: () => (services) => services.classTable.today(),
        providesTags: ['library', 'class'],
      }),
      pupilToday: queryBy((services, _: { id: string; day: Day }) => readToday(services)),
      planOf: queryBy(({ household }, id: string) => household.withLibrary(id, readPlan, { readOnly: true })),
      roomLeft: query(({ household }) => household.roomLeft()),
      history: build.infiniteQuery<HistoryEntry[], { surah?: SurahNumber }, HistoryEntry | null>({
        infiniteQueryOptions: {
          initialPageParam: null,
          getNextPageParam: (page) => page[HISTORY_PAGE - 1],
        },
        query:
          ({ queryArg, pageParam }) =>
          ({ library }) =>
            library.sittings.history({ ...queryArg, before: pageParam ?? undefined, limit: HISTORY_PAGE }),
        providesTags: ['library'],
      }),
      packsListed: build.query<boolean, void>({
        query:
          () =>
          ({ packs }) =>
            packs.refresh().then(() => true),
      }),
      manifestRead: build.query<boolean, void>({
        query:
          () =>
          ({ models }) =>
            models.refresh().then(() => true),
      }),
    };
  },
});

/** These can take seconds with 200 profiles, and no query is run again while another of its own API is under way. */
export const everyProfileQueries = createApi({
  reducerPath: 'everyProfileQueries',
  baseQuery: readServices,
  tagTypes: ['library'],
  endpoints(build) {
    const query = <Result>(read: Read<Result>) =>
      build.query<Result, void>({ query: () => read, providesTags: ['library'] });
    return {
      lastPlans: query(({ library }) => library.lastPlans()),
      logDrafts: query(({ library }) => library.logbook.drafts()),
      evictionRisk: query(({ evictionGuard }) => evictionGuard.risk()),
      totals: query(({ household }) => household.totals()),
    };
  },
});

export const refreshQueries = () => (dispatch: Dispatch) => {
  for (const { util } of [queries, everyProfileQueries]) dispatch(util.invalidateTags(['library']));
};

export const { useEvictionRiskQuery, useTotalsQuery } = everyProfileQueries;

export const {
  useAyahHistoryQuery,
  useBookmarksQuery,
  useClassQuery,
  useHistoryInfiniteQuery,
  useKnownQuery,
  useLastPlansQuery,
  useLogDraftsQuery,
  useLookAlikesQuery,
  useManifestReadQuery,
  usePacksListedQuery,
  usePlanOfQuery,
  useProgressQuery,
  usePupilTodayQuery,
  useReportQuery,
  useResultQuery,
  useRoomLeftQuery,
  useScoresQuery,
  useSpaceQuery,
  useTodayQuery,
  useUnfinishedQuery,
  useWeakSpotsQuery,
} = queries;
