import { markup } from '../../formats/html';
import { currentLanguage, i18n } from '../../i18n';
import { longDate, shortDate } from '../../i18n/format';
import { WRITING } from '../../i18n/languages';
import type { Mushaf } from '../../quran';
import type { Day } from '../../revision';
import { palettes } from '../../ui/theme';
import { standalonePage } from '../common/standalone-page';
import { partName, statusName } from '../plan/wording';
import { cellsOf, COLUMNS, passagesName, type Pupil } from './columns';

const { t } = i18n;
const { ink, muted, accent, gilt, giltInk, rule, wrong } = palettes.light;
const MAX_PASSAGES = 4;

const style = `
@page { margin: 12mm; }
body { margin: 0; font: 9.5pt/1.4 system-ui, sans-serif; color: ${ink}; }
h1 { margin: 0; font: 2em Georgia, serif; color: ${accent}; }
p { margin: 0; }
table { width: 100%; margin-top: 1em; border-collapse: collapse; }
tr { break-inside: avoid; border-bottom: 1px solid ${rule}; }
th, td { padding: 0.35em 0; padding-inline-end: 1em; text-align: start; vertical-align: baseline; }
thead th { color: ${giltInk}; border-bottom: 1px solid ${gilt}; }
.quiet { color: ${muted}; }
.passed { color: ${accent}; }
.failed { color: ${wrong}; }`;

function cells({ row }: Pupil, mushaf: Mushaf) {
  if (!row) return markup`<td colspan="4" class="quiet">${t('common.couldNotLoad')}</td>`;
  const { noWork, mistakes, lastHeard, juz, ayahs } = cellsOf(row, shortDate);
  const work = row.parts.map(
    (part) => markup`<p><span class="quiet">${partName(row.kind, part.part)}</span>
${passagesName(part, mushaf, MAX_PASSAGES)} <b class="${part.status}">${statusName(row.kind, part)}</b></p>`,
  );
  return markup`<td>${work.length > 0 ? work : noWork}</td><td>${mistakes}</td><td>${lastHeard}</td>
<td><p>${juz}</p><p class="quiet">${ayahs}</p></td>`;
}

/** For printing. The headings come again on each sheet. */
export function classPage(day: Day, pupils: readonly Pupil[], mushaf: Mushaf): string {
  const language = currentLanguage();
  const title = t('class.title');
  const headings = COLUMNS.map((column) => markup`<th scope="col">${t(`class.columns.${column}`)}</th>`);
  const rows = pupils.map(
    (pupil) => markup`<tr><th scope="row"><bdi>${pupil.name}</bdi></th>${cells(pupil, mushaf)}</tr>`,
  );
  return standalonePage(
    { language, direction: WRITING[language].direction, title, style },
    markup`<h1>${title}</h1><p>${longDate(day)}</p>
<table><thead><tr>${headings}</tr></thead><tbody>${rows}</tbody></table>`,
  );
}
