import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { asFile } from '../../../test/platform/support/disk';
import { family, overruleFirstMistake, reciteAloud } from '../../../test/platform/support/family';
import { TestLibrary } from '../../../test/platform/support/library';
import { snapshot } from '../../../test/platform/support/snapshot';
import { tempFolder } from '../../../test/support';
import { grade, MODES } from '../../grading';
import { addDays } from '../../revision';
import { audioFileOf, MAX_PROFILES } from '..';

const newPhone = async ({ now }: TestLibrary) => Object.assign(await TestLibrary.open(grade), { now });
const counts = async (app: TestLibrary) =>
  (await snapshot(app)).profiles.map(({ name, history }) => [name, history.length]);

async function questions({ household }: TestLibrary, file: Uint8Array) {
  const uncertain = await household.uncertainProfiles(await household.readBackup(asFile(file)));
  return uncertain.map(({ profile, candidates }) => [profile.name, candidates.map(({ name }) => name)]);
}

describe('a backup', () => {
  test('erased and restored gives back identical history, marks, overrules, cards and audio', async () => {
    const take = fc.record({
      gap: fc.nat(2),
      passage: fc.constantFrom('112:1-4', '112:2-4', '112:3-113:2', '108:1-3'),
      omit: fc.option(fc.nat(7), { nil: undefined }),
      // Around the size of a tar block.
      audioBytes: fc.constantFrom(1, 511, 512, 513, 5000),
      then: fc.constantFrom('keep', 'keep', 'overrule', 'delete', 'remove audio', 'leave a take', 'mark known'),
    });
    const person = fc.record({
      mode: fc.constantFrom(...MODES),
      planMinutes: fc.integer({ min: 10, max: 120 }),
      takes: fc.array(take, { maxLength: 8 }),
    });
    const names = fc.shuffledSubarray(['<script>', '=1+1', '🌙', 'عائشة', '"a,b\\"'], { minLength: 3, maxLength: 3 });
    const people = fc.array(person, { minLength: 1, maxLength: 3 });
    const modes = fc.constantFrom('add' as const, 'replace' as const);

    const property = fc.asyncProperty(people, names, modes, async (people, names, restoreMode) => {
      const app = await TestLibrary.open(grade);
      const { household, library } = app;
      let offset = 0;
      for (const [index, { takes, ...settings }] of people.entries()) {
        if (index > 0) await household.add(names[index]!);
        await library.updateSettings(settings);
        for (const { gap, passage, omit, audioBytes, then } of takes) {
          const id = await reciteAloud(app.on(addDays('2027-03-01', (offset += gap))), passage, omit, audioBytes);
          if (then === 'overrule') await overruleFirstMistake(app, id);
          if (then === 'delete') await library.deleteRecitation(id);
          if (then === 'remove audio') await library.removeAudio({ olderThanDays: 0 });
          if (then === 'leave a take') await app.on(addDays('2027-03-01', ++offset)).record(passage);
          if (then === 'mark known') await library.setKnown([6200 + gap, 6222, 6223]);
        }
      }
      const before = await snapshot(app);
      const file = await app.backUp();
      await household.eraseAll();
      assert.deepEqual([await counts(app), await app.disk.list('recordings')], [[['', 0]], []]);
      await app.restore(file, restoreMode);
      assert.deepEqual(await snapshot(app), before);
      await app.restore(file, restoreMode);
      assert.deepEqual(await snapshot(await app.restart()), before, 'restoring twice makes no duplicates');
    });
    await fc.assert(property, { seed: 2255, numRuns: 15, endOnFailure: true });
  });

  test('carries all history over to a new phone', async () => {
    const old = await family();
    const phone = await newPhone(old);
    await phone.restore(await old.backUp());
    assert.deepEqual(await snapshot(phone), await snapshot(old));
  });

  test('without recordings holds none, and its results say so', async () => {
    const old = await family();
    await old.record('1:1');
    const phone = await newPhone(old);
    await phone.restore(await old.backUp(false));
    const [before, after] = [await snapshot(old), await snapshot(phone)];
    assert.deepEqual([after.recordings, after.profiles[1]!.takes], [[], []]);
    assert.deepEqual(
      after.profiles.map(({ recitations }) => recitations),
      before.profiles.map(({ recitations }) => recitations.map((each) => ({ ...each, hasAudio: false }))),
    );
    await phone.restore(await old.backUp(true));
    assert.deepEqual(await snapshot(phone), before, 'a later one with recordings brings them back');
  });

  test('opens with tar, and its recordings are the files themselves', async () => {
    const app = await family();
    const folder = tempFolder();
    execFileSync('tar', ['-xmf', '-', '-C', folder], { input: await app.backUp() });
    const audio = audioFileOf((await app.library.history())[0]!.id);
    assert.deepEqual(readFileSync(join(folder, audio)), readFileSync(app.disk.path(audio)));
    assert.equal(JSON.parse(readFileSync(join(folder, 'hifz-backup.json'), 'utf8')).profiles[1].name, 'يوسف 🌙');
  });

  test('is neither made nor restored without room for it', async () => {
    const app = await family();
    const file = await app.backUp();
    app.disk.free = 1000;
    await assert.rejects(app.backUp(), { code: 'low-storage' });
    await assert.rejects(app.restore(file), { code: 'low-storage' });
  });
});

describe('restoring onto a phone that is in use', () => {
  test('adding keeps what was recited and overruled since, and brings back what was deleted', async () => {
    const app = await family();
    const file = await app.backUp();
    await overruleFirstMistake(app, (await app.library.history())[0]!.id);
    await reciteAloud(app.on('2027-03-03'), '113:1-5');
    const before = await snapshot(app);
    await app.household.switchTo(app.household.profiles[0]!.id);
    await app.library.deleteRecitation(before.profiles[0]!.history[0]!.id);
    await app.household.switchTo(app.household.profiles[1]!.id);
    await app.restore(file, 'add');
    assert.deepEqual(await snapshot(app), before);
  });

  test('replacing leaves only what the backup holds', async () => {
    const app = await family();
    const [before, file] = [await snapshot(app), await app.backUp()];
    await reciteAloud(app, '113:1-5');
    await app.household.add('Third');
    await reciteAloud(app, '108:1-3');
    await app.restore(file, 'replace');
    assert.deepEqual(await snapshot(app), before);
  });

  test('a first try on the new phone joins the history, and a new name makes no second profile', async () => {
    const old = await TestLibrary.open(grade);
    await reciteAloud(old.on('2027-03-01'), '112:1-4');
    const file = await old.backUp();
    const phone = await TestLibrary.open(grade);
    await reciteAloud(phone.on('2027-03-02'), '112:1-4');
    await phone.restore(file, 'add', new Map([[old.household.current.id, { sameAs: phone.household.current.id }]]));
    assert.deepEqual([(await phone.library.today()).streak, (await phone.library.cards(112))[0]!.step], [2, 1]);
    await phone.household.rename(phone.household.current.id, 'Amina');
    assert.deepEqual(await questions(phone, file), []);
    await phone.restore(file);
    assert.deepEqual(await counts(phone), [['Amina', 2]]);
  });

  test('two people with the same name, or none, are asked about and are never merged unasked', async () => {
    for (const [theirs, mine] of [
      ['', ''],
      ['Ali', 'ali'],
      ['', 'Ali'],
      ['Ali', ''],
    ]) {
      const [other, phone] = [await TestLibrary.open(grade), await TestLibrary.open(grade)];
      for (const [app, name] of [
        [other, theirs],
        [phone, mine],
      ] as const) {
        if (name) await app.household.rename(app.household.current.id, name);
        await reciteAloud(app, '112:1-4');
      }
      const file = await other.backUp();
      assert.deepEqual(await questions(await newPhone(other), file), []);
      assert.deepEqual(await questions(phone, file), [[theirs, [mine]]]);
      await phone.restore(file, 'add', new Map([[other.household.current.id, { name: ' Cousin ' }]]));
      assert.deepEqual(await counts(phone), [
        [mine, 1],
        ['Cousin', 1],
      ]);
      assert.deepEqual(await questions(phone, file), []);
    }
  });

  test('adding leaves the language, theme and reminder as they were, set or not, and a new phone takes them', async () => {
    const old = await family();
    const earlier = await old.backUp();
    await old.library.updateSettings({ language: 'ur', theme: 'dark', reminderOn: true });
    const file = await old.backUp();
    const [blank, sameFamily, stranger] = [await newPhone(old), await newPhone(old), await newPhone(old)];
    await sameFamily.restore(earlier);
    await reciteAloud(stranger, '108:1-3');
    for (const phone of [blank, sameFamily, stranger]) {
      await phone.restore(file);
      for (const { settings } of (await snapshot(phone)).profiles) {
        assert.deepEqual(
          [settings.language, settings.theme, settings.reminderOn],
          phone === blank ? ['ur', 'dark', true] : ['system', 'system', false],
        );
      }
    }
  });

  test('other people become profiles of their own, as long as there is room', async () => {
    const file = await (await family()).backUp();
    const full = await TestLibrary.open(grade);
    await full.household.addMany(Array.from({ length: MAX_PROFILES - 1 }, (_, i) => `Child ${i}`));
    await assert.rejects(full.restore(file), { code: 'too-many-profiles' });
    const phone = await TestLibrary.open(grade);
    await reciteAloud(phone, '108:1-3');
    await phone.restore(file);
    assert.deepEqual(await counts(phone), [
      ['', 1],
      ['Maryam', 2],
      ['يوسف 🌙', 1],
    ]);
  });
});
