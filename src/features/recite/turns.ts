import { passageAyahs, passagesOf, type Mushaf } from '../../quran';
import type { Portion } from '../../revision';
import type { Turn, Turns } from '../routes';

/** Recite's params for several turns in one sitting. */
export function reciteInTurn([first, ...queue]: readonly Turn[]): Turns {
  if (!first) throw new Error('There is nothing to recite.');
  return { ...first, queue };
}

/** What is left of them, as one sitting. A lesson is taught a surah at a time, and must fit one recording. */
export const recitePortions = (portions: readonly Pick<Portion, 'left' | 'lesson'>[], mushaf: Mushaf): Turns =>
  reciteInTurn(
    portions.flatMap(({ left, lesson }) =>
      (lesson ? passagesOf(left.flatMap(passageAyahs), mushaf) : left).map((passage) => ({ passage, lesson })),
    ),
  );

export const turnsIn = ({ queue = [], startAtOnce: _, ...first }: Turns): Turn[] => [first, ...queue];
