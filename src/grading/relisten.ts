import { concordance, formsOf, lettersOf, pronunciations, spell } from '../quran';
import { fit, type Moment } from './acoustics';
import { COSTS } from './costs';
import type { Step } from './follower';
import { editDistance, mergeSimilar, SIMILAR_LETTERS } from './modes';
import { pronounOf } from './slips';
import type { Utterance } from './sound-tree';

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

export const soundsOfStep = ({ kind, said: { sounds, entry } }: Step): string[] =>
  kind === 'text' && entry !== undefined ? soundsOfEntry(entry) : [sounds];

export function rivalOf({ sounds, letters, entry }: Utterance, weighing: Weighing): Rival {
  if (entry === undefined) return { letters, spelling: spell(sounds), weighings: [weighing] };
  const quran = concordance();
  return { letters, spelling: quran.spelling(entry), word: quran.wordOf(entry), weighings: [weighing] };
}

/** How much better another word fits than the text, once the text is allowed what a correct reciter may sound like. */
export function gainOverText(stretch: Stretch, said: Utterance, text: string[][], startsBreath: boolean): number {
  // The lexicon holds words with their last vowel shortened, as before "al", and the text's word may have no such form.
  const isShortened = /[AIU]$/.test(said.letters) && /[aiu]$/.test(said.sounds);
  const shorten = (sounds: string) => sounds.replace(/[AIU]$/, (vowel) => vowel.toLowerCase());
  const words = isShortened ? text.map((forms) => [...forms, ...forms.map(shorten)]) : text;
  // Not و or ف, since dropping those is a common slip.
  const loseOnset = (sounds: string) => sounds.replace(/^[^wf]/, '2');
  const withoutOnset = startsBreath ? stretch.fit(words.map((forms) => forms.map(loseOnset))) : -Infinity;
  return stretch.fit([[said.sounds]]) - Math.max(stretch.fit(words), withoutOnset - COSTS.lostOnset);
}

const strongest = (rivals: Rival[]): Rival | undefined => {
  const margin = ({ weighings: [first] }: Rival) => first!.gain - first!.cost;
  return rivals.filter((rival) => margin(rival) > -1).sort((a, b) => margin(b) - margin(a))[0];
};

/** Following knows only words. This weighs a word that passed against the sounds as they were heard. */
export function rivalNonWord(step: Step, heard: string, around: () => Stretch): Rival | undefined {
  // The long vowel of "lahū" is not a letter.
  const sounds = heard.replace(/h[UI]$/, (ending) => ending.toLowerCase());
  const letters = lettersOf(sounds);
  const edits = editDistance(mergeSimilar(letters), mergeSimilar(lettersOf(step.said.sounds)));
  if (letters === '' || edits === 0) return undefined;
  const stretch = around();
  const gain = stretch.fit([[sounds]]) - stretch.fit([soundsOfStep(step)]);
  return strongest([rivalOf({ sounds, letters }, { gain, cost: COSTS.nonWord + COSTS.nonWordLetter * (edits - 1) })]);
}

/** Following forgives one short vowel for another, and that is most of what tells ها from ه. This listens for it. */
export function rivalWithOtherPronoun(entry: number, exact: () => Stretch): Rival | undefined {
  const word = pronunciations(entry)[0]!;
  const pronoun = pronounOf(word);
  if (!pronoun) return undefined;
  const owner = word.startingOnset + pronoun.owner;
  const [endings, letters] = pronoun.isHa ? [['h', 'hu', 'hi', 'hU', 'hI'], 'h'] : [['hA'], 'hA'];
  const stretch = exact();
  const gain = stretch.fit([endings.map((ending) => owner + ending)]) - stretch.fit([soundsOfEntry(entry)]);
  const said = { sounds: owner + letters, letters: lettersOf(owner + letters) };
  return strongest([rivalOf(said, { gain, cost: COSTS.pronoun })]);
}

function withLetter(letters: string, old: string, letter: string, occurrence: number): string {
  let seen = 0;
  return letters.replaceAll(old, () => (++seen === occurrence ? letter : old));
}

/** Following hears no difference within a group of similar letters. This listens for it, for Hard. */
export function rivalWithSimilarLetter(step: Step, heard: string, exact: () => Stretch): Rival | undefined {
  const { sounds, letters } = step.said;
  const swaps = [...sounds].flatMap((sound, i) =>
    [...(SIMILAR_LETTERS.find((group) => group.includes(sound)) ?? '')]
      .filter((other) => other !== sound && heard.includes(other))
      .map((other) => ({
        sounds: sounds.slice(0, i) + other + sounds.slice(i + 1),
        letters: withLetter(letters, sound, other, sounds.slice(0, i).split(sound).length),
      })),
  );
  if (swaps.length === 0) return undefined;
  const stretch = exact();
  const text = stretch.fit([soundsOfStep(step)]);
  return strongest(
    swaps.map((swap) => rivalOf(swap, { gain: stretch.fit([[swap.sounds]]) - text, cost: COSTS.similarLetter })),
  );
}

/** The probability that the text was said, and not the rival. */
export function textChance(weighings: Weighing[], trust: number): number {
  const odds = Math.max(...weighings.map(({ gain, cost }) => cost - trust * gain));
  return Math.round(1000 / (1 + Math.exp(-odds))) / 1000;
}
