import { pronunciations } from '../quran';
import { VOWELS } from '../recognition';
import { SYMBOLS, type Moment } from './acoustics';
import type { Step } from './follower';

/** A sound is taken to be in a frame that gives it this probability. */
const PRESENT = 0.3;

const chanceOf = ({ exact }: Moment, sounds: string) =>
  [...sounds].reduce((sum, sound) => sum + Math.exp(exact[SYMBOLS.indexOf(sound)]!), 0);

/**
 * The probability that a word's last vowel is the text's. The words model says only where that vowel is, since it
 * knows the text and leans toward it. Undefined when there is no such vowel, or no endings model.
 */
export function endingChance({ said: { sounds, entry } }: Step, own: Moment[]): number | undefined {
  if (!own[0]?.vowels || entry === undefined) return undefined;
  const readings = pronunciations(entry).filter(({ lastVowel }) => lastVowel !== '');
  const ending = readings
    .flatMap(({ stem, joinedEnding, plainEnding }) =>
      [joinedEnding, plainEnding].filter((end) => sounds.endsWith(stem + end)),
    )
    .map((end) => /[aiuIU].*/.exec(end)?.[0])
    .find(Boolean);
  if (!ending) return undefined;

  // Tanwin puts sounds after the vowel, and one of them can be a helping vowel.
  const helpers = ending.slice(1).replace(/[^aiu]/g, '').length;
  const spoken = own.filter((moment) => chanceOf(moment, 'aiuAIU') > PRESENT);
  const peaks = spoken.filter((moment) => !spoken.includes(own[own.indexOf(moment) - 1]!));
  const vowel = peaks.at(-1 - helpers);
  const sinceVowel =
    vowel && own.slice(own.indexOf(vowel)).filter((moment) => chanceOf(moment, '_aiuAIU') < 1 - PRESENT);
  if (!vowel?.vowels || (ending.length === 1 && sinceVowel!.length > 0)) return undefined;
  const accepted = new Set(readings.map(({ lastVowel }) => VOWELS.indexOf(lastVowel[0]!)));
  return [...accepted].reduce((sum, column) => sum + Math.exp(vowel.vowels![column]!), 0);
}
