import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { grade, type Graded, type Mark, type Progress } from '../../src/grading';
import { Pipeline } from '../../src/grading/pipeline';
import { SYMBOLS } from '../../src/grading/posteriors';
import { parsePassage, SOUNDS, type WordRef } from '../../src/quran';
import { ayahs, finished, framesOf, PAUSE, words } from './perfect-ear';

const CHUNK_FRAMES = 12;
const name = ({ ayah, wordIndex }: WordRef) => `${ayah}:${wordIndex}`;
const described = (mark: Mark) => `${mark.type} ${name(mark)} ${mark.heard}`;

function follow(passage: string, said: string[]) {
  const pipeline = new Pipeline(parsePassage(passage), { vocabulary: SYMBOLS, frameMs: 40 });
  const reports: Progress[] = [];
  framesOf(said).forEach((frame, i) => {
    pipeline.hear(frame);
    if (i % CHUNK_FRAMES === CHUNK_FRAMES - 1) reports.push(pipeline.progress('medium'));
  });
  return { reports, last: reports.at(-1)!, result: grade(finished(pipeline), 'medium') as Graded };
}

test('each word is reported once and in order, through refrains and a repeat', () => {
  const { reports, last, result } = follow('55:13-25', [...ayahs('55:13-18'), ...ayahs('55:17-25')]);
  assert.deepEqual(reports.flatMap(({ heard }) => heard).map(name), result.marks.map(name));
  assert.equal(last.next, null);
  assert.ok(reports.every(({ mistakes }) => mistakes === reports[0]!.mistakes && mistakes.length === 0));
});

test('a reciter who is stuck is waited for, and the next word is not given away', () => {
  const { reports, last } = follow('2:2', [...words('2:2', 1, 3), ...PAUSE.repeat(10)]);
  assert.deepEqual(reports.flatMap(({ heard }) => heard).map(name), ['2:1', '2:2', '2:3']);
  assert.equal(name(last.next!), '2:4');
  assert.ok(last.quietMs > 5000);
});

test('a mark is withdrawn when the word is recited again', () => {
  const slipped = ayahs('93:1-9').toSpliced(3, 1);
  const { reports, last } = follow('93', [...slipped, ...ayahs('93')]);
  assert.ok(reports.some(({ mistakes }) => mistakes.map(described).join() === 'missed 2:2 null'));
  assert.deepEqual(last.mistakes, []);
});

test('with no going back, every mark that is shown is in the result', () => {
  const babble = fc.string({ unit: fc.constantFrom(...SOUNDS), maxLength: 8 });
  let shown = 0;
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.nat(), fc.nat(2), babble), { maxLength: 4 }), (edits) => {
      const said = edits.reduce(
        (list, [at, count, sounds]) => list.toSpliced(at % list.length, count, sounds),
        ayahs('87:1-15'),
      );
      const { reports, result } = follow('87:1-15', said);
      // Babble just before a word is a wrong try at it, which the word then corrects.
      const corrected = result.marks.filter((mark) => mark.corrected).map(name);
      const final = result.marks.map(described);
      for (const mark of new Set(
        reports.flatMap(({ mistakes }) => mistakes.filter((mark) => !corrected.includes(name(mark))).map(described)),
      )) {
        assert.ok(final.includes(mark), mark);
        shown++;
      }
    }),
    { seed: 87, numRuns: 40, endOnFailure: true },
  );
  assert.ok(shown > 20);
});

test('words that were given as a cue may be said or left out', () => {
  const pipeline = new Pipeline(parsePassage('2:2'), { vocabulary: SYMBOLS, frameMs: 40 });
  for (const frame of framesOf(words('2:2', 3))) pipeline.hear(frame);
  const evidence = finished(pipeline);
  assert.ok((grade(evidence, 'medium') as Graded).score < 100);
  const { score, marks } = grade(evidence, 'medium', { givenWords: 3 }) as Graded;
  assert.deepEqual([score, marks[0]!.wordIndex], [100, 3]);
});
