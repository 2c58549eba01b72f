import { MADINAH } from './madinah';
import { countAyahs, formatPassage, MAX_PASSAGE_AYAHS, type Passage } from './passage';
import { PassageError, unreadable } from './reference/error';
import { readRanges } from './reference/places';
import { resolve, type Reference } from './reference/resolve';
import { tokenise } from './reference/tokens';
import { splitPassage } from './spans';

export { PassageError };

/** Far more than any passage needs. It keeps reading quick on any input. */
const MAX_TYPED_LENGTH = 120;

/** A passage of any length, with the pages or juz in which it was given. Throws a PassageError. */
export function parseReference(typed: string, mushaf = MADINAH): Reference {
  try {
    if (typed.trim().replace(/\s+/g, ' ').length > MAX_TYPED_LENGTH) throw unreadable();
    return resolve(readRanges(tokenise(typed)), mushaf);
  } catch (error) {
    if (error instanceof PassageError && ['unreadable', 'disagreement', 'gap'].includes(error.problem))
      error.message = `${JSON.stringify(typed.slice(0, MAX_TYPED_LENGTH))} is not a passage. ${error.message}`;
    throw error;
  }
}

/**
 * Reads a reference as people write one: `112:1-4`, `2:286-3:5`, `Yasin (36)`, `verses 1-5 of al-Baqarah`,
 * `آية الكرسي`, `11 para`, `page 50`. Throws a PassageError that says what is wrong.
 */
export function parsePassage(typed: string, maxAyahs = MAX_PASSAGE_AYAHS, mushaf = MADINAH): Passage {
  const { passage } = parseReference(typed, mushaf);
  if (countAyahs(passage) <= maxAyahs) return passage;
  const [first = passage] = splitPassage(passage, mushaf);
  const length = `The passage ${formatPassage(passage)} has ${countAyahs(passage)} ayahs, and the limit is ${maxAyahs}.`;
  throw new PassageError('tooManyAyahs', `${length} Take it in parts, starting with ${formatPassage(first)}.`);
}
