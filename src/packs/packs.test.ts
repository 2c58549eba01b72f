import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { after, before, describe, test, type TestContext } from 'node:test';
import express from 'express';
import { FakeDevice, until } from '../../test/platform/support/device';
import { Disk } from '../../test/platform/support/disk';
import { fixture, needs, tempFolder } from '../../test/support';
import { hifz } from '../../test/support/cli';
import { packUpstream } from '../../test/support/packs';
import { listen } from '../../test/support/server';
import { httpMediaSource, Packs, type PackEntry, type PackRecords } from '../media';
import { Emitter } from '../platform/emitter';
import { rangeFetcher } from '../platform/fetch-range.web';
import { MADINAH } from '../quran';
import { ChosenTexts } from '../services/chosen-texts';
import { DEFAULT_SETTINGS, type Settings } from '../storage';
import { PackFolder } from './pack-folder';
import { packRoutes } from './pack-routes';
import { sha256Of, SOURCES } from './sources';

const manifestIn = (folder: string): PackEntry[] =>
  JSON.parse(readFileSync(join(folder, 'packs/manifest.json'), 'utf8')).packs;

/** The sources' host, on which a path can be made to answer otherwise. */
async function upstream(t: TestContext) {
  const host = { url: '', asked: [] as string[], answers: new Map<string, [status: number, body: string]>() };
  const server = await listen(
    express().use((request, response, next) => {
      host.asked.push(request.path.slice(1));
      const answer = host.answers.get(request.path.slice(1));
      if (answer) response.status(answer[0]).send(answer[1]);
      else next();
    }, packUpstream()),
  );
  t.after(server.close);
  return Object.assign(host, { url: server.url });
}

describe('packs', needs('fixtures'), () => {
  const built = tempFolder();
  let sources: Awaited<ReturnType<typeof listen>>;
  let unreachable: Awaited<ReturnType<typeof listen>>;
  before(async () => {
    [sources, unreachable] = [await listen(packUpstream()), await listen((request) => request.destroy())];
    const { status, stdout } = await hifz(['media', built, '--no-audio', '--pack-upstream', sources.url]);
    assert.deepEqual([status, /7 of 7 packs/.test(stdout)], [0, true]);
  });
  after(() => Promise.all([sources.close(), unreachable.close()]));

  test('the same sources give these very bytes; any change to them needs a new version in the catalogue', () => {
    const packs = manifestIn(built);
    for (const { url, sizeBytes, sha256 } of packs) {
      const bytes = readFileSync(join(built, 'packs', url));
      assert.deepEqual([bytes.length, sha256Of(bytes)], [sizeBytes, sha256]);
    }
    assert.deepEqual(
      packs.map(({ kind, version, url }) => `${kind} ${version} ${url}`),
      [
        'mushaf 1 indopak-15-66ef694662b0.zip',
        'mushaf 1 indopak-16-dd0f5f14e9c5.zip',
        'mushaf 1 indopak-13-127f1067796c.zip',
        'mushaf 2 madinah-1405-22e1af12243b.zip',
        'translation 1 en-rwwad-d5d090aa7b40.zip',
        'translation 1 ur-junagarhi-d2f0d8e89434.zip',
        'translation 1 id-affairs-5c30bcec9e2a.zip',
      ],
    );
  });

  test('a source that is gone or has changed is named, and stops nothing else', async (t) => {
    const [host, folder] = [await upstream(t), tempFolder()];
    host.answers.set(SOURCES.indoPakText.path, [200, 'something else']).set(SOURCES.urdu.path, [404, '']);
    const run = () => hifz(['media', folder, '--no-audio', '--pack-upstream', host.url]);
    const { status, stderr } = await run();
    assert.equal(status, 1);
    assert.match(stderr, /indopak-16 .*text_indopak\.dart has changed/);
    assert.match(stderr, /ur-junagarhi .*ur-junagarhi-tanzil\.md: it answered 404/);
    assert.deepEqual(
      manifestIn(folder).map(({ id }) => id),
      ['indopak-15', 'madinah-1405', 'en-rwwad', 'id-affairs'],
    );
    assert.ok(existsSync(join(folder, 'models/manifest.json')));

    host.answers.clear();
    host.asked.length = 0;
    writeFileSync(join(folder, 'packs', manifestIn(folder)[2].url), 'damaged');
    assert.equal((await run()).status, 0);
    assert.deepEqual(manifestIn(folder), manifestIn(built));
    assert.deepEqual(
      [SOURCES.english, SOURCES.indoPak15].map(({ path }) => host.asked.includes(path)),
      [true, false],
    );
  });

  test('with no connection, the models are still written', async () => {
    const folder = tempFolder();
    const { status, stdout, stderr } = await hifz(['media', folder, '--no-audio', '--pack-upstream', unreachable.url]);
    assert.deepEqual([status, existsSync(join(folder, 'models/manifest.json')), manifestIn(folder)], [0, true, []]);
    assert.match(stdout + stderr, /0 of 7 packs[^]*Could not fetch/);
  });

  test('a server builds them on the first request, once, and tries again after a failure', async (t) => {
    const host = await upstream(t);
    const faults: string[] = [];
    const routes = packRoutes(new PackFolder(tempFolder(), host.url), (fault) => faults.push(fault));
    const server = await listen(express().use('/packs', routes));
    t.after(server.close);
    const list = () => httpMediaSource(server.url).getPacks(new AbortController().signal);

    for (const { path } of Object.values(SOURCES)) host.answers.set(path, [503, '']);
    await assert.rejects(list(), /502/);
    assert.equal(faults.length, 7);

    await until(() => host.asked.length === Object.keys(SOURCES).length);
    host.answers.clear();
    host.asked.length = 0;
    for (const packs of [...(await Promise.all([list(), list()])), await list()])
      assert.deepEqual(packs, manifestIn(built));
    assert.equal(host.asked.length, Object.keys(SOURCES).length);
  });

  test('hifz check reads pages and lines in the mushaf that it is given, and marks the same', async () => {
    const check = (passage: string, ...options: string[]) =>
      hifz([
        'check',
        fixture('media-sample/113005.mp3'),
        passage,
        '--json',
        '--pack-upstream',
        unreachable.url,
        ...options,
      ]);
    const asLine = await check('page 548 line 5', '--mushaf', 'indopak-16', '--cache', built);
    assert.equal(JSON.parse(asLine.stdout).passage, '113:5');
    assert.equal(asLine.stdout, (await check('113:5')).stdout);
    assert.match((await check('113:5', '--mushaf', 'warsh')).stderr, /no mushaf "warsh".*madinah-1421, indopak-15/);
    assert.match((await check('113:5', '--mushaf', 'indopak-16', '--cache', tempFolder())).stderr, /Could not fetch/);
  });

  async function phone(t: TestContext) {
    const world = { cutAfter: Infinity, firstBytes: [] as number[], fonts: [] as string[] };
    const server = await listen(
      express().use((request, response, next) => {
        if (!request.path.endsWith('.zip')) return next();
        const first = parseInt(request.headers.range.slice('bytes='.length));
        world.firstBytes.push(first);
        if (world.cutAfter === Infinity) return next();
        if (first > 0) return void response.sendStatus(404);
        response.status(206).send(readFileSync(join(built, request.path)).subarray(0, world.cutAfter));
      }, express.static(built)),
    );
    t.after(server.close);
    const [files, changes] = [new Disk(), new Emitter()];
    const library = { settings: DEFAULT_SETTINGS, subscribe: changes.subscribe };
    let saved: PackRecords = {};
    async function start() {
      const packs = await Packs.open({
        source: httpMediaSource(server.url),
        files,
        fetchRange: rangeFetcher(files),
        device: new FakeDevice(),
        newId: randomUUID,
        retryPolicy: { stallMs: 20_000, retryDelaysMs: [] },
        records: { load: async () => saved, save: async (records) => void (saved = structuredClone(records)) },
      });
      return { packs, texts: await ChosenTexts.open(library, packs, async (family) => void world.fonts.push(family)) };
    }
    function choose(change: Partial<Settings>) {
      library.settings = { ...library.settings, ...change };
      changes.emit();
    }
    return { world, files, start, choose };
  }

  test('a phone resumes a pack, keeps it over a restart, and shows the bundled mushaf whenever it lacks it', async (t) => {
    const { world, files, start, choose } = await phone(t);
    const first = await start();
    choose({ mushaf: 'indopak-13' });
    world.cutAfter = 500_000;
    await first.packs.download('indopak-13');
    const { state, bytesDone } = first.packs.all.find(({ id }) => id === 'indopak-13').status;
    assert.deepEqual([state, bytesDone, first.texts.current.mushaf], ['failed', 500_000, MADINAH]);

    world.cutAfter = Infinity;
    await Promise.all(['indopak-13', 'indopak-13'].map((id) => first.packs.download(id)));
    assert.deepEqual(world.firstBytes, [0, 500_000, 500_000]);
    await until(() => first.texts.current.mushaf.pageCount === 847);
    assert.deepEqual(world.fonts, [first.texts.current.mushaf.font]);
    await Promise.all(['en-rwwad', 'ur-junagarhi'].map((id) => first.packs.download(id)));

    choose({ translation: 'ur-junagarhi', countBasmala: true });
    const { packs, texts } = await start();
    assert.deepEqual(
      [texts.current.mushaf.id, texts.current.mushaf.countsBasmala, texts.current.translation.id],
      ['indopak-13', true, 'ur-junagarhi'],
    );

    await packs.remove('indopak-13');
    await until(() => texts.current.mushaf === MADINAH);
    assert.equal((await files.list('packs')).length, 2);
  });

  test('a pack that was damaged on the phone, or is of the wrong kind, does not stop the app', async (t) => {
    const { files, start, choose } = await phone(t);
    const { packs } = await start();
    await Promise.all(['madinah-1405', 'no-such-pack'].map((id) => packs.download(id)));
    assert.equal(packs.all.at(-1).status.failure, 'not-offered');
    const file = packs.installedFile('madinah-1405', 'mushaf');
    writeFileSync(files.path(file), Buffer.alloc(await files.size(file)));

    choose({ mushaf: 'madinah-1405', translation: 'madinah-1405' });
    const { texts } = await start();
    assert.deepEqual([texts.current.mushaf, texts.current.translation, await files.list('packs')], [MADINAH, null, []]);
  });
});
