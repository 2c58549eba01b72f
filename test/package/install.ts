// `npm run check:package`: installs the package in an empty folder and uses it there.
// It comes from `npm pack`, or with `-- git` from the last commit by a git URL, which takes a few minutes.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { before, describe, test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { name } from '../../package.json';
import { toolEnv } from '../../scripts/setup/run.mjs';
import { needs, root, sampleFile, tempFile, tempFolder } from '../support';
import { everyUpstreamAt, listen, sampleUpstream } from '../support/server';

const source = process.argv.includes('git') ? 'git' : 'pack';
const folder = tempFolder();
// What npm tells this script about the checkout must not reach the other folder.
const env = Object.fromEntries(
  Object.entries(toolEnv).filter(([key]) => !/^(HIFZ_|INIT_CWD|npm_(package|config_local_prefix|command))/.test(key)),
);
const run = (cwd: string, command: string, ...args: string[]) =>
  execFileSync(command, args, { cwd, env, encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] });

function pack(): string {
  const destination = tempFolder();
  run(root, 'npm', 'pack', '--loglevel=error', '--pack-destination', destination);
  return join(destination, readdirSync(destination)[0]);
}

describe(`installed from ${source}`, needs('fixtures'), () => {
  before(() => {
    tempFile('package.json', '{}', folder);
    run(folder, 'npm', 'install', '--loglevel=error', source === 'git' ? `git+${pathToFileURL(root)}` : pack());
  });

  test('brings none of the phone toolchain', () => {
    const { packages } = JSON.parse(readFileSync(join(folder, 'package-lock.json'), 'utf8'));
    assert.deepEqual(
      Object.keys(packages).filter((path) => /[/@](expo|react|metro|babel\/core|esbuild|typescript)\b/.test(path)),
      [],
    );
    assert.ok(!existsSync(join(folder, 'node_modules', name, 'src')));
  });

  test('holds no GPU library', (t) => {
    const modules = join(folder, 'node_modules');
    const files = readdirSync(modules, { recursive: true, withFileTypes: true }).filter((entry) => entry.isFile());
    const bytes = files.reduce((sum, file) => sum + statSync(join(file.parentPath, file.name)).size, 0);
    t.diagnostic(`Installed size: ${Math.round(bytes / 1e6)} MB`);
    const libraries = new Set(files.map((file) => file.name).filter((file) => file.endsWith('.dll')));
    assert.deepEqual([...libraries], ['onnxruntime.dll']);
  });

  test("runs no install script, so ONNX Runtime's does not fetch CUDA", () => {
    const { packages } = JSON.parse(readFileSync(join(folder, 'package-lock.json'), 'utf8'));
    assert.deepEqual(
      Object.keys(packages).filter((path) => packages[path].hasInstallScript),
      [],
    );
  });

  test('npx hifz check finds the place and grades a recording', () => {
    const result = JSON.parse(run(folder, 'npx', '--no', 'hifz', 'check', sampleFile(112, 4), '--json'));
    assert.deepEqual([result.passage, result.score], ['112:4', 100]);
  });

  test('npx hifz serve serves the whole app, the models and reference audio', async (t) => {
    const upstream = await listen(sampleUpstream());
    t.after(upstream.close);
    const args = ['--no', 'hifz', 'serve', '--port', '0', ...everyUpstreamAt(upstream.url), '--cache', tempFolder()];
    // In a group of its own, since npx does not pass a signal on.
    const server = spawn('npx', args, { cwd: folder, env, detached: true, stdio: ['ignore', 'pipe', 'inherit'] });
    t.after(() => process.kill(-server.pid));
    const [, url] = /^Open (\S+) in a browser/.exec(`${await once(server.stdout, 'data')}`);

    const worker = await (await fetch(`${url}/service-worker.js`)).text();
    const appFiles = [...worker.matchAll(/\{url:"(\/.*?)",revision:/g)].map(([, path]) => path);
    const manifest = await (await fetch(`${url}/models/manifest.json`)).json();
    const models = Object.values<{ url: string }>(manifest).map((model) => `/models/${model.url}`);
    assert.ok(appFiles.includes('/index.html') && appFiles.some((path) => path.endsWith('.wasm')));
    for (const path of [...appFiles, ...models, '/audio/words/112_1_3.mp3'])
      assert.equal((await fetch(url + path, { method: 'HEAD' })).status, 200, path);
  });
});
