import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { ayahAt, everydayWords, formatPassage, indexOfAyah, passageAyahs, TOTAL_AYAHS, wholeSurah } from '../../quran';
import { openingLength } from '../../sitting';
import { drillOf, fixesOf, lookAlikeDrill } from './drills';
import { examQuestions } from './questions';

const named = (turns) => turns.map(({ passage }) => formatPassage(passage));

test('Fix it now takes each mistake with the ayah before it, but not what was never reached', () => {
  const part = (surah: number, outcomes: string, otherPassage = false) => ({
    passage: wholeSurah(surah),
    outcomes,
    grade: { otherPassage },
  });
  const parts = [part(112, 'mmmm', true), part(113, 'pm---'), part(114, 'mmupmp')];
  assert.deepEqual(named(fixesOf(parts as never)), ['113:1-2', '114:1-2', '114:4-5']);
});

test('look-alikes are asked in turn, each once and from the ayah before it', () => {
  const [baqarah, araf, nas] = [
    { surah: 2, ayah: 58 },
    { surah: 7, ayah: 161 },
    { surah: 114, ayah: 1 },
  ];
  const pairs = [araf, nas].map((into) => ({ from: baqarah, into, slips: 1 }));
  assert.deepEqual(named(lookAlikeDrill(pairs)), ['2:57-58', '7:160-161', '114:1']);
});

test('a drill takes the ten worst ayahs, in the order of the mushaf', () => {
  const spots = Array.from({ length: 14 }, (_, i) => ({
    surah: 78,
    ayah: i + 1,
    wordIndex: 1,
    slips: i === 13 ? 5 : 2,
  }));
  assert.deepEqual(named(drillOf(spots)), ['78:1-9', '78:14']);
});

test('an opening is long enough to name one ayah, and a refrain is never asked', () => {
  assert.equal(openingLength({ surah: 112, ayah: 2 }), 2);
  assert.equal(openingLength({ surah: 113, ayah: 1 }), 4);
  assert.equal(openingLength({ surah: 2, ayah: 255 }), 8);
  assert.equal(openingLength({ surah: 55, ayah: 13 }), null);
});

test('questions stay within what is memorised, share no ayah, and have one right answer', () => {
  const starts = Array.from({ length: TOTAL_AYAHS }, (_, i) => everydayWords(ayahAt(i).surah, ayahAt(i).ayah));
  const memory = fc.tuple(fc.nat(TOTAL_AYAHS - 31), fc.uniqueArray(fc.nat(30), { minLength: 1, size: 'medium' }));
  const chance = fc.infiniteStream(fc.nat(999));
  fc.assert(
    fc.property(memory, chance, ([from, offsets], dice) => {
      const known = offsets.map((offset) => from + offset).sort((a, b) => a - b);
      const questions = examQuestions(known.map(ayahAt), () => dice.next().value / 1000);
      const asked = questions.flatMap(({ passage }) => passageAyahs(passage).map(indexOfAyah));
      assert.ok(questions.length <= 3 && asked.every((index) => known.includes(index)));
      assert.equal(new Set(asked).size, asked.length);
      for (const { passage, opening } of questions) {
        const cue = starts[indexOfAyah(passage.start)].slice(0, opening);
        assert.equal(starts.filter((words) => cue.every((word, i) => words[i] === word)).length, 1);
      }
    }),
    { seed: 6, numRuns: 60 },
  );
  assert.equal(examQuestions(passageAyahs(wholeSurah(2)), () => 0.5).length, 3);
  assert.deepEqual(
    examQuestions([{ surah: 112, ayah: 2 }], () => 0),
    [],
  );
});
