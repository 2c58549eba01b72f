import assert from 'node:assert/strict';
import { test } from 'node:test';
import { grade, type Graded } from '../../src/grading';
import { ayahs, evidenceOf, graded, PAUSE, words } from './perfect-ear';

const underlined = ({ marks }: Graded) => marks.filter(({ endingWrong }) => endingWrong).map((mark) => mark.wordIndex);
const withWord = (ayah: string, index: number, sounds: string) => words(ayah).with(index - 1, sounds);

test('right endings are never underlined, with tanwin, helping vowels, huwa and long pronouns', () => {
  for (const passage of ['112', '2:25', '101', '110'])
    assert.deepEqual(underlined(graded(passage, ayahs(passage))), []);
  assert.deepEqual(underlined(graded('112:1-2', [...words('112:1', 1, 3), '2aHaduni', 'lAhu', 'Samad'])), []);
});

test('a wrong last vowel is underlined, and costs nothing', () => {
  for (const [ayah, index, sounds] of [
    ['2:2', 2, 'lkitAba'],
    ['2:25', 8, 'janAtun'],
  ] as const) {
    const result = graded(ayah, withWord(ayah, index, sounds));
    assert.deepEqual([underlined(result), result.score], [[index], 100]);
  }
});

test('a wrong vowel inside a word is underlined, and costs nothing', () => {
  const { marks, score } = graded('103:3', withWord('103:3', 3, '2AminU'));
  assert.deepEqual([marks.filter(({ vowelWrong }) => vowelWrong).map((mark) => mark.wordIndex), score], [[3], 100]);
  assert.ok(graded('2:25', ayahs('2:25')).marks.every(({ vowelWrong }) => !vowelWrong));
});

test('a word before a pause is not judged', () => {
  assert.deepEqual(underlined(graded('2:2', withWord('2:2', 2, `lkitAba${PAUSE}`))), []);
});

test('the user can overrule an underline', () => {
  const evidence = evidenceOf('2:2', withWord('2:2', 2, 'lkitAba'));
  const { marks } = grade(evidence, 'medium', { overrules: { '2:2:2': true } }) as Graded;
  assert.deepEqual([marks[1].type, marks[1].endingWrong, marks[1].overruled], ['ok', false, true]);
});
