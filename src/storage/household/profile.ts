export interface Profile {
  id: string;
  /** Empty until the first profile is given one. */
  name: string;
}

export const MAX_PROFILES = 12;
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

export const isSameName = (a: string, b: string) => tidyName(a).toLowerCase() === tidyName(b).toLowerCase();

export function nameProblem(typed: string, otherNames: readonly string[]): NameProblem | null {
  const name = tidyName(typed);
  if (name === '') return 'empty';
  if ([...name].length > MAX_NAME_LENGTH) return 'long';
  return otherNames.some((other) => isSameName(other, name)) ? 'taken' : null;
}
