// The commonest slips change one affix. Most of the results are not in the Quran, yet people say them.
import { lettersOf, type Form } from '../../quran';

const PARTICLES = ['wa', 'fa', 'la', 'li', 'bi'];
const PRONOUNS = ['h', 'hu', 'hi', 'hU', 'hI', 'hA', 'hum', 'him', 'kum', 'k', 'ka', 'nA', 'humA'];

/** The word with another particle or verb prefix, or with none. */
export function withOtherPrefix({ sounds, letters }: Form): Form[] {
  const replaced = (old: string, starts: string[]) =>
    starts
      .filter((start) => start !== old)
      .map((start) => ({
        sounds: start + sounds.slice(old.length),
        letters: lettersOf(start) + letters.slice(lettersOf(old).length),
      }));
  const particle = /^(wa|fa|la|li|bi)(?=..)/.exec(sounds)?.[0];
  const [verbStart, verbParticle = ''] = /^(wa|fa|la|li|sa)?[ytn](?=[au]...)/.exec(sounds) ?? [];
  return [
    ...(particle
      ? replaced(particle, [...PARTICLES, '', '2a', `wa${particle}`, `fa${particle}`])
      : replaced('', PARTICLES)),
    ...(verbStart
      ? replaced(
          verbStart,
          [...'ytn'].map((person) => verbParticle + person),
        )
      : []),
  ];
}

export function withOtherPronoun({ sounds }: Form): Form[] {
  const owner = /^(.{2,}?)(h[uiUIAa]?|h[ui]m[uAa]?|kumu?|ka|nA)$/.exec(sounds)?.[1];
  // The ه of Allah is no pronoun.
  if (!owner || /lAh[aiu]?$/.test(sounds)) return [];
  return PRONOUNS.map((pronoun) => ({ sounds: owner + pronoun, letters: lettersAsHeard(owner + pronoun) }));
}

/** The letters of sounds that are in no table. The long vowel of "lahū" is not one. */
export const lettersAsHeard = (sounds: string): string => lettersOf(sounds.replace(/h[UI]$/, 'h'));
