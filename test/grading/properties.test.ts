import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { grade, MODES, type Graded } from '../../src/grading';
import {
  ayahAt,
  ayahCount,
  ayahWords,
  formatPassage,
  parsePassage,
  passageAyahs,
  passageIn,
  SOUNDS,
  TOTAL_AYAHS,
} from '../../src/quran';
import { ayahs, evidenceOf, graded, mistakes, PAUSE } from './perfect-ear';

const settings = { seed: 114, numRuns: 40 };

const passages = fc.tuple(fc.nat(TOTAL_AYAHS - 1), fc.nat(2)).map(([index, more]) => {
  const { surah, ayah } = ayahAt(index);
  return formatPassage(passageIn(surah, ayah, Math.min(ayah + more, ayahCount(surah))));
});

test('any passage, recited as written, is perfect in Hard, with its words timed in order', () => {
  fc.assert(
    fc.property(passages, (passage) => {
      const { score, marks, clarityLevel, drifts } = graded(passage, ayahs(passage), 'hard');
      assert.deepEqual([score, clarityLevel, drifts], [100, 'clear', []]);
      const times = marks.flatMap((mark) => [mark.segStartMs!, mark.segEndMs!]);
      assert.deepEqual(
        times,
        times.toSorted((a, b) => a - b),
      );
    }),
    settings,
  );
});

test('any one word left out is one Missed, in Easy too', () => {
  fc.assert(
    fc.property(passages, fc.nat(), (passage, pick) => {
      const said = ayahs(passage);
      const gone = pick % said.length;
      fc.pre(said[gone] !== PAUSE && said.length > 5);
      assert.match(mistakes(passage, said.toSpliced(gone, 1), 'easy').join(), /^missed \d+:\d+$/);
    }),
    settings,
  );
});

test('whatever is said, each word has one mark, and an easier mode never scores lower', () => {
  const babble = fc.string({ unit: fc.constantFrom(...SOUNDS, PAUSE), maxLength: 12 });
  fc.assert(
    fc.property(passages, fc.array(fc.tuple(fc.nat(), fc.nat(3), babble), { maxLength: 4 }), (passage, edits) => {
      const said = edits.reduce(
        (list, [at, count, sounds]) => list.toSpliced(at % (list.length + 1), count, sounds),
        ayahs(passage),
      );
      const evidence = evidenceOf(passage, said);
      fc.pre(grade(evidence, 'easy').status === 'graded');
      const [easy, medium, hard] = MODES.map((mode) => grade(evidence, mode) as Graded);
      assert.ok(easy!.score >= medium!.score && medium!.score >= hard!.score);
      assert.deepEqual(
        hard!.marks.filter(({ type }) => type !== 'extra').map(({ ayah, wordIndex }) => `${ayah}:${wordIndex}`),
        passageAyahs(parsePassage(passage)).flatMap(({ surah, ayah }) =>
          ayahWords(surah, ayah).map((_, i) => `${ayah}:${i + 1}`),
        ),
      );
    }),
    settings,
  );
});
