import { concordance, formsOf, lettersOf, spell, type Form } from '../quran';
import { fit, freelyHeard, type Moment } from './acoustics';
import { COSTS } from './costs';
import type { Expectations } from './expectations';
import type { Step } from './follower';
import { editDistance, mergeSimilar, SIMILAR_LETTERS } from './modes';
import { slipsOf } from './slips';

/** A departure is believed when the audio's `gain` for it, over the text, outweighs its `cost`. Both are in nats. */
export interface Weighing {
  gain: number;
  cost: number;
}

export interface Rival {
  letters: string;
  spelling: string;
  /** Its number in the concordance, if it is a word of the Quran. */
  word?: number;
  /** The text gets the benefit of whichever favours it most. */
  weighings: Weighing[];
}

/** A stretch of audio between two neighbours, whose own words take up its edges. */
export class Stretch {
  private readonly frames: Float32Array[];
  private readonly before: string[][];
  private readonly after: string[][];

  constructor(
    moments: Moment[],
    before: Step | undefined,
    after: Step | undefined,
    scores: 'meant' | 'exact' = 'meant',
  ) {
    this.frames = moments.map((moment) => moment[scores]);
    this.before = before ? [soundsOfStep(before)] : [];
    this.after = after ? [soundsOfStep(after)] : [];
  }

  fit(words: string[][]): number {
    return fit(this.frames, [...this.before, ...words, ...this.after]);
  }
}

export const soundsOfEntry = (entry: number): string[] => formsOf(entry).map(({ sounds }) => sounds);

export const soundsOfStep = ({ kind, said }: Step): string[] =>
  kind === 'text' ? soundsOfEntry(said.entry) : [said.sounds];

export function lexiconRival({ said }: Step, weighing: Weighing): Rival {
  const quran = concordance();
  return {
    letters: said.letters,
    spelling: quran.spelling(said.entry),
    word: quran.wordOf(said.entry),
    weighings: [weighing],
  };
}

const inventedRival = ({ sounds, letters }: Form, weighing: Weighing): Rival => ({
  letters,
  spelling: spell(sounds),
  weighings: [weighing],
});

const strongest = (rivals: Rival[]): Rival | undefined => {
  const margin = ({ weighings: [first] }: Rival) => first!.gain - first!.cost;
  return rivals.filter((rival) => margin(rival) > -1).sort((a, b) => margin(b) - margin(a))[0];
};

/** The lexicon holds only the Quran's words. This weighs a word that passed against slips and sounds outside it. */
export function rivalOutsideLexicon(
  step: Step,
  own: Moment[],
  stretch: Stretch,
  expect: Expectations,
): Rival | undefined {
  const { said, position } = step;
  // The long vowel of "lahū" is not a letter.
  const sounds = freelyHeard(own).replace(/h[UI]$/, (ending) => ending.toLowerCase());
  const heard = { sounds, letters: lettersOf(sounds) };
  if (heard.letters === '' || !expect.differs(position, heard)) return undefined;
  const edits = editDistance(mergeSimilar(heard.letters), mergeSimilar(lettersOf(said.sounds)));
  const text = stretch.fit([soundsOfStep(step)]);
  const weigh = (form: Form, cost: number) => inventedRival(form, { gain: stretch.fit([[form.sounds]]) - text, cost });
  const nearer = ({ letters }: Form) => editDistance(mergeSimilar(heard.letters), mergeSimilar(letters)) < edits;
  const slips = slipsOf(said.sounds).filter((slip) => nearer(slip) && expect.differs(position, slip));
  return strongest([
    weigh(heard, COSTS.nonWord + COSTS.nonWordLetter * (edits - 1)),
    ...slips.map((slip) => weigh(slip, COSTS.slip)),
  ]);
}

/** Following hears no difference within a group of similar letters. This listens for it, for Hard. */
export function rivalWithSimilarLetter(step: Step, own: Moment[], exact: () => Stretch): Rival | undefined {
  const { sounds, letters } = step.said;
  const heard = freelyHeard(own);
  const swaps = [...sounds].flatMap((sound, i) =>
    [...(SIMILAR_LETTERS.find((group) => group.includes(sound)) ?? '')]
      .filter((other) => other !== sound && heard.includes(other))
      .map((other) => ({
        sounds: sounds.slice(0, i) + other + sounds.slice(i + 1),
        letters: letters.replace(sound, other),
      })),
  );
  if (swaps.length === 0) return undefined;
  const stretch = exact();
  const text = stretch.fit([soundsOfStep(step)]);
  return strongest(
    swaps.map((swap) => inventedRival(swap, { gain: stretch.fit([[swap.sounds]]) - text, cost: COSTS.similarLetter })),
  );
}

/** The probability of the text. The murkier the take, the less its audio counts against what was expected. */
export function textChance({ weighings }: Rival, clarity: number): number {
  const clearness = Math.max(0, Math.min(1, (clarity - COSTS.murky) / (COSTS.clear - COSTS.murky)));
  const trust = COSTS.leastTrust + (1 - COSTS.leastTrust) * clearness;
  const odds = Math.max(...weighings.map(({ gain, cost }) => cost - trust * gain));
  return Math.round(1000 / (1 + Math.exp(-odds))) / 1000;
}
