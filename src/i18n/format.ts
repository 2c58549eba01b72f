import { getLocales } from 'expo-localization';
import { countAyahs, divisionOf, getSurah, inIndonesian, type AyahRef, type Division, type Passage } from '../quran';
import { currentLanguage, i18n } from '.';
import { codeOf } from './languages';
import { inDigitsOf, numberIn } from './numbers';

const { t } = i18n;
const DAY_MS = 24 * 60 * 60 * 1000;

/** The device's region decides the order of dates and the clock, as long as it speaks the app's language. */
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

// The system's Urdu has Latin letters for the weekdays' initials and for the halves of the day.
export const weekdayInitial = (day: string) =>
  currentLanguage() === 'ur'
    ? formatDate(dateOf(day), { weekday: 'long' }).charAt(0)
    : formatDate(dateOf(day), { weekday: 'narrow' });

export function timeOfDay(when: Date | number): string {
  const time = formatDate(when, { hour: 'numeric', minute: '2-digit' });
  return currentLanguage() === 'ur' ? time.replace('AM', 'صبح').replace('PM', 'شام') : time;
}

export const pair = (first: string, second: string) => t('units.pair', { first, second });

export const dayAndTime = (when: number) => pair(dayName(when), timeOfDay(when));

/** For a number that stands alone. One that is passed to `t` is formatted there. */
export const number = (value: number) => numberIn(currentLanguage(), value);

/** For text with digits in it, such as `2:255`. */
export const localDigits = (text: string) => inDigitsOf(currentLanguage(), text);

export function stopwatch(ms: number): string {
  const seconds = Math.floor(ms / 1000);
  return localDigits(`${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`);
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

export function surahName(surah: number): string {
  const { nameArabic, nameTranslit } = getSurah(surah);
  // The data spells a final hamza as it is after the word سورة. Alone, the names are سبأ and النبأ.
  const arabic = nameArabic.replace(/إ$/, 'أ');
  return { en: nameTranslit, ar: arabic, ur: arabic, id: inIndonesian(surah).name }[currentLanguage()];
}

/** Readers of Arabic and Urdu know a surah by its Arabic name alone. */
const surahMeaning = (surah: number): string | null =>
  ({ en: getSurah(surah).meaning, ar: null, ur: null, id: inIndonesian(surah).meaning })[currentLanguage()];

export function surahDetail(surah: number): string {
  const [meaning, length] = [surahMeaning(surah), t('units.ayahs', { count: getSurah(surah).ayahCount })];
  return meaning ? pair(meaning, length) : length;
}

export function passageName({ start, end }: Passage): string {
  const point = ({ surah, ayah }: AyahRef) => t('passage.ayah', { surah: surahName(surah), ayah });
  if (start.surah !== end.surah) {
    const wholeSurahs = start.ayah === 1 && end.ayah === getSurah(end.surah).ayahCount;
    const name = wholeSurahs ? ({ surah }: AyahRef) => surahName(surah) : point;
    return t('passage.across', { from: name(start), to: name(end) });
  }
  return start.ayah === end.ayah
    ? point(start)
    : t('passage.range', { surah: surahName(start.surah), from: start.ayah, to: end.ayah });
}

export function divisionName({ unit, first, last }: Division): string {
  if (first !== last) return t(`passage.several.${unit}`, { first, last });
  if (unit !== 'quarter') return t(`passage.single.${unit}`, { number: first });
  return t('passage.single.quarter', { hizb: Math.ceil(first / 4), quarter: ((first - 1) % 4) + 1 });
}

/** As people would say it: a surah, a juz or some pages where it is exactly that. */
export function spanName(passage: Passage): string {
  const { surah, ayah } = passage.start;
  if (ayah === 1 && passage.end.surah === surah && passage.end.ayah === getSurah(surah).ayahCount)
    return surahName(surah);
  const division = divisionOf(passage);
  return division ? divisionName(division) : passageName(passage);
}

export const passageLength = (passage: Passage) => t('units.ayahs', { count: countAyahs(passage) });

export const ayahName = ({ surah, ayah }: AyahRef) =>
  t('passage.reference', { surah: surahName(surah), surahNumber: surah, ayah });
