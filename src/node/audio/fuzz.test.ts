import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { needs, RATE, tempFile, tempFolder, writeAudio } from '../../../test/support';
import { readMono } from '.';

const tone = Float32Array.from({ length: RATE / 2 }, (_, i) => 0.4 * Math.sin(i / 9));
const HEADER_BYTES = 96;

/** Bytes written over a file, mostly at its two ends, where the headers and indexes are. Some files are then cut. */
const damage = fc.record({
  patches: fc.array(
    fc.record({
      at: fc.oneof(fc.nat(HEADER_BYTES), fc.integer({ min: -900, max: -1 }), fc.nat()),
      bytes: fc.oneof(
        fc.uint8Array({ minLength: 1, maxLength: 4 }),
        fc.constantFrom([0, 0, 0, 0], [255, 255, 255, 127]),
      ),
    }),
    { minLength: 1, maxLength: 3 },
  ),
  cutAt: fc.option(fc.nat(), { freq: 2 }),
});

describe('a damaged audio file gives sound or a one-line refusal', needs('ffmpeg'), () => {
  for (const type of ['wav', 'mp3', 'm4a', 'opus', 'flac', 'webm', 'caf', 'aiff']) {
    test(type, async () => {
      const whole = readFileSync(writeAudio(tone, `tone.${type}`, ['-bitexact']));
      const folder = tempFolder();
      await fc.assert(
        fc.asyncProperty(damage, async ({ patches, cutAt }) => {
          const bytes = Buffer.from(whole);
          for (const patch of patches) Buffer.from(patch.bytes).copy(bytes, (patch.at + bytes.length) % bytes.length);
          const file = tempFile(
            'damaged',
            bytes.subarray(0, cutAt === null ? undefined : cutAt % bytes.length),
            folder,
          );
          try {
            for await (const { samples } of readMono(file)) assert.ok(samples.every(Number.isFinite));
          } catch (error) {
            if (error.name !== 'InputError') throw error;
            assert.match(error.message, /^[^\n]*damaged (is|holds|has) [^\n]+\.$/);
          }
        }),
        { seed: 1, numRuns: 50, endOnFailure: true },
      );
    });
  }
});
