import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { test, type TestContext } from 'node:test';
import { FakeDevice, until } from '../../test/platform/support/device';
import { Disk } from '../../test/platform/support/disk';
import { httpMediaSource } from '../media';
import { rangeFetcher } from '../platform/fetch-range.web';
import { formatPassage, parsePassage, passageAyahs } from '../quran';
import { KeptAudio } from './kept-audio';

const AUDIO = Buffer.from('ID3'.padEnd(1000));
const ayahs = (typed: string) => passageAyahs(parsePassage(typed));
const whole: RequestListener = (_, response) => response.end(AUDIO);

async function setUp(t: TestContext) {
  const host = { answer: whole, asked: [] as string[] };
  const server = createServer((request, response) => {
    if (request.url.endsWith('.json')) return void response.writeHead(404).end();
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
  assert.deepEqual([later.holds(ayahs('108')), await later.bytes(), later.state], [true, 4000, { fetching: null }]);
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
    assert.deepEqual([await files.list('reference'), kept.state], [[], { fetching: null }]);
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

const listed = (kept: KeptAudio) =>
  kept.passages().map(({ reciter, passage }) => `${reciter} ${formatPassage(passage)}`);

test('each reciter’s audio is kept, listed and removed apart, and files from the first release are the default’s', async (t) => {
  const { files, open } = await setUp(t);
  await files.append('reference/103002.mp3', AUDIO);
  const kept = await open();
  await kept.keep(ayahs('113-114'));
  await kept.keep(ayahs('114'), 'husary-muallim');
  assert.deepEqual(listed(await open()), ['alafasy 103:2', 'alafasy 113:1-114:6', 'husary-muallim 114:1-6']);
  await kept.remove(ayahs('113-114'));
  assert.deepEqual([kept.holds(ayahs('114')), kept.holds(ayahs('114'), 'husary-muallim')], [false, true]);
  await kept.remove(ayahs('114'), 'husary-muallim');
  assert.deepEqual(await files.list('reference'), ['reference/103002.mp3']);
});

test('an ayah that the server lacks is noted, the rest is kept, and it is asked for again', async (t) => {
  const { host, kept, open } = await setUp(t);
  const cut = { surah: 108, ayah: 2 };
  host.answer = (request, response) => response.writeHead(request.url.includes('108002') ? 502 : 200).end(AUDIO);
  await kept.keep(ayahs('108'));
  const later = await open();
  assert.deepEqual(
    [later.holds(ayahs('108')), later.isMissing(cut, 'alafasy'), listed(later)],
    [true, true, ['alafasy 108:1-3']],
  );
  host.answer = whole;
  await later.keep(ayahs('108'));
  assert.deepEqual([later.isMissing(cut, 'alafasy'), later.fileOf(cut)], [false, 'reference/108002.mp3']);
});

test('a server that lacks ayah after ayah has failed', async (t) => {
  const { host, files, kept } = await setUp(t);
  host.answer = (_, response) => response.writeHead(502).end();
  await assert.rejects(kept.keep(ayahs('67')), { code: 'server' });
  assert.deepEqual([host.asked.length, await files.list('reference')], [3, []]);
});

test('a double tap writes nothing twice, and removing during a download leaves nothing', async (t) => {
  const { host, files, kept } = await setUp(t);
  await Promise.all([kept.keep(ayahs('108')), kept.keep(ayahs('108'))]);
  assert.equal(await kept.bytes(), 4000);
  const keeping = kept.keep(ayahs('67'));
  await until(() => host.asked.length > 6);
  await Promise.all([kept.remove(), keeping]);
  assert.deepEqual(await files.list('reference'), []);
});
