import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { TestLibrary } from '../../../test/platform/support/library';
import { addNote, checkNote } from '../../../test/platform/support/notes';
import { grade } from '../../grading';
import { formatPassage, parsePassage } from '../../quran';
import { isOnlyInInbox, needsChecking } from './note';

/** Maryam is the current profile. The note is al-Ikhlas with one word left out, and is nobody's yet. */
async function classWithNote() {
  const app = await TestLibrary.open(grade);
  await app.household.addMany(['Maryam', 'Yusuf', 'Zayd']);
  const [maryam, yusuf, zayd] = app.household.profiles.map(({ id }) => id);
  const id = await addNote(app, 'a.opus');
  await checkNote(app, id, '112:1-4', 5);
  return { app, id, maryam, yusuf, zayd };
}

/** Each pupil's History, cards and streak. Those who have nothing are left out. */
async function records({ household }: TestLibrary): Promise<string[]> {
  const lines: string[] = [];
  for (const { id, name } of household.profiles) {
    await household.withLibrary(id, async (library) => {
      const history = (await library.history()).map((each) => [each.day, formatPassage(each.passage), each.mistakes]);
      const [cards, { streak }] = [(await library.memorisedAyahs()).length, await library.today()];
      if (history.length + cards + streak > 0)
        lines.push(`${name} ${history.flat().join(' ')}, ${cards} cards, streak ${streak}`);
    });
  }
  return lines;
}

const fileCounts = async ({ disk }: TestLibrary) => ({
  originals: (await disk.list('notes')).length,
  recordings: (await disk.list('recordings')).length,
});

/** Runs the change once for each of its steps, with the app killed just before that step and then restarted. */
async function killedAtEachStep(
  prepare: (given: Awaited<ReturnType<typeof classWithNote>>) => Promise<() => Promise<unknown>>,
  verify: (given: Awaited<ReturnType<typeof classWithNote>>) => Promise<void>,
) {
  let fatal = 0;
  for (let wasKilled = true; wasKilled; fatal++) {
    const given = await classWithNote();
    const { app } = given;
    const change = await prepare(given);
    let steps = 0;
    wasKilled = false;
    app.beforeStep = (step) => {
      if (!/^(commit|append|remove|(insert into|delete from) "note")/.test(step) || steps++ !== fatal) return;
      wasKilled = true;
      app.kill();
    };
    await change().catch((error) => assert.ok(wasKilled, error));
    await app.restart();
    await app.household.notes.tidyUp({ afterCheck: false });
    await verify(given);
    app.kill();
  }
  assert.ok(fatal > 4, `only ${fatal} steps`);
}

describe('the inbox', () => {
  test('a note follows its pupil and its date, with its overrules, and leaves nothing behind', async () => {
    const { app, id, maryam, yusuf } = await classWithNote();
    const { notes } = app.household;
    assert.deepEqual([await records(app), await notes.audioBytes()], [[], 700]);

    await notes.correct([id], { profileId: yusuf });
    assert.deepEqual(await records(app), ['Yusuf 2027-03-01 112:1-4 1, 4 cards, streak 1']);
    const [part] = await notes.parts(id);
    const { markKey } = part.grade.marks.find(({ type }) => type !== 'ok');
    await notes.amend(id, (library) => library.setChoices(part.id, { overrules: { [markKey]: true } }));
    assert.equal(notes.listed[0].summary.score, 100);

    await notes.correct([id], { profileId: maryam, day: '2027-02-20' });
    assert.deepEqual(await records(app), ['Maryam 2027-02-20 112:1-4 0, 4 cards, streak 0']);
    assert.equal(await notes.audioBytes(), 0);
    await notes.correct([id], { profileId: null });
    assert.deepEqual([await records(app), await fileCounts(app)], [[], { originals: 0, recordings: 1 }]);

    await notes.correct([id], { profileId: yusuf });
    await notes.remove([id]);
    assert.deepEqual([await records(app), await fileCounts(app)], [[], { originals: 0, recordings: 0 }]);
  });

  test('wherever the app is killed during a move, exactly one pupil has the note', () =>
    killedAtEachStep(
      async ({ app, id, yusuf, zayd }) => {
        await app.household.notes.correct([id], { profileId: yusuf });
        return () => app.household.notes.correct([id], { profileId: zayd });
      },
      async ({ app, zayd }) => {
        const name = app.household.notes.listed[0].profileId === zayd ? 'Zayd' : 'Yusuf';
        assert.deepEqual(await records(app), [`${name} 2027-03-01 112:1-4 1, 4 cards, streak 1`]);
        assert.deepEqual(await fileCounts(app), { originals: 0, recordings: 1 });
      },
    ));

  test('wherever the app is killed while a passage is corrected, the pupil ends with one result', () =>
    killedAtEachStep(
      async ({ app, id, yusuf }) => {
        await app.household.notes.correct([id], { profileId: yusuf });
        await app.household.notes.correct([id], { named: parsePassage('112:1-3') });
        return () => checkNote(app, id, '112:1-3');
      },
      async ({ app, id }) => {
        assert.equal((await app.household.notes.parts(id)).length, 1);
        if (needsChecking(app.household.notes.listed[0])) await checkNote(app, id, '112:1-3');
        assert.deepEqual(await records(app), ['Yusuf 2027-03-01 112:1-3 0, 3 cards, streak 1']);
        assert.deepEqual(await fileCounts(app), { originals: 0, recordings: 1 });
      },
    ));

  test('a passage that is named and not heard leaves the result as it was', async () => {
    const { app, id, yusuf } = await classWithNote();
    await app.household.notes.correct([id], { profileId: yusuf, named: parsePassage('2:1-5') });
    await checkNote(app, id, null);
    assert.equal(app.household.notes.listed[0].problem, 'not-heard');
    assert.deepEqual(await records(app), ['Yusuf 2027-03-01 112:1-4 1, 4 cards, streak 1']);
    assert.deepEqual(await fileCounts(app), { originals: 0, recordings: 1 });
  });

  test('a file is known again long after it has left the list, unless its recitation has been deleted', async () => {
    const { app, id, maryam } = await classWithNote();
    const { notes } = app.household;
    await notes.correct([id], { profileId: maryam });
    await notes.markReviewed(id);
    await addNote(app.on('2027-06-01'), 'a.opus');
    await app.library.deleteRecitation((await app.library.history())[0].id);
    await addNote(app, 'a.opus');
    assert.deepEqual(
      notes.listed.map(({ status, problem }) => problem ?? status),
      ['duplicate', 'waiting'],
    );
  });

  test("a pupil who is removed takes their notes along, and nobody else's", async () => {
    const { app, id, yusuf } = await classWithNote();
    const { notes } = app.household;
    await checkNote(app, await addNote(app, 'talk.opus'), null);
    await checkNote(app, await addNote(app, 'nobody.opus'), '114:1-6');
    await notes.correct([id, await addNote(app, 'waiting.opus')], { profileId: yusuf });
    await app.household.remove(yusuf);
    await notes.refresh();
    assert.deepEqual(
      notes.listed.map(({ fileName, profileId }) => `${fileName} ${profileId}`),
      ['talk.opus null', 'nobody.opus null', 'waiting.opus null'],
    );
    assert.deepEqual(await fileCounts(app), { originals: 1, recordings: 2 });
  });

  test('a backup has the notes that have a pupil, a restore spares the others, and erasing leaves none', async () => {
    const { app, id, yusuf } = await classWithNote();
    const { notes } = app.household;
    await notes.correct([id], { profileId: yusuf });
    const other = await addNote(app, 'nobody.opus');
    await checkNote(app, other, '114:1-6');
    await addNote(app, 'waiting.opus');
    assert.equal(notes.listed.filter(isOnlyInInbox).length, 2);
    const backup = await app.backUp();

    const newPhone = await TestLibrary.open(grade);
    await newPhone.restore(backup);
    assert.deepEqual(await records(newPhone), await records(app));
    await app.restore(backup, 'replace');
    assert.equal((await notes.parts(other)).length, 1);
    assert.deepEqual(await fileCounts(app), { originals: 1, recordings: 2 });

    await notes.erase();
    await app.household.eraseAll();
    assert.deepEqual([notes.listed, await fileCounts(app)], [[], { originals: 0, recordings: 0 }]);
    assert.ok(!app.databases.includes('inbox.db'));
  });

  test('a file for which there is no room says so', async () => {
    const { app } = await classWithNote();
    app.disk.isFull = true;
    await addNote(app, 'b.opus');
    assert.equal(app.household.notes.listed[1].problem, 'no-space');
  });
});
