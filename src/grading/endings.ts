import { pronunciations } from '../quran';
import { VOWELS } from '../recognition';
import { SYMBOLS, type Moment, type Moments } from './acoustics';
import type { Step } from './follower';

/** A sound is taken to be in a frame that gives it this probability. */
const PRESENT = 0.3;

/**
 * How far the words model may move the odds of the text's vowel. It leans toward the text, so its agreement says
 * little, and it can never clear a vowel that is plainly another. When it too hears another, that says more.
 */
const SECOND_OPINION = { least: 0.1, most: 3 };

const chanceOf = ({ exact }: Moment, sounds: string) =>
  [...sounds].reduce((sum, sound) => sum + Math.exp(exact[SYMBOLS.indexOf(sound)]!), 0);

/**
 * The probability that a word's last vowel is the text's. The words model says where that vowel is, and the endings
 * model which it is. Undefined when there is no such vowel, or no endings model.
 */
export function endingChance(
  { said: { sounds, entry }, firstFrame, lastFrame }: Step,
  moments: Moments,
): number | undefined {
  const own = moments.slice(firstFrame, lastFrame + 1);
  if (!own[0]?.vowels || entry === undefined) return undefined;
  const readings = pronunciations(entry).filter(({ lastVowel }) => lastVowel !== '');
  const ending = readings
    .flatMap(({ stem, joinedEnding, plainEnding, lastVowel }) =>
      [joinedEnding, plainEnding]
        .filter((end) => sounds.endsWith(stem + end))
        .map((end) => (lastVowel.endsWith('n') ? /[aiu].*/ : /[aiuIU]$/).exec(end)?.[0]),
    )
    .find(Boolean);
  if (!ending) return undefined;

  // Tanwin puts sounds after the vowel, and one of them can be a helping vowel.
  const helpers = ending.slice(1).replace(/[^aiu]/g, '').length;
  const isVowel = (moment: Moment | undefined) => !!moment && chanceOf(moment, 'aiuAIU') > PRESENT;
  const at = own.flatMap((moment, i) => (isVowel(moment) && !isVowel(own[i - 1]) ? i : [])).at(-1 - helpers);
  if (at === undefined) return undefined;
  const isLast = own.slice(at).every((moment) => chanceOf(moment, '_aiuAIU') > 1 - PRESENT);
  if (ending.length === 1 && !isLast) return undefined;

  // Where a vowel is reported wanders by a frame, so its neighbours have a say.
  const around = moments.slice(firstFrame + at - 1, firstFrame + at + 2);
  const weightOf = (vowel: string) =>
    Math.exp(around.reduce((sum, { vowels }) => sum + vowels![VOWELS.indexOf(vowel)]!, 0) / around.length);
  const total = (vowels: string[]) => vowels.reduce((sum, vowel) => sum + weightOf(vowel), 0);
  const accepted = [...new Set(readings.map(({ lastVowel }) => lastVowel[0]!))];
  const others = [...VOWELS].filter((vowel) => !accepted.includes(vowel));
  const inWords = (vowels: string[]) => chanceOf(own[at]!, vowels.map((vowel) => vowel + vowel.toUpperCase()).join(''));
  const opinion = Math.max(SECOND_OPINION.least, Math.min(SECOND_OPINION.most, inWords(accepted) / inWords(others)));
  return 1 / (1 + total(others) / (total(accepted) * opinion));
}
