import assert from 'node:assert/strict';
import { test } from 'node:test';
import { review, verdictOf } from './review';

const ayah = { surah: 112, ayah: 1 };
const marks = (...rows) => ({
  added: [],
  marks: rows.map(([wordIndex, type, more], index) => ({
    ...ayah,
    wordIndex,
    type,
    markKey: `${index}`,
    added: type === 'extra',
    ...more,
  })),
});

test('an extra is told apart from the word before it, even once it is overruled', () => {
  const { word, addedAfter } = review(
    marks([0, 'extra'], [1, 'ok'], [1, 'ok', { overruled: true, added: true }], [1, 'extra']),
  );
  assert.equal(word(ayah, 0), undefined);
  assert.equal(addedAfter(ayah, 0).length, 1);
  assert.equal(word(ayah, 1).mark.markKey, '1');
  assert.deepEqual(addedAfter(ayah, 1).map(verdictOf), ['accepted', 'extra']);
});

test('stepping visits mistakes and wrong endings in order, from any word, and goes round', () => {
  const { next, previous, find } = review(
    marks([1, 'wrong'], [2, 'ok', { corrected: true }], [3, 'ok', { endingWrong: true }], [4, 'missed']),
  );
  assert.deepEqual(
    [next(), next(find('0')), next(find('1')), next(find('3'))].map(({ order }) => order),
    [0, 2, 2, 0],
  );
  assert.deepEqual(
    [previous(), previous(find('1')), previous(find('0'))].map(({ order }) => order),
    [3, 0, 3],
  );
  assert.equal(review(marks([1, 'ok'])).next(), undefined);
});

test('a skipped ayah, and a stretch added from elsewhere, are one step each', () => {
  const source = { start: { surah: 113, ayah: 3 }, end: { surah: 113, ayah: 3 } };
  const { mistakes, next, previous, find } = review({
    ...marks(...[1, 2, 3, 4].map((word) => [word, 'missed']), [4, 'extra'], [4, 'extra']),
    added: [{ after: { ...ayah, wordIndex: 4 }, source, markKeys: ['4', '5'] }],
  });
  assert.deepEqual(
    mistakes.map(({ group, source }) => [group.length, source]),
    [
      [4, undefined],
      [2, source],
    ],
  );
  assert.deepEqual(
    [next(find('1')), previous(find('5')), next(find('4'))].map(({ order }) => order),
    [4, 0, 0],
  );
});

test('a wrong vowel is stepped through, and an unsure word is listed apart as no mistake', () => {
  const { mistakes, unsure } = review(
    marks(
      [1, 'ok', { unsure: true }],
      [2, 'ok', { vowelWrong: true }],
      ...[3, 4].map((word) => [word, 'wrong', { outOfOrder: true }]),
    ),
  );
  assert.deepEqual([mistakes.map(verdictOf), unsure.map(verdictOf)], [['vowel', 'outOfOrder'], ['unsure']]);
});
