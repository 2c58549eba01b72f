import assert from 'node:assert/strict';
import { cpSync, readFileSync, truncateSync, writeFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { describe, test } from 'node:test';
import {
  ffmpeg,
  joinAudio,
  needs,
  quiet,
  recitation,
  sampleFile,
  tempFile,
  tempFolder,
  writeAudio,
} from '../../test/support';
import { hifz } from '../../test/support/cli';
import { BUNDLED_MODELS, loadWordsModel, modelFile } from '../node/model';
import { ayahWords } from '../quran';

const jsonLines = (stdout: string) =>
  stdout
    .trimEnd()
    .split('\n')
    .map((line) => JSON.parse(line));
const batchOf = (jobs: object[]) => tempFile('list.jsonl', jobs.map((job) => JSON.stringify(job)).join('\n'));

async function assertRefused(args: string[], cause: RegExp) {
  const { status, stdout, stderr } = await hifz(args);
  assert.match(stderr, /^hifz: [^\n]+\n$/);
  assert.match(stderr, cause);
  assert.deepEqual([status, stdout], [1, '']);
}

test('bad arguments get one line that names the cause', async () => {
  await assertRefused(['check'], /Name a recording/);
  await assertRefused(['check', 'gone.wav', '112'], /gone\.wav does not exist/);
  await assertRefused(['check', 'line\nbreak\x1b[2J.wav', '112'], /^[^\p{Cc}]+\n$/u);
  await assertRefused(['check', tempFile('a.wav', ''), '112'], /is empty/);
  await assertRefused(['check', 'package.json', '112'], /not an audio file/);
  await assertRefused(['check', 'a.wav', '112:9'], /no ayah 112:9/);
  await assertRefused(['check', 'a.wav', '112', '--mode', 'strict'], /easy, medium, hard/);
  await assertRefused(['check', '--batch', 'gone.jsonl'], /does not exist/);
  await assertRefused(['check', '--batch', tempFile('a.jsonl', '\n\n')], /is empty/);
  await assertRefused(['check', '--batch', tempFile('a.jsonl', Buffer.from('\ufeff{}', 'utf16le'))], /UTF-8/);
});

test('a model that does not match its manifest is refused', async () => {
  const folder = tempFolder();
  cpSync(BUNDLED_MODELS, folder, { recursive: true });
  const file = join(folder, JSON.parse(readFileSync(join(folder, 'manifest.json'), 'utf8')).words.url);
  const bytes = readFileSync(file);
  bytes[bytes.length >> 1] ^= 1;
  writeFileSync(file, bytes);
  await assert.rejects(loadWordsModel(folder), /is damaged: its checksum/);
});

describe('hifz check', needs('fixtures', 'ffmpeg'), () => {
  test('prints one line of JSON, with a mark for each word', async () => {
    const { status, stdout, stderr } = await hifz(['check', writeAudio(recitation('112')), '١١٢', '--json']);
    assert.deepEqual([status, stderr], [0, '']);
    const [result, ...others] = jsonLines(stdout);
    assert.deepEqual([result.status, result.passage, result.score, others], ['graded', '112:1-4', 100, []]);
    assert.equal(result.marks.length, 15);
    const { surah, ayah, wordIndex, type, heard, endingWrong, segStartMs, segEndMs } = result.marks[0];
    assert.deepEqual([surah, ayah, wordIndex, type, heard, endingWrong], [112, 1, 1, 'ok', 'قل', false]);
    assert.ok(segStartMs < segEndMs, 'a word has a length');
    assert.ok(result.clarity >= 0.75, `a studio recording has a clarity of ${result.clarity}`);
  });

  test('shows a person the marked passage and the score, in Easy too', async () => {
    const file = writeAudio(recitation('112', { omit: '112:4:2' }));
    const { status, stdout } = await hifz(['check', file, '112:1-4', '--mode', 'Easy']);
    const [first, missed, ...rest] = ayahWords(112, 4);
    assert.equal(status, 0);
    assert.ok(stdout.includes(`4  ${first} (${missed}) ${rest.join(' ')}\n`), stdout);
    assert.match(stdout, /Missed +112:4 word 2/);
    assert.match(stdout, /Score 93\.3%: 1 \(missed\)\. Clarity: Clear\. Mode: Easy\./);
  });

  test('finds the place when no passage is given, alone or in a batch', async () => {
    const { stdout } = await hifz(['check', writeAudio(recitation('112:2-4', { omit: '112:4:2' }))]);
    assert.match(stdout, /^Al-Ikhlas 112:2-4\n[^]*\nMissed +112:4 word 2/);
    const takes = [recitation('113:4-114:2'), quiet(2)];
    const list = batchOf(takes.map((samples) => ({ audio: writeAudio(samples) })));
    const batch = await hifz(['check', '--batch', list, '--json']);
    const [across, silence] = jsonLines(batch.stdout);
    assert.deepEqual([batch.status, across.passage, across.score, across.alsoFits], [0, '113:4-114:2', 100, []]);
    assert.deepEqual([silence.status, silence.passage], ['unclear', undefined]);
    assert.match(silence.message, /couldn't tell where/);
  });

  test('gives one result for several passages in a recording', async () => {
    const file = writeAudio(joinAudio(recitation('1'), quiet(2), recitation('112', { omit: '112:4:2' })));
    const [{ passage, passages, marks, score }] = jsonLines((await hifz(['check', file, '--json'])).stdout);
    assert.deepEqual([passage, passages, marks.length, score], ['1:1-7', ['1:1-7', '112:1-4'], 44, 97.7]);
  });

  test("with --endings, a professional's endings pass, and the endings model must fit the words model", async () => {
    const { stdout } = await hifz(['check', writeAudio(recitation('114')), '--endings']);
    assert.match(stdout, /Score 100%: no mistakes\. Clarity/);
    const model = await modelFile('endings');
    await assertRefused(
      ['check', sampleFile(112, 1), '--endings', '--model', model],
      /or \S+endings\S* is damaged or is another kind/,
    );
  });

  test('grades a page that holds three surahs', async () => {
    const { stdout } = await hifz(['check', writeAudio(recitation('112-114')), 'page', '604']);
    assert.match(stdout, /^Al-Ikhlas, Al-Falaq, An-Nas 112:1-114:6\n\n +112:1 [^]*Score 100%/);
  });

  test('takes a passage of any length', async () => {
    const { stdout } = await hifz(['check', writeAudio(recitation('1')), '1:1-2:141', '--json']);
    const [{ passage, marks, stoppedEarly }] = jsonLines(stdout);
    assert.deepEqual([passage, stoppedEarly], ['1:1-2:141', true]);
    assert.deepEqual(
      marks.filter(({ surah, type }) => type !== (surah === 1 ? 'ok' : 'missed')),
      [],
    );
  });

  test('names and shows the ayah that the reciter slipped into', async () => {
    const { stdout } = await hifz(['check', sampleFile(1, 2), '37:182']);
    const [first, ...rest] = ayahWords(1, 2);
    assert.ok(
      stdout.includes(`In 37:182, the wording is that of Al-Fatihah 1:2:\n     *${first}* ${rest.join(' ')}`),
      stdout,
    );
  });

  test('gives the same result for each format', async () => {
    const samples = recitation('112');
    const forms = {
      wav: '-ar 48000 -ac 2',
      mp3: '-ar 48000 -ac 2',
      m4a: '-ar 48000 -ac 2',
      opus: '-ac 2',
      flac: '-ar 48000 -ac 2',
      webm: '-ac 1',
      ogg: '-c:a libvorbis',
      caf: '-c:a alac',
      aiff: '-ar 44100',
      'adpcm.wav': '-c:a adpcm_ima_wav',
      'gsm.wav': '-ar 8000 -c:a libgsm_ms',
      'inverted.wav': '-af pan=stereo|c0=c0|c1=-1*c0',
    };
    const joined = (name: string, rates: string[]) => {
      const parts = ['112:1-2', '112:3-4'].map((part, i) => writeAudio(recitation(part), name, ['-ar', rates[i]]));
      return tempFile(name, Buffer.concat(parts.map((part) => readFileSync(part))));
    };
    const jobs = [
      ...Object.entries(forms).map(([type, options]) => writeAudio(samples, `take.${type}`, options.split(' '))),
      joined('joined.opus', ['48000', '16000']),
      joined('joined.mp3', ['44100', '22050']),
    ].map((audio) => ({ id: basename(audio), audio, passage: '112' }));
    const results = jsonLines((await hifz(['check', '--batch', batchOf(jobs), '--json'])).stdout);
    assert.deepEqual(
      results.map(({ id, score }) => [id, score]),
      jobs.map(({ id }) => [id, 100]),
    );
  });

  test("silence gets the specification's message, and is no error", async () => {
    const file = writeAudio(joinAudio(new Float32Array(16000), quiet(3)));
    const message = "We couldn't hear you clearly. Try a quiet room.";
    assert.deepEqual(await hifz(['check', file, '112']), { status: 0, stdout: `${message}\n`, stderr: '' });
    const [result] = jsonLines((await hifz(['check', file, '112', '--json'])).stdout);
    assert.deepEqual([result.status, result.message], ['unclear', message]);
  });

  test('a cut-off file, one over three hours and a damaged model each get one line', async () => {
    const flac = readFileSync(writeAudio(recitation('112:1'), 'a.flac'));
    await assertRefused(['check', tempFile('a.flac', flac.subarray(0, -9)), '112:1'], /cut off/);
    const long = tempFile('long.wav', ffmpeg(['-i', writeAudio(quiet(1)), '-f', 'wav', '-']));
    truncateSync(long, 10_810 * 32_000);
    await assertRefused(['check', long, '112'], /3 hours/);
    const model = tempFile('words.onnx', readFileSync(join(BUNDLED_MODELS, 'words.onnx')).subarray(0, 1 << 20));
    await assertRefused(['check', sampleFile(112, 1), '112:1', '--model', model], /words\.onnx is damaged/);
  });

  test('a batch is read as people save it, and a bad line stops no other', async () => {
    const folder = dirname(writeAudio(recitation('112:1'), 'سورة 1.wav'));
    const lines = [
      '\ufeff{"id": 7, "audio": "سورة 1.wav", "passage": " 112:1 "}',
      '  ',
      '{"id": "broken", "audio": ',
      '{"id": "missing", "audio": "gone.wav", "passage": "112:1"}',
      '{"id": "fraction", "audio": "سورة 1.wav", "passage": 112.1}',
      '{"audio": "./سورة 1.wav", "passage": 112, "note": "only the first ayah"}',
      '',
    ];
    const list = tempFile('list.jsonl', lines.join('\r\n'), folder);
    const { status, stdout, stderr } = await hifz(['check', '--batch', list, '--json'], tempFolder());
    assert.deepEqual([status, stderr], [1, '']);
    const results = jsonLines(stdout);
    assert.deepEqual(
      results.map(({ id, status, passage }) => [id, passage ?? status]),
      [
        [7, '112:1'],
        ['line 3', 'error'],
        ['missing', 'error'],
        ['fraction', 'error'],
        ['line 6', '112:1-4'],
      ],
    );
    assert.match(results[1].message, /^Line 3 of .* is not a JSON object/);
  });
});
