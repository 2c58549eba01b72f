import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { root, run } from './run.mjs';

/**
 * @param {string} file
 * @returns {Record<string, { version: string, optional?: boolean, devOptional?: boolean }>}
 */
const packagesIn = (file) => JSON.parse(readFileSync(file, 'utf8')).packages;

/** Installs the locked packages, unless npm's own record shows that they are there. */
export function install() {
  const record = join(root, 'node_modules/.package-lock.json');
  const installed = existsSync(record) ? packagesIn(record) : undefined;
  const isCurrent = Object.entries(packagesIn(join(root, 'package-lock.json'))).every(
    ([path, wanted]) => !path || wanted.optional || installed?.[path]?.version === wanted.version,
  );
  if (isCurrent) return;

  console.error('Installing packages. The first time, this takes a minute or two.');
  const args = [installed ? 'install' : 'ci', '--include=dev', '--loglevel=error'];
  // Through Node where npm has told us its path, since on Windows `npm` is not a program.
  const npm = process.env.npm_execpath;
  if (npm) run(process.execPath, [npm, ...args]);
  else run('npm', args);
}
