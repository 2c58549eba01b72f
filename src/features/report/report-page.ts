import { markup } from '../../formats/html';
import { palettes } from '../../ui/theme';
import { standalonePage } from '../common/standalone-page';
import type { Report, ReportEntry, ReportNote } from './report';

const { ink, muted, accent, gilt, giltInk, rule, wrong, page } = palettes.light;

const style = (quranFont: string) => `
@font-face { font-family: Hafs; src: url(${quranFont}); }
@page { margin: 16mm; }
body { max-width: 44rem; margin: 0 auto; padding: 1.25rem; font: 15px/1.5 system-ui, sans-serif; color: ${ink}; }
@media screen { html { background: ${page}; } }
@media print { body { padding: 0; font-size: 10.5pt; } }
h1, h2, dd, .score { font-family: Georgia, serif; font-weight: normal; color: ${accent}; }
h1, h2, h3, p, dl, dd { margin: 0; }
h1 { font-size: 2.1em; line-height: 1.3; overflow-wrap: anywhere; }
h2 { margin-top: 1.4em; font-size: 1.3em; border-bottom: 1px solid ${gilt}; break-after: avoid; }
h3 { font-size: 1em; }
header { padding: 1em; border: 4px double ${gilt}; text-align: center; }
dl { display: flex; flex-wrap: wrap; gap: 0.5em; margin-top: 0.9em; padding-top: 0.7em; border-top: 1px solid ${rule}; }
dl div { flex: 1; display: flex; flex-direction: column-reverse; justify-content: flex-end; }
dd { font-size: 1.6em; }
dt, footer, .quiet { font-size: 0.87em; color: ${muted}; }
article { padding: 0.6em 0; border-bottom: 1px solid ${rule}; }
.line { display: flex; justify-content: space-between; align-items: center; gap: 1em; break-inside: avoid; }
.score { font-size: 1.5em; }
table { margin-top: 0.3em; border-collapse: collapse; }
tr { break-inside: avoid; }
th, td { padding: 0; padding-inline-end: 0.9em; text-align: start; vertical-align: baseline; }
th { font-size: 0.87em; color: ${giltInk}; }
th.mistake { color: ${wrong}; }
.weeks { width: 100%; }
.weeks tr { border-bottom: 1px solid ${rule}; }
.quran { font: 1.45em/1.9 Hafs; }
footer { margin-top: 1.5em; }`;

const note = ({ kind, isMistake, place, words, heard }: ReportNote) => markup`<tr>
<th scope="row" class="${isMistake ? 'mistake' : ''}">${kind}</th>
<td class="quiet"><bdi dir="ltr">${place}</bdi></td>
<td><bdi class="quran" lang="ar">${words}</bdi>
${heard && markup`<span class="quiet">${heard.label}</span> <bdi lang="ar">${heard.spelling}</bdi>`}</td>
</tr>`;

const entry = ({ passage, detail, score, notes }: ReportEntry) => markup`<article>
<div class="line"><div><h3>${passage}</h3><p class="quiet">${detail}</p></div><p class="score">${score}</p></div>
${notes.length > 0 ? markup`<table>${notes.map(note)}</table>` : null}
</article>`;

const section = ({ title, detail, entries }: Report['sections'][number]) => markup`<section><h2>${title}</h2>
${detail ? markup`<p class="quiet">${detail}</p>` : null}${entries.map(entry)}</section>`;

const weekTable = ({ title, weeks }: NonNullable<Report['byWeek']>) => markup`<section><h2>${title}</h2>
<table class="weeks"><tr><td></td>${(weeks[0]?.figures ?? []).map(({ label }) => markup`<th scope="col">${label}</th>`)}</tr>
${weeks.map(({ dates, figures }) => markup`<tr><th scope="row">${dates}</th>${figures.map(({ value }) => markup`<td>${value}</td>`)}</tr>`)}
</table></section>`;

export function reportPage(report: Report, quranFont: string): string {
  const { language, direction, title, name, dates, figures, byWeek, sections, footer } = report;
  return standalonePage(
    { language, direction, title: name || title, style: style(quranFont) },
    markup`<header>
${name ? markup`<p class="quiet">${title}</p>` : null}
<h1><bdi>${name || title}</bdi></h1>
<p>${dates}</p>
<dl>${figures.map(({ label, value }) => markup`<div><dt>${label}</dt><dd>${value}</dd></div>`)}</dl>
</header>
<main>${byWeek ? weekTable(byWeek) : null}${sections.map(section)}</main>
<footer>${footer.map((line) => markup`<p>${line}</p>`)}</footer>`,
  );
}
