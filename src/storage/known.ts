import { ayahAt, indexOfAyah } from '../quran';
import { replay, spreadKnown, type Day } from '../revision';
import { insertCards, schedule } from './cards';
import { anyOf, putRows } from './many-rows';
import type { Db } from './schema';
import { readSettings } from './settings';
import { usualPace } from './today';

/** Makes the ayahs with these indexes the ones that are known but untested. An ayah that has been recited is left as it is. */
export async function setKnown(trx: Db, indexes: readonly number[], today: Day): Promise<void> {
  const cards = await schedule(trx);
  const tested = new Set(cards.filter(({ lastReviewed }) => lastReviewed !== null).map(indexOfAyah));
  const before = await trx
    .selectFrom('known')
    .selectAll()
    .execute()
    .then((rows) => rows.filter(({ ayahIndex }) => !tested.has(ayahIndex)));
  const wanted = new Set(indexes.filter((index) => !tested.has(index)));

  // An addition spreads them all again, so that marking a juz at a time is no heavier than marking them together.
  let known = before.filter(({ ayahIndex }) => wanted.has(ayahIndex));
  if (known.length < wanted.size) {
    const ayahs = [...wanted].sort((a, b) => a - b).map(ayahAt);
    known = spreadKnown(ayahs, today, (await readSettings(trx)).planMinutes, await usualPace(trx, today));
  }

  await trx
    .deleteFrom('known')
    .where('ayahIndex', 'in', anyOf(before.map(({ ayahIndex }) => ayahIndex)))
    .execute();
  await putRows(trx, 'known', known);
  await trx.deleteFrom('card').where('lastReviewed', 'is', null).execute();
  await insertCards(trx, replay([], known));
}
