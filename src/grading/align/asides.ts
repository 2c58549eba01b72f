import { PrefixTree } from '../prefix-tree';

export const ISTIADHAS = ['2a3UVubilAhiminacayTAnirajIm', '2a3UVubilAhisamI3il3alIminacayTAnirajIm'];
export const BASMALAS = ['bismilAhiraHmAniraHIm', 'bismilAh2araHmAn2araHIm'];

/** What is said around a recitation and is never graded, each at a pause and running on. */
const PHRASES = [
  ...[...ISTIADHAS, ...BASMALAS].map((sounds) => [sounds, 'i'] as const),
  // Recording often starts a moment late.
  ['smilAhiraHmAniraHIm', 'i'],
  ['lAhiraHmAniraHIm', 'i'],
  ['2AmIn', 'a'],
  ['2alAhu2akbar', 'u'],
  ['lA2ilAha2ilalAhuwalAhu2akbar', 'u'],
  ['walilAhilHamd', 'u'],
  ['SadaqalAh', 'u'],
  ['SadaqalAhul3aZIm', 'u'],
  ['SadaqalAhul3aliyul3aZIm', 'u'],
] as const;

export const ASIDES = new PrefixTree(
  PHRASES.flatMap(([pausal, vowel]) => [pausal, pausal + vowel]).map((sounds) => ({ sounds, letters: '' })),
);
