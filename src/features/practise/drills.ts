import type { Turn } from '../../app/routes';
import type { Mark } from '../../grading/types';
import { ayahAt, indexOfAyah, passagesOf } from '../../quran';
import type { WeakSpot } from '../../revision';

/** Short enough for one sitting. */
const DRILL_AYAHS = 10;

const turnsOf = (indexes: Iterable<number>): Turn[] =>
  passagesOf([...indexes].sort((a, b) => a - b).map(ayahAt)).map((passage) => ({ passage }));

/** Only the ayahs that had a mistake. Neighbours are recited together. */
export const fixesOf = (marks: readonly Mark[]): Turn[] =>
  turnsOf(new Set(marks.filter(({ type }) => type !== 'ok').map(indexOfAyah)));

/** The ayahs with the worst words. A skipped ayah counts as one bad word, not as many. */
export function drillOf(spots: readonly WeakSpot[]): Turn[] {
  const worstFirst = [...spots].sort((a, b) => b.slips - a.slips);
  return turnsOf([...new Set(worstFirst.map(indexOfAyah))].slice(0, DRILL_AYAHS));
}
