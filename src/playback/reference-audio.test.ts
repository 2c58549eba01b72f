import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { describe, test, type TestContext } from 'node:test';
import { until } from '../../test/platform/support/device';
import { playbackOn } from '../../test/platform/support/playback';
import { needs, sampleFile, sampleTimings } from '../../test/support';
import { listen } from '../../test/support/server';
import { parsePassage, passageAyahs } from '../quran';
import { mp3Clip } from './mp3-clip';

const ayahs = (typed: string) => passageAyahs(parsePassage(typed));
const [FIRST, SECOND] = ayahs('112');

async function setUp(t: TestContext, padding = 0) {
  const host = { asked: [] as string[], status: 200, words: sampleTimings()['112:1'] };
  const audio = readFileSync(sampleFile(112, 1));
  const server = await listen(({ url }, response) => {
    host.asked.push(url);
    const times = JSON.stringify({ durationMs: 2960, words: host.words });
    response.writeHead(host.status).end(url.endsWith('.json') ? times : Buffer.concat([audio, Buffer.alloc(padding)]));
  });
  t.after(server.close);
  const clip = (startMs: number, endMs: number) => ({ mp3: mp3Clip(audio, startMs, endMs) });
  return { ...(await playbackOn(server.url)), url: server.url, host, audio, clip };
}

describe('reference audio', needs('fixtures'), () => {
  test('one kept file serves the ayah, its words and its phrases with no connection', async (t) => {
    const { kept, reference, device, host, clip } = await setUp(t);
    await kept.keep([FIRST]);
    device.setOnline(false);
    assert.deepEqual(reference.ayah(FIRST), { file: 'reference/112001.mp3' });
    assert.deepEqual(await reference.word(FIRST, 3), clip(...host.words[2]));
    assert.deepEqual(await reference.span(FIRST, 2, 3), clip(host.words[1][0], host.words[2][1]));
    assert.equal(await reference.span(SECOND, 1, 1, { wait: true }), null);
  });

  test('audio that the first release kept gets its word times', async (t) => {
    const { files, url, audio, host, clip } = await setUp(t);
    await files.append('reference/112001.mp3', audio);
    const { kept, reference } = await playbackOn(url, { files });
    for (let start = 0; start < 2; start++) await kept.completeWordTimes();
    assert.deepEqual([await reference.word(FIRST, 1), host.asked], [clip(...host.words[0]), ['/audio/112001.json']]);
  });

  test('a span plays only what was fetched ahead, in the voice that is chosen now, and needs no timer', async (t) => {
    const { reference, words, player, profile, host } = await setUp(t);
    assert.deepEqual([await words.playSpan(FIRST, 1, 2), host.asked], ['unavailable', []]);
    profile.reciter = 'minshawi';
    await Promise.all([reference.fetchAhead([FIRST]), reference.fetchAhead([FIRST])]);
    assert.deepEqual(
      host.asked.sort(),
      ['json', 'mp3'].map((kind) => `/reciters/minshawi/audio/112001.${kind}`),
    );

    t.mock.timers.enable({ apis: ['setTimeout', 'setInterval'] });
    const playing = words.playSpan(FIRST, 1, 2);
    await until(() => player.state === 'playing');
    player.finish();
    assert.deepEqual([await playing, player.played], ['played', ['clip']]);
    profile.reciter = 'husary';
    assert.equal(await words.playSpan(FIRST, 1, 2), 'unavailable');
    t.mock.timers.reset();
  });

  test('fetching ahead stops when its memory is full, and goes on when it is asked again', async (t) => {
    const { reference, host } = await setUp(t, 4 * 2 ** 20);
    const surah = ayahs('67');
    await reference.fetchAhead(surah);
    assert.equal(host.asked.length, 2 * 4);
    await reference.fetchAhead(surah.slice(1));
    assert.deepEqual([host.asked.length, await reference.span(surah[0], 1, 1)], [2 * 5, null]);
  });

  test('fetching ahead gives up on a server that fails', async (t) => {
    const { reference, host } = await setUp(t);
    host.status = 502;
    await reference.fetchAhead(ayahs('67'));
    assert.equal(host.asked.length, 2 * 3);
  });

  test('a word that was not placed lies between its neighbours, but is not guessed beyond them', async (t) => {
    const { reference, host, clip } = await setUp(t);
    host.words = [[0, 400], null, null, [1700, 2800]];
    assert.deepEqual(await reference.span(FIRST, 2, 3, { wait: true }), clip(400, 1700));
    assert.equal(await reference.span(FIRST, 2, 2), null);
  });
});
