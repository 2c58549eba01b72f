/**
 * How unlikely each departure from the text is before anything is heard, in nats. The audio must favour a departure
 * by more than its cost.
 */
export const COSTS = {
  wrongWord: 17,
  /** Another word of the Quran, with one letter changed, added or dropped. */
  nearWord: 11,
  /** More than `wrongWord`, or a wrong word before a long silence would settle as an extra one. */
  extraWord: 17.1,
  /** One prefix or pronoun changed: the commonest slip of memory. */
  slip: 10,
  /** ها for ه or the reverse, weighed with no allowance for vowels. */
  pronoun: 5,
  /** Sounds that are no word of the Quran, which are more often an accent than a slip. */
  nonWord: 12,
  nonWordLetter: 3,
  /** A breath's first consonant is often faint or cut off, and then sounds like a hamza. */
  lostOnset: 3,
  /** One letter for a similar-sounding one. Only Hard marks it. */
  similarLetter: 3.5,
  /** Off the cost for each nat of likeness to another ayah, up to `mostLikeness`. */
  likeness: 0.5,
  mostLikeness: 20,
  /** Off the cost for each nat of a word's frequency. */
  frequency: 0.15,
  cheapest: 4,
  /** For a word with fewer letters than the text's, which is what a swallowed sound gives. */
  cheapestShorter: 9.5,

  skip: 10,
  skippedWord: 1.5,
  skipAyahs: 9,
  /** Far skips still grow, so that a refrain is followed to its nearest repeat. */
  skipDistance: 2,
  goBack: 12,
  goBackAfterBreath: 4,
  falseStart: 8,
  leavePassage: 6,
  wordAway: 0.3,
  /** Reciting only what lies around the passage. Dear, so that a look-alike nearby is taken as a drift. */
  missPassage: 18,
  aside: 2,
  asideMidPassage: 14,

  /** A sound's probability is never taken as lower than e to the minus this: the model can be sure and wrong. */
  floor: 16,
  /** The model drops sounds more often than it invents them, so silence is taken as this much less likely. */
  blank: 1.6,
  vowelForVowel: 3,
  vowelLength: 4.5,
  nearSound: 10.5,
  faintSound: 5,

  /** The audio counts in full at this clarity, falling to `leastTrust` at `murky`. */
  clear: 1,
  murky: 0.5,
  leastTrust: 0.58,
};
