import { wordOfKey, type WordKey, type WordRef } from '../quran';
import { SlipTally, type WeakSpot } from '../revision';
import type { Db } from './schema';

/** Rows a page: few enough for the screen to update between pages. */
const AT_ONCE = 200;

export async function weakSpots(db: Db): Promise<WeakSpot[]> {
  const tally = new SlipTally();
  const attempts = db
    .selectFrom('recitation')
    .innerJoin('result', 'result.recitationId', 'recitation.id')
    .select(['createdAt', 'seq', 'startIndex', 'outcomes', 'slips', 'prompts'])
    .where('counts', '=', 1)
    .orderBy('createdAt')
    .orderBy('seq')
    .limit(AT_ONCE);
  for (let page = await attempts.execute(); ;) {
    for (const { startIndex, outcomes, slips, prompts } of page) {
      const marked = (JSON.parse(slips) as WordKey[]).map(wordOfKey);
      tally.add({ startIndex, outcomes, slips: [...marked, ...(JSON.parse(prompts) as WordRef[])] });
    }
    const last = page[AT_ONCE - 1];
    if (!last) return tally.weakSpots();
    page = await attempts
      .where((eb) => eb(eb.refTuple('createdAt', 'seq'), '>', eb.tuple(last.createdAt, last.seq)))
      .execute();
  }
}
