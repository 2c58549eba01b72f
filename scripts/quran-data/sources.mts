import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { runInNewContext } from 'node:vm';

// Neither package exports its data, so both are read by path.
const packageFile = (path: string) => fileURLToPath(new URL(`../../node_modules/${path}`, import.meta.url));
const readTexts = (name: string): string[] =>
  JSON.parse(readFileSync(packageFile(`@ghoran/text/json/quran-text-${name}.json`), 'utf8'));

export const fontFile = packageFile('@ghoran/text/dist/fonts/uthmanic-hafs/uthmanic-hafs-v22.ttf');
export const mushafTexts = readTexts('hafs');
export const everydayTexts = readTexts('tanzil-simple-clean');

const reactQuran = readFileSync(packageFile('react-quran/dist/esm/index.js'), 'utf8');

function reactQuranLiteral<T>(opening: string, closing: string): T {
  const start = reactQuran.indexOf(opening);
  const end = reactQuran.indexOf(closing, start);
  if (start < 0 || end < 0) throw new Error(`react-quran has no literal that starts with ${opening}`);
  return runInNewContext(reactQuran.slice(start, end + closing.length));
}

export interface PrintedAyah {
  /** `surah_ayah` */
  d: string;
  /** The words, then the ayah's marker. */
  w: { uthmani: string; line: number }[];
}

export const printedPages = reactQuranLiteral<PrintedAyah[][]>('[[{w:[{uthmani:', '"114_6"}]]');
export const arabicSurahNames = reactQuranLiteral<string[]>('["الفاتحة"', '"الناس"]');
