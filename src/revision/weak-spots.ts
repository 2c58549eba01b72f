import { indexOfAyah, wordKey, wordOfKey, type AyahIndex, type WordKey, type WordRef } from '../quran';
import { OUTCOME } from './cards';

/** A word is a weak spot from its second slip. */
const MIN_SLIPS = 2;
const CLEAN_TIMES_TO_CLEAR = 3;

/** One recitation, as weak spots see it. */
export interface Attempt {
  startIndex: AyahIndex;
  /** An OUTCOME for each ayah from `startIndex` on. */
  outcomes: string;
  /** The words that were wrong, missed, prompted or followed by an extra word. */
  slips: readonly WordRef[];
}

export interface WeakSpot extends WordRef {
  slips: number;
}

/** Counts slips word by word. A word is forgiven once it has been recited cleanly three times running. */
export class SlipTally {
  private readonly byAyah = new Map<AyahIndex, Map<WordKey, { slips: number; clean: number }>>();

  /** In the order in which they were made. */
  add({ startIndex, outcomes, slips }: Attempt): void {
    const slipped = new Map(slips.map((word) => [wordKey(word), indexOfAyah(word)]));
    for (let i = 0; i < outcomes.length; i++) {
      const words = this.byAyah.get(startIndex + i);
      if (!words || outcomes[i] === OUTCOME.unproven || outcomes[i] === OUTCOME.unreached) continue;
      for (const [key, word] of words) {
        if (!slipped.has(key) && ++word.clean === CLEAN_TIMES_TO_CLEAR) words.delete(key);
      }
    }
    for (const [key, index] of slipped) {
      // A prompt can lie past the place where the reciter chose to stop.
      if (index >= startIndex + outcomes.length) continue;
      const words = this.byAyah.get(index) ?? new Map<WordKey, { slips: number; clean: number }>();
      this.byAyah.set(index, words.set(key, { slips: (words.get(key)?.slips ?? 0) + 1, clean: 0 }));
    }
  }

  /** In the order of the mushaf. */
  weakSpots(): WeakSpot[] {
    return [...this.byAyah.values()]
      .flatMap((words) => [...words].filter(([, { slips }]) => slips >= MIN_SLIPS))
      .sort(([a], [b]) => a - b)
      .map(([key, { slips }]) => ({ ...wordOfKey(key), slips }));
  }
}
