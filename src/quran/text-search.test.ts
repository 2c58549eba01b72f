import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { ayahAt, everydayWords, searchText, TOTAL_AYAHS } from '.';

function places(typed: string): string[] {
  const { found, wordsIn } = searchText(typed);
  return found.map(wordsIn).map(({ surah, ayah, first, last }) => `${surah}:${ayah}:${first}-${last}`);
}

for (const [how, typed, place] of [
  ['without vowels', 'لا تأخذه سنة ولا نوم', '2:255:8-12'],
  ['without hamzas', 'اياك نعبد واياك', '1:5:1-3'],
  ['with vowels and tatweel', 'قُلْ هُوَ اللَّـهُ أَحَدٌ', '112:1:1-4'],
  ['with ه for ة', 'سنه ولا نوم', '2:255:10-12'],
  ['in everyday spelling', 'ويقيمون الصلاة ومما', '2:3:4-6'],
  ['with words joined', 'ياايها الكافرون', '109:1:2-3'],
  ['with words parted', 'و العصر', '103:1:1-1'],
  ['on an Urdu keyboard', 'مالک یوم الدین', '1:4:1-3'],
  ['with Urdu’s forms of ه and ة', 'اللہ الصمد', '112:2:1-2'],
  ['in Urdu’s spelling', 'ویقیمون الصلوٰۃ ومما رزقنٰھم', '2:3:4-7'],
  ['with an alif too many', 'الرحمان علي العرش', '20:5:1-3'],
  ['with an alif too few', 'الله نور السموات', '24:35:1-3'],
  ['pasted from the mushaf', 'ذَٰلِكَ ٱلۡكِتَٰبُ لَا رَيۡبَۛ', '2:2:1-4'],
  ['out of order', 'الكوثر اعطيناك', '108:1:2-2'],
]) {
  test(`words are found when typed ${how}`, () => assert.ok(places(typed).includes(place), `${places(typed)}`));
}

test('an exact spelling is not drowned in loose ones', () => {
  assert.deepEqual(places('الكوثر'), ['108:1:3-3']);
  assert.equal(places('فبأي آلاء ربكما تكذبان').length, 31);
});

test('any run of an ayah’s words finds that ayah', () => {
  const run = fc.tuple(fc.nat(TOTAL_AYAHS - 1), fc.nat(), fc.integer({ min: 2, max: 6 }));
  fc.assert(
    fc.property(run, ([index, start, length]) => {
      const words = everydayWords(ayahAt(index).surah, ayahAt(index).ayah);
      return searchText(
        words
          .slice(start % words.length)
          .slice(0, length)
          .join(' '),
      ).found.includes(index);
    }),
    { seed: 16, numRuns: 100 },
  );
});

test('what is not Arabic words finds nothing, and no text is read as a pattern', () => {
  for (const typed of ['', ' ', 'ا', 'mercy', '.*', '([', '٢٥٥', 'ٹڈڑ', 'ب'.repeat(1e6)])
    assert.deepEqual(places(typed), []);
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (typed) => Array.isArray(places(typed))),
    { seed: 16 },
  );
});
