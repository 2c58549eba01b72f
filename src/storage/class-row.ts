import { indexOfAyah, rangeOf, unitsOf, wordsAt, wordsIn, type AyahRef, type Mushaf } from '../quran';
import { addDays, PARTS, type Day, type DayWork, type Portion } from '../revision';
import { isLearnt } from '../revision/cards';
import { schedule } from './cards';
import { workFrom } from './plans/work';
import { regrade } from './regrade';
import type { Grader } from './results';
import type { Db } from './schema';
import { readSettings, type Settings } from './settings';

/** All of a day's portions of one part, taken together. */
export type PartOfDay = Pick<Portion, 'part' | 'passages' | 'status' | 'again'>;

/** What the class table shows of one pupil on one day. */
export interface ClassRow extends Pick<DayWork, 'kind' | 'dayOff'> {
  parts: PartOfDay[];
  /** In the day's recitations that count. Null if there are none. */
  mistakes: number | null;
  /** By the app or by a teacher. A portion that was only marked as done was not heard. */
  lastHeard: Day | null;
  /** Learnt, or ticked as known. A part of a juz counts by its words. */
  memorised: { ayahs: number; juz: number };
}

interface RowTools {
  grade: Grader;
  mushafOf(settings: Settings): Promise<Mushaf>;
}

function jointStatus(portions: readonly Portion[]): Portion['status'] {
  const statuses = [...new Set(portions.map(({ status }) => status))].filter((status) => status !== 'putOff');
  if (statuses.length <= 1) return statuses[0] ?? 'putOff';
  return statuses.includes('failed') ? 'failed' : 'begun';
}

const partsOf = ({ portions }: DayWork): PartOfDay[] =>
  PARTS.flatMap((part) => {
    const all = portions.filter((portion) => portion.part === part);
    const status = jointStatus(all);
    const own = all.filter((portion) => status === 'putOff' || portion.status !== 'putOff');
    const passages = own.flatMap((portion) => portion.passages);
    return passages.length > 0 ? { part, passages, status, again: own.some(({ again }) => again) } : [];
  });

function amountOf(ayahs: readonly AyahRef[], mushaf: Mushaf): ClassRow['memorised'] {
  const { holding, passage } = unitsOf(mushaf).juz;
  const wordsByJuz = new Map<number, number>();
  for (const ayah of ayahs) {
    const juz = holding(ayah.surah, ayah.ayah);
    wordsByJuz.set(juz, (wordsByJuz.get(juz) ?? 0) + wordsAt(indexOfAyah(ayah)));
  }
  const juz = [...wordsByJuz].reduce((sum, [number, words]) => sum + words / wordsIn(rangeOf(passage(number))), 0);
  return { ayahs: ayahs.length, juz };
}

/** The latest first. */
const daysHeard = (db: Db, until: Day, limit: number) =>
  db
    .selectFrom('recitation')
    .innerJoin('result', 'result.recitationId', 'recitation.id')
    .select(({ fn }) => ['day', fn.sum<number | null>('mistakes').filterWhere('counts', '=', 1).as('mistakes')])
    .where('heardBy', '!=', 'self')
    .where('day', '<=', until)
    .groupBy('day')
    .orderBy('day', 'desc')
    .limit(limit)
    .execute();

/** For so many days in a row. A day that is still to come is as it will be if nothing more is recited. */
export async function classRows(db: Db, from: Day, days: number, { grade, mushafOf }: RowTools): Promise<ClassRow[]> {
  // A profile that has not been opened since an upgrade still has the old version's results.
  await regrade(db, grade, () => undefined);
  const mushaf = await mushafOf(await readSettings(db));
  const memorised = amountOf((await schedule(db)).filter(isLearnt), mushaf);
  const heard = await daysHeard(db, addDays(from, days - 1), days);
  return (await workFrom(db, from, days, mushaf)).map((work, offset) => {
    const day = addDays(from, offset);
    const last = heard.find((each) => each.day <= day);
    return {
      kind: work.kind,
      dayOff: work.dayOff,
      parts: partsOf(work),
      mistakes: last?.day === day ? last.mistakes : null,
      lastHeard: last?.day ?? null,
      memorised,
    };
  });
}
