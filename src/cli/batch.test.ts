import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { tempFile, tempFolder } from '../../test/support';
import { readBatch } from './batch';

const folder = tempFolder();
const read = (content: string | Uint8Array) => readBatch(tempFile('list.jsonl', content, folder));
const RUNS = { seed: 1, numRuns: 300 };

test('a passage may be left out, and the names may be in any case', async () => {
  const lines = [{ audio: 'a' }, { audio: 'a', passage: null }, { ' Audio': 'a', Passage: '112', ID: 3 }];
  assert.deepEqual(await read(lines.map((line) => JSON.stringify(line)).join('\n')), [
    { id: 'line 1', audio: 'a', passage: '' },
    { id: 'line 2', audio: 'a', passage: '' },
    { id: 3, audio: 'a', passage: '112' },
  ]);
});

test('any bytes give jobs or a refusal', () =>
  fc.assert(
    fc.asyncProperty(fc.uint8Array({ maxLength: 60 }), (bytes) =>
      read(bytes).then(
        (jobs) => assert.ok(jobs.length > 0),
        (error) => assert.equal(error.name, 'InputError'),
      ),
    ),
    RUNS,
  ));

test('any line gives one job, and leaves its neighbours alone', () => {
  const value = fc.jsonValue({ maxDepth: 1, stringUnit: 'binary' });
  const fields = fc.record({ id: value, audio: value, passage: value }, { requiredKeys: [] });
  const line = fc.tuple(fc.oneof(fields, value), fc.option(fc.integer({ min: 1, max: 40 })));
  const good = { id: 'good', audio: 'a.wav', passage: '112' };
  return fc.assert(
    fc.asyncProperty(line, async ([json, cutAt]) => {
      const middle = JSON.stringify(json).slice(0, cutAt ?? undefined);
      const [first, job, last, ...others] = await read([JSON.stringify(good), middle, JSON.stringify(good)].join('\n'));
      assert.deepEqual([first, last, others], [good, good, []]);
      if ('problem' in job) assert.match(job.problem, /^Line 2 of /);
      else assert.deepEqual([typeof job.audio, typeof job.passage], ['string', 'string']);
    }),
    RUNS,
  );
});
