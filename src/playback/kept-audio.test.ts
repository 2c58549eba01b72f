import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { test, type TestContext } from 'node:test';
import { FakeDevice, until } from '../../test/platform/support/device';
import { Disk } from '../../test/platform/support/disk';
import { httpMediaSource } from '../media';
import { rangeFetcher } from '../platform/fetch-range.web';
import { parsePassage, passageAyahs } from '../quran';
import { KeptAudio } from './kept-audio';

const AUDIO = Buffer.from('ID3'.padEnd(1000));
const ayahs = (typed: string) => passageAyahs(parsePassage(typed));
const whole: RequestListener = (_, response) => response.end(AUDIO);

async function setUp(t: TestContext) {
  const host = { answer: whole, asked: [] as string[] };
  const server = createServer((request, response) => {
    host.asked.push(request.url.slice(-10, -4));
    host.answer(request, response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  t.after(() => (server.close(), server.closeAllConnections()));
  const files = new Disk();
  const source = httpMediaSource(`http://127.0.0.1:${server.address().port}`);
  const open = () =>
    KeptAudio.open({ files, source, fetchRange: rangeFetcher(files), device: new FakeDevice(), newId: randomUUID });
  return { host, files, open, kept: await open() };
}

test('keeps a passage with its basmala, fetches nothing twice, and still has it after a restart', async (t) => {
  const { host, kept, open } = await setUp(t);
  await kept.keep(ayahs('108:1-2'));
  assert.equal(kept.holds(ayahs('108')), false);
  await kept.keep(ayahs('108'));
  assert.deepEqual(host.asked, ['001001', '108001', '108002', '108003']);
  const later = await open();
  assert.deepEqual(
    [later.holds(ayahs('108')), await later.bytes(), later.state],
    [true, 4000, { ayahs: 4, fetching: null }],
  );
});

test('an error, a login page or a reply that is cut short is not kept', async (t) => {
  const { host, files, kept } = await setUp(t);
  const answers: RequestListener[] = [
    (_, response) => response.writeHead(404).end(AUDIO),
    (_, response) => response.end('<html>Sign in</html>'),
    (_, response) => response.end(),
    (_, response) => response.writeHead(206, { 'Content-Range': 'bytes 0-999/2000' }).end(AUDIO),
    (_, response) => response.writeHead(200, { 'Content-Length': 2000 }).write(AUDIO, () => response.destroy()),
  ];
  for (host.answer of answers) {
    await assert.rejects(kept.keep(ayahs('108:2')), { code: 'server' });
    assert.deepEqual([await files.list('reference'), kept.state], [[], { ayahs: 0, fetching: null }]);
  }
});

test('cancelling keeps what has arrived', async (t) => {
  const { host, files, kept } = await setUp(t);
  host.answer = (request, response) => (host.asked.length < 2 ? whole(request, response) : response.write(AUDIO));
  const keeping = kept.keep(ayahs('108:2-3'));
  await until(() => host.asked.length === 2);
  assert.deepEqual(kept.state.fetching, { done: 1, total: 2 });
  kept.cancel();
  await keeping;
  assert.deepEqual(await files.list('reference'), ['reference/108002.mp3']);
});

test('a copy that was being written when the app was killed is thrown away', async (t) => {
  const { files, open } = await setUp(t);
  await files.append('reference/108002.mp3.scratch', AUDIO);
  await files.append('reference/108002.mp3', AUDIO.subarray(0, 10));
  assert.deepEqual([(await open()).holds(ayahs('108:2')), await files.list('reference')], [false, []]);
});

test('removing one passage leaves the basmala for the others', async (t) => {
  const { files, kept } = await setUp(t);
  await kept.keep([...ayahs('1'), ...ayahs('108')]);
  await kept.remove(ayahs('1'));
  assert.deepEqual([kept.holds(ayahs('1')), kept.holds(ayahs('108'))], [false, true]);
  await kept.remove();
  assert.deepEqual(await files.list('reference'), []);
});
