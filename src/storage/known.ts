import { localDay } from '../platform/local-time';
import { ayahAt, indexOfAyah, MADINAH, runsOf, splitRange, type AyahIndex } from '../quran';
import { replay, spreadKnown, type Day, type KnownAyah } from '../revision';
import { insertCards, replayPassage, schedule } from './cards';
import { anyOf, putRows } from './many-rows';
import { usualPace } from './plans/work';
import type { Db } from './schema';
import { readSettings } from './settings';

/** In the order of the mushaf. */
export const knownAyahs = (db: Db): Promise<KnownAyah[]> =>
  db.selectFrom('known').selectAll().orderBy('ayahIndex').execute();

/** For each ayah that has been recited, the day on which it last was. */
async function lastRecited(db: Db): Promise<Map<AyahIndex, Day>> {
  const days = new Map<AyahIndex, Day>();
  for (const card of await schedule(db)) if (card.lastReviewed !== null) days.set(indexOfAyah(card), card.lastReviewed);
  return days;
}

/** Gives every known ayah that is still untested a new day for its first test. With `onlySooner`, none is put off. */
export async function spreadFirstTests(trx: Db, today: Day, { onlySooner = false } = {}): Promise<void> {
  const recited = await lastRecited(trx);
  const untested = (await knownAyahs(trx)).filter(({ ayahIndex }) => !recited.has(ayahIndex));
  const ayahs = untested.map(({ ayahIndex }) => ayahAt(ayahIndex));
  const spread = spreadKnown(ayahs, today, (await readSettings(trx)).planMinutes, await usualPace(trx, today));
  const known = untested.map((tick, i) => {
    const { dueDate } = spread[i]!;
    return onlySooner && tick.dueDate < dueDate ? tick : { ...tick, dueDate };
  });
  await putRows(trx, 'known', known);
  await insertCards(trx, replay([], known));
}

/**
 * Makes the ayahs with these indexes the ones that are ticked. A tick is stored for a recited ayah too, so that it
 * outlives the recitation. One that later recitations have built on is never taken back.
 */
export async function setKnown(trx: Db, indexes: readonly AyahIndex[], now: number): Promise<void> {
  const today = localDay(now);
  const recited = await lastRecited(trx);
  const before = await knownAyahs(trx);
  const [wanted, ticked] = [new Set(indexes), new Set(before.map(({ ayahIndex }) => ayahIndex))];
  const added = [...wanted].filter((index) => !ticked.has(index));
  const removed = before
    .filter(({ ayahIndex, tickedAt }) => !wanted.has(ayahIndex) && (recited.get(ayahIndex) ?? '') <= localDay(tickedAt))
    .map(({ ayahIndex }) => ayahIndex);

  await trx.deleteFrom('known').where('ayahIndex', 'in', anyOf(removed)).execute();
  await putRows(
    trx,
    'known',
    added.map((ayahIndex) => ({
      ayahIndex,
      dueDate: today,
      addedOn: today,
      tickedAt: recited.has(ayahIndex) ? now : 0,
    })),
  );
  const changed = [...removed, ...added.filter((index) => recited.has(index))].sort((a, b) => a - b);
  for (const range of runsOf(changed.map(ayahAt)).flatMap((run) => splitRange(run, MADINAH)))
    await replayPassage(trx, range);
  // An addition spreads them all again, so that marking a juz at a time is no heavier than marking them together.
  if (added.some((index) => !recited.has(index))) await spreadFirstTests(trx, today);
}
