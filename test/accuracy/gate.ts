// Fails when accuracy falls. It scores a fixed part of the benchmark with the recordings' own scorer.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, symlinkSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { fixture, needs, root, tempFolder } from '../support';

/**
 * Every nth case of a group is scored. Its limits are at most one case worse than what was measured, since processors round
 * differently. Raise them when accuracy rises.
 */
const GROUPS: Record<string, { every: number; rightPct?: number; caughtPct?: number; falseMarks?: number }> = {
  studio: { every: 17, falseMarks: 1 },
  room: { every: 17, falseMarks: 1 },
  learner: { every: 4, falseMarks: 1 },
  gated: { every: 3, falseMarks: 2 },
  similar: { every: 12, caughtPct: 94, falseMarks: 2 },
  flow: { every: 7, caughtPct: 100, falseMarks: 2 },
  special: { every: 7, falseMarks: 1 },
  refuse: { every: 4, rightPct: 100 },
  letter: { every: 10, caughtPct: 95, falseMarks: 2 },
  'letter-rough': { every: 7, caughtPct: 73, falseMarks: 1 },
  vowel: { every: 8, caughtPct: 90, falseMarks: 1 },
  control: { every: 10, falseMarks: 1 },
  qalun: { every: 7, caughtPct: 66, falseMarks: 1 },
  order: { every: 15, caughtPct: 100, falseMarks: 1 },
  classroom: { every: 10, rightPct: 100 },
  other: { every: 10, rightPct: 100 },
};

const MAX_WORDS = 100;

test('accuracy has not fallen', needs('fixtures', 'ffmpeg'), async (t) => {
  const folder = tempFolder();
  symlinkSync(fixture('bench', 'audio'), join(folder, 'audio'));
  const seen = Object.fromEntries(Object.keys(GROUPS).map((group) => [group, 0]));
  for (const name of ['cases.jsonl', 'hard-cases.jsonl']) {
    const lines = readFileSync(fixture('bench', name), 'utf8').trim().split('\n');
    const isScored = ({ group, words }) =>
      group in GROUPS && words <= MAX_WORDS && seen[group]++ % GROUPS[group].every === 0;
    writeFileSync(join(folder, name), lines.filter((line) => isScored(JSON.parse(line))).join('\n'));
  }
  const command = [fixture('bench', 'score.mjs'), '--dir', folder, '--endings', '--failures'];
  const output = execFileSync(process.execPath, command, { cwd: root, encoding: 'utf8' }).trim().split('\n');
  const measured = JSON.parse(output.pop()!);
  console.log(output.join('\n'));
  for (const [group, { every, ...limits }] of Object.entries(GROUPS))
    await t.test(group, () => {
      for (const [figure, limit] of Object.entries(limits)) {
        const value = measured[group][figure];
        assert.ok(
          figure === 'falseMarks' ? value <= limit : value >= limit,
          `${figure} is ${value}; the limit is ${limit}`,
        );
      }
    });
});
