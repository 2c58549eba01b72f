import { surahsOf } from '../quran';
import type { Day } from '../revision';
import { isLearnt } from '../revision/cards';
import type { Recitation } from './history';
import type { Library } from './library';

export interface PeriodRecord {
  /** Oldest first, with their marks. */
  recitations: Recitation[];
  /** Those that were first recited right, with no help, in the period. */
  ayahsLearnt: number;
}

/** Both days are included. */
export async function periodRecord(library: Library, from: Day, to: Day): Promise<PeriodRecord> {
  const recitations = await library.between(from, to);
  let ayahsLearnt = 0;
  for (const surah of new Set(recitations.flatMap(({ passage }) => surahsOf(passage)))) {
    const learnt = (await library.cards(surah)).filter(isLearnt);
    ayahsLearnt += learnt.filter(({ learntOn }) => learntOn !== null && learntOn >= from && learntOn <= to).length;
  }
  return { recitations, ayahsLearnt };
}
