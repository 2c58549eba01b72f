import { sql } from 'kysely';
import { groupMistakes } from '../grading';
import type { Choices, ClarityLevel, Graded, Mode } from '../grading/types';
import { passageAt, rangeOf, wholeSurah, type AyahRef, type Passage, type SurahNumber, type WordRef } from '../quran';
import { addDays, type Day } from '../revision';
import { gradeRecord, loadRecords, movesCards, recordOutcomes, type Grader } from './results';
import type { Db, HeardBy } from './schema';
import { readSettings } from './settings';

const PAGE_SIZE = 50;
const CHART_POINTS = 200;

export interface RecitationSummary {
  id: string;
  /** With `createdAt`, its place in the history. */
  seq: number;
  passage: Passage;
  createdAt: number;
  day: Day;
  durationMs: number;
  score: number;
  mistakes: number;
  clarityLevel: ClarityLevel;
  mode: Mode;
  /** It moves revision cards. */
  counts: boolean;
  hasAudio: boolean;
  heardBy: HeardBy;
}

export interface Recitation extends RecitationSummary {
  grade: Graded;
  choices: Choices;
  confirmed: boolean;
  interrupted: boolean;
  /** An OUTCOME for each ayah of the passage. */
  outcomes: string;
  assistedAyahs: AyahRef[];
  prompts: WordRef[];
}

export interface HistoryQuery {
  surah?: SurahNumber;
  /** The last row of the page before. */
  before?: Pick<RecitationSummary, 'createdAt' | 'seq'>;
  limit?: number;
}

export interface ScorePoint {
  id: string;
  createdAt: number;
  score: number;
}

function touching(surah: SurahNumber) {
  const { startIndex, endIndex } = rangeOf(wholeSurah(surah));
  return sql<boolean>`startIndex <= ${endIndex} and endIndex >= ${startIndex}`;
}

/** Filters by local day. The wider bound on `createdAt` is there only so that SQLite can use that index. */
export const madeBetween = (from: Day, to: Day) =>
  sql<boolean>`createdAt between ${Date.parse(addDays(from, -1))} and ${Date.parse(addDays(to, 2))}
    and day between ${from} and ${to}`;

const newestFirst = (db: Db) =>
  db
    .selectFrom('recitation')
    .innerJoin('result', 'result.recitationId', 'recitation.id')
    .orderBy('createdAt', 'desc')
    .orderBy('seq', 'desc');

export const summaries = (db: Db) =>
  newestFirst(db)
    .select(['id', 'seq', 'startIndex', 'createdAt', 'day', 'durationMs', 'audioBytes', 'heardBy'])
    .select(['mode', 'score', 'mistakes', 'clarityLevel', 'outcomes', 'counts']);

type SummaryRow = Awaited<ReturnType<ReturnType<typeof summaries>['executeTakeFirstOrThrow']>>;

export function toSummary({ startIndex, outcomes, counts, audioBytes, ...rest }: SummaryRow): RecitationSummary {
  const passage = passageAt({ startIndex, endIndex: startIndex + outcomes.length - 1 });
  return { ...rest, passage, counts: counts === 1, hasAudio: audioBytes !== null };
}

export function summariesPage(db: Db, { surah, before, limit = PAGE_SIZE }: HistoryQuery) {
  let query = summaries(db).limit(limit);
  if (surah !== undefined) query = query.where(touching(surah));
  if (before)
    query = query.where((eb) => eb(eb.refTuple('createdAt', 'seq'), '<', eb.tuple(before.createdAt, before.seq)));
  return query;
}

export async function history(db: Db, query: HistoryQuery): Promise<RecitationSummary[]> {
  return (await summariesPage(db, query).execute()).map(toSummary);
}

export async function scores(db: Db, surah: SurahNumber): Promise<ScorePoint[]> {
  const latest = newestFirst(db)
    .select(['id', 'createdAt', 'score'])
    .where(touching(surah))
    .where('counts', '=', 1)
    .where('heardBy', '!=', 'self')
    .limit(CHART_POINTS);
  return (await latest.execute()).reverse();
}

/** Marks are not stored. They are graded afresh, so this is right even before a re-grade has reached it. */
export async function recitation(db: Db, grade: Grader, id: string): Promise<Recitation | null> {
  const row = await summaries(db).select('prompts').where('id', '=', id).executeTakeFirst();
  const [record] = await loadRecords(db, [id]);
  if (!row || !record) return null;
  const { mode } = await readSettings(db);
  const graded = gradeRecord(grade, record, mode);
  return {
    ...toSummary(row),
    passage: graded.passage,
    score: graded.score,
    mistakes: groupMistakes(graded).length,
    clarityLevel: graded.clarityLevel,
    mode,
    counts: movesCards(graded, record.confirmed),
    grade: graded,
    choices: record.choices,
    confirmed: record.confirmed,
    interrupted: record.interrupted,
    outcomes: recordOutcomes(record, graded).outcomes,
    assistedAyahs: record.assistedAyahs,
    prompts: JSON.parse(row.prompts) as WordRef[],
  };
}

/** Oldest first, with their marks. Both days are included. */
export async function recitationsBetween(db: Db, grade: Grader, from: Day, to: Day): Promise<Recitation[]> {
  const rows = await db
    .selectFrom('recitation')
    .select('id')
    .where(madeBetween(from, to))
    .orderBy('createdAt')
    .orderBy('seq')
    .execute();
  const found: (Recitation | null)[] = [];
  for (const { id } of rows) found.push(await recitation(db, grade, id));
  return found.filter((each) => each !== null);
}
