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
  SURAHS,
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

test('reads pages, juz, quarters and spans across surahs, in four languages', () => {
  const forms = {
    '2:255': [
      '٢:٢٥٥',
      'QS 2:255',
      'Q.S. Al-Baqarah: 255',
      'Al-Baqarah (2:255)',
      'baqara, verse 255',
      'البقرة آية ٢٥٥',
      '[2:255]',
    ],
    '2:1-5': ['Al-Baqarah 1-5', 'Surat Al Baqarah ayat 1 sampai 5', 'al-baqarah 1 to 5', 'سورہ البقرہ آیت ۱ تا ۵'],
    '3:1-9': ['page 50', 'Page50', 'p. 50', 'صفحة ٥٠', 'صفحہ ۵۰', 'halaman 50'],
    '3:1-22': ['pages 50-52', 'pp. 50 – 52', 'page 50 to page 52'],
    '78:1-114:6': [
      'juz 30',
      "Juz' 30",
      'juz ‘amma',
      'para 30',
      'الجزء ٣٠',
      'جزء عمّ',
      'پارہ ۳۰',
      'hizb 59-60',
      '78-114',
    ],
    '2:26-43': ['quarter 2', 'hizb 1 quarter 2', 'Hizb 1, quarter 2', 'rub el-hizb 2', 'الحزب ١ الربع ٢', 'ربع 2'],
    '112:1-114:6': ['112-114', '112:1-114:6', 'Al-Ikhlas - An-Nas', 'al-ikhlas-an-nas', 'ikhlas to nas', 'page 604'],
    '2:285-3:2': ['2:285–3:2', 'Al-Baqarah 285 - Ali Imran 2'],
    '38:50': ['ص ٥٠'],
    '33:3': ['Al-Ahzab 3', 'Ahzab 3'],
  };
  for (const [meant, spellings] of Object.entries(forms)) {
    for (const typed of spellings) assert.equal(formatPassage(parsePassage(typed, Infinity)), meant, typed);
  }
});

test('reads every surah by its English and Arabic names', () => {
  for (const { number, nameTranslit, nameArabic } of SURAHS) {
    for (const name of [nameTranslit, nameArabic])
      assert.equal(formatPassage(parsePassage(`${name} 1-3`)), `${number}:1-3`, name);
  }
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
    '114-112': /starts after it ends/,
    '114-115': /no surah 115/,
    'page 605': /no page 605: they are numbered 1 to 604/,
    'juz 0': /no juz 0/,
    'pages 52-50': /after it ends/,
    'hizb 3 quarter 5': /quarters 1 to 4/,
    'juz 30': /564 ayahs, and the limit is 50. Take it in parts, starting with 78:1-40/,
    'page 50 juz 3': /not a passage/,
    'Al-Baqarah 3:5': /not a passage/,
    ['al-'.repeat(100_000)]: /not a passage/,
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
  const words =
    'page|juz|hizb|quarter|ayah|surah|to|al-|nas|amma|kursi|last|first|and|two|,|)|جزء|ص|0|1|2|30|114|604|٣|1e9|99999999999999999999999| | |-|–|:|.|(';
  const typed = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: fc.constantFrom(...'0129٣:- .') }),
    fc.string({ unit: fc.constantFrom(...words.split('|')), maxLength: 7 }),
  );
  const property = fc.property(typed, (text) => {
    try {
      return passageProblem(parsePassage(text)) === null;
    } catch (error) {
      return error instanceof PassageError;
    }
  });
  fc.assert(property, { ...SEED, numRuns: 10_000 });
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
