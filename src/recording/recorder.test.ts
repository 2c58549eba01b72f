import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FakeDevice, FakeMicrophone, until } from '../../test/platform/support/device';
import { TestLibrary, type Script } from '../../test/platform/support/library';
import { Take } from '../grading';
import { loadWordsModel } from '../node/model';
import { Failure } from '../platform/failure';
import { wholeSurah } from '../quran';
import { audioFileOf } from '../storage';
import { countSamples } from './audio-file';
import type { Engine } from './hearing';
import { MAX_TAKE_MS, Recorder, type EndReason } from '.';

const voice = (seconds: number, rate = 16000) => new Float32Array(seconds * rate).map((_, i) => ((i % 50) - 25) / 100);

async function setUp(script: Script = {}) {
  const app = await TestLibrary.open();
  const microphone = new FakeMicrophone();
  const device = new FakeDevice();
  const seen = { samples: 0, ends: [] as EndReason[], elapsedMs: 0, level: 0, engineFails: false };
  const engine: Engine = {
    prepare: async () => undefined,
    async follow(passage) {
      seen.samples = 0;
      return {
        hear: async (samples) => void (seen.samples += samples.length),
        finish: async () => (assert.ok(!seen.engineFails), passage && ({ passage, ...script } as never)),
      };
    },
  };
  const newRecorder = () =>
    new Recorder({ engine, takes: app.library.takes, files: app.disk, microphone, device, stopPlayback() {} });
  const recorder = newRecorder();
  const start = () =>
    recorder.start(wholeSurah(112), {
      onReading: (reading) => Object.assign(seen, reading),
      onEnded: (reason) => seen.ends.push(reason),
    });
  return { app, microphone, device, seen, recorder, newRecorder, start };
}

test('a take is heard at 16 kHz whatever the hardware gives, and saved with its audio', async () => {
  const { app, microphone, device, seen, recorder, start } = await setUp();
  const recording = await start();
  microphone.say(voice(3, 44100), 44100);
  assert.ok(device.isAwake && seen.level > 0.5 && Math.abs(seen.elapsedMs - 3000) < 5);
  assert.deepEqual(await recorder.unfinished(), []);
  const [outcome, again] = await Promise.all([recording.finish(), recording.finish()]);
  assert.deepEqual(
    [outcome, again],
    Array(2).fill({ status: 'saved', id: recording.id, newMilestones: ['first-recitation'] }),
  );
  assert.ok(
    Math.abs(seen.samples - 48000) < 20 && (await countSamples(app.disk, audioFileOf(recording.id))) >= seen.samples,
  );
  assert.deepEqual([device.isAwake, microphone.listener, seen.ends], [false, null, []]);
});

test('stopping right on the last word still hears it', async () => {
  const { microphone, seen, start } = await setUp();
  const recording = await start();
  const finishing = recording.finish();
  await new Promise((resolve) => setImmediate(resolve));
  microphone.say(voice(0.1));
  await finishing;
  assert.equal(seen.samples, 1600);
});

test('stops at 15 minutes, and shortens the passage by itself', async () => {
  const { app, microphone, seen, start } = await setUp({ lastHeard: 2 });
  const recording = await start();
  microphone.say(voice(0.05));
  microphone.say(voice(MAX_TAKE_MS / 1000 + 5));
  assert.deepEqual(seen.ends, ['limit']);
  await recording.finish();
  const [{ durationMs, passage, score }] = await app.library.history();
  assert.deepEqual([durationMs, passage.end.ayah, score], [MAX_TAKE_MS, 2, 100]);
});

test('a microphone that stops sending is an interruption, and the take can still be graded', async (t) => {
  t.mock.timers.enable({ apis: ['setInterval'] });
  const { microphone, seen, start } = await setUp();
  const recording = await start();
  microphone.say(voice(1));
  t.mock.timers.tick(1500);
  assert.deepEqual(seen.ends, []);
  t.mock.timers.tick(5000);
  assert.deepEqual(seen.ends, ['interrupted']);
  assert.equal((await recording.finish()).status, 'saved');
});

test('exact zeros are an interruption only where the system sends them for one', async () => {
  for (const goesSilent of [true, false]) {
    const { app, microphone, seen, start } = await setUp();
    microphone.goesSilentWhenInterrupted = goesSilent;
    const recording = await start();
    microphone.say(new Float32Array(5 * 16000));
    assert.deepEqual(seen.ends, goesSilent ? ['interrupted'] : []);
    await recording.discard();
    assert.deepEqual(await app.disk.list('recordings'), []);
  }
});

test('after a crash the take is offered, and graded with its own date and peeks', async (t) => {
  t.mock.timers.enable({ apis: ['setInterval'] });
  const { app, microphone, seen, newRecorder, start } = await setUp();
  const { id } = await start().then((recording) => (recording.markAssisted([{ surah: 112, ayah: 2 }]), recording));
  microphone.say(voice(5));
  await until(async () => (await countSamples(app.disk, audioFileOf(id))) > 4.9 * 16000);

  await app.on('2027-03-05').restart();
  const recorder = newRecorder();
  assert.deepEqual(
    (await recorder.unfinished()).map((take) => [take.id, Math.round(take.durationMs / 1000)]),
    [[id, 5]],
  );
  const progress: number[] = [];
  await recorder.gradeUnfinished(id, (fraction) => progress.push(fraction));
  const { day, assistedAyahs } = (await app.library.recitation(id))!;
  assert.deepEqual(
    [day, assistedAyahs, progress.at(-1), await recorder.unfinished()],
    ['2027-03-01', [{ surah: 112, ayah: 2 }], 1, []],
  );
  assert.ok(seen.samples > 4.9 * 16000);
});

test('a full disk stops the take, keeps what was heard, and refuses the next', async () => {
  const { app, microphone, seen, start } = await setUp();
  const recording = await start();
  Object.assign(app.disk, { isFull: true, free: 0 });
  microphone.say(voice(1));
  await until(() => seen.ends.length > 0);
  assert.deepEqual([seen.ends, (await recording.finish()).status], [['low-storage'], 'saved']);
  await assert.rejects(start(), { code: 'low-storage' });
});

test('if the engine fails, a second try grades from the file', async () => {
  const { microphone, seen, start } = await setUp();
  const recording = await start();
  microphone.say(voice(3));
  seen.engineFails = true;
  await assert.rejects(recording.finish());
  seen.engineFails = false;
  assert.equal((await recording.finish()).status, 'saved');
  assert.ok(seen.samples >= 3 * 16000);
});

test('a microphone that will not open leaves nothing behind', async () => {
  const { app, microphone, device, start } = await setUp();
  microphone.open = () => Promise.reject(new Failure('microphone-denied', ''));
  await assert.rejects(start(), { code: 'microphone-denied' });
  assert.deepEqual(
    [await app.library.takes.list(), await app.disk.list('recordings'), device.isAwake],
    [[], [], false],
  );
});

test('a slow engine is given every sample, in order, and Stop waits for it', async (t) => {
  const { app, microphone, device } = await setUp();
  const recogniser = await loadWordsModel();
  const { session } = recogniser;
  const given: number[] = [];
  let wake: () => void;
  const asleep = new Promise<void>((resolve) => (wake = resolve));
  const run = session.begin();
  const runSlowly = async (audio: Float32Array) => (await asleep, given.push(...audio), run(audio));
  const slow = { ...recogniser, session: { ...session, begin: () => runSlowly } };
  const engine: Engine = { prepare: async () => undefined, follow: async (passage) => new Take(slow, passage) };
  const recorder = new Recorder({
    engine,
    takes: app.library.takes,
    files: app.disk,
    microphone,
    device,
    stopPlayback() {},
  });
  const recording = await recorder.start(wholeSurah(112));
  t.after(() => recording.discard());
  const said = Float32Array.from({ length: 5 * 16000 }, (_, i) => Math.sin(i * i) / 4);
  microphone.say(said);
  const finishing = recording.finish();
  await until(async () => microphone.listener === null);
  assert.equal(given.length, 0);
  wake();
  await finishing;
  assert.deepEqual(Float32Array.from(given.slice(0, said.length)), said);
});

test('a take with no passage survives a crash, and is dropped if no place is found', async (t) => {
  t.mock.timers.enable({ apis: ['setInterval'] });
  const { app, microphone, recorder, newRecorder } = await setUp();
  const { id } = await recorder.start(null);
  microphone.say(voice(2));
  await until(async () => (await countSamples(app.disk, audioFileOf(id))) > 1.9 * 16000);
  await app.restart();
  const restarted = newRecorder();
  assert.deepEqual(
    (await restarted.unfinished()).map(({ passage }) => passage),
    [null],
  );
  assert.deepEqual(await restarted.gradeUnfinished(id), { status: 'unclear' });
  assert.deepEqual(await app.disk.list('recordings'), []);
});
