import { foldLetters } from '../../quran/spelling';

export interface Profile {
  id: string;
  /** Empty until the first profile is given one. */
  name: string;
}

export const MAX_PROFILES = 200;
/** In code points. */
export const MAX_NAME_LENGTH = 40;

export type NameProblem = 'empty' | 'long' | 'taken';

/** Control characters and direction overrides would let a name disturb the text around it. */
export function tidyName(typed: string): string {
  return typed
    .normalize('NFC')
    .replace(/[\u202a-\u202e\u2066-\u2069\u200b\u200e\u200f]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/** No two profiles may share it. */
export const nameKey = (name: string) => tidyName(name).toLowerCase();

export const isSameName = (a: string, b: string) => nameKey(a) === nameKey(b);

export function nameProblem(typed: string, otherNames: readonly string[]): NameProblem | null {
  const name = tidyName(typed);
  if (name === '') return 'empty';
  if ([...name].length > MAX_NAME_LENGTH) return 'long';
  return otherNames.some((other) => isSameName(other, name)) ? 'taken' : null;
}

/** Those whose name holds every typed word. Case, accents, vowel marks and spaces in the name do not matter. */
export function searchProfiles<Named extends { name: string }>(profiles: readonly Named[], typed: string): Named[] {
  const words = foldLetters(typed).split(/\s+/).filter(Boolean);
  return profiles.filter(({ name }) => words.every((word) => foldLetters(name).replace(/ /g, '').includes(word)));
}
