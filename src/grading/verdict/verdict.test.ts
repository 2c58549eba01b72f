import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ayahs, evidenceOf } from '../../../test/grading/perfect-ear';
import { passageIn } from '../../quran';
import type { FirstEvidence } from '../evidence/first-format';
import { MODES, type Graded } from '../types';
import { grade } from './verdict';

test('a narrow call is unsure, counts as ok, and is settled by an overrule either way', () => {
  const evidence = evidenceOf('112:3', ayahs('112:3'));
  evidence.words[2]!.rivals = [{ kind: 'word', letters: 'flm', spelling: 'فلم', margins: [2, 1], textChance: 0.65 }];
  const result = (wasRight?: boolean) => {
    const { marks, score } = grade(evidence, 'medium', { overrules: { '112:3:3': wasRight! } }) as Graded;
    return [marks[2]!.type, marks[2]!.unsure, score];
  };
  assert.deepEqual(
    [result(), result(true), result(false)],
    [
      ['ok', true, 100],
      ['ok', false, 100],
      ['wrong', false, 75],
    ],
  );
});

test('evidence of the first format keeps its marks and overrules', () => {
  const doubt = (letters: string, textChance: number) => ({ letters, spelling: letters, textChance });
  // The spans run backwards, and one call is narrow: the first release marked neither.
  const at = (wordIndex: number) => ({
    surah: 112,
    ayah: 1,
    wordIndex,
    span: [900 - 100 * wordIndex, 950 - 100 * wordIndex],
  });
  const stored = {
    version: 1,
    passage: passageIn(112, 1),
    wordsHeard: 6,
    clarity: 0.9,
    drifts: [],
    words: [
      { ...at(1), doubts: [doubt('kl', 0.2), doubt('bl', 0.1)] },
      { ...at(2), doubts: [doubt('hy', 0.65)], endingChance: 0.3 },
      { ...at(3), endingChance: 0.1, earlierDoubts: [doubt('', 0.1)] },
      { ...at(4), doubts: [doubt('wAHd', 0.5)] },
    ],
    extras: [
      { ...at(1), ...doubt('mn', 0.9) },
      { ...at(2), ...doubt('qd', 0.1) },
    ],
  } as FirstEvidence;
  const flags = ['unsure', 'outOfOrder', 'endingWrong', 'vowelWrong', 'corrected', 'overruled'] as const;
  for (const mode of MODES) {
    const { marks } = grade(stored, mode, { overrules: { 'extra 1': true } }) as Graded;
    assert.deepEqual(
      marks.map((mark) => [mark.type, ...flags.filter((flag) => mark[flag])].join(' ')),
      [mode === 'hard' ? 'wrong' : 'ok', 'ok', 'ok overruled', 'ok endingWrong corrected', 'wrong'],
    );
  }
});
