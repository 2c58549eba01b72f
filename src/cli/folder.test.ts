import assert from 'node:assert/strict';
import { cpSync, mkdirSync, readFileSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { before, describe, test } from 'node:test';
import fc from 'fast-check';
import Papa from 'papaparse';
import { joinAudio, needs, quiet, recitation, tempFile, tempFolder, writeAudio } from '../../test/support';
import { hifz } from '../../test/support/cli';
import { ayahWords, MADINAH } from '../quran';
import { csvRow } from './csv-report';
import { mapInOrder } from './in-order';
import { splitArguments } from './jobs';

test('the words after the paths are the passage, even if a folder has its name', (t) => {
  const [before, folder] = [process.cwd(), tempFolder()];
  t.after(() => process.chdir(before));
  process.chdir(folder);
  for (const name of ['112', 'Maryam', 'Yusuf']) mkdirSync(name);
  for (const [typed, paths, passage] of [
    ['a.wav', 'a.wav', ''],
    ['a.wav 112', 'a.wav', '112'],
    ['a.wav page 604', 'a.wav', 'page 604'],
    ['a.wav 112:9', 'a.wav', '112:9'],
    ['a.wav 112/', 'a.wav 112/', ''],
    ['a.wav 113.mp3', 'a.wav 113.mp3', ''],
    ['a.wav b.wav al-Mulk 1-10', 'a.wav b.wav', 'al-Mulk 1-10'],
    ['Maryam Yusuf', 'Maryam Yusuf', ''],
    ['Maryam Yusuf 113', 'Maryam Yusuf', '113'],
  ]) {
    assert.deepEqual(splitArguments(typed.split(' '), MADINAH), { paths: paths.split(' '), passage }, typed);
  }
});

test('results come in order however the work ends, and only so many are begun ahead', () =>
  fc.assert(
    fc.asyncProperty(
      fc.scheduler(),
      fc.array(fc.nat()),
      fc.integer({ min: 1, max: 5 }),
      async (scheduler, items, ahead) => {
        const given: number[] = [];
        let begun = 0;
        const work = (item: number) => {
          assert.ok(++begun - given.length <= ahead, 'too many were begun');
          return scheduler.schedule(Promise.resolve(item + 1));
        };
        const collect = async () => {
          for await (const [, result] of mapInOrder(items, ahead, work)) given.push(result - 1);
        };
        await scheduler.waitFor(collect());
        assert.deepEqual(given, items);
      },
    ),
    { seed: 1 },
  ));

test('no id, path or message makes a formula or a second row', () => {
  const text = fc.string({ unit: fc.constantFrom(...'=+-@\t\r\n",; a1＝') });
  fc.assert(
    fc.property(text, text, text, (id, audio, message) => {
      const csv = csvRow({ id, audio, passage: '' }, { status: 'error', message }, true);
      const [row, ...others] = Papa.parse<string[]>(csv, { delimiter: ',', skipEmptyLines: true }).data;
      assert.deepEqual([row.length, others, row.filter((cell) => /^[=+\-@\t\r＝]/.test(cell))], [11, [], []]);
    }),
    { seed: 1 },
  );
});

test('a folder with no audio, two output forms, and a report named as a recording are refused', async () => {
  const recording = tempFile('take.m4a', 'precious');
  for (const [args, cause] of [
    [[tempFolder()], /no audio file in/],
    [[recording, '--csv', '--json'], /cannot be used with/],
    [[recording, recording, '112:9'], /^hifz: [^\n]*no ayah 112:9[^\n]*\n$/],
    [[recording, '--jobs', '0'], /whole number/],
    [['--html', recording, recording], /such as report\.html/],
    [[recording, '--html', join(tempFolder(), 'gone/report.html')], /cannot be written/],
  ] as const) {
    const { status, stdout, stderr } = await hifz(['check', ...args]);
    assert.deepEqual([status, stdout], [1, '']);
    assert.match(stderr, cause);
  }
  assert.equal(readFileSync(recording, 'utf8'), 'precious');
});

describe('hifz check on a folder', needs('fixtures', 'ffmpeg'), () => {
  const folder = tempFolder();
  const MARKUP_NAME = '=1+1 <img src=x>.mp3';
  const report = join(tempFolder(), 'report.html');
  let run: Awaited<ReturnType<typeof hifz>>;

  before(async () => {
    const add = (path: string, samples: Float32Array, type: string) =>
      cpSync(writeAudio(samples, `a.${type}`), join(folder, path));
    add(MARKUP_NAME, recitation('108'), 'mp3');
    add('Aisha/note 10.OPUS', recitation('112', { omit: '112:4:2' }), 'opus');
    add('Aisha/note 2.m4a', joinAudio(recitation('113:1-2'), recitation('113:4-5')), 'm4a');
    add('Aisha/older/بلا امتداد', quiet(2), 'wav');
    tempFile('broken.m4a', 'not audio', folder);
    for (const name of ['notes.txt', 'photo.jpg', 'Aisha/._note 2.m4a']) tempFile(name, 'other', folder);
    symlinkSync(folder, join(folder, 'Aisha/loop'));
    run = await hifz(['check', '.', '--csv', '--html', report, '--jobs', '2'], folder);
  });

  test('writes a row for each audio file, by name, and a broken one stops no other', () => {
    assert.deepEqual([run.status, run.stderr], [1, '']);
    const rows = Papa.parse<string[]>(run.stdout, { skipEmptyLines: true }).data;
    assert.deepEqual(
      rows.map((row) => row.slice(0, -2)),
      [
        ['path', 'status', 'passage', 'score', 'wrong', 'missed', 'extra', 'mistakes'],
        [`'${MARKUP_NAME}`, 'graded', 'Al-Kawthar 108:1-3', '100', '0', '0', '0', ''],
        ['Aisha/note 2.m4a', 'graded', 'Al-Falaq 113:1-5', '78.3', '0', '1', '0', 'Missed all of 113:3'],
        ['Aisha/note 10.OPUS', 'graded', 'Al-Ikhlas 112:1-4', '93.3', '0', '1', '0', 'Missed 112:4 word 2: يكن'],
        ['Aisha/older/بلا امتداد', 'unclear', '', '', '', '', '', ''],
        ['broken.m4a', 'error', '', '', '', '', '', ''],
      ],
    );
    assert.match(rows.at(-1).at(-1), /^broken\.m4a is not an audio file/);
  });

  test('one process gives the same rows as several', async () => {
    assert.deepEqual(await hifz(['check', '.', '--csv', '--jobs', '1'], folder), run);
  });

  test('the report holds each marked page, and a name stays text', () => {
    const html = readFileSync(report, 'utf8');
    const articles = html.split('<article>').slice(1);
    const missedIn = (article: string) => [...article.matchAll(/class="missed">([^<]*)/g)].map(([, word]) => word);
    assert.deepEqual(articles.map(missedIn), [[], ayahWords(113, 3), [ayahWords(112, 4)[1]], [], []]);
    assert.deepEqual(html.match(/Page \d+/g), ['Page 602', 'Page 604', 'Page 604']);
    assert.ok(
      html.includes('&lt;img src=x&gt;') && !html.includes('<img') && html.endsWith('</html>\n'),
      'it is whole and escaped',
    );
  });

  test('several files share the passage that follows them', async () => {
    const { stdout } = await hifz(['check', 'Aisha/note 10.OPUS', 'gone.wav', MARKUP_NAME, '112', '--json'], folder);
    const results = stdout
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line));
    assert.deepEqual(
      results.map(({ id, passage }) => [id, passage]),
      [
        ['Aisha/note 10.OPUS', '112:1-4'],
        ['gone.wav', undefined],
        [MARKUP_NAME, '112:1-4'],
      ],
    );
  });
});
