import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { areIdentical, differenceBetween, lookAlikesOf } from './similar-ayahs';
import { ayahAt, TOTAL_AYAHS } from './surahs';
import { ayahWords } from './text';

const ref = (text: string) => ({ surah: Number(text.split(':')[0]), ayah: Number(text.split(':')[1]) });
const listed = (text: string) =>
  lookAlikesOf(ref(text)).map(({ ayah, identical }) => `${ayah.surah}:${ayah.ayah}${identical ? ' identical' : ''}`);
const differing = (a: string, b: string) =>
  differenceBetween(ref(a), ref(b)).map((flags) => flags.flatMap((differs, i) => (differs ? [i + 1] : [])));

test('lists the well-known look-alikes, the most alike first', () => {
  assert.equal(listed('1:2')[0], '37:182');
  assert.equal(listed('2:58')[0], '7:161');
  assert.equal(listed('2:62')[0], '5:69');
  assert.equal(listed('2:134')[0], '2:141 identical');
  assert.deepEqual(
    listed('2:1'),
    ['3:1', '29:1', '30:1', '31:1', '32:1'].map((ayah) => `${ayah} identical`),
  );
});

test('lists a long ayah that shares only its opening', () => assert.ok(listed('2:255').includes('3:2')));

test('lists nothing for an ayah like no other', () => assert.deepEqual(listed('108:2'), []));

test('marks the words that were changed, added or dropped', () => {
  assert.deepEqual(differing('1:2', '37:182'), [[1], [1]]);
  assert.deepEqual(differing('102:3', '102:4'), [[], [1]]);
  assert.deepEqual(differing('55:13', '55:16'), [[], []]);
});

test('any ayah and its look-alikes differ the same way from either side', () => {
  fc.assert(
    fc.property(fc.nat(TOTAL_AYAHS - 1).map(ayahAt), (own) => {
      for (const { ayah, identical } of lookAlikesOf(own)) {
        assert.notDeepEqual(ayah, own);
        const [first, second] = differenceBetween(own, ayah);
        assert.deepEqual(differenceBetween(ayah, own), [second, first]);
        assert.equal(first.length, ayahWords(own.surah, own.ayah).length);
        assert.equal(first.filter((differs) => !differs).length, second.filter((differs) => !differs).length);
        assert.equal(identical, ![...first, ...second].includes(true));
        assert.equal(identical, areIdentical(own, ayah));
      }
    }),
    { seed: 1, numRuns: 300 },
  );
});
