// A pack is a zip file with nothing compressed, since a phone would inflate it slowly at each start. See docs/packs.md.
import { unzipSync } from 'fflate';
import * as z from 'zod/mini';
import { bundledItems, Mushaf, Translation, type Meaning } from '../quran';

export const PACK_FORMAT = 1;
/** Between an ayah's items, and between a page's lines. */
export const SEPARATOR = '|';

const positive = z.number().check(z.positive());

const mushafHead = z.object({
  format: z.literal(PACK_FORMAT),
  id: z.string(),
  style: z.object({
    linesAPage: positive,
    lineEm: positive,
    lineHeightEm: positive,
    openingLineEm: positive,
    spaceEm: positive,
    ruled: z.boolean(),
    parts: z.enum(['juz', 'para']),
  }),
  font: z.nullable(z.string().check(z.regex(/^[\w-]+$/))),
  basmala: z.string(),
  pageStarts: z.array(z.int()),
  centredLines: z.record(z.string(), z.array(z.int())),
  /** Where the print does not count al-Fatiha's basmala: that surah's ayahs and page with the basmala counted. */
  countedFatiha: z.optional(z.object({ ayahs: z.array(z.string()), page: z.string() })),
});
export type MushafHead = z.infer<typeof mushafHead>;

const translationHead = z.object({
  format: z.literal(PACK_FORMAT),
  id: z.string(),
  language: z.string(),
  script: z.enum(['latin', 'urdu']),
  credit: z.string(),
});
export type TranslationHead = z.infer<typeof translationHead>;

const NEW_LINE = 10;
const decoder = new TextDecoder();

function open(pack: Uint8Array) {
  const files = unzipSync(pack);
  function bytesOf(name: string): Uint8Array {
    const bytes = files[name];
    if (!bytes) throw new Error(`The pack has no ${name}.`);
    return bytes;
  }
  /** Gives any line of a file, from 0. Only that line is decoded, and the file is scanned only as far as it. */
  function linesOf(name: string): (index: number) => string {
    const bytes = bytesOf(name);
    const starts = [0];
    return (index) => {
      while (starts.length <= index + 1) {
        const end = bytes.indexOf(NEW_LINE, starts[starts.length - 1]);
        if (end < 0) throw new RangeError(`The pack's ${name} has no line ${index + 1}.`);
        starts.push(end + 1);
      }
      return decoder.decode(bytes.subarray(starts[index], starts[index + 1]! - 1));
    };
  }
  return { head: JSON.parse(decoder.decode(bytesOf('pack.json'))) as unknown, bytesOf, linesOf };
}

export interface MushafPack {
  asPrinted: Mushaf;
  /** With the basmala as ayah 1 of al-Fatiha. It is `asPrinted` where the print counts it too. */
  basmalaCounted: Mushaf;
  font: { family: string; bytes: Uint8Array } | null;
}

export function readMushafPack(pack: Uint8Array): MushafPack {
  const { head, bytesOf, linesOf } = open(pack);
  const { countedFatiha, ...print } = mushafHead.parse(head);
  const pages = linesOf('pages.txt');
  const text = print.font === null ? null : linesOf('text.txt');
  const mushafWith = (fatiha: typeof countedFatiha) =>
    new Mushaf({
      ...print,
      countsBasmala: fatiha === countedFatiha,
      pageLines: (page) => (page === 1 && fatiha ? fatiha.page : pages(page - 1)).split(SEPARATOR),
      ayahItems: text ? (index) => (fatiha?.ayahs[index] ?? text(index)).split(SEPARATOR) : bundledItems,
    });
  const asPrinted = mushafWith(undefined);
  return {
    asPrinted,
    basmalaCounted: countedFatiha ? mushafWith(countedFatiha) : asPrinted,
    font: print.font === null ? null : { family: print.font, bytes: bytesOf('font.ttf') },
  };
}

export function readTranslationPack(pack: Uint8Array): Translation {
  const { head, linesOf } = open(pack);
  const [meanings, index] = [linesOf('meanings.jsonl'), linesOf('index.txt')];
  let vocabulary: string[] | undefined;
  return new Translation({
    ...translationHead.parse(head),
    meaningAt: (ayah) => JSON.parse(meanings(ayah)) as Meaning,
    vocabulary: () => (vocabulary ??= index(0).split(' ')),
    ayahsWith: (place) => JSON.parse(`[${index(place + 1)}]`) as number[],
  });
}
