import { markup, type Html } from '../formats/html';
import type { JudgedMark } from '../grading';
import {
  getSurah,
  lastWordOf,
  rightToLeft,
  wordKey,
  type Mushaf,
  type PageLine,
  type TextLine,
  type WordItem,
  type WordKey,
} from '../quran';

/** The width of an extra word's chip, in em of the line's text: its padding, and each of its letters. */
const CHIP_EM = { padding: 1, letter: 0.35 };

/** A word's own mark and the extra words after it. */
type MarksByWord = Map<WordKey, JudgedMark[]>;

function marksOn(item: WordItem, marks: MarksByWord): JudgedMark[] {
  // Index 0 holds the extra words before an ayah's first.
  const indexes = new Set([...(item.wordIndex === 1 ? [0] : []), item.wordIndex, lastWordOf(item)]);
  return [...indexes].flatMap((wordIndex) => marks.get(wordKey({ ...item, wordIndex })) ?? []);
}

function lookOf(marks: JudgedMark[]): string {
  if (marks.length === 0) return 'outside';
  const mistake = marks.find(({ type }) => type !== 'ok');
  if (mistake) return mistake.type;
  if (marks.some((mark) => mark.endingWrong || mark.vowelWrong)) return 'vowel';
  return marks.some((mark) => mark.unsure) ? 'unsure' : 'ok';
}

function textLine(line: TextLine, marks: MarksByWord, { style }: Mushaf): Html {
  let widthEm = line.widthEm;
  const chip = ({ heard }: JudgedMark) => {
    widthEm += CHIP_EM.padding + CHIP_EM.letter * (heard?.length ?? 0);
    return markup`<ins class="extra">${heard}</ins>`;
  };
  const items = line.items.flatMap((item) => {
    if (item.kind === 'marker') return markup`<span class="marker">${rightToLeft(item.text)}</span>`;
    const all = marksOn(item, marks);
    const extras = all.filter(({ type }) => type === 'extra');
    return [
      ...extras.filter(({ wordIndex }) => wordIndex === 0).map(chip),
      markup`<span class="${lookOf(all.filter(({ type }) => type !== 'extra'))}">${item.text}</span>`,
      ...extras.filter(({ wordIndex }) => wordIndex > 0).map(chip),
    ];
  });
  // A line that is too long is set smaller. One with a whole ayah added to it wraps instead.
  const size = Math.max(0.6, Math.min(1, style.lineEm / widthEm)).toFixed(3);
  return markup`<p class="${line.centred ? 'line centred' : 'line'}" style="--size: ${size}">${items}</p>`;
}

function pageLine(line: PageLine, marks: MarksByWord, mushaf: Mushaf): Html {
  if (line.kind === 'text') return textLine(line, marks, mushaf);
  const basmala = markup`<span>${mushaf.basmala}</span>`;
  if (line.kind === 'basmala') return markup`<p class="line centred">${basmala}</p>`;
  const name = markup`<span class="name">${getSurah(line.surah).nameArabic}</span>`;
  return markup`<p class="line centred surah">${name}${line.withBasmala ? basmala : null}</p>`;
}

/** The pages of a mushaf, line for line, with the marks on their words. `html-report.ts` holds their style. */
export function markedPages(mushaf: Mushaf, pages: number[], marks: JudgedMark[]): Html[] {
  const byWord: MarksByWord = new Map();
  for (const mark of marks) byWord.set(wordKey(mark), [...(byWord.get(wordKey(mark)) ?? []), mark]);
  return pages.map((number) => {
    const lines = mushaf.page(number).lines.map((line) => pageLine(line, byWord, mushaf));
    return markup`<figure><div class="page" lang="ar" dir="rtl">${lines}</div>
<figcaption>Page ${`${number}`}</figcaption></figure>`;
  });
}
