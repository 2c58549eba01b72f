import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  ayahWords,
  divisionOf,
  formatPassage,
  MADINAH,
  parsePassage,
  passageAt,
  passageAyahs,
  passageProblem,
  passagesOf,
  rangeOf,
  splitPassage,
  TOTAL_AYAHS,
  unitsOf,
} from '.';

const span = (typed: string) => parsePassage(typed, Infinity);
const parts = (typed: string) => splitPassage(span(typed), MADINAH).map(formatPassage);

test('each unit covers the Quran once, in order', () => {
  for (const { count, passage } of Object.values(unitsOf(MADINAH))) {
    let next = 0;
    for (let number = 1; number <= count; number++) {
      const { startIndex, endIndex } = rangeOf(passage(number));
      assert.equal(startIndex, next);
      next = endIndex + 1;
    }
    assert.equal(next, TOTAL_AYAHS);
  }
});

test('a passage is measured in the largest unit that fits it', () => {
  assert.deepEqual(divisionOf(span('67-77'), MADINAH), { unit: 'juz', first: 29, last: 29 });
  assert.deepEqual(divisionOf(span('3:1-22'), MADINAH), { unit: 'page', first: 50, last: 52 });
  assert.equal(divisionOf(span('2:255'), MADINAH), null);
});

test('a long span is cut at the ends of surahs, or else of pages', () => {
  assert.deepEqual(parts('juz 30').slice(0, 4), ['78:1-40', '79:1-46', '80:1-42', '81:1-82:19']);
  assert.deepEqual(parts('juz 1').slice(0, 2), ['1:1-2:24', '2:25-48']);
  assert.deepEqual(parts('page 604'), ['112:1-114:6']);
});

test('the parts of any span are the span, each within 50 ayahs and 15 slow minutes', () => {
  const property = fc.property(fc.nat(TOTAL_AYAHS - 1), fc.nat(600), (startIndex, more) => {
    const whole = passageAt({ startIndex, endIndex: Math.min(startIndex + more, TOTAL_AYAHS - 1) });
    assert.deepEqual(splitPassage(whole, MADINAH).flatMap(passageAyahs), passageAyahs(whole));
    for (const part of splitPassage(whole, MADINAH)) {
      assert.equal(passageProblem(part), null);
      assert.ok(passageAyahs(part).flatMap(({ surah, ayah }) => ayahWords(surah, ayah)).length <= 450);
    }
  });
  fc.assert(property, { seed: 30 });
});

test('ayahs are grouped into runs within a surah', () => {
  const ayahs = ['112:1-2', '112:4-113:2'].map(span).flatMap(passageAyahs);
  assert.deepEqual(passagesOf(ayahs, MADINAH).map(formatPassage), ['112:1-2', '112:4', '113:1-2']);
});
