import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { evidenceOfSaying } from '../../../test/platform/support/family';
import { grade, groupMistakes } from '../../grading';
import { dayOfNote } from '../../recording/voice-note';
import { stretchAround } from './places';

test("a note's date is the one in its name, if that can be", () => {
  const today = '2027-03-02';
  const days = {
    'PTT-20270301-WA0003.opus': '2027-03-01',
    'WhatsApp Ptt 2027-02-28 at 19.32.10.ogg': '2027-02-28',
    'audio_2026-12-31_23-59-10.ogg': '2026-12-31',
    '00000012-AUDIO-2027-01-05-19-32-10.m4a': '2027-01-05',
    'REC20270105193210.mp3': '2027-01-05',
    'PTT-20270303-WA0001.opus': today,
    'AUD-20270230-WA0001.m4a': today,
    '20190105.wav': today,
    '5420270105991.ogg': today,
    'مريم.m4a': today,
  };
  for (const [name, day] of Object.entries(days)) assert.equal(dayOfNote(name, today), day, name);
});

test('what is played of a missed word holds the two words on each side of it, and little else', () => {
  const property = fc.property(fc.integer({ min: 0, max: 19 }), (omitted) => {
    const graded = grade(evidenceOfSaying('114:1-6', omitted), 'medium');
    const durationMs = Math.max(...graded.marks.map(({ segEndMs }) => segEndMs)) + 600;
    const [group] = groupMistakes(graded);
    const at = graded.marks.indexOf(group[0]);
    const { startMs, endMs } = stretchAround(group, { grade: graded, durationMs });
    assert.ok(startMs >= 0 && endMs <= durationMs);
    for (const [index, { type, segStartMs, segEndMs }] of graded.marks.entries()) {
      if (type === 'ok' && Math.abs(index - at) !== 3)
        assert.equal(segStartMs >= startMs && segEndMs <= endMs, Math.abs(index - at) <= 2, `word ${index}`);
    }
  });
  fc.assert(property, { seed: 1, numRuns: 20, examples: [[0], [19]] });
});
