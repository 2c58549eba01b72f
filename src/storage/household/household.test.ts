import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { describe, test } from 'node:test';
import { family } from '../../../test/platform/support/family';
import { TestLibrary } from '../../../test/platform/support/library';
import { snapshot } from '../../../test/platform/support/snapshot';
import { audioFileOf, MAX_PROFILES, nameProblem } from '..';
import { tidyName } from './profile';

describe('profiles', () => {
  test('each has its own history, cards, streak and strictness, and all share the look of the phone', async () => {
    const app = await family();
    await app.library.updateSettings({ theme: 'dark' });
    const { profiles, current } = await snapshot(await app.restart());
    assert.equal(current, 'يوسف 🌙');
    assert.deepEqual(
      profiles.map(({ history, cards, today, settings }) => [
        history.length,
        cards.flat().length,
        today.streak,
        settings.mode,
        settings.theme,
      ]),
      [
        [2, 4, 2, 'medium', 'dark'],
        [1, 6, 1, 'easy', 'dark'],
      ],
    );
  });

  test('a switch in the middle of a re-grade leaves the other profile alone, and the re-grade ends later', async () => {
    const app = await TestLibrary.open();
    const first = app.household.current.id;
    await app.household.add('Second');
    const second = app.household.current.id;
    for (let i = 0; i < 80; i++) await app.recite('112:1-4', { slips: [1] });
    await app.library.updateSettings({ mode: 'hard' });
    await app.household.switchTo(first);
    await app.library.idle();
    assert.deepEqual([app.library.settings.mode, await app.library.history()], ['medium', []]);
    await app.household.switchTo(second);
    await app.library.idle();
    assert.deepEqual(new Set((await app.library.history({ limit: 80 })).map(({ score }) => score)), new Set([75]));
  });

  test('removing one takes its database and recordings, and nothing else', async () => {
    const app = await family();
    const before = await snapshot(app);
    await app.household.remove(app.household.current.id);
    const after = await snapshot(app);
    assert.deepEqual([after.current, after.profiles, after.databases], ['Maryam', [before.profiles[0]], 2]);
    assert.deepEqual(
      after.recordings.map(([name]) => name),
      before.profiles[0]!.history.map(({ id }) => audioFileOf(id)).sort(),
    );
    await assert.rejects(app.household.remove(app.household.current.id));
  });

  test('erasing leaves what a new install has, and no trace in any file', async () => {
    const app = await family();
    const { id } = (await app.library.history())[0]!;
    await app.record('1:1');
    await app.household.writeState('words-model', { paused: true });
    await app.household.eraseAll();
    assert.deepEqual(await snapshot(app), await snapshot((await TestLibrary.open()).on('2027-03-02')));
    assert.deepEqual(await app.household.readState('words-model'), { paused: true });
    for (const name of app.databases) {
      assert.ok(![id, 'Maryam'].some((trace) => readFileSync(app.disk.path(name)).includes(trace)));
    }
  });

  test('space is counted, and old audio can be removed, over all of them', async () => {
    const app = await family();
    const { household } = app;
    assert.deepEqual(await household.totals(), {
      recitations: 3,
      recordings: 3,
      audioBytes: 2100,
      offerCleanUp: false,
    });
    await app.sqlite.query('update recitation set audioBytes = 999999000', []);
    assert.ok((await household.totals()).offerCleanUp);
    assert.equal(await household.removeAudio({ olderThanDays: 1 }), 700);
    await household.removeAudio({ olderThanDays: 0 });
    assert.deepEqual([(await household.totals()).recordings, await app.disk.list('recordings')], [0, []]);
  });

  test('there is a limit to their number', async () => {
    const { household } = await TestLibrary.open();
    const names = Array.from({ length: MAX_PROFILES }, (_, i) => `Child ${i}`);
    await assert.rejects(household.addMany([...names, 'One more']), { code: 'too-many-profiles' });
    await household.addMany(names);
    assert.deepEqual([household.profiles.map(({ name }) => name), await household.roomLeft()], [names, 0]);
    await assert.rejects(household.add('One more'), { code: 'too-many-profiles' });
  });

  test('a list is added whole or not at all, and never takes over a profile that has been used', async () => {
    const app = await TestLibrary.open();
    await app.recite('112:1-4');
    await assert.rejects(app.household.addMany(['Ali', 'Huda', 'ali']));
    await app.household.addMany(['Ali', 'Huda']);
    const { current, profiles } = await snapshot(await app.restart());
    assert.deepEqual(
      [current, ...profiles.map(({ name, history }) => `${name} ${history.length}`)],
      ['', ' 1', 'Ali 0', 'Huda 0'],
    );
  });

  test("another's library can be changed without a switch, and the totals follow without opening the rest", async () => {
    const app = await family();
    const { household } = app;
    await household.addMany(['Ali', 'Huda']);
    assert.equal((await household.totals()).recitations, 3);
    const opened: string[] = [];
    app.beforeStep = (step) => void (step.startsWith('open') && opened.push(step));
    await household.withLibrary(household.profiles[0].id, async (library) =>
      library.deleteRecitation((await library.history())[0].id),
    );
    assert.deepEqual([(await household.totals()).recitations, new Set(opened).size], [2, 1]);
    assert.deepEqual([household.current.name, (await app.library.history()).length], ['يوسف 🌙', 1]);
  });

  test('names are kept as typed, but for stray spaces and control characters', () => {
    for (const name of ['<script>', '=1+1', '👨‍👩‍👧', 'عبد الله', 'علی‌رضا']) assert.equal(tidyName(name), name);
    assert.equal(tidyName(' \u202eAbu\n\tBakr\u0000 '), 'Abu Bakr');
    assert.deepEqual(
      [' \u200b', 'x'.repeat(41), 'ZOE\u0308 ', '🌙'.repeat(40)].map((typed) => nameProblem(typed, ['Zoë'])),
      ['empty', 'long', 'taken', null],
    );
  });
});
