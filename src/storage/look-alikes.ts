import { sql } from 'kysely';
import { ayahAt, MAX_PASSAGE_AYAHS, type AyahIndex, type AyahRef } from '../quran';
import { OUTCOME } from '../revision';
import type { Db } from './schema';

/** Two ayahs that the user has slipped between. The latest slip was from one into the other. */
export interface LookAlikePair {
  from: AyahRef;
  into: AyahRef;
  slips: number;
}

/** Enough for one drill, in which both ayahs of each are asked. */
const MAX_PAIRS = 5;
const LATEST_SLIPS = 200;
const CLEAN_TIMES_TO_CLEAR = 3;

const counted = (db: Db) =>
  db
    .selectFrom('recitation')
    .innerJoin('result', 'result.recitationId', 'recitation.id')
    .where('counts', '=', 1)
    .orderBy('createdAt', 'desc')
    .orderBy('seq', 'desc');

async function isCleared(db: Db, index: AyahIndex): Promise<boolean> {
  const outcome = sql<string>`substr(outcomes, ${index} - startIndex + 1, 1)`;
  const latest = await counted(db)
    .select(outcome.as('outcome'))
    .where((eb) => eb.between('startIndex', index - MAX_PASSAGE_AYAHS + 1, index))
    .where(outcome, 'in', [OUTCOME.perfect, OUTCOME.mistake])
    .limit(CLEAN_TIMES_TO_CLEAR)
    .execute();
  return latest.filter((row) => row.outcome === OUTCOME.perfect).length === CLEAN_TIMES_TO_CLEAR;
}

/** The most recent first. */
export async function ownLookAlikes(db: Db): Promise<LookAlikePair[]> {
  const rows = await counted(db).select('drifts').where('drifts', '!=', '[]').limit(LATEST_SLIPS).execute();
  const pairs = new Map<string, { from: AyahIndex; into: AyahIndex; slips: number }>();
  for (const [from, into] of rows.flatMap(({ drifts }) => JSON.parse(drifts) as [AyahIndex, AyahIndex][])) {
    const key = `${Math.min(from, into)} ${Math.max(from, into)}`;
    const known = pairs.get(key) ?? { from, into, slips: 0 };
    pairs.set(key, { ...known, slips: known.slips + 1 });
  }
  const uncleared: LookAlikePair[] = [];
  for (const { from, into, slips } of pairs.values()) {
    if (uncleared.length === MAX_PAIRS) break;
    if (!(await isCleared(db, from))) uncleared.push({ from: ayahAt(from), into: ayahAt(into), slips });
  }
  return uncleared;
}
