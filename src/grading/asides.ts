import { SoundTree } from './sound-tree';

/** What is said around a recitation and is never graded, each at a pause and running on. */
const PHRASES = [
  ['2a3UVubilAhiminacayTAnirajIm', 'i'],
  ['2a3UVubilAhisamI3il3alIminacayTAnirajIm', 'i'],
  ['bismilAhiraHmAniraHIm', 'i'],
  ['bismilAh2araHmAn2araHIm', 'i'],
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

export const ASIDES = new SoundTree(
  PHRASES.flatMap(([pausal, vowel]) => [pausal, pausal + vowel]).map((sounds) => ({ sounds, letters: '' })),
);
