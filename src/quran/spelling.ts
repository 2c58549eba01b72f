import { cleanTyped } from './typed';

/** Lower case, with no vowel marks, hamzas or apostrophes, and with Urdu's letters as the Arabic ones. */
export function foldLetters(text: string): string {
  return cleanTyped(text)
    .toLowerCase()
    .normalize('NFD')
    .replace(/([ىیي])\u0670/g, '$1')
    .replace(/ٱ|\u0670/g, 'ا')
    .replace(/[\p{M}ـء'’‘`´ʿʾʼʻ]/gu, '')
    .replace(/[ةۃہھە]/g, 'ه')
    .replace(/[ىیے]/g, 'ي')
    .replace(/ک/g, 'ك')
    .replace(/ں/g, 'ن');
}

/** Folded words and numbers, with one space between them. */
export const plain = (text: string): string =>
  foldLetters(text)
    .replace(/[^\p{L}\d]+/gu, ' ')
    .trim();

export const withoutArticle = (name: string) => name.replace(/^(the|[aeu]([lnrstdz]|s[hy]|d[hlz]|th)) |^ال/, '');

/** With and without its article, which may be joined to it: alfatihah, annas. */
export const withAnyArticle = (name: string): string[] =>
  [...new Set([name, withoutArticle(name), name.replace(/^a(l(?=...)|(..?)(?=\2))/, '')])].filter(Boolean);

/** Merges the usual ways to write one sound: yaseen and Ya-Sin, Kauthar and Kawthar, Baqara and Baqarah. */
export function sound(name: string): string {
  return name
    .replace(/ /g, '')
    .replace(/[ey]/g, 'i')
    .replace(/[ow]/g, 'u')
    .replace(/(.h?)\1+/g, '$1')
    .replace(/ah$/, 'a');
}

/**
 * The ways to read a name, with the consonants merged that Urdu and Indonesian spellings swap. There are several,
 * since `th` is ث in Kauthar, ط in Thariq and two letters in Fath.
 */
export function looseSpellings(name: string): string[] {
  return ['s', 't', 'th'].map((th) =>
    name
      .replace(/ /g, '')
      .replace(/th/g, th)
      .replace(/ts|s[hy]/g, 's')
      .replace(/d[hlz]|zh?/g, 'd')
      .replace(/kh|q/g, 'k')
      .replace(/gh/g, 'g')
      .replace(/mb/g, 'nb')
      .replace(/p/g, 'f')
      .replace(/ee|\By/g, 'i')
      .replace(/o[ou]|\B[wv]/g, 'u')
      .replace(/(.)\1+/g, '$1')
      .replace(/(..[ao])h$/, '$1'),
  );
}

const VOWELS = /[aeiouا]/g;
export const consonants = (spelling: string) => spelling.replace(VOWELS, '');

/** `e` and `o` each stand for either of two vowels: Rehman and Fateha, Baqoroh and Mominun. */
const sameLetter = (a = '', b = '') => a === b || /ae|ea|ie|ei|ao|oa|uo|ou/.test(a + b);

/** The fewest letters to add and drop that make one spelling the other. */
export function spellingDistance(one: string, other: string): number {
  let above = Array.from({ length: other.length + 1 }, (_, column) => column);
  for (const letter of one) {
    const row = [above[0]! + 1];
    for (let column = 0; column < other.length; column++)
      row.push(sameLetter(letter, other[column]) ? above[column]! : Math.min(above[column + 1]!, row[column]!) + 1);
    above = row;
  }
  return above[other.length]!;
}
