import assert from 'node:assert/strict';
import { after, before, beforeEach, describe, test } from 'node:test';
import { Failure } from '../../src/platform/failure';
import { formatPassage, parsePassage, passageBetween } from '../../src/quran';
import { readSamples } from '../../src/recording/audio-file';
import { audioFileOf } from '../../src/storage';
import { ayahAudio, cut, durationMs, joinAudio, needs, quiet, recitation, sampleTimings } from '../support';
import { openRoom, type Room } from './room';

/** An ayah of al-Ikhlas, before one of its words and from that word on. */
function splitAt(ayah: number, wordIndex: number) {
  const [startMs] = sampleTimings()[`112:${ayah}`][wordIndex - 1];
  return [cut(ayahAudio(112, ayah), 0, startMs), cut(ayahAudio(112, ayah), startMs)];
}

describe('sittings, with the real model, database and server', needs('fixtures', 'ffmpeg'), () => {
  let room: Room;
  before(async () => void (room = await openRoom()));
  beforeEach(() => room.reset());
  after(async () => (await room.services.sittings.close(), room.close()));
  const state = () => room.runner.state;
  const toTheEnd = async () => (await room.waitWhile(() => true), room.runner.settled());

  test('parts run on with no sample or word lost, even when the engine is far behind', async () => {
    await room.begin('112:1-2', '112:3', '112:4');
    const audio = recitation('112');
    room.microphone.say(audio);
    await room.stop();
    assert.deepEqual(await room.results(), ['112:1-2', '112:3', '112:4']);
    const [entry, ...others] = await room.services.library.sittings.history();
    assert.ok(Math.abs(entry.durationMs - durationMs(audio)) < 2, `${entry.durationMs}`);
    assert.deepEqual([others, room.device.isAwake, room.microphone.listener], [[], false, null]);
  });

  for (const [skipped, words] of [
    [3, 2],
    [4, 4],
  ]) {
    test(`an ayah left out ${skipped === 3 ? 'before' : 'after'} a join is missed, once`, async () => {
      await room.begin('114:2-3', '114:4-5');
      await room.say(joinAudio(...[2, 3, 4, 5].filter((ayah) => ayah !== skipped).map((ayah) => ayahAudio(114, ayah))));
      await toTheEnd();
      const missed = Array.from({ length: words }, (_, i) => `missed ${skipped}:${i + 1}`);
      assert.deepEqual(
        (await room.results()).filter((line) => !line.startsWith('114')),
        missed,
      );
    });
  }

  test('an ayah left out before a join can still be gone back to', async () => {
    await room.begin('114:2-3', '114:4-5');
    await room.say(joinAudio(...[2, 4, 3, 4, 5].map((ayah) => ayahAudio(114, ayah))));
    await toTheEnd();
    assert.deepEqual(await room.results(), ['114:2-3', '114:4-5']);
  });

  test('an ayah from before a join can be said again, and the recitation resumed where it had reached', async () => {
    await room.begin('114:2-3', '114:4-5');
    await room.say(joinAudio(...[2, 3, 4, 3, 5].map((ayah) => ayahAudio(114, ayah))));
    await toTheEnd();
    assert.deepEqual(await room.results(), ['114:2-3', '114:4-5']);
  });

  test('the words before a join are heard again, but make no recitation if the reciter stops there', async () => {
    await room.begin('114:2-4', '114:5');
    await room.say(recitation('114:2-4'));
    await room.waitWhile(() => state().steps.length > 1);
    await room.wait(0.5);
    const { start, runUpFrom } = room.runner['take'].request;
    assert.ok(runUpFrom < start);
    await room.stop();
    assert.deepEqual(await room.results(), ['114:2-4']);
  });

  test('an engine that is behind gives no prompt for a silence that is over', async () => {
    await room.begin('114:2-3', '114:4-5');
    room.microphone.say(joinAudio(ayahAudio(114, 2), quiet(7)));
    room.microphone.say(ayahAudio(114, 3));
    await room.say(recitation('114:4-5'));
    await toTheEnd();
    assert.deepEqual(
      [await room.results(), room.loudspeaker.played.includes('words')],
      [['114:2-3', '114:4-5'], false],
    );
  });

  test('a jump is cued aloud, and the cue is not credited to the reciter', async () => {
    await room.begin('108:1', '112:2-3');
    await room.say(ayahAudio(108, 1));
    await room.waitWhile(() => state().steps.length > 1 || !state().take);
    await room.say(joinAudio(quiet(0.5), ayahAudio(112, 3)));
    await toTheEnd();
    const [, second] = await room.parts();
    assert.deepEqual(room.loudspeaker.played.slice(0, 2), ['tone', 'words']);
    assert.deepEqual([second.grade.marks[0].ayah, second.score, second.outcomes], [3, 100, 'up']);
    const start = await readSamples(room.platform.files, audioFileOf(second.id), 0, 2000);
    assert.ok(Math.max(...start) < 0.001, 'not even its echo is recorded');
  });

  test('a spoken prompt is not credited, and with no audio a tone sounds', async () => {
    for (const online of [true, false]) {
      await room.reset({ promptOnSilence: true });
      room.device.setOnline(online);
      await room.begin('112:1-3');
      await room.say(ayahAudio(112, 1));
      await room.waitWhile(() => !state().sound);
      await room.waitWhile(() => state().sound);
      await room.say(joinAudio(quiet(0.5), ayahAudio(112, 3)));
      await room.stop();
      assert.deepEqual(room.loudspeaker.played, [online ? 'words' : 'tone']);
      assert.deepEqual(await room.results(), ['112:1-3', 'missed 2:1', 'missed 2:2']);
    }
  });

  test('the tone for a mistake spoils no word under it, and its phrase does not put the mistake right', async () => {
    await room.reset({ soundOnMistake: true });
    await room.begin('112');
    await room.say(joinAudio(ayahAudio(112, 1), recitation('112:3-4'), quiet(9)));
    await room.stop();
    assert.deepEqual(room.loudspeaker.played, ['tone', 'words']);
    assert.deepEqual(await room.results(), ['112:1-4', 'missed 2:1', 'missed 2:2']);
  });

  for (const cause of ['call', 'crash']) {
    test(`after a ${cause} it goes on at the ayah reached, as one sitting`, async () => {
      await room.begin('112');
      await room.say(joinAudio(recitation('112:1-2'), splitAt(3, 3)[0], quiet(0.3)));
      if (cause === 'call') room.microphone.listener.onInterrupted();
      const { phase, steps } = await (cause === 'call' ? room.runner.settled() : room.crash());
      assert.deepEqual([phase.name, formatPassage(steps[0].passage)], ['paused', '112:3-4']);
      assert.deepEqual(
        (await room.services.library.cards(112)).map(({ ayah }) => ayah),
        [1, 2],
      );
      await room.start();
      await room.say(recitation('112:3-4'));
      await room.stop();
      assert.deepEqual(await room.results(), ['112:1-2', '112:3-4']);
      assert.deepEqual(await room.services.library.sittings.paused(), []);
    });
  }

  test('a lesson of three ayahs with one slip ends with no taps, and only its last recitation is saved', async () => {
    await room.reset({ lessonListens: 1, lessonRepeats: 1 });
    await room.begin({ passage: parsePassage('112:1-3'), lesson: true });
    const tries: string[] = [];
    for (await room.waitWhile(() => !state().take); state().phase.name === 'running';) {
      const [{ kind, words }, { id }] = [state().steps[0], state().take];
      const passage = formatPassage(passageBetween(words.first, words.last));
      const slips = kind === 'recall' && passage === '112:3' && !tries.includes('recall 112:3');
      tries.push(`${kind} ${passage}`);
      await room.say(joinAudio(quiet(0.5), recitation(passage, slips ? { omit: '112:3:2' } : {})));
      await room.waitWhile(() => (state().take?.id ?? id) === id);
    }
    const taught = (passage: string) => [`read ${passage}`, `recall ${passage}`];
    const expected = [
      taught('112:1'),
      taught('112:2'),
      'join 112:1-2',
      taught('112:3'),
      'recall 112:3',
      'final 112:1-3',
    ];
    assert.deepEqual(tries, expected.flat());
    assert.equal((await room.runner.settled()).phase.name, 'ended');
    assert.deepEqual([await room.results(), (await room.platform.files.list('recordings')).length], [['112:1-3'], 1]);
    assert.equal((await room.services.library.cards(112)).filter(({ learntOn }) => learntOn).length, 3);
  });

  test('with a silent user, nothing is learnt from the app’s own voice', async () => {
    await room.reset({ lessonListens: 1 });
    await room.begin({ passage: parsePassage('112:1-3'), lesson: true });
    const { phase, steps } = await toTheEnd();
    assert.deepEqual(
      [phase, steps[1].kind, steps[1].rounds],
      [{ name: 'paused', reason: 'silence' }, 'read', undefined],
    );
    assert.deepEqual([await room.services.library.history(), await room.services.library.cards(112)], [[], []]);
  });

  test('each passage of a prayer is saved, with its own stretch of the audio', async () => {
    const { files } = room.platform;
    const audio = joinAudio(recitation('1:2-4'), quiet(4), recitation('113:1-3'));
    await room.begin();
    await room.say(audio);
    await room.stop();
    assert.deepEqual(await room.results(), ['1:2-4', '113:1-3']);
    const parts = await room.parts();
    const pieces = await Promise.all(parts.map(({ id }) => readSamples(files, audioFileOf(id), 0, audio.length)));
    assert.ok(Math.abs(durationMs(joinAudio(...pieces)) - durationMs(audio)) < 130);
    assert.ok(Math.abs(parts[1].grade.marks[0].segStartMs - 560) < 70);
    assert.deepEqual([(await files.list('recordings')).length, room.loudspeaker.played], [2, []]);
  });

  test('speech whose place is not found is kept until it is named, and silence is not kept', async () => {
    const { sittings } = room.services;
    await room.begin();
    await room.wait(3);
    assert.deepEqual((await room.stop()).phase, { name: 'ready', problem: 'unclear' });
    assert.deepEqual(await room.platform.files.list('recordings'), []);

    // Two surahs open with these words, and the user leaves without saying which it was.
    await room.start();
    await room.say(joinAudio(quiet(0.3), cut(ayahAudio(113, 1), 0, sampleTimings()['113:1'][2][1])));
    room.runner.send({ type: 'stop' });
    await sittings.close();
    const { takes, sittings: paused } = await sittings.unfinished();
    assert.deepEqual([takes.length, paused], [1, []]);
    await sittings.checkUnfinished(takes[0].id, parsePassage('114'));
    assert.deepEqual([await room.results(), (await sittings.unfinished()).takes], [['114:1'], []]);
  });

  test('a result that cannot be saved, or an engine that fails, loses nothing', async (t) => {
    const fail = () => Promise.reject(new Failure('low-storage', ''));
    await room.begin('112:1');
    await room.say(ayahAudio(112, 1));
    t.mock.method(await room.runner['take']['engineTake'], 'finish', fail);
    t.mock.method(room.services.library.takes, 'saveAs', fail, { times: 1 });
    for (const name of ['unsaved', 'unsaved', 'ended']) assert.equal((await room.stop()).phase.name, name);
    assert.deepEqual(await room.results(), ['112:1']);
  });

  test('a full disk pauses it with what was heard, and it will not start again without room', async (t) => {
    await room.begin('112:1-2');
    await room.say(ayahAudio(112, 1));
    t.mock.method(room.platform.files, 'append', () => Promise.reject(new Error('ENOSPC')));
    t.mock.method(room.platform.files, 'freeBytes', async () => 0);
    await toTheEnd();
    await room.start();
    assert.deepEqual(state().phase, { name: 'paused', reason: 'low-storage', problem: 'low-storage' });
    assert.deepEqual(await room.results(), ['112:1']);
  });

  test('a microphone that will not open leaves nothing behind', async (t) => {
    t.mock.method(room.microphone, 'open', () => Promise.reject(new Failure('microphone-unavailable', '')));
    await room.begin('112');
    assert.deepEqual(state().phase, { name: 'ready', problem: 'microphone-unavailable' });
    assert.deepEqual([await room.services.library.takes.list(), room.device.isAwake], [[], false]);
  });
});
