import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FakeDevice, FakePlayer, until } from '../../test/platform/support/device';
import { Disk } from '../../test/platform/support/disk';
import { playbackOn } from '../../test/platform/support/playback';
import type { Mark } from '../grading/types';
import { AudioFileWriter } from '../recording/audio-file';
import { audioFileOf } from '../storage';

const word = (change: Partial<Mark> = {}) =>
  ({ surah: 2, ayah: 181, wordIndex: 4, type: 'wrong', segStartMs: 1000, segEndMs: 1500, ...change }) as Mark;

async function setUp() {
  const disk = new Disk();
  const writer = new AudioFileWriter(disk, audioFileOf('take'), assert.fail);
  // Faint, and silent outside the word.
  writer.write(Float32Array.from({ length: 48000 }, (_, i) => (i >= 16000 && i < 24000 ? Math.sin(i / 10) / 20 : 0)));
  await writer.close();
  const player = new FakePlayer();
  const device = new FakeDevice();
  const { words } = await playbackOn('https://example.org', { files: disk, player, device });
  /** Ends each sound in turn as it starts. */
  async function end(...endings: ('finished' | 'failed' | 'blocked')[]) {
    for (const ending of endings) {
      await until(() => player.state === 'playing');
      player.emit(ending);
    }
  }
  return { player, device, words, end };
}

test("a tap plays the reference word, then the user's own span made loud enough", async () => {
  const { player, words, end } = await setUp();
  const states: unknown[] = [];
  words.subscribe((playing) => states.push(playing));
  const [playback] = await Promise.all([words.playWord('take', word()), end('finished', 'finished')]);
  assert.deepEqual(
    [playback, player.played, states],
    [{ reference: 'played', own: 'played' }, ['2_181_4', 'own'], ['reference', 'own', null]],
  );
  const clip = new Int16Array((player.sounds[1]!.source as { wav: Uint8Array }).wav.buffer, 44);
  const [first, last] = [clip.findIndex((sample) => sample > 16000), clip.findLastIndex((sample) => sample > 16000)];
  assert.deepEqual([clip.length / 16, Math.round(first / 160) * 10, Math.round(last / 160) * 10], [620, 60, 560]);
});

test("offline, or when the server fails, the user's own still plays", async () => {
  const { player, device, words, end } = await setUp();
  const expected = { reference: 'unavailable', own: 'played' };
  assert.deepEqual((await Promise.all([words.playWord('take', word()), end('failed', 'finished')]))[0], expected);
  device.setOnline(false);
  assert.deepEqual((await Promise.all([words.playWord('take', word()), end('finished')]))[0], expected);
  assert.equal(await words.playAyah(word()), 'unavailable');
  assert.deepEqual(player.played, ['2_181_4', 'own', 'own']);
});

test('a missed word has only the reference, an extra one only the own, and a lost file is named', async () => {
  const { words, end } = await setUp();
  const tap = async (id: string, mark: Mark) => (await Promise.all([words.playWord(id, mark), end('finished')]))[0];
  assert.deepEqual(await tap('take', word({ type: 'missed', segStartMs: null, segEndMs: null })), {
    reference: 'played',
    own: 'none',
  });
  assert.deepEqual(await tap('take', word({ type: 'extra' })), { reference: 'none', own: 'played' });
  assert.deepEqual(await tap('gone', word()), { reference: 'played', own: 'missing' });
});

test('holding a word cuts a tap short and plays the ayah', async () => {
  const { player, words, end } = await setUp();
  const tap = words.playWord('take', word());
  await until(() => player.state === 'playing');
  assert.deepEqual(await Promise.all([tap, words.playAyah(word()), end('finished')]), [null, 'played', undefined]);
  assert.deepEqual(player.played, ['2_181_4', '002181']);
});

test('a sound that the browser blocks, or that a call pauses, leaves nobody waiting', async (t) => {
  const { player, words, end } = await setUp();
  assert.equal((await Promise.all([words.playAyah(word()), end('blocked')]))[0], 'unavailable');
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const held = words.playAyah(word());
  await until(() => player.state === 'playing');
  player.emit('paused');
  t.mock.timers.tick(2000);
  assert.deepEqual([await held, player.state], [null, 'stopped']);
});
