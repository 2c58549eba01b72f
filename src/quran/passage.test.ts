import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  ayahAt,
  ayahIndex,
  formatPassage,
  parseNumber,
  parsePassage,
  passageAt,
  PassageError,
  passageIn,
  passageProblem,
  TOTAL_AYAHS,
} from '.';

const SEED = { seed: 114 };

const passages = fc.tuple(fc.nat(TOTAL_AYAHS - 1), fc.nat(49)).map(([index, more]) => {
  return passageAt({ startIndex: index, endIndex: Math.min(index + more, TOTAL_AYAHS - 1) });
});

test('reads a passage as people type it', () => {
  const forms = [
    '112:1-4',
    '112',
    ' 112 : 1 - 4 ',
    '112:1–4',
    '112:1—4',
    '112:1−4',
    '١١٢:١-٤',
    '۱۱۲:۱-۴',
    '112.1-4',
    '112 1-4',
    '112:001-004',
    '112:1-112:4',
    '１１２：１－４',
    '\u200f112:1-4\u200e',
    '112:1\u00a0-\u00a04',
    'al-Ikhlas',
    'Ikhlaas 1-4',
    'Surah 112',
    'سورة الإخلاص ١-٤',
  ];
  for (const typed of forms) assert.equal(formatPassage(parsePassage(typed)), '112:1-4', typed);
  assert.equal(formatPassage(parsePassage('2:255-255')), '2:255');
});

test('names what is wrong with a passage', () => {
  const causes = {
    '115': /no surah 115/,
    '0:1': /no surah 0/,
    '112:5': /no ayah 112:5: Al-Ikhlas has ayahs 1 to 4/,
    '112:0-2': /no ayah 112:0/,
    '112:2-9': /no ayah 112:9/,
    '112:4-1': /starts after it ends/,
    '2:1-51': /51 ayahs, and the limit is 50/,
    '2': /286 ayahs/,
    '113:1-112:2': /starts after it ends/,
    '112-114': /not a passage/,
    '112:1,3': /not a passage/,
    '112:': /not a passage/,
    al: /not a passage/,
    '': /not a passage/,
  };
  for (const [typed, message] of Object.entries(causes)) {
    assert.throws(() => parsePassage(typed), { name: 'PassageError', message }, typed);
  }
});

test('allows 50 ayahs, and more when the limit is lifted', () => {
  assert.equal(passageProblem(passageIn(2, 1, 50)), null);
  assert.equal(passageProblem(passageIn(2, 1, 286), Infinity), null);
  assert.equal(passageProblem(passageIn(2, 1.5, NaN)), 'startOutOfRange');
});

test('reads back any passage that it writes', () => {
  fc.assert(
    fc.property(passages, (passage) => assert.deepEqual(parsePassage(formatPassage(passage)), passage)),
    SEED,
  );
});

test('any text gives a valid passage or a PassageError', () => {
  const typed = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: fc.constantFrom(...'0129٣:- .') }));
  const property = fc.property(typed, (text) => {
    try {
      return passageProblem(parsePassage(text)) === null;
    } catch (error) {
      return error instanceof PassageError;
    }
  });
  fc.assert(property, { ...SEED, numRuns: 1000 });
});

test('an ayah and its index name each other', () => {
  for (let index = 0; index < TOTAL_AYAHS; index++) {
    const { surah, ayah } = ayahAt(index);
    assert.equal(ayahIndex(surah, ayah), index);
  }
  assert.throws(() => ayahIndex(1, 8), RangeError);
});

test('reads numbers in three scripts, and nothing else', () => {
  assert.deepEqual([' 25 ', '٢٥', '۲۵', '', '2.5', '-2', '2e1'].map(parseNumber), [25, 25, 25, null, null, null, null]);
});
