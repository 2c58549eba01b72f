import assert from 'node:assert/strict';
import { copyFile, truncate, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { Disk } from '../../test/platform/support/disk';
import { decode, joinAudio, needs, recitation, root } from '../../test/support';
import { BLOCK_SAMPLES } from './adpcm';
import { AudioFileWriter, countSamples, readSamples } from './audio-file';
import { Resampler } from './resampler';
import { pcmWav } from './wav';

fc.configureGlobal({ seed: 112, numRuns: 30 });

const FILE = 'recordings/take.wav';
const sine = (hertz: number, rate: number, seconds = 1) =>
  Float32Array.from({ length: rate * seconds }, (_, i) => Math.sin((2 * Math.PI * hertz * i) / rate) / 2);
const energy = (samples: Float32Array) => samples.reduce((sum, sample) => sum + sample * sample, 0);
/** Signal to noise, in decibels. */
const fidelity = (original: Float32Array, copy: Float32Array) =>
  10 * Math.log10(energy(original) / energy(original.map((sample, i) => sample - copy[i]!)));

async function save(...parts: Float32Array[]): Promise<Disk> {
  const disk = new Disk();
  const writer = new AudioFileWriter(disk, FILE, assert.fail);
  for (const part of parts) writer.write(part);
  await writer.close();
  return disk;
}

describe('the resampler', () => {
  for (const rate of [8000, 22050, 44100, 48000, 96000]) {
    test(`keeps pitch, level and timing from ${rate} Hz`, () => {
      const output = new Resampler(rate, 16000).push(sine(1000, rate));
      assert.ok(16000 - output.length < 20);
      assert.ok(fidelity(sine(1000, 16000).subarray(100, 15000), output.subarray(100)) > 40);
    });
  }

  test('removes what 16 kHz cannot hold, rather than folding it down', () => {
    assert.ok(energy(new Resampler(48000, 16000).push(sine(11000, 48000))) < 1e-4 * energy(sine(5000, 16000)));
  });

  test('gives the same samples however the input is divided', () => {
    const input = sine(440, 44100).subarray(0, 5000);
    const property = fc.property(fc.array(fc.nat(5000)), (cuts) => {
      const edges = [0, ...cuts.sort((a, b) => a - b)];
      const resampler = new Resampler(44100, 16000);
      const parts = edges.map((start, i) => resampler.push(input.slice(start, edges[i + 1])));
      assert.deepEqual(joinAudio(...parts), new Resampler(44100, 16000).push(input));
    });
    fc.assert(property);
  });
});

describe('a saved recording', () => {
  test('takes at most 0.5 MB a minute', async () => {
    assert.ok((await (await save(sine(440, 16000, 60))).size(FILE))! <= 500_000);
  });

  test(
    'is a WAV file that others can read, and keeps a voice well, loud or faint',
    needs('fixtures', 'ffmpeg'),
    async () => {
      for (const gain of [1, 0.02]) {
        const voice = recitation('112').map((sample) => sample * gain);
        const disk = await save(voice);
        const ours = await readSamples(disk, FILE, 0, voice.length);
        assert.ok(fidelity(voice, ours) > 20);
        // Some versions of ffmpeg round differently from the IMA's own algorithm, which shows in faint audio.
        if (gain === 1) assert.ok(fidelity(ours, decode(disk.path(FILE))) > 40);
      }
    },
  );

  test('gives any span exactly as it is in the whole', async () => {
    const disk = await save(sine(300, 16000).subarray(0, 777), sine(500, 16000));
    const whole = await readSamples(disk, FILE, 0, 1e6);
    const property = fc.asyncProperty(fc.nat(16000), fc.nat(9000), async (start, length) => {
      assert.deepEqual(await readSamples(disk, FILE, start, start + length), whole.slice(start, start + length));
    });
    await fc.assert(property);
  });

  test('of the first format still plays', async () => {
    const disk = new Disk();
    await copyFile(join(root, 'test/fixtures/first-format/tone.wav'), disk.path(FILE));
    assert.ok(fidelity(sine(440, 16000, 0.25), await readSamples(disk, FILE, 0, 4000)) > 20);
  });

  test('clips samples beyond full scale rather than wrapping them', async () => {
    const disk = await save(new Float32Array(3000).fill(1.5));
    assert.ok((await readSamples(disk, FILE, 0, 3000)).every((sample) => sample > 0.99));
  });

  test('that was cut short in mid-write loses only its last block', async () => {
    const disk = await save(new Float32Array(5 * BLOCK_SAMPLES));
    await truncate(disk.path(FILE), (await disk.size(FILE))! - 1);
    assert.equal(await countSamples(disk, FILE), 4 * BLOCK_SAMPLES);
  });
});

test('a clip is a PCM WAV file of exactly its samples', needs('ffmpeg'), async () => {
  const path = new Disk().path(FILE);
  await writeFile(path, pcmWav(sine(440, 16000)));
  assert.equal(decode(path).length, 16000);
  assert.ok(fidelity(sine(440, 16000), decode(path)) > 80);
});
