import type { SurahNumber } from '../indexes';

type Problem =
  | 'unreadable'
  | 'disagreement'
  | 'gap'
  | 'noSuchSurah'
  | 'noSuchAyah'
  | 'noSuchDivision'
  | 'startAfterEnd'
  | 'tooManyAyahs';

export class PassageError extends Error {
  override name = 'PassageError';

  constructor(
    readonly problem: Problem,
    message: string,
    /** The surah that was named, when it was given another's number. */
    readonly surah?: SurahNumber,
  ) {
    super(message);
  }
}

export const unreadable = () =>
  new PassageError('unreadable', 'Write it like 112:1-4, 2:255, 112-114, page 50 or juz 30.');
