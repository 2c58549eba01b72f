import { open, readFile, type FileHandle } from 'node:fs/promises';
import { Html, markup } from '../formats/html';
import type { Mode } from '../grading';
import { InputError, messageOf } from '../node/errors';
import type { Mushaf } from '../quran';
import { palettes } from '../ui/theme';
import { markedPages } from './html-page';
import { listMistakes, listNotes, passageNames, remark, type Finding } from './summary';
import type { Checked, Outcome } from './outcome';

/** This file and the built command both lie two folders below the package's root. */
const BUNDLED_FONT = new URL('../../assets/fonts/uthmanic-hafs-v22.ttf', import.meta.url);

const { ink, muted, dimmed, accent, gilt, giltInk, giltWash, rule, wrong, wrongWash, onWrong, missed, page } =
  palettes.light;

const styleSheet = ({ style }: Mushaf, font: Uint8Array) => `
@font-face { font-family: Quran; src: url(data:font/ttf;base64,${Buffer.from(font).toString('base64')}); }
body { max-width: 60rem; margin: 0 auto; padding: 0.75rem; font: 15px/1.5 system-ui, sans-serif; color: ${ink}; }
@media screen { html { background: ${page}; } }
h1, .score { font: 1.8em Georgia, serif; color: ${accent}; }
h2, p, figure { margin: 0; }
h2 { font-size: 1.1em; }
article { margin-top: 1.5em; padding-top: 0.8em; border-top: 1px solid ${gilt}; overflow-wrap: anywhere; }
article + article { break-before: page; }
article header { display: flex; justify-content: space-between; align-items: center; gap: 1em; }
.score { white-space: nowrap; }
figcaption, footer { font-size: 0.87em; color: ${muted}; text-align: center; }
footer, .pages { margin-top: 1em; }
.pages { display: flex; flex-flow: row-reverse wrap; justify-content: center; gap: 1em; }
figure { flex: 0 1 28rem; container-type: inline-size; break-inside: avoid; }
.page { padding: 0.3em; border: 4px double ${gilt}; font: calc((100cqw - 8px) / ${style.lineEm + 0.6}) Quran; }
.line { display: flex; flex-wrap: wrap; justify-content: space-between; align-items: center; line-height: ${style.lineHeightEm}em; }
.line + .line { border-top: ${style.ruled ? `1px solid ${rule}` : 'none'}; }
.line span { font-size: calc(1em * var(--size, 1)); white-space: nowrap; }
.centred { justify-content: center; column-gap: calc(${style.spaceEm}em * var(--size, 4)); }
.surah { background: ${giltWash}; }
.surah, .marker { color: ${giltInk}; }
.outside { color: ${dimmed}; }
.wrong { color: ${wrong}; background: ${wrongWash}; border-bottom: 2px solid; }
.missed { color: ${missed}; text-decoration: line-through 2px; }
.vowel { border-bottom: 2px dotted ${wrong}; }
.unsure { border-bottom: 2px dashed ${gilt}; }
.extra { padding: 0 0.4em; border-radius: 0.7em; color: ${onWrong}; background: ${wrong}; text-decoration: none; }
.line .extra { font: calc(0.6em * var(--size)) / 1.6 system-ui, sans-serif; white-space: nowrap; }
.page, .extra { print-color-adjust: exact; }`;

const opening = (mode: Mode, style: string) => markup`<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; font-src data:">
<title>Marked recitations</title>
<style>${new Html(style)}</style>
</head>
<body>
<h1>Marked recitations</h1>
<p>Mode: ${mode}. Words are marked <span class="wrong">wrong</span>, <span class="missed">missed</span>,
<ins class="extra">extra</ins>, <span class="unsure">unsure</span> or with a <span class="vowel">wrong vowel</span>.</p>
`;

const CLOSING = '<footer>The checker can be wrong, and does not replace a teacher.</footer>\n</body>\n</html>\n';

/** The text's own words are left to the page, which has the Quran's font. */
const listItem = ({ kind, place, heard }: Finding) =>
  markup`<li>${kind} ${place}${heard && markup`, heard <bdi lang="ar">${heard}</bdi>`}</li>`;

function markedPassage(part: Checked, mushaf: Mushaf): Html {
  const findings = part.otherPassage ? [] : [...listMistakes(part), ...listNotes(part)];
  return markup`${findings.length > 0 ? markup`<ul>${findings.map(listItem)}</ul>` : null}
<div class="pages">${markedPages(mushaf, mushaf.pagesOf(part.passage), part.marks)}</div>`;
}

function article(name: string, outcome: Outcome, mushaf: Mushaf): Html {
  const graded = outcome.status === 'graded' ? outcome : null;
  return markup`<article>
<header><div><h2><bdi>${name}</bdi></h2><p>${passageNames(outcome)}</p></div>
${graded && markup`<p class="score">${`${graded.score}%`}</p>`}</header>
<p>${remark(outcome)}</p>
${graded && graded.parts.map((part) => markedPassage(part, mushaf))}
</article>
`;
}

/** One file that needs nothing else and runs no script. It is written as results arrive, so none is held in memory. */
export class HtmlReport {
  private constructor(
    private readonly file: FileHandle,
    private readonly mushaf: Mushaf,
  ) {}

  /** `font` is the mushaf's own, if it has one. */
  static async create(path: string, mode: Mode, mushaf: Mushaf, font?: Uint8Array): Promise<HtmlReport> {
    // `hifz check --html *.m4a` would otherwise write over the first recording.
    if (!/\.html?$/i.test(path))
      throw new InputError(`--html takes the report's name, such as report.html, and got ${path}.`);
    const style = styleSheet(mushaf, font ?? (await readFile(BUNDLED_FONT)));
    const file = await open(path, 'w').catch((error: unknown) => {
      throw new InputError(`${path} cannot be written: ${messageOf(error)}.`);
    });
    await file.writeFile(opening(mode, style).text);
    return new HtmlReport(file, mushaf);
  }

  add(name: string, outcome: Outcome): Promise<void> {
    return this.file.writeFile(article(name, outcome, this.mushaf).text);
  }

  async close(): Promise<void> {
    await this.file.writeFile(CLOSING);
    await this.file.close();
  }
}
