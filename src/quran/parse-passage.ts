import {
  countAyahs,
  formatPassage,
  MAX_PASSAGE_AYAHS,
  passageProblem,
  type Passage,
  type PassageProblem,
} from './passage';
import { surahNamed } from './search';
import { getSurah, isAyah, SURAHS } from './surahs';
import { cleanTyped, parseNumber } from './typed';

export class PassageError extends Error {
  override name = 'PassageError';
}

function describe(problem: PassageProblem, passage: Passage, maxAyahs: number): string {
  const { start, end } = passage;
  switch (problem) {
    case 'noSuchSurah':
      return `There is no surah ${isAyah(start.surah, 1) ? end.surah : start.surah}: surahs are numbered 1 to ${SURAHS.length}.`;
    case 'startOutOfRange':
    case 'endOutOfRange': {
      const { surah, ayah } = problem === 'startOutOfRange' ? start : end;
      const { nameTranslit, ayahCount } = getSurah(surah);
      return `There is no ayah ${surah}:${ayah}: ${nameTranslit} has ayahs 1 to ${ayahCount}.`;
    }
    case 'startAfterEnd':
      return `The passage ${formatPassage(passage)} starts after it ends.`;
    case 'tooManyAyahs':
      return `The passage ${formatPassage(passage)} has ${countAyahs(passage)} ayahs, and the limit is ${maxAyahs}.`;
  }
}

const TYPED_PASSAGE = /^(\d+|\D+?)(?:[\s:.,،/]+(\d+)(?:\s?[-\u2010-\u2015\u2212ـ]+\s?(?:(\d+)\s?:\s?)?(\d+))?)?$/;

/** Reads `112:1-4`, `2:255`, `112`, `١١٢:١–٤`, `2:286-3:5` or `al-Mulk 1-10`. Throws a PassageError that says what is wrong. */
export function parsePassage(typed: string, maxAyahs = MAX_PASSAGE_AYAHS): Passage {
  const text = cleanTyped(typed).replace(/\s+/g, ' ');
  const [, name = '', start, endSurah, end] = TYPED_PASSAGE.exec(text.replace(/^(sura[ht]?|سورة) /i, '')) ?? [];
  const surah = parseNumber(name) ?? surahNamed(name)?.number;
  if (surah === undefined) {
    throw new PassageError(`${JSON.stringify(typed)} is not a passage. Write it like 112:1-4, 2:255 or 112.`);
  }
  const passage = {
    start: { surah, ayah: Number(start ?? 1) },
    end: { surah: Number(endSurah ?? surah), ayah: Number(end ?? start ?? SURAHS[surah - 1]?.ayahCount) },
  };
  const problem = passageProblem(passage, maxAyahs);
  if (problem) throw new PassageError(describe(problem, passage, maxAyahs));
  return passage;
}
