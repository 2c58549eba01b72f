import { getLocales } from 'expo-localization';
import {
  countAyahs,
  divisionOf,
  getSurah,
  inIndonesian,
  isPagePart,
  oneOf,
  paraName,
  passageBetween,
  placeOnPage,
  rukuInSurah,
  RUKUS,
  unitsOf,
  withoutBasmalaCounted,
  type AyahRef,
  type Division,
  type Mushaf,
  type PagePart,
  type Passage,
  type SurahNumber,
} from '../quran';
import { currentLanguage, i18n } from '.';
import { withUrduDayPart } from './day-parts';
import { codeOf, WRITING } from './languages';
import { inDigitsOf, numberIn } from './numbers';

const { t } = i18n;
const DAY_MS = 24 * 60 * 60 * 1000;

/** The device's region sets the date order and the clock, if the device's language is the app's. */
function locale(): string {
  return getLocales().find(({ languageCode }) => codeOf(languageCode) === i18n.language)?.languageTag ?? i18n.language;
}

const formatters = new Map<string, Intl.DateTimeFormat>();

function formatDate(date: Date | number, options: Intl.DateTimeFormatOptions): string {
  const key = i18n.language + JSON.stringify(options);
  // Left to itself a Saudi phone counts in the Hijri calendar, and the app's years and months are Gregorian.
  const formatter = formatters.get(key) ?? new Intl.DateTimeFormat(locale(), { ...options, calendar: 'gregory' });
  formatters.set(key, formatter);
  return localDigits(formatter.format(date));
}

const midnight = (date: Date) => new Date(date.getFullYear(), date.getMonth(), date.getDate()).getTime();

/** Takes a time, or a local day written as YYYY-MM-DD. */
const dateOf = (when: number | string) => new Date(typeof when === 'string' ? `${when}T12:00:00` : when);

export function shortDate(when: number | string): string {
  const date = dateOf(when);
  const year = date.getFullYear() === new Date().getFullYear() ? undefined : 'numeric';
  return formatDate(date, { day: 'numeric', month: 'short', year });
}

export function dayName(when: number | string): string {
  const offset = Math.round((midnight(dateOf(when)) - midnight(new Date())) / DAY_MS);
  if (offset === 0) return t('units.today');
  if (offset === 1) return t('units.tomorrow');
  return offset === -1 ? t('units.yesterday') : shortDate(when);
}

export const longDate = (day: string) => formatDate(dateOf(day), { weekday: 'long', day: 'numeric', month: 'long' });

export function dateRange(from: string, to: string): string {
  const year = from.slice(0, 4) === to.slice(0, 4) ? undefined : 'numeric';
  return t('passage.across', {
    from: formatDate(dateOf(from), { day: 'numeric', month: 'short', year }),
    to: formatDate(dateOf(to), { day: 'numeric', month: 'short', year: 'numeric' }),
  });
}

// The system's Urdu has Latin letters for the weekdays' initials.
export const weekdayInitial = (day: string) =>
  currentLanguage() === 'ur'
    ? formatDate(dateOf(day), { weekday: 'long' }).charAt(0)
    : formatDate(dateOf(day), { weekday: 'narrow' });

/** From 0 for Sunday, which 1 January 2023 was. */
export const weekdayName = (weekday: number) => formatDate(new Date(2023, 0, 1 + weekday, 12), { weekday: 'short' });

export function timeOfDay(when: Date | number): string {
  const time = formatDate(when, { hour: 'numeric', minute: '2-digit' });
  return currentLanguage() === 'ur' ? withUrduDayPart(time, new Date(when).getHours()) : time;
}

export const pair = (first: string, second: string) => t('units.pair', { first, second });

export const dayAndTime = (when: number) => pair(dayName(when), timeOfDay(when));

/** For a number outside any sentence. One that is passed to `t` is formatted there. */
export const number = (value: number) => numberIn(currentLanguage(), value);

/** For text with digits in it, such as `2:255`. */
export const localDigits = (text: string) => inDigitsOf(currentLanguage(), text);

export function stopwatch(ms: number): string {
  const seconds = Math.floor(ms / 1000);
  const [hours, minutes] = [Math.floor(seconds / 3600), Math.floor(seconds / 60)];
  const pad = (count: number) => String(count % 60).padStart(2, '0');
  return localDigits(`${hours > 0 ? `${hours}:${pad(minutes)}` : minutes}:${pad(seconds)}`);
}

export const percent = (value: number) => t('units.percent', { value });

export function fileSize(bytes: number): string {
  if (bytes >= 1e9) return t('units.gigabytes', { value: Math.round(bytes / 1e8) / 10 });
  return t('units.megabytes', { value: bytes < 1e7 ? Math.ceil(bytes / 1e5) / 10 : Math.round(bytes / 1e6) });
}

export function timeLeft(seconds: number): string {
  return seconds < 90
    ? t('download.secondsLeft', { count: Math.max(1, Math.round(seconds)) })
    : t('download.minutesLeft', { count: Math.round(seconds / 60) });
}

export function surahName(surah: SurahNumber): string {
  const { nameArabic, nameTranslit } = getSurah(surah);
  // The data spells a final hamza as it is after the word سورة. Alone, the names are سبأ and النبأ.
  const arabic = nameArabic.replace(/إ$/, 'أ');
  return { en: nameTranslit, ar: arabic, ur: arabic, id: inIndonesian(surah).name }[currentLanguage()];
}

/** Readers of Arabic and Urdu know a surah by its Arabic name alone. */
const surahMeaning = (surah: SurahNumber): string | null =>
  ({ en: getSurah(surah).meaning, ar: null, ur: null, id: inIndonesian(surah).meaning })[currentLanguage()];

export function surahDetail(surah: SurahNumber): string {
  const [meaning, length] = [surahMeaning(surah), t('units.ayahs', { count: getSurah(surah).ayahCount })];
  return meaning ? pair(meaning, length) : length;
}

const asNumbered = (passage: Passage, mushaf: Mushaf) =>
  mushaf.countsBasmala ? passage : withoutBasmalaCounted(passage);

/** As the mushaf numbers it: mostly one number, but `6–7` or `basmala` in an IndoPak al-Fatiha. */
export function ayahNumber(ayah: AyahRef, mushaf: Mushaf, unnumbered: string = t('passage.basmala')): string {
  const { start, end } = asNumbered(passageBetween(ayah), mushaf);
  if (start.ayah === 0) return unnumbered;
  return start.ayah === end.ayah ? number(start.ayah) : `${number(start.ayah)}–${number(end.ayah)}`;
}

export const ayahTitle = (ayah: AyahRef, mushaf: Mushaf): string =>
  asNumbered(passageBetween(ayah), mushaf).start.ayah === 0
    ? t('listen.basmala')
    : t('mushaf.ayah', { ayah: ayahNumber(ayah, mushaf) });

export function passageName(passage: Passage, mushaf: Mushaf): string {
  const { start, end } = asNumbered(passage, mushaf);
  const point = ({ surah, ayah }: AyahRef) =>
    t('passage.ayah', { surah: surahName(surah), ayah: ayah || t('passage.basmala') });
  if (start.surah !== end.surah) {
    const wholeSurahs = start.ayah === 1 && end.ayah === getSurah(end.surah).ayahCount;
    const name = wholeSurahs ? ({ surah }: AyahRef) => surahName(surah) : point;
    return t('passage.across', { from: name(start), to: name(end) });
  }
  return start.ayah === end.ayah
    ? point(start)
    : t('passage.range', { surah: surahName(start.surah), from: start.ayah, to: end.ayah });
}

export const paraTitle = (para: number) =>
  paraName(para, WRITING[currentLanguage()].direction === 'rtl' ? 'arabic' : 'latin');

/** A unit that people count within a larger one: the name of that, and its place in it. */
function placeWithin(unit: 'paraQuarter' | 'ruku' | PagePart, part: number, mushaf: Mushaf) {
  if (unit === 'ruku') return { whole: surahName(RUKUS.passage(part).start.surah), place: rukuInSurah(part) };
  if (unit === 'paraQuarter')
    return { whole: divisionName(oneOf('para', Math.ceil(part / 4)), mushaf), place: ((part - 1) % 4) + 1 };
  const { page, place } = placeOnPage(unit, part, mushaf);
  return { whole: t('passage.single.page', { number: page }), place };
}

export function divisionName({ unit, first, last }: Division, mushaf: Mushaf): string {
  if (unit === 'paraQuarter' || unit === 'ruku' || isPagePart(unit)) {
    const [from, to] = [placeWithin(unit, first, mushaf), placeWithin(unit, last, mushaf)];
    const name = ({ whole, place }: typeof from) => t(`passage.single.${unit}`, { whole, number: place });
    if (first === last) return name(from);
    if (from.whole !== to.whole) return t('passage.across', { from: name(from), to: name(to) });
    return t(`passage.several.${unit}`, { whole: from.whole, first: from.place, last: to.place });
  }
  // In a mushaf of paras the two are one thing, which Arabic calls a juz.
  const isOwnPart = mushaf.style.parts === 'para' && (unit === 'juz' || unit === 'para');
  const called = isOwnPart ? (currentLanguage() === 'ar' ? 'juz' : 'para') : unit;
  if (first !== last) return t(`passage.several.${called}`, { first, last });
  if (called !== 'quarter') return t(`passage.single.${called}`, { number: first });
  return t('passage.single.quarter', { hizb: Math.ceil(first / 4), quarter: ((first - 1) % 4) + 1 });
}

/** The juz, or the para, that holds an ayah. */
export const juzName = ({ surah, ayah }: AyahRef, mushaf: Mushaf): string =>
  divisionName(oneOf('juz', unitsOf(mushaf).juz.holding(surah, ayah)), mushaf);

/** As people would say it: a surah, a juz or some pages where it is exactly that. */
export function spanName(passage: Passage, mushaf: Mushaf): string {
  const { surah, ayah } = passage.start;
  if (ayah === 1 && passage.end.surah === surah && passage.end.ayah === getSurah(surah).ayahCount)
    return surahName(surah);
  const division = divisionOf(passage, mushaf);
  return division ? divisionName(division, mushaf) : passageName(passage, mushaf);
}

export const passagesLength = (passages: readonly Passage[]): string =>
  t('units.ayahs', { count: passages.reduce((sum, passage) => sum + countAyahs(passage), 0) });

export const passageLength = (passage: Passage) => passagesLength([passage]);

export const ayahName = ({ surah, ayah }: AyahRef, mushaf: Mushaf) =>
  t('passage.reference', { surah: surahName(surah), surahNumber: surah, ayah: ayahNumber({ surah, ayah }, mushaf) });
