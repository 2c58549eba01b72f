import { lettersOf, type Form, type Pronunciation } from '../quran';

const PARTICLES = ['wa', 'fa', 'la', 'li', 'bi'];
const PRONOUNS = ['h', 'hu', 'hi', 'hA', 'hum', 'him', 'kum', 'ka', 'nA', 'humA'];

/** The word with another particle, verb prefix or pronoun. Most of these are not in the Quran, yet people say them. */
export function slipsOf({ sounds, letters }: Form): Form[] {
  const slips: Form[] = [];
  const replaceStart = (old: string, starts: string[]) => {
    for (const start of starts) {
      slips.push({
        sounds: start + sounds.slice(old.length),
        letters: lettersOf(start) + letters.slice(lettersOf(old).length),
      });
    }
  };
  const particle = /^(wa|fa|la|li|bi)(?=..)/.exec(sounds)?.[0];
  if (particle) replaceStart(particle, [...PARTICLES, '', '2a', `wa${particle}`, `fa${particle}`]);
  else replaceStart('', PARTICLES);

  const [verbStart, verbParticle = ''] = /^(wa|fa|la|li|sa)?[ytn](?=[au]...)/.exec(sounds) ?? [];
  if (verbStart)
    replaceStart(
      verbStart,
      [...'ytn'].map((person) => verbParticle + person),
    );

  const owner = /^(.{2,}?)(h[uiUIAa]?|h[ui]m[uAa]?|kumu?|ka|nA)$/.exec(sounds)?.[1];
  if (owner)
    slips.push(...PRONOUNS.map((pronoun) => ({ sounds: owner + pronoun, letters: lettersOf(owner + pronoun) })));
  return slips;
}

/** The word without its closing ه or ها, and which of the two it has. The ه of Allah is no pronoun. */
export function pronounOf({
  stem,
  pausalEnding,
  lastVowel,
}: Pronunciation): { owner: string; isHa: boolean } | undefined {
  const [, owner, long] = /^(.+)h(A?)$/.exec(stem + pausalEnding) ?? [];
  if (!owner) return undefined;
  const isPronoun = long || (pausalEnding === '' && /^[ui]$/.test(lastVowel) && !owner.endsWith('lA'));
  return isPronoun ? { owner, isHa: long === 'A' } : undefined;
}
