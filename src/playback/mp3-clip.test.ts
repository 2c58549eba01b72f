import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import fc from 'fast-check';
import { ayahAudio, ffmpeg, needs, sampleFile, tempFile, writeAudio } from '../../test/support';
import { mp3Clip } from './mp3-clip';

/** At the file's own rate, so that a clip and its source can be compared sample by sample. */
const decode = (file: string) =>
  new Float32Array(new Uint8Array(ffmpeg(['-i', file, '-f', 'f32le', '-ac', '1', '-'])).buffer);
const isAudible = (sample: number) => Math.abs(sample) > 0.005;

test('a clip sounds as its span does, from its start, and is silent around it', needs('fixtures', 'ffmpeg'), () => {
  const encoded = (options: string) => writeAudio(ayahAudio(112, 1), 'ayah.mp3', options.split(' '));
  const files = [
    ['published', 44.1, sampleFile(112, 1)],
    ['with tags and an Info frame', 44.1, encoded('-ar 44100 -ac 2 -b:a 192k -metadata title=a')],
    ['MPEG 2, mono', 22.05, encoded('-ar 22050 -b:a 32k')],
    ['variable bit rate', 48, encoded('-ar 48000 -q:a 4')],
  ] as const;
  for (const [name, kilohertz, file] of files) {
    const whole = decode(file);
    for (const startMs of [700, 1010, 1320]) {
      const clip = decode(tempFile('clip.mp3', mp3Clip(readFileSync(file), startMs, startMs + 800)));
      const inner = whole.subarray((startMs + 20) * kilohertz, (startMs + 760) * kilohertz);
      const at = clip.findIndex((_, lag) =>
        inner.every((sample, index) => Math.abs(sample - clip[lag + index]) < 1e-4),
      );
      assert.ok(at >= 0, `${name} at ${startMs} differs from its source`);
      const edgesMs = [clip.findIndex(isAudible) - at, clip.findLastIndex(isAudible) - at - 800 * kilohertz].map(
        (samples) => samples / kilohertz + 20,
      );
      assert.ok(
        edgesMs[0] <= 0 && edgesMs[0] > -45 && Math.abs(edgesMs[1]) < 25 && clip.length < 1100 * kilohertz,
        `${name}: ${edgesMs}`,
      );
    }
  }
});

test('any bytes and any span give a clip or nothing', () => {
  const pieces = fc.oneof(
    fc.constantFrom([0xff, 0xfb, 0x10, 0], [0x49, 0x44, 0x33], Array(100).fill(0)),
    fc.array(fc.nat(255)),
  );
  const property = fc.property(
    fc.array(pieces, { maxLength: 60 }),
    fc.nat(200),
    fc.nat(200),
    (parts, startMs, endMs) => {
      const bytes = Uint8Array.from(parts.flat());
      assert.ok((mp3Clip(bytes, startMs, endMs)?.length ?? 0) <= bytes.length);
      assert.deepEqual([...bytes], parts.flat());
    },
  );
  fc.assert(property, { seed: 3, numRuns: 500 });
});
