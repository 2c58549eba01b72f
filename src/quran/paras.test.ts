import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { fixture, needs } from '../../test/support';
import { formatPassage, parsePassage } from '.';
import { PARA_QUARTERS, PARAS, RUKUS } from './paras';

test('a para has the IndoPak bounds, and a juz the Madinah ones', () => {
  assert.deepEqual(
    ['para 4', 'juz 4', 'para 23', 'juz 23'].map((typed) => formatPassage(parsePassage(typed, Infinity))),
    ['3:92-4:23', '3:93-4:23', '36:22-39:31', '36:28-39:31'],
  );
});

test('paras, their quarters and rukus agree with their source, but for its one fault', needs('fixtures'), () => {
  const rows = readFileSync(fixture('text-crosscheck/indopak-divisions.tsv'), 'utf8').trim().split('\n');
  const listed = (kind: RegExp) => rows.filter((row) => kind.test(row)).map((row) => row.split('\t')[1]);
  const ours = ({ count, passage }: typeof PARAS, edge: 'start' | 'end') =>
    Array.from({ length: count }, (_, index) => passage(index + 1)[edge]).map(({ surah, ayah }) => `${surah}:${ayah}`);

  assert.deepEqual(ours(PARAS, 'start'), listed(/^para/));
  assert.deepEqual(
    ours(PARA_QUARTERS, 'end').filter((_, index) => index % 4 < 3),
    listed(/quarter|half/),
  );
  assert.deepEqual(
    ours(RUKUS, 'end'),
    listed(/^ruku/).map((end) => (end === '56:40' ? '56:38' : end)),
  );
});
