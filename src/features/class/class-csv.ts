import { asText, BYTE_ORDER_MARK, csvLines } from '../../formats/csv';
import { i18n } from '../../i18n';
import type { Mushaf } from '../../quran';
import { PARTS, type Day } from '../../revision';
import { partName, statusName } from '../plan/wording';
import { juzMemorised, passagesName, type Pupil } from './columns';

const { t } = i18n;

/** Its columns are the same whatever the plans, so that one day's rows can be pasted under another's. */
export function classCsv(day: Day, pupils: readonly Pupil[], mushaf: Mushaf): string {
  const headings = [
    t('report.columns.date'),
    t('class.columns.name'),
    ...PARTS.map((part) => partName('sabaq', part)).flatMap((part) => [part, t('class.resultOf', { part })]),
    t('class.dayOff'),
    t('class.columns.mistakes'),
    t('class.columns.lastHeard'),
    t('class.ayahsMemorised'),
    t('class.juzMemorised'),
  ];
  const rows = pupils.map(({ name, row }) => {
    if (!row) return [day, asText(name), ...headings.slice(2).map(() => '')];
    const work = PARTS.flatMap((wanted) => {
      const own = row.parts.find(({ part }) => part === wanted);
      return own ? [passagesName(own, mushaf), statusName(row.kind, own)] : ['', ''];
    });
    const dayOff = t(row.dayOff ? 'report.yes' : 'report.no');
    const { mistakes, lastHeard, memorised } = row;
    return [day, asText(name), ...work, dayOff, mistakes ?? '', lastHeard ?? '', memorised.ayahs, juzMemorised(row)];
  });
  return BYTE_ORDER_MARK + csvLines([headings, ...rows]);
}
