import assert from 'node:assert/strict';
import { test } from 'node:test';
import { passageIn } from '../quran';
import { outcomesOf, type MarkedTake } from './outcomes';

const TYPES = { o: 'ok', w: 'wrong', _: 'missed', '+': 'extra' };

/** Al-Ikhlas, with one of TYPES for each mark and a space between ayahs. A `.` is a word that has no mark. */
function take(written: string, more: Partial<MarkedTake> = {}) {
  const ayahs = written.split(' ');
  const marks = ayahs.flatMap((signs, index) => {
    let wordIndex = 0;
    return [...signs].flatMap((sign) => {
      const added = sign === '+';
      if (!added) wordIndex++;
      return sign === '.' ? [] : { surah: 112, ayah: index + 1, wordIndex, type: TYPES[sign], added };
    });
  });
  return outcomesOf({
    passage: passageIn(112, 1, ayahs.length),
    marks,
    assistedAyahs: [],
    interrupted: false,
    ...more,
  });
}

for (const [name, written, stopped, interrupted] of [
  ['an extra word is a mistake in the ayah before it', 'oooo+ oo oooo ooooo', 'mppp', 'mppp'],
  ['ayahs that are skipped in the middle are all mistakes', 'oooo __ ____ ooooo', 'pmmp', 'pmmp'],
  ['a stop between ayahs resets at most the next one', 'oooo __ ____ _____', 'pm--', 'p---'],
  ['a stop within an ayah resets at most that one', 'oooo o_ ____ _____', 'pm--', 'p---'],
  ['a mistake before the stop stands', 'oooo oo wo__ _____', 'ppm-', 'ppm-'],
  ['a late start resets at most the ayah before it', '+____ __ oooo ooooo', '-mpp', '--pp'],
  ['an ayah that was ended halfway on purpose does not rise', 'oooo oo oo..', 'ppu', 'pp-'],
  ['an ayah that was begun halfway does not rise', '..oo oo', 'up', 'up'],
]) {
  test(name, () => {
    assert.deepEqual([take(written).outcomes, take(written, { interrupted: true }).outcomes], [stopped, interrupted]);
  });
}

test('a mistake outweighs a peek, and a peek at what was never reached changes nothing', () => {
  const assistedAyahs = [1, 2, 3, 4].map((ayah) => ({ surah: 112, ayah }));
  assert.equal(take('oooo wo ____ _____', { assistedAyahs }).outcomes, 'umm-');
});

test('slips hold the word beside an extra, and no word that was never reached', () => {
  const { slips } = take('+oooo oo+ wo__ _____', { interrupted: true });
  assert.deepEqual(
    slips.map(({ ayah, wordIndex }) => `${ayah}:${wordIndex}`),
    ['1:1', '2:2', '3:1'],
  );
});

test('some other passage that the user counts anyway counts for every ayah', () => {
  assert.equal(take('+____ __ ____ _____', { otherPassage: true }).outcomes, 'mmmm');
});
