import { currentLanguage, i18n } from '../../i18n';
import {
  ayahNumber,
  dateRange,
  divisionName,
  shortDate,
  longDate,
  number,
  pair,
  passageName,
  percent,
  timeOfDay,
} from '../../i18n/format';
import { WRITING } from '../../i18n/languages';
import { indexOfAyah, passageAyahs, type Mushaf } from '../../quran';
import { OUTCOME } from '../../revision';
import type { Recitation } from '../../storage';
import type { PeriodRecord } from '../../storage/period';
import { weeksOf, type Period } from './periods';
import { remarksOn, type Remark } from './remarks';
import type { Report, ReportEntry, ReportNote } from './report';

const { t } = i18n;
const MINUTE_MS = 60_000;

function noteOf({ kind, surah, ayah, words, heard, source }: Remark, mushaf: Mushaf): ReportNote {
  return {
    kind: t(kind === 'accepted' ? 'report.overruled' : `marks.${kind}`),
    isMistake: kind === 'wrong' || kind === 'missed' || kind === 'extra' || kind === 'outOfOrder',
    place: `${number(surah)}:${ayahNumber({ surah, ayah }, mushaf)}`,
    words: words.join(' '),
    heard:
      heard === null
        ? null
        : {
            label: source ? t('result.addedFrom', { source: passageName(source, mushaf) }) : t('report.heard'),
            spelling: heard,
          },
  };
}

function entryOf(
  { id, passage, score, createdAt, mode, mistakes, assistedAyahs, grade, prompts, heardBy }: Recitation,
  mushaf: Mushaf,
): ReportEntry {
  const pages = mushaf.pagesOf(passage);
  const onPages = divisionName({ unit: 'page', first: pages[0]!, last: pages.at(-1)! }, mushaf);
  const details = [onPages];
  if (heardBy === 'app') details.push(timeOfDay(createdAt), t('result.mode', { mode: t(`modes.${mode}`) }));
  else details.push(t(`logbook.sources.${heardBy}`));
  if (mistakes > 0) details.push(t('result.mistakes', { count: mistakes }));
  if (assistedAyahs.length > 0) details.push(t('report.assisted'));
  return {
    id,
    passage: passageName(passage, mushaf),
    score: heardBy === 'self' ? '–' : percent(score),
    detail: details.reduce((first, second) => pair(first, second)),
    notes: remarksOn(grade, prompts, mushaf).map((remark) => noteOf(remark, mushaf)),
  };
}

/** A recitation that does not count is listed without score or marks, since those may be the app's own errors. */
const uncountedEntryOf = ({ id, passage, day, createdAt }: Recitation, mushaf: Mushaf): ReportEntry => ({
  id,
  passage: passageName(passage, mushaf),
  score: '–',
  detail: pair(shortDate(day), timeOfDay(createdAt)),
  notes: [],
});

const ayahsReached = ({ passage, outcomes }: Recitation) =>
  passageAyahs(passage).filter((_, i) => outcomes[i] !== OUTCOME.unreached);

function figuresOf(counted: Recitation[]) {
  const days = new Set(counted.map(({ day }) => day)).size;
  const ayahs = new Set(counted.flatMap(ayahsReached).map(indexOfAyah));
  const minutes = Math.ceil(counted.reduce((sum, { durationMs }) => sum + durationMs, 0) / MINUTE_MS);
  const heard = counted.filter(({ heardBy }) => heardBy !== 'self');
  // Scores are weighted by words, so that a perfect short surah does not hide a poor page.
  const words = heard.reduce((sum, { grade }) => sum + grade.marks.length, 0);
  const score = heard.reduce((sum, each) => sum + each.score * each.grade.marks.length, 0) / words;
  return {
    days: { label: t('report.days'), value: number(days) },
    ayahs: { label: t('report.ayahs'), value: number(ayahs.size) },
    minutes: { label: t('report.minutes'), value: number(minutes) },
    average: { label: t('report.average'), value: words > 0 ? percent(Math.round(score * 10) / 10) : '–' },
  };
}

function figuresByWeek(period: Period, counted: Recitation[]): Report['byWeek'] {
  const weeks = weeksOf(period).map(({ from, to }) => {
    const own = counted.filter(({ day }) => day >= from && day <= to);
    const { days, ayahs, average } = figuresOf(own);
    const mistakes = number(own.reduce((sum, each) => sum + each.mistakes, 0));
    return {
      dates: shortDate(from),
      figures: [days, ayahs, average, { label: t('report.columns.mistakes'), value: mistakes }],
    };
  });
  return { title: t('report.byWeek'), weeks };
}

/** Puts a period's recitations, oldest first, into words. */
export function wordReport(
  name: string,
  period: Period,
  { recitations, ayahsLearnt }: PeriodRecord,
  mushaf: Mushaf,
  edition: string,
): Report {
  const language = currentLanguage();
  const counted = recitations.filter(({ counts }) => counts);
  const days = [...new Set(counted.map(({ day }) => day))].sort();
  const sections: Report['sections'] = days.map((day) => ({
    title: longDate(day),
    entries: counted.filter((each) => each.day === day).map((each) => entryOf(each, mushaf)),
  }));
  const entries = recitations.filter(({ counts }) => !counts).map((each) => uncountedEntryOf(each, mushaf));
  if (entries.length > 0) sections.push({ title: t('report.uncounted'), detail: t('report.uncountedDetail'), entries });
  const madeBy = t(recitations.every(({ heardBy }) => heardBy === 'app') ? 'report.madeBy' : 'logbook.madeBy');
  const isLong = period.kind !== 'week';
  return {
    language,
    direction: WRITING[language].direction,
    title: t(`report.${period.kind}.title`),
    name,
    dates: dateRange(period.from, period.to),
    figures: [
      ...Object.values(figuresOf(counted)),
      ...(isLong ? [{ label: t('report.learnt'), value: number(ayahsLearnt) }] : []),
    ],
    byWeek: isLong ? figuresByWeek(period, counted) : undefined,
    sections,
    footer: [madeBy, t('common.caution'), edition],
  };
}
