import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { needs } from '../../test/support/needs';
import { mushafPack } from '../../test/support/packs';
import {
  divisionOf,
  formatPassage,
  inPassage,
  itemsOn,
  MADINAH,
  marginOf,
  oneOf,
  pagesOfEachJuz,
  paraName,
  parsePassage,
  parseReference,
  passageIn,
  searchParas,
  withBasmalaCounted,
  withoutBasmalaCounted,
  type Mushaf,
  type PassageError,
} from '.';

function read(typed: string, mushaf: Mushaf): string {
  try {
    return formatPassage(parsePassage(typed, Infinity, mushaf));
  } catch (error) {
    return (error as PassageError).problem ?? String(error);
  }
}

function assertReads(rows: Record<string, string>, mushaf = MADINAH) {
  const misread = Object.entries(rows).flatMap(([wanted, ways]) =>
    ways
      .split('|')
      .flatMap((way) => (read(way, mushaf) === wanted ? [] : `${way} gave ${read(way, mushaf)}, not ${wanted}`)),
  );
  assert.deepEqual(misread, []);
}

test('rukus are counted in a surah or in a para', () =>
  assertReads({
    '2:21-29':
      'baqarah ruku 3 | ruku 3 of al-baqarah | surah 2 ruku 3 | third ruku of baqarah | سورہ بقرہ رکوع ۳ | بقرہ کا تیسرا رکوع',
    '2:21-39': 'baqarah ruku 3-4 | rukus 3 and 4 of baqarah',
    '2:284-286': 'last ruku of baqarah | سورہ بقرہ کا آخری رکوع',
    '2:142-147': 'para 2 ruku 1 | first ruku of para 2 | پارہ ۲ رکوع ۱ | sayaqool ruku 1',
    '2:1-7': 'para 1 ruku 1',
    '2:130-141': 'para 1 ruku 16 | last ruku of para 1',
    noSuchDivision: 'baqarah ruku 41 | baqarah ruku 0 | ruku 559 | para 1 ruku 17',
  }));

test('a para has four quarters and two halves, and a juz of the Madinah mushaf eight quarters', () =>
  assertReads({
    '2:142-176': 'para 2 quarter 1 | first quarter of para 2 | para 2 pao 1 | پارہ ۲ کا پہلا پاؤ | sayaqul quarter 1',
    '2:142-201': 'para 2 quarters 1-2 | first half of para 2 | para 2 half 1 | پارہ ۲ نصف اول',
    '2:202-252': 'second half of para 2 | para 2 last half',
    '2:142-157': 'juz 2 quarter 1',
    noSuchDivision: 'para 2 quarter 5 | para 2 half 3 | juz 2 quarter 9',
  }));

test('a para is known by its name', () => {
  assertReads({
    '2:142-252': 'Sayaqul | sayaqool | para sayaqool | sayaqool para | سیقول | پارہ سیقول | para 2 sayaqul',
    '2:253-3:91': 'tilkar rusul | Tilkal-Rusul | تلک الرسل',
    '2:142-3:91': 'sayaqul to tilkar rusul',
    '4:24-147': 'wal mohsanat | والمحصنٰت',
    unreadable: 'para 3 sayaqul',
  });
  for (let para = 1; para <= 30; para++) {
    for (const name of [paraName(para, 'latin'), paraName(para, 'arabic')])
      assert.deepEqual(parseReference(name).division, oneOf('para', para), name);
  }
  assert.deepEqual(searchParas('qad'), [18, 28]);
});

test('a page has halves and lines', () =>
  assertReads({
    '2:6-11': 'first half of page 3 | page 3 first half | page 3 half 1 | النصف الأول من الصفحة ٣',
    '2:12-16': 'second half of page 3 | page 3 second half | صفحہ ۳ کا دوسرا نصف',
    '2:6-7':
      'page 3 lines 1-2 | lines 1 to 2 of page 3 | first 2 lines of page 3 | page 3, line 2 | صفحہ ۳ سطر ۱ تا ۲ | halaman 3 baris 1-2',
    '2:16-17': 'page 3 line 15 to page 4 line 1',
    '2:16': 'last line of page 3',
    '2:1': 'page 2 lines 1-2',
    noSuchDivision: 'page 3 line 16 | page 1 line 9 | page 3 half 3 | page 605 line 1',
    startAfterEnd: 'page 3 lines 5-2',
    unreadable: 'line 3 | first 5 lines | half 1 | first half of yasin | baqarah line 2',
  }));

test('the bundled mushaf has twenty pages to a juz, but for the first and the last', () =>
  assert.deepEqual(
    pagesOfEachJuz(MADINAH).map(({ length }) => length),
    [21, ...Array(28).fill(20), 23],
  ));

test('al-Fatiha goes between the record’s numbers and those of a print that does not count its basmala', () => {
  const shown = (from: number, to: number) => formatPassage(withoutBasmalaCounted(passageIn(1, from, to)));
  const recorded = (from: number, to: number) => formatPassage(withBasmalaCounted(passageIn(1, from, to)));
  assert.deepEqual(
    [shown(1, 7), shown(1, 1), shown(1, 2), shown(2, 4), shown(7, 7)],
    ['1:1-7', '1:0', '1:1', '1:1-3', '1:6-7'],
  );
  assert.deepEqual(
    [recorded(1, 7), recorded(1, 3), recorded(6, 6), recorded(5, 7)],
    ['1:1-7', '1:2-4', '1:7', '1:6-7'],
  );
  for (const renumber of [withBasmalaCounted, withoutBasmalaCounted])
    assert.deepEqual(renumber(passageIn(2, 1, 7)), passageIn(2, 1, 7));
});

describe('in an IndoPak mushaf', needs('fixtures'), () => {
  let built: Promise<Mushaf>;
  const indoPak = () => (built ??= mushafPack('indopak-16').then(({ asPrinted }) => asPrinted));

  test('a page, a line and a juz are its own', async () => {
    const mushaf = await indoPak();
    assertReads(
      {
        '2:5-17': 'page 3',
        '3:92-4:23': 'juz 4 | para 4',
        '2:142-176': 'juz 2 quarter 1',
        '2:17': 'page 3 line 16',
        noSuchDivision: 'page 549',
      },
      mushaf,
    );
    assert.deepEqual(divisionOf(parsePassage('juz 4', Infinity, mushaf), mushaf), oneOf('para', 4));
  });

  test('any lines give the shortest passage that holds all their words', async () => {
    const mushaf = await indoPak();
    const line = fc.integer({ min: 1, max: 16 });
    fc.assert(
      fc.property(fc.integer({ min: 3, max: 547 }), line, line, (number, one, other) => {
        const [page, first, last] = [mushaf.page(number), Math.min(one, other), Math.max(one, other)];
        const items = itemsOn({ ...page, lines: page.lines.slice(first - 1, last) });
        fc.pre(items.length > 0);
        const passage = parsePassage(`page ${number} lines ${first}-${last}`, Infinity, mushaf);
        assert.ok(items.every((item) => inPassage(passage, item)));
        assert.equal(formatPassage(passage), formatPassage({ start: items[0], end: items.at(-1) }));
      }),
      { seed: 16 },
    );
  });

  test('the margin marks every ruku, quarter and para', async () => {
    const mushaf = await indoPak();
    const margins = Array.from({ length: mushaf.pageCount }, (_, index) =>
      mushaf.page(index + 1).lines.map(marginOf),
    ).flat();
    const count = (kind: string) => margins.flatMap(({ signs }) => signs).filter((sign) => sign.kind === kind).length;
    assert.deepEqual(
      [count('ruku'), count('quarter'), margins.filter(({ startsPara }) => startsPara).length],
      [558, 90, 29],
    );
  });
});
