import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { before, describe, test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { fixture, needs, root } from '../../test/support/needs';
import { mushafPack, PACKED_MUSHAFS, readSource } from '../../test/support/packs';
import type { MushafPack } from '../media/pack-file';
import {
  ayahAt,
  ayahWords,
  formatPassage,
  hasBasmala,
  indexOfAyah,
  itemsOn,
  lastWordOf,
  MADINAH,
  passageAyahs,
  passageIn,
  RUKUS,
  SURAHS,
  TOTAL_AYAHS,
  wordAfter,
  wordKey,
  type Mushaf,
  type PageLine,
  type WordRef,
} from '../quran';
import { lessonProgress } from '../revision/lesson';
import { measurer } from './measure';
import { SOURCES } from './sources';

const allPages = (mushaf: Mushaf) => Array.from({ length: mushaf.pageCount }, (_, index) => mushaf.page(index + 1));
const allAyahs = Array.from({ length: TOTAL_AYAHS }, (_, index) => ayahAt(index));

/** The consonants that every spelling writes. */
const skeleton = (text: string) =>
  text
    .replace(/ة/g, 'ت')
    .replace(/[^بت-غف-ه]/g, '')
    .replace(/(.)\1+/g, '$1');
const bare = (text: string) => text.replace(/[\s\u200c\u202c\u202e]/g, '');
const textOf = (line: PageLine) => (line.kind === 'text' ? line.items.map(({ text }) => text).join(' ') : line.kind);

describe('mushafs', needs('fixtures'), () => {
  const packs: Record<string, MushafPack> = {
    [MADINAH.id]: { asPrinted: MADINAH, basmalaCounted: MADINAH, font: null },
  };
  before(async () => {
    for (const id of PACKED_MUSHAFS) packs[id] = await mushafPack(id);
  });

  for (const id of [MADINAH.id, ...PACKED_MUSHAFS]) {
    test(`${id}: each of the 77,430 words has its place on a page, in order, and is that word`, () => {
      const mushaf = packs[id].asPrinted;
      let next: WordRef | null = { surah: 1, ayah: 1, wordIndex: 1 };
      let count = 0;
      const speltOtherwise: string[] = [];
      for (const page of allPages(mushaf)) {
        for (const item of itemsOn(page).filter((item) => item.kind === 'word')) {
          assert.equal(wordKey(item), wordKey(next));
          const ours = ayahWords(item.surah, item.ayah).slice(item.wordIndex - 1, lastWordOf(item));
          if (skeleton(item.text) !== skeleton(ours.join('')))
            speltOtherwise.push(`${item.surah}:${item.ayah}:${item.wordIndex}`);
          for (let held = 0; held < ours.length; held++, count++) {
            assert.equal(mushaf.pageOf(next), page.number);
            next = wordAfter(next);
          }
        }
      }
      assert.deepEqual([count, next], [77_430, null]);
      // IndoPak writes وأن لو, where the Madinah print leaves the ن out.
      assert.deepEqual(speltOtherwise, mushaf.font ? ['72:16:1'] : []);
    });

    test(`${id}: its font has every glyph, and gives each item its width`, async () => {
      const { asPrinted, basmalaCounted, font } = packs[id];
      const measure = await measurer(font?.bytes ?? readFileSync(join(root, 'assets/fonts/uthmanic-hafs-v22.ttf')));
      assert.throws(() => measure('漢'), /cannot draw/);
      for (const { text, widthEm } of [...allPages(asPrinted), basmalaCounted.page(1)].flatMap(itemsOn)) {
        assert.equal(measure(text) / 100, widthEm, text);
      }
      for (const title of [asPrinted.basmala, ...SURAHS.map(({ nameArabic }) => `سورة ${nameArabic}`)]) measure(title);
    });

    test(`${id}: each surah opens with its header and its basmala`, () => {
      const openings = allPages(packs[id].asPrinted)
        .flatMap(({ lines }) => lines)
        .flatMap((line) => {
          if (line.kind === 'text')
            return line.items
              .filter((item) => item.ayah === 1 && item.wordIndex === 1)
              .map(({ surah }) => `text ${surah}`);
          return [`${line.kind} ${line.surah}`, ...(line.withBasmala ? [`basmala ${line.surah}`] : [])];
        });
      const wanted = SURAHS.flatMap(({ number }) =>
        ['header', ...(hasBasmala(number) ? ['basmala'] : []), 'text'].map((kind) => `${kind} ${number}`),
      );
      assert.deepEqual(openings, wanted);
    });

    test(`${id}: its pages' passages, and their halves, leave out no ayah`, () => {
      const mushaf = packs[id].asPrinted;
      let next = 0;
      for (const page of allPages(mushaf)) {
        const whole = mushaf.pagePassage(page.number);
        const starting = itemsOn(page).filter(({ wordIndex }) => wordIndex === 1).length;
        assert.deepEqual([whole.start, whole.end].map(indexOfAyah), [
          starting ? next : next - 1,
          (next += starting) - 1,
        ]);
        const [first, second] = [mushaf.halfPagePassage(page.number, 1), mushaf.halfPagePassage(page.number, 2)];
        assert.deepEqual({ start: first.start, end: second.end }, whole);
        assert.equal(indexOfAyah(second.start) - indexOfAyah(first.end), starting > 1 ? 1 : 0);
      }
      assert.equal(next, TOTAL_AYAHS);
    });
  }

  test('the 15-line mushaf has the pages, lines and very characters of its source', async () => {
    const pages = `${await readSource(SOURCES.indoPak15)}`.split(/^ {2}\[/m).slice(1);
    const wanted = pages.map((page, index) =>
      page
        .split("'")
        .filter((_, place) => place % 2)
        .map((line) => (line.startsWith('سُورَةُ') ? 'header' : index > 0 && line.endsWith('۝') ? 'basmala' : bare(line))),
    );
    assert.equal(wanted.length, 610);
    assert.deepEqual(
      allPages(packs['indopak-15'].asPrinted).map(({ lines }) => lines.map(textOf).map(bare)),
      wanted,
    );
  });

  for (const [id, source, count, midAyah] of [
    ['indopak-16', SOURCES.indoPak16, 548, 448],
    ['indopak-13', SOURCES.indoPak13, 847, 692],
  ] as const) {
    test(`${id} has the very characters of its source, and starts each line where the source does`, async () => {
      const ayahs = `${await readSource(SOURCES.indoPakText)}`.split('"').filter((_, place) => place % 2);
      const pages = allPages(packs[id].asPrinted);
      assert.equal(
        bare(
          pages
            .flatMap(itemsOn)
            .map(({ text }) => text)
            .join(''),
        ),
        bare(ayahs.join('')),
      );

      // A place is an ayah and how many of its characters have gone by.
      const wanted = `${await readSource(source)}`
        .split('Page(')
        .slice(1)
        .map((page) =>
          page
            .split('Line(')
            .slice(1)
            .map((line) => {
              const [ayah, word] = line.split(',').map((number) => parseInt(number));
              if (ayah < 0) return word === -999 ? 'basmala' : 'header';
              return [ayah, bare(ayahs[ayah].split('\u200c').slice(0, word).join('')).length];
            }),
        );
      const passed = Array<number>(TOTAL_AYAHS).fill(0);
      const starts = pages.map(({ lines }) =>
        lines.map((line) => {
          if (line.kind !== 'text') return line.kind;
          const start = [indexOfAyah(line.items[0]), passed[indexOfAyah(line.items[0])]];
          for (const item of line.items) passed[indexOfAyah(item)] += bare(item.text).length;
          return start;
        }),
      );
      assert.deepEqual(starts, wanted);
      assert.deepEqual([pages.length, pages.filter((page) => itemsOn(page)[0].wordIndex > 1).length], [count, midAyah]);
    });
  }

  test('the 1405 H print sets the bundled text on the pages and lines of its source', () => {
    const mushaf = packs['madinah-1405'].asPrinted;
    const [head, ...rows] = `${gunzipSync(readFileSync(fixture('text-crosscheck/words-layout.tsv.gz')))}`
      .trim()
      .split('\n')
      .map((row) => row.split('\t'));
    const secondHalves = ['15:7:2', '27:20:5', '36:22:2'];
    const wanted = rows
      .filter(([place]) => !secondHalves.includes(place))
      .map((row) => `${row[head.indexOf('page1405')]}:${row[head.indexOf('line1405')]}`);
    const pages = allPages(mushaf);
    assert.deepEqual(
      pages.flatMap(({ number, lines }) =>
        lines.flatMap(({ items = [] }, line) => items.map(() => `${number}:${line + 1}`)),
      ),
      wanted,
    );
    assert.deepEqual(pages.flatMap(itemsOn), allPages(MADINAH).flatMap(itemsOn));
    assert.equal(allAyahs.filter((ayah) => mushaf.pageOf(ayah) !== MADINAH.pageOf(ayah)).length, 56);
  });

  test('an IndoPak al-Fatiha has either numbering, and the same words under both', () => {
    const numbers = (mushaf: Mushaf) =>
      itemsOn(mushaf.page(1)).flatMap(({ kind, ayah, text }) =>
        kind === 'marker' ? `${ayah}=${/[١-٩]/.exec(text) ?? ''}` : [],
      );
    const words = (mushaf: Mushaf) =>
      itemsOn(mushaf.page(1))
        .filter(({ kind }) => kind === 'word')
        .map(wordKey);
    for (const id of ['indopak-13', 'indopak-15', 'indopak-16']) {
      const { asPrinted, basmalaCounted } = packs[id];
      assert.deepEqual(numbers(asPrinted), ['1=', '2=١', '3=٢', '4=٣', '5=٤', '6=٥', '7=٦', '7=٧']);
      assert.deepEqual(numbers(basmalaCounted), numbers(MADINAH));
      assert.deepEqual([words(asPrinted), words(basmalaCounted)], [words(MADINAH), words(MADINAH)]);
      assert.deepEqual([asPrinted.countsBasmala, basmalaCounted.countsBasmala], [false, true]);
    }
    assert.ok(packs['madinah-1405'].asPrinted.countsBasmala);
  });

  test('each ruku ends at its sign in the IndoPak texts', () => {
    const ends = Array.from({ length: RUKUS.count }, (_, index) => indexOfAyah(RUKUS.passage(index + 1).end));
    for (const id of ['indopak-15', 'indopak-16']) {
      const signed = allAyahs.filter((ayah) => packs[id].asPrinted.items(ayah).at(-1).text.includes('\u08d6'));
      assert.deepEqual(signed.map(indexOfAyah), ends, id);
    }
  });

  test('a long lesson is cut at the ends of its own mushaf’s pages', () => {
    const mushaf = packs['indopak-13'].asPrinted;
    const ayahs = passageAyahs(passageIn(2, 1, 100)).map(indexOfAyah);
    const [, ...later] = lessonProgress(ayahs, 3600, () => false, mushaf).lesson.passages;
    assert.ok(later.length > 2);
    for (const { start } of later) assert.deepEqual(start, mushaf.pagePassage(mushaf.pageOf(start)).start);
  });

  test('an ayah that crosses pages is on all of them', () => {
    const mushaf = packs['indopak-13'].asPrinted;
    assert.deepEqual(mushaf.pagesOf(passageIn(2, 13)), [3, 4]);
    assert.equal(formatPassage(mushaf.pagePassage(3)), '2:5-13');
    assert.equal(formatPassage(mushaf.linePassage(4, 1)), '2:13-14');
    assert.equal(mushaf.linePassage(2, 1), null);
  });
});
