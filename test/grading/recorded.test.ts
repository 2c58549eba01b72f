// The real models, on recitation that is cut and joined in memory.
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { grade, OpenTake, Take, type Graded } from '../../src/grading';
import { loadWordsModel } from '../../src/node/model';
import { formatPassage, parsePassage } from '../../src/quran';
import type { Recogniser } from '../../src/recognition';
import { ayahAudio, cut, decode, fixture, joinAudio, needs, quiet, RATE, recitation, sampleTimings } from '../support';
import { mistakesOf } from './perfect-ear';

let model: Promise<Recogniser> | undefined;
const recogniser = () => (model ??= loadWordsModel());

async function evidenceOf(passage: string, ...audio: Float32Array[]) {
  const take = new Take(await recogniser(), parsePassage(passage));
  await take.hear(joinAudio(...audio));
  return take.finish();
}
const graded = async (passage: string, ...audio: Float32Array[]) =>
  grade(await evidenceOf(passage, ...audio), 'medium') as Graded;
const said = (...passages: string[]) => passages.map((passage) => recitation(passage));
const learner = (name: string) => decode(fixture('bench', 'audio', `${name}.opus`));

describe('with the real models', needs('fixtures', 'ffmpeg'), () => {
  test('ayahs that change places are out of order', async () => {
    const { outOfOrder } = await graded('112', ...said('112:1', '112:3', '112:2', '112:4'));
    assert.deepEqual(
      outOfOrder.map(({ ayah }) => ayah),
      [2, 3],
    );
  });

  test('a stray ayah is named, and costs no other word', async () => {
    const { added, marks } = await graded('114', ...said('114:1-2', '113:3', '114:3-6'));
    assert.deepEqual(
      added.map(({ source }) => formatPassage(source)),
      ['113:3'],
    );
    assert.ok(marks.every((mark) => mark.added || mark.type === 'ok'));
  });

  test('another passage is told, however short', async () => {
    assert.ok((await graded('112', ...said('113'))).otherPassage);
    const short = grade(await evidenceOf('112:3', learner('retasy-v2-007')), 'medium');
    assert.ok(short.status === 'unclear' || short.otherPassage);
  });

  test('a short word that is cut out is missed', async () => {
    assert.deepEqual(mistakesOf(await graded('112:1', recitation('112:1', { omit: '112:1:2' }))), ['missed 1:2']);
    assert.deepEqual(mistakesOf(await graded('108:1', recitation('108:1', { omit: '108:1:1' }))), ['missed 1:1']);
  });

  test('a breath before a word is not taken for its و', async () => {
    const { marks } = await graded(
      '40:23',
      learner('khalifa-at-tunaiji-050022-0-960'),
      cut(learner('khalifa-at-tunaiji-040023'), 1120),
    );
    assert.equal(marks[0].type, 'wrong');
  });

  test('a word said twice with no pause is a repeat', async () => {
    const [start, end] = sampleTimings()['113:1'][1];
    assert.deepEqual(
      mistakesOf(await graded('113:1', cut(ayahAudio(113, 1), 0, end), cut(ayahAudio(113, 1), start))),
      [],
    );
  });

  test('someone further off is neither marked nor credited', async () => {
    const far = (passage: string) => recitation(passage).map((sample) => sample / 8);
    const result = await graded(
      '114',
      far('108:1'),
      ...said('114:1-3'),
      far('114:4'),
      ...said('114:5-6'),
      far('108:2'),
    );
    assert.deepEqual(
      mistakesOf(result),
      [1, 2, 3, 4].map((index) => `missed 4:${index}`),
    );
  });

  test('silence in front changes only the times', async () => {
    const audio = learner('tlog-m032-010-029');
    const withoutTimes = async (ms: number) =>
      (await evidenceOf('10:29', new Float32Array((ms * RATE) / 1000), audio)).words.map(({ span, ...word }) => word);
    for (const ms of [90, 370]) assert.deepEqual(await withoutTimes(ms), await withoutTimes(0));
  });

  test('each passage of a prayer is graded', async () => {
    const take = new OpenTake(await recogniser());
    await take.hear(joinAudio(recitation('1'), quiet(2), recitation('113')));
    const results = (await take.finish()).map((evidence) => grade(evidence, 'medium') as Graded);
    assert.deepEqual(
      results.map(({ passage, score }) => `${formatPassage(passage)} ${score}`),
      ['1:1-7 100', '113:1-5 100'],
    );
  });
});
