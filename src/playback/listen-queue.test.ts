import assert from 'node:assert/strict';
import { test, type TestContext } from 'node:test';
import fc from 'fast-check';
import { FakeDevice, FakePlayer, until } from '../../test/platform/support/device';
import { httpMediaSource } from '../media';
import { parsePassage, passageAyahs, wholeSurah } from '../quran';
import type { RepeatCount } from '../storage';
import { ListenQueue, type ListenRequest } from './listen-queue';
import { Speaker } from './speaker';

/** Timers stand still, as they do on Android with the screen off. */
const stopTimers = (t: TestContext) => t.mock.timers.enable({ apis: ['setTimeout', 'setInterval'] });

function listenTo(surah: number, ayahs: number[], repeatCount: RepeatCount = 1, device = new FakeDevice()) {
  return listenWith({ ayahs: ayahs.map((ayah) => ({ surah, ayah })), repeatCount }, device);
}

const ayahsOf = (typed: string) => passageAyahs(parsePassage(typed));

function listenWith(request: Partial<ListenRequest>, device = new FakeDevice(), keptSurah = 0, missing: number[] = []) {
  const player = new FakePlayer();
  const speaker = new Speaker(player);
  const clock = { now: 0 };
  const source = httpMediaSource('https://example.org');
  const reference = {
    ayah: (ayah) =>
      ayah.surah === keptSurah ? { file: `reference/${ayah.ayah}` } : { url: source.ayahAudioUrl(ayah) },
    isMissing: async ({ ayah }) => missing.includes(ayah),
  };
  const queue = new ListenQueue({
    speaker,
    reference,
    device,
    now: () => clock.now,
  });
  const describe = ({ ayah }) => ({ title: `Ayah ${ayah}`, artist: '' });
  queue.play({ ayahs: [], repeatCount: 1, ayahRepeats: 1, gap: false, speed: 1, describe, ...request });
  function playOut(limit = 5000) {
    for (let i = 0; i < limit && queue.state.status !== 'idle'; i++) player.finish();
    return player.played;
  }
  return { player, speaker, queue, device, clock, playOut };
}

test('1:1-3 played once stops after 1:3', () => {
  const { player, playOut } = listenTo(1, [1, 2, 3]);
  assert.deepEqual(playOut(), ['001001', '001002', '001003']);
  assert.equal(player.state, 'stopped');
});

test('the basmala comes before ayah 1, except in surahs 1 and 9', () => {
  assert.deepEqual(listenTo(112, [1]).playOut(), ['001001', '112001']);
  assert.deepEqual(listenTo(112, [2]).playOut(), ['112002']);
  assert.deepEqual(listenTo(1, [1]).playOut(), ['001001']);
  assert.deepEqual(listenTo(9, [1]).playOut(), ['009001']);
});

test("a range that ends at a surah's last ayah repeats with no stray basmala", () => {
  assert.deepEqual(listenTo(112, [3, 4], 2).playOut(), ['112003', '112004', '112003', '112004']);
  assert.deepEqual(listenTo(108, [1, 2, 3], 2).playOut().slice(3), ['108003', '108001', '108002', '108003']);
});

test('a basmala comes between surahs, but not before at-Tawbah', () => {
  assert.deepEqual(listenWith({ ayahs: ayahsOf('112:4-113:1') }).playOut(), ['112004', '001001', '113001']);
  assert.deepEqual(listenWith({ ayahs: ayahsOf('8:75-9:1') }).playOut(), ['008075', '009001']);
});

test('each ayah repeats within each pass, and the basmala does not', () => {
  const once = ['112001', '112001', '112002', '112002'];
  assert.deepEqual(listenWith({ ayahs: ayahsOf('112:1-2'), ayahRepeats: 2, repeatCount: 2 }).playOut(), [
    '001001',
    ...once,
    ...once,
  ]);
});

test('the gap is a silence a second longer than the ayah was heard for, with the screen off too', (t) => {
  stopTimers(t);
  const { player, queue, clock, playOut } = listenWith({
    ayahs: ayahsOf('112:2-3'),
    ayahRepeats: 2,
    gap: true,
    speed: 0.5,
  });
  for (const [event, ms] of [
    ['waiting', 700],
    ['playing', 3000],
    ['paused', 60_000],
    ['playing', 2000],
    ['finished', 0],
  ] as const) {
    player.emit(event);
    clock.now += ms;
  }
  const { source, speed, lockScreen } = player.sounds[1];
  assert.deepEqual(
    [(source.wav.length - 44) / 32, speed, lockScreen.title, queue.state.inGap],
    [6000, 1, 'Ayah 2', true],
  );
  assert.deepEqual(playOut(), ['112002', 'own', '112002', 'own', '112003', 'own', '112003', 'own']);
});

test('offline, it plays what is kept and stops at what is not', async (t) => {
  stopTimers(t);
  const device = new FakeDevice();
  device.setOnline(false);
  const { player, queue } = listenWith({ ayahs: ayahsOf('8:75-9:1') }, device, 8);
  await new Promise(setImmediate);
  assert.deepEqual([player.sounds[0].source, queue.state.failure], [{ file: 'reference/75' }, null]);
  player.finish();
  await until(() => queue.state.failure === 'offline');
});

test('changing the speed keeps the repeat count, and lasts', () => {
  const { player, queue, playOut } = listenTo(112, [2], 3);
  player.finish();
  queue.setOptions({ speed: 1.5 });
  assert.equal(player.speed, 1.5);
  playOut();
  assert.deepEqual(
    player.sounds.map(({ speed }) => speed),
    [1, 1, 1.5],
  );
});

test('repeats for ever, until the count is lowered', () => {
  const { queue, playOut } = listenTo(112, [2, 3], 'forever');
  playOut(100);
  assert.equal(queue.state.pass, 51);
  queue.setOptions({ repeatCount: 2 });
  assert.equal(playOut().length, 102);
});

test('plays al-Baqarah to its end with the screen off, and never lets go of the lock screen', (t) => {
  stopTimers(t);
  const { player, playOut } = listenTo(
    2,
    passageAyahs(wholeSurah(2)).map(({ ayah }) => ayah),
  );
  assert.equal(playOut().length, 287);
  assert.equal(player.sounds.at(-1)?.lockScreen?.title, 'Ayah 286');
  assert.equal(player.stops, 1);
});

test('plays any chosen set in order, as often as asked', () => {
  const chosen = fc.array(fc.integer({ min: 1, max: 99 }), { minLength: 1 });
  const property = fc.property(chosen, fc.integer({ min: 1, max: 10 }), (ayahs, repeatCount) => {
    const once = [...new Set(ayahs.map((ayah) => `0090${`${ayah}`.padStart(2, '0')}`))].sort();
    assert.deepEqual(listenTo(9, ayahs, repeatCount).playOut(), Array(repeatCount).fill(once).flat());
  });
  fc.assert(property, { seed: 9 });
});

test('follows the lock screen, and moves by ayah', (t) => {
  stopTimers(t);
  const { player, queue } = listenTo(112, [2, 4]);
  player.emit('paused');
  assert.equal(queue.state.status, 'paused');
  queue.resume();
  player.emit('playing');
  assert.equal(queue.state.status, 'playing');
  queue.next();
  queue.previous();
  queue.jumpTo({ surah: 112, ayah: 3 });
  queue.jumpTo({ surah: 112, ayah: 4 });
  assert.deepEqual(player.played, ['112002', '112004', '112002', '112004']);
});

test('says that it is offline, and tries the same ayah again', async (t) => {
  stopTimers(t);
  const device = new FakeDevice();
  device.setOnline(false);
  const { player, queue } = listenTo(112, [2], 1, device);
  await until(() => queue.state.status === 'failed');
  assert.deepEqual([queue.state.failure, player.state], ['offline', 'stopped']);
  device.setOnline(true);
  queue.resume();
  player.emit('failed');
  await until(() => queue.state.failure === 'server');
  assert.deepEqual(
    player.played.filter((name) => name !== 'own'),
    ['112002', '112002'],
  );
});

async function listenWithout(missing: number[], request: Partial<ListenRequest>) {
  const { player, queue } = listenWith(request, new FakeDevice(), 0, missing);
  const heard: number[] = [];
  while (queue.state.status === 'loading') {
    const { ayah } = queue.state.current;
    if (missing.includes(ayah)) player.emit('failed');
    else if (heard.push(ayah)) player.finish();
    await new Promise(setImmediate);
  }
  return { heard, stops: player.stops, ...queue.state };
}

test('names an ayah that the server lacks and plays on, with the screen off too', async (t) => {
  stopTimers(t);
  const { heard, missing, failure, stops } = await listenWithout([3], { ayahs: ayahsOf('112:2-4'), repeatCount: 3 });
  assert.deepEqual([heard, missing.map(({ ayah }) => ayah), failure, stops], [[2, 4, 2, 4, 2, 4], [3], null, 1]);
});

test('a server that lacks ayah after ayah has failed, and is tried again from the first of them', async (t) => {
  stopTimers(t);
  const { current, missing, failure } = await listenWithout([3, 4, 5, 6], { ayahs: ayahsOf('114:2-6') });
  assert.deepEqual([current.ayah, missing, failure], [3, [], 'server']);
  assert.equal((await listenWithout([2], { ayahs: ayahsOf('112:2'), repeatCount: 'forever' })).failure, 'server');
});

test('when the browser blocks a sound, Play starts that ayah', () => {
  const { player, queue } = listenTo(112, [2]);
  player.emit('blocked');
  assert.equal(queue.state.status, 'paused');
  queue.resume();
  player.finish();
  assert.deepEqual([player.played, queue.state.status], [['112002', '112002'], 'idle']);
});

test('gives up on a stream that stalls, but not on one that is paused', async (t) => {
  stopTimers(t);
  const { player, queue } = listenTo(112, [2]);
  queue.pause();
  t.mock.timers.tick(60_000);
  queue.resume();
  player.emit('playing');
  t.mock.timers.tick(60_000);
  assert.equal(queue.state.status, 'playing');
  player.emit('waiting');
  t.mock.timers.tick(30_000);
  await until(() => queue.state.failure === 'stalled');
});

test('keeps its place when a recording or another sound takes over', (t) => {
  stopTimers(t);
  const { player, speaker, queue } = listenTo(112, [2, 3]);
  player.finish();
  speaker.silence();
  assert.deepEqual([queue.state.status, player.state], ['paused', 'stopped']);
  queue.resume();
  assert.deepEqual(player.played, ['112002', '112003', '112003']);
});
