import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { test, type TestContext } from 'node:test';
import fc from 'fast-check';
import { FakeDevice, until } from '../../test/platform/support/device';
import { Disk, sha256 } from '../../test/platform/support/disk';
import { listen } from '../../test/support/server';
import { rangeFetcher } from '../platform/fetch-range.web';
import { httpMediaSource, Models, RETRY_POLICY, type DownloadRecord, type DownloadStatus } from '.';
import { parseManifest } from './manifest';

const MB = 2 ** 20;
const MODEL = randomBytes(9 * MB);
const UPDATE = randomBytes(5 * MB);

type Reply = (response: ServerResponse, range: { first: number; body: Buffer; honestHead: () => void }) => void;
const honest: Reply = (response, { body, honestHead }) => (honestHead(), response.end(body));
const status =
  (code: number): Reply =>
  (response) =>
    response.writeHead(code).end('<html>An error page</html>');
const stall =
  (bytes: number): Reply =>
  (response, { body, honestHead }) => (honestHead(), response.write(body.subarray(0, bytes)));
/** Honest for the first range only. */
const midway =
  (reply: Reply): Reply =>
  (response, range) =>
    (range.first === 0 ? honest : reply)(response, range);

async function setUp(t: TestContext, stallMs = 5000) {
  const world = {
    model: MODEL,
    reply: honest,
    manifest: undefined as string | undefined,
    isDown: false,
    canLoad: true,
    /** The first byte of each request for the model. */
    asked: [] as number[],
    statuses: [] as DownloadStatus[],
    disk: new Disk(),
    device: new FakeDevice(),
    models: undefined as unknown as Models,
    records: {} as Record<string, DownloadRecord>,
    async start() {
      world.models = await Models.open({
        source: httpMediaSource(server.url),
        files: world.disk,
        fetchRange: rangeFetcher(world.disk),
        device: world.device,
        newId: randomUUID,
        retryPolicy: { stallMs, retryDelaysMs: RETRY_POLICY.retryDelaysMs.map(() => 1) },
        records: {
          load: async (kind) => world.records[kind] ?? {},
          async save(kind, record) {
            world.disk.beforeChange?.(`save ${JSON.stringify(record)}`);
            world.records[kind] = record;
          },
        },
        tryModel: async () => assert.ok(world.canLoad),
      });
      world.models.subscribe((kind, current) => kind === 'words' && world.statuses.push(current));
    },
    status: () => world.models.status('words'),
    download: () => world.models.download('words').then(world.status),
    async assertInstalled(model: Buffer) {
      const file = world.models.installedFile('words')!;
      assert.equal(await world.disk.sha256(file), sha256(model));
      assert.deepEqual(await world.disk.list('models'), [file]);
    },
  };
  const server = await listen((request: IncomingMessage, response: ServerResponse) => {
    const { model } = world;
    if (world.isDown) return void response.destroy();
    if (request.url === '/models/manifest.json') {
      const words = {
        version: model === MODEL ? '1' : '2',
        url: 'words.onnx',
        sizeBytes: model.length,
        sha256: sha256(model),
      };
      return void response.end(world.manifest ?? JSON.stringify({ words }));
    }
    assert.equal(request.url, '/models/words.onnx');
    const [first, last] = request.headers.range!.match(/\d+/g)!.map(Number) as [number, number];
    world.asked.push(first);
    const honestHead = () => response.writeHead(206, { 'Content-Range': `bytes ${first}-${last}/${model.length}` });
    world.reply(response, { first, body: model.subarray(first, last + 1), honestHead });
  });
  t.after(server.close);
  await world.start();
  return world;
}

test('waits 30 s for a stalled server, and retries three times', () => {
  assert.equal(RETRY_POLICY.stallMs, 30_000);
  assert.equal(RETRY_POLICY.retryDelaysMs.length, 3);
});

test('downloads with progress and time left, and is still ready after a restart', async (t) => {
  const world = await setUp(t);
  assert.equal(world.status().state, 'absent');
  await world.download();
  assert.deepEqual([...new Set(world.statuses.map(({ state }) => state))], ['downloading', 'verifying', 'ready']);
  assert.ok(
    world.statuses.some(({ bytesDone, secondsLeft }) => bytesDone > 0 && bytesDone < MODEL.length && secondsLeft),
  );
  await world.start();
  assert.equal(world.status().state, 'ready');
  assert.deepEqual(world.status().installed, { version: '1', sizeBytes: MODEL.length });
  await world.assertInstalled(MODEL);
});

test('a pause keeps every byte and outlasts a restart', async (t) => {
  const world = await setUp(t);
  world.reply = midway(stall(1000));
  void world.download();
  await until(async () => (await world.disk.list('models')).length === 2 && world.asked.length === 2);
  await world.models.pause('words');
  await world.start();
  assert.deepEqual([world.status().state, world.status().bytesDone], ['paused', 4 * MB + 1000]);
  world.reply = honest;
  await world.download();
  assert.deepEqual(world.asked, [0, 4 * MB, 4 * MB + 1000, 8 * MB + 1000]);
  await world.assertInstalled(MODEL);
});

test('carries on by itself after a restart, and clears away what the crash left', async (t) => {
  const world = await setUp(t);
  world.reply = midway(status(404));
  await world.download();
  await writeFile(world.disk.path(`${(await world.disk.list('models'))[0]}.scratch`), 'left by a crash');
  world.reply = honest;
  await world.start();
  await until(() => world.status().state === 'ready');
  assert.deepEqual(world.asked, [0, 4 * MB, 4 * MB, 8 * MB]);
  await world.assertInstalled(MODEL);
});

test('pausing and resuming in quick succession does no harm', async (t) => {
  const world = await setUp(t);
  for (let i = 0; i < 5; i++) {
    void world.download();
    void world.download();
    void world.models.pause('words');
  }
  assert.equal((await world.download()).state, 'ready');
  await world.assertInstalled(MODEL);
});

test('resumes from a server that ignores Range', async (t) => {
  const world = await setUp(t);
  world.reply = midway((response) => response.end(MODEL));
  assert.equal((await world.download()).state, 'ready');
  await world.assertInstalled(MODEL);
});

const BAD_REPLIES: [string, Reply, number][] = [
  ['404', status(404), 1],
  ['416', status(416), 1],
  ['500', status(500), 4],
  ['a login page', status(200), 4],
  ['the wrong range', (response) => response.writeHead(206, { 'Content-Range': 'bytes 0-9/10' }).end('0123456789'), 4],
];
for (const [name, reply, attempts] of BAD_REPLIES) {
  test(`a server that answers ${name} midway corrupts nothing`, async (t) => {
    const world = await setUp(t);
    world.reply = midway(reply);
    const { state, failure, bytesDone } = await world.download();
    assert.deepEqual([state, failure, bytesDone], ['failed', 'server', 4 * MB]);
    assert.equal(world.asked.length, 1 + attempts);
    world.reply = honest;
    await world.download();
    await world.assertInstalled(MODEL);
  });
}

test('gives up on a stalled server after three retries', async (t) => {
  const world = await setUp(t, 400);
  world.reply = () => undefined;
  assert.equal((await world.download()).failure, 'stalled');
  assert.deepEqual(world.asked, [0, 0, 0, 0]);
});

test('a slow server is not a stalled one', async (t) => {
  const world = await setUp(t, 1000);
  world.model = MODEL.subarray(0, 30);
  world.reply = async (response, { body, honestHead }) => {
    honestHead();
    for (const byte of body)
      await new Promise((resolve) => setTimeout(resolve, 50, response.write(Uint8Array.of(byte))));
    response.end();
  };
  assert.equal((await world.download()).state, 'ready');
  assert.deepEqual(world.asked, [0]);
});

test('gets there over a connection that keeps cutting off', async (t) => {
  const world = await setUp(t);
  world.reply = (response, { body, honestHead }) => {
    honestHead();
    response.write(body.subarray(0, MB), () => setTimeout(() => response.destroy(), 100));
  };
  assert.equal((await world.download()).state, 'ready');
  assert.ok(world.asked.length >= 9);
  await world.assertInstalled(MODEL);
});

test('a wrong checksum deletes the file, and a retry starts afresh', async (t) => {
  const world = await setUp(t);
  world.reply = midway((response, range) => honest(response, { ...range, body: Buffer.alloc(range.body.length) }));
  const { state, failure, bytesDone, installed } = await world.download();
  assert.deepEqual([state, failure, bytesDone, installed], ['failed', 'checksum', 0, null]);
  assert.deepEqual(await world.disk.list('models'), []);
  world.reply = honest;
  await world.download();
  await world.assertInstalled(MODEL);
});

test('checks for room before it starts, and notices a disk that fills', async (t) => {
  const world = await setUp(t);
  world.disk.free = MODEL.length;
  assert.equal((await world.download()).failure, 'low-storage');
  assert.deepEqual(world.asked, []);
  world.disk.free = Infinity;
  world.reply = midway((...reply) => ((world.disk.isFull = true), honest(...reply)));
  const { failure, bytesDone } = await world.download();
  assert.deepEqual([failure, bytesDone], ['low-storage', 4 * MB]);
});

test('says that it is offline, and starts by itself when the connection comes', async (t) => {
  const world = await setUp(t);
  world.isDown = true;
  assert.equal((await world.download()).failure, 'server');
  world.device.setOnline(false);
  assert.equal((await world.download()).failure, 'offline');
  await assert.rejects(world.models.refresh(), { code: 'offline' });
  world.isDown = false;
  world.device.setOnline(true);
  await until(() => world.status().state === 'ready');
});

test('refuses a manifest that is not valid', async (t) => {
  const world = await setUp(t);
  const words = { version: '1', url: 'words.onnx', sizeBytes: 1, sha256: sha256(MODEL) };
  const changes = [{ sha256: '../../hifz.db' }, { sizeBytes: -1 }, { url: 'file:///words.onnx' }];
  for (const manifest of [
    '<html>',
    '{}',
    ...changes.map((change) => JSON.stringify({ words: { ...words, ...change } })),
  ]) {
    world.manifest = manifest;
    assert.equal((await world.download()).failure, 'server', manifest);
  }
  assert.deepEqual(world.asked, []);
});

test('says so when the server has no endings model', async (t) => {
  const { models } = await setUp(t);
  await models.download('endings');
  assert.equal(models.status('endings').failure, 'not-offered');
});

test('the old model stays until an update has been verified and loaded', async (t) => {
  const world = await setUp(t);
  await world.download();
  world.statuses.length = 0;
  world.model = UPDATE;
  await world.models.refresh();
  assert.ok(world.status().updateAvailable);

  world.reply = (response, range) => honest(response, { ...range, body: Buffer.alloc(range.body.length) });
  assert.equal((await world.download()).failure, 'checksum');
  await world.assertInstalled(MODEL);

  world.reply = honest;
  world.canLoad = false;
  assert.equal((await world.download()).failure, 'model-damaged');
  assert.equal(await world.disk.sha256(world.models.installedFile('words')!), sha256(MODEL));

  world.canLoad = true;
  assert.equal((await world.download()).updateAvailable, false);
  await world.assertInstalled(UPDATE);
  assert.ok(world.statuses.every(({ installed }) => installed));
});

test('drops a half-downloaded model that the server has since replaced', async (t) => {
  const world = await setUp(t);
  world.reply = midway(status(404));
  await world.download();
  Object.assign(world, { model: UPDATE, reply: honest });
  await world.download();
  await world.assertInstalled(UPDATE);
});

test('notices a model that has gone or changed on disk', async (t) => {
  const world = await setUp(t);
  await world.download();
  assert.equal(await world.models.removeIfDamaged('words'), false);
  await writeFile(world.disk.path(world.models.installedFile('words')!), Buffer.alloc(MODEL.length));
  assert.equal(await world.models.removeIfDamaged('words'), true);
  assert.equal(world.status().state, 'absent');

  await world.download();
  await rm(world.disk.path(world.models.installedFile('words')!));
  await world.start();
  assert.equal(world.status().state, 'absent');
});

test('removing a model stops its download and leaves no file', async (t) => {
  const world = await setUp(t);
  world.reply = midway(stall(1000));
  void world.download();
  await until(() => world.asked.length === 2);
  await world.models.remove('words');
  assert.equal(world.status().state, 'absent');
  assert.deepEqual(await world.disk.list('models'), []);
});

for (const fault of ['killing the app', 'failing the write'] as const) {
  test(`${fault} at every step of an update leaves a whole model, and the update can be finished`, async (t) => {
    const old = randomBytes(1000);
    for (let steps = 0, left = -1; left < 0; steps++) {
      const world = await setUp(t);
      world.model = old;
      await world.download();
      world.model = UPDATE;
      left = steps;
      let last = '';
      world.disk.beforeChange = (step) => {
        // How many pieces a range arrives in is the network's affair, so the first stands for all.
        const isNew = !/onnx\./.test(step) || last !== step;
        last = step;
        if ((isNew && left-- === 0) || (left < 0 && fault === 'killing the app')) throw new Error('ENOSPC');
      };
      await world.download();
      world.disk.beforeChange = undefined;
      assert.ok([old, UPDATE].map(sha256).includes(await world.disk.sha256(world.models.installedFile('words')!)));
      await world.start();
      assert.ok(world.status().installed, `step ${steps}`);
      assert.equal((await world.download()).state, 'ready', `step ${steps}`);
      await world.assertInstalled(UPDATE);
    }
  });
}

test('fuzzed: a manifest is refused as the server’s fault, or gives a size and a checksum that are safe to use', () => {
  const field = <T>(good: T) =>
    fc.oneof({ arbitrary: fc.constant(good), weight: 3 }, { arbitrary: fc.jsonValue(), weight: 1 });
  const entry = fc.record({ version: field('1'), url: field('a'), sizeBytes: field(1), sha256: field('A'.repeat(64)) });
  const property = fc.property(fc.oneof(fc.jsonValue(), fc.record({ words: entry })), (json) => {
    let words;
    try {
      ({ words } = parseManifest(json));
    } catch (error) {
      return assert.equal(error.code, 'server');
    }
    assert.ok(Number.isSafeInteger(words.sizeBytes) && words.sizeBytes > 0 && /^[0-9a-f]{64}$/.test(words.sha256));
  });
  fc.assert(property, { seed: 25, numRuns: 1000 });
});
