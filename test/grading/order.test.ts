import assert from 'node:assert/strict';
import { test } from 'node:test';
import { groupMistakes } from '../../src/grading';
import { formatPassage } from '../../src/quran';
import { ayahs, graded, mistakes, mistakesOf, words } from './perfect-ear';

const inOrder = (surah: number, ...numbers: number[]) => numbers.flatMap((ayah) => ayahs(`${surah}:${ayah}`));
const displaced = (surah: number, ...numbers: number[]) =>
  graded(`${surah}`, inOrder(surah, ...numbers)).outOfOrder.map(({ ayah }) => ayah);
const added = (passage: string, ...said: string[]) => {
  const result = graded(passage, said.flatMap(ayahs));
  assert.ok(
    !result.otherPassage && result.marks.every(({ type }) => type === 'ok' || type === 'extra'),
    `${mistakesOf(result)}`,
  );
  assert.equal(groupMistakes(result).length, 1);
  return result.added.map(({ after, source }) => `${formatPassage(source)} after ${after.ayah}`);
};

test('ayahs that change places are out of order', () => {
  assert.deepEqual(displaced(112, 1, 3, 2, 4), [2, 3]);
  assert.deepEqual(displaced(108, 3, 2, 1), [1, 2, 3]);
  assert.equal(groupMistakes(graded('112', inOrder(112, 1, 3, 2, 4))).length, 2);
});

test('an ayah said far too early costs only itself', () => assert.deepEqual(displaced(107, 1, 6, 2, 3, 4, 5, 7), [6]));

test('going back and saying them in order puts it right', () => {
  assert.deepEqual(mistakes('112', inOrder(112, 1, 3, 2, 3, 4)), []);
  assert.deepEqual(mistakes('112', inOrder(112, 1, 2, 3, 1, 4)), []);
});

test('text from elsewhere is one mistake, and is named', () => {
  assert.deepEqual(added('114', '114:1-2', '113:3', '114:3-6'), ['113:3 after 2']);
  assert.deepEqual(added('114', '114:1-2', '2:2-3', '114:3-6'), ['2:2-3 after 2']);
  assert.deepEqual(added('108', '108:1', '67:1-2', '108:2-3'), ['67:1-2 after 1']);
});

test('a refrain once too often is added', () => {
  assert.match(added('55:13-21', '55:13-14', '55:13', '55:15-21').join(), /^55:1[36] after 14$/);
});

test('an ayah said for another does not cost its twin', () => {
  const marked = graded('109', inOrder(109, 1, 2, 3, 2, 5, 6)).marks.filter(({ type }) => type !== 'ok');
  assert.deepEqual([...new Set(marked.map(({ ayah }) => ayah))], [4]);
});

test('a word said twice with no pause is a repeat', () => {
  for (const i of [0, 2, 5]) assert.deepEqual(mistakes('2:2', words('2:2').toSpliced(i, 0, words('2:2')[i]!)), []);
});

test('the next surah is another passage', () => assert.ok(graded('112', ayahs('113')).otherPassage));

test('stopping one word short is no drift', () => {
  const result = graded('11:82', words('11:82', 1, 11));
  assert.deepEqual([mistakesOf(result), result.drifts], [['missed 82:12'], []]);
});
