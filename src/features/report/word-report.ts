import { currentLanguage, i18n } from '../../i18n';
import { dateRange, localDigits, longDate, number, pair, passageName, percent, timeOfDay } from '../../i18n/format';
import { WRITING } from '../../i18n/languages';
import { indexOfAyah, passageAyahs } from '../../quran';
import type { Day } from '../../revision';
import type { Recitation } from '../../storage';
import { remarksOn, type Remark } from './remarks';
import type { Report, ReportEntry, ReportNote } from './report';

const { t } = i18n;
const MINUTE_MS = 60_000;

function noteOf({ kind, surah, ayah, words, heard }: Remark): ReportNote {
  return {
    kind: t(kind === 'overruled' ? 'report.overruled' : `marks.${kind}`),
    isMistake: kind === 'wrong' || kind === 'missed' || kind === 'extra',
    place: localDigits(`${surah}:${ayah}`),
    words: words.join(' '),
    heard: heard === null ? null : { label: t('report.heard'), spelling: heard },
  };
}

function entryOf({
  id,
  passage,
  score,
  createdAt,
  mode,
  counts,
  assistedAyahs,
  grade,
  prompts,
}: Recitation): ReportEntry {
  const details = [timeOfDay(createdAt), t('result.mode', { mode: t(`modes.${mode}`) })];
  if (assistedAyahs.length > 0) details.push(t('report.assisted'));
  if (!counts) details.push(t('history.notCounted'));
  return {
    id,
    passage: passageName(passage),
    score: percent(score),
    detail: details.reduce((first, second) => pair(first, second)),
    notes: remarksOn(grade.marks, prompts).map(noteOf),
  };
}

function figuresOf(recitations: Recitation[], days: number): Report['figures'] {
  const counted = recitations.filter(({ counts }) => counts);
  const ayahs = new Set(counted.flatMap(({ passage }) => passageAyahs(passage).map(indexOfAyah)));
  const minutes = Math.ceil(recitations.reduce((sum, { durationMs }) => sum + durationMs, 0) / MINUTE_MS);
  // By words, so that a perfect short surah does not hide a poor page.
  const words = counted.reduce((sum, { grade }) => sum + grade.marks.length, 0);
  const score = counted.reduce((sum, each) => sum + each.score * each.grade.marks.length, 0) / words;
  return [
    { label: t('report.days'), value: number(days) },
    { label: t('report.ayahs'), value: number(ayahs.size) },
    { label: t('report.minutes'), value: number(minutes) },
    { label: t('report.average'), value: words > 0 ? percent(Math.round(score * 10) / 10) : '–' },
  ];
}

/** Puts a week's recitations, oldest first, into words. */
export function wordReport(name: string, from: Day, to: Day, recitations: Recitation[]): Report {
  const language = currentLanguage();
  const days = [...new Set(recitations.map(({ day }) => day))].sort();
  return {
    language,
    direction: WRITING[language].direction,
    title: t('report.pageTitle'),
    name,
    dates: dateRange(from, to),
    figures: figuresOf(recitations, days.length),
    days: days.map((day) => ({
      title: longDate(day),
      entries: recitations.filter((each) => each.day === day).map(entryOf),
    })),
    footer: [t('report.madeBy'), t('common.caution'), t('common.edition')],
  };
}
