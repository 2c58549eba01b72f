import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { ayahs, framesOf, mistakesOf, PAUSE, words } from '../../../test/grading/perfect-ear';
import { ayahAt, countAyahs, formatPassage, indexOfAyah, parsePassage, passageAt, TOTAL_AYAHS } from '../../quran';
import { BASMALAS, ISTIADHAS } from '../align/asides';
import { SYMBOLS } from '../posteriors';
import { grade } from '../verdict/verdict';
import { OpenPipeline, type OpenTakeOptions } from './open-pipeline';

const FRAME_MS = 40;
const BASMALA = [BASMALAS[0], PAUSE];
const ISTIADHA = [ISTIADHAS[0], PAUSE];
const TALK = ['2iftaHilbAb', PAUSE, '2incA2alAh', PAUSE, 'vamAniyah', PAUSE, '2arba3ah', PAUSE, 'yasAr', PAUSE];
const numbered = ({ surah, ayah }) => `${surah}:${ayah}`;

async function feed(pipeline: OpenPipeline, said: string[]): Promise<OpenPipeline> {
  for (const [i, frame] of framesOf(said).entries()) {
    pipeline.hear(frame);
    if (i % 12 === 11) await pipeline.report();
  }
  await pipeline.report();
  return pipeline;
}

const hear = (said: string[], options?: OpenTakeOptions) =>
  feed(new OpenPipeline({ vocabulary: SYMBOLS, frameMs: FRAME_MS }, options), said);

/** Each passage, followed by its mistakes. */
async function resultOf(pipeline: OpenPipeline): Promise<string[] | null> {
  const results = (await pipeline.finish()).map((evidence) => grade(evidence, 'medium'));
  const lines = results.flatMap((result) =>
    result.status === 'graded' ? [formatPassage(result.passage), ...mistakesOf(result)] : [],
  );
  return lines.length > 0 ? lines : null;
}
const found = async (...said: string[][]) => resultOf(await hear(said.flat()));
const firstEvidence = async (said: string[]) => (await (await hear(said)).finish())[0];

test('grades from the first ayah said to the last, across surahs too', async () => {
  assert.deepEqual(await found(ayahs('67:2-4')), ['67:2-4']);
  assert.deepEqual(await found(ISTIADHA, BASMALA, ayahs('113'), BASMALA, ayahs('114:1-2')), ['113:1-114:2']);
  assert.deepEqual(await found(ayahs('114:4-6'), ['SadaqalAhul3aZIm']), ['114:4-6']);
});

test('a short last ayah that lacks a word is kept, and the word is missed', async () => {
  assert.deepEqual(await found(ayahs('1:5'), words('1:6').toSpliced(1, 1)), ['1:5-6', 'missed 6:2']);
  assert.deepEqual(await found(ayahs('1:2-3'), words('1:4').toSpliced(1, 1)), ['1:2-4', 'missed 4:2']);
});

test('a basmala is text only before 1:2, alone, and in 27:30', async () => {
  assert.deepEqual(await found(ISTIADHA, ayahs('1')), ['1:1-7']);
  assert.deepEqual(await found(ayahs('1:2-4')), ['1:2-4']);
  assert.deepEqual(await found(ayahs('1:3-4')), ['1:3-4']);
  assert.deepEqual(await found(ayahs('1:1')), ['1:1']);
  assert.deepEqual(await found(BASMALA, ayahs('18:1')), ['18:1']);
  assert.deepEqual(await found(ayahs('27:30-31')), ['27:30-31']);
});

test("an isti'adha is no place, though 16:98 ends like one", async () => {
  assert.equal(await found(ISTIADHA), null);
  assert.deepEqual(await found(ISTIADHA, ayahs('16:98')), ['16:98']);
});

test('silence and talk are no place', async () => {
  assert.equal(await found([PAUSE, PAUSE]), null);
  assert.equal(await found(TALK, TALK), null);
});

test('waits while two places fit, offers them, and settles on more words', async () => {
  const [offers, places] = [[], []];
  const pipeline = await hear(ayahs('23:5-8'), {
    onCandidates: (offered) => offers.push(offered.map(numbered)),
    onPlace: (passage) => places.push(passage),
  });
  assert.deepEqual([offers.at(-1), places], [['23:5', '70:29'], []]);
  await feed(pipeline, ayahs('70:33'));
  assert.deepEqual([offers.at(-1), places.map(({ start }) => numbered(start))], [[], ['70:29']]);
  assert.equal(countAyahs(places[0]), 50);
  assert.deepEqual(await resultOf(pipeline), ['70:29-33']);
});

test('a refrain is placed by what follows it, or by the user', async () => {
  assert.deepEqual(await found(ayahs('55:45-46')), ['55:45-46']);
  const pipeline = await hear(ayahs('55:13'));
  assert.equal(pipeline.undecided().length, 31);
  pipeline.choose({ surah: 55, ayah: 77 });
  assert.deepEqual(await resultOf(pipeline), ['55:77']);
});

test('reports every word once, those before the place was known too', async () => {
  const heard = [];
  await hear([...ayahs('112'), PAUSE], { onProgress: (progress) => heard.push(...progress.heard) });
  assert.equal(heard.length, 15);
  assert.deepEqual(heard[0], { surah: 112, ayah: 1, wordIndex: 1 });
});

test('marks mistakes in the first words and in the last', async () => {
  assert.deepEqual(await found(words('67:2', 2), [PAUSE], ayahs('67:3')), ['67:2-3', 'missed 2:1']);
  assert.deepEqual(await found(ayahs('103:2'), words('103:3', 1, 8), ['bilkitAb']), ['103:2-3', 'wrong 3:9']);
  assert.deepEqual(await found(ayahs('108:1'), ayahs('108:3')), ['108:1-3', 'missed 2:1', 'missed 2:2', 'missed 2:3']);
  assert.deepEqual(await found(ayahs('112:1-3'), words('112:4', 1, 3)), ['112:1-4', 'missed 4:4', 'missed 4:5']);
});

test('talk afterwards changes nothing', async () => {
  assert.deepEqual(await found(ayahs('1'), TALK), ['1:1-7']);
});

test('each passage of a take is graded, and nothing between them is missed', async () => {
  assert.deepEqual(await found(ayahs('1'), BASMALA, ayahs('98')), ['1:1-7', '98:1-8']);
  assert.deepEqual(await found(ayahs('105'), BASMALA, ayahs('111')), ['105:1-5', '111:1-5']);
  assert.deepEqual(await found(ayahs('114'), BASMALA, ayahs('113')), ['114:1-6', '113:1-5']);
  assert.deepEqual(await found(ayahs('2:1-5'), ayahs('2:30')), ['2:1-5', '2:30']);
  const takbir = ['2alAhu2akbar', PAUSE.repeat(40)];
  const rakah = (surah: string[]) => [...takbir, ...ayahs('1'), '2AmIn', PAUSE, ...BASMALA, ...surah, ...takbir];
  assert.deepEqual(await found(rakah(ayahs('113')), rakah(ayahs('108').toSpliced(5, 1))), [
    '1:1-7',
    '113:1-5',
    '1:1-7',
    '108:1-3',
    'missed 2:2',
  ]);
});

test('a passage ends at 50 ayahs, and the next begins there', async () => {
  assert.deepEqual(await found(ayahs('37:1-145')), ['37:1-50', '37:51-100', '37:101-145']);
});

test('after minutes of talk, the words keep their true times', async () => {
  const before = Array(30).fill(TALK).flat();
  const { passage, words, extras } = await firstEvidence([...before, ...ayahs('112')]);
  assert.deepEqual([formatPassage(passage), extras], ['112:1-4', []]);
  const startMs = (framesOf(before).length - framesOf([]).length / 2) * FRAME_MS;
  assert.ok(startMs > 90_000 && Math.abs(words[0].span[0] - startMs) < 200, `${words[0].span} is not at ${startMs}`);
});

test('any three ayahs are placed where they are, or are among the places offered', async () => {
  await fc.assert(
    fc.asyncProperty(fc.nat(TOTAL_AYAHS - 3), async (startIndex) => {
      const typed = formatPassage(passageAt({ startIndex, endIndex: startIndex + 2 }));
      const pipeline = await hear(ayahs(typed));
      const offered = pipeline.undecided().map(indexOfAyah);
      if (offered.includes(startIndex)) pipeline.choose(ayahAt(startIndex));
      assert.deepEqual((await pipeline.finish())[0].passage, parsePassage(typed));
    }),
    { seed: 1, numRuns: 25 },
  );
});

test('a start in the middle of an ayah is noted, and a dropped first word is not', async () => {
  assert.equal((await firstEvidence(words('2:255', 13))).wordsBeforeStart, 12);
  assert.equal((await firstEvidence(words('2:255', 2))).wordsBeforeStart, undefined);
});
