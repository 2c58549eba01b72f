import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MADINAH, passageIn, SURAHS } from '../../quran';
import { find as findIn, type List } from './find';

const find = (query: string, list: List) => findIn(query, list, MADINAH);

test('a bare number is looked up in the open list', () => {
  assert.deepEqual(find('٥٠', 'surah').found, [{ surah: 50 }]);
  assert.deepEqual(find('٥٠', 'page').found[0], { division: { unit: 'page', first: 50, last: 50 } });
  assert.deepEqual(find('31', 'juz'), { found: [], problem: 'missing' });
  assert.deepEqual([find('', 'surah').found.length, find(' ', 'quarter').found.length], [114, 240]);
});

test('a typed passage is found in any list, in the unit that was typed', () => {
  assert.deepEqual(find('Al-Baqarah 1-5', 'juz').found, [{ passage: passageIn(2, 1, 5) }]);
  assert.deepEqual(find('pages 582-604', 'surah').found, [{ division: { unit: 'page', first: 582, last: 604 } }]);
  assert.deepEqual(find('yaseen', 'page').found[0], { surah: 36 });
  assert.deepEqual(find('Al-Ikhlas 1-4', 'surah').found, [{ surah: 112 }]);
  assert.deepEqual([find('2:300', 'surah').problem, find('2:9-5', 'surah').problem], ['missing', 'backwards']);
});

test('a number with other words is never taken for a surah’s alone', () => {
  assert.deepEqual(find('11 para', 'surah').found, [{ division: { unit: 'para', first: 11, last: 11 } }]);
  assert.deepEqual(find('11 par', 'surah').found, []);
  for (const typed of ['67 mul', '67 mulk', 'Mulk (67)']) assert.deepEqual(find(typed, 'surah').found, [{ surah: 67 }]);
  assert.deepEqual(find('Yasin (37)', 'surah'), { found: [], problem: 'disagreement', misnumbered: 36 });
  assert.equal(find('112:1,3', 'surah').problem, 'gap');
});

test('a surah is listed at every letter while its name is typed', () => {
  const lost = SURAHS.flatMap(({ number, nameTranslit, nameArabic }) =>
    [nameTranslit, nameTranslit.replace(/^A\w+-/, ''), nameArabic]
      .flatMap((name) => [...name].map((_, index) => name.slice(0, index + 1)))
      .filter((typed) => !find(typed, 'surah').found.some(({ surah }) => surah === number)),
  );
  assert.deepEqual(lost, []);
});
