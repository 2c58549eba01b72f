import assert from 'node:assert/strict';
import { test } from 'node:test';
import { reciteAloud } from '../../test/platform/support/family';
import { TestLibrary } from '../../test/platform/support/library';
import { grade } from '../grading';

test('a backup holds the bookmarks and the choice of mushaf, and restoring adds them to those on the phone', async () => {
  const app = await TestLibrary.open(grade);
  const { library, household } = app;
  const [kursi, nur, dropped] = [
    { surah: 2, ayah: 255 },
    { surah: 24, ayah: 35 },
    { surah: 1, ayah: 1 },
  ];
  for (const ayah of [nur, nur, dropped]) await library.setBookmark(ayah, true);
  await library.setBookmark(dropped, false);
  await library.updateSettings({ mushaf: 'indopak-13', translation: 'ur-junagarhi', readerPlace: 513 });
  const { settings } = library;
  const backup = await app.backUp();

  await library.setBookmark(nur, false);
  await library.setBookmark(kursi, true);
  await app.restore(backup, 'add');
  assert.deepEqual(await library.bookmarks(), [kursi, nur]);

  await household.eraseAll();
  await app.restore(backup, 'add');
  assert.deepEqual([await library.bookmarks(), library.settings], [[nur], settings]);
});

test('an ayah’s history counts its own recitations and slips, and forgets a deleted one', async () => {
  const app = await TestLibrary.open(grade);
  const historyOf = (ayah: number) => app.library.ayahHistory({ surah: 112, ayah });
  await reciteAloud(app.on('2027-03-01'), '112:1-2', 5);
  await reciteAloud(app.on('2027-03-02'), '112:2-3');
  const latest = await reciteAloud(app.on('2027-03-03'), '112:1-3', 5);
  assert.deepEqual(await Promise.all([1, 2, 4].map(historyOf)), [
    { recited: 2, withMistakes: 0, words: [] },
    { recited: 3, withMistakes: 2, words: [{ wordIndex: 2, slips: 2, lastDay: '2027-03-03' }] },
    { recited: 0, withMistakes: 0, words: [] },
  ]);
  await app.library.deleteRecitation(latest);
  assert.deepEqual((await historyOf(2)).words, [{ wordIndex: 2, slips: 1, lastDay: '2027-03-01' }]);
});
