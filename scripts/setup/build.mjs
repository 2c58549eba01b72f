import { createHash } from 'node:crypto';
import { chmodSync, existsSync, readdirSync, readFileSync, renameSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { root, run } from './run.mjs';

/**
 * @param {string} path
 * @returns {string[]}
 */
function describeFiles(path) {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats || path.endsWith('.test.ts')) return [];
  if (stats.isFile()) return [`${path} ${stats.size} ${stats.mtimeMs}`];
  return readdirSync(path).flatMap((name) => describeFiles(join(path, name)));
}

/**
 * @param {string} name The folder under build/.
 * @param {string[]} sources
 * @param {(folder: string) => Promise<void> | void} build
 */
async function buildIfStale(name, sources, build) {
  const folder = join(root, 'build', name);
  const stamp = `${folder}.stamp`;
  const files = ['package-lock.json', 'scripts/setup', ...sources].flatMap((path) => describeFiles(join(root, path)));
  const fingerprint = createHash('sha256').update(files.join('\n')).digest('hex');
  if (existsSync(folder) && existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint) return folder;
  rmSync(stamp, { force: true });
  await mkdir(folder, { recursive: true });
  await build(folder);
  writeFileSync(stamp, fingerprint);
  return folder;
}

/** What `hifz` runs in processes of their own. See src/node/program.ts. */
const CHILD_PROGRAMS = ['src/node/audio/decoder-process.ts', 'src/cli/check-worker.ts', 'src/server/ayah-worker.ts'];

/** Returns the path of the `hifz` executable. */
export async function buildCli() {
  const sources = ['src', 'package.json'];
  const folder = await buildIfStale('cli', sources, async (outdir) => {
    const { build } = await import('esbuild');
    const { outputFiles } = await build({
      absWorkingDir: root,
      entryPoints: ['src/cli/hifz.ts', ...CHILD_PROGRAMS],
      entryNames: '[name]',
      outdir,
      outExtension: { '.js': '.cjs' },
      bundle: true,
      // Any other library is bundled, and loses what the command does not use.
      external: Object.keys(JSON.parse(readFileSync(join(root, 'package.json'), 'utf8')).dependencies),
      platform: 'node',
      // CommonJS loads a library only when the code that needs it runs, which keeps start-up short.
      format: 'cjs',
      define: { 'import.meta.url': 'moduleUrl' },
      banner: { js: "'use strict'; const moduleUrl = require('node:url').pathToFileURL(__filename).href;" },
      target: 'node20',
      charset: 'utf8',
      write: false,
    });
    // Renamed into place, so that a second command started at the same moment never reads half a file.
    for (const { path, contents } of outputFiles) {
      const draft = join(outdir, `.${process.pid}-${basename(path)}`);
      writeFileSync(draft, contents);
      chmodSync(draft, 0o755);
      renameSync(draft, path);
    }
  });
  return join(folder, 'hifz.cjs');
}

/** Returns the folder that holds the web app: the one that HIFZ_WEB_BUILD names, or else build/web, rebuilt if stale. */
export async function buildWeb() {
  if (process.env.HIFZ_WEB_BUILD) return process.env.HIFZ_WEB_BUILD;
  const sources = [
    'src',
    'assets',
    'index.ts',
    'app.config.ts',
    'metro.config.js',
    'scripts/build-web-workers.ts',
    'scripts/finish-web-export.ts',
  ];
  return buildIfStale('web', sources, (folder) => {
    console.error('Building the web app. This takes about a minute.');
    run(process.execPath, ['--import=tsx', 'scripts/build-web-workers.ts']);
    run(process.execPath, ['node_modules/expo/bin/cli', 'export', '--platform=web', `--output-dir=${folder}`]);
    run(process.execPath, ['--import=tsx', 'scripts/finish-web-export.ts', folder]);
  });
}
