// Reads the sources' pages. They are TypeScript and Dart files that hold one literal each, and are never run.
import { hasBasmala } from '../quran';
import { at } from '../quran/at';

/** A line of text is its words and ayah markers, as the source splits them. */
export type PrintedLine = 'header' | 'basmala' | 'header basmala' | string[];
export type PrintedPage = PrintedLine[];

const captures = (text: string, pattern: RegExp) => [...text.matchAll(pattern)].map((match) => at(match, 1));

/** DigitalKhatt's form: a list of pages, each a list of lines, each a string. */
export function readDigitalKhatt(source: string): PrintedPage[] {
  let surah = 0;
  let afterHeader = false;
  return captures(source, /\[([^[\]]*)\]/g).map((page) =>
    captures(page, /'(.*)'/g).map((line) => {
      const isBasmala = afterHeader && hasBasmala(surah);
      afterHeader = line.startsWith('سُورَةُ ');
      if (afterHeader) surah++;
      // The ۞ sign belongs to the word after it.
      return afterHeader ? 'header' : isBasmala ? 'basmala' : line.split(/(?<!۞) /);
    }),
  );
}

const DART_BASMALA = -999;

/** The Dart form: a text of one string an ayah, and a layout that gives the ayah and word at which each line starts. */
export function readDartLayout(layout: string, text: string): PrintedPage[] {
  const ayahs = captures(text, /"(.*)"/g).map((ayah) => ayah.split('\u200c').filter(Boolean));
  const tokens = ayahs.flat();
  let count = 0;
  const ayahStarts = ayahs.map(({ length }) => (count += length) - length);

  const pages = captures(layout, /Page\(\d+, \[([^\]]*)\]/g).map((page) =>
    [...page.matchAll(/Line\((-?\d+), (-?\d+)\)/g)].map(([, ayah, word]) => {
      if (Number(ayah) >= 0) return at(ayahStarts, Number(ayah)) + Number(word);
      return Number(word) === DART_BASMALA ? 'basmala' : 'header';
    }),
  );
  const lines = pages.flat();
  const starts = lines.filter((line) => typeof line === 'number');
  let [lineCount, textCount, surah] = [0, 0, 0];
  return pages.map((page) =>
    page.map((line) => {
      const next = lines[++lineCount];
      if (typeof line === 'number') return tokens.slice(line, starts[++textCount]);
      // The 16-line print mostly sets the basmala in the header, and the layout then leaves it out.
      return line === 'header' && hasBasmala(++surah) && next !== 'basmala' ? 'header basmala' : line;
    }),
  );
}
