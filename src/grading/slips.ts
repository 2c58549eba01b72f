import { lettersOf, type Form } from '../quran';

const PARTICLES = ['wa', 'fa', 'la', 'li', 'bi'];
const PRONOUNS = ['hu', 'hA', 'hum', 'him', 'kum', 'ka', 'nA', 'humA'];

/** The word with another particle, verb prefix or pronoun. Most of these are not in the Quran, yet people say them. */
export function slipsOf(sounds: string): Form[] {
  const slips = new Set<string>();
  const [, particle = '', rest = sounds] = /^(wa|fa|la|li|bi)(.{2,})$/.exec(sounds) ?? [];
  const bare = particle ? rest : sounds.replace(/^2[aiu](?=l[^aiuAIU])/, '');
  for (const other of PARTICLES) slips.add(other + bare);
  if (particle) for (const start of ['', '2a', `wa${particle}`, `fa${particle}`]) slips.add(start + rest);

  const verb = /^(wa|fa|la|li|sa)?[ytn]([au].{3,})$/.exec(sounds);
  if (verb) for (const person of 'ytn') slips.add((verb[1] ?? '') + person + verb[2]);

  const owner = /^(.{2,}?)(h[uiUIAa]?|h[ui]m[uAa]?|kumu?|ka|nA)$/.exec(sounds)?.[1];
  if (owner) for (const pronoun of [...PRONOUNS, 'h']) slips.add(owner + pronoun);

  slips.delete(sounds);
  return [...slips].map((slip) => ({ sounds: slip, letters: lettersOf(slip) }));
}
