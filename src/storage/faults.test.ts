import assert from 'node:assert/strict';
import { cpSync } from 'node:fs';
import { describe, test } from 'node:test';
import { isDeepStrictEqual } from 'node:util';
import { TestLibrary } from '../../test/platform/support/library';
import { snapshot } from '../../test/platform/support/snapshot';
import { addDays } from '../revision';

/** Reading changes nothing, so a kill just before a read is the same as one before the next write. */
const isRead = (step: string) => /^\s*(select|with|pragma)/.test(step);

async function copyOf(original: TestLibrary): Promise<TestLibrary> {
  const app = Object.assign(new TestLibrary(), { now: original.now });
  cpSync(original.disk.folder, app.disk.folder, { recursive: true });
  return app.restart();
}

/**
 * Does the work once for each of its steps, on a copy of the phone, with that step going wrong. After a restart the
 * phone must be exactly as it was before the work or after it, and as after it if the work reported success.
 */
async function atEveryStep(original: TestLibrary, work: (app: TestLibrary) => Promise<unknown>) {
  await original.household.close();
  const undisturbed = await copyOf(original);
  const before = await snapshot(undisturbed);
  await work(undisturbed);
  const after = await snapshot(undisturbed);
  assert.notDeepEqual(after, before);
  undisturbed.kill();

  for (const fault of ['kill', 'fail'] as const) {
    for (let steps = 0, struck: string | null = ''; struck !== null; steps++) {
      const app = await copyOf(original);
      let left = steps;
      let last = '';
      struck = null;
      app.beforeStep = (step) => {
        if (isRead(step)) return;
        // Of a run of like statements in one transaction, the first stands for all.
        const kind = /^(create|alter) /.test(step) ? 'schema' : step;
        if (last === (last = kind) || left-- !== 0) return;
        struck = step;
        if (fault === 'kill') app.kill();
        else throw new Error('ENOSPC: no space left on device');
      };
      const failure = await work(app).then(
        () => null,
        (error) => error,
      );
      await app.library.idle();
      app.beforeStep = undefined;
      const where = `${fault} at ${struck}`;
      if (fault === 'fail' && failure) {
        assert.equal(failure.code, 'low-storage', where);
        assert.deepEqual(await snapshot(app), before, where);
      }
      const found = await snapshot(await app.restart());
      assert.deepEqual(found, failure && !isDeepStrictEqual(found, after) ? before : after, where);
      app.kill();
    }
  }
}

async function twoProfiles(): Promise<TestLibrary> {
  const app = await TestLibrary.open();
  await app.recite('112:1-4', { slips: [1] });
  await app.household.add('Second');
  await app.recite('113:1-5', { mistakes: [2] });
  return app;
}

describe('killing the app, or failing the write, at every step', () => {
  test('of saving', async () => {
    const app = await TestLibrary.open();
    const { id } = await app.record('112:1-4');
    const [{ passage }] = await app.library.takes.list();
    const take = { evidence: { passage } as never, durationMs: 5000, choices: {} };
    await atEveryStep(app, ({ library }) => library.takes.save(id, take));
  });

  test('of overruling', async () => {
    const app = await TestLibrary.open();
    const id = await app.recite('112:1-4', { mistakes: [2] });
    await atEveryStep(app, ({ library }) => library.setChoices(id, { overrules: { 2: true } }));
  });

  test('of deleting a recitation', async () => {
    const app = await TestLibrary.open();
    const id = await app.recite('112:1');
    await atEveryStep(app, ({ library }) => library.deleteRecitation(id));
  });

  test('of removing old audio', async () => {
    await atEveryStep(await twoProfiles(), ({ library }) => library.removeAudio({ olderThanDays: 0 }));
  });

  test('of re-grading', async () => {
    const app = await TestLibrary.open();
    for (let day = 0; day < 27; day++) await app.on(addDays('2027-03-01', day)).recite('112:1-4', { slips: [1] });
    await atEveryStep(app, ({ library }) => library.updateSettings({ mode: 'hard' }));
  });

  test('of adding a profile', async () => {
    await atEveryStep(await twoProfiles(), ({ household }) => household.add('Third'));
  });

  test('of removing a profile', async () => {
    await atEveryStep(await twoProfiles(), ({ household }) => household.remove(household.current.id));
  });

  test('of erasing', async () => {
    await atEveryStep(await twoProfiles(), ({ household }) => household.eraseAll());
  });

  for (const mode of ['add', 'replace'] as const) {
    test(`of restoring, to ${mode}`, async () => {
      const file = await (await twoProfiles()).backUp();
      const phone = await TestLibrary.open();
      await phone.on('2027-03-02').recite('114:1-6');
      await atEveryStep(phone, (app) => app.restore(file, mode));
    });
  }

  test('of backing up leaves no part of a file to be shared', async () => {
    const app = await twoProfiles();
    for (let steps = 0, left = -1; left < 0; steps++) {
      left = steps;
      app.beforeStep = (step) => {
        if (step.startsWith('append') && left-- === 0) throw new Error('ENOSPC');
      };
      const failure = await app.backUp().catch((error) => error);
      if (left < 0) assert.deepEqual([failure.code, await app.disk.list('outbox')], ['low-storage', []]);
    }
  });
});
