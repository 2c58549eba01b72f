import {
  countAyahs,
  formatPassage,
  MAX_PASSAGE_AYAHS,
  passageProblem,
  type Passage,
  type PassageProblem,
} from './passage';
import { surahNamed } from './search';
import { divisionPassage, splitPassage, UNITS, type Division, type Unit } from './spans';
import { getSurah, isAyah, SURAHS } from './surahs';
import { cleanTyped, parseNumber } from './typed';

export class PassageError extends Error {
  override name = 'PassageError';

  constructor(
    readonly problem: PassageProblem | 'noSuchDivision' | 'unreadable',
    message: string,
  ) {
    super(message);
  }
}

/** Far more than any passage needs. It keeps the patterns below quick on any input. */
const MAX_TYPED_LENGTH = 120;

/** In English, Arabic, Urdu and Indonesian, with their usual short forms. */
const UNIT_NAMES: [Unit, RegExp][] = [
  ['page', /^(pages?|pgs?|pp?|hal(aman)?|hlm|(ال)?صفح([ةهہ]|ات))$/],
  ['juz', /^(juzu?k?|ajza|(ال)?جز[ءو]?|(ال)?[اأ]جزاء)$/],
  ['para', /^((si)?parah?|(سی)?پار[ہهے])$/],
  ['hizb', /^(hizi?bs?|(ال)?حزب)$/],
  ['quarter', /^((hizb ?)?quarters?( ?hizb)?|rubu?( ?[ae]l ?hizb)?|seperempat( hizb)?|(ال)?ربع( (ال)?حزب)?)$/],
];
const JUZ_NAMES: [number, RegExp][] = [
  [29, /^(tabarak|تبار[كک])$/],
  [30, /^(amma|عم)$/],
];

const AYAH_WORD = /(^|[\s,،])(aya[ht]?s?|verses?|vv?\.?|(ال)?[آاأ][يی](ات|[ةهت]))(?=[\s\d])/g;
const DASH = /[-\u2010-\u2015\u2212]+|(?<=[\d ])ـ+| (to|sampai|hingga|s\/d|إلى|الى|تا) /g;
const SURAH_WORD = /^(sura[ht]?s?|q\.?s?\.?|سور[ةهہت])(?=[\s\d])/;
/** A name, numbers, or both: `al-baqarah 255`, `2:255`, `al-baqarah (2:255)`. */
const PLACE = /^(\D*?)[\s:.,،/(]*(?:(\d+)(?:[\s:.,،/]+(\d+))?)?$/;

const plainName = (name: string) =>
  name
    .replace(/[\p{M}'’‘`ʿʾ.:,،#]/gu, '')
    .replace(/-/g, ' ')
    .trim();
const named = <T>(names: [T, RegExp][], name: string) =>
  names.find(([, pattern]) => pattern.test(plainName(name)))?.[0];

function checkedDivision(unit: Unit, first: number, last: number): Division {
  const { count } = UNITS[unit];
  const outside = [first, last].find((number) => number < 1 || number > count);
  if (outside !== undefined) {
    throw new PassageError('noSuchDivision', `There is no ${unit} ${outside}: they are numbered 1 to ${count}.`);
  }
  if (first > last)
    throw new PassageError('startAfterEnd', `The passage starts at ${unit} ${first}, after it ends at ${last}.`);
  return { unit, first, last };
}

/** `page 50`, `juz 29-30`, `page 50 - page 52`, `hizb 3 quarter 2` or `juz amma`. */
function readDivision(text: string): Division | undefined {
  const [, name = '', first, secondName = '', second] =
    /^(\D+)(\d+)(?:(\D+)(\d+))?$/.exec(text) ?? /^(\S+) /.exec(text) ?? [];
  const unit = named(UNIT_NAMES, name);
  if (!unit) return undefined;
  if (first === undefined) {
    const juz = unit === 'juz' || unit === 'para' ? named(JUZ_NAMES, text.slice(name.length)) : undefined;
    return juz === undefined ? undefined : checkedDivision(unit, juz, juz);
  }
  const secondUnit = named(UNIT_NAMES, secondName);
  if (unit === 'hizb' && secondUnit === 'quarter') {
    checkedDivision(unit, +first, +first);
    if (!/^0*[1-4]$/.test(second ?? '')) throw new PassageError('noSuchDivision', 'A hizb has quarters 1 to 4.');
    const quarter = 4 * (+first - 1) + Number(second);
    return checkedDivision('quarter', quarter, quarter);
  }
  const isRange = secondName.includes('-') && (secondUnit === unit || plainName(secondName) === '');
  return second === undefined || isRange ? checkedDivision(unit, +first, Number(second ?? first)) : undefined;
}

interface Place {
  surah: number;
  ayah?: number;
}

function readPlace(text: string): Place | undefined {
  const [, name = '', first, second] = PLACE.exec(text.trim().replace(SURAH_WORD, '')) ?? [];
  const [one, other] = [first, second].map((digits) => (digits === undefined ? undefined : Number(digits)));
  if (name === '') return one === undefined ? undefined : { surah: one, ayah: other };
  const surah = surahNamed(name)?.number;
  if (surah === undefined || (other !== undefined && one !== surah)) return undefined;
  return { surah, ayah: other ?? one };
}

const between = (start: Place, end: Place): Passage => ({
  start: { surah: start.surah, ayah: start.ayah ?? 1 },
  end: { surah: end.surah, ayah: end.ayah ?? SURAHS[end.surah - 1]?.ayahCount ?? 1 },
});

function readAyahs(text: string): Passage | undefined {
  const whole = readPlace(text);
  if (whole) return between(whole, whole);
  // Names hold dashes too, so each dash is tried as the one between the two ends.
  for (let dash = text.indexOf('-'); dash >= 0; dash = text.indexOf('-', dash + 1)) {
    const start = readPlace(text.slice(0, dash));
    if (!start) continue;
    const rest = text.slice(dash + 1);
    const ayah = start.ayah === undefined ? null : parseNumber(rest);
    const end = ayah === null ? readPlace(rest) : { surah: start.surah, ayah };
    if (end) return between(start, end);
  }
  return undefined;
}

function describe(problem: PassageProblem, passage: Passage, maxAyahs: number): string {
  const { start, end } = passage;
  switch (problem) {
    case 'noSuchSurah': {
      const { surah } = isAyah(start.surah, 1) ? end : start;
      return `There is no surah ${surah}: surahs are numbered 1 to ${SURAHS.length}.`;
    }
    case 'startOutOfRange':
    case 'endOutOfRange': {
      const { surah, ayah } = problem === 'startOutOfRange' ? start : end;
      const { nameTranslit, ayahCount } = getSurah(surah);
      return `There is no ayah ${surah}:${ayah}: ${nameTranslit} has ayahs 1 to ${ayahCount}.`;
    }
    case 'startAfterEnd':
      return `The passage ${formatPassage(passage)} starts after it ends.`;
    case 'tooManyAyahs': {
      const [first = passage] = splitPassage(passage);
      const length = `The passage ${formatPassage(passage)} has ${countAyahs(passage)} ayahs, and the limit is ${maxAyahs}.`;
      return `${length} Take it in parts, starting with ${formatPassage(first)}.`;
    }
  }
}

function tidy(typed: string): string {
  const text = cleanTyped(typed).replace(/\s+/g, ' ').toLowerCase();
  if (text.length > MAX_TYPED_LENGTH) return '';
  return text
    .replace(AYAH_WORD, ' ')
    .replace(DASH, '-')
    .replace(/^[([]|[)\].]$/g, '');
}

/** Undefined unless the text names pages, juz, hizbs or quarters. Throws a PassageError if they do not exist. */
export const parseDivision = (typed: string): Division | undefined => readDivision(tidy(typed));

/**
 * Reads `112:1-4`, `2:255`, `112-114`, `2:286-3:5`, `١١٢:١–٤`, `al-Mulk 1-10`, `page 50`, `juz 30` or `hizb 3 quarter 2`.
 * Throws a PassageError that says what is wrong.
 */
export function parsePassage(typed: string, maxAyahs = MAX_PASSAGE_AYAHS): Passage {
  const division = parseDivision(typed);
  const passage = division ? divisionPassage(division) : readAyahs(tidy(typed));
  if (!passage) {
    const shown = JSON.stringify(typed.slice(0, MAX_TYPED_LENGTH));
    throw new PassageError(
      'unreadable',
      `${shown} is not a passage. Write it like 112:1-4, 2:255, 112-114, page 50 or juz 30.`,
    );
  }
  const problem = passageProblem(passage, maxAyahs);
  if (problem) throw new PassageError(problem, describe(problem, passage, maxAyahs));
  return passage;
}
