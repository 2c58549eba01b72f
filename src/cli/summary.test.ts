import assert from 'node:assert/strict';
import { test } from 'node:test';
import Papa from 'papaparse';
import { ayahs, graded } from '../../test/grading/perfect-ear';
import { parsePassage } from '../quran';
import { combine } from './combine';
import { csvHeader, csvRow } from './csv-report';
import { toJson } from './json-report';
import type { Checked } from './outcome';
import { reportAll } from './report';

/** Al-Ikhlas with ayah 2 out of order, 113:1 added at its end, an unsure word and a wrong vowel. */
function withEveryKind(): Checked {
  const result = graded('112', ayahs('112'));
  const [first, second] = result.marks;
  const last = result.marks.at(-1);
  first.unsure = second.vowelWrong = true;
  for (const mark of result.marks) if (mark.ayah === 2) Object.assign(mark, { type: 'wrong', outOfOrder: true });
  const markKeys = [1, 2, 3, 4].map((number) => `extra ${number}`);
  result.marks.push(...markKeys.map((markKey) => ({ ...last, type: 'extra' as const, added: true, markKey })));
  return {
    ...result,
    outOfOrder: [{ surah: 112, ayah: 2 }],
    added: [{ after: last, source: parsePassage('113:1'), markKeys }],
  };
}

const parts: [Checked, ...Checked[]] = [graded('1', ayahs('1')), withEveryKind(), graded('1', ayahs('1'))];
const outcome = { ...combine(parts), parts };

test('JSON gives one result for all the passages that were found', () => {
  const json = JSON.parse(JSON.stringify(toJson('a', outcome, 'medium')));
  assert.deepEqual([json.passage, json.passages], ['1:1-7', ['1:1-7', '112:1-4', '1:1-7']]);
  // 71 right, of 73 words and 4 extra.
  assert.deepEqual([json.score, new Set(json.marks.map(({ markKey }) => markKey)).size], [92.2, 77]);
  assert.deepEqual([json.outOfOrder, json.added[0].source], [[{ surah: 112, ayah: 2 }], '113:1']);
  const extras = json.marks.filter(({ type }) => type === 'extra');
  assert.deepEqual(
    json.added[0].markKeys,
    extras.map(({ markKey }) => markKey),
  );
});

test('the text counts an ayah out of order and an added one once each, and names them', () => {
  const text = reportAll(outcome, 'medium', false);
  assert.match(
    text,
    /\nOut of order 112:2\nExtra +112:4 after word 5, from Al-Falaq 113:1\nUnsure +112:1 word 1: .*\nVowel +112:1 word 2/,
  );
  assert.match(text, /1 \[wrong\], 1 \{extra\}\. Not scored: 1 ~vowel~, 1 \?unsure\?\./);
  assert.match(text, /\nAll 3 passages: 92\.2%\.$/);
});

test('so does the CSV, in one row', () => {
  const csv = csvHeader(false) + csvRow({ id: 'a', audio: 'a', passage: '' }, outcome, false);
  assert.deepEqual(Papa.parse(csv, { header: true, skipEmptyLines: true }).data, [
    {
      path: 'a',
      status: 'graded',
      passage: 'Al-Fatihah 1:1-7; Al-Ikhlas 112:1-4; Al-Fatihah 1:1-7',
      score: '92.2',
      wrong: '1',
      missed: '0',
      extra: '1',
      mistakes: 'Out of order 112:2; Extra 112:4 after word 5, from Al-Falaq 113:1',
      notes: 'Unsure 112:1 word 1: قل; Vowel 112:1 word 2: هو',
      message: '',
    },
  ]);
});
