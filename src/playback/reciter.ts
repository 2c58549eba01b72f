import { DEFAULT_RECITER, RECITER_IDS, type ReciterId } from '../media/reciters';
import type { Settings } from '../storage';

/** The default one, unless the profile has chosen another that this version knows. */
export const reciterOf = ({ reciter }: Settings): ReciterId =>
  RECITER_IDS.find((id) => id === reciter) ?? DEFAULT_RECITER;
