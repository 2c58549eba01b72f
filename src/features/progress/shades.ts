import { countWithCards, type Tally } from '../../revision';

/** Rounded down, so that 100 means all of it. */
export const masteredPercent = ({ mastered, ayahs }: Tally) => Math.floor((100 * mastered) / ayahs);

/** From the palest to the deepest. Each is drawn over the one before, up to its share of the whole. */
export const SHADES = [
  {
    name: 'untested',
    colour: 'giltSoft',
    share: (counts: Tally) => countWithCards(counts) / counts.ayahs,
  },
  {
    name: 'started',
    colour: 'accentSoft',
    share: ({ mastered, revising, ayahs }: Tally) => (mastered + revising) / ayahs,
  },
  { name: 'mastered', colour: 'accent', share: ({ mastered, ayahs }: Tally) => mastered / ayahs },
] as const;
