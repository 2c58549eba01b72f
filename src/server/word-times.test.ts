import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { before, describe, test } from 'node:test';
import {
  ayahAudio,
  cut,
  decode,
  durationMs,
  needs,
  RATE,
  sampleFile,
  sampleTimings,
  tempFile,
} from '../../test/support';
import { grade } from '../grading';
import type { WordTimes } from '../media';
import { listenTo } from '../node/listen';
import { loadWordsModel } from '../node/model';
import { mp3Clip } from '../playback/mp3-clip';
import { ayahWords, passageIn } from '../quran';
import { wordTimes } from './word-times';

/** Other sources number the words of these differently. */
const DISPUTED = ['2:181', '8:6', '13:37', '37:130'];

const median = (values: number[]) => values.toSorted((a, b) => a - b)[values.length >> 1];
const energy = (samples: Float32Array) => samples.reduce((sum, sample) => sum + sample * sample, 0);
const recordingOf = (samples: Float32Array) => ({ samples, sampleRate: RATE });

describe('word clips', needs('fixtures', 'ffmpeg'), () => {
  const ayahs = new Map<
    string,
    { samples: Float32Array; times: WordTimes; spans: { startMs: number; endMs: number }[] }
  >();

  before(async () => {
    const recogniser = await loadWordsModel();
    for (const name of [...Object.keys(sampleTimings()), ...DISPUTED]) {
      const [surah, ayah] = name.split(':').map(Number);
      const samples = ayahAudio(surah, ayah);
      const evidence = await listenTo(
        [{ ...recordingOf(samples), progress: 1 }],
        passageIn(surah, ayah),
        async () => recogniser,
      );
      const result = grade(evidence, 'easy');
      assert.ok(result.status === 'graded', name);
      const times = wordTimes(recordingOf(samples), result.marks);
      ayahs.set(name, {
        samples,
        times,
        spans: times.words.map((word) => word && { startMs: word[0], endMs: word[1] }),
      });
    }
  });

  test('every one of our words is placed, in order', () => {
    for (const [name, { spans }] of ayahs) {
      const [surah, ayah] = name.split(':').map(Number);
      assert.equal(spans.filter(Boolean).length, ayahWords(surah, ayah).length, name);
      assert.ok(
        spans.every(({ startMs, endMs }, index) => startMs < endMs && startMs >= (spans[index - 1]?.endMs ?? 0) - 40),
        name,
      );
    }
  });

  test('start and end within a median of 100 ms of independent timings, and never on a neighbour', (t) => {
    const [starts, ends] = [[], []];
    for (const [name, timings] of Object.entries(sampleTimings())) {
      ayahs.get(name).spans.forEach(({ startMs, endMs }, index) => {
        starts.push(Math.abs(startMs - timings[index][0]));
        ends.push(Math.abs(endMs - timings[index][1]));
        const [from, to] = timings[index];
        assert.ok(Math.min(to, endMs) - Math.max(from, startMs) > (to - from) / 3, `${name}:${index + 1}`);
      });
    }
    t.diagnostic(
      `${starts.length} words: median error ${median(starts)} ms at the start, ${median(ends)} ms at the end`,
    );
    assert.ok(median(starts) <= 100 && median(ends) <= 100, `medians of ${median(starts)} and ${median(ends)} ms`);
  });

  test("no sound of an ayah falls outside its words' clips", () => {
    for (const [name, { samples, spans }] of ayahs) {
      const edges = [0, ...spans.flatMap(({ startMs, endMs }) => [startMs, endMs]), durationMs(samples)];
      for (let gap = 0; gap < edges.length; gap += 2) {
        const lost = energy(cut(samples, edges[gap], edges[gap + 1])) / energy(samples);
        assert.ok(lost < 0.005, `${name} loses ${lost.toFixed(3)} of its energy after word ${gap / 2}`);
      }
    }
  });

  test('each clip is an MP3 of its own span', () => {
    const { samples, spans, times } = ayahs.get('2:181');
    const clips = times.words.map((word) => mp3Clip(readFileSync(sampleFile(2, 181)), ...word));
    spans.forEach(({ startMs, endMs }, index) => {
      const clip = decode(tempFile('clip.mp3', clips[index]));
      const added = durationMs(clip) - (endMs - startMs);
      assert.ok(added >= 0 && added < 250, `word ${index + 1} has ${added} ms added`);
      const ratio = energy(clip) / energy(cut(samples, startMs, endMs));
      assert.ok(ratio > 0.8 && ratio < 1.4, `word ${index + 1} has ${ratio} of its energy`);
    });
  });
});
