import { surahNamed } from './search';
import { getSurah, isAyah, SURAHS, type AyahRef } from './surahs';
import { cleanTyped, parseNumber } from './typed';

export interface Passage {
  surah: number;
  startAyah: number;
  endAyah: number;
}

export const MAX_PASSAGE_AYAHS = 50;
export const MAX_RECORDING_SECONDS = 15 * 60;

export type PassageProblem = 'noSuchSurah' | 'startOutOfRange' | 'endOutOfRange' | 'startAfterEnd' | 'tooManyAyahs';

export class PassageError extends Error {
  override name = 'PassageError';
}

/** Null if the passage can be tested. Listening has no limit on length, so it passes `Infinity`. */
export function passageProblem(passage: Passage, maxAyahs = MAX_PASSAGE_AYAHS): PassageProblem | null {
  const { surah, startAyah, endAyah } = passage;
  if (!isAyah(surah, 1)) return 'noSuchSurah';
  if (!isAyah(surah, startAyah)) return 'startOutOfRange';
  if (!isAyah(surah, endAyah)) return 'endOutOfRange';
  if (startAyah > endAyah) return 'startAfterEnd';
  return endAyah - startAyah >= maxAyahs ? 'tooManyAyahs' : null;
}

export function formatPassage({ surah, startAyah, endAyah }: Passage): string {
  return startAyah === endAyah ? `${surah}:${startAyah}` : `${surah}:${startAyah}-${endAyah}`;
}

export function passageAyahs({ surah, startAyah, endAyah }: Passage): AyahRef[] {
  return Array.from({ length: endAyah - startAyah + 1 }, (_, offset) => ({ surah, ayah: startAyah + offset }));
}

export const wholeSurah = (surah: number): Passage => ({ surah, startAyah: 1, endAyah: getSurah(surah).ayahCount });

function describe(problem: PassageProblem, passage: Passage, maxAyahs: number): string {
  const { surah, startAyah, endAyah } = passage;
  switch (problem) {
    case 'noSuchSurah':
      return `There is no surah ${surah}: surahs are numbered 1 to ${SURAHS.length}.`;
    case 'startOutOfRange':
    case 'endOutOfRange': {
      const { nameTranslit, ayahCount } = getSurah(surah);
      const ayah = problem === 'startOutOfRange' ? startAyah : endAyah;
      return `There is no ayah ${surah}:${ayah}: ${nameTranslit} has ayahs 1 to ${ayahCount}.`;
    }
    case 'startAfterEnd':
      return `The passage ${formatPassage(passage)} starts after it ends.`;
    case 'tooManyAyahs':
      return `The passage ${formatPassage(passage)} has ${endAyah - startAyah + 1} ayahs, and the limit is ${maxAyahs}.`;
  }
}

const TYPED_PASSAGE = /^(\d+|\D+?)(?:[\s:.,،/]+(\d+)(?:\s?[-\u2010-\u2015\u2212ـ]+\s?(?:(\d+)\s?:\s?)?(\d+))?)?$/;

/** Reads `112:1-4`, `2:255`, `112`, `١١٢:١–٤`, `2:1-2:5` or `al-Mulk 1-10`. Throws a PassageError that says what is wrong. */
export function parsePassage(typed: string, maxAyahs = MAX_PASSAGE_AYAHS): Passage {
  const text = cleanTyped(typed).replace(/\s+/g, ' ');
  const [, name = '', start, endSurah, end] = TYPED_PASSAGE.exec(text.replace(/^(sura[ht]?|سورة) /i, '')) ?? [];
  const surah = parseNumber(name) ?? surahNamed(name)?.number;
  if (surah === undefined) {
    throw new PassageError(`${JSON.stringify(typed)} is not a passage. Write it like 112:1-4, 2:255 or 112.`);
  }
  if (endSurah !== undefined && Number(endSurah) !== surah) {
    throw new PassageError(`The passage ${text} runs into another surah. A passage stays within one.`);
  }
  const passage = {
    surah,
    startAyah: Number(start ?? 1),
    endAyah: Number(end ?? start ?? SURAHS[surah - 1]?.ayahCount),
  };
  const problem = passageProblem(passage, maxAyahs);
  if (problem) throw new PassageError(describe(problem, passage, maxAyahs));
  return passage;
}
