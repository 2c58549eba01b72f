import { currentLanguage, i18n } from '../../i18n';
import { dayName, number, passageName } from '../../i18n/format';
import type { Mushaf } from '../../quran';
import type { Profile } from '../../storage';
import type { ClassRow, PartOfDay } from '../../storage/class-row';

const { t } = i18n;

export interface Pupil extends Profile {
  row: ClassRow | null;
}

export const COLUMNS = ['name', 'work', 'mistakes', 'lastHeard', 'memorised'] as const;
type Column = (typeof COLUMNS)[number];

export interface Order {
  by: Column;
  reversed: boolean;
}

/** Failed, then not finished, then passed, then those with nothing set. */
function workRank({ parts }: ClassRow): number {
  const set = parts.filter(({ status }) => status !== 'putOff');
  if (set.length === 0) return 2;
  if (set.some(({ status }) => status === 'failed')) return -1;
  return set.filter(({ status }) => status === 'passed').length / set.length;
}

/**
 * Each column's sort key, lowest first. In every column except the amount memorised, that puts first the pupils who
 * most need the teacher.
 */
const RANKS: Record<Column, (row: ClassRow) => number | null> = {
  name: () => 0,
  work: workRank,
  mistakes: ({ mistakes }) => (mistakes === null ? null : -mistakes),
  lastHeard: ({ lastHeard }) => (lastHeard ? Date.parse(lastHeard) : 0),
  memorised: ({ memorised }) => -memorised.juz,
};

export const isDescending = ({ by, reversed }: Order) => (by === 'mistakes' || by === 'memorised') !== reversed;

/** Ties go by name. Pupils with no value come last in either direction. */
export function sorted(pupils: readonly Pupil[], { by, reversed }: Order): Pupil[] {
  const collator = new Intl.Collator(currentLanguage(), { numeric: true });
  const direction = reversed ? -1 : 1;
  const rankOf = ({ row }: Pupil) => row && RANKS[by](row);
  return [...pupils].sort((a, b) => {
    if (by === 'name') return direction * collator.compare(a.name, b.name);
    const [first, second] = [rankOf(a), rankOf(b)];
    if (first === second) return collator.compare(a.name, b.name);
    return first === null ? 1 : second === null ? -1 : direction * (first - second);
  });
}

/** Names the passages by ayah and not by page, since pupils may use different mushafs. */
export function passagesName({ passages }: PartOfDay, mushaf: Mushaf, most = Infinity): string {
  const names = passages.slice(0, most).map((passage) => passageName(passage, mushaf));
  const listed = names.reduce((first, second) => t('work.list', { first, second }));
  return passages.length > most ? `${listed}\u00a0${t('class.more', { number: passages.length - most })}` : listed;
}

/** Rounded down, so that 30 is the whole Quran. */
export const juzMemorised = ({ memorised }: ClassRow) => Math.floor(memorised.juz * 10) / 10;

export const cellsOf = (row: ClassRow, nameDay: (day: string) => string = dayName) => ({
  /** For a row with no parts. */
  noWork: t(row.dayOff ? 'class.dayOff' : 'class.nothingSet'),
  mistakes: row.mistakes === null ? '–' : number(row.mistakes),
  lastHeard: row.lastHeard ? nameDay(row.lastHeard) : t('class.neverHeard'),
  juz: t('class.juz', { number: juzMemorised(row) }),
  ayahs: t('units.ayahs', { count: row.memorised.ayahs }),
});
