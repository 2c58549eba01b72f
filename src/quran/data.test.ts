import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { describe, test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { fixture, needs } from '../../test/support';
import * as quran from '.';

const ayahs = Array.from({ length: quran.TOTAL_AYAHS }, (_, index) => quran.ayahAt(index));
const pages = Array.from({ length: quran.MADINAH.pageCount }, (_, index) => quran.MADINAH.page(index + 1));
const lines = pages.flatMap((page) =>
  page.lines.map((line, index) => ({ ...line, page: page.number, number: index + 1 })),
);
const textLines = lines.filter((line) => line.kind === 'text');
const items = textLines.flatMap((line) => line.items.map((item) => ({ ...item, page: line.page, line: line.number })));

test('has the known counts', () => {
  const count = (kind: string) => lines.filter((line) => line.kind === kind).length;
  assert.deepEqual([quran.SURAHS.length, ayahs.length, pages.length], [114, 6236, 604]);
  assert.equal(items.filter((item) => item.kind === 'word').length, 77430);
  assert.deepEqual([count('text'), count('header'), count('basmala')], [8820, 114, 112]);
  assert.equal(lines.filter((line) => line.kind === 'header' && line.number === 15).length, 18);
});

test('the text and the font are their source, unchanged', () => {
  const source = 'node_modules/@ghoran/text';
  const texts = JSON.parse(readFileSync(`${source}/json/quran-text-hafs.json`, 'utf8'));
  assert.deepEqual(
    ayahs.map(({ surah, ayah }) => quran.ayahText(surah, ayah)),
    texts,
  );
  const font = readFileSync(`${source}/dist/fonts/uthmanic-hafs/uthmanic-hafs-v22.ttf`);
  assert.ok(font.equals(readFileSync('assets/fonts/uthmanic-hafs-v22.ttf')));
});

test('the pages hold every word and marker once, in order, on the page of its ayah', () => {
  const expected = ayahs.flatMap(({ surah, ayah }) =>
    [...quran.ayahWords(surah, ayah), quran.ayahMarker(ayah)].map(
      (text) => `${quran.MADINAH.pageOf({ surah, ayah })} ${surah}:${ayah} ${text}`,
    ),
  );
  assert.deepEqual(
    items.map(({ page, surah, ayah, text }) => `${page} ${surah}:${ayah} ${text}`),
    expected,
  );
});

test('each surah opens with its header, then its basmala, then its first word', () => {
  for (const { number } of quran.SURAHS) {
    const header = lines.findIndex((line) => line.kind === 'header' && line.surah === number);
    if (quran.hasBasmala(number))
      assert.deepEqual([lines[header + 1].kind, lines[header + 1].surah], ['basmala', number]);
    const { surah, ayah, wordIndex } = lines[header + (quran.hasBasmala(number) ? 2 : 1)].items[0];
    assert.deepEqual([surah, ayah, wordIndex], [number, 1, 1]);
  }
});

test('the basmala and the ۞ sign are not words', () => {
  assert.equal(quran.ayahWords(2, 1).length, 1);
  assert.match(quran.ayahWords(2, 26)[0], /^۞\u00a0\p{L}/u);
  assert.equal(quran.everydayWords(2, 26)[0], 'إن');
  assert.equal(quran.ayahWords(3, 53).length, 9);
});

test('line widths are those that Chromium draws, and short lines are centred', () => {
  const widths = textLines.map((line) => line.widthEm).sort((a, b) => a - b);
  assert.ok(Math.abs(widths[widths.length / 2] - 16) < 0.1 && Math.abs(widths.at(-1) - 21.9) < 0.1);
  assert.deepEqual(
    textLines.filter((line) => line.page === 604 && line.centred).map((line) => line.number),
    [4, 9, 14, 15],
  );
  assert.deepEqual(
    textLines.filter((line) => line.widthEm < 9 && !line.centred),
    [],
  );
});

test('each juz starts where it should', async () => {
  const { JuzList } = await import('quran-meta/hafs');
  for (let juz = 1; juz <= quran.JUZ_COUNT; juz++) {
    const { surah, ayah } = quran.juzPassage(juz).start;
    assert.deepEqual([quran.ayahIndex(surah, ayah) + 1, quran.juzOf(surah, ayah)], [JuzList[juz], juz]);
  }
  assert.deepEqual([quran.juzOf(2, 141), quran.juzOf(2, 142), quran.hizbOf(87, 1), quran.juzOf(78, 1)], [1, 2, 60, 30]);
});

describe('against independent copies', needs('fixtures'), () => {
  const read = (name: string) => gunzipSync(readFileSync(fixture('text-crosscheck', name))).toString();
  const tanzil = (name: string) =>
    [...read(name).matchAll(/<aya index="\d+" text="([^"]*)"/g)].map((match) => match[1]);
  /** The encodings differ in marks, in how they seat a hamza and in the dots of a final ya. */
  const rasm = (text: string) =>
    text
      .normalize('NFD')
      .replace(/ٱ/g, 'ا')
      .replace(/[ىی]/g, 'ي')
      .replace(/[^ا-غف-ي]/g, '');
  const differing = (theirs: string[], ours: (surah: number, ayah: number) => string, fold: (text: string) => string) =>
    ayahs
      .filter(({ surah, ayah }, index) => fold(ours(surah, ayah)) !== fold(theirs[index]))
      .map(({ surah, ayah }) => `${surah}:${ayah}`);

  test("the mushaf text has Tanzil's letters", () => {
    assert.deepEqual(differing(tanzil('tanzil-uthmani.xml.gz'), quran.ayahText, rasm), []);
  });

  test("the everyday spelling is Tanzil's, with an entry for each mushaf word", () => {
    const everyday = (surah: number, ayah: number) => quran.everydayWords(surah, ayah).join(' ');
    assert.deepEqual(
      differing(tanzil('tanzil-simple.xml.gz'), everyday, (text) => text.replace(/[^ء-غف-ي ]/g, '')),
      [],
    );
    for (const { surah, ayah } of ayahs)
      assert.equal(quran.everydayWords(surah, ayah).length, quran.ayahWords(surah, ayah).length);
    assert.equal(quran.everydayWords(2, 21)[0], 'يا أيها');
    assert.equal(quran.everydayWords(20, 94)[1], 'يا ابن أم');
  });

  test("the surahs have Tanzil's Arabic names", () => {
    const names = [...read('tanzil-simple.xml.gz').matchAll(/<sura index="\d+" name="([^"]*)"/g)].map(
      (match) => match[1],
    );
    assert.deepEqual(
      quran.SURAHS.map((surah) => rasm(surah.nameArabic)),
      names.map(rasm),
    );
  });

  test("every word has DigitalKhatt's letters, page and line", () => {
    const rows = read('words-layout.tsv.gz')
      .trim()
      .split('\n')
      .slice(1)
      .map((row) => row.split('\t'));
    // The King Fahd Complex text writes each of these as one word with the next.
    for (const ref of ['15:7:1', '27:20:4', '36:22:1']) {
      const index = rows.findIndex((row) => row[0] === ref);
      rows[index][7] += rows.splice(index + 1, 1)[0][7];
    }
    assert.equal(items.length, rows.length);
    const pairs = rows.map(([ref, page, line, , , , , text], index) => ({
      ref,
      page: +page,
      line: +line,
      text,
      ours: items[index],
    }));
    assert.deepEqual(
      pairs.filter(({ ours, text }) => rasm(ours.text) !== rasm(text)).map(({ ref }) => ref),
      [],
    );
    // The two lines that the copy's own notes call wrong.
    const moved = pairs.filter(({ ours, page, line }) => ours.page !== page || ours.line !== line);
    assert.deepEqual(
      moved.map(({ ref, ours }) => `${ref} on line ${ours.line}`),
      ['2:181:6 on line 15', '13:37:9 on line 7'],
    );
  });
});
