// What a sitting needs of grading: a phrase of an ayah, a part that a pause cut short, and a take cut into files.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { grade, shiftEvidence, Take, type Graded } from '../../src/grading';
import { loadWordsModel } from '../../src/node/model';
import { formatPassage, passageIn } from '../../src/quran';
import { ayahAudio, cut, joinAudio, needs, quiet, sampleTimings } from '../support';
import { ayahs, evidenceOf, words } from './perfect-ear';

test('a phrase from the middle of an ayah is graded from its own first word', needs('fixtures', 'ffmpeg'), async () => {
  const take = new Take(await loadWordsModel(), passageIn(1, 7), undefined, { firstWord: 5 });
  await take.hear(joinAudio(quiet(0.5), cut(ayahAudio(1, 7), sampleTimings()['1:7'][4][0])));
  const { marks } = grade(await take.finish(), 'medium') as Graded;
  assert.deepEqual(
    marks.filter(({ wordIndex }) => wordIndex >= 5).map(({ wordIndex, type }) => `${wordIndex} ${type}`),
    ['5 ok', '6 ok', '7 ok', '8 ok', '9 ok'],
  );
});

test('a paused part ends with its last whole ayah, unless it has none', () => {
  const paused = (said: string[]) => {
    const result = grade(evidenceOf('112', said), 'medium', { stoppedOnPurpose: true, wholeAyahs: true }) as Graded;
    return `${formatPassage(result.passage)}, ${result.marks.length} words`;
  };
  assert.equal(paused([...ayahs('112:1-2'), ...words('112:3', 1, 2)]), '112:1-2, 6 words');
  assert.equal(paused(ayahs('112:1-2')), '112:1-2, 6 words');
  assert.equal(paused(words('112:1', 1, 3)), '112:1, 3 words');
  assert.equal(paused(ayahs('112')), '112:1-4, 15 words');
});

test('shifted evidence has the same marks, that much earlier', () => {
  const evidence = evidenceOf('112:1-2', [...words('112:1', 1, 2), ...words('114:2', 1, 1), ...ayahs('112:2')]);
  const earlier = (ms: number | null) => ms && ms - 200;
  assert.deepEqual(
    (grade(shiftEvidence(evidence, 200), 'medium') as Graded).marks,
    (grade(evidence, 'medium') as Graded).marks.map((mark) => ({
      ...mark,
      segStartMs: earlier(mark.segStartMs),
      segEndMs: earlier(mark.segEndMs),
    })),
  );
});
