import { i18n } from '../../i18n';
import { surahName } from '../../i18n/format';
import type { Library, RecitationSummary } from '../../storage';
import { asText, BYTE_ORDER_MARK, csvLines } from '../../formats/csv';

const { t } = i18n;
const ROWS_AT_ONCE = 200;

const clock = (time: number) => new Date(time).toTimeString().slice(0, 5);

type Column = (recitation: RecitationSummary) => string | number;

/** Empty for a recitation that the app did not hear. */
const ifHeard =
  (column: Column): Column =>
  (recitation) =>
    recitation.heardBy === 'app' ? column(recitation) : '';

/** A surah and an ayah never share a cell: a spreadsheet would read `2:25` as a time. */
const COLUMNS = {
  date: ({ day }) => day,
  time: ifHeard(({ createdAt }) => clock(createdAt)),
  surah: ({ passage }) => surahName(passage.start.surah),
  fromSurah: ({ passage }) => passage.start.surah,
  fromAyah: ({ passage }) => passage.start.ayah,
  toSurah: ({ passage }) => passage.end.surah,
  toAyah: ({ passage }) => passage.end.ayah,
  score: ({ score, heardBy }) => (heardBy === 'self' ? '' : score),
  seconds: ifHeard(({ durationMs }) => Math.round(durationMs / 1000)),
  mode: ifHeard(({ mode }) => t(`modes.${mode}`)),
  clarity: ifHeard(({ clarityLevel }) => t(`clarity.${clarityLevel}`)),
  counted: ({ counts }) => t(counts ? 'report.yes' : 'report.no'),
  mistakes: ({ mistakes }) => mistakes,
  heardBy: ({ heardBy }) => t(`logbook.listeners.${heardBy}`),
} satisfies Record<string, Column>;

/** Newest first. */
export async function writeHistoryCsv(library: Library, name: string, append: (text: string) => Promise<void>) {
  const keys = Object.keys(COLUMNS) as (keyof typeof COLUMNS)[];
  await append(BYTE_ORDER_MARK + csvLines([[t('profiles.name'), ...keys.map((key) => t(`report.columns.${key}`))]]));
  let page = await library.history({ limit: ROWS_AT_ONCE });
  for (; page.length > 0; page = await library.history({ limit: ROWS_AT_ONCE, before: page.at(-1) })) {
    await append(csvLines(page.map((recitation) => [asText(name), ...keys.map((key) => COLUMNS[key](recitation))])));
  }
}
