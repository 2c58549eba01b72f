// Ways to change the word that is expected, so that a correct recording holds a slip.
import { SIMILAR_LETTERS } from '../../src/grading/verdict/modes';
import { CONSONANTS, pronunciations, type Pronunciation } from '../../src/quran';
import table from '../../src/quran/data/pronunciation.json';

export const usual = (entry: number): Pronunciation => pronunciations(entry)[0]!;

/** The word joins the pronunciation table in this process only. */
export const newEntry = (word: Pronunciation): number => table.entries.push(Object.values(word).join()) - 1;

/** The word with one sound of its stem changed, in every way that `others` allows. */
const respelt = (word: Pronunciation, others: (sound: string) => string): Pronunciation[] =>
  [...word.stem].flatMap((sound, i) =>
    [...others(sound)]
      .filter((other) => !word.stem.slice(Math.max(0, i - 1), i + 2).includes(other))
      .map((other) => ({ ...word, stem: word.stem.slice(0, i) + other + word.stem.slice(i + 1) })),
  );

const withStems = (word: Pronunciation, stems: string[]) =>
  stems.filter((stem) => stem !== word.stem).map((stem) => ({ ...word, stem }));

const groupOf = (letter: string) => SIMILAR_LETTERS.find((group) => group.includes(letter)) ?? '';

export const withSimilarLetter = (word: Pronunciation) => respelt(word, groupOf);

export const withOtherLetter = (word: Pronunciation) =>
  respelt(word, (letter) =>
    CONSONANTS.includes(letter) ? [...CONSONANTS].filter((other) => !groupOf(letter).includes(other)).join('') : '',
  );

export const withOtherVowel = (word: Pronunciation) => respelt(word, (sound) => ('aiu'.includes(sound) ? 'aiu' : ''));

export const withOtherLength = (word: Pronunciation) => respelt(word, (sound) => ('aA'.includes(sound) ? 'aA' : ''));

/** With و or ف added, dropped or changed for the other. */
export function withOtherConjunction(word: Pronunciation): Pronunciation[] {
  const bare = word.stem.replace(/^[wf]a(?=..)/, '');
  const stems = [`wa${bare}`, `fa${bare}`, ...(/^.[aiuAIU]/.test(bare) ? [bare] : [])];
  return withStems({ ...word, startingOnset: '', joinedOnset: '' }, stems);
}

export const withOtherPerson = (word: Pronunciation) =>
  withStems(
    word,
    [...'ytn'].map((person) => word.stem.replace(/^(wa|fa|l[ai]|)[ytn](?=[au]...)/, `$1${person}`)),
  );

export const withOtherPlural = (word: Pronunciation) =>
  withStems(
    word,
    ['hum', 'kum', 'nA', 'hA'].map((pronoun) => word.stem.replace(/(?<=..)(hum|kum|nA|hA)$/, pronoun)),
  );

/** ها for ه, or the reverse. The ه of Allah is no pronoun. */
export function withOtherPronoun(word: Pronunciation): Pronunciation[] {
  const [, owner, long] = /^(.+)h(A?)$/.exec(word.stem + word.pausalEnding) ?? [];
  if (!owner) return [];
  const bare = { ...word, joinedEnding: '', pausalEnding: '', plainEnding: '', lastVowel: '' };
  const isHu = word.pausalEnding === '' && /^[ui]$/.test(word.lastVowel) && !owner.endsWith('lA');
  if (!long) return isHu ? [{ ...bare, stem: `${owner}hA` }] : [];
  const vowel = /[iIy]$/.test(owner) ? 'i' : 'u';
  const joinedEnding = /[aiu]$/.test(owner) ? vowel.toUpperCase() : vowel;
  return [{ ...bare, stem: `${owner}h`, joinedEnding, plainEnding: vowel, lastVowel: vowel }];
}

export function withOtherEnding(word: Pronunciation): Pronunciation[] {
  const [vowel] = word.lastVowel;
  if (!vowel || !word.joinedEnding.startsWith(vowel)) return [];
  return [...'aiu'.replace(vowel, '')].map((other) => ({
    ...word,
    joinedEnding: word.joinedEnding.replace(vowel, other),
    plainEnding: word.plainEnding.replace(vowel, other),
    lastVowel: word.lastVowel.replace(vowel, other),
  }));
}
