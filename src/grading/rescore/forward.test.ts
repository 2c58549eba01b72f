import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SYMBOLS } from '../posteriors';
import { PrefixTree } from '../prefix-tree';
import { ForwardScorer } from './forward';

const USED = [...'_bta'];
const collapsed = (sounds: string) => sounds.replace(/(.)\1+/g, '$1');
const sounds = (minLength: number) =>
  fc.string({ unit: fc.constantFrom(...'bta'), minLength, maxLength: 2 }).map(collapsed);
const frames = fc.array(
  fc
    .array(fc.integer({ min: 1, max: 25 }), { minLength: 4, maxLength: 4 })
    .map((chances) => Float32Array.from(SYMBOLS, (symbol) => (chances[USED.indexOf(symbol)] ?? 0) / 100)),
  { minLength: 6, maxLength: 6 },
);

function sumOverPaths([frame, ...rest]: Float32Array[], said: string, path = ''): number {
  if (!frame) return Number(collapsed(path).replaceAll('_', '') === said);
  return USED.reduce(
    (sum, symbol) => sum + frame[SYMBOLS.indexOf(symbol)]! * sumOverPaths(rest, said, path + symbol),
    0,
  );
}

test('a score is the sum over every path through the word and its neighbours, and a search gives the same', () => {
  fc.assert(
    fc.property(frames, sounds(1), sounds(0), sounds(1), (heard, before, word, after) => {
      const [left, right] = [before, after].map((each) => [[{ sounds: each, prior: 1 }]]);
      const scorer = new ForwardScorer(heard, { before: left!, after: right!, cut: { before: 0, after: 0 } });
      const expected = Math.log(sumOverPaths(heard, collapsed(before + word + after)));
      assert.ok(Math.abs(scorer.score(word) - expected) < 1e-6);
      const found = scorer.search(new PrefixTree([{ sounds: word, letters: '' }]), expected - 10);
      if (word) assert.ok(Math.abs(found[0]!.score - expected) < 1e-6);
    }),
    { seed: 3, numRuns: 60 },
  );
});
