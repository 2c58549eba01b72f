import { concordance, lettersOf, pronunciations, type Form } from '../../quran';
import { SYMBOLS, type HeardFrame } from '../posteriors';
import { lexicon, oneApart, PrefixTree, type Utterance } from '../prefix-tree';
import { mergeSimilar, SIMILAR_LETTERS } from '../verdict/modes';
import { lettersAsHeard, withOtherPrefix, withOtherPronoun } from './affixes';
import type { ForwardScorer } from './forward';

/** Something that may have been said in place of the text. */
export interface Rival extends Utterance {
  /** It is the text's word with another affix. */
  isAffix?: boolean;
  /** For another vowel or a similar letter: its index in `sounds`, and the text's sound there. */
  changed?: { index: number; from: string };
}

/** A rival is kept while it scores within this many nats of both the text and the best rival. */
export const RIVAL_BEAM = 5;
const MAX_RIVALS = 4;
const MAX_NEAR_RIVALS = 2;
/**
 * The lowest threshold for the search. Without it, a badly heard word would send the search through the whole lexicon.
 */
const MIN_SEARCHED = -40;

export const NO_WORD = { sounds: '', letters: '' };

const asMerged = (sounds: string) => mergeSimilar(lettersOf(sounds)).replace(/(.)\1/g, '$1');

type Scored = { word: Utterance; score: number };

const distinct = (found: Scored[]) =>
  found.filter(
    ({ word: { sounds, letters } }, i) =>
      found.findIndex(({ word }) => word.letters === letters || word.sounds === sounds) === i,
  );

/** The likeliest sound of each frame, whatever the text says. */
export const greedySounds = (frames: HeardFrame[]): string =>
  frames
    .map(({ exact, sounded }) => (sounded ? SYMBOLS[exact.findIndex((chance) => chance >= 1)] : ''))
    .join('')
    .replace(/(.)\1+/g, '$1');

/** Rivals with other letters: no word, any word of the Quran, the word with another affix, and the sounds as heard. */
export function otherWords(
  scorer: ForwardScorer,
  forms: Form[],
  textScore: number,
  heard: string,
  aligned?: Utterance,
): Rival[] {
  if (!aligned && heard.length < 2) return [NO_WORD];
  const own = new Set(forms.flatMap(({ sounds, letters }) => [mergeSimilar(lettersOf(sounds)), mergeSimilar(letters)]));
  const differs = ({ sounds, letters }: Form) =>
    !own.has(mergeSimilar(letters)) && !own.has(mergeSimilar(lettersOf(sounds)));
  // A cough or a held vowel is no word.
  if (/^2?[aiuAIU]+h?$/.test(heard) && differs({ sounds: heard, letters: '' })) return [{ sounds: heard, letters: '' }];
  const affixed = forms.flatMap((form) => [...withOtherPrefix(form), ...withOtherPronoun(form)]);
  const given = [NO_WORD, ...(aligned ? [aligned] : [])].map((word: Utterance) => ({
    word,
    score: scorer.score(word.sounds),
  }));
  const least = Math.max(MIN_SEARCHED, Math.max(textScore, ...given.map(({ score }) => score)) - RIVAL_BEAM);
  const quran = concordance();
  const count = ({ entry }: Utterance) => (entry === undefined ? 0 : quran.count(quran.wordOf(entry)));
  const ranked = (found: Scored[]) =>
    distinct(
      found.filter(({ word }) => differs(word)).sort((a, b) => b.score - a.score || count(b.word) - count(a.word)),
    );
  // A small slip is likelier than a large one, so it stays a rival even when the rest of the word is badly heard.
  const near = [...affixed, ...forms.flatMap(({ sounds }) => oneApart(lexicon(), sounds))];
  const nearFound = scorer.search(new PrefixTree(near), textScore - RIVAL_BEAM);
  const found = ranked([...given, ...scorer.search(lexicon(), least), ...nearFound]);
  const best = Math.max(textScore, found[0]!.score);
  const rivals: Rival[] = distinct([
    ...found.filter(({ score }) => score > best - RIVAL_BEAM).slice(0, MAX_RIVALS),
    ...ranked(nearFound).slice(0, MAX_NEAR_RIVALS),
  ]).map(({ word }) => ({ ...word, isAffix: affixed.some(({ sounds }) => sounds === word.sounds) }));
  const nonWord = { sounds: heard, letters: lettersAsHeard(heard) };
  const isNew = differs(nonWord) && !rivals.some(({ sounds }) => asMerged(sounds) === asMerged(heard));
  return nonWord.letters && isNew && scorer.score(heard) > best ? [...rivals, nonWord] : rivals;
}

const replacedAt = ({ sounds, letters }: Form, index: number, others: string): Rival[] =>
  [...others.replace(sounds[index]!, '')].map((other) => ({
    sounds: sounds.slice(0, index) + other + sounds.slice(index + 1),
    letters,
    changed: { index, from: sounds[index]! },
  }));

/** The word with one letter changed for a similar-sounding one, which only Hard marks. */
export const similarLetters = (form: Form): Rival[] =>
  [...form.sounds].flatMap((sound, index) =>
    replacedAt(form, index, SIMILAR_LETTERS.find((group) => group.includes(sound)) ?? '').map((rival) => {
      let before = form.sounds.slice(0, index).split(sound).length;
      return {
        ...rival,
        letters: form.letters.replaceAll(sound, () => (--before === 0 ? rival.sounds[index]! : sound)),
      };
    }),
  );

/** Before "al", ها is shortened, and only its vowel tells it from ه. */
export const forShortHa = ({ sounds, letters }: Form): Rival[] =>
  sounds.endsWith('ha') && letters.endsWith('hA')
    ? replacedAt({ sounds, letters: letters.slice(0, -1) }, sounds.length - 1, 'iu')
    : [];

const readingOf = (entry: number, { sounds }: Form) => pronunciations(entry).find(({ stem }) => sounds.includes(stem));

/** The word, as it was said, with another short vowel in its stem. */
export function otherVowels(entry: number, said: Form): Rival[] {
  const stem = readingOf(entry, said)?.stem ?? '';
  const start = said.sounds.indexOf(stem);
  return [...stem].flatMap((sound, i) => ('aiu'.includes(sound) ? replacedAt(said, start + i, 'aiu') : []));
}

/** The word, joined to the next, with another last vowel. */
export function otherEndings(entry: number, said: Form): Rival[] {
  const reading = readingOf(entry, said);
  if (!reading) return [];
  const { stem, lastVowel, joinedEnding, plainEnding } = reading;
  const body = said.sounds.slice(0, said.sounds.indexOf(stem) + stem.length);
  return [...new Set(lastVowel ? [joinedEnding, plainEnding] : [])].flatMap((ending) => {
    // Tanwin puts sounds after the vowel, and one of them can be a helping vowel.
    const index = ending.search(lastVowel.endsWith('n') ? /[aiu]/ : /[aiuIU]$/);
    const form = { sounds: body + ending, letters: said.letters };
    return index < 0 ? [] : replacedAt(form, body.length + index, /[IU]/.test(ending[index]!) ? 'IU' : 'aiu');
  });
}
