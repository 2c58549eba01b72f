import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import { ffmpeg, joinAudio, needs, RATE, tempFile, tempFolder, writeAudio } from '../../../test/support';
import { atModelRate, readMono } from '.';

const SECONDS = 30;
/** A rising tone, so that any shift in time or lost block shows. */
const sweep = Float32Array.from(
  { length: SECONDS * RATE },
  (_, i) => 0.4 * Math.sin(2 * Math.PI * (200 + (25 * i) / RATE) * (i / RATE)),
);

async function read(file: string): Promise<Float32Array> {
  const blocks: Float32Array[] = [];
  for await (const { samples } of atModelRate(readMono(file))) blocks.push(samples);
  return joinAudio(...blocks);
}

/** The lowest likeness to the sweep of any 100 ms, whatever the level. 1 is a perfect copy. */
function worstCorrelation(samples: Float32Array): number {
  let worst = 1;
  for (let start = RATE / 10; start < sweep.length - RATE / 5; start += RATE / 10) {
    let [both, ours, theirs] = [0, 0, 0];
    for (let i = start; i < start + RATE / 10; i++) {
      both += samples[i] * sweep[i];
      ours += samples[i] ** 2;
      theirs += sweep[i] ** 2;
    }
    worst = Math.min(worst, both / Math.sqrt(ours * theirs));
  }
  return worst;
}

const refusal = (file: string, message: RegExp) => assert.rejects(read(file), { name: 'InputError', message });

const FORMS = {
  '16-bit.wav': '',
  '8-bit-8k.wav': '-ar 8000 -c:a pcm_u8',
  '24-bit-stereo.wav': '-ar 44100 -ac 2 -c:a pcm_s24le',
  '32-bit-96k.wav': '-ar 96000 -c:a pcm_s32le',
  'float-six-channels.wav': '-ar 48000 -ac 6 -c:a pcm_f32le',
  'double.wav': '-ar 22050 -c:a pcm_f64le',
  'mu-law.wav': '-ar 8000 -c:a pcm_mulaw',
  'right-channel-only.wav': '-af pan=stereo|c1=c0',
  'stereo.mp3': '-ar 44100 -ac 2',
  'variable-rate.mp3': '-ar 22050 -q:a 4',
  'memo.m4a': '-ar 48000',
  'index-first.m4a': '-ar 44100 -ac 2 -movflags +faststart',
  'note.opus': '-b:a 48k',
  'stereo.ogg': '-ac 2 -c:a libopus',
  '16-bit.flac': '-ar 44100 -sample_fmt s16',
  '24-bit-stereo.flac': '-ar 48000 -ac 2',
};
const encode = (name: string, options: string) => writeAudio(sweep, name, options.split(' ').filter(Boolean));

describe('audio files', needs('ffmpeg'), () => {
  for (const [name, options] of Object.entries(FORMS)) {
    test(`${name} is read in time, and refused when cut off`, async () => {
      const file = encode(name, options);
      const samples = await read(file);
      assert.ok(Math.abs(samples.length - sweep.length) < RATE / 10, `${samples.length} samples`);
      assert.ok(worstCorrelation(samples) > 0.95, `correlation ${worstCorrelation(samples)}`);
      const bytes = readFileSync(file);
      for (const length of [40, Math.floor(bytes.length * 0.1), Math.floor(bytes.length * 0.6), bytes.length - 7]) {
        await refusal(tempFile(name, bytes.subarray(0, length)), /cut off/);
      }
    });
  }

  test('an MP3 with no length in its header is read, and refused when it ends within a frame', async () => {
    const bytes = readFileSync(encode('bare.mp3', '-q:a 4 -write_xing 0'));
    assert.ok(Math.abs((await read(tempFile('bare.mp3', bytes))).length - sweep.length) < RATE / 5);
    await refusal(tempFile('bare.mp3', bytes.subarray(0, -20)), /cut off/);
  });

  test('a WAV or FLAC that was written to a pipe, with no size in its header, is read to its end', async () => {
    const source = encode('a.wav', '');
    const flac = ffmpeg(['-i', source, '-f', 'flac', '-']);
    assert.equal((await read(tempFile('piped.flac', flac))).length, sweep.length);
    const wav = ffmpeg(['-i', source, '-f', 'wav', '-']);
    for (const [riffSize, dataSize] of [
      [0xffffffff, 0xffffffff],
      [0x7ffff024, 0x7ffff000],
      [0, 0],
    ]) {
      wav.writeUInt32LE(riffSize, 4);
      wav.writeUInt32LE(dataSize, wav.indexOf('data') + 4);
      assert.equal((await read(tempFile('piped.wav', wav))).length, sweep.length);
    }
  });

  test('the content decides the format, not the name', async () => {
    assert.ok(worstCorrelation(await read(tempFile('memo.mp3', readFileSync(encode('a.m4a', ''))))) > 0.95);
  });

  test('sound above 8 kHz does not fold down into speech', async () => {
    const file = join(tempFolder(), 'high.wav');
    ffmpeg(['-f', 'lavfi', '-i', 'aevalsrc=sin(2*PI*11000*t):s=48000:d=1', file]);
    assert.ok((await read(file)).subarray(100, -100).every((sample) => Math.abs(sample) < 0.01));
  });

  test('15 minutes are read, and more is refused before any is decoded', async () => {
    const silence = (seconds: number, name: string) => {
      const file = join(tempFolder(), name);
      ffmpeg(['-f', 'lavfi', '-i', `anullsrc=r=8000:cl=mono:d=${seconds}`, file]);
      return file;
    };
    for (const name of ['a.wav', 'a.mp3', 'a.flac']) {
      await assert.rejects(readMono(silence(902, name)).next(), /longer than the limit of 15 minutes/);
    }
    let seconds = 0;
    for await (const block of readMono(silence(900, 'a.wav'))) seconds += block.samples.length / block.sampleRate;
    assert.equal(Math.round(seconds), 900);
  });

  test('a sample rate that no recording has is refused', async () => {
    const bytes = readFileSync(encode('a.wav', ''));
    bytes.writeUInt32LE(0x7fffffff, 24);
    await refusal(tempFile('a.wav', bytes), /sample rate of 2147483647 Hz, and the limits are/);
  });

  test('a header with no audio, and a codec with no decoder, are named', async () => {
    await refusal(writeAudio(new Float32Array(), 'none.wav'), /no audio/);
    await refusal(encode('vorbis.ogg', '-c:a libvorbis'), /format that cannot be read/);
  });
});

test('a missing, empty or non-audio file is named as such', async () => {
  await refusal(join(tempFolder(), 'gone.wav'), /gone\.wav does not exist/);
  await refusal(tempFolder(), /is a folder/);
  await refusal(tempFile('a.wav', ''), /is empty/);
  await refusal(tempFile('a.mp3', '<html>Not found</html>'.repeat(100)), /not an audio file/);
  await refusal(tempFile('a.wav', readFileSync('assets/fonts/uthmanic-hafs-v22.ttf')), /not an audio file/);
});
