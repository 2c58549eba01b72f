import { accepts, editDistance, mergeSimilar, SIMILAR_LETTERS } from '../../src/grading/modes';
import { pronounOf } from '../../src/grading/slips';
import { CONSONANTS, lettersAlone, pronunciations, type Pronunciation } from '../../src/quran';

export const usual = (entry: number): Pronunciation => pronunciations(entry)[0];

export const differsByOneLetter = (entry: number, other: number): boolean =>
  editDistance(mergeSimilar(lettersAlone(entry)), mergeSimilar(lettersAlone(other))) === 1 &&
  !accepts('medium', entry, lettersAlone(other));

const replaceAt = (text: string, index: number, letter: string) =>
  text.slice(0, index) + letter + text.slice(index + 1);

/** The word with one consonant changed, in every way that `others` allows. */
const respelt = (word: Pronunciation, others: (letter: string) => string): Pronunciation[] =>
  [...word.stem].flatMap((letter, i) =>
    [...others(letter)]
      .filter((other) => !word.stem.slice(Math.max(0, i - 1), i + 2).includes(other))
      .map((other) => ({ ...word, stem: replaceAt(word.stem, i, other) })),
  );

const groupOf = (letter: string) => SIMILAR_LETTERS.find((group) => group.includes(letter)) ?? '';

export const withSimilarLetter = (word: Pronunciation) => respelt(word, groupOf);

export const withOtherLetter = (word: Pronunciation) =>
  respelt(word, (letter) =>
    CONSONANTS.includes(letter) ? [...CONSONANTS].filter((other) => !groupOf(letter).includes(other)).join('') : '',
  );

export function withOtherPronoun(word: Pronunciation): Pronunciation[] {
  const { owner, isHa } = pronounOf(word) ?? {};
  const bare = { ...word, joinedEnding: '', pausalEnding: '', plainEnding: '', lastVowel: '' };
  if (owner && !isHa) return [{ ...bare, stem: `${owner}hA` }];
  const vowel = /[iIy]$/.test(owner ?? '') ? 'i' : 'u';
  const joinedEnding = /[aiu]$/.test(owner ?? '') ? vowel.toUpperCase() : vowel;
  return owner ? [{ ...bare, stem: `${owner}h`, joinedEnding, plainEnding: vowel, lastVowel: vowel }] : [];
}

export function withOtherEnding(word: Pronunciation): Pronunciation[] {
  const [vowel] = word.lastVowel;
  if (!vowel || !word.joinedEnding.includes(vowel)) return [];
  return [...'aiu'.replace(vowel, '')].map((other) => ({
    ...word,
    joinedEnding: word.joinedEnding.replace(vowel, other),
    plainEnding: word.plainEnding.replace(vowel, other),
    lastVowel: word.lastVowel.replace(vowel, other),
  }));
}
