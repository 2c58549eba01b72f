import type { Turn, Turns } from '../../app/routes';

/** Recite's params for several turns, one after another. */
export function reciteInTurn([first, ...queue]: readonly Turn[]): Turns {
  if (!first) throw new Error('There is nothing to recite.');
  return { ...first, queue };
}
