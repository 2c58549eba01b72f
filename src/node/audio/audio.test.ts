import assert from 'node:assert/strict';
import { readFileSync, truncateSync } from 'node:fs';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import { ffmpeg, joinAudio, needs, RATE, root, tempFile, tempFolder, writeAudio } from '../../../test/support';
import { AdpcmEncoder, BLOCK_SAMPLES } from '../../recording/adpcm';
import { ADPCM_HEADER } from '../../recording/wav';
import { readMono } from '.';

const SECONDS = 30;
/** A rising tone, so that any shift in time or lost block shows. */
const sweep = Float32Array.from(
  { length: SECONDS * RATE },
  (_, i) => 0.4 * Math.sin(2 * Math.PI * (200 + (25 * i) / RATE) * (i / RATE)),
);

async function read(file: string): Promise<Float32Array> {
  const blocks: Float32Array[] = [];
  for await (const { samples } of readMono(file)) blocks.push(samples);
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

/** In hertz, to the nearest ten, over the second from `start`. */
function pitchAt(samples: Float32Array, start: number): number {
  const second = samples.subarray(start * RATE, (start + 1) * RATE);
  return 10 * Math.round(second.filter((sample, i) => sample >= 0 && second[i - 1] < 0).length / 10);
}

const refusal = (file: string, message: RegExp) => assert.rejects(read(file), { name: 'InputError', message }, file);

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
  'inverted-channel.wav': '-af pan=stereo|c0=c0|c1=-1*c0',
  'inverted-channel.mp3': '-af pan=stereo|c0=c0|c1=-1*c0',
  'inverted-channel.opus': '-af pan=stereo|c0=c0|c1=-1*c0',
  'ima-adpcm.wav': '-c:a adpcm_ima_wav -block_size 256',
  'microsoft-adpcm.wav': '-c:a adpcm_ms',
  'gsm.wav': '-ar 8000 -c:a libgsm_ms',
  'vorbis.ogg': '-ar 44100 -c:a libvorbis',
  'lossless.m4a': '-c:a alac',
  'pcm.caf': '',
  'lossless.caf': '-c:a alac',
  'pcm.aiff': '-ar 44100',
  'aac.3gp': '-c:a aac',
  'opus.webm': '',
  'vorbis.webm': '-c:a libvorbis',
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
      // WebM ends with an index that nothing needs.
      const nearEnd = bytes.length - (name.endsWith('.webm') ? 300 : 7);
      for (const length of [40, Math.floor(bytes.length * 0.1), Math.floor(bytes.length * 0.6), nearEnd]) {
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

  test('files that were joined are read whole, each at its own rate', async () => {
    const tone = (hertz: number) =>
      Float32Array.from({ length: 5 * RATE }, (_, i) => 0.4 * Math.sin((2 * Math.PI * hertz * i) / RATE));
    for (const [name, first, second] of [
      ['a.opus', '-ac 1', '-ac 1'],
      ['a.opus', '-ac 1', '-ac 2'],
      ['a.ogg', '-c:a libvorbis', '-c:a libvorbis'],
      ['a.ogg', '-c:a libvorbis -ar 44100', '-c:a libvorbis -ar 22050'],
      ['a.mp3', '-ar 44100 -ac 2', '-ar 22050'],
      ['a.mp3', '-ar 16000', '-ar 48000 -ac 2'],
    ]) {
      const parts = [writeAudio(tone(300), name, first.split(' ')), writeAudio(tone(500), name, second.split(' '))];
      const samples = await read(tempFile(name, Buffer.concat(parts.map((part) => readFileSync(part)))));
      assert.ok(Math.abs(samples.length / RATE - 10) < 0.25, `${name} ${second}: ${samples.length / RATE} s`);
      assert.deepEqual([pitchAt(samples, 2), pitchAt(samples, 8)], [300, 500], `${name} ${second}`);
    }
  });

  test("the app's own recordings are read", async () => {
    const encoder = new AdpcmEncoder();
    const blocks = Array.from({ length: Math.floor(sweep.length / BLOCK_SAMPLES) }, (_, i) =>
      encoder.encodeBlock(sweep.subarray(i * BLOCK_SAMPLES, (i + 1) * BLOCK_SAMPLES)),
    );
    const samples = await read(tempFile('take.wav', Buffer.concat([ADPCM_HEADER, ...blocks])));
    assert.equal(samples.length, blocks.length * BLOCK_SAMPLES);
    assert.ok(worstCorrelation(samples) > 0.95, `correlation ${worstCorrelation(samples)}`);
  });

  test('AMR is read, bare and in 3GP', async () => {
    // Most builds of ffmpeg cannot encode it. Made by: sox -n -r 8000 -C 7 -t amr-nb tone.amr synth 2 sine 300 vol 0.4
    const amr = join(root, 'test/fixtures/tone.amr');
    const in3gp = join(tempFolder(), 'tone.3gp');
    ffmpeg(['-i', amr, '-c', 'copy', in3gp]);
    for (const file of [amr, in3gp]) {
      const samples = await read(file);
      assert.deepEqual([samples.length / RATE, pitchAt(samples, 0.5)], [2, 300]);
    }
  });

  test("a video's sound is read, and a browser's WebM that gives no length", async () => {
    const source = encode('a.wav', '');
    const video = join(tempFolder(), 'video.mp4');
    ffmpeg(['-f', 'lavfi', '-i', 'color=s=16x16:r=1:d=40', '-i', source, '-c:v', 'mpeg4', video]);
    for (const file of [video, tempFile('live.webm', ffmpeg(['-i', source, '-live', '1', '-f', 'webm', '-']))]) {
      assert.ok(worstCorrelation(await read(file)) > 0.95, file);
    }
  });

  test('a file with a damaged stretch is refused, since its words would be marked as missed', async () => {
    for (const name of ['a.opus', 'a.m4a', 'a.flac', 'a.mp3', 'a.webm']) {
      const bytes = readFileSync(encode(name, ''));
      await refusal(tempFile(name, bytes.fill(0, bytes.length >> 2, bytes.length >> 1)), /is damaged|is cut off/);
    }
  });

  test('three hours are read, and more is refused before any is decoded', async () => {
    const silence = (seconds: number, options: string) =>
      ffmpeg(['-f', 'lavfi', '-i', `anullsrc=r=8000:cl=mono:n=32768:d=${seconds}`, ...options.split(' '), '-']);
    const wavOf = (seconds: number) => {
      const file = tempFile('a.wav', silence(1, '-f wav'));
      truncateSync(file, seconds * 16_000);
      return file;
    };
    const minuteOfMp3 = silence(60, '-write_xing 0 -id3v2_version 0 -f mp3');
    const tooLong = [
      wavOf(10_802),
      tempFile('no-length.mp3', Buffer.concat(Array(181).fill(minuteOfMp3))),
      tempFile('no-length.flac', silence(10_820, '-frame_size 32768 -f flac')),
    ];
    for (const file of tooLong) await assert.rejects(readMono(file).next(), /longer than the limit of 3 hours/);
    let seconds = 0;
    for await (const { samples } of readMono(wavOf(10_800), { sampleRate: 8000 })) seconds += samples.length / 8000;
    assert.equal(Math.round(seconds), 10_800);
  });

  test('a file that is left half read spoils no other, and several can be read at once', async () => {
    const file = encode('a.flac', '');
    const abandoned = readMono(file);
    await abandoned.next();
    await abandoned.return(undefined);
    const lengths = (await Promise.all([read(file), read(file)])).map(({ length }) => length);
    assert.deepEqual(lengths, [sweep.length, sweep.length]);
  });

  test('a playlist cannot make it read another file', async () => {
    await refusal(tempFile('list.mp3', `ffconcat version 1.0\nfile '${encode('a.wav', '')}'\n`), /not an audio file/);
  });

  test('a sample rate that no recording has is refused', async () => {
    const bytes = readFileSync(encode('a.wav', ''));
    bytes.writeUInt32LE(0x7fffffff, 24);
    await refusal(tempFile('a.wav', bytes), /sample rate of 2147483647 Hz, and the limits are/);
  });

  test('a header with no audio, and a codec with no decoder, are named', async () => {
    await refusal(writeAudio(new Float32Array(), 'none.wav'), /no audio/);
    const unknown = readFileSync(encode('a.wav', ''));
    unknown.writeUInt16LE(0x7777, 20);
    await refusal(tempFile('a.wav', unknown), /format that cannot be read/);
  });
});

test('a missing, empty or non-audio file is named as such', async () => {
  await refusal(join(tempFolder(), 'gone.wav'), /gone\.wav does not exist/);
  await refusal(tempFolder(), /is a folder/);
  await refusal(tempFile('a.wav', ''), /is empty/);
  await refusal(tempFile('a.mp3', '<html>Not found</html>'.repeat(100)), /not an audio file/);
  await refusal(tempFile('a.wav', readFileSync('assets/fonts/uthmanic-hafs-v22.ttf')), /not an audio file/);
});
