import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { ayahAt, ayahIndex, MADINAH, passageIn, passageProblem, TOTAL_AYAHS } from '../../quran';
import { afterTap, afterTouch } from './selection';
import { spreadsIn } from './spreads';

test('two taps choose a passage in either order, a third starts again, and the same ayah twice chooses nothing', () => {
  const tapping = (...ayahs: number[]) => ayahs.map((ayah) => ({ surah: 2, ayah })).reduce(afterTap, null);
  assert.deepEqual(
    [tapping(5), tapping(5, 9), tapping(9, 5), tapping(5, 9, 7), tapping(5, 5)],
    [passageIn(2, 5), passageIn(2, 5, 9), passageIn(2, 5, 9), passageIn(2, 7), null],
  );
  fc.assert(
    fc.property(fc.array(fc.nat(TOTAL_AYAHS - 1)), (taps) => {
      const chosen = taps.map(ayahAt).reduce(afterTap, null);
      return chosen === null || passageProblem(chosen, Infinity) === null;
    }),
    { seed: 16 },
  );
});

test('a touch uncovers an ayah as far as a word, and a second covers it from there', () => {
  const items = MADINAH.items({ surah: 112, ayah: 1 });
  const shownAfter = (...places: number[]) =>
    places
      .map((place) => items[place - 1])
      .reduce(afterTouch, new Map())
      .get(ayahIndex(112, 1));
  assert.deepEqual([shownAfter(3), shownAfter(3, 2), shownAfter(3, 5), shownAfter(5, 5)], [3, 1, 4, 0]);
});

test('two pages face each other only on a wide screen, and only as printed', () => {
  const pages = (width: number, height: number, scale = null) =>
    spreadsIn(width, height, MADINAH.style, scale).pagesASpread;
  assert.deepEqual(
    [pages(360, 600), pages(820, 1040), pages(600, 230), pages(1180, 680), pages(1180, 680, 1.4)],
    [1, 1, 1, 2, 1],
  );
});
