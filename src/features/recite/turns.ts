import type { Turn, Turns } from '../routes';

/** Recite's params for several turns in one sitting. */
export function reciteInTurn([first, ...queue]: readonly Turn[]): Turns {
  if (!first) throw new Error('There is nothing to recite.');
  return { ...first, queue };
}

export const turnsIn = ({ queue = [], startAtOnce: _, ...first }: Turns): Turn[] => [first, ...queue];
