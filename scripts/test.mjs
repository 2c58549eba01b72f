// `npm test`: every *.test.ts, or those whose path holds one of the arguments.
import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { join, sep } from 'node:path';
import { buildCli } from './setup/build.mjs';
import { install } from './setup/install.mjs';
import { root, toolEnv } from './setup/run.mjs';

/** These record in real time, so they get the machine to themselves. */
const ONE_AT_A_TIME = ['test/browser/', 'test/platform/'];

install();
await buildCli();

const filters = process.argv.slice(2);
const files = ['src', 'test', 'plugins']
  .flatMap((folder) => readdirSync(join(root, folder), { recursive: true }).map((path) => `${folder}/${path}`))
  .map((path) => path.replaceAll(sep, '/'))
  .filter((path) => path.endsWith('.test.ts') && (filters.length === 0 || filters.some((part) => path.includes(part))))
  .sort();
if (files.length === 0) {
  console.error(`No test file matches ${filters.join(' or ')}.`);
  process.exit(1);
}

const alone = files.filter((path) => ONE_AT_A_TIME.some((folder) => path.startsWith(folder)));
const groups = [
  { paths: files.filter((path) => !alone.includes(path)), options: [] },
  { paths: alone, options: ['--test-concurrency=1'] },
];
for (const { paths, options } of groups.filter((group) => group.paths.length > 0)) {
  const args = ['--import=tsx', '--test', '--test-reporter=spec', ...options, ...paths];
  if (spawnSync(process.execPath, args, { cwd: root, env: toolEnv, stdio: 'inherit' }).status !== 0)
    process.exitCode = 1;
}
