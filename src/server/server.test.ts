import assert from 'node:assert/strict';
import { spawn, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, mkdirSync, readdirSync, readFileSync, statSync, watch } from 'node:fs';
import { get, type RequestListener } from 'node:http';
import { join } from 'node:path';
import { describe, test, type TestContext } from 'node:test';
import fc from 'fast-check';
import { buildCli } from '../../scripts/setup/build.mjs';
import {
  ayahAudio,
  cut,
  durationMs,
  fixture,
  needs,
  sampleFile,
  sampleTimings,
  tempFile,
  tempFolder,
  writeAudio,
} from '../../test/support';
import { hifz } from '../../test/support/cli';
import { everyUpstreamAt, listen, sampleUpstream, serveMedia } from '../../test/support/server';
import { parseWordTimes } from '../media';
import { BUNDLED_MODELS, loadWordsModel, readManifest } from '../node/model';
import { ayahWords } from '../quran';
import { ReferenceAudio } from './reference-audio';
import { startServer } from './server';

const bytesOf = async (response: Response) => Buffer.from(await response.arrayBuffer());
const filesIn = (folder: string) =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((path) => statSync(join(folder, path)).isFile())
    .sort();

async function start(t: TestContext, folder = tempFolder()) {
  const upstream = { handler: sampleUpstream(), asked: [] as string[], headers: [] as string[] };
  const host = await listen((request, response) => {
    upstream.asked.push(request.url);
    upstream.headers.push(...request.rawHeaders);
    upstream.handler(request, response);
  });
  const faults: string[] = [];
  const audio = new ReferenceAudio({
    folder,
    upstream: host.url,
    modelsFolder: BUNDLED_MODELS,
    stallMs: 1500,
    deadlineMs: 3000,
  });
  const server = await startServer({
    host: '127.0.0.1',
    port: 0,
    modelsFolder: BUNDLED_MODELS,
    audio: [audio],
    onFault: (fault) => faults.push(fault),
  });
  t.after(server.close);
  const ask = (path: string, init?: RequestInit) => fetch(server.url + path, init);
  let closed: Promise<void>;
  const stopUpstream = () => (closed ??= host.close());
  t.after(stopUpstream);
  return { url: server.url, ask, folder, upstream, faults, stopUpstream };
}

describe('the media server', needs('fixtures', 'ffmpeg'), () => {
  test('serves the manifest, and a model by ranges', async (t) => {
    const { ask } = await start(t);
    const manifest = await ask('/models/manifest.json');
    assert.match(manifest.headers.get('cache-control'), /max-age=0/);
    const { url, sizeBytes } = (await manifest.json()).words;
    const part = await ask(`/models/${url}`, { headers: { Range: 'bytes=100-199' } });
    assert.deepEqual([part.status, part.headers.get('content-range')], [206, `bytes 100-199/${sizeBytes}`]);
    assert.deepEqual(await bytesOf(part), readFileSync(join(BUNDLED_MODELS, url)).subarray(100, 200));
    assert.equal((await ask(`/models/${url}`, { headers: { Range: `bytes=${sizeBytes}-` } })).status, 416);
  });

  test('fetches an ayah once, however many ask, and then needs no upstream', async (t) => {
    const { ask, upstream, stopUpstream } = await start(t, join(tempFolder(), '.cache'));
    const headers = { Cookie: 'who=asked', 'User-Agent': 'who-asked' };
    const paths = ['/audio/112001.mp3', '/audio/112001.mp3', '/audio/words/112_1_1.mp3', '/audio/words/112_1_4.mp3'];
    const responses = await Promise.all(paths.map((path) => ask(path, { headers })));
    assert.deepEqual(
      responses.map((response) => [response.status, response.headers.get('content-type')]),
      paths.map(() => [200, 'audio/mpeg']),
    );
    assert.deepEqual(upstream.asked, ['/112001.mp3']);
    assert.doesNotMatch(upstream.headers.join(), /who.asked/);
    assert.deepEqual(await bytesOf(responses[0]), readFileSync(sampleFile(112, 1)));
    assert.match(responses[0].headers.get('cache-control'), /public, max-age=[1-9]/);

    await stopUpstream();
    assert.equal((await ask('/audio/112001.mp3', { headers: { Range: 'bytes=0-9' } })).status, 206);
    assert.equal((await ask('/audio/words/112_1_2.mp3')).status, 200);
    assert.equal((await ask('/audio/112002.mp3')).status, 502);
  });

  const mp3 = () => readFileSync(sampleFile(112, 1));
  /** A sound MP3, whose recording has been changed. */
  const changed = (change: (samples: Float32Array, half: number) => Float32Array) => {
    const samples = ayahAudio(112, 1);
    return readFileSync(writeAudio(change(samples, samples.length >> 1), 'changed.mp3'));
  };
  const BAD_FILES: Record<string, () => Buffer> = {
    'whose bytes are half zeros': () => mp3().fill(0, mp3().length >> 1),
    'that is silent from half-way': () => changed((samples, half) => samples.fill(0, half)),
    'that is silent until half-way': () => changed((samples, half) => samples.fill(0, 0, half)),
    'that ends cleanly half-way': () => changed((samples, half) => samples.subarray(0, half)),
    'that is all silence': () => changed((samples) => samples.fill(0)),
    'of another ayah': () => readFileSync(sampleFile(103, 3)),
  };
  for (const [name, make] of Object.entries(BAD_FILES)) {
    test(`keeps nothing of a file ${name}`, async (t) => {
      const bytes = make();
      const { ask, folder, upstream, faults } = await start(t);
      upstream.handler = (_, response) => response.end(bytes);
      const responses = await Promise.all(
        ['112001.mp3', '112001.json', 'words/112_1_1.mp3'].map((path) => ask(`/audio/${path}`)),
      );
      assert.deepEqual([responses.map(({ status }) => status), filesIn(folder)], [[502, 502, 502], []]);
      assert.match(faults[0], /112001\.mp3 (lacks much of the text of 112:1|is not a whole audio file)/);
    });
  }

  test('a long ayah is refused for lacking only its last word', async (t) => {
    const lastWordMs = sampleTimings()['1:7'].at(-1)[0];
    const bytes = readFileSync(writeAudio(cut(ayahAudio(1, 7), 0, lastWordMs + 200), 'cut.mp3'));
    const { ask, upstream } = await start(t);
    upstream.handler = (_, response) => response.end(bytes);
    assert.equal((await ask('/audio/001007.mp3')).status, 502);
  });

  const FAULTS: Record<string, RequestListener> = {
    'answers 404': (_, response) => response.writeHead(404).end('Not found'),
    'answers 500 with audio': (_, response) => response.writeHead(500).end(mp3()),
    'sends an error page as audio': (_, response) =>
      response.writeHead(200, { 'Content-Type': 'audio/mpeg' }).end('<html>Sorry</html>'),
    'sends nothing': (_, response) => response.end(),
    'holds less than its header says': (_, response) => response.end(readFileSync(sampleFile(1, 1)).subarray(0, 20000)),
    'closes early without having given a length': ({ socket }) =>
      socket.end(Buffer.concat([Buffer.from('HTTP/1.0 200 OK\r\n\r\n'), mp3().subarray(0, 20000)])),
    'cuts off': (_, response) => {
      response
        .writeHead(200, { 'Content-Length': mp3().length })
        .write(mp3().subarray(0, 20000), () => response.destroy());
    },
    'never answers': () => {},
    stalls: (_, response) => response.write(mp3().subarray(0, 20000)),
    'drips bytes': (_, response) => {
      const drip = setInterval(() => response.write('x'), 100);
      response.on('close', () => clearInterval(drip));
    },
    'sends far too much': (_, response) => response.end(Buffer.concat(Array(800).fill(mp3()))),
  };
  for (const [name, handler] of Object.entries(FAULTS)) {
    test(`keeps nothing from an upstream that ${name}, and tries again`, async (t) => {
      const { ask, folder, upstream, faults } = await start(t);
      upstream.handler = handler;
      const response = await ask('/audio/112001.mp3');
      assert.deepEqual(
        [response.status, response.headers.get('cache-control'), filesIn(folder)],
        [502, 'no-store', []],
      );
      assert.match(faults.join(), /112001\.mp3/);
      upstream.handler = sampleUpstream();
      assert.deepEqual(await bytesOf(await ask('/audio/112001.mp3')), mp3());
    });
  }

  test("refuses no whole ayah of either reciter's sample, and times each of its words", async (t) => {
    const { url, close } = await serveMedia();
    t.after(close);
    for (const [sample, folder] of [
      ['media-sample', 'audio'],
      ['media-sample-minshawi', 'reciters/minshawi/audio'],
    ]) {
      for (const name of readdirSync(fixture(sample)).filter((name) => name.endsWith('.mp3'))) {
        const address = `${url}/${folder}/${name}`;
        assert.ok((await bytesOf(await fetch(address))).equals(readFileSync(fixture(sample, name))), address);
        const times = parseWordTimes(await (await fetch(address.replace(/mp3$/, 'json'))).json());
        assert.equal(times.words.length, ayahWords(+name.slice(0, 3), +name.slice(3, 6)).length);
        assert.ok(
          times.words.every(
            (word, i) => word && word[0] > (times.words[i - 1]?.[0] ?? -1) && word[1] <= times.durationMs,
          ),
          address,
        );
      }
    }
  });

  test("an ayah's word times agree with independent ones", async (t) => {
    const { ask } = await start(t);
    const times = parseWordTimes(await (await ask('/audio/001007.json')).json());
    assert.ok(Math.abs(times.durationMs - durationMs(ayahAudio(1, 7))) < 30, `${times.durationMs} ms`);
    sampleTimings()['1:7'].forEach(([from, to], i) => {
      const middle = (from + to) / 2;
      assert.ok(times.words[i][0] < middle && middle < times.words[i][1], `word ${i + 1}`);
    });
  });

  test('grades audio that was kept without word times: a whole ayah stays, and a cut one is fetched again', async (t) => {
    const folder = tempFolder();
    mkdirSync(join(folder, 'audio/words'), { recursive: true });
    tempFile('audio/112001.mp3', BAD_FILES['that ends cleanly half-way'](), folder);
    tempFile('audio/words/112_1_1.mp3', 'a clip of the cut file', folder);
    tempFile('audio/112002.mp3', readFileSync(sampleFile(112, 2)), folder);
    const { ask, upstream } = await start(t, folder);
    assert.ok((await bytesOf(await ask('/audio/words/112_1_1.mp3'))).length > 1000, 'the clip is cut again');
    assert.deepEqual(await bytesOf(await ask('/audio/112001.mp3')), mp3());
    assert.equal((await ask('/audio/112002.json')).status, 200);
    assert.deepEqual(upstream.asked, ['/112001.mp3']);
  });

  test('reports a cache that cannot be written, and keeps serving', async (t) => {
    const { ask, faults } = await start(t, tempFile('not-a-folder', ''));
    assert.equal((await ask('/audio/112001.mp3')).status, 500);
    assert.match(faults.join(), /not-a-folder/);
    assert.equal((await ask('/models/manifest.json')).status, 200);
  });

  test('gives nothing outside its folders, and asks upstream only for ayahs that exist', async (t) => {
    const { url, ask, folder, upstream } = await start(t);
    tempFile('secret.mp3', 'secret', folder);
    const paths = [
      ...[
        '/models/../package.json',
        '/models/%2e%2e/package.json',
        '/models/..%2fpackage.json',
        '/models/..\\package.json',
        '/models/%00',
        '/models/%zz',
        '/models/',
        '/package.json',
      ],
      ...[
        '/audio/../secret.mp3',
        '/secret.mp3',
        '/audio/',
        '/audio/115001.mp3',
        '/audio/112005.mp3',
        '/audio/112000.mp3',
      ],
      ...['112_1_0', '112_1_5', '112_5_1', '112_01_1', '../../secret'].map((name) => `/audio/words/${name}.mp3`),
    ];
    for (const path of paths) {
      // Not with fetch, which would tidy the path first.
      const [response] = await once(get({ host: '127.0.0.1', port: new URL(url).port, path }), 'response');
      assert.equal(response.resume().statusCode, 404, path);
    }
    assert.equal((await ask('/audio/112001.mp3', { method: 'PUT', body: 'a recording' })).status, 405);
    assert.deepEqual(upstream.asked, []);
  });

  test('no path or range is a fault of the server', async (t) => {
    const { url, upstream, faults } = await start(t);
    const pieces = [
      '/',
      '..',
      '.',
      '%',
      '%2e',
      '%00',
      '%ff',
      '\\',
      '_',
      '0',
      '9'.repeat(30),
      '-1',
      '.mp3',
      '?',
      'manifest.json',
    ];
    const path = fc.tuple(
      fc.constantFrom('/', '/models/', '/audio/', '/audio/words/'),
      fc.array(fc.constantFrom(...pieces)),
    );
    const range = fc.stringMatching(/^bytes=[-,\d]{0,12}$/);
    await fc.assert(
      fc.asyncProperty(fc.oneof(path, fc.constant(['/models/manifest.json'])), range, async (parts, Range) => {
        const request = { host: '127.0.0.1', port: new URL(url).port, path: parts.flat().join(''), headers: { Range } };
        const [response] = await once(get(request), 'response');
        assert.ok(response.resume().statusCode < 500, `${response.statusCode}`);
      }),
      { seed: 1, numRuns: 300 },
    );
    assert.deepEqual([faults, upstream.asked], [[], []]);
  });

  test('hifz serve prints its address, logs no request, and names a port that is in use', async (t) => {
    const upstream = await listen(sampleUpstream());
    t.after(upstream.close);
    const cache = tempFolder();
    const other = await listen(sampleUpstream('media-sample-minshawi'));
    t.after(other.close);
    const args = [
      'serve',
      ...everyUpstreamAt(upstream.url),
      '--reciter-upstream',
      `minshawi=${other.url}`,
      '--cache',
      cache,
      '--port',
    ];
    const server = spawn(process.execPath, [await buildCli(), ...args, '0']);
    t.after(() => server.kill());
    let output = '';
    for (const stream of [server.stdout, server.stderr]) stream.on('data', (text) => (output += text));
    await once(server.stdout, 'data');
    const [url, port] = /http:\/\/localhost:(\d+)/.exec(output);
    assert.equal((await fetch(`${url}/audio/words/108_1_3.mp3`)).status, 200);
    assert.ok(existsSync(join(cache, 'audio/108001.mp3')));
    assert.equal((await fetch(`${url}/reciters/minshawi/audio/words/112_1_3.mp3`)).status, 200);
    assert.deepEqual(
      readFileSync(join(cache, 'reciters/minshawi/audio/112001.mp3')),
      readFileSync(fixture('media-sample-minshawi', '112001.mp3')),
    );
    assert.equal((await fetch(`${url}/reciters/nobody/audio/112001.mp3`)).status, 404);
    assert.match((await hifz([...args, port])).stderr, /^hifz: Port \d+ is in use[^\n]+\n$/);
    assert.equal(output.trim().split('\n').length, 1);
  });

  test('hifz media fills a folder for a static host, names what it lacks, and resumes', async (t) => {
    const asked: string[] = [];
    const upstream = await listen((request, response) => {
      asked.push(request.url);
      sampleUpstream()(request, response);
    });
    t.after(upstream.close);
    const folder = tempFolder();
    const first = await hifz(['media', folder, '110:1', '112:2', '--upstream', upstream.url]);
    assert.equal(first.status, 1);
    assert.match(first.stderr, /110001\.mp3: it answered 404/);
    assert.deepEqual(filesIn(join(folder, 'audio')), [
      '112002.json',
      '112002.mp3',
      'words/112_2_1.mp3',
      'words/112_2_2.mp3',
    ]);
    assert.deepEqual(await readManifest(join(folder, 'models')), await readManifest(BUNDLED_MODELS));
    await loadWordsModel(join(folder, 'models'));

    const second = await hifz(['media', folder, '112:1-2', '--upstream', upstream.url]);
    assert.deepEqual([second.status, second.stderr], [0, '']);
    assert.match(second.stdout, /2 of 2 ayahs and their 6 word clips/);
    assert.deepEqual(asked, ['/110001.mp3', '/112002.mp3', '/112001.mp3']);
  });

  test('hifz media passes over cut ayahs, however many in a row, and fills the reciters that it is given', async (t) => {
    const faulty = await listen((request, response) => {
      const samples = ayahAudio(114, Number(request.url.slice(4, 7)));
      response.end(readFileSync(writeAudio(samples.subarray(0, samples.length / 5), 'cut.mp3')));
    });
    const other = await listen(sampleUpstream('media-sample-minshawi'));
    t.after(() => Promise.all([faulty.close(), other.close()]));
    const folder = tempFolder();
    const upstreams = ['--upstream', faulty.url, '--reciter-upstream', `minshawi=${other.url}`];
    const { status, stdout, stderr } = await hifz(['media', folder, '114', ...upstreams]);
    assert.deepEqual(
      [status, stderr.match(/lacks much of the text/g).length, filesIn(join(folder, 'audio'))],
      [1, 6, []],
    );
    assert.match(stdout, /0 of 6 ayahs .* by alafasy; 6 of 6 ayahs and their 20 word clips by minshawi/);
    assert.ok(existsSync(join(folder, 'reciters/minshawi/audio/114006.json')), 'word times are written');
    const only = await hifz(['media', folder, '114', '--reciter', 'minshawi', ...upstreams]);
    assert.deepEqual([only.status, only.stderr], [0, '']);
  });

  test('an interrupted run leaves no draft, and the next run removes those of a killed one', async (t) => {
    const upstream = await listen(sampleUpstream());
    t.after(upstream.close);
    const folder = tempFolder();
    const audio = join(folder, 'audio');
    mkdirSync(audio);
    const args = ['media', folder, '1:7', '--upstream', upstream.url, '--pack-upstream', upstream.url];
    const watcher = watch(audio);
    t.after(() => watcher.close());
    const run = spawn(process.execPath, [await buildCli(), ...args]);
    await once(watcher, 'change');
    run.kill('SIGINT');
    assert.deepEqual([await once(run, 'exit'), filesIn(audio)], [[null, 'SIGINT'], []]);

    const endedPid = spawnSync(process.execPath, ['--version']).pid;
    const live = `.${process.pid}.${randomUUID()}.part`;
    for (const name of [live, `.${endedPid}.${randomUUID()}.part`, `.${randomUUID()}.part`]) tempFile(name, '', audio);
    await hifz(args);
    assert.deepEqual(
      filesIn(audio).filter((name) => name.endsWith('.part')),
      [live],
    );
  });
});

test('a reciter or an upstream that is mistyped is named', async () => {
  for (const [value, cause] of [
    ['nobody=http://127.0.0.1/', /The reciters are alafasy, husary/],
    ['husary', /Write it like/],
    ['husary=ftp://x', /must start with/],
  ] as const) {
    assert.match((await hifz(['serve', '--reciter-upstream', value])).stderr, cause);
  }
});
