import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listen } from '../../test/support/server';
import { httpMediaSource } from './media-source';
import { TimeLeft } from './time-left';

const model = (url: string) => ({ version: '1', url, sizeBytes: 1, sha256: '' });

test('makes the same addresses with or without a closing slash', () => {
  for (const base of ['https://example.org/hifz', 'https://example.org/hifz/']) {
    const source = httpMediaSource(base);
    assert.equal(source.ayahAudioUrl({ surah: 2, ayah: 5 }), 'https://example.org/hifz/audio/002005.mp3');
    assert.equal(source.wordAudioUrl({ surah: 2, ayah: 5 }, 3), 'https://example.org/hifz/audio/words/2_5_3.mp3');
    assert.equal(source.modelUrl(model('words.onnx')), 'https://example.org/hifz/models/words.onnx');
  }
});

test('the default reciter is at the root, and each other one in a folder of the same layout', () => {
  const source = httpMediaSource('https://example.org');
  const ayah = { surah: 2, ayah: 5 };
  assert.equal(source.wordTimesUrl(ayah, 'alafasy'), 'https://example.org/audio/002005.json');
  assert.deepEqual(
    [source.ayahAudioUrl(ayah, 'husary'), source.wordTimesUrl(ayah, 'husary'), source.wordAudioUrl(ayah, 3, 'husary')],
    ['002005.mp3', '002005.json', 'words/2_5_3.mp3'].map((name) => `https://example.org/reciters/husary/audio/${name}`),
  );
});

test('a manifest may point at another host, but not at plain HTTP', () => {
  const source = httpMediaSource('https://example.org');
  assert.equal(source.modelUrl(model('https://cdn.example.org/w.onnx')), 'https://cdn.example.org/w.onnx');
  assert.throws(() => source.modelUrl(model('http://cdn.example.org/w.onnx')), { code: 'server' });
});

test('a manifest is revalidated by a fetch that ignores `cache`, as the phones’ does', async (t) => {
  const asked: unknown[] = [];
  const server = await listen(({ headers }, response) => {
    asked.push(headers['cache-control']);
    response.writeHead(404).end();
  });
  t.after(server.close);
  const { fetch } = globalThis;
  t.mock.method(globalThis, 'fetch', (url, { cache, ...options }) => fetch(url, options));
  await assert.rejects(httpMediaSource(server.url).getManifest(t.signal), { status: 404 });
  assert.deepEqual(asked, ['no-cache']);
});

test('time left follows the recent speed, and ignores what an earlier run downloaded', () => {
  const timeLeft = new TimeLeft();
  assert.equal(timeLeft.secondsLeft(0, 5000, 10_000), null);
  assert.equal(timeLeft.secondsLeft(1000, 5100, 10_000), 49);
  for (let second = 2; second < 30; second++) timeLeft.secondsLeft(second * 1000, 5090 + second * 10, 10_000);
  assert.equal(timeLeft.secondsLeft(30_000, 5390, 10_000), 461);
});
