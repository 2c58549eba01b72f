import Papa from 'papaparse';
import { plain } from '../../quran/spelling';
import { MAX_NAME_LENGTH, nameKey, tidyName } from './profile';

type SkipReason = 'repeated' | 'taken' | 'long' | 'notName';

export interface NameList {
  names: string[];
  skipped: { text: string; reason: SkipReason }[];
}

/** Matches a whole cell, once that is `plain`. */
const anyHeading = (...headings: string[]) => new RegExp(`^(${headings.join('|')})$`);
const FULL_NAME = anyHeading(
  '((full|students?|pupils?|childs?) )*names?( of (the )?(student|pupil)s?)?|students?|pupils?',
  'nama( lengkap)?( (santri|siswa|murid|peserta( didik)?))?',
  '(ال)?اسما?( (الطالبه?|الطلاب|الطالبات|التلميذه?|الكامل|الثلاثي|الرباعي))?',
  '(طالب ?علم كا |پورا |مكمل )?نام( طالب ?علم)?',
);
const FIRST_NAME = anyHeading('(first|given) ?name|forename|nama depan|الاسم الاول');
const LAST_NAME = anyHeading('(last|family) ?name|surname|nama belakang|اسم العايله|الاسم الاخير|اللقب');
const isNameHeading = (cell: string) => FULL_NAME.test(plain(cell)) || FIRST_NAME.test(plain(cell));

/** What WhatsApp and Telegram put before each message when several are copied: `[6/1, 21:04] Ustadh: `. */
const SENDER = /^\[[^\]]{0,30}\p{Nd}[:.]\p{Nd}{2}[^\]]{0,30}\] ?[^:]{0,60}:/u;
/** `1.`, `(2)`, `٣-`, `4 ` or a digit in a key cap, perhaps in WhatsApp's bold. */
const NUMBER = /^[*_(#]?(?:\p{Nd}{1,3}(?:[\s.)\-–:/_۔،٫]|$)|(?:\d\ufe0f?\u20e3)+|🔟)/u;
const BULLET = /^(?:[-–*] |[•◦▪●·])/;
const PHONE_NUMBER = /[(+]{0,2}\p{Nd}[\p{Nd} ()-]{6,}/gu;
/** From the first letter to the last, which drops ticks, emoji and asterisks. ‘Umar and Ali (B) keep their marks. */
const NAME = /(?:['‘’](?=\p{L}))?[\p{L}\p{N}](?:.*[\p{L}\p{M}\p{N})'’.])?/u;
const SEPARATOR = /[,;،؛]/;

const hasLetter = (text: string) => /\p{L}/u.test(text);
const isMostly = <T>(items: readonly T[], test: (item: T) => boolean) => 2 * items.filter(test).length > items.length;

/** With no heading to go by: the first column of words that differ from row to row, and then a column of surnames. */
function guessNameColumns(rows: readonly string[][]): number[] {
  const cellsOf = (column: number) => rows.map((row) => row[column] ?? '');
  const holdsNames = (column: number) =>
    isMostly(cellsOf(column), (cell) => /\p{L}\p{M}*\p{L}/u.test(cell) && !/[\p{Nd}@]/u.test(cell)) &&
    2 * new Set(cellsOf(column)).size > rows.length;
  const width = rows.reduce((widest, row) => Math.max(widest, row.length), 0);
  const first = Array.from({ length: width }, (_, column) => column).find(holdsNames) ?? 0;
  const areFirstNames = isMostly(cellsOf(first), (cell) => !cell.includes(' '));
  return areFirstNames && holdsNames(first + 1) ? [first, first + 1] : [first];
}

function nameColumnsUnder(headings: readonly string[]): number[] {
  const [full, first, last] = [FULL_NAME, FIRST_NAME, LAST_NAME].map((heading) =>
    headings.findIndex((cell) => heading.test(plain(cell))),
  ) as [number, number, number];
  // Beside "Surname" and no "First name", "Name" is the first name.
  return (full >= 0 && first >= 0 ? [full] : [full, first, last]).filter((column) => column >= 0);
}

interface Entry {
  text: string;
  /** It is a title, a heading or a greeting. */
  isAside?: boolean;
}

function tableEntries(rows: readonly string[][]): Entry[] {
  if (rows.length === 1) return rows[0]!.map((text) => ({ text, isAside: isNameHeading(text) }));
  const headings = rows.findIndex((row) => row.some(isNameHeading));
  const columns = headings < 0 ? guessNameColumns(rows) : nameColumnsUnder(rows[headings]!);
  return rows.map((row, index) => {
    const text = columns.map((column) => row[column] ?? '').join(' ');
    return index > headings && hasLetter(text) ? { text } : { text: row.join(' '), isAside: true };
  });
}

function listEntries(lines: readonly string[]): Entry[] {
  const isItem = (line: string) => NUMBER.test(line) || BULLET.test(line);
  const [first, last] = isMostly(lines, isItem)
    ? [lines.findIndex(isItem), lines.findLastIndex(isItem)]
    : [0, lines.length];
  const partsOf = (line: string) => line.split(SEPARATOR).filter(hasLetter);
  const areSurnamesFirst = lines.length > 1 && isMostly(lines, (line) => partsOf(line).length === 2);
  return lines.flatMap((text, index) => {
    const isTitle = !isItem(text) && (/:[*_]?$/.test(text) || isNameHeading(text));
    if (isTitle || index < first || index > last) return { text, isAside: true };
    return areSurnamesFirst ? { text } : partsOf(text).map((part) => ({ text: part }));
  });
}

function entriesOf(pasted: string): Entry[] {
  // WhatsApp puts a word joiner after each number of a list.
  const text = pasted.replace(/\r\n?|[\u2028\u2029]/g, '\n').replace(/[\u2060\u061c]/g, '');
  const rowsBy = (delimiter: string) =>
    Papa.parse<string[]>(text, { delimiter, newline: '\n', skipEmptyLines: 'greedy' }).data.map((row) =>
      row.map(tidyName),
    );
  if (/\S *\t[\t ]*\S/.test(text)) return tableEntries(rowsBy('\t'));
  const csv = [',', ';'].map(rowsBy).find((rows) => rows.some((row) => row.length > 1 && row.some(isNameHeading)));
  if (csv) return tableEntries(csv);
  const lines = text.split('\n').map((line) => tidyName(line).replace(SENDER, '').trim());
  return listEntries(lines.filter(Boolean));
}

/** The names in a pasted list: a spreadsheet's cells, a numbered message, or names between commas. */
export function parseNameList(pasted: string, takenNames: readonly string[]): NameList {
  const list: NameList = { names: [], skipped: [] };
  const seen = new Map<string, SkipReason>(takenNames.map((name) => [nameKey(name), 'taken']));
  for (const { text, isAside } of entriesOf(pasted)) {
    if (!hasLetter(text)) continue;
    const name = tidyName(NAME.exec(text.trim().replace(NUMBER, '').replace(PHONE_NUMBER, ' '))?.[0] ?? '');
    const reason = isAside ? 'notName' : [...name].length > MAX_NAME_LENGTH ? 'long' : seen.get(nameKey(name));
    if (reason) list.skipped.push({ text: name, reason });
    else {
      list.names.push(name);
      seen.set(nameKey(name), 'repeated');
    }
  }
  return list;
}
