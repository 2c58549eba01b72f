// `npm test`: every *.test.ts and *.jest.tsx, or those whose path holds one of the arguments.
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
  .filter(
    (path) =>
      /\.(test\.ts|jest\.tsx)$/.test(path) && (filters.length === 0 || filters.some((part) => path.includes(part))),
  )
  .sort();
if (files.length === 0) {
  console.error(`No test file matches ${filters.join(' or ')}.`);
  process.exit(1);
}

const inJest = files.filter((path) => path.endsWith('.jest.tsx'));
const alone = files.filter((path) => ONE_AT_A_TIME.some((folder) => path.startsWith(folder)));
const nodeTest = ['--import=tsx', '--test', '--test-reporter=spec'];
const groups = [
  { paths: files.filter((path) => !alone.includes(path) && !inJest.includes(path)), runner: nodeTest },
  { paths: alone, runner: [...nodeTest, '--test-concurrency=1'] },
  { paths: inJest, runner: ['node_modules/jest/bin/jest.js', '--runInBand', '--verbose'] },
];
for (const { paths, runner } of groups.filter((group) => group.paths.length > 0)) {
  if (spawnSync(process.execPath, [...runner, ...paths], { cwd: root, env: toolEnv, stdio: 'inherit' }).status !== 0)
    process.exitCode = 1;
}
