import { indexOfAyah, inPassage, passagesOf, type Mushaf, type Passage } from '../../quran';
import { paceOf, plannedWork, spacedWork, type Day, type DayWork, type SpacedRequest } from '../../revision';
import { schedule } from '../cards';
import type { Db } from '../schema';
import { readSettings } from '../settings';
import { REACHED, REACHED_ANY } from './records';
import { setDays } from './replay';

const TAKES_FOR_PACE = 50;
/** Below this, words may have been left out, which would make the reciter seem quick. */
const FLUENT_SCORE = 80;
/** A few minutes' work. */
const MAX_WEAK_AYAHS = 10;

/** Seconds a word. Today's recitations are left out, so that the plan does not change while it is followed. */
export async function usualPace(db: Db, day: Day): Promise<number> {
  const latest = db
    .selectFrom('recitation')
    .innerJoin('result', 'result.recitationId', 'recitation.id')
    .select(['durationMs', ...REACHED])
    .where(REACHED_ANY)
    .where((eb) => eb.and({ counts: 1, heardBy: 'app' }))
    .where('day', '<', day)
    .where('score', '>=', FLUENT_SCORE)
    .orderBy('createdAt', 'desc');
  return paceOf(await latest.limit(TAKES_FOR_PACE).execute());
}

export async function spacedRequest(db: Db, day: Day, mushaf: Mushaf): Promise<SpacedRequest> {
  const { planMinutes: minutes, goal } = await readSettings(db);
  return { cards: await schedule(db), minutes, goal, mushaf, pace: await usualPace(db, day) };
}

/** For so many days in a row. A day that is still to come has what will be set if nothing more is recited. */
export async function workFrom(db: Db, from: Day, count: number, mushaf: Mushaf): Promise<DayWork[]> {
  const days = await setDays(db, from, count, mushaf);
  const isSpaced = ({ state }: (typeof days)[number]) => state.plan.kind === 'spaced';
  const request = days.some(isSpaced) ? await spacedRequest(db, from, mushaf) : null;
  const pace = request?.pace ?? (await usualPace(db, from));
  return days.map((set) => (request && isSpaced(set) ? spacedWork(set, request).work : plannedWork(set, pace)));
}

/** Ayahs that are due at the lowest step and are in none of the day's portions, those that have waited longest. */
export async function weakPassages(db: Db, day: Day, { portions }: DayWork, mushaf: Mushaf): Promise<Passage[]> {
  const set = portions.flatMap(({ passages }) => passages);
  const weak = await db
    .selectFrom('card')
    .select(['surah', 'ayah'])
    .where('step', '=', 0)
    .where('startedOn', 'is not', null)
    .where('dueDate', '<=', day)
    .orderBy('dueDate')
    .orderBy('surah')
    .orderBy('ayah')
    .execute();
  const offered = weak.filter((ayah) => !set.some((passage) => inPassage(passage, ayah))).slice(0, MAX_WEAK_AYAHS);
  return passagesOf(
    offered.sort((a, b) => indexOfAyah(a) - indexOfAyah(b)),
    mushaf,
  );
}
